import {loadDevelopmentServices} from '../../dev/services';
import {ImageUploader} from '../../src/api/ImageUploader';
import {WIKI_ORIGINS} from '../../src/utils/wiki_url';

const mockMenuItems = new Map();

jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: {
    addMenuItem: (title, onPress) => mockMenuItems.set(title, onPress),
    reload: () => mockMenuItems.clear(),
  },
}));

test('a debug build starts on the fake wiki', async () => {
  const {wikiOrigins} = await loadDevelopmentServices();

  expect(wikiOrigins).toEqual(['http://localhost:4010']);
});

test("the developer menu selects the fake uploader's failure", async () => {
  const {imageUploader} = await loadDevelopmentServices();

  mockMenuItems.get('Fake upload: refusal')();

  await expect(
    imageUploader.upload('file:///a.jpg', 'image/jpeg'),
  ).rejects.toMatchObject({code: 'uploadRefused'});
});

test('the developer menu switches to the real wiki and uploader', async () => {
  await loadDevelopmentServices();

  await mockMenuItems.get('Use the real wiki')();

  expect(await loadDevelopmentServices()).toMatchObject({
    wikiOrigins: WIKI_ORIGINS,
    imageUploader: expect.any(ImageUploader),
  });
});
