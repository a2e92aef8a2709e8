import {screen} from '@testing-library/react-native';
import {app, buildPagePin} from '../support/app';
import {findButton, getScreenName, pressButton} from '../support/controls';
import {device} from '../support/device';
import {
  getDocumentLoads,
  launchOnWiki,
  readEditorLines,
  waitForPage,
  wiki,
} from '../support/wiki';

function launchWithPins(...pins) {
  return launchOnWiki({page: ['My ideas'], records: {pins}});
}

test('titles that the wiki treats as one page are one pin', async () => {
  await launchWithPins(buildPagePin('my_IDEAS'));

  await pressButton('Unpin');

  expect(await findButton('Pin')).toBeOnTheScreen();
  expect(device.widgetPins).toEqual([]);
});

test('Undo adds no second pin to a page that was pinned again', async () => {
  await launchWithPins(buildPagePin('My ideas'));

  await pressButton('Unpin', 'Pin', 'Undo');

  expect(app.store.pins.records.length).toBe(1);
});

test('a long title is shortened in the label and not in the target', async () => {
  const title = '長'.repeat(240);
  await launchOnWiki({page: [title]});

  await pressButton('Pin');

  expect(app.store.pins.records[0]).toMatchObject({
    title: `${'長'.repeat(99)}…`,
    target: title,
  });
});

test('the 51st pin is refused with a message', async () => {
  await launchWithPins(
    ...Array.from({length: 50}, (_, index) => buildPagePin(`P${index}`)),
  );

  await pressButton('Pin');

  expect(device.toasts).toEqual(['You can have at most 50. Delete one first.']);
  expect(app.store.pins.records).toHaveLength(50);
});

test.each([
  ['demo', []],
  ['team', ['/team/Plan']],
])(
  'a pin of project %s opens with the document loads %j',
  async (project, expectedLoads) => {
    wiki.setPage(project, ['Plan', 'text']);
    await launchWithPins(buildPagePin('Plan', project));
    wiki.clearRequests();

    await pressButton('Pinboard', 'Plan');

    await waitForPage('Plan');
    expect(getScreenName()).toBe('Editor');
    expect(getDocumentLoads()).toEqual(expectedLoads);
  },
);

test('offline, a pin shows the offline state, and Retry opens it', async () => {
  wiki.setPage('demo', ['Plan', 'text']);
  await launchWithPins(buildPagePin('Plan'));
  wiki.setOnline(false);
  await pressButton('Pinboard', 'Plan');
  await screen.findByText(/Cosense cannot be reached/);
  wiki.setOnline(true);

  await pressButton('Retry');

  await waitForPage('Plan');
  expect(await readEditorLines()).toEqual(['Plan', 'text']);
});

test('after the session expires, a pin offers Sign in', async () => {
  await launchWithPins(buildPagePin('Plan'));
  wiki.expireSessions();

  await pressButton('Pinboard', 'Plan', 'Sign in');

  expect(await screen.findByText(/new-login notice/)).toBeOnTheScreen();
});
