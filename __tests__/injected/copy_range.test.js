import {setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

test.each([
  ['the selection', ['🍊^日本👨‍👩‍👧|語'], '日本👨‍👩‍👧'],
  ['a reversed selection of lines', ['a|b', ' c^d'], 'b\n c'],
  ["the caret's line", ['\u3000a|b', 'c'], '\u3000ab'],
])('getCopyRange returns %s', async (_, body, expectedText) => {
  await session.openPage(['Title', ...body]);
  expect((await session.sendRequest('getCopyRange')).text).toBe(expectedText);
});

test.each([
  ['a selection', ['Title', '🍊^b', 'c|d'], ['Title', '🍊|d']],
  ['the first line', ['Title', 'a|a', 'b'], ['Title', '|b']],
  ['the last line', ['Title', 'a', 'b|'], ['Title', 'a|']],
  ['an empty line', ['Title', 'a', '|', 'b'], ['Title', 'a', '|b']],
  [
    'a long line',
    ['Title', '[a]', `|x ${'[語 🍊] '.repeat(80)}`, 'b'],
    ['Title', '[a]', '|b'],
  ],
  ['part of the title', ['Tit^le|', 'a'], ['Tit|', 'a']],
])('deleteRange removes %s', async (_, lines, expectedLines) => {
  await session.openPage(lines);
  const {range} = await session.sendRequest('getCopyRange');
  await session.sendRequest('deleteRange', {range});
  expect(await session.getMarkedLines()).toEqual(expectedLines);
});

test.each([[['Ti|tle', 'ab']], [['^Title', 'a|b']]])(
  'deleteRange keeps the title of %j',
  async lines => {
    await session.openPage(lines);
    const {range} = await session.sendRequest('getCopyRange');
    expect(await session.getErrorCode('deleteRange', {range})).toBe(
      'titleLine',
    );
    expect(await session.getLines()).toEqual(['Title', 'ab']);
  },
);

test('deleteRange removes the copied text after the caret has moved', async () => {
  await session.openPage(['Title', 'a^b|c', 'def']);
  const {range} = await session.sendRequest('getCopyRange');
  await session.setCaretPosition({line: 2, char: 2});
  await session.sendRequest('deleteRange', {range});
  expect(await session.getLines()).toEqual(['Title', 'ac', 'def']);
});

test('deleteRange rejects a range into which another user has added a line', async () => {
  await session.openPage(['Title', '^a', 'b|']);
  const {range} = await session.sendRequest('getCopyRange');
  session.wiki.insertLineAsOtherUser('demo', 'Title', 2, 'new');
  await session.waitForLine('new');
  expect(await session.getErrorCode('deleteRange', {range})).toBe(
    'lineChanged',
  );
  expect(await session.getLines()).toEqual(['Title', 'a', 'new', 'b']);
});
