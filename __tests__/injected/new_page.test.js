import {setUpWikiSession} from './support/wiki_session';

const TEMPLATE = {title: 'Trip', text: 'body', cursorOffset: null};

const session = setUpWikiSession();

test.each([
  ['at cursorOffset', {text: '🍊 []\nb', cursorOffset: 4}, ['🍊 [|]', 'b']],
  ['at the end', {text: 'a\r\nb', cursorOffset: null}, ['a', 'b|']],
  ['below the title of an empty body', {text: '', cursorOffset: null}, ['|']],
])('fillNewPage leaves the caret %s', async (_, body, expectedBody) => {
  await session.openTitle('Trip');
  await session.sendRequest('fillNewPage', {title: 'Trip', ...body});
  expect(await session.getMarkedLines()).toEqual(['Trip', ...expectedBody]);
});

test('a 20,000-character Japanese body is saved whole, and once after a reload', async () => {
  const text = `${'旅'.repeat(49)}\n`.repeat(400);
  await session.openTitle('Trip');
  await session.sendRequest('fillNewPage', {...TEMPLATE, text});
  await session.sendRequest('waitForSave');
  await session.browser.openUrl((await session.getState()).url);
  await session.waitForState({layout: 'page'});
  expect(await session.sendRequest('getText')).toBe(`Trip\n${text}`);
});

test.each([[['Trip', 'old']], [['trip']]])(
  'the existing page %j is not changed',
  async lines => {
    await session.openPage(lines);
    expect(await session.getErrorCode('fillNewPage', TEMPLATE)).toBe(
      'pageExists',
    );
    expect(await session.getLines()).toEqual(lines);
  },
);

test('a page that was created after it opened is not changed', async () => {
  await session.openTitle('Trip');
  session.wiki.setPage('demo', ['Trip', 'old']);
  expect(await session.getErrorCode('fillNewPage', TEMPLATE)).toBe(
    'pageExists',
  );
});

test('two requests write the body once', async () => {
  const {pageId} = await session.openTitle('Trip');
  const message = {type: 'fillNewPage', payload: {...TEMPLATE, pageId}};
  await session.sendMessages([message, message]);
  expect(await session.getLines()).toEqual(['Trip', 'body']);
});

test('a page with another title is not changed', async () => {
  await session.openTitle('Other');
  expect(await session.getErrorCode('fillNewPage', TEMPLATE)).toBe(
    'pageChanged',
  );
});

test('nothing is written when the server cannot say that the page is missing', async () => {
  await session.openTitle('Trip');
  session.wiki.setRestFault({status: 503});
  expect(await session.getErrorCode('fillNewPage', TEMPLATE)).toBe(
    'serverError',
  );
  expect(await session.getLines()).toEqual(['Trip']);
});
