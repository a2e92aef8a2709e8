// Doubles of react-native-image-picker 8.3 and react-native-image-crop-picker
// 0.52 with its patch. They write the files that the native code writes on
// `Platform.OS`.
import {randomUUID} from 'node:crypto';
import {Platform} from 'react-native';
import {
  fileSystemDouble,
  getDeviceDirectory,
  listDeviceFiles,
  removeDeviceFiles,
} from './file_system';
import {
  DEFAULT_IMAGE,
  getByteCount,
  readImageFile,
  writeImageFile,
} from './image_file';

export {fileSystemDouble};

function createState() {
  return {
    photo: DEFAULT_IMAGE,
    selection: null,
    cropByteCount: null,
    cancelledScreens: new Set(),
    deniedPermissions: new Set(),
    hasCamera: true,
    calls: [],
  };
}

let state = createState();

/** A `screen` is 'library', 'camera' or 'cropper'. */
export const photoLibrary = {
  /** Restores the defaults and removes every file. Call it after each test. */
  reset() {
    state = createState();
    removeDeviceFiles();
  },
  /** Sets what the library and camera return; see `DEFAULT_IMAGE`. */
  setPhoto(properties) {
    state.photo = {...DEFAULT_IMAGE, ...properties};
  },
  /** Sets the `{width, height}` selected in the cropper; null is the largest. */
  setSelection(selection) {
    state.selection = selection;
  },
  /** Gives every crop this file size, whatever its pixel count and limits. */
  setCropByteCount(byteCount) {
    state.cropByteCount = byteCount;
  },
  cancelNext(screen) {
    state.cancelledScreens.add(screen);
  },
  /**
   * `permission` is 'camera' or 'storage'. Only Android 10 and earlier request
   * 'storage'. The system photo pickers need no permission.
   */
  denyPermission(permission) {
    state.deniedPermissions.add(permission);
  },
  removeCamera() {
    state.hasCamera = false;
  },
  /** Returns the options of each call that opened `screen`. */
  getCalls(screen) {
    return state.calls
      .filter(call => call.screen === screen)
      .map(call => call.options);
  },
  /** Returns the URI of every file in the app's directories. */
  listTemporaryFiles: () => listDeviceFiles('app'),
  /** Returns the URI of the original of every photo picked from the library. */
  listOriginalFiles: () => listDeviceFiles('photos'),
};

function isIos() {
  return Platform.OS === 'ios';
}

function createError(code) {
  return Object.assign(new Error(code), {code});
}

function createFileName(format = 'jpeg') {
  const uuid = isIos() ? randomUUID().toUpperCase() : randomUUID();
  return `${uuid}.${format === 'jpeg' ? 'jpg' : format}`;
}

function createCropperPath() {
  const directory = fileSystemDouble.TemporaryDirectoryPath;
  return `${directory}/react-native-image-crop-picker/${createFileName()}`;
}

function createPicturesPath() {
  const directory = fileSystemDouble.ExternalDirectoryPath;
  return `${directory}/Pictures/${createFileName()}`;
}

function showScreen(screen, options) {
  state.calls.push({screen, options});
  return {isCancelled: state.cancelledScreens.delete(screen)};
}

function resizeImage(image, {width, height}) {
  return {
    ...image,
    width,
    height,
    scaleX: (image.scaleX * width) / image.width,
    scaleY: (image.scaleY * height) / image.height,
  };
}

// Scales `size` up or down until it touches `bounds`.
function fitSize(size, bounds) {
  const width = Math.round((size.width * bounds.height) / size.height);
  const height = Math.round((size.height * bounds.width) / size.width);
  return height < bounds.height
    ? {width: bounds.width, height}
    : {width, height: bounds.height};
}

function limitByteCount(image, maxBytes = Infinity) {
  const byteCount = getByteCount(image);
  if (byteCount <= maxBytes) {
    return image;
  }
  const scale = 0.9 * Math.sqrt(maxBytes / byteCount);
  const edge = Math.floor(Math.max(image.width, image.height) * scale);
  return resizeImage(image, fitSize(image, {width: edge, height: edge}));
}

// Encoding from a bitmap drops the GPS tags.
function encodeImage(image, format = 'jpeg') {
  return {...image, format, hasLocation: false};
}

function writeAsset(path, image) {
  const fileSize = writeImageFile(path, image);
  const invalidEdge = isIos() ? 0 : -1;
  const {width, height} =
    image.format === 'corrupt'
      ? {width: invalidEdge, height: invalidEdge}
      : image;
  return {uri: `file://${path}`, width, height, fileSize};
}

function pickOnIos(photo, {assetRepresentationMode}) {
  const isTranscoded =
    photo.format === 'heic' && assetRepresentationMode === 'compatible';
  const name = createFileName(photo.format === 'png' ? 'png' : 'jpeg');
  return writeAsset(
    `${fileSystemDouble.TemporaryDirectoryPath}/${name}`,
    isTranscoded ? {...photo, format: 'jpeg'} : photo,
  );
}

function pickOnAndroid(photo, {assetRepresentationMode, quality = 1}) {
  const {format} = photo;
  const prefix = `${fileSystemDouble.CachesDirectoryPath}/rn_image_picker_lib_temp_`;
  // Computing `originalPath` makes a second copy, which is not reported.
  writeImageFile(prefix + createFileName(format), photo);
  const isConverted =
    format === 'heic' && assetRepresentationMode !== 'current';
  const isEncoded = format !== 'corrupt' && (quality < 1 || isConverted);
  return writeAsset(
    prefix + createFileName(format),
    isEncoded ? encodeImage(photo, format === 'png' ? 'png' : 'jpeg') : photo,
  );
}

async function launchImageLibrary(options) {
  if (showScreen('library', options).isCancelled) {
    return {didCancel: true};
  }
  const {photo} = state;
  writeImageFile(`${getDeviceDirectory('photos')}/${createFileName()}`, photo);
  const pickPhoto = isIos() ? pickOnIos : pickOnAndroid;
  return {assets: [pickPhoto(photo, options)]};
}

// The last step of both `openCamera` and `openCropper`. On Android, `path` is
// the file that already holds `image`.
function compressImage({image, path, options, byteCount = null}) {
  const bounds = {
    width: options.compressImageMaxWidth ?? image.width,
    height: options.compressImageMaxHeight ?? image.height,
  };
  const isInBounds =
    image.width <= bounds.width && image.height <= bounds.height;
  let output = image;
  let outputPath = path;
  if (isIos() || !isInBounds || (options.compressImageQuality ?? 1) < 1) {
    output = encodeImage(
      isInBounds ? image : resizeImage(image, fitSize(image, bounds)),
    );
    output = limitByteCount(output, options.compressImageMaxBytes);
    outputPath = isIos() ? createCropperPath() : createPicturesPath();
  }
  const {width, height, format} = output;
  const bytesPerPixel =
    byteCount === null ? output.bytesPerPixel : byteCount / (width * height);
  return {
    path: isIos() ? outputPath : `file://${outputPath}`,
    size: writeImageFile(outputPath, {...output, bytesPerPixel}),
    mime: `image/${format}`,
    width,
    height,
  };
}

function checkStoragePermission() {
  if (!isIos() && state.deniedPermissions.has('storage')) {
    throw createError('E_NO_LIBRARY_PERMISSION');
  }
}

function captureOnIos(photo) {
  return {image: {...photo, isExifRotated: false}};
}

// The file is created before the camera opens, and remains after a cancel.
function captureOnAndroid(photo) {
  const path = createPicturesPath();
  writeImageFile(path, photo);
  return {image: photo, path};
}

async function openCamera(options) {
  if (!state.hasCamera) {
    throw createError(
      isIos()
        ? 'E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR'
        : 'E_CAMERA_IS_NOT_AVAILABLE',
    );
  }
  if (state.deniedPermissions.has('camera')) {
    throw createError('E_NO_CAMERA_PERMISSION');
  }
  checkStoragePermission();
  const capturePhoto = isIos() ? captureOnIos : captureOnAndroid;
  const capture = capturePhoto({...state.photo, format: 'jpeg'});
  if (showScreen('camera', options).isCancelled) {
    throw createError('E_PICKER_CANCELLED');
  }
  return compressImage({...capture, options});
}

function cropToSelection(source, {width, height}) {
  const aspectRatio = width > 0 && height > 0 ? {width, height} : source;
  const selection = state.selection ?? fitSize(aspectRatio, source);
  return {...source, ...selection, isExifRotated: false, format: 'jpeg'};
}

function cropOnIos(source, {width = 200, height = 200}) {
  return {image: cropToSelection(source, {width, height})};
}

function cropOnAndroid(source, options) {
  let image = cropToSelection(source, options);
  if (image.width === source.width && image.height === source.height) {
    // uCrop copies the file, with its EXIF orientation.
    image = source;
  } else if (!['jpeg', 'png'].includes(source.format)) {
    throw createError('E_NO_IMAGE_DATA_FOUND');
  }
  const path = createCropperPath();
  writeImageFile(path, image);
  return {image, path};
}

async function openCropper(options) {
  checkStoragePermission();
  const hasValidScheme = isIos() || options.path.startsWith('file://');
  if (!hasValidScheme || !(await fileSystemDouble.exists(options.path))) {
    throw createError(
      isIos() ? 'E_CROPPER_IMAGE_NOT_FOUND' : 'E_NO_IMAGE_DATA_FOUND',
    );
  }
  if (showScreen('cropper', options).isCancelled) {
    throw createError('E_PICKER_CANCELLED');
  }
  const cropImage = isIos() ? cropOnIos : cropOnAndroid;
  const crop = cropImage(readImageFile(options.path), options);
  return compressImage({...crop, options, byteCount: state.cropByteCount});
}

export const imagePickerDouble = {__esModule: true, launchImageLibrary};

export const cropPickerDouble = {
  __esModule: true,
  default: {openCamera, openCropper},
};
