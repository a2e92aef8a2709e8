import {
  FAKE_UPLOAD_MODES,
  FakeImageUploader,
} from '../../dev/fakeImageUploader';

function startUpload(mode, options) {
  const uploader = new FakeImageUploader();
  const onSettled = jest.fn();
  uploader.setMode(mode);
  uploader
    .upload('file:///a.jpg', 'image/jpeg', options)
    .then(onSettled, onSettled);
  return onSettled;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an upload is pending before 200 ms', async () => {
  const onSettled = startUpload('success');

  await jest.advanceTimersByTimeAsync(199);

  expect(onSettled).not.toHaveBeenCalled();
});

test.each([
  ['success', {url: 'https://img.example/abc.png'}],
  ['networkError', {name: 'AppError', code: 'imageHostUnreachable'}],
  ['refusal', {name: 'AppError', code: 'uploadRefused'}],
])('mode %s settles with %j after 200 ms', async (mode, expected) => {
  const onSettled = startUpload(mode);

  await jest.advanceTimersByTimeAsync(200);

  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining(expected));
});

test('mode hang is pending after the 20-second timeout', async () => {
  const onSettled = startUpload('hang');

  await jest.advanceTimersByTimeAsync(60000);

  expect(onSettled).not.toHaveBeenCalled();
});

test.each([
  ['success', [[1]]],
  ['hang', []],
])('mode %s reports progress %j', async (mode, expected) => {
  const onProgress = jest.fn();
  startUpload(mode, {onProgress});

  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls).toEqual(expected);
});

test.each(FAKE_UPLOAD_MODES)('the signal cancels mode %s', async mode => {
  const controller = new AbortController();
  const onSettled = startUpload(mode, {signal: controller.signal});

  controller.abort();
  await jest.runAllTimersAsync();

  expect(onSettled.mock.calls).toMatchObject([[{name: 'CanceledError'}]]);
});

test('an unknown mode is rejected', () => {
  expect(() => new FakeImageUploader().setMode('slow')).toThrow(RangeError);
});
