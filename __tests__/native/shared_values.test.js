import {
  ANDROID_MAIN,
  ANDROID_RESOURCES,
  KOTLIN_SOURCES,
  projectFiles,
  XCODE_PROJECT,
} from './support/project_files';
import {
  findMissingQuickActionIcons,
  findNativeLinks,
  listAppGroups,
  listApplicationIds,
  listComponentNames,
  listSchemes,
  listVersions,
} from './support/shared_values';

const manifestPath = `${ANDROID_MAIN}/AndroidManifest.xml`;
const entitlementsPath = 'ios/KaishiWidgets/KaishiWidgets.entitlements';

describe.each([
  ['App Group', listAppGroups, entitlementsPath, '$(KAISHI_APP_GROUP)'],
  ['application id', listApplicationIds, XCODE_PROJECT, /(?<=APP_ID = )[^;]+/],
  ['root component name', listComponentNames, 'app.json', 'Kaishi'],
  ['URL scheme', listSchemes, manifestPath, /(?<=scheme=")\w+/],
  ['version', listVersions, 'package.json', /(?<="version": ")[^"]+/],
])('the %s', (_, listValues, filePath, valuePattern) => {
  test('is the same in every file', () => {
    expect(listValues(projectFiles)).toEqual([expect.any(String)]);
  });

  test('a different value in one file is detected', () => {
    const files = projectFiles.replaceText(filePath, valuePattern, 'other');

    expect(listValues(files)).toHaveLength(2);
  });
});

describe('app links', () => {
  const [scheme] = listSchemes(projectFiles);
  const links = [`${scheme}://note`, `${scheme}://pinboard`];

  test('native code contains only the note and pinboard links', () => {
    expect(findNativeLinks(projectFiles)).toEqual(links);
  });

  test('an unknown link is detected', () => {
    const filePath = `${KOTLIN_SOURCES}/AppLinks.kt`;
    const files = projectFiles.replaceText(filePath, '//note', '//notes');

    expect(findNativeLinks(files)).not.toEqual(links);
  });
});

describe('quick action icons', () => {
  test('every icon exists on both platforms', () => {
    expect(findMissingQuickActionIcons(projectFiles)).toEqual([]);
  });

  test.each([
    `${ANDROID_RESOURCES}/drawable/shortcut_pin.xml`,
    'ios/Kaishi/Images.xcassets/shortcut_pin.imageset/shortcut_pin.svg',
  ])('deleting %s is reported', filePath => {
    const files = projectFiles.removeFile(filePath);

    expect(findMissingQuickActionIcons(files)).toEqual(['shortcut_pin']);
  });
});
