import {USER_AGENTS, setUpBrowser, setUpWiki} from './support/fixture';

const wiki = setUpWiki();
const {openPage} = setUpBrowser(wiki);

/** Presses `keys` at the start of a line, and returns the saved body lines. */
async function editOutline(bodyLines, lineIndex, ...keys) {
  const tab = await openPage(['Title', ...bodyLines]);
  await tab.setCaret(lineIndex);
  await tab.pressKeys(...keys);
  await tab.waitForSave();
  return wiki.getPageLines('demo', 'Title').slice(1);
}

describe('line moves', () => {
  test('Ctrl+Down moves a line without its children', async () => {
    expect(await editOutline(['a', ' a1'], 1, 'Control+ArrowDown')).toEqual([
      ' a1',
      'a',
    ]);
  });

  test('Ctrl+Up moves the selected lines', async () => {
    const texts = await editOutline(
      ['a', 'b', 'c'],
      2,
      'Shift+ArrowDown',
      'Control+ArrowUp',
    );
    expect(texts).toEqual(['b', 'c', 'a']);
  });

  test('a move stops at the last line', async () => {
    expect(await editOutline(['a', 'b'], 2, 'Control+ArrowDown')).toEqual([
      'a',
      'b',
    ]);
  });

  test('the caret follows the moved line', async () => {
    const tab = await openPage(['Title', 'one', 'two']);
    await tab.setCaret(1, 2);
    await tab.pressKeys('Control+ArrowDown');
    expect(await tab.getCaret()).toEqual({line: 2, char: 2});
  });

  test('only the moved line gets a new id', async () => {
    const tab = await openPage(['Title', 'moved', 'adjacent']);
    const [, movedLine, adjacentLine] = await tab.getPageProperty('lines');
    await tab.setCaret(1);
    await tab.pressKeys('Control+ArrowDown');
    const lines = await tab.getPageProperty('lines');
    expect(lines[1].id).toBe(adjacentLine.id);
    expect(lines[2].id).not.toBe(movedLine.id);
  });

  test.each(['Control+ArrowUp', 'Alt+ArrowUp'])(
    '%s on line 1 replaces the title',
    async key => {
      const tab = await openPage(['Title', 'a']);
      await tab.setCaret(1);
      await tab.pressKeys(key);
      await tab.waitForSave();
      expect(wiki.getPageLines('demo', 'a')).toEqual(['a', 'Title']);
    },
  );

  test('Cmd+Down on a Mac goes to the page end', async () => {
    const tab = await openPage(['Title', 'a', 'b', 'last'], {
      userAgent: USER_AGENTS.mac,
    });
    await tab.setCaret(1);
    await tab.pressKeys('Meta+ArrowDown');
    expect(await tab.getCaret()).toEqual({line: 3, char: 4});
  });
});

describe('block moves', () => {
  const OUTLINE = ['a', ' a1', '\ta2', 'b', '\u3000b1'];

  test.each([
    ['Alt+ArrowDown', 1],
    ['Alt+ArrowUp', 4],
  ])('%s on line %i swaps sibling blocks', async (key, lineIndex) => {
    expect(await editOutline(OUTLINE, lineIndex, key)).toEqual([
      'b',
      '\u3000b1',
      'a',
      ' a1',
      '\ta2',
    ]);
  });

  test.each([
    ['Alt+ArrowUp', 'first', 2],
    ['Alt+ArrowDown', 'last', 3],
  ])('%s stops at the %s child', async (key, description, lineIndex) => {
    expect(await editOutline(OUTLINE, lineIndex, key)).toEqual(OUTLINE);
  });
});

describe('indents', () => {
  test('Tab at the line start indents', async () => {
    expect(await editOutline(['a'], 1, 'Tab')).toEqual([' a']);
  });

  test('Tab indents the selected lines', async () => {
    const texts = await editOutline(
      ['a', 'b'],
      1,
      'Shift+ArrowDown',
      'Shift+End',
      'Tab',
    );
    expect(texts).toEqual([' a', ' b']);
  });

  test('Tab separates table cells', async () => {
    const texts = await editOutline(['table:t', ' a'], 2, 'End', 'Tab', 'b');
    expect(texts).toEqual(['table:t', ' a\tb']);
  });

  test('Ctrl+Right moves by word by default', async () => {
    expect(
      await editOutline(['one two'], 1, 'Control+ArrowRight', '!'),
    ).toEqual(['one! two']);
  });

  test.each([
    ['Control+ArrowRight', '  a'],
    ['Control+ArrowLeft', 'a'],
  ])('with indentsWithCtrlArrows, %s gives %j', async (key, expected) => {
    wiki.setEditorOptions({indentsWithCtrlArrows: true});
    expect(await editOutline([' a'], 1, key)).toEqual([expected]);
  });
});
