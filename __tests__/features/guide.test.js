import {screen} from '@testing-library/react-native';
import {restartApp} from '../support/app';
import {
  chooseOption,
  fillField,
  findButton,
  getScreenName,
  pressButton,
} from '../support/controls';
import {openLink} from '../support/device';
import {
  launchOnWiki,
  readEditorLines,
  signInThroughGuide,
  waitForPage,
  waitForPageList,
  wiki,
} from '../support/wiki';

beforeEach(() => launchOnWiki({isFreshInstall: true}));

test('the first step says that the app is unofficial', async () => {
  expect(
    await screen.findByText(/do not take problems with Kaishi to them/),
  ).toBeOnTheScreen();
});

test('the login page shows the new-login notice', async () => {
  await pressButton('Sign in');

  await findButton('Back to the guide');
  expect(screen.getByText(/new-login notice .* IPv6/)).toBeOnTheScreen();
});

describe('after sign-in', () => {
  beforeEach(signInThroughGuide);

  test('a pasted page URL chooses its project', async () => {
    await fillField('Project name or URL', ` ${wiki.origin}/team/Some_page `);

    await pressButton('Use this project', 'Start writing');

    await waitForPageList('team');
    expect(getScreenName()).toBe('Editor');
  });

  test.each([
    ['no such', /Use letters, digits and hyphens/],
    ['absent', 'There is no project named “absent”.'],
    ['private', 'You are not a member of “private”.'],
  ])('the project name %j is refused with its cause', async (name, message) => {
    await fillField('Project name or URL', name);

    await pressButton('Use this project');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a completed guide is not shown at the next launch', async () => {
    await chooseOption('/demo');
    await pressButton('Start writing');
    await waitForPageList();

    await restartApp();

    await waitForPageList();
    expect(getScreenName()).toBe('Editor');
  });

  test('a link that arrives during the guide opens when the guide ends', async () => {
    wiki.setPage('demo', ['Ideas', 'first']);
    openLink('kaishi://open?page=Ideas');

    await chooseOption('/demo');
    await pressButton('Start writing');

    await waitForPage('Ideas');
    expect(await readEditorLines()).toEqual(['Ideas', 'first']);
  });
});
