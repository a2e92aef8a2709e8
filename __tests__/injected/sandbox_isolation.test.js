import {once} from 'node:events';
import http from 'node:http';
import {SANDBOX_HTML} from '../../src/api/sandbox_source';
import {createSandbox, setUpSandbox} from './support/sandbox';

const HTML_WITHOUT_POLICY = SANDBOX_HTML.replace(
  /<meta http-equiv="Content-Security-Policy"[^>]*>/,
  '',
);

// Each statement requests `url` and completes when the request has ended.
const REQUEST_STATEMENTS = {
  fetch: "await fetch(url, {mode: 'no-cors'})",
  XMLHttpRequest: `
    const request = new XMLHttpRequest();
    request.open('GET', url, false);
    request.send();`,
  WebSocket: "await waitForError(new WebSocket(url.replace('http', 'ws')))",
  EventSource: 'await waitForError(new EventSource(url))',
  importScripts: 'importScripts(url)',
  'import()': 'await import(url)',
  // WebKit does not request this font even in the control.
  ...(global.browserEngine !== 'webkit' && {
    FontFace: "await new FontFace('name', 'url(' + url + ')').load()",
  }),
  'a nested Worker': `
    const source = 'fetch("' + url + '").catch(() => {}).then(() => postMessage(0))';
    const worker = new Worker(URL.createObjectURL(new Blob([source])));
    await new Promise(resolve => (worker.onmessage = worker.onerror = resolve));`,
};

const sandbox = setUpSandbox();

describe.each(Object.entries(REQUEST_STATEMENTS))('%s', (_name, statement) => {
  let server;
  let connectionCount;

  beforeEach(async () => {
    connectionCount = 0;
    server = http.createServer((_request, response) =>
      response.writeHead(404).end(),
    );
    server.on('connection', () => connectionCount++);
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });

  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });

  async function sendRequest({runScript}) {
    const {error} = await runScript(`
      const url = 'http://127.0.0.1:${server.address().port}/';
      const waitForError = target =>
        new Promise(resolve => (target.onerror = resolve));
      try { ${statement} } catch {}
    `);
    expect(error).toBeNull();
  }

  test('does not reach a local server', async () => {
    await sendRequest(sandbox);
    expect(connectionCount).toBe(0);
  });

  test('reaches it in a control without the CSP', async () => {
    const control = createSandbox(sandbox.browser, HTML_WITHOUT_POLICY);
    await sendRequest(control).finally(control.close);
    expect(connectionCount).toBeGreaterThan(0);
  });
});

test.each([
  'document',
  'ReactNativeWebView',
  'localStorage',
  'RTCPeerConnection',
  'WebTransport',
  'navigator.sendBeacon',
  'navigator.serviceWorker',
  'navigator.clipboard',
])('%s is undefined in a script', async name => {
  const {value} = await sandbox.runScript(`return typeof ${name}`);
  expect(value).toBe('undefined');
});

test('a script cannot open a database', async () => {
  const {error} = await sandbox.runScript("indexedDB.open('name')");
  expect(error).toMatch(/^SecurityError/);
});

test('a global variable does not outlive its run', async () => {
  await sandbox.runScript('globalThis.count = 1');
  const {value} = await sandbox.runScript('return typeof count');
  expect(value).toBe('undefined');
});

test('unrelated messages from a script are ignored', async () => {
  const result = await sandbox.runScript(
    "postMessage(null); postMessage({type: 'ready'}); return 1",
  );
  expect(result).toMatchObject({ok: true, value: '1'});
});

test('a script cannot restart its timeout', async () => {
  const {errorCode} = await sandbox.runScript(
    "setInterval(() => postMessage({type: 'started'}), 100)",
  );
  expect(errorCode).toBe('scriptTimeout');
});
