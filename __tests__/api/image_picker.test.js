import '../support/image_mocks';
import {Platform} from 'react-native';
import {ImagePicker} from '../../src/api/ImagePicker';
import {CROP_PRESETS, MAX_IMAGE_BYTES} from '../../src/utils/image_crop';
import {readImageBytes, readImageFile} from '../support/image_file';
import {fileSystemDouble, photoLibrary} from '../support/photo_library';

const labels = {
  title: 'Crop',
  confirm: 'Upload',
  cancel: 'Back',
};
const PHOTOS = {
  portrait: {width: 3024, height: 4032, isExifRotated: true},
  landscape: {width: 4032, height: 3024},
  tiny: {width: 50, height: 30},
  '48-megapixel': {width: 8064, height: 6048},
};

let picker;

async function pickImage(source = 'library') {
  const [image] = await Promise.all([
    picker.pickImage(source),
    jest.runAllTimersAsync(),
  ]);
  return image;
}

async function pickAndCropImage(preset, source) {
  return picker.cropImage(await pickImage(source), preset, labels);
}

function expectTemporaryFiles(images) {
  expect(photoLibrary.listTemporaryFiles().sort()).toEqual(
    images.map(({uri}) => uri).sort(),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  picker = new ImagePicker();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  photoLibrary.reset();
});

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  describe.each(['library', 'camera'])('with source %s', source => {
    test('a pick resolves to a file URI and the displayed size', async () => {
      photoLibrary.setPhoto(PHOTOS.portrait);

      expect(await pickImage(source)).toEqual({
        uri: expect.stringMatching(/^file:\/\/\//),
        width: 3024,
        height: 4032,
      });
    });

    test('a cancelled pick resolves to null', async () => {
      photoLibrary.cancelNext(source);

      expect(await pickImage(source)).toBeNull();
    });

    test('a cancelled pick leaves no file', async () => {
      photoLibrary.cancelNext(source);

      await pickImage(source);

      expectTemporaryFiles([]);
    });

    test.each(CROP_PRESETS)('a %s crop has no location', async preset => {
      const crop = await pickAndCropImage(preset, source);

      expect(readImageFile(crop.uri).hasLocation).toBe(false);
    });

    test('only the picked image and its crop remain as files', async () => {
      const image = await pickImage(source);

      const crop = await picker.cropImage(image, 'square', labels);

      expectTemporaryFiles([image, crop]);
    });

    test('removeImage deletes only the given image', async () => {
      const image = await pickImage(source);
      const crop = await picker.cropImage(image, 'square', labels);

      await picker.removeImage(image);

      expectTemporaryFiles([crop]);
    });
  });

  test.each([
    ['free', 'portrait', 3024, 4032, 1],
    ['free', 'landscape', 4032, 3024, 1],
    ['free', 'tiny', 50, 30, 1],
    ['free', '48-megapixel', 4096, 3072, 4096 / 8064],
    ['square', 'portrait', 3024, 3024, 1],
    ['square', 'landscape', 3024, 3024, 1],
    ['square', 'tiny', 30, 30, 1],
    ['square', '48-megapixel', 4096, 4096, 4096 / 6048],
    ['fourByThree', 'portrait', 3024, 2268, 1],
    ['fourByThree', 'landscape', 4032, 3024, 1],
    ['fourByThree', 'tiny', 40, 30, 1],
    ['fourByThree', '48-megapixel', 4096, 3072, 4096 / 8064],
  ])(
    'a %s crop of a %s photo is %i x %i, not stretched or upscaled',
    async (preset, name, width, height, scale) => {
      photoLibrary.setPhoto(PHOTOS[name]);

      const crop = await pickAndCropImage(preset);

      expect(readImageFile(crop.uri)).toMatchObject({
        width,
        height,
        scaleX: scale,
        scaleY: scale,
      });
    },
  );

  test.each([
    ['free', 500, 2000],
    ['square', 100, 100],
    ['fourByThree', 400, 300],
  ])(
    'a %s selection of %i x %i keeps its size',
    async (preset, width, height) => {
      photoLibrary.setSelection({width, height});

      const crop = await pickAndCropImage(preset);

      expect(readImageFile(crop.uri)).toMatchObject({width, height});
    },
  );

  test('a portrait selection of a landscape photo can be 4,096 pixels high', async () => {
    photoLibrary.setPhoto(PHOTOS['48-megapixel']);
    photoLibrary.setSelection({width: 3000, height: 6000});

    const crop = await pickAndCropImage('free');

    expect(readImageFile(crop.uri)).toMatchObject({width: 2048, height: 4096});
  });

  test('a whole 4:3 photo with EXIF rotation is not stretched', async () => {
    photoLibrary.setPhoto({...PHOTOS.landscape, isExifRotated: true});

    const crop = await pickAndCropImage('fourByThree');

    expect(readImageFile(crop.uri)).toMatchObject({
      ...PHOTOS.landscape,
      scaleX: 1,
      scaleY: 1,
    });
  });

  test.each(['heic', 'png', 'webp'])(
    'a %s photo is cropped to a JPEG',
    async format => {
      photoLibrary.setPhoto({format});

      const crop = await pickAndCropImage('square');

      expect(crop).toEqual({
        uri: expect.stringMatching(/^file:\/\/\//),
        mime: 'image/jpeg',
        size: readImageBytes(crop.uri).length,
      });
    },
  );

  test('the cropper shows the labels', async () => {
    await pickAndCropImage('square');

    expect(photoLibrary.getCalls('cropper')).toMatchObject([
      {
        cropperToolbarTitle: 'Crop',
        cropperChooseText: 'Upload',
        cropperCancelText: 'Back',
      },
    ]);
  });

  test('a cancelled crop resolves to null', async () => {
    photoLibrary.cancelNext('cropper');

    expect(await pickAndCropImage('free')).toBeNull();
  });

  test.each(CROP_PRESETS)(
    'a %s crop over 10 MB is downscaled',
    async preset => {
      photoLibrary.setPhoto({bytesPerPixel: 1.2});

      const crop = await pickAndCropImage(preset);

      expect(crop.size).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
      expect(crop.size).toBeGreaterThan(MAX_IMAGE_BYTES / 2);
    },
  );

  test.each([
    ['a photo over 10 MB', {bytesPerPixel: 1.2}],
    ['a whole photo with EXIF rotation', {isExifRotated: true}],
  ])('the cropper opens once for %s', async (_, photo) => {
    photoLibrary.setPhoto(photo);

    await pickAndCropImage('fourByThree');

    expect(photoLibrary.getCalls('cropper')).toHaveLength(1);
  });

  test('a cropper result over 10 MB rejects with imageTooLarge and is removed', async () => {
    photoLibrary.setCropByteCount(MAX_IMAGE_BYTES + 1);
    const image = await pickImage();

    await expect(picker.cropImage(image, 'free', labels)).rejects.toMatchObject(
      {code: 'imageTooLarge'},
    );
    expectTemporaryFiles([image]);
  });

  test('a denied camera rejects with cameraDenied', async () => {
    photoLibrary.denyPermission('camera');

    await expect(pickImage('camera')).rejects.toMatchObject({
      name: 'AppError',
      code: 'cameraDenied',
    });
  });

  test('a missing camera rejects with cameraUnavailable', async () => {
    photoLibrary.removeCamera();

    await expect(pickImage('camera')).rejects.toMatchObject({
      code: 'cameraUnavailable',
    });
  });

  test('a corrupt photo rejects with imageUnreadable and is removed', async () => {
    photoLibrary.setPhoto({format: 'corrupt'});

    await expect(pickImage()).rejects.toMatchObject({code: 'imageUnreadable'});
    expectTemporaryFiles([]);
  });

  test('cropping a deleted file rejects with imageUnreadable', async () => {
    const image = await pickImage();
    await picker.removeImage(image);

    await expect(picker.cropImage(image, 'free', labels)).rejects.toMatchObject(
      {code: 'imageUnreadable'},
    );
  });

  test('a pick removes the files of a previous process', async () => {
    await pickAndCropImage('square');
    picker = new ImagePicker();

    const image = await pickImage();

    expectTemporaryFiles([image]);
  });

  test('a pick keeps the temporary files of other features', async () => {
    const uri = `file://${fileSystemDouble.TemporaryDirectoryPath}/other.jpg`;
    await fileSystemDouble.writeFile(uri, 'content');

    const image = await pickImage();

    expectTemporaryFiles([image, {uri}]);
  });

  test('removeImage does not delete an original', async () => {
    await pickImage();
    const [uri] = photoLibrary.listOriginalFiles();

    await picker.removeImage({uri});

    expect(photoLibrary.listOriginalFiles()).toEqual([uri]);
  });

  test('removeImage resolves when the deletion fails', async () => {
    const image = await pickImage();
    jest.spyOn(fileSystemDouble, 'unlink').mockRejectedValue(new Error('EIO'));

    await expect(picker.removeImage(image)).resolves.toBeUndefined();
  });

  test('removeImage ignores null', async () => {
    await expect(picker.removeImage(null)).resolves.toBeUndefined();
  });

  test('base64 chunks reproduce the file', async () => {
    const crop = await pickAndCropImage('square');
    const chunkLength = 30000;
    const chunks = [];

    for (let offset = 0; offset < crop.size; offset += chunkLength) {
      chunks.push(await picker.readBase64Chunk(crop, offset, chunkLength));
    }

    expect(chunks.join('')).toBe(readImageBytes(crop.uri).toString('base64'));
  });

  test('reading a deleted crop rejects with imageUnreadable', async () => {
    const crop = await pickAndCropImage('square');
    await picker.removeImage(crop);

    await expect(picker.readBase64Chunk(crop, 0, 3)).rejects.toMatchObject({
      code: 'imageUnreadable',
    });
  });
});

test('on ios, a library pick is pending during the dismissal', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onPicked = jest.fn();

  picker.pickImage('library').then(onPicked);
  await jest.advanceTimersByTimeAsync(0);

  expect(onPicked).not.toHaveBeenCalled();
});

test('on android, denied storage access rejects with photosDenied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  photoLibrary.denyPermission('storage');

  await expect(pickAndCropImage('free')).rejects.toMatchObject({
    code: 'photosDenied',
  });
});
