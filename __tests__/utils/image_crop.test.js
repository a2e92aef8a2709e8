import {CROP_PRESETS, buildCropOptions} from '../../src/utils/image_crop';

test.each([
  ['square', 1, 1],
  ['fourByThree', 4, 3],
])('a %s crop has a locked aspect ratio of %i:%i', (preset, width, height) => {
  expect(buildCropOptions(preset)).toMatchObject({
    width,
    height,
    freeStyleCropEnabled: false,
  });
});

test('a free crop has no aspect ratio', () => {
  expect(buildCropOptions('free')).toMatchObject({
    width: 0,
    height: 0,
    freeStyleCropEnabled: true,
  });
});

test.each(CROP_PRESETS)(
  'a %s crop is limited to 4,096 pixels and 10 MB',
  preset => {
    expect(buildCropOptions(preset)).toMatchObject({
      compressImageMaxWidth: 4096,
      compressImageMaxHeight: 4096,
      compressImageMaxBytes: 10485760,
    });
  },
);
