import fc from 'fast-check';
import {WikiBridge} from '../../src/api/WikiBridge';

const ORIGIN = 'https://scrapbox.io';

let bridge;
let token;
let stateListener;

function postMessage(message, url = `${ORIGIN}/p/`) {
  const data =
    typeof message === 'string' ? message : JSON.stringify({token, ...message});
  bridge.handleMessage({nativeEvent: {url, data}});
}

function buildState(documentId) {
  return {
    id: null,
    type: 'stateChanged',
    payload: {documentId, url: `${ORIGIN}/p/`},
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  bridge = new WikiBridge({origins: [ORIGIN]});
  bridge.setWebView({injectJavaScript() {}});
  [token] = bridge.startSource.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/);
  postMessage(buildState('first'));
  stateListener = jest.fn();
  bridge.addListener('stateChanged', stateListener);
});

afterEach(() => jest.useRealTimers());

test('a message with the token from a wiki origin reaches its listener', () => {
  postMessage(buildState('first'));

  expect(stateListener).toHaveBeenCalledWith(buildState('first').payload);
});

test.each([
  'https://scrapbox.io.example.com',
  'http://scrapbox.io',
  'https://www.scrapbox.io',
  'about:blank',
  'null',
])('a message from %s is ignored', url => {
  postMessage(buildState('second'), url);

  expect(stateListener).not.toHaveBeenCalled();
});

test('a message with a wrong token is ignored', () => {
  postMessage({...buildState('second'), token: 'wrong'});

  expect(stateListener).not.toHaveBeenCalled();
});

test('arbitrary strings and payloads have no effect', () => {
  const message = fc.record({
    id: fc.jsonValue(),
    type: fc.constantFrom('stateChanged', 'documentUnloaded', 'readClipboard'),
    payload: fc.jsonValue(),
  });
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), message), data => {
      postMessage(data);

      expect(stateListener).not.toHaveBeenCalled();
    }),
    {seed: 1, numRuns: 1000},
  );
});

test('a reply settles the request that has its id', async () => {
  const results = [
    bridge.sendRequest('getText'),
    bridge.sendRequest('getText'),
  ];

  postMessage({id: 2, ok: true, value: 'second'});
  postMessage({id: 1, ok: true, value: 'first'});

  expect(await Promise.all(results)).toEqual(['first', 'second']);
});

test('a request with no reply times out', async () => {
  const result = bridge.sendRequest('getText', {}, {timeoutMs: 50});

  jest.advanceTimersByTime(50);

  await expect(result).rejects.toMatchObject({code: 'timeout'});
});

test.each([
  ['a new document', buildState('second')],
  [
    'an unload',
    {id: null, type: 'documentUnloaded', payload: {documentId: 'first'}},
  ],
])('%s rejects pending requests', async (description, message) => {
  const result = bridge.sendRequest('getText');

  postMessage(message);

  await expect(result).rejects.toMatchObject({code: 'documentEnded'});
});
