import {setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

/** Reads the context now, and returns the request that applies `edits` to it. */
async function prepareEdits(...edits) {
  const {target} = await session.sendRequest('getScriptContext');
  return [
    'applyScriptEdits',
    {target, edits: edits.map(([type, text]) => ({type, text}))},
  ];
}

test('the context has the selection and the line with the caret', async () => {
  await session.openPage(['Title', '😀|a', 'b^c']);

  expect(await session.sendRequest('getScriptContext')).toMatchObject({
    text: 'Title\n😀a\nbc',
    selection: 'a\nb',
    currentLine: '😀a',
  });
});

test('the title is never the current line', async () => {
  await session.openPage(['Ti|tle', 'a']);

  expect(await session.sendRequest('getScriptContext')).toMatchObject({
    currentLine: null,
    target: null,
  });
});

test.each([
  [['a|b', 'c'], [['replaceCurrentLine', 'X\r\nY']], ['X', 'Y|', 'c']],
  [['a|b', 'c'], [['replaceCurrentLine', '']], ['|', 'c']],
  [['a^b', 'c|d'], [['replaceCurrentLine', 'X']], ['ab', 'X|']],
  [
    ['😀^b', 'c|d'],
    [
      ['insert', 'X'],
      ['insert', 'Y'],
    ],
    ['😀XY|d'],
  ],
])('on %j the edits %j give %j', async (lines, edits, expectedLines) => {
  await session.openPage(['Title', ...lines]);

  await session.sendRequest(...(await prepareEdits(...edits)));

  expect(await session.getMarkedLines()).toEqual(['Title', ...expectedLines]);
});

test('an edit finds a line that another user has moved down', async () => {
  await session.openPage(['Title', 'a|']);
  const request = await prepareEdits(['replaceCurrentLine', 'X']);
  session.wiki.insertLineAsOtherUser('demo', 'Title', 1, 'new');
  await session.waitForLine('new');

  await session.sendRequest(...request);

  expect(await session.getLines()).toEqual(['Title', 'new', 'X']);
});

test('an edit rejects a line that another user has changed', async () => {
  await session.openPage(['Title', 'a|']);
  const request = await prepareEdits(['replaceCurrentLine', 'X']);
  session.wiki.updateLineAsOtherUser('demo', 'Title', 1, 'new');
  await session.waitForLine('new');

  expect(await session.getErrorCode(...request)).toBe('lineChanged');
});
