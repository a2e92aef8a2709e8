import {startFakeWiki} from '../../../dev/fake_wiki/server';
import {
  buildMessageSource,
  buildStartSource,
} from '../../../src/api/wiki_script_source';
import {buildPageUrl} from '../../../src/utils/wiki_url';
import {startBrowser} from './browser';
import {addMarkers, findMarker, removeMarkers} from './markers';
import {waitUntil} from './wait_until';

export const TOKEN = 'test-token';

// Runs in the page, in place of the object that react-native-webview adds.
function defineMessageChannel() {
  window.postedMessages = [];
  window.replyListeners = {};
  window.ReactNativeWebView = {
    postMessage(json) {
      const message = JSON.parse(json);
      window.postedMessages.push(message);
      window.replyListeners[message.id]?.(message);
    },
  };
}

// Runs in the page. Returns the coordinates of the boundary before `char`.
function locatePoint({line, char}) {
  const lineElement = document.querySelectorAll('.lines > .line')[line];
  const character = lineElement.querySelector(`.c-${char}`);
  const element =
    character ?? lineElement.querySelector(`.c-${char - 1}`) ?? lineElement;
  element.scrollIntoView({block: 'center'});
  const {left, right, top, height} = element.getBoundingClientRect();
  return {x: character ? left + 1 : right - 1, y: top + height / 2};
}

/** The built script in a browser on the fake wiki, and the native side's calls. */
class WikiSession {
  requestCount = 0;

  async start({detectsPull = false, injectsScript = true} = {}) {
    this.wiki = await startFakeWiki();
    this.browser = await startBrowser();
    this.origins = [this.wiki.origin];
    this.startSource = injectsScript
      ? buildStartSource({token: TOKEN, origins: this.origins, detectsPull})
      : 'true;';
    await this.browser.addStartScript(
      `(${defineMessageChannel})(); ${this.startSource}`,
    );
  }

  async reset() {
    // An open editor would save its pending edits to the next test's wiki.
    this.wiki.setOnline(true);
    await this.browser.openUrl(`${this.wiki.origin}/assets/icon.svg`);
    this.wiki.reset();
    await this.browser.setCookie(
      this.wiki.origin,
      this.wiki.createSessionCookie(),
    );
  }

  async stop() {
    await this.browser?.close();
    await this.wiki?.close();
  }

  evaluate(pageFunction, argument) {
    return this.browser.evaluate(pageFunction, argument);
  }

  waitInPage(pageFunction, argument) {
    return waitUntil(() => this.evaluate(pageFunction, argument));
  }

  /** Like the app, injects the script again after the load. */
  async openPath(path) {
    await this.browser.openUrl(this.wiki.origin + path);
    await this.browser.runScript(this.startSource);
  }

  async openTitle(title) {
    await this.openPath(buildPageUrl({origin: '', project: 'demo', title}));
    return this.waitForState({hooks: 'ready', layout: 'page'});
  }

  /** Creates and opens a page, and sets the caret that its markers describe. */
  async openPage(markedLines) {
    const lines = markedLines.map(removeMarkers);
    this.wiki.setPage('demo', lines);
    const state = await this.openTitle(lines[0]);
    const caret = findMarker(markedLines, '|');
    const anchor = findMarker(markedLines, '^');
    if (caret) {
      await this.setCaretPosition(anchor ?? caret);
      await this.moveCaretByKeys(caret, 'Shift+');
    }
    return state;
  }

  async moveCaretByKeys({line, char}, modifiers = '') {
    await waitUntil(async () => {
      const cursor = await this.evaluate(() => window.cosense.Page.cursor);
      const order = cursor.line - line || cursor.char - char;
      if (order !== 0) {
        const key = order > 0 ? 'ArrowLeft' : 'ArrowRight';
        await this.browser.pressKey(modifiers + key);
      }
      return order === 0;
    });
  }

  /** Uses a real click and real keys. */
  async setCaretPosition(point) {
    await this.browser.clickPoint(await this.evaluate(locatePoint, point));
    await this.waitInPage(() => window.cosense.Page.cursor.hasFocus);
    await this.moveCaretByKeys(point);
  }

  async clickElement(selector) {
    const point = await this.evaluate(elementSelector => {
      const [rect] = document.querySelector(elementSelector).getClientRects();
      return {x: rect.left + rect.width / 2, y: rect.top + rect.height / 2};
    }, selector);
    await this.browser.clickPoint(point);
  }

  isInViewport(selector) {
    return this.evaluate(elementSelector => {
      const {top, bottom} = document
        .querySelector(elementSelector)
        .getBoundingClientRect();
      return top >= 0 && bottom <= window.innerHeight;
    }, selector);
  }

  /** Resolves after the browser has rendered a whole frame. */
  waitForFrames() {
    return this.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
  }

  /** Delivers `messages` in one task, and resolves to their replies. */
  async sendMessages(messages) {
    const ids = messages.map(() => ++this.requestCount);
    const sources = messages.map((message, index) =>
      buildMessageSource(this.origins, {id: ids[index], ...message}),
    );
    await this.browser.runScript(sources.join('\n'));
    return this.evaluate(
      requestIds =>
        Promise.all(
          requestIds.map(
            id =>
              window.postedMessages.find(message => message.id === id) ??
              new Promise(resolve => (window.replyListeners[id] = resolve)),
          ),
        ),
      ids,
    );
  }

  /** Resolves to the reply's value, or rejects with its error. Adds `pageId`. */
  async sendRequest(type, payload, deadline = Date.now() + 30000) {
    const {pageId} = await this.getState();
    const [reply] = await this.sendMessages([
      {type, payload: {pageId, ...payload}, deadline},
    ]);
    if (!reply.ok) {
      throw Object.assign(new Error(), reply.error);
    }
    return reply.value;
  }

  /** Resolves to the code of the request's error, or to null if it succeeds. */
  getErrorCode(...request) {
    return this.sendRequest(...request).then(
      () => null,
      error => error.code,
    );
  }

  getMessages() {
    return this.evaluate(() => window.postedMessages);
  }

  getActivityCounts() {
    return this.evaluate(() => ({
      messageCount: window.postedMessages.length,
      linesReadCount: window.fakeWiki.linesReadCount,
    }));
  }

  async getNotifications(type) {
    const messages = await this.getMessages();
    return messages
      .filter(message => message.type === type)
      .map(message => message.payload);
  }

  /** Resolves to the latest payload of `type`, once it has the `expected` fields. */
  waitForNotification(type, expected = {}) {
    return waitUntil(async () => {
      const payload = (await this.getNotifications(type)).at(-1);
      const isExpected = Object.entries(expected).every(
        ([name, value]) => payload?.[name] === value,
      );
      return isExpected && payload;
    });
  }

  waitForState(expected) {
    return this.waitForNotification('stateChanged', expected);
  }

  /** Returns each value that `hasFocus` has taken in this document. */
  async getFocusHistory() {
    const states = await this.getNotifications('stateChanged');
    return states
      .map(state => state.hasFocus)
      .filter((hasFocus, index, values) => hasFocus !== values[index - 1]);
  }

  getState() {
    return this.waitForState({});
  }

  getLines() {
    return this.evaluate(() => window.cosense.Page.lines.map(({text}) => text));
  }

  getLineId(index) {
    return this.evaluate(line => window.cosense.Page.lines[line].id, index);
  }

  /** The caret is marked only while the editor has the focus. */
  async getMarkedLines() {
    const editorState = await this.evaluate(() => {
      const {cursor, selection} = window.cosense.Page;
      return {cursor, selection};
    });
    return addMarkers(await this.getLines(), editorState);
  }

  waitForLine(text) {
    return waitUntil(async () => (await this.getLines()).includes(text));
  }
}

/** Returns a session that runs for the file, and is reset before each test. */
export function setUpWikiSession(options) {
  const session = new WikiSession();
  beforeAll(() => session.start(options));
  beforeEach(() => session.reset());
  afterAll(() => session.stop());
  return session;
}
