import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {PLATFORMS} from '../support/app';
import {findButton, pressButton, waitForToast} from '../support/controls';
import {device} from '../support/device';
import {
  clickInPage,
  expectSavedPage,
  getBrowserPage,
  getDocumentLoads,
  launchEditing,
  launchOnWiki,
  pressKeys,
  readEditorLines,
  tapLineEnd,
  typeText,
  waitForPage,
  waitForPageList,
  wiki,
} from '../support/wiki';

function enableButton(builtinKey) {
  return {records: {toolButtons: [{builtinKey, label: '', glyph: ''}]}};
}

test.each([
  ['Line up', [' b😀', 'a', 'c']],
  ['Line down', ['a', 'c', ' b😀']],
  ['Indent', ['a', '  b😀', 'c']],
  ['Outdent', ['a', 'b😀', 'c']],
  ['My icon', ['a', ' b😀[test-user.icon]', 'c']],
])('%s gives %j', async (label, expectedLines) => {
  await launchEditing(['Page', 'a', ' b😀', 'c'], 2);

  await pressButton(label);

  await expectSavedPage(['Page', ...expectedLines]);
});

test.each([
  ['brackets', 'Link brackets', '[]', '[x]'],
  ['bold', 'Bold', '[* ]', '[* x]'],
  ['code', 'Code', '``', '`x`'],
  ['hashtag', 'Hashtag', '#', '#x'],
  ['italic', 'Italic', '[/ ]', '[/ x]'],
  ['strike', 'Strikethrough', '[- ]', '[- x]'],
  ['quote', 'Quote', '> ', '> x'],
])(
  'typing continues inside the %s markup',
  async (key, label, markup, expected) => {
    await launchEditing(['Page', ''], 1, enableButton(key));
    await pressButton(label);
    await expectSavedPage(['Page', markup]);

    await typeText('x');

    await expectSavedPage(['Page', expected]);
  },
);

test("the date button inserts today's date", async () => {
  await launchEditing(['Page', ''], 1);

  await pressButton('Today’s date');

  await expectSavedPage(['Page', dayjs().format('YYYY-MM-DD')]);
});

test.each(PLATFORMS)(
  "on %s undo and redo use the wiki's history",
  async platform => {
    await launchEditing(['Page', 'a', 'b', 'c'], 3, {platform});

    await pressButton('Block up', 'Block up', 'Undo', 'Undo', 'Redo', 'Indent');

    await expectSavedPage(['Page', 'a', ' c', 'b']);
  },
);

test('in selection mode the caret keys select text for markup', async () => {
  await launchEditing(['Page', '今日は晴れ'], 1);

  await pressButton(
    'Select with cursor keys',
    'Cursor left',
    'Cursor left',
    'Bold',
  );

  await expectSavedPage(['Page', '今日は[* 晴れ]']);
});

test('a held caret key repeats', async () => {
  await launchEditing(['Page', 'abcdef'], 1);
  const button = await findButton('Cursor left');

  fireEvent(button, 'longPress');

  await waitFor(async () =>
    expect(await getBrowserPage().evaluate('cosense.Page.cursor.line')).toBe(0),
  );
  fireEvent(button, 'pressOut');
});

test('twenty quick presses apply twenty edits in order', async () => {
  await launchEditing(['Page', ''], 1);
  device.clipboard = 'p';
  const buttons = [await findButton('Paste'), await findButton('My icon')];

  for (let index = 0; index < 20; index++) {
    fireEvent.press(buttons[index % 2]);
  }

  await expectSavedPage(['Page', 'p[test-user.icon]'.repeat(10)]);
});

test("copy with no selection copies the caret's line", async () => {
  await launchEditing(['Page', 'first', 'second'], 1);

  await pressButton('Copy');

  await waitFor(() => expect(device.clipboard).toBe('first'));
});

test("cut moves the caret's line to the clipboard", async () => {
  await launchEditing(['Page', 'first', 'second'], 1);

  await pressButton('Cut');

  await expectSavedPage(['Page', 'second']);
  expect(device.clipboard).toBe('first');
});

test('cut writes the clipboard even when the deletion is refused', async () => {
  await launchEditing(['Page', 'first'], 0);

  await pressButton('Cut');

  await waitForToast('title line');
  expect(device.clipboard).toBe('Page');
  expect(await readEditorLines()).toEqual(['Page', 'first']);
});

test('pasted text arrives unchanged, with CRLF as line breaks', async () => {
  const line = `"double" 'single' \\n \\ </script> \u2028 \${x} $&`;
  await launchEditing(['Page', ''], 1);
  device.clipboard = `${line}\r\nsecond`;

  await pressButton('Paste');

  await expectSavedPage(['Page', line, 'second']);
});

test('a paste over 50,000 characters is refused', async () => {
  await launchEditing(['Page', 'a'], 1);
  device.clipboard = 'x'.repeat(50001);

  await pressButton('Paste');

  await waitForToast('at most 50,000 characters');
  expect(await readEditorLines()).toEqual(['Page', 'a']);
});

test.each(PLATFORMS)(
  'on %s a stock phrase is inserted at the caret',
  async platform => {
    const phrases = [{label: 'Greeting', text: 'Hello from {title}'}];
    await launchEditing(['Page', '> ', 'end'], 1, {
      platform,
      records: {phrases},
    });

    await pressButton('Stock phrases', 'Greeting');

    await expectSavedPage(['Page', '> Hello from Page', 'end']);
  },
);

test("the mic shows Android's keyboard and the dictation hint", async () => {
  await launchEditing(['Page', 'a'], 1, {platform: 'android'});

  await pressButton('Voice input');

  await waitForToast('microphone on your keyboard');
  expect(device.keyboardRequestCount).toBe(1);
});

test('hiding the keyboard brings back the navigation bar', async () => {
  await launchEditing(['Page', 'a'], 1);

  await pressButton('Hide keyboard');

  expect(await findButton('Pinboard')).toBeOnTheScreen();
});

test('Cmd+Shift+Down on a hardware keyboard moves a block', async () => {
  await launchEditing(['Page', 'a', ' child', 'b'], 1);

  await pressKeys('Meta+Shift+ArrowDown');

  await expectSavedPage(['Page', 'b', 'a', ' child']);
});

test('the toolbar works after page, list and page again, with no reload', async () => {
  await launchEditing(['Page', 'a', 'b'], 1);
  await clickInPage('.navbar .project-home');
  await waitForPageList();
  await clickInPage('.page-list-item a');
  await waitForPage('Page');
  await tapLineEnd(1);

  await pressButton('Line down');

  await expectSavedPage(['Page', 'b', 'a']);
  expect(getDocumentLoads()).toHaveLength(1);
});

test("without the wiki's hooks the toolbar says why it is unavailable", async () => {
  await device.browserContext.addInitScript(`
    for (const name of ['cosense', 'scrapbox']) {
      Object.defineProperty(window, name, {get() {}, set() {}});
    }`);
  wiki.setPage('demo', ['Page', 'a']);
  await launchOnWiki({launchUrl: 'kaishi://open?page=Page'});

  await clickInPage('.lines > .line:last-child');

  expect(
    await screen.findByText(/unavailable because Cosense has changed/),
  ).toBeOnTheScreen();
});
