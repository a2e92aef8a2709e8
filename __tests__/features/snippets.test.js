import {
  closeScreen,
  pressButton,
  setSwitch,
  waitForToast,
} from '../support/controls';
import {
  expectSavedPage,
  launchOnWiki,
  pressKeys,
  readEditorLines,
  tapLineEnd,
  typeText,
  waitForNewDocument,
} from '../support/wiki';

const EXPANDED_PAGE = ['Letter', 'Dear ,', 'about Letter'];

beforeEach(() => {
  const snippets = [
    {trigger: 'hi', expansion: 'Dear {cursor},\nabout {title}'},
  ];
  return launchOnWiki({page: ['Letter', 'hi'], records: {snippets}});
});

async function pressExpandKey() {
  await tapLineEnd(1);
  await pressButton('Expand snippet');
}

test('the expand key leaves the caret at {cursor}', async () => {
  await pressExpandKey();
  await expectSavedPage(EXPANDED_PAGE);

  await typeText('X');

  await expectSavedPage(['Letter', 'Dear X,', 'about Letter']);
});

test('one undo restores the trigger', async () => {
  await pressExpandKey();
  await expectSavedPage(EXPANDED_PAGE);

  await pressButton('Undo');

  await expectSavedPage(['Letter', 'hi']);
});

test('snippets still expand after a reload', async () => {
  await waitForNewDocument(() => pressButton('Page Menu', 'Reload'));
  await tapLineEnd(1);

  await pressKeys('Tab');

  await expectSavedPage(EXPANDED_PAGE);
});

test.each([
  ['the global switch', ['Settings'], 'Expand snippets'],
  ["the snippet's own switch", ['Settings', 'Snippets'], 'hi'],
])(
  '%s applies with no reload',
  async (description, screenLabels, switchLabel) => {
    await pressButton(...screenLabels);
    await setSwitch(switchLabel, false);
    screenLabels.forEach(closeScreen);

    await pressExpandKey();

    await waitForToast('no snippet trigger');
    expect(await readEditorLines()).toEqual(['Letter', 'hi']);
  },
);
