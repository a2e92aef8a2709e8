import {FakeImageUploader} from '../../dev/fakeImageUploader';
import {pressButton} from './controls';
import {launchEditing} from './wiki';

/** Starts editing the page "Trip" after "view ", and returns the fake uploader. */
export async function launchWithFakeUploader(options) {
  const uploader = new FakeImageUploader();
  jest.spyOn(uploader, 'upload');
  await launchEditing(['Trip', 'view '], 1, {
    platform: 'android',
    serviceOptions: {createImageUploader: () => uploader},
    ...options,
  });
  return uploader;
}

export function addPhoto() {
  return pressButton('Image', 'Choose a photo', 'Square');
}
