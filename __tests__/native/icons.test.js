import {
  findInvalidIcons,
  findIosIconsWithAlpha,
  IOS_ICON_SET,
} from './support/icons';
import {ANDROID_RESOURCES, projectFiles} from './support/project_files';

const iosIconPath = `${IOS_ICON_SET}/icon_1024.png`;
const androidIconPath = `${ANDROID_RESOURCES}/mipmap-mdpi/ic_launcher.png`;
const smallTransparentImage = projectFiles.readBuffer(androidIconPath);

test('every icon exists at its declared size', () => {
  expect(findInvalidIcons(projectFiles)).toEqual([]);
});

test('a missing icon is reported', () => {
  const files = projectFiles.removeFile(androidIconPath);

  expect(findInvalidIcons(files)).toEqual([androidIconPath]);
});

test('an icon of another size is reported', () => {
  const files = projectFiles.setFile(iosIconPath, smallTransparentImage);

  expect(findInvalidIcons(files)).toEqual([iosIconPath]);
});

test('no iOS icon has an alpha channel', () => {
  expect(findIosIconsWithAlpha(projectFiles)).toEqual([]);
});

test('an iOS icon with an alpha channel is reported', () => {
  const files = projectFiles.setFile(iosIconPath, smallTransparentImage);

  expect(findIosIconsWithAlpha(files)).toEqual([iosIconPath]);
});
