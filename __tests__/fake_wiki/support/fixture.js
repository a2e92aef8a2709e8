import {startFakeWiki} from '../../../dev/fake_wiki/server';
import {launchChromium} from '../../support/chromium';
import {WikiTab} from './WikiTab';

export const USER_AGENTS = {
  android: 'Mozilla/5.0 (Linux; Android 15)',
  ios: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)',
  linux: 'Mozilla/5.0 (X11; Linux x86_64)',
  mac: 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)',
};

/** Returns the control API of a wiki that is reset before each test. */
export function setUpWiki() {
  const wiki = {};
  beforeAll(async () => Object.assign(wiki, await startFakeWiki()));
  beforeEach(() => wiki.reset());
  afterAll(() => wiki.close());
  return wiki;
}

/** Shares one browser in a test file, and closes its tabs after each test. */
export function setUpBrowser(wiki) {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() =>
    Promise.all(browser.contexts().map(context => context.close())),
  );
  afterAll(() => browser.close());

  async function createTab({
    isGuest = false,
    hasTouch = false,
    userAgent = USER_AGENTS.linux,
  } = {}) {
    const context = await browser.newContext({
      hasTouch,
      userAgent,
      viewport: {width: 390, height: 640},
    });
    if (!isGuest) {
      await context.addCookies([
        {...wiki.createSessionCookie(), url: wiki.origin},
      ]);
    }
    return new WikiTab(wiki, await context.newPage());
  }

  async function openPath(path, options) {
    const tab = await createTab(options);
    await tab.loadPath(path);
    return tab;
  }

  /** Saves `lines` as a page of project `demo`, and opens it. */
  function openPage(lines, options) {
    wiki.setPage('demo', lines);
    return openPath(`/demo/${encodeURIComponent(lines[0])}`, options);
  }

  return {createTab, openPath, openPage};
}
