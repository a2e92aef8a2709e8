// These tests stub the hidden document, so that they can use fake timers.
import {runInNewContext} from 'node:vm';
import {
  COLD_START_TIMEOUT_MS,
  ScriptRunner,
  WARM_START_TIMEOUT_MS,
} from '../../src/api/ScriptRunner';
import {
  CLIPBOARD_TIMEOUT_MS,
  SCRIPT_TIMEOUT_MS,
} from '../../src/utils/script_limits';
import {buildFailure, DEFAULT_CONTEXT} from './support/sandbox';

const SUCCESS_PAYLOAD = {ok: true, value: null, effects: []};
const SANDBOX_FAILURE = buildFailure(expect.any(String), 'sandboxFailed');
const TIMEOUT_FAILURE = buildFailure(expect.any(String), 'scriptTimeout');

let runner;

beforeEach(() => {
  jest.useFakeTimers();
  runner = new ScriptRunner();
});

afterEach(() => jest.useRealTimers());

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns `{result}`, where `result` is the promise of the queued run. */
async function queueRun(readClipboard) {
  const request = {script: '', context: DEFAULT_CONTEXT, readClipboard};
  const result = runner.runScript(request);
  await advanceTime();
  return {result};
}

/** Loads a stub of the host into the runner's current connection. */
function loadHost() {
  const connection = runner.getConnection();
  const messages = [];
  const kaishiSandbox = {receiveMessage: message => messages.push(message)};
  connection.setWebView({
    injectJavaScript: source =>
      runInNewContext(source, {window: {kaishiSandbox}}),
  });
  function postMessage(type, payload, id = messages.at(-1)?.id) {
    connection.receiveMessage(JSON.stringify({id, type, payload}));
  }
  postMessage('ready');
  return {
    connection,
    messages,
    postMessage,
    getMessageTypes: () => messages.map(({type}) => type),
    completeRun() {
      postMessage('started');
      postMessage('finished', SUCCESS_PAYLOAD);
    },
  };
}

async function startRun(readClipboard) {
  const {result} = await queueRun(readClipboard);
  const host = loadHost();
  host.postMessage('started');
  return {host, result};
}

async function createIdleHost() {
  const {host, result} = await startRun();
  host.postMessage('finished', SUCCESS_PAYLOAD);
  await result;
  return host;
}

function createSlowClipboard(delayMs) {
  return () => new Promise(resolve => setTimeout(resolve, delayMs, 'text'));
}

describe('web view', () => {
  test('does not exist before the first run', () => {
    expect(runner.getConnection()).toBeNull();
  });

  test('is reused by the next run', async () => {
    const host = await createIdleHost();
    await queueRun();
    expect(host.getMessageTypes()).toEqual(['run', 'stop', 'run']);
  });

  test('fails the run if it never loads', async () => {
    const {result} = await queueRun();
    await advanceTime(COLD_START_TIMEOUT_MS);
    expect(await result).toEqual(SANDBOX_FAILURE);
  });

  test('fails the run if its process ends during the script', async () => {
    const {host, result} = await startRun();
    host.connection.closeConnection();
    expect(await result).toEqual(SANDBOX_FAILURE);
  });

  test('is not recreated until a run needs it', async () => {
    (await createIdleHost()).connection.closeConnection();
    await advanceTime();
    expect(runner.getConnection()).toBeNull();
  });

  test('is recreated by the run after its process ended', async () => {
    (await createIdleHost()).connection.closeConnection();
    const {result} = await queueRun();
    loadHost().completeRun();
    expect((await result).ok).toBe(true);
  });

  test('is replaced within the same run if it stopped answering', async () => {
    const oldHost = await createIdleHost();
    const {result} = await queueRun();
    await advanceTime(WARM_START_TIMEOUT_MS);
    const newHost = loadHost();
    newHost.completeRun();
    expect(newHost.connection.key).not.toBe(oldHost.connection.key);
    expect((await result).ok).toBe(true);
  });

  test('is unaffected by a late event of its predecessor', async () => {
    const oldHost = await createIdleHost();
    oldHost.connection.closeConnection();
    const {host} = await startRun();
    oldHost.connection.closeConnection();
    expect(runner.getConnection()).toBe(host.connection);
  });
});

describe('runs', () => {
  test('start only after the previous run has ended', async () => {
    const {host} = await startRun();
    await queueRun();
    expect(host.getMessageTypes()).toEqual(['run']);
    host.postMessage('finished', SUCCESS_PAYLOAD);
    await advanceTime();
    expect(host.getMessageTypes()).toEqual(['run', 'stop', 'run']);
  });

  test('ignore the late result of an earlier run', async () => {
    const {host} = await startRun();
    await advanceTime(SCRIPT_TIMEOUT_MS);
    const {result} = await queueRun();
    host.postMessage('finished', {ok: false}, host.messages[0].id);
    host.completeRun();
    expect((await result).ok).toBe(true);
  });

  test('resolve to a failure for an invalid request', async () => {
    expect(await runner.runScript({script: null})).toEqual(SANDBOX_FAILURE);
  });

  test('leave no timer behind', async () => {
    await createIdleHost();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('timeout', () => {
  test('stops the Worker', async () => {
    const {host} = await startRun();
    await advanceTime(SCRIPT_TIMEOUT_MS);
    expect(host.getMessageTypes()).toEqual(['run', 'stop']);
  });

  test('excludes the cold start', async () => {
    const {result} = await queueRun();
    await advanceTime(COLD_START_TIMEOUT_MS - 1);
    const host = loadHost();
    host.postMessage('started');
    await advanceTime(SCRIPT_TIMEOUT_MS - 1);
    host.postMessage('finished', SUCCESS_PAYLOAD);
    expect(await result).toMatchObject({ok: true, ms: SCRIPT_TIMEOUT_MS - 1});
  });

  test('counts the time before and after the paste prompt only', async () => {
    const promptMs = CLIPBOARD_TIMEOUT_MS - 1;
    const {host, result} = await startRun(createSlowClipboard(promptMs));
    await advanceTime(1000);
    host.postMessage('readClipboard');
    await advanceTime(promptMs + SCRIPT_TIMEOUT_MS - 1001);
    expect(host.getMessageTypes()).toEqual(['run', 'clipboardReply']);
    await advanceTime(1);
    expect(await result).toEqual(TIMEOUT_FAILURE);
  });

  test('ends a run whose paste prompt is never answered', async () => {
    const {host, result} = await startRun(() => new Promise(() => {}));
    host.postMessage('readClipboard');
    await advanceTime(CLIPBOARD_TIMEOUT_MS);
    expect(await result).toEqual(TIMEOUT_FAILURE);
  });
});

describe('clipboard', () => {
  test('is not read after the run has ended', async () => {
    const readClipboard = jest.fn();
    const {host} = await startRun(readClipboard);
    await advanceTime(SCRIPT_TIMEOUT_MS);
    host.postMessage('readClipboard');
    expect(readClipboard).not.toHaveBeenCalled();
  });

  test('text that arrives late is not sent to the next run', async () => {
    const {host} = await startRun(createSlowClipboard(100));
    host.postMessage('readClipboard');
    host.postMessage('finished', {ok: false, error: 'Error'});
    await queueRun();
    await advanceTime(100);
    expect(host.getMessageTypes()).toEqual(['run', 'stop', 'run']);
  });
});
