import {createNumberedLines} from './support/sample_lines';
import {setUpWikiSession} from './support/wiki_session';

const CURRENT_MATCH = '.kaishi-current-match';
const NO_MATCHES = {matchIndex: -1, matchCount: 0};

const session = setUpWikiSession();

const findText = query => session.sendRequest('findText', {query});
const stepFind = step => session.sendRequest('stepFind', {step});

function countHighlights() {
  return session.evaluate(
    () => document.querySelectorAll('#kaishi-find-overlay > *').length,
  );
}

/** Returns the characters whose centres are under the current match's box. */
function getHighlightedText() {
  return session.evaluate(selector => {
    const box = document.querySelector(selector).getBoundingClientRect();
    return [...document.querySelectorAll('.lines .char-index')]
      .filter(element => {
        const {left, top, width, height} = element.getBoundingClientRect();
        const [x, y] = [left + width / 2, top + height / 2];
        return (
          width > 0 &&
          x > box.left &&
          x < box.right &&
          y > box.top &&
          y < box.bottom
        );
      })
      .map(element => element.textContent)
      .join('');
  }, CURRENT_MATCH);
}

test.each([
  ['metacharacters literally', '(c)', ['a.b(c)', 'c'], 1],
  ['a backslash and a hyphen', '\\d-', ['\\d- 1-'], 1],
  ['without case', 'éa', ['ÉA éa'], 2],
  ['notation that is not displayed', '[* b', ['[* bold]'], 1],
  ['the name of an icon', 'user.icon', ['[test-user.icon]'], 1],
])('finds %s', async (_, query, body, matchCount) => {
  await session.openPage(['Title', ...body]);
  expect(await findText(query)).toEqual({matchIndex: 0, matchCount});
  expect(await countHighlights()).toBe(matchCount);
});

test.each(['', 'a.c'])('the query "%s" has no match', async query => {
  await session.openPage(['Title', 'abc']);
  expect(await findText(query)).toEqual(NO_MATCHES);
  expect(await stepFind(1)).toEqual(NO_MATCHES);
});

test('highlights the matched characters after emoji and notation', async () => {
  await session.openPage(['Title', '\u3000İ👨‍👩‍👧 [link] target end']);
  await findText('TARGET');
  expect(await getHighlightedText()).toBe('target');
});

test('next and previous wrap', async () => {
  await session.openPage(['Title', 'x x', 'x']);
  await findText('x');
  expect(await stepFind(-1)).toEqual({matchIndex: 2, matchCount: 3});
  expect(await stepFind(1)).toEqual({matchIndex: 0, matchCount: 3});
});

test('scrolls to the current match', async () => {
  await session.openPage(['Title', ...createNumberedLines(300)]);
  await findText('line 250');
  expect(await session.isInViewport(CURRENT_MATCH)).toBe(true);
});

test('highlights only the matches near the viewport, as it scrolls', async () => {
  await session.openPage(['Title', ...createNumberedLines(300)]);
  await findText('line');
  await session.sendRequest('scrollPage', {edge: 'bottom'});
  await session.waitForFrames();
  expect(await session.isInViewport('.kaishi-match:last-child')).toBe(true);
  expect(await countHighlights()).toBeLessThan(100);
});

test("keeps the current match when another user's edit adds one", async () => {
  await session.openPage(['Title', 'x', 'x']);
  await findText('x');
  await stepFind(1);
  session.wiki.insertLineAsOtherUser('demo', 'Title', 1, 'x');
  expect(await session.waitForNotification('findChanged')).toEqual({
    matchIndex: 2,
    matchCount: 3,
  });
});

test('follows typing', async () => {
  await session.openPage(['Title', 'a|']);
  await findText('ab');
  await session.browser.typeText('b');
  await session.waitForNotification('findChanged', {matchCount: 1});
  expect(await getHighlightedText()).toBe('ab');
});

test("changes neither the wiki's DOM nor the document's width", async () => {
  const readDocument = () =>
    session.evaluate(() => [
      document.body.innerHTML,
      document.documentElement.scrollWidth,
    ]);
  await session.openPage(['Title', 'word '.repeat(100)]);
  await session.waitForFrames();
  const documentBefore = await readDocument();
  await findText('word ');
  expect(await readDocument()).toEqual(documentBefore);
});

test('clearFind removes the highlights', async () => {
  await session.openPage(['Title', 'x']);
  await findText('x');
  await session.sendRequest('clearFind');
  expect(await countHighlights()).toBe(0);
});

test('a page change clears the find', async () => {
  session.wiki.setPage('demo', ['Other', 'x']);
  await session.openPage(['Title', 'x']);
  await findText('x');
  await session.sendRequest('openPage', {title: 'Other'});
  expect(await session.getNotifications('findChanged')).toEqual([NO_MATCHES]);
  expect(await countHighlights()).toBe(0);
});
