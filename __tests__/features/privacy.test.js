import {nativeNetworking} from '../support/native_networking';
import {ImageUploader} from '../../src/api/ImageUploader';
import {
  closeScreen,
  fillField,
  findButton,
  pressButton,
  waitForToast,
} from '../support/controls';
import {device} from '../support/device';
import {GYAZO_IMAGE_URL, startGyazoServer} from '../support/gyazo_server';
import {addPhoto} from '../support/image_flow';
import {expectEmptyOutbox, saveNote} from '../support/notes';
import {expectSavedPage, launchEditing, wiki} from '../support/wiki';

let gyazo;

beforeEach(async () => {
  gyazo = await startGyazoServer({token: 'test-gyazo-token'});
});

afterEach(() => gyazo.close());

function getOrigin(url) {
  return new URL(url).origin;
}

test('every feature together contacts only the wiki and the image host', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch');
  const webViewUrls = [];
  device.browserContext.on('request', request => {
    // The fake wiki embeds an iframe of its own.
    if (!request.frame().parentFrame()) {
      webViewUrls.push(request.url());
    }
  });
  await launchEditing(['Trip', ''], 1, {
    records: {
      menuItems: [{label: 'Greet', script: "porter.showToast('hello')"}],
    },
    serviceOptions: {
      createImageUploader: getToken =>
        new ImageUploader({getToken, endpoint: gyazo.endpoint}),
    },
  });

  await addPhoto();
  await expectSavedPage(['Trip', `[${GYAZO_IMAGE_URL}]`]);
  await pressButton('Pin', 'Page Menu', 'Greet');
  await waitForToast('hello');
  await saveNote('thought');
  await expectEmptyOutbox();
  await pressButton('Search');
  await fillField('Search titles in /demo', 'trip');
  await findButton('Search page text');
  closeScreen();
  await pressButton('Settings', 'Export a backup');
  await waitForToast('The backup is saved.');

  const nativeUrls = nativeNetworking.sendRequest.mock.calls.map(
    ([{url}]) => url,
  );
  const urls = [...webViewUrls, ...nativeUrls].filter(
    url => !url.startsWith('blob:'),
  );
  expect(new Set(urls.map(getOrigin))).toEqual(
    new Set([wiki.origin, gyazo.endpoint, GYAZO_IMAGE_URL].map(getOrigin)),
  );
  expect(fetchSpy).not.toHaveBeenCalled();
});
