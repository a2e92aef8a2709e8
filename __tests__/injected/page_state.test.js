import {setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

test('the state describes the open page', async () => {
  expect(await session.openPage(['A page', 'text'])).toEqual({
    documentId: expect.any(String),
    url: `${session.wiki.origin}/demo/A_page`,
    hooks: 'ready',
    layout: 'page',
    project: 'demo',
    title: 'A page',
    pageId: await session.evaluate(() => window.cosense.Page.id),
    isPersistent: true,
    hasFocus: false,
    isSaving: false,
    userName: 'test-user',
  });
});

test('the hooks are ready on a settings page, which has no project', async () => {
  await session.openPath('/settings/profile');
  expect(await session.waitForState({hooks: 'ready'})).toMatchObject({
    project: null,
    title: null,
    pageId: null,
    isPersistent: null,
  });
});

test('the state follows the history back', async () => {
  const state = await session.openPage(['Title', 'a']);
  await session.sendRequest('openPage', {title: 'Other'});
  await session.evaluate(() => history.back());
  expect(await session.waitForState({title: 'Title'})).toEqual(state);
});

test('typing in the title reports one rename', async () => {
  const {pageId} = await session.openPage(['Title|', 'a']);
  await session.browser.typeText('abc');
  await session.waitForState({
    title: 'Titleabc',
    url: `${session.wiki.origin}/demo/Titleabc`,
    pageId,
  });
  const states = await session.getNotifications('stateChanged');
  expect(states.filter(({title}) => /^Titlea/.test(title))).toHaveLength(1);
});

test("the title follows another user's rename", async () => {
  const {pageId} = await session.openPage(['Title', 'a']);
  session.wiki.renamePage('demo', 'Title', 'Renamed');
  expect(await session.waitForState({title: 'Renamed'})).toMatchObject({
    pageId,
  });
});

test('isPersistent follows the first save', async () => {
  expect(await session.openTitle('Draft')).toMatchObject({isPersistent: false});
  await session.sendRequest('insert', {text: 'a'});
  await session.waitForState({isPersistent: true});
});

test('isPersistent follows a deletion that leaves the page open', async () => {
  const {pageId} = await session.openPage(['Title', 'a']);
  session.wiki.deletePage('demo', 'Title');
  expect(await session.waitForState({isPersistent: false})).toMatchObject({
    pageId,
  });
});

describe('with an unsaved edit', () => {
  beforeEach(async () => {
    await session.openPage(['Title', 'a|']);
    session.wiki.setOnline(false);
    await session.browser.typeText('b');
  });

  test('isSaving is false while the editor has the focus', async () => {
    expect(await session.sendRequest('getState')).toMatchObject({
      isSaving: false,
    });
  });

  test('isSaving is true from the blur until the save', async () => {
    await session.sendRequest('blurEditor');
    await session.waitForState({isSaving: true});
    session.wiki.setOnline(true);
    await session.waitForState({isSaving: false});
    expect(session.wiki.getPageLines('demo', 'Title')).toEqual(['Title', 'ab']);
  });

  test('waitForSave replies after the save, and does not block edits', async () => {
    await session.evaluate(() => {
      window.kaishiBridge.receiveMessage({id: 'save', type: 'waitForSave'});
    });
    await session.sendRequest('insert', {text: 'c'});
    session.wiki.setOnline(true);
    await session.waitInPage(() =>
      window.postedMessages.some(({id}) => id === 'save'),
    );
    expect(session.wiki.getPageLines('demo', 'Title')).toEqual([
      'Title',
      'abc',
    ]);
  });
});

test('a blur that the wiki reverts in the same task is not reported', async () => {
  await session.openPage(['Title', 'a|']);
  await session.evaluate(() => {
    const textInput = document.activeElement;
    textInput.blur();
    textInput.focus();
  });
  expect(await session.getFocusHistory()).toEqual([false, true]);
});

test('a lasting blur is reported', async () => {
  await session.openPage(['Title', 'a|']);
  await session.evaluate(() => document.activeElement.blur());
  await session.waitForState({hasFocus: false});
  expect(await session.getFocusHistory()).toEqual([false, true, false]);
});

describe('the back-forward cache', () => {
  function dispatchTransition(type) {
    return session.evaluate(eventType => {
      window.dispatchEvent(
        new PageTransitionEvent(eventType, {persisted: true}),
      );
    }, type);
  }

  test('pagehide posts documentUnloaded', async () => {
    const {documentId} = await session.openPage(['Title', 'a']);
    await dispatchTransition('pagehide');
    expect(await session.getNotifications('documentUnloaded')).toEqual([
      {documentId},
    ]);
  });

  test('a restored document announces a new documentId', async () => {
    const {documentId} = await session.openPage(['Title', 'a']);
    await dispatchTransition('pagehide');
    await dispatchTransition('pageshow');
    expect((await session.getState()).documentId).not.toBe(documentId);
  });
});
