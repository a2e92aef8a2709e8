import {
  MAX_IMAGE_BYTES,
  buildCropOptions,
  findCropCorrection,
} from '../../src/utils/image_crop';

const SOURCES = {
  portrait: {width: 3024, height: 4032},
  landscape: {width: 4032, height: 3024},
  tiny: {width: 50, height: 31},
  '48-megapixel': {width: 8064, height: 6048},
  panorama: {width: 16000, height: 3000},
};
const ENCODING_OPTIONS = {
  compressImageMaxWidth: 4096,
  compressImageMaxHeight: 4096,
  compressImageQuality: 0.8,
};

describe.each(['ios', 'android'])('on %s', platform => {
  test.each([
    ['square', 'portrait', 3024, 3024],
    ['square', 'landscape', 3024, 3024],
    ['square', 'tiny', 31, 31],
    ['square', '48-megapixel', 4096, 4096],
    ['square', 'panorama', 3000, 3000],
    ['fourByThree', 'portrait', 3024, 2268],
    ['fourByThree', 'landscape', 4032, 3024],
    ['fourByThree', 'tiny', 40, 30],
    ['fourByThree', '48-megapixel', 4096, 3072],
    ['fourByThree', 'panorama', 4000, 3000],
  ])('a %s crop of a %s source is %i x %i', (preset, name, width, height) => {
    expect(buildCropOptions({image: SOURCES[name], preset, platform})).toEqual({
      ...ENCODING_OPTIONS,
      freeStyleCropEnabled: false,
      width,
      height,
    });
  });

  test('a source smaller than the aspect ratio has a nonzero size', () => {
    const image = {width: 1, height: 1};

    expect(
      buildCropOptions({image, preset: 'fourByThree', platform}),
    ).toMatchObject({width: 4, height: 3});
  });
});

test.each([
  ['portrait', 3024, 4032],
  ['landscape', 4032, 3024],
  ['tiny', 50, 31],
  ['48-megapixel', 4096, 3072],
  ['panorama', 4096, 768],
])('on ios, a free crop of a %s source fits %i x %i', (name, width, height) => {
  expect(
    buildCropOptions({image: SOURCES[name], preset: 'free', platform: 'ios'}),
  ).toEqual({...ENCODING_OPTIONS, freeStyleCropEnabled: true, width, height});
});

test.each(Object.entries(SOURCES))(
  'on android, a free crop of a %s source has no size',
  (name, image) => {
    expect(
      buildCropOptions({image, preset: 'free', platform: 'android'}),
    ).toStrictEqual({...ENCODING_OPTIONS, freeStyleCropEnabled: true});
  },
);

test('a crop of exactly MAX_IMAGE_BYTES needs no correction', () => {
  const crop = {width: 4096, height: 4096, size: MAX_IMAGE_BYTES};

  expect(
    findCropCorrection({crop, preset: 'square', platform: 'ios'}),
  ).toBeNull();
});

test('a crop over MAX_IMAGE_BYTES is corrected with a shorter edge', () => {
  const crop = {width: 3000, height: 3000, size: MAX_IMAGE_BYTES + 1};

  const {maxEdge} = findCropCorrection({
    crop,
    preset: 'square',
    platform: 'ios',
  });

  expect(maxEdge).toBeLessThan(3000);
});

test('on ios, a 4:3 crop that the user rotated needs no correction', () => {
  const crop = {width: 2268, height: 3024, size: 1000};

  expect(
    findCropCorrection({crop, preset: 'fourByThree', platform: 'ios'}),
  ).toBeNull();
});
