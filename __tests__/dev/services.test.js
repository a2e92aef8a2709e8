import {DevSettings} from 'react-native';
import {loadDevelopmentServices} from '../../dev/services';
import {ImageUploader} from '../../src/api/ImageUploader';
import {WIKI_ORIGINS} from '../../src/utils/wiki_url';

const menuItems = new Map();

DevSettings.addMenuItem = (title, onPress) => menuItems.set(title, onPress);
DevSettings.reload = () => menuItems.clear();

test('a debug build starts on the fake wiki', async () => {
  const {wikiOrigins} = await loadDevelopmentServices();

  expect(wikiOrigins).toEqual(['http://localhost:4010']);
});

test("the developer menu selects the fake uploader's failure", async () => {
  const {imageUploader} = await loadDevelopmentServices();

  menuItems.get('Fake upload: refusal')();

  await expect(
    imageUploader.upload('file:///a.jpg', 'image/jpeg'),
  ).rejects.toMatchObject({code: 'uploadRefused'});
});

test('the developer menu switches to the real wiki and uploader', async () => {
  await loadDevelopmentServices();

  await menuItems.get('Use the real wiki')();

  expect(await loadDevelopmentServices()).toMatchObject({
    wikiOrigins: WIKI_ORIGINS,
    imageUploader: expect.any(ImageUploader),
  });
});
