// Each test changes the page into a possible behaviour of the live site.
import {setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

function ignoreSyntheticEvents(type) {
  return session.evaluate(eventType => {
    const stopEvent = event => event.isTrusted || event.stopPropagation();
    document.addEventListener(eventType, stopEvent, true);
  }, type);
}

function disableInsertCommand() {
  return session.evaluate(() => {
    document.execCommand = () => false;
  });
}

function disableLineUpdates() {
  return session.evaluate(() => {
    window.cosense.Page.updateLine = () => {};
  });
}

function delayInputEvents() {
  return session.evaluate(() => {
    const delayEvent = event => {
      if (event instanceof InputEvent) {
        event.stopPropagation();
        const {target} = event;
        setTimeout(() =>
          target.dispatchEvent(new Event('input', {bubbles: true})),
        );
      }
    };
    document.addEventListener('input', delayEvent, true);
  });
}

async function disableTyping() {
  await disableInsertCommand();
  await ignoreSyntheticEvents('input');
}

describe.each([
  ['ignores insertText', disableInsertCommand],
  ['ignores synthetic input events', () => ignoreSyntheticEvents('input')],
  ['ignores all typing', disableTyping],
  ['applies input in a later task', delayInputEvents],
])('when the wiki %s', (_, changeSite) => {
  test.each([
    ['X', ['aX|c']],
    ['X\nY', ['aX', 'Y|c']],
  ])('%j is inserted once', async (text, expectedBody) => {
    await session.openPage(['Title', 'a^b|c']);
    await changeSite();
    await session.sendRequest('insert', {text});
    expect(await session.getMarkedLines()).toEqual(['Title', ...expectedBody]);
  });
});

test('an insertion that the wiki alters is reported', async () => {
  await session.openPage(['Title', '|']);
  await session.evaluate(() => {
    const truncateValue = ({target}) => (target.value = target.value[0]);
    document.addEventListener('input', truncateValue, true);
  });
  expect(await session.getErrorCode('insert', {text: 'abc'})).toBe(
    'editFailed',
  );
});

test('edits work when an empty selection is null', async () => {
  session.wiki.setEditorOptions({isEmptySelectionNull: true});
  await session.openPage(['Title', 'a|']);
  await session.sendRequest('wrapSelection', {prefix: '[', suffix: ']'});
  expect(await session.getMarkedLines()).toEqual(['Title', 'a[|]']);
});

test('the caret is placed by keys when the wiki ignores the mouse', async () => {
  const longLine = 'word '.repeat(30);
  await session.openPage(['Title', '|']);
  await ignoreSyntheticEvents('mousedown');
  await session.sendRequest('insert', {
    text: `ab\n${longLine}`,
    cursorOffset: 1,
  });
  expect(await session.getMarkedLines()).toEqual(['Title', 'a|b', longLine]);
});

test('a long selection is made by keys when the wiki ignores Shift on a press', async () => {
  await session.openPage(['Title', `|${'word '.repeat(10)}`, 'b']);
  await session.evaluate(() => {
    Object.defineProperty(MouseEvent.prototype, 'shiftKey', {value: false});
  });
  const {range} = await session.sendRequest('getCopyRange');
  await session.sendRequest('deleteRange', {range});
  expect(await session.getLines()).toEqual(['Title', 'b']);
});

test('the focus returns when the unfocused textarea is not displayed', async () => {
  await session.openPage(['Title', 'a|b']);
  await session.evaluate(() => {
    document.styleSheets[0].insertRule(
      '#text-input[readonly] {display: none !important}',
    );
  });
  await session.sendRequest('blurEditor');
  await session.sendRequest('focusEditor');
  await session.browser.typeText('x');
  expect(await session.getMarkedLines()).toEqual(['Title', 'ax|b']);
});

describe('when the wiki ignores synthetic keys', () => {
  beforeEach(async () => {
    await session.openPage(['Title', 'a|a', ' b', 'c']);
    await ignoreSyntheticEvents('keydown');
  });

  test('a block still moves', async () => {
    await session.sendRequest('moveLines', {unit: 'block', direction: 'down'});
    expect(await session.getMarkedLines()).toEqual(['Title', 'c', 'a|a', ' b']);
  });

  test('the caret still lands between a pair', async () => {
    await session.sendRequest('wrapSelection', {prefix: '[', suffix: ']'});
    expect((await session.getMarkedLines())[1]).toBe('a[|]a');
  });

  test.each(['undo', 'moveCaret'])('%s is reported as failed', async type => {
    expect(await session.getErrorCode(type, {direction: 'left'})).toBe(
      'editFailed',
    );
  });

  test('a hardware move that has no effect posts commandFailed', async () => {
    await disableLineUpdates();
    await session.browser.pressKey('Meta+ArrowDown');
    expect(await session.waitForNotification('commandFailed')).toEqual({
      code: 'editFailed',
      message: expect.any(String),
    });
  });
});

test('edits finish while timers and frames are stalled', async () => {
  await session.openTitle('Trip');
  await session.evaluate(() => {
    window.requestAnimationFrame = () => 0;
    window.setTimeout = () => 0;
  });
  await session.sendRequest('fillNewPage', {
    title: 'Trip',
    text: 'ab\nc',
    cursorOffset: 1,
  });
  await session.sendRequest('insert', {text: 'X'});
  expect(await session.getMarkedLines()).toEqual(['Trip', 'aX|b', 'c']);
});

describe('with missing hooks', () => {
  // Moves the page's clock past the time for which the hooks may be late.
  async function expireHooksTimeout() {
    await session.sendRequest('getState');
    await session.evaluate(() => {
      const getTime = performance.now.bind(performance);
      performance.now = () => getTime() + 60000;
    });
    return session.waitForState({hooks: 'missing'});
  }

  async function removeGlobal() {
    await session.evaluate(() => {
      window.removedGlobal = window.cosense;
      delete window.cosense;
      delete window.scrapbox;
    });
    return expireHooksTimeout();
  }

  beforeEach(() => session.openPage(['Title', 'a|']));

  test.each([
    ['a member', () => delete window.cosense.Page.updateLine],
    ['the textarea', () => document.activeElement.removeAttribute('id')],
  ])('the focus is still reported without %s', async (_, changeSite) => {
    await session.evaluate(changeSite);
    expect(await expireHooksTimeout()).toMatchObject({hasFocus: true});
  });

  test.each([
    ['undo', 'hooksMissing'],
    ['waitForSave', null],
    ['getUser', null],
  ])('%s gives the error %s', async (type, code) => {
    await removeGlobal();
    expect(await session.getErrorCode(type)).toBe(code);
  });

  test('blurEditor works', async () => {
    await removeGlobal();
    await session.sendRequest('blurEditor');
    expect(await session.getState()).toMatchObject({hasFocus: false});
  });

  test('the hooks become ready when the global appears', async () => {
    await removeGlobal();
    await session.evaluate(() => {
      window.cosense = window.removedGlobal;
    });
    expect(await session.waitForState({hooks: 'ready'})).toMatchObject({
      title: 'Title',
    });
  });
});
