import '../support/native_networking';
import {createHash} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {ImageUploader} from '../../src/api/ImageUploader';
import {app} from '../support/app';
import {findButton, pressButton} from '../support/controls';
import {getDatabase} from '../support/database_double';
import {openLink} from '../support/device';
import {GYAZO_IMAGE_URL, startGyazoServer} from '../support/gyazo_server';
import {readImageBytes} from '../support/image_file';
import {addPhoto} from '../support/image_flow';
import {photoLibrary} from '../support/photo_library';
import {
  expectSavedPage,
  launchEditing,
  waitForPage,
  wiki,
} from '../support/wiki';

const TOKEN = 'test-gyazo-token';

let gyazo;

beforeEach(async () => {
  gyazo = await startGyazoServer({token: TOKEN});
  const createImageUploader = getToken =>
    new ImageUploader({getToken, endpoint: gyazo.endpoint});
  await launchEditing(['Trip', ''], 1, {
    platform: 'android',
    serviceOptions: {createImageUploader},
  });
});

afterEach(() => gyazo.close());

async function expectProjectUpload() {
  await waitFor(() => expect(wiki.getUploadedFiles()).toHaveLength(1));
  await expectSavedPage(['Trip', `[${wiki.getUploadedFiles()[0].url}]`]);
  expect(gyazo.uploads).toEqual([]);
}

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

test("Gyazo receives the wiki's token, which is not stored", async () => {
  await addPhoto();

  await expectSavedPage(['Trip', `[${GYAZO_IMAGE_URL}]`]);
  expect([...getDatabase().values()].join()).not.toContain(TOKEN);
});

test("a project's Gyazo team is named in the token request", async () => {
  wiki.updateProject('demo', {gyazoTeamsName: 'acme'});

  await addPhoto();

  await expectSavedPage(['Trip', `[${GYAZO_IMAGE_URL}]`]);
  expect(wiki.getRequests().map(request => request.url)).toContain(
    '/api/login/gyazo/oauth-upload/token?gyazoTeamsName=acme',
  );
});

test("a 10 MB image reaches the project's storage byte for byte", async () => {
  wiki.updateProject('demo', {uploadImageTo: 'gcs'});
  photoLibrary.setCropByteCount(10000000);
  const {projectUploader} = app.services;
  let croppedBytes;
  jest
    .spyOn(projectUploader, 'uploadImage')
    .mockImplementationOnce((image, ...rest) => {
      croppedBytes = readImageBytes(image.uri);
      return projectUploader.uploadImage(image, ...rest);
    });

  await addPhoto();

  await expectProjectUpload();
  expect(croppedBytes.length).toBeGreaterThanOrEqual(10000000);
  expect(hashBytes(wiki.getUploadedFiles()[0].bytes)).toBe(
    hashBytes(croppedBytes),
  );
});

test("an image for one project's storage goes neither to another project nor to Gyazo", async () => {
  wiki.updateProject('demo', {uploadImageTo: 'gcs'});
  const {imagePicker} = app.services;
  jest
    .spyOn(imagePicker, 'cropImage')
    .mockImplementationOnce(async (...parameters) => {
      openLink('kaishi://open?project=team&page=Plan');
      await waitForPage('Plan');
      return imagePicker.cropImage(...parameters);
    });

  await addPhoto();

  await screen.findByText(/Go back to the image’s project/);
  expect([wiki.getUploadedFiles(), gyazo.uploads]).toEqual([[], []]);
});

test.each([undefined, 'elsewhere'])(
  'with uploadImageTo %j the user chooses',
  async uploadImageTo => {
    wiki.updateProject('demo', {uploadImageTo});
    await addPhoto();
    await findButton('Gyazo');

    await pressButton('Project storage');

    await expectProjectUpload();
  },
);

test("when Gyazo is not connected, the project's storage is offered", async () => {
  wiki.setGyazoToken(null);
  await addPhoto();
  await screen.findByText(/not connected to Gyazo/);

  await pressButton('Use project storage');

  await expectProjectUpload();
});
