import {setUpWikiSession} from './support/wiki_session';

const SNIPPETS = [{trigger: 'sig', expansion: '— me'}];

const session = setUpWikiSession();

function composeText(text) {
  return session.browser.cdpSession.send('Input.imeSetComposition', {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
  });
}

describe.each([
  ['keeps', true],
  ['discards', false],
])('when the wiki %s a composition on blur', (_, keepsCompositionOnBlur) => {
  beforeEach(() => session.wiki.setEditorOptions({keepsCompositionOnBlur}));

  test.each([
    ['wrapSelection', {prefix: '[', suffix: ']'}, ['はは[|]', 'b']],
    ['moveLines', {unit: 'line', direction: 'down'}, ['b', 'はは|']],
    ['waitForSave', {}, ['はは|', 'b']],
    ['blurEditor', {}, ['はは', 'b']],
  ])('%s commits it once', async (type, payload, expectedBody) => {
    await session.openPage(['Title', 'は|', 'b']);
    await composeText('は');
    await session.sendRequest(type, payload);
    await session.waitForFrames();
    expect(await session.getMarkedLines()).toEqual(['Title', ...expectedBody]);
  });

  test('it replaces the selection', async () => {
    await session.openPage(['Title', 'a^b|c']);
    await composeText('にほん');
    expect(await session.sendRequest('getText')).toBe('Title\naにほんc');
  });

  test('the commit reports no loss of focus', async () => {
    await session.openPage(['Title', '|']);
    await composeText('にほん');
    await session.sendRequest('changeIndent', {direction: 'in'});
    expect(await session.getFocusHistory()).toEqual([false, true]);
  });

  test('the expand key matches a trigger that is being composed', async () => {
    await session.openPage(['Title', '|']);
    await session.sendRequest('setSnippets', {snippets: SNIPPETS});
    await composeText('sig');
    await session.sendRequest('expandSnippet');
    expect(await session.getMarkedLines()).toEqual(['Title', '— me|']);
  });
});

test('a composition that the wiki has already written is not repeated', async () => {
  await session.openPage(['Title', 'a|']);
  // The wiki then takes the composition for ordinary input.
  await session.evaluate(() => {
    const stopEvent = event => event.stopPropagation();
    document.addEventListener('compositionstart', stopEvent, true);
  });
  await composeText('は');
  await session.sendRequest('insert', {text: 'X'});
  expect(await session.getMarkedLines()).toEqual(['Title', 'aはX|']);
});

test('Tab does not expand a snippet during a composition', async () => {
  await session.openPage(['Title', 'sig|']);
  await session.sendRequest('setSnippets', {snippets: SNIPPETS});
  await composeText('あ');
  await session.browser.pressKey('Tab');
  expect((await session.getLines())[1]).toMatch(/^sig/);
});
