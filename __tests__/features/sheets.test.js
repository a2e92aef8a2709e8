import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {app, recreateActivity} from '../support/app';
import {findButton, pressButton, waitForToast} from '../support/controls';
import {device, openLink} from '../support/device';
import {
  expectSavedPage,
  getEditorTab,
  launchEditing,
  readEditorLines,
  tapLineEnd,
  waitForNewDocument,
  waitForPage,
} from '../support/wiki';

beforeEach(() =>
  launchEditing(['Ideas', 'text'], 1, {
    platform: 'android',
    records: {phrases: [{label: 'Thanks', text: '!'}]},
  }),
);

async function pressTwice(name) {
  const button = await findButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
}

async function expectOneShare() {
  await waitFor(() => expect(device.sharedContents).not.toHaveLength(0));
  expect(device.sharedContents).toHaveLength(1);
}

test('after a double tap on Page Menu, a command runs once', async () => {
  await pressTwice('Page Menu');

  await pressButton('Share');

  await expectOneShare();
});

test('a sheet that was open when the activity ended runs no command', async () => {
  await pressButton('Page Menu');
  await recreateActivity();
  openLink('kaishi://open?page=Ideas');
  await waitForPage('Ideas');

  await pressButton('Page Menu', 'Share');

  await expectOneShare();
});

test('a double tap on a button with a sheet does not block the toolbar', async () => {
  await pressTwice('Stock phrases');
  await pressButton('Close');

  await tapLineEnd(1);
  await pressButton('Indent');

  await expectSavedPage(['Ideas', ' text']);
});

test('a sheet stays usable when the sheet below it closes', async () => {
  await pressButton('Page Menu');
  const shareButton = await findButton('Share');
  app.store.editor.runCommand('phrases');
  await findButton('Thanks');
  fireEvent.press(shareButton);
  await waitFor(() => expect(screen.queryAllByText('Share').length).toBe(0));

  await pressButton('Thanks');

  await expectSavedPage(['Ideas', 'text!']);
});

test('a phrase chosen after a reload is not written to the title', async () => {
  await pressButton('Stock phrases');
  await waitForNewDocument(() => getEditorTab().terminateProcess());

  await pressButton('Thanks');

  await waitForToast('The page reloaded before that finished.');
  expect(await readEditorLines()).toEqual(['Ideas', 'text']);
});
