import {Linking} from 'react-native';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FAKE_IMAGE_URL} from '../../dev/fakeImageUploader';
import {findButton, pressButton} from '../support/controls';
import {device, openLink} from '../support/device';
import {addPhoto, launchWithFakeUploader} from '../support/image_flow';
import {photoLibrary} from '../support/photo_library';
import {
  expectSavedPage,
  getEditorTab,
  pressKeys,
  readEditorLines,
  tapLineEnd,
  waitForNewDocument,
  waitForPage,
  wiki,
} from '../support/wiki';

const LINK = `[${FAKE_IMAGE_URL}]`;
const UNCHANGED_PAGE = ['Trip', 'view '];

let uploader;

beforeEach(async () => {
  uploader = await launchWithFakeUploader();
});

function expectNoTemporaryFiles() {
  return waitFor(() => expect(photoLibrary.listTemporaryFiles()).toEqual([]));
}

/** Starts an upload that ignores its signal, and returns what completes it. */
function startPendingUpload() {
  return new Promise(resolveCompleter => {
    uploader.upload.mockImplementationOnce(
      () =>
        new Promise(resolve =>
          resolveCompleter(() => resolve({url: FAKE_IMAGE_URL})),
        ),
    );
    addPhoto();
  });
}

test('a camera photo is inserted and leaves no temporary file', async () => {
  await pressButton('Image', 'Take a photo', '4:3');

  await expectSavedPage(['Trip', `view ${LINK}`]);
  await expectNoTemporaryFiles();
});

test.each([
  ['the crop sheet', 'Close'],
  ['the cropper', 'Free'],
])(
  'cancelling %s is silent and leaves no temporary file',
  async (description, label) => {
    photoLibrary.cancelNext('cropper');

    await pressButton('Image', 'Choose a photo');
    await findButton('Square');
    await pressButton(label);

    await expectNoTemporaryFiles();
    expect([device.toasts, uploader.upload.mock.calls]).toEqual([[], []]);
  },
);

test('denied camera access offers Open Settings', async () => {
  photoLibrary.denyPermission('camera');

  await pressButton('Image', 'Take a photo', 'Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['networkError', /Gyazo cannot be reached/],
  ['refusal', 'Gyazo refused the image.'],
])(
  'the failure %s shows its cause and inserts nothing',
  async (mode, message) => {
    uploader.setMode(mode);

    await addPhoto();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await readEditorLines()).toEqual(UNCHANGED_PAGE);
  },
);

test('a URL that would be more than one image link is not inserted', async () => {
  uploader.upload.mockResolvedValueOnce({
    url: 'https://img.example/a.png] [b.png',
  });

  await addPhoto();

  expect(
    await screen.findByText(/did not return an image address/),
  ).toBeOnTheScreen();
});

test('two presses of Retry upload the cropped file once more and insert once', async () => {
  uploader.setMode('refusal');
  await addPhoto();
  const retryButton = await findButton('Retry');
  uploader.setMode('success');

  fireEvent.press(retryButton);
  fireEvent.press(retryButton);

  await expectSavedPage(['Trip', `view ${LINK}`]);
  const [firstUri, ...retriedUris] = uploader.upload.mock.calls.map(
    ([uri]) => uri,
  );
  expect(retriedUris).toEqual([firstUri]);
});

test('a reply after Cancel inserts nothing', async () => {
  const completeUpload = await startPendingUpload();
  await pressButton('Cancel');

  completeUpload();

  await expectNoTemporaryFiles();
  expect(await readEditorLines()).toEqual(UNCHANGED_PAGE);
});

test('a reply after 20 seconds without progress inserts nothing', async () => {
  const completeUpload = await startPendingUpload();
  await screen.findByText(/no progress for 20 seconds/);

  completeUpload();
  await pressButton('Discard');

  await expectNoTemporaryFiles();
  expect(await readEditorLines()).toEqual(UNCHANGED_PAGE);
});

test('text that is selected during the upload is not replaced', async () => {
  const completeUpload = await startPendingUpload();
  await tapLineEnd(1);
  await pressKeys('Shift+ArrowLeft', 'Shift+ArrowLeft');

  completeUpload();

  await expectSavedPage(['Trip', `view ${LINK}`]);
});

test('after a page change the link is inserted only when the user asks', async () => {
  wiki.setPage('demo', ['Other']);
  const completeUpload = await startPendingUpload();
  openLink('kaishi://open?page=Other');
  await waitForPage('Other');
  completeUpload();
  await findButton('Insert here');
  expect(await readEditorLines()).toEqual(['Other']);

  await pressButton('Insert here');

  await expectSavedPage(['Other', LINK]);
});

test('after the web view restarts the link can be copied', async () => {
  await pressButton('Image', 'Take a photo');
  await waitForNewDocument(() => getEditorTab().terminateProcess());

  await pressButton('Square', 'Copy link');

  expect(device.clipboard).toBe(LINK);
  expect(await readEditorLines()).toEqual(UNCHANGED_PAGE);
});
