import {ANDROID_RESOURCES} from './project_files';

export const IOS_ICON_SET = 'ios/Kaishi/Images.xcassets/AppIcon.appiconset';

const PNG_COLOR_TYPE_RGB = 2;
const DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_ICON_SIZES = {
  ic_launcher: 48,
  ic_launcher_round: 48,
  ic_launcher_foreground: 108,
  ic_launcher_monochrome: 108,
};

function readPngHeader(files, filePath) {
  const buffer = files.readBuffer(filePath);
  return {
    width: buffer.readUInt32BE(16),
    height: buffer.readUInt32BE(20),
    colorType: buffer.readUInt8(25),
  };
}

function listIosIcons(files) {
  const {images} = JSON.parse(files.readText(`${IOS_ICON_SET}/Contents.json`));
  return images.map(({filename, size, scale}) => ({
    filePath: `${IOS_ICON_SET}/${filename}`,
    pixelSize: parseFloat(size) * parseFloat(scale),
  }));
}

function listAndroidIcons() {
  return Object.entries(DENSITY_SCALES).flatMap(([density, scale]) =>
    Object.entries(ANDROID_ICON_SIZES).map(([name, size]) => ({
      filePath: `${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`,
      pixelSize: size * scale,
    })),
  );
}

function hasDeclaredSize(files, {filePath, pixelSize}) {
  if (!files.hasPath(filePath)) {
    return false;
  }
  const {width, height} = readPngHeader(files, filePath);
  return width === pixelSize && height === pixelSize;
}

export function findInvalidIcons(files) {
  return [...listIosIcons(files), ...listAndroidIcons()]
    .filter(icon => !hasDeclaredSize(files, icon))
    .map(({filePath}) => filePath);
}

export function findIosIconsWithAlpha(files) {
  return listIosIcons(files)
    .map(({filePath}) => filePath)
    .filter(
      filePath =>
        readPngHeader(files, filePath).colorType !== PNG_COLOR_TYPE_RGB,
    );
}
