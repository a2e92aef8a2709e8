import {screen, waitFor} from '@testing-library/react-native';
import {app} from '../support/app';
import {fillField, findButton, pressButton} from '../support/controls';
import {device, openLink, pressAndroidBack} from '../support/device';
import {
  getBrowserPage,
  launchOnWiki,
  waitForPageList,
  wiki,
} from '../support/wiki';

const PAGE = ['A & B', 'one', 'One two one'];

function getPageUrl() {
  return `${wiki.origin}/demo/A_%26_B`;
}

test.each([
  ['Copy page link', getPageUrl],
  ['Copy page text', () => 'A & B\none\nOne two one'],
  ['Copy app link', () => 'kaishi://open?project=demo&page=A%20%26%20B'],
])('%s fills the clipboard', async (label, getExpected) => {
  await launchOnWiki({page: PAGE});

  await pressButton('Page Menu', label);

  await waitFor(() => expect(device.clipboard).toBe(getExpected()));
});

test('Open in browser hands the URL to the system', async () => {
  await launchOnWiki({page: PAGE});

  await pressButton('Page Menu', 'Open in browser');

  await waitFor(() => expect(device.openedUrls).toEqual([getPageUrl()]));
});

test.each([
  ['ios', 'url'],
  ['android', 'message'],
])('on %s Share passes the link as %s', async (platform, fieldName) => {
  await launchOnWiki({platform, page: PAGE});

  await pressButton('Page Menu', 'Share');

  await waitFor(() =>
    expect(device.sharedContents).toEqual([{[fieldName]: getPageUrl()}]),
  );
});

test('Scroll to bottom scrolls a long page', async () => {
  await launchOnWiki({page: ['Long', ...Array(100).fill('line')]});

  await pressButton('Page Menu', 'Scroll to bottom');

  await waitFor(async () =>
    expect(await getBrowserPage().evaluate('scrollY')).toBeGreaterThan(1000),
  );
});

test('commands that need a page are disabled on the page list', async () => {
  await launchOnWiki();
  await waitForPageList();

  await pressButton('Page Menu');

  expect(await findButton('Reload')).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Copy page text'})).toBeDisabled();
});

test("Android's back button closes the sheet", async () => {
  await launchOnWiki({platform: 'android', page: PAGE});
  await pressButton('Page Menu');
  await findButton('Reload');

  expect(pressAndroidBack()).toBe(true);

  await waitFor(() => expect(screen.queryByText('Reload')).toBeNull());
});

describe('find in page', () => {
  beforeEach(async () => {
    await launchOnWiki({page: PAGE});
    await pressButton('Page Menu', 'Find in page');
    await fillField('Find in page', 'ONE');
    await screen.findByText('1 of 3');
  });

  test.each([
    ['Next match', '2 of 3'],
    ['Previous match', '3 of 3'],
  ])('%s moves to %s', async (label, expected) => {
    await pressButton(label);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("the count follows another user's edit", async () => {
    wiki.insertLineAsOtherUser('demo', 'A & B', 3, 'one more');

    expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
  });

  test('a result that arrives after the bar has closed is dropped', async () => {
    const reply = app.store.find.stepMatch(1);
    app.store.find.closeFind();
    await reply;

    await pressButton('Page Menu', 'Find in page');

    expect(
      await screen.findByRole('button', {name: 'Next match'}),
    ).toBeDisabled();
  });

  test('the find bar closes when another page opens', async () => {
    openLink('kaishi://open?page=Other');

    expect(await findButton('Pinboard')).toBeOnTheScreen();
  });
});

test('screen readers skip the editor while the sheet is open', async () => {
  await launchOnWiki({platform: 'android', page: PAGE});

  await pressButton('Page Menu');

  await waitFor(() =>
    expect(screen.queryByRole('button', {name: 'Pinboard'})).toBeNull(),
  );
});
