import {nativeNetworking} from '../support/native_networking';
import {randomBytes} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {inspect} from 'node:util';
import {ImageUploader} from '../../src/api/ImageUploader';
import {getDeviceDirectory} from '../support/file_system';
import {GYAZO_IMAGE_URL, startGyazoServer} from '../support/gyazo_server';

const token = 'test-access-token';
const imageBytes = randomBytes(1024 * 1024);

let fileUri;
let server;
let getToken;
let uploader;

function uploadImage(options) {
  return uploader.upload(fileUri, 'image/jpeg', options);
}

function serializeObjectGraph(value) {
  return inspect(value, {depth: null, showHidden: true});
}

async function startHangingUpload() {
  const controller = new AbortController();
  server.setResponse('hang');
  const result = uploadImage({signal: controller.signal}).catch(error => error);
  await server.waitForNextUpload();
  return {controller, result};
}

beforeEach(() => {
  const path = `${getDeviceDirectory('app/tmp')}/private-name.jpg`;
  writeFileSync(path, imageBytes);
  fileUri = `file://${path}`;
});

beforeEach(async () => {
  jest.clearAllMocks();
  server = await startGyazoServer({token});
  getToken = jest.fn(async () => token);
  uploader = new ImageUploader({
    // The wrapper hides the mock's recorded results from `inspect`.
    getToken: () => getToken(),
    endpoint: server.endpoint,
  });
});

afterEach(() => server.close());

test('the default endpoint is the Gyazo upload API', () => {
  expect(new ImageUploader({getToken}).endpoint).toBe(
    'https://upload.gyazo.com/api/upload',
  );
});

test('an upload resolves to the https permalink', async () => {
  expect(await uploadImage()).toEqual({url: GYAZO_IMAGE_URL});
});

test('the file arrives byte for byte', async () => {
  await uploadImage();

  expect(server.uploads[0].files.imagedata.bytes.equals(imageBytes)).toBe(true);
});

test('one request carries only the token and a generically named file', async () => {
  await uploadImage();

  expect(
    server.uploads.map(({fields, files}) => ({...fields, ...files})),
  ).toEqual([
    {
      access_token: token,
      imagedata: {
        filename: 'image.jpg',
        mimeType: 'image/jpeg',
        bytes: expect.anything(),
      },
    },
  ]);
});

test('the request has no cookies', async () => {
  await uploadImage();

  expect(server.uploads[0].headers).not.toHaveProperty('cookie');
});

test('native code receives the URI of the file, not its bytes', async () => {
  await uploadImage();

  const [query] = nativeNetworking.sendRequest.mock.lastCall;
  expect(query.data.formData[1].uri).toBe(fileUri);
  expect(JSON.stringify(query).length).toBeLessThan(2000);
});

test('the request has no timeout', async () => {
  await uploadImage();

  expect(nativeNetworking.sendRequest.mock.lastCall[0].timeout).toBe(0);
});

test('progress increases from a fraction to 1', async () => {
  const fractions = [];

  await uploadImage({onProgress: fraction => fractions.push(fraction)});

  expect(fractions[0]).toBeGreaterThan(0);
  expect(fractions[0]).toBeLessThan(1);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('an invalid token rejects with uploadUnauthorized', async () => {
  getToken.mockResolvedValue('revoked-token');

  await expect(uploadImage()).rejects.toMatchObject({
    code: 'uploadUnauthorized',
  });
});

describe.each([
  [401, {message: `Invalid token ${token}`}, 'uploadUnauthorized'],
  [400, {message: 'Invalid parameter'}, 'uploadRefused'],
  [402, {message: 'Paid plan required'}, 'uploadRefused'],
  [403, {message: 'Forbidden'}, 'uploadRefused'],
  [429, {message: 'Too many requests'}, 'uploadRateLimited'],
  [503, '<h1>Service Unavailable</h1>', 'imageHostError'],
  [200, {type: 'jpg'}, 'uploadInvalidResponse'],
  [200, null, 'uploadInvalidResponse'],
  [200, '<h1>Wi-Fi sign-in</h1>', 'uploadInvalidResponse'],
  [200, {permalink_url: 'https://img.example/a.png'}, 'uploadInvalidResponse'],
])('status %i with body %j', (status, body, code) => {
  beforeEach(() => server.setResponse({status, body}));

  test(`rejects with ${code}`, async () => {
    await expect(uploadImage()).rejects.toMatchObject({name: 'AppError', code});
  });

  test('does not expose the token in the error', async () => {
    expect(await uploadImage().catch(serializeObjectGraph)).not.toMatch(token);
  });
});

test('a refused connection rejects with imageHostUnreachable', async () => {
  await server.close();

  await expect(uploadImage()).rejects.toMatchObject({
    code: 'imageHostUnreachable',
  });
});

test('a network error does not expose the token', async () => {
  await server.close();

  expect(await uploadImage().catch(serializeObjectGraph)).not.toMatch(token);
});

test('the uploader does not keep the token', async () => {
  await uploadImage();

  expect(serializeObjectGraph(uploader)).not.toMatch(token);
});

test('a rejection of getToken passes through', async () => {
  const tokenError = new Error('No token');
  getToken.mockRejectedValue(tokenError);

  await expect(uploadImage()).rejects.toBe(tokenError);
});

test('the signal ends a hanging upload', async () => {
  const {controller, result} = await startHangingUpload();

  controller.abort();

  expect(await result).toMatchObject({name: 'CanceledError'});
});

test('the signal closes the connection', async () => {
  const {controller} = await startHangingUpload();
  const disconnect = server.waitForNextDisconnect();

  controller.abort();

  await expect(disconnect).resolves.toBeDefined();
});

test('a cancellation does not expose the token', async () => {
  const {controller, result} = await startHangingUpload();

  controller.abort();

  expect(serializeObjectGraph(await result)).not.toMatch(token);
});

test('an abort while getToken is pending sends no request', async () => {
  const controller = new AbortController();
  const result = uploadImage({signal: controller.signal});

  controller.abort();

  await expect(result).rejects.toMatchObject({name: 'CanceledError'});
  expect(nativeNetworking.sendRequest).not.toHaveBeenCalled();
});
