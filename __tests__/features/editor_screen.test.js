import {screen, waitFor} from '@testing-library/react-native';
import {PLATFORMS} from '../support/app';
import {
  answerAlert,
  chooseMenuItem,
  chooseOption,
  findButton,
  pressButton,
} from '../support/controls';
import {openLink, pressAndroidBack, setAppState} from '../support/device';
import {
  clickInPage,
  expectSavedPage,
  getBrowserPage,
  getDocumentLoads,
  getEditorTab,
  launchEditing,
  launchOnWiki,
  readEditorLines,
  typeText,
  waitForNewDocument,
  waitForPage,
  waitForPageList,
  wiki,
} from '../support/wiki';

async function launchOnSecondPage(options) {
  wiki.setPage('demo', ['Second', 'text']);
  await launchOnWiki({page: ['First', '[Second]'], ...options});
  await clickInPage('a.page-link');
  await waitForPage('Second');
}

test("the top bar follows the wiki's own navigation", async () => {
  await launchOnSecondPage();

  expect(await findButton('Second, switch project')).toBeOnTheScreen();
});

test("Back returns through the wiki's history", async () => {
  await launchOnSecondPage();

  await pressButton('Back');

  expect(await findButton('First, switch project')).toBeOnTheScreen();
});

test("Android's back button returns through the wiki's history", async () => {
  await launchOnSecondPage({platform: 'android'});

  await waitFor(() => expect(pressAndroidBack()).toBe(true));

  expect(await findButton('First, switch project')).toBeOnTheScreen();
});

test("Android's back button leaves the app when there is no history", async () => {
  await launchOnWiki({platform: 'android', page: ['First']});

  expect(pressAndroidBack()).toBe(false);
});

test('the project switcher opens the chosen project', async () => {
  await launchOnWiki({page: ['First']});

  await chooseMenuItem('First, switch project', 'Team');

  await waitForPageList('team');
  expect(getDocumentLoads()).toEqual(['/demo/First', '/team/']);
});

test.each([
  ['ios', /Macintosh.*Safari/, /iPhone/],
  ['android', /X11.*Chrome/, /Android/],
])(
  'on %s the user agent is a desktop one until Settings changes it',
  async (platform, desktop, phone) => {
    const readUserAgent = () =>
      getBrowserPage().evaluate('navigator.userAgent');
    await launchOnWiki({platform, page: ['First']});
    expect(await readUserAgent()).toMatch(desktop);
    await pressButton('Settings');

    await waitForNewDocument(() => chooseOption('Phone browser'));

    expect(await readUserAgent()).toMatch(phone);
  },
);

describe.each(PLATFORMS)('on %s', platform => {
  test('Retry loads the page after an offline start', async () => {
    wiki.setPage('demo', ['First', 'text']);
    wiki.setOnline(false);
    await launchOnWiki({platform, launchUrl: 'kaishi://open?page=First'});
    await screen.findByText(/Cosense cannot be reached/);
    wiki.setOnline(true);

    await pressButton('Retry');

    await waitForPage('First');
    expect(await readEditorLines()).toEqual(['First', 'text']);
  });

  test('Retry loads the page that failed, not the one before it', async () => {
    await launchOnWiki({platform, page: ['First']});
    wiki.setOnline(false);
    openLink('kaishi://open?project=team&page=Plan');
    await findButton('Retry');
    wiki.setOnline(true);

    await pressButton('Retry');

    await waitForPage('Plan');
    expect(getBrowserPage().url()).toBe(`${wiki.origin}/team/Plan`);
  });

  test('the current page returns after the content process ends', async () => {
    await launchOnSecondPage({platform});

    await waitForNewDocument(() => getEditorTab().terminateProcess());

    expect(await readEditorLines()).toEqual(['Second', 'text']);
  });
});

test('a content process that ended unreported is replaced on foreground', async () => {
  await launchOnWiki({page: ['First', 'text']});
  getEditorTab().terminateProcess({isReported: false});

  await waitForNewDocument(() => setAppState('active'));

  expect(await readEditorLines()).toEqual(['First', 'text']);
});

test('a page that keeps ending the content process waits for Retry', async () => {
  await launchOnWiki({page: ['First']});
  const tab = getEditorTab();

  tab.terminateProcess();
  tab.terminateProcess();

  expect(
    await screen.findByText(/The system closed this page/),
  ).toBeOnTheScreen();
});

test('the pull gesture is off while editing', async () => {
  await launchEditing(['First', 'text'], 1);

  expect(getEditorTab().props.pullToRefreshEnabled).toBe(false);
});

test.each([
  ['a reload', () => pressButton('Page Menu', 'Reload')],
  ['a link to another project', () => openLink('kaishi://open?project=team')],
  ['a link to another page', () => openLink('kaishi://open?page=Second')],
])(
  '%s asks first while edits are unsaved, and staying keeps them',
  async (description, leavePage) => {
    await launchEditing(['First', 'text'], 1);
    wiki.setOnline(false);
    await typeText('!');

    await leavePage();
    await answerAlert('Stay');

    wiki.setOnline(true);
    await expectSavedPage(['First', 'text!']);
  },
);
