import {SANDBOX_HTML} from '../../../src/api/sandbox_source';
import {ScriptRunner} from '../../../src/api/ScriptRunner';
import {createSerialQueue} from '../../../src/utils/serial_queue';
import {launchChromium} from '../../support/chromium';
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

/** Connects a new `ScriptRunner` to `page`, as `ScriptWebView` does in the app. */
export function createSandbox(page, html = SANDBOX_HTML) {
  const runner = new ScriptRunner();
  const enqueueTask = createSerialQueue();
  let webView = null;

  function renderConnection(connection) {
    return enqueueTask(async () => {
      await webView?.unmount();
      webView =
        connection &&
        mountWebView(page, {html, onMessage: connection.receiveMessage});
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

/** Returns an object that holds `page` and a new sandbox during each test. */
export function setUpSandbox() {
  const sandbox = {};
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
    sandbox.page = await browser.newPage();
  });
  beforeEach(() => {
    Object.assign(sandbox, createSandbox(sandbox.page));
  });
  afterEach(() => sandbox.close());
  afterAll(() => browser.close());
  return sandbox;
}

/** Returns the expected result of a failed run, for `toEqual`. */
export function buildFailure(error, errorCode) {
  const ms = expect.any(Number);
  return {ok: false, value: null, error, errorCode, ms, effects: []};
}
