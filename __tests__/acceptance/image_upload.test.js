import {screen} from '@testing-library/react-native';
import {PLATFORMS} from '../support/app';
import {findButton} from '../support/controls';
import {addPhoto, launchWithFakeUploader} from '../support/image_flow';
import {expectSavedPage, readEditorLines, wiki} from '../support/wiki';

test.each(PLATFORMS)(
  'on %s a cropped photo is inserted at the caret',
  async platform => {
    await launchWithFakeUploader({platform});

    await addPhoto();

    await expectSavedPage(['Trip', 'view [https://img.example/abc.png]']);
  },
);

test('with the network off, an error with Retry appears and nothing is inserted', async () => {
  const uploader = await launchWithFakeUploader();
  uploader.setMode('networkError');
  wiki.setOnline(false);

  await addPhoto();

  expect(await findButton('Retry')).toBeOnTheScreen();
  expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();
  expect(await readEditorLines()).toEqual(['Trip', 'view ']);
});
