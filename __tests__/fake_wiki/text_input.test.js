import {USER_AGENTS, setUpBrowser, setUpWiki} from './support/fixture';

const wiki = setUpWiki();
const {openPage} = setUpBrowser(wiki);

async function editLine(text, char, options) {
  const tab = await openPage(['Title', text], options);
  await tab.setCaret(1, char);
  return tab;
}

describe('insertion', () => {
  test('real keys type at the caret', async () => {
    const tab = await editLine('🍊!', 1);
    await tab.page.keyboard.type('ab');
    expect(await tab.getTexts()).toEqual(['Title', '🍊ab!']);
  });

  test('insertText creates a line for each newline', async () => {
    const tab = await editLine('ab', 1);
    await tab.insertText('1\n\n2\n');
    expect(await tab.getTexts()).toEqual(['Title', 'a1', '', '2', 'b']);
  });

  test('insertText replaces the selection', async () => {
    const tab = await editLine('abc', 1);
    await tab.pressKeys('Shift+ArrowRight');
    await tab.insertText('[b]');
    expect(await tab.getTexts()).toEqual(['Title', 'a[b]c']);
  });

  test('a value with a bubbling input event is inserted', async () => {
    const tab = await editLine('ab', 1);
    await tab.page.locator('#text-input').evaluate(textarea => {
      textarea.value = 'X';
      textarea.dispatchEvent(new Event('input', {bubbles: true}));
    });
    expect(await tab.getTexts()).toEqual(['Title', 'aXb']);
  });

  test('input is truncated to 50,000 characters', async () => {
    const tab = await editLine('', 0);
    await tab.insertText(`${'x'.repeat(999)}\n`.repeat(51));
    const [, ...texts] = await tab.getTexts();
    expect(texts.join('\n')).toHaveLength(50000);
  });

  test.each([
    ['', '[]'],
    [' a', '[] a'],
    ['a', '[a'],
  ])('typing [ before %j gives %j', async (text, expected) => {
    const tab = await editLine(text, 0);
    await tab.pressKeys('[');
    expect(await tab.getTexts()).toEqual(['Title', expected]);
    expect(await tab.getCaret()).toEqual({line: 1, char: 1});
  });

  test('Enter keeps the indent', async () => {
    const tab = await editLine('\u3000ab', 2);
    await tab.pressKeys('Enter');
    expect(await tab.getTexts()).toEqual(['Title', '\u3000a', '\u3000b']);
  });

  test('Tab selects a link suggestion', async () => {
    wiki.setPage('demo', ['Ideas']);
    const tab = await editLine('', 0);
    await tab.page.keyboard.type('[ide');
    await tab.page.waitForSelector('.popup-menu');
    await tab.pressKeys('Tab');
    expect(await tab.getTexts()).toEqual(['Title', '[Ideas]']);
  });
});

describe('deletion', () => {
  test('Backspace deletes a whole grapheme cluster', async () => {
    const tab = await editLine('a👨‍👩‍👧', 2);
    await tab.pressKeys('Backspace');
    expect(await tab.getTexts()).toEqual(['Title', 'a']);
  });

  test('a deletion that arrives only as beforeinput is applied', async () => {
    const tab = await editLine('ab', 2);
    await tab.page.locator('#text-input').evaluate(textarea => {
      const init = {bubbles: true, inputType: 'deleteContentBackward'};
      textarea.dispatchEvent(new InputEvent('beforeinput', init));
    });
    expect(await tab.getTexts()).toEqual(['Title', 'a']);
  });

  test('Delete removes a selection across lines', async () => {
    const tab = await openPage(['Title', 'ab', 'cd']);
    await tab.setCaret(1, 1);
    await tab.pressKeys(...Array(3).fill('Shift+ArrowRight'), 'Delete');
    expect(await tab.getTexts()).toEqual(['Title', 'ad']);
  });
});

describe('undo', () => {
  test('a multi-line replacement is one step', async () => {
    const tab = await editLine('sig', 0);
    await tab.pressKeys('Shift+End');
    await tab.insertText('1\n2\n3');
    await tab.pressKeys('Control+z');
    expect(await tab.getTexts()).toEqual(['Title', 'sig']);
  });

  test('redo applies the step again', async () => {
    const tab = await editLine('', 0);
    await tab.insertText('1\n2\n3');
    await tab.pressKeys('Control+z', 'Control+Shift+z');
    expect(await tab.getTexts()).toEqual(['Title', '1', '2', '3']);
  });

  test.each(['insertLine', 'updateLine'])('%s is undoable', async method => {
    const tab = await editLine('a', 0);
    await tab.callPageMethod(method, 'b', 1);
    await tab.pressKeys('Control+z');
    expect(await tab.getTexts()).toEqual(['Title', 'a']);
  });

  test.each([
    ['mac', 'metaKey', 'ctrlKey'],
    ['ios', 'metaKey', 'ctrlKey'],
    ['android', 'ctrlKey', 'metaKey'],
  ])('%s undoes with %s and not %s', async (os, modifier, ignoredModifier) => {
    const tab = await editLine('', 0, {userAgent: USER_AGENTS[os]});
    await tab.insertText('a');
    await tab.dispatchKey({keyCode: 90, [ignoredModifier]: true});
    expect(await tab.getTexts()).toEqual(['Title', 'a']);
    await tab.dispatchKey({keyCode: 90, [modifier]: true});
    expect(await tab.getTexts()).toEqual(['Title', '']);
  });
});

describe('IME', () => {
  async function startComposition(text) {
    const tab = await editLine('', 0);
    const session = await tab.page.context().newCDPSession(tab.page);
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    return tab;
  }

  test('uncommitted text is only in the textarea', async () => {
    const tab = await startComposition('にほん');
    expect(await tab.page.inputValue('#text-input')).toBe('にほん');
    expect(await tab.getTexts()).toEqual(['Title', '']);
  });

  test('committed text is inserted once', async () => {
    const tab = await startComposition('にほん');
    await tab.page.keyboard.insertText('日本');
    expect(await tab.getTexts()).toEqual(['Title', '日本']);
  });

  test('keys are ignored during a composition', async () => {
    const tab = await startComposition('にほん');
    await tab.dispatchKey({keyCode: 13});
    expect(await tab.getTexts()).toEqual(['Title', '']);
  });

  test.each([
    [false, ''],
    [true, 'にほん'],
  ])(
    'with keepsCompositionOnBlur %p, blur and focus leave %j',
    async (keepsCompositionOnBlur, expected) => {
      wiki.setEditorOptions({keepsCompositionOnBlur});
      const tab = await startComposition('にほん');
      await tab.page.locator('#text-input').evaluate(textarea => {
        textarea.blur();
        textarea.focus();
      });
      expect(await tab.getTexts()).toEqual(['Title', expected]);
      expect(await tab.page.inputValue('#text-input')).toBe('');
    },
  );
});
