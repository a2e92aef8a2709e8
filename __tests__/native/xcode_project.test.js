import {projectFiles, XCODE_PROJECT} from './support/project_files';
import {
  APP_TARGET,
  findDanglingIds,
  findMissingFiles,
  findUnbuiltFiles,
  isWidgetEmbedded,
  readTarget,
  WIDGET_TARGET,
} from './support/xcode_project';

describe('object ids', () => {
  test('every id is defined', () => {
    expect(findDanglingIds(projectFiles)).toEqual([]);
  });

  test('an undefined id is reported', () => {
    const id = 'A'.repeat(24);
    const files = projectFiles.replaceText(
      XCODE_PROJECT,
      /fileRef = \w+/,
      `fileRef = ${id}`,
    );

    expect(findDanglingIds(files)).toEqual([id]);
  });
});

describe('file references', () => {
  test('every referenced file exists', () => {
    expect(findMissingFiles(projectFiles)).toEqual([]);
  });

  test('a deleted file is reported', () => {
    const filePath = 'ios/Kaishi/ja.lproj/InfoPlist.strings';
    const files = projectFiles.removeFile(filePath);

    expect(findMissingFiles(files)).toEqual([filePath]);
  });
});

describe.each([APP_TARGET, WIDGET_TARGET])('target %s', targetName => {
  test('builds every source and resource', () => {
    expect(findUnbuiltFiles(projectFiles, targetName)).toEqual([]);
  });

  test('a source in no build phase is reported', () => {
    const filePath = 'ios/Shared/Unbuilt.swift';
    const files = projectFiles.setFile(filePath, '');

    expect(findUnbuiltFiles(files, targetName)).toEqual([filePath]);
  });
});

describe('widget extension', () => {
  test('is embedded in the app', () => {
    expect(isWidgetEmbedded(projectFiles)).toBe(true);
  });

  test.each([
    ['copy phase entry', /\w+ \/\* KaishiWidgets.appex in [\w ]+\*\/,/],
    ['target dependency', /\w+ \/\* PBXTargetDependency \*\/,/],
  ])('a missing %s is detected', (_, pattern) => {
    const files = projectFiles.replaceText(XCODE_PROJECT, pattern, '');

    expect(isWidgetEmbedded(files)).toBe(false);
  });
});

describe('build configurations', () => {
  const debug = readTarget(projectFiles, APP_TARGET, 'Debug');
  const release = readTarget(projectFiles, APP_TARGET, 'Release');

  test('only Debug bundles the development entry point', () => {
    expect(debug.settings.ENTRY_FILE).toBe('dev/index.js');
    expect(release.settings.ENTRY_FILE).toBe('index.js');
  });

  test('Release has no App Transport Security exception', () => {
    expect(release.info).not.toHaveProperty('NSAppTransportSecurity');
  });

  test('the Debug Info.plist adds only local networking', () => {
    expect(debug.info).toEqual({
      ...release.info,
      NSAppTransportSecurity: {NSAllowsLocalNetworking: true},
      NSLocalNetworkUsageDescription: expect.any(String),
    });
  });
});
