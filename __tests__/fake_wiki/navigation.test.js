import {setUpBrowser, setUpWiki} from './support/fixture';

const wiki = setUpWiki();
const {createTab, openPage, openPath} = setUpBrowser(wiki);

describe('routes', () => {
  test.each([
    ['/demo/a/b', 'a/b'],
    ['/demo/100%25_%3F%23', '100% ?#'],
    ['/demo/settings', 'settings'],
  ])('%s opens page %j', async (path, title) => {
    wiki.setPage('demo', [title, 'body']);
    const tab = await openPath(path);
    expect(await tab.getTexts()).toEqual([title, 'body']);
  });

  test.each([
    ['/demo/', 'list'],
    ['/stream/demo/', 'stream'],
    ['/projects/demo/settings/basic', 'project-settings-basic-page'],
    ['/login', 'login-page'],
    ['/private/', 'error-page'],
  ])('%s has layout %s', async (path, layout) => {
    const tab = await openPath(path);
    expect(await tab.getLayout()).toBe(layout);
  });

  test('/new is an empty page', async () => {
    const tab = await openPath('/demo/new');
    expect(await tab.getTexts()).toEqual(['']);
  });

  test('search lists the pages that contain the query', async () => {
    wiki.setPage('demo', ['First', 'apple']);
    wiki.setPage('demo', ['Second', 'pear']);
    const {page} = await openPath('/demo/search/page?q=pear');
    expect(
      await page.locator('.page-list-item .title').allTextContents(),
    ).toEqual(['Second']);
  });

  test('a line id in the fragment scrolls to that line', async () => {
    const firstTab = await openPage(['Title', ...Array(100).fill('a')]);
    const lines = await firstTab.getPageProperty('lines');
    const tab = await openPath(`/demo/Title#${lines[90].id}`);
    const box = await tab.locateLine(90).boundingBox();
    expect(box.y).toBeLessThan(tab.page.viewportSize().height);
  });

  test('?body= appends again on a reload', async () => {
    const tab = await openPath('/demo/Title?body=a%0Ab');
    await tab.waitForSave();
    await tab.page.reload();
    await tab.waitForLaunch();
    expect(await tab.getTexts()).toEqual(['Title', 'a', 'b', 'a', 'b']);
  });
});

describe('client-side navigation', () => {
  test('Page.show makes no document load', async () => {
    const tab = await openPath('/demo/');
    await tab.callPageMethod('show', 'a b/c');
    expect(tab.page.url()).toBe(`${wiki.origin}/demo/a_b%2Fc`);
    expect(tab.countDocumentLoads()).toBe(1);
  });

  test('Page.title has the rewritten title', async () => {
    const tab = await openPath('/demo/');
    await tab.callPageMethod('show', '[me].icon');
    expect(await tab.getPageProperty('title')).toBe('me');
  });

  test.each([
    ['a page link', () => '[Other]'],
    ['a URL of the same project', () => `${wiki.origin}/demo/Other`],
  ])('%s makes no document load', async (description, createSource) => {
    const tab = await openPage(['Title', createSource()]);
    await tab.page.click('.lines a');
    await tab.waitForTitle('Other');
    expect(tab.countDocumentLoads()).toBe(1);
  });

  test('Back makes no document load', async () => {
    const tab = await openPage(['Title']);
    await tab.callPageMethod('show', 'Other');
    await tab.page.goBack();
    await tab.waitForTitle('Title');
    expect(tab.countDocumentLoads()).toBe(1);
  });

  test('Page.show resolves to the error layout while the server is down', async () => {
    const tab = await openPage(['Title']);
    wiki.setOnline(false);
    await tab.callPageMethod('show', 'Other');
    expect(await tab.getLayout()).toBe('error-page');
  });
});

describe('document loads', () => {
  test('entering and leaving settings each load a document', async () => {
    const tab = await openPath('/demo/');
    await tab.page.click('a[href="/settings/profile"]');
    await tab.waitForLayout('settings-profile-page');
    await tab.page.click('a[href="/demo/"]');
    await tab.waitForLayout('list');
    expect(tab.countDocumentLoads()).toBe(3);
  });

  test('an external link opens a new window', async () => {
    const {page} = await openPage([
      'Title',
      `[${wiki.externalOrigin}/a label]`,
    ]);
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      page.click('.lines a'),
    ]);
    expect(await popup.textContent('h1')).toBe('External site');
  });

  test('a load is a network error while the server is down', async () => {
    const tab = await createTab();
    wiki.setOnline(false);
    await expect(tab.loadPath('/demo/')).rejects.toThrow('net::ERR_');
  });
});

describe('sign-in', () => {
  test.each([
    [true, '/product'],
    [false, '/demo/'],
  ])('with isGuest %p, the root redirects to %s', async (isGuest, path) => {
    const {page} = await createTab({isGuest});
    await page.goto(wiki.origin);
    expect(page.url()).toBe(wiki.origin + path);
  });

  test('the one button signs in the test user and opens project demo', async () => {
    const tab = await openPath('/login', {isGuest: true});
    await tab.page.click('a[href="/login/google"]');
    await tab.page.click('#sign-in');
    await tab.waitForLayout('list');
    expect(tab.page.url()).toBe(`${wiki.origin}/demo/`);
    expect(await tab.page.evaluate(() => window.cosense.User.name)).toBe(
      'test-user',
    );
  });

  test('sign-in passes through another origin', async () => {
    const tab = await openPath('/login/google', {isGuest: true});
    const redirectOrigins = [];
    tab.page.on('request', request => {
      if (request.redirectedFrom()) {
        redirectOrigins.push(new URL(request.url()).origin);
      }
    });
    await tab.page.click('#sign-in');
    await tab.waitForLayout('list');
    expect(redirectOrigins).toContain(wiki.externalOrigin);
  });

  test('/logout ends the session', async () => {
    const {page} = await createTab();
    await page.goto(`${wiki.origin}/logout`);
    expect(page.url()).toBe(`${wiki.origin}/product`);
  });
});
