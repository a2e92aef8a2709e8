import {setUpBrowser, setUpWiki} from './support/fixture';

const wiki = setUpWiki();
const {openPage} = setUpBrowser(wiki);
const RIGHT_KEY_CODE = 39;

/** Sends a synthetic click; returns `Page.cursor` from the same task. */
function dispatchClick(tab, lineIndex, char) {
  return tab
    .locateLine(lineIndex)
    .locator(`.c-${char}`)
    .evaluate(span => {
      const {left, top, height} = span.getBoundingClientRect();
      const init = {
        bubbles: true,
        view: window,
        clientX: left,
        clientY: top + height / 2,
      };
      const target = document.querySelector('.pointer-event');
      target.dispatchEvent(new MouseEvent('mousedown', init));
      target.dispatchEvent(new MouseEvent('mouseup', init));
      return window.cosense.Page.cursor;
    });
}

describe('mouse', () => {
  test('the coordinates decide the position in a wrapped line', async () => {
    const tab = await openPage(['Title', `  ${'word '.repeat(40)}`]);
    expect(await dispatchClick(tab, 1, 150)).toMatchObject({
      line: 1,
      char: 150,
    });
  });

  test('a collapsed character is reached only by a second click', async () => {
    const tab = await openPage(['Title', '[* bold]']);
    expect(await dispatchClick(tab, 1, 2)).toMatchObject({char: 0});
    await tab.waitForFrame();
    expect(await dispatchClick(tab, 1, 2)).toMatchObject({char: 2});
  });

  test('focus arrives a frame after the click', async () => {
    const tab = await openPage(['Title']);
    expect(await dispatchClick(tab, 0, 1)).toMatchObject({hasFocus: false});
    await tab.waitForFrame();
    expect(await tab.getPageProperty('cursor')).toMatchObject({hasFocus: true});
  });

  test('a click outside the viewport is ignored', async () => {
    const tab = await openPage(['Title', ...Array(100).fill('a')]);
    expect(await dispatchClick(tab, 100, 0)).toMatchObject({line: 0});
  });

  test('a touch tap sets the caret and the focus', async () => {
    const tab = await openPage(['Title', 'one'], {hasTouch: true});
    await tab.locateLine(1).tap();
    await tab.page.waitForSelector('#text-input:focus');
    expect(await tab.getCaret()).toEqual({line: 1, char: 3});
  });

  test('dragging selects', async () => {
    const tab = await openPage(['Title', 'one', 'two']);
    await tab.locateLine(1).dragTo(tab.locateLine(2));
    expect(await tab.getPageProperty('selection')).toEqual({
      start: {line: 1, char: 3},
      end: {line: 2, char: 3},
    });
  });
});

describe('keys', () => {
  test('a synthetic key moves the caret before dispatchEvent returns', async () => {
    const tab = await openPage(['Title']);
    await tab.setCaret(0);
    expect(await tab.dispatchKey({keyCode: RIGHT_KEY_CODE})).toMatchObject({
      char: 1,
    });
  });

  test.each([
    ['has no keyCode', {key: 'ArrowRight', code: 'ArrowRight'}],
    ['does not bubble', {keyCode: RIGHT_KEY_CODE, bubbles: false}],
    ['is printable', {key: 'b', keyCode: 66}],
    ['has keyCode 229', {key: 'ArrowRight', keyCode: 229}],
  ])('a synthetic key that %s is ignored', async (description, properties) => {
    const tab = await openPage(['Title']);
    await tab.setCaret(0);
    expect(await tab.dispatchKey(properties)).toMatchObject({char: 0});
  });

  test('char counts grapheme clusters', async () => {
    const tab = await openPage(['Title', '👨‍👩‍👧か\u3099🇯🇵']);
    await tab.setCaret(1);
    await tab.pressKeys('End');
    expect(await tab.getCaret()).toEqual({line: 1, char: 3});
  });

  test.each([
    ['ArrowLeft', {line: 0, char: 5}],
    ['ArrowRight', {line: 2, char: 0}],
    ['ArrowUp', {line: 0, char: 0}],
    ['ArrowDown', {line: 2, char: 0}],
  ])('%s leaves an empty line', async (key, expected) => {
    const tab = await openPage(['Title', '', 'last']);
    await tab.setCaret(1);
    await tab.pressKeys(key);
    expect(await tab.getCaret()).toEqual(expected);
  });

  test('Down moves by visual row in a wrapped line', async () => {
    const tab = await openPage(['Title', 'word '.repeat(40), 'last']);
    await tab.setCaret(1);
    await tab.pressKeys('ArrowDown');
    const {line, char} = await tab.getCaret();
    expect(line).toBe(1);
    expect(char).toBeGreaterThan(10);
  });

  test('the window scrolls to the caret', async () => {
    const tab = await openPage(['Title', ...Array(100).fill('a')]);
    await tab.setCaret(0);
    await tab.pressKeys('Control+End');
    await tab.waitForFrame();
    const box = await tab.locateLine(100).boundingBox();
    expect(box.y).toBeLessThan(tab.page.viewportSize().height);
  });

  test('the position persists after blur', async () => {
    const tab = await openPage(['Title', 'text']);
    await tab.setCaret(1, 2);
    await tab.page.locator('#text-input').blur();
    expect(await tab.getPageProperty('cursor')).toEqual({
      line: 1,
      char: 2,
      hasFocus: false,
    });
  });
});

describe('selection', () => {
  async function selectBackward() {
    const tab = await openPage(['Title', 'abcd']);
    await tab.setCaret(1, 3);
    await tab.pressKeys('Shift+ArrowLeft', 'Shift+ArrowLeft');
    await tab.waitForFrame();
    return tab;
  }

  test('start follows end in a backward selection', async () => {
    const tab = await selectBackward();
    expect(await tab.getPageProperty('selection')).toEqual({
      start: {line: 1, char: 3},
      end: {line: 1, char: 1},
    });
  });

  test('the textarea holds the selected text', async () => {
    const {page} = await selectBackward();
    expect(await page.inputValue('#text-input')).toBe('bc');
  });

  test('.selections exists only during a selection', async () => {
    const tab = await selectBackward();
    expect(await tab.page.locator('.selections .selection').count()).toBe(1);
    await tab.pressKeys('ArrowLeft');
    await tab.waitForFrame();
    expect(await tab.page.locator('.selections').count()).toBe(0);
  });
});
