// Installs React Native's own XMLHttpRequest and FormData over a double of the
// native networking module. Import it before axios, which reads both on load.
import {readFileSync} from 'node:fs';
import {request as createRequest} from 'node:http';
import {fileURLToPath} from 'node:url';
import {DeviceEventEmitter, NativeModules} from 'react-native';

const BOUNDARY = 'native-networking-boundary';
const CHUNK_BYTES = 64 * 1024;

const requests = new Map();
let lastRequestId = 0;

function encodePart({headers, string, uri}) {
  if (uri !== undefined && !headers['content-type']) {
    throw new Error('Android rejects a file part without content-type');
  }
  const headerLines = Object.entries(headers).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  return Buffer.concat([
    Buffer.from(`--${BOUNDARY}\r\n${headerLines.join('')}\r\n`),
    uri === undefined ? Buffer.from(string) : readFileSync(fileURLToPath(uri)),
    Buffer.from('\r\n'),
  ]);
}

function buildHeaders({headers, withCredentials}, body) {
  const contentType = headers['content-type'] ?? 'multipart/form-data';
  if (!contentType.startsWith('multipart/')) {
    throw new Error(`Android rejects FormData with type ${contentType}`);
  }
  return {
    ...headers,
    ...(withCredentials && {cookie: 'session=native-cookie-store'}),
    'content-type': `${contentType}; boundary=${BOUNDARY}`,
    'content-length': body.length,
  };
}

async function writeBody(request, body, emitEvent) {
  for (let offset = 0; offset < body.length; offset += CHUNK_BYTES) {
    const chunk = body.subarray(offset, offset + CHUNK_BYTES);
    const error = await new Promise(resolve => request.write(chunk, resolve));
    if (error) {
      return;
    }
    emitEvent('didSendNetworkData', offset + chunk.length, body.length);
  }
  request.end();
}

function forwardResponse(response, emitEvent) {
  const chunks = [];
  emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers);
  response.on('data', chunk => chunks.push(chunk));
  response.on('end', () => {
    emitEvent('didReceiveNetworkData', Buffer.concat(chunks).toString());
    emitEvent('didCompleteNetworkResponse', null, false);
  });
}

function sendRequest(query, onRequestId) {
  const requestId = ++lastRequestId;
  function emitEvent(name, ...values) {
    if (requests.has(requestId)) {
      DeviceEventEmitter.emit(name, [requestId, ...values]);
    }
  }
  if (new URL(query.url).hostname !== '127.0.0.1') {
    throw new Error(`Tests connect only to 127.0.0.1, not to ${query.url}`);
  }
  const body = Buffer.concat([
    ...query.data.formData.map(encodePart),
    Buffer.from(`--${BOUNDARY}--\r\n`),
  ]);
  const request = createRequest(query.url, {
    method: query.method,
    headers: buildHeaders(query, body),
    agent: false,
  });
  requests.set(requestId, request);
  onRequestId(requestId);
  request.on('response', response => forwardResponse(response, emitEvent));
  request.on('error', error =>
    emitEvent('didCompleteNetworkResponse', error.message, false),
  );
  writeBody(request, body, emitEvent);
}

function abortRequest(requestId) {
  requests.get(requestId).destroy();
  requests.delete(requestId);
}

export const nativeNetworking = NativeModules.Networking;
nativeNetworking.sendRequest.mockImplementation(sendRequest);
nativeNetworking.abortRequest.mockImplementation(abortRequest);

for (const name of ['FormData', 'XMLHttpRequest']) {
  global[name] = jest.requireActual(
    `react-native/Libraries/Network/${name}`,
  ).default;
}
