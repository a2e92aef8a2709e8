import {createNumberedLines} from './support/sample_lines';
import {setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

test.each([
  ['left', false, ['ab', '|👨‍👩‍👧b', 'ab']],
  ['right', false, ['ab', '👨‍👩‍👧b|', 'ab']],
  ['left', true, ['ab', '|👨‍👩‍👧^b', 'ab']],
])(
  'moveCaret %s with extendsSelection %s gives %j',
  async (direction, extendsSelection, expectedBody) => {
    await session.openPage(['Title', 'ab', '👨‍👩‍👧|b', 'ab']);
    await session.sendRequest('moveCaret', {direction, extendsSelection});
    expect(await session.getMarkedLines()).toEqual(['Title', ...expectedBody]);
  },
);

test('moveCaret down extends the selection by a row', async () => {
  await session.openPage(['Title', 'a|b', 'ab']);
  await session.sendRequest('moveCaret', {
    direction: 'down',
    extendsSelection: true,
  });
  expect(await session.getMarkedLines()).toEqual(['Title', 'a^b', 'a|b']);
});

test('moveCaret succeeds at the end of the page', async () => {
  await session.openPage(['Title', 'a|']);
  expect(
    await session.getErrorCode('moveCaret', {direction: 'right'}),
  ).toBeNull();
});

test.each([
  ['the last caret', ['Title', 'a|b', 'c'], ['Title', 'a|b', 'c']],
  ['the end of an untouched page', ['Title', '[link]'], ['Title', '[link]|']],
  ['the end instead of the title', ['Title|', 'a'], ['Title', 'a|']],
  ['a new line below a lone title', ['Title'], ['Title', '|']],
])('focusEditor goes to %s', async (_, lines, expectedLines) => {
  await session.openPage(lines);
  await session.sendRequest('blurEditor');
  await session.sendRequest('focusEditor');
  expect(await session.getMarkedLines()).toEqual(expectedLines);
});

test('blurEditor reports the loss of focus before it replies', async () => {
  await session.openPage(['Title', 'a|']);
  await session.sendRequest('blurEditor');
  expect((await session.getMessages()).slice(-2)).toMatchObject([
    {type: 'stateChanged', payload: {hasFocus: false}},
    {ok: true},
  ]);
});

describe('scrolling', () => {
  const LAST_LINE = '.lines > .line:last-child';

  beforeEach(() => session.openPage(['Title', ...createNumberedLines(100)]));

  test('scrollPage shows the last line', async () => {
    await session.sendRequest('scrollPage', {edge: 'bottom'});
    expect(await session.isInViewport(LAST_LINE)).toBe(true);
  });

  test('scrollPage returns to the top', async () => {
    await session.sendRequest('scrollPage', {edge: 'bottom'});
    await session.sendRequest('scrollPage', {edge: 'top'});
    expect(await session.evaluate(() => window.scrollY)).toBe(0);
  });

  test('the caret stays visible when the window shrinks', async () => {
    await session.browser.setWindowHeight(700);
    await session.setCaretPosition({line: 50, char: 0});
    await session.browser.setWindowHeight(280);
    await session.waitInPage(() => window.innerHeight <= 280);
    await session.waitForFrames();
    expect(await session.isInViewport('.cursor')).toBe(true);
  });
});
