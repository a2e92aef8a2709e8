import {screen, waitFor} from '@testing-library/react-native';
import {SCRIPT_EXAMPLES} from '../../src/utils/script_examples';
import {app} from '../support/app';
import {pressButton, waitForToast} from '../support/controls';
import {device, openLink} from '../support/device';
import {
  expectSavedPage,
  launchOnWiki,
  pressKeys,
  readEditorLines,
  tapLineEnd,
  typeText,
  waitForPage,
  wiki,
} from '../support/wiki';

const PAGE = ['Page', 'pear', 'apple'];

/** The script is the tool button "Button" and the menu item "Item". */
function launchWithScript(script) {
  const records = {
    toolButtons: [{label: 'Button', glyph: 'B', script}],
    menuItems: [
      {label: 'Item', script},
      {label: 'Greet', script: "porter.showToast('hello')"},
    ],
  };
  return launchOnWiki({page: PAGE, records});
}

async function runFromToolbar(script, lineIndex = 1) {
  await launchWithScript(script);
  await tapLineEnd(lineIndex);
  await pressButton('Button');
}

/** Starts a script that is suspended in `readClipboard`, and returns its resumer. */
async function startSuspendedScript() {
  await launchWithScript(
    "await porter.readClipboard(); porter.replaceCurrentLine('x'); porter.writeClipboard('x')",
  );
  await tapLineEnd(1);
  return new Promise(resolveResumer => {
    jest
      .spyOn(app.services.systemApi, 'readClipboard')
      .mockImplementation(
        () => new Promise(resolve => resolveResumer(() => resolve(''))),
      );
    pressButton('Button');
  });
}

test('no sandbox is mounted before the first run', async () => {
  await launchWithScript('1');

  expect(device.webViews).toHaveLength(1);
});

test('a script reads the page, its address and the current line', async () => {
  await runFromToolbar(`porter.showToast([
    porter.getTitle(), porter.getProject(), porter.getPageUrl(), porter.getCurrentLine(),
  ].join())`);

  await waitForToast(`Page,demo,${wiki.origin}/demo/Page,pear`);
  expect(device.clipboardReadCount).toBe(0);
});

test('a promise chain on readClipboard inserts its text', async () => {
  device.clipboard = ' pie';

  await runFromToolbar(
    'porter.readClipboard().then(text => porter.insert(text))',
  );

  await expectSavedPage(['Page', 'pear pie', 'apple']);
});

describe('several edits of one script', () => {
  beforeEach(() =>
    runFromToolbar(
      "porter.insert('1\\n2'); porter.replaceCurrentLine('3'); porter.insert('4')",
    ),
  );

  test('are applied in order', async () => {
    await expectSavedPage(['Page', 'pear1', '34', 'apple']);
  });

  test('are reverted by one undo', async () => {
    await expectSavedPage(['Page', 'pear1', '34', 'apple']);

    await pressButton('Undo');

    await expectSavedPage(PAGE);
  });
});

test('the sort example replaces a selection of several lines', async () => {
  await launchWithScript(SCRIPT_EXAMPLES.sortLines.script);
  await tapLineEnd(2);
  await pressKeys(...Array(10).fill('Shift+ArrowLeft'));

  await pressButton('Button');

  await expectSavedPage(['Page', 'apple', 'pear']);
});

test('a second press sees the edit of the first', async () => {
  await runFromToolbar(SCRIPT_EXAMPLES.toggleCheckbox.script);

  await pressButton('Button');

  await expectSavedPage(['Page', '✅ pear', 'apple']);
});

test.each([
  ['the last caret', 1, ['Page', 'pearX', 'apple']],
  ['a new last line if the caret was in the title', 0, [...PAGE, 'X']],
  ['a new last line if there was no caret', null, [...PAGE, 'X']],
])(
  "a menu item's insert goes to %s",
  async (description, lineIndex, expectedLines) => {
    await launchWithScript("porter.insert('X')");
    if (lineIndex !== null) {
      await tapLineEnd(lineIndex);
    }

    await pressButton('Page Menu', 'Item');

    await expectSavedPage(expectedLines);
  },
);

test('an insert after openPage still goes to the page on which the script started', async () => {
  wiki.setPage('demo', ['Other', 'kept']);

  await runFromToolbar("porter.openPage('Other'); porter.insert('X')");

  await waitForPage('Other');
  await expectSavedPage(['Page', 'pearX', 'apple']);
  expect(await readEditorLines()).toEqual(['Other', 'kept']);
});

test('no effect is applied after the user has opened another page', async () => {
  wiki.setPage('demo', ['Other', 'kept']);
  const resumeScript = await startSuspendedScript();
  openLink('kaishi://open?page=Other');
  await waitForPage('Other');

  resumeScript();

  await waitForToast('Another page is open now');
  expect([await readEditorLines(), device.clipboard]).toEqual([
    ['Other', 'kept'],
    '',
  ]);
});

test('no effect is applied after another user has edited the line', async () => {
  const resumeScript = await startSuspendedScript();
  wiki.updateLineAsOtherUser('demo', 'Page', 1, 'theirs');
  await waitFor(async () =>
    expect(await readEditorLines()).toContain('theirs'),
  );

  resumeScript();

  await waitForToast('That text was just edited');
  expect([await readEditorLines(), device.clipboard]).toEqual([
    ['Page', 'theirs', 'apple'],
    '',
  ]);
});

test('an endless loop times out, leaves the page editable and does not block the next script', async () => {
  await runFromToolbar("porter.insert('x'); while (true) {}");
  await typeText('s');

  await waitForToast('did not finish within 3 seconds');
  await pressButton('Page Menu', 'Greet');

  await waitForToast('hello');
  await expectSavedPage(['Page', 'pears', 'apple']);
});

test('the next run recreates a sandbox whose process ended', async () => {
  await runFromToolbar("porter.insert('X')");
  await expectSavedPage(['Page', 'pearX', 'apple']);
  device.webViews.at(-1).terminateProcess();

  await pressButton('Button');

  await expectSavedPage(['Page', 'pearXX', 'apple']);
});

test("an error that is too long for Android's toast is shown whole by the app", async () => {
  const message = '長いエラー'.repeat(8);
  const menuItems = [{label: 'Item', script: `throw new Error('${message}')`}];
  await launchOnWiki({platform: 'android', page: PAGE, records: {menuItems}});

  await pressButton('Page Menu', 'Item');

  expect(await screen.findByText(`Error: ${message}`)).toBeOnTheScreen();
});
