import {
  ExternalDirectoryPath,
  TemporaryDirectoryPath,
  read,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import CropPicker from 'react-native-image-crop-picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '../utils/app_error';
import {MAX_IMAGE_BYTES, buildCropOptions} from '../utils/image_crop';

const IOS_DISMISS_ANIMATION_MS = 500;

// Any other code of image-crop-picker maps to `imageUnreadable`.
const CROP_PICKER_ERROR_CODES = {
  E_NO_CAMERA_PERMISSION: 'cameraDenied',
  // Up to Android 10, the camera and the cropper request storage access.
  E_NO_LIBRARY_PERMISSION: 'photosDenied',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'cameraUnavailable',
  E_CAMERA_IS_NOT_AVAILABLE: 'cameraUnavailable',
  E_CANNOT_LAUNCH_CAMERA: 'cameraUnavailable',
  E_FAILED_TO_OPEN_CAMERA: 'cameraUnavailable',
};

// image-crop-picker returns a path on iOS and a URI on Android.
function toFileUri(path) {
  return path.startsWith('file://') ? path : `file://${encodeURI(path)}`;
}

// Names contain a UUID, so they identify a file. Paths do not compare equal on
// iOS, where only some libraries include the "/private" prefix.
function getFileName(uri) {
  return uri.split('/').pop();
}

// Where the two libraries write. Every directory is private to this app.
function getOutputLocations() {
  const cropperLocation = {
    directory: `${TemporaryDirectoryPath}/react-native-image-crop-picker`,
    namePattern: /\.jpg$/,
  };
  if (Platform.OS === 'ios') {
    return [
      cropperLocation,
      {
        directory: TemporaryDirectoryPath,
        namePattern: /^[\dA-F-]{36}\.(jpg|png|gif)$/,
      },
    ];
  }
  return [
    cropperLocation,
    {directory: TemporaryDirectoryPath, namePattern: /^rn_image_picker_lib_/},
    {directory: `${ExternalDirectoryPath}/Pictures`, namePattern: /\.jpg$/},
  ];
}

async function removeOutputFiles(shouldRemove) {
  for (const {directory, namePattern} of getOutputLocations()) {
    // A directory does not exist until a library has written to it.
    const files = await readDir(directory).catch(() => []);
    await Promise.allSettled(
      files
        .filter(({name}) => namePattern.test(name) && shouldRemove(name))
        .map(({path}) => unlink(path)),
    );
  }
}

// Resolves to the result of `request` with a `uri`, or null when cancelled.
async function getCropPickerResult(request) {
  try {
    const result = await request;
    return {...result, uri: toFileUri(result.path)};
  } catch (error) {
    if (error.code === 'E_PICKER_CANCELLED') {
      return null;
    }
    throw new AppError(
      CROP_PICKER_ERROR_CODES[error.code] ?? 'imageUnreadable',
      `image-crop-picker failed with code ${error.code}`,
    );
  }
}

async function openLibrary() {
  const {didCancel, errorCode, assets} = await launchImageLibrary({
    mediaType: 'photo',
    // Converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
    // Android's cropper cannot decode WebP, GIF or AVIF. A quality below 1
    // converts them to JPEG.
    quality: Platform.OS === 'android' ? 0.95 : 1,
  });
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw new AppError(
      errorCode === 'permission' ? 'photosDenied' : 'imageUnreadable',
      `image-picker failed with code ${errorCode}`,
    );
  }
  const [{uri, width, height}] = assets;
  // A failed download or decode is reported as an image without pixels.
  if (!(width > 0 && height > 0)) {
    throw new AppError('imageUnreadable', `Image size is ${width}x${height}`);
  }
  if (Platform.OS === 'ios') {
    // The picker resolves during its dismissal and does not report the end.
    // UIKit can drop a cropper or modal that is presented before then.
    await new Promise(resolve => setTimeout(resolve, IOS_DISMISS_ANIMATION_MS));
  }
  return {uri, width, height};
}

// image-picker's camera does not report denied access on iOS.
function openCamera() {
  return getCropPickerResult(
    CropPicker.openCamera({mediaType: 'photo', compressImageQuality: 1}),
  );
}

function openCropper(image, preset, labels) {
  return getCropPickerResult(
    CropPicker.openCropper({
      ...buildCropOptions(preset),
      path: image.uri,
      mediaType: 'photo',
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
    }),
  );
}

/**
 * Picks and crops one image at a time. Each result is a temporary file that the
 * caller passes to `removeImage`. On iOS, call `pickImage` and `cropImage` only
 * after any modal has closed: closing it also closes what it presents.
 */
export class ImagePicker {
  retainedFileNames = new Set();

  /**
   * `source` is 'library' or 'camera'. Resolves to `{uri, width, height}`, with
   * EXIF rotation applied to the size, or to null when cancelled. The file can
   * have GPS tags, so only a result of `cropImage` may be uploaded.
   */
  async pickImage(source) {
    const image = await this.retainResult(
      source === 'camera' ? openCamera() : openLibrary(),
    );
    return image && {uri: image.uri, width: image.width, height: image.height};
  }

  /**
   * Resolves to `{uri, mime, size}`, a JPEG without GPS tags, or to null when
   * cancelled. The JPEG has the selection's pixel size, downscaled only to meet
   * the limits in image_crop.js. `labels` is `{title, confirm, cancel}`.
   */
  async cropImage(image, preset, labels) {
    const crop = await this.retainResult(openCropper(image, preset, labels));
    if (crop === null) {
      return null;
    }
    if (crop.size > MAX_IMAGE_BYTES) {
      await this.removeImage(crop);
      throw new AppError(
        'imageTooLarge',
        `Crop size is ${crop.size} bytes; the maximum is ${MAX_IMAGE_BYTES}`,
      );
    }
    return {uri: crop.uri, mime: crop.mime, size: crop.size};
  }

  /** Never rejects. Ignores null and any file that the libraries did not write. */
  async removeImage(image) {
    if (!image?.uri) {
      return;
    }
    const fileName = getFileName(image.uri);
    this.retainedFileNames.delete(fileName);
    await removeOutputFiles(name => name === fileName);
  }

  /**
   * Resolves to at most `length` bytes from `offset`, as base64. `length` must
   * be positive and `offset` below `image.size`.
   */
  async readBase64Chunk(image, offset, length) {
    try {
      return await read(decodeURI(image.uri), length, offset, 'base64');
    } catch {
      throw new AppError(
        'imageUnreadable',
        `Cannot read ${length} bytes at offset ${offset}`,
      );
    }
  }

  // On Android both libraries leave full-size copies, some with GPS tags, that
  // they do not report. This also removes the files of a terminated process.
  async retainResult(request) {
    try {
      const image = await request;
      if (image) {
        this.retainedFileNames.add(getFileName(image.uri));
      }
      return image;
    } finally {
      await removeOutputFiles(name => !this.retainedFileNames.has(name));
    }
  }
}
