import {TOKEN, setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

test('every message carries the token', async () => {
  await session.openPage(['Title', 'a']);
  await session.sendRequest('getText');
  const tokens = (await session.getMessages()).map(message => message.token);
  expect(new Set(tokens)).toEqual(new Set([TOKEN]));
});

test('the page can reach only receiveMessage', async () => {
  await session.openPage(['Title', 'a']);
  expect(
    await session.evaluate(() => [
      Object.keys(window.kaishiBridge),
      typeof window.injectedModule,
    ]),
  ).toEqual([['receiveMessage'], 'undefined']);
});

test('a second injection posts nothing', async () => {
  await session.openPage(['Title', 'a']);
  const messages = await session.getMessages();
  await session.browser.runScript(session.startSource);
  expect(await session.getMessages()).toEqual(messages);
});

test('the script does nothing on another origin', async () => {
  await session.browser.openUrl(session.wiki.externalOrigin);
  expect(
    await session.evaluate(() => [
      typeof window.kaishiBridge,
      window.postedMessages,
    ]),
  ).toEqual(['undefined', []]);
});

test('a state that could not be posted is posted once the channel exists', async () => {
  await session.openPage(['Title', 'a']);
  await session.evaluate(async () => {
    const channel = window.ReactNativeWebView;
    window.ReactNativeWebView = {};
    await window.kaishiBridge.receiveMessage({
      type: 'openPage',
      payload: {title: 'Other'},
    });
    window.ReactNativeWebView = channel;
  });
  expect(await session.waitForState({title: 'Other'})).toMatchObject({
    layout: 'page',
  });
});

test.each(['readClipboard', 'constructor'])(
  'the type "%s" is unknown',
  async type => {
    await session.openPage(['Title', 'a']);
    expect(await session.getErrorCode(type)).toBe('unknownType');
  },
);

test('an invalid payload fails without blocking the next edit', async () => {
  await session.openPage(['Title', 'a|']);
  expect(await session.getErrorCode('insert', {text: 1})).toBe('unexpected');
  expect(await session.getErrorCode('insert', {text: 'b'})).toBeNull();
});

test('twenty quick edits and a read run in order', async () => {
  const {pageId} = await session.openPage(['Title']);
  const texts = [...'abcdefghijklmnopqrst'];
  const replies = await session.sendMessages([
    ...texts.map(text => ({type: 'insert', payload: {pageId, text}})),
    {type: 'getText'},
  ]);
  expect(replies.at(-1).value).toBe(`Title\n${texts.join('')}`);
});

test('an edit after its deadline is not applied', async () => {
  await session.openPage(['Title', 'a|']);
  expect(
    await session.getErrorCode('insert', {text: 'X'}, Date.now() - 1),
  ).toBe('timeout');
  expect(await session.getLines()).toEqual(['Title', 'a']);
});

test('an edit for the previous page is not applied', async () => {
  const {pageId} = await session.openPage(['Title', 'a|']);
  await session.sendRequest('openPage', {title: 'Other'});
  expect(await session.getErrorCode('insert', {pageId, text: 'X'})).toBe(
    'pageChanged',
  );
  expect(await session.getLines()).toEqual(['Other']);
});

test('an edit stops when the lines change while it restores the caret', async () => {
  await session.openPage(['Title', 'a|b']);
  await session.sendRequest('blurEditor');
  await session.evaluate(() => {
    const insertLine = () => window.cosense.Page.insertLine('new', 1);
    document.addEventListener('mouseup', insertLine, {once: true});
  });
  expect(await session.getErrorCode('insert', {text: 'X'})).toBe('lineChanged');
  expect(await session.getLines()).toEqual(['Title', 'new', 'ab']);
});

test.each([
  ['getText', 'noPage'],
  ['undo', 'noPage'],
  ['waitForSave', null],
])('%s on the page list gives the error %s', async (type, code) => {
  await session.openPath('/demo/');
  await session.waitForState({layout: 'list'});
  expect(await session.getErrorCode(type)).toBe(code);
});
