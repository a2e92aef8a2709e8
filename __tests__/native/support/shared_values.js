// Each `list…` function returns the distinct values of one setting that is
// declared in several files, so a consistent project gives one element.
import {ANDROID_MAIN, findCaptures} from './project_files';
import {listAndroidResources} from './resources';
import {APP_TARGET, readTarget, WIDGET_TARGET} from './xcode_project';

function removeDuplicates(values) {
  return [...new Set(values)];
}

function readAllTargets(files) {
  return [APP_TARGET, WIDGET_TARGET].flatMap(name => [
    readTarget(files, name, 'Debug'),
    readTarget(files, name, 'Release'),
  ]);
}

function readGradleValue(files, name) {
  const source = files.readText('android/app/build.gradle');
  return source.match(new RegExp(`${name} "(.+)"`))?.[1];
}

export function listAppGroups(files) {
  const [, infoKey] = files
    .readText('ios/Shared/PinStorage.swift')
    .match(/forInfoDictionaryKey: "(\w+)"/);
  return removeDuplicates(
    readAllTargets(files).flatMap(({info, entitlements}) => [
      info[infoKey],
      ...entitlements['com.apple.security.application-groups'],
    ]),
  );
}

export function listVersions(files) {
  return removeDuplicates([
    JSON.parse(files.readText('package.json')).version,
    readGradleValue(files, 'versionName'),
    ...readAllTargets(files).map(({info}) => info.CFBundleShortVersionString),
  ]);
}

export function listApplicationIds(files) {
  return removeDuplicates([
    readGradleValue(files, 'applicationId'),
    ...readAllTargets(files).map(({info}) =>
      info.CFBundleIdentifier.replace(/\.widgets$/, ''),
    ),
  ]);
}

export function listComponentNames(files) {
  const sources = files.readAllText(/\.(swift|kt)$/);
  return removeDuplicates([
    JSON.parse(files.readText('app.json')).name,
    sources.match(/withModuleName: "(\w+)"/)?.[1],
    sources.match(/getMainComponentName\(\): String = "(\w+)"/)?.[1],
  ]);
}

export function listSchemes(files) {
  const manifest = files.readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
  const {CFBundleURLTypes} = readTarget(files, APP_TARGET).info;
  return removeDuplicates([
    ...findCaptures(files.readAllText(/\.js$/), /APP_SCHEME = '(\w+)'/g),
    manifest.match(/android:scheme="(\w+)"/)?.[1],
    ...CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes),
  ]);
}

export function findNativeLinks(files) {
  const sources = files.readAllText(/\.(swift|kt)$/);
  return removeDuplicates(findCaptures(sources, /"(\w+:\/\/.*?)"/g)).sort();
}

export function findMissingQuickActionIcons(files) {
  const source = files.readText('src/api/QuickActionsApi.js');
  const [, iconTable] = source.match(/ICON_RESOURCES = \{(.*?)\}/s);
  return findCaptures(iconTable, /'(.+)'/g).filter(
    name =>
      !listAndroidResources(files).includes(`drawable/${name}`) ||
      !files.hasPath(`ios/Kaishi/Images.xcassets/${name}.imageset/${name}.svg`),
  );
}
