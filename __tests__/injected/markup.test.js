import {setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

test.each([
  ['[', ']', ['a|'], ['a[|]']],
  ['[* ', ']', ['🍊|語'], ['🍊[* |]語']],
  ['#', '', ['a |'], ['a #|']],
  ['`', '`', ['🍊^日本👨‍👩‍👧|語'], ['🍊`日本👨‍👩‍👧`|語']],
  ['[', ']', ['a|b^c'], ['a[b]|c']],
  ['[- ', ']', ['a^b', '', '\u3000c|d'], ['a[- b]', '', '\u3000[- c]|d']],
])(
  'wrapSelection with "%s" and "%s" turns %j into %j',
  async (prefix, suffix, body, expectedBody) => {
    await session.openPage(['Title', ...body]);
    await session.sendRequest('wrapSelection', {prefix, suffix});
    expect(await session.getMarkedLines()).toEqual(['Title', ...expectedBody]);
  },
);

test.each([
  ['toggleQuote', ['\u3000a|b'], ['\u3000> a|b']],
  ['toggleQuote', [' > a|b'], [' a|b']],
  ['toggleQuote', ['> ^a', 'b|'], ['> ^a', '> b|']],
  ['insertCodeBlock', [' |'], [' code:text', '  |']],
  ['insertCodeBlock', ['a|b', 'c'], ['ab', 'code:text', ' |', 'c']],
  ['insertCodeBlock', ['  a^a', ' b|b'], [' code:text', '   aa', '  bb|']],
])('%s turns %j into %j', async (type, body, expectedBody) => {
  await session.openPage(['Title', ...body]);
  await session.sendRequest(type);
  expect(await session.getMarkedLines()).toEqual(['Title', ...expectedBody]);
});

test.each(['wrapSelection', 'toggleQuote', 'insertCodeBlock'])(
  '%s rejects the title line',
  async type => {
    await session.openPage(['Title|', 'a']);
    const payload = {prefix: '[', suffix: ']'};
    expect(await session.getErrorCode(type, payload)).toBe('titleLine');
    expect(await session.getLines()).toEqual(['Title', 'a']);
  },
);

describe('history', () => {
  async function wrapWord() {
    await session.openPage(['Title', '^word|']);
    await session.sendRequest('wrapSelection', {prefix: '[* ', suffix: ']'});
  }

  test('one undo reverts a wrap', async () => {
    await wrapWord();
    await session.sendRequest('undo');
    expect(await session.getLines()).toEqual(['Title', 'word']);
  });

  test('redo restores an undone edit', async () => {
    await wrapWord();
    await session.sendRequest('undo');
    await session.sendRequest('redo');
    expect(await session.getLines()).toEqual(['Title', '[* word]']);
  });

  test('undo works when data-os suggests the wrong modifier', async () => {
    await wrapWord();
    await session.evaluate(() => {
      const {dataset} = document.documentElement;
      dataset.os = dataset.os === 'mac' ? 'linux' : 'mac';
    });
    await session.sendRequest('undo');
    expect(await session.getLines()).toEqual(['Title', 'word']);
  });

  test('undo succeeds with an empty history', async () => {
    await session.openPage(['Title', 'a|']);
    expect(await session.getErrorCode('undo')).toBeNull();
  });
});
