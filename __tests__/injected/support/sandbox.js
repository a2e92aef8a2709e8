import {SANDBOX_HTML} from '../../../src/api/sandbox_source';
import {ScriptRunner} from '../../../src/api/ScriptRunner';
import {createSerialQueue} from '../../../src/utils/serial_queue';
import {startBrowser} from './browser';
import {mountWebView} from './sandbox_web_view';

export const DEFAULT_CONTEXT = {
  text: 'Ideas\nfirst line\nsecond line',
  title: 'Ideas',
  project: 'demo',
  pageUrl: 'https://scrapbox.io/demo/Ideas',
  selection: 'first',
  currentLine: 'first line',
};

export const CLIPBOARD_TEXT = 'copied text';

/** Connects a new `ScriptRunner` to `browser`, as `ScriptWebView` does in the app. */
export function createSandbox(browser, html = SANDBOX_HTML) {
  const runner = new ScriptRunner();
  const enqueueTask = createSerialQueue();
  let webView = null;

  function renderConnection(connection) {
    return enqueueTask(async () => {
      await webView?.unmount();
      webView =
        connection &&
        mountWebView(browser, {html, onMessage: connection.receiveMessage});
      connection?.setWebView(webView);
    });
  }
  runner.addConnectionListener(() => renderConnection(runner.getConnection()));

  return {
    runner,
    /** `overrides` holds `readClipboard` and fields of the context. */
    runScript(script, overrides = {}) {
      const {readClipboard = async () => CLIPBOARD_TEXT, ...fields} = overrides;
      const context = {...DEFAULT_CONTEXT, ...fields};
      return runner.runScript({script, context, readClipboard});
    },
    close: () => renderConnection(null),
  };
}

/** Returns an object that holds `browser` and a new sandbox during each test. */
export function setUpSandbox() {
  const sandbox = {};
  beforeAll(async () => {
    sandbox.browser = await startBrowser();
  });
  beforeEach(() => {
    Object.assign(sandbox, createSandbox(sandbox.browser));
  });
  afterEach(() => sandbox.close());
  afterAll(() => sandbox.browser.close());
  return sandbox;
}

/** Returns the expected result of a failed run, for `toEqual`. */
export function buildFailure(error, errorCode) {
  const ms = expect.any(Number);
  return {ok: false, value: null, error, errorCode, ms, effects: []};
}
