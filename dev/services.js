import {DevSettings} from 'react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createServices} from '../src/api/services';
import {FAKE_UPLOAD_MODES, FakeImageUploader} from './fakeImageUploader';

const FAKE_WIKI_ORIGIN = 'http://localhost:4010';

function createFakeServices() {
  const imageUploader = new FakeImageUploader();
  for (const mode of FAKE_UPLOAD_MODES) {
    DevSettings.addMenuItem(`Fake upload: ${mode}`, () =>
      imageUploader.setMode(mode),
    );
  }
  return createServices({
    wikiOrigins: [FAKE_WIKI_ORIGIN],
    // Notes written for the fake wiki must never be sent to the real one.
    databaseName: 'kaishi_fake_wiki',
    createImageUploader: () => imageUploader,
  });
}

/** Resolves with the services that the developer menu selected; fakes by default. */
export async function loadDevelopmentServices() {
  const preferences = createAsyncStorage('kaishi_development');
  const usesRealWiki = (await preferences.getItem('wiki')) === 'real';
  const otherWiki = usesRealWiki ? 'fake' : 'real';
  DevSettings.addMenuItem(`Use the ${otherWiki} wiki`, async () => {
    await preferences.setMany({wiki: otherWiki});
    DevSettings.reload();
  });
  return usesRealWiki ? createServices() : createFakeServices();
}
