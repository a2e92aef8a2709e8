import {ANDROID_RESOURCES, projectFiles} from './support/project_files';
import {
  findUnavailableSymbols,
  findUnknownSwiftColors,
  findUnknownSwiftStringKeys,
  findUnresolvedAndroidResources,
  listAndroidStringKeys,
  listIosStringKeys,
} from './support/resources';

describe('Android resource references', () => {
  test('every reference resolves', () => {
    expect(findUnresolvedAndroidResources(projectFiles)).toEqual([]);
  });

  test.each([
    ['XML', 'drawable/widget_background'],
    ['Kotlin', 'layout/widget_pin'],
  ])('a reference from %s to a deleted resource is reported', (_, name) => {
    const files = projectFiles.removeFile(`${ANDROID_RESOURCES}/${name}.xml`);

    expect(findUnresolvedAndroidResources(files)).toContain(name);
  });
});

describe.each([
  ['string key', findUnknownSwiftStringKeys, 'widget_empty', 'no_pins'],
  ['color', findUnknownSwiftColors, 'PrimaryText', 'Text'],
  // iOS 16 added `pencil.line`.
  ['SF Symbol', findUnavailableSymbols, 'pin.fill', 'pencil.line'],
])('Swift %s references', (_, findUnresolved, name, unavailableName) => {
  test('every reference resolves', () => {
    expect(findUnresolved(projectFiles)).toEqual([]);
  });

  test('an unavailable name is reported', () => {
    const files = projectFiles.replaceText(
      'ios/KaishiWidgets/PinboardView.swift',
      name,
      unavailableName,
    );

    expect(findUnresolved(files)).toEqual([unavailableName]);
  });
});

describe.each([
  {
    platform: 'iOS',
    listKeys: listIosStringKeys,
    english: 'en',
    japanese: 'ja',
    japanesePath: 'ios/KaishiWidgets/ja.lproj/Localizable.strings',
  },
  {
    platform: 'Android',
    listKeys: listAndroidStringKeys,
    english: 'values',
    japanese: 'values-ja',
    japanesePath: `${ANDROID_RESOURCES}/values-ja/strings.xml`,
  },
])('$platform strings', ({listKeys, english, japanese, japanesePath}) => {
  const englishKeys = listKeys(projectFiles, english);

  test('English and Japanese have the same keys', () => {
    expect(listKeys(projectFiles, japanese)).toEqual(englishKeys);
  });

  test('a renamed Japanese key is detected', () => {
    const files = projectFiles.replaceText(japanesePath, 'quick_note', 'note');

    expect(listKeys(files, japanese)).not.toEqual(englishKeys);
  });
});
