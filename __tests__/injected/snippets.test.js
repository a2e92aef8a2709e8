import {setUpWikiSession} from './support/wiki_session';

const SNIPPETS = [
  {trigger: 'sig', expansion: '— me'},
  {trigger: ';sig', expansion: 'Regards'},
  {trigger: 'mtg', expansion: '[* {title}]\n {cursor}\n 以上'},
  {trigger: 'dt', expansion: '{date}'},
  {trigger: '住所🏠', expansion: '東京都'},
];

const session = setUpWikiSession();

async function openWithSnippets(line) {
  await session.openPage(['Title', line]);
  await session.sendRequest('setSnippets', {snippets: SNIPPETS});
}

test.each([
  ['expands a trigger', 'a sig| b', 'a — me| b'],
  ['prefers the longest trigger', 'a;sig|', 'aRegards|'],
  ['expands after Japanese text', '署名sig|', '署名— me|'],
  ['expands a Japanese trigger after Latin text', 'a住所🏠|', 'a東京都|'],
  ['goes to the wiki after the tail of a word', 'desig|', 'desig\t|'],
  ['goes to the wiki after an accented word', 'désig|', 'désig\t|'],
  ['goes to the wiki during a selection', '^sig|', ' ^sig|'],
])('Tab %s', async (_, line, expectedLine) => {
  await openWithSnippets(line);
  await session.browser.pressKey('Tab');
  expect(await session.getMarkedLines()).toEqual(['Title', expectedLine]);
});

test('typing continues at {cursor} of a multi-line expansion', async () => {
  await openWithSnippets('|');
  await session.browser.typeText('mtg');
  await session.browser.pressKey('Tab');
  await session.browser.typeText('x');
  expect(await session.getMarkedLines()).toEqual([
    'Title',
    '[* Title]',
    ' x|',
    ' 以上',
  ]);
});

test('{date} becomes a date', async () => {
  await openWithSnippets('dt|');
  await session.browser.pressKey('Tab');
  expect((await session.getLines())[1]).toMatch(/^\d{4}-\d\d-\d\d$/);
});

test.each(['sig', 'mtg'])(
  'one undo restores the trigger "%s"',
  async trigger => {
    await openWithSnippets(`${trigger}|`);
    await session.browser.pressKey('Tab');
    await session.sendRequest('undo');
    expect(await session.getLines()).toEqual(['Title', trigger]);
  },
);

test('Tab selects a link suggestion instead of expanding', async () => {
  session.wiki.setPage('demo', ['signal', 'a']);
  await openWithSnippets('|');
  await session.browser.typeText('[sig');
  await session.waitInPage(
    () => document.querySelector('.popup-menu') !== null,
  );
  await session.browser.pressKey('Tab');
  expect(await session.getLines()).toEqual(['Title', '[signal]']);
});

test('an empty list switches expansion off at once', async () => {
  await openWithSnippets('sig|');
  await session.sendRequest('setSnippets', {snippets: []});
  await session.browser.pressKey('Tab');
  expect(await session.getLines()).toEqual(['Title', 'sig\t']);
});

test.each([
  ['sig|', true, '— me|'],
  ['other|', false, 'other|'],
])(
  'expandSnippet on "%s" returns %s',
  async (line, isExpanded, expectedLine) => {
    await openWithSnippets(line);
    expect(await session.sendRequest('expandSnippet')).toBe(isExpanded);
    expect(await session.getMarkedLines()).toEqual(['Title', expectedLine]);
  },
);

test('an ordinary keystroke posts no message and does not read Page.lines', async () => {
  await openWithSnippets('|');
  const countsBefore = await session.getActivityCounts();
  await session.browser.typeText('sig and more');
  await session.browser.pressKey('Enter');
  await session.browser.pressKey('ArrowUp');
  await session.evaluate(() => window.cosense.Page.waitForSave());
  expect(await session.getActivityCounts()).toEqual(countsBefore);
});
