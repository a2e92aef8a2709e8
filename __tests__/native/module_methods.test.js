import {
  listJavaScriptMethods,
  listKotlinMethods,
  listObjectiveCMethods,
  listObjectiveCSelectors,
  listSwiftSelectors,
} from './support/module_methods';
import {KOTLIN_SOURCES, projectFiles} from './support/project_files';

const calledMethods = listJavaScriptMethods(projectFiles);

describe('Kotlin', () => {
  test('exports the methods that JavaScript calls', () => {
    expect(listKotlinMethods(projectFiles)).toEqual(calledMethods);
  });

  test.each([
    ['a renamed module', 'WidgetModule', 'KaishiWidget', 'Widget'],
    ['a missing annotation', 'WidgetModule', '@ReactMethod', ''],
    ['a missing parameter', 'WidgetModule', 'json: String,', ''],
    ['an unregistered module', 'KaishiPackage', /WidgetModule.NAME.*/, ''],
  ])('%s is detected', (_, className, pattern, replacement) => {
    const filePath = `${KOTLIN_SOURCES}/modules/${className}.kt`;
    const files = projectFiles.replaceText(filePath, pattern, replacement);

    expect(listKotlinMethods(files)).not.toEqual(calledMethods);
  });
});

describe('Objective-C', () => {
  const iosMethods = calledMethods.filter(
    method => !method.startsWith('KaishiKeyboard.'),
  );

  test('exports the methods that JavaScript calls on iOS', () => {
    expect(listObjectiveCMethods(projectFiles)).toEqual(iosMethods);
  });

  test('a renamed method is detected', () => {
    const filePath = 'ios/Kaishi/Modules/ModuleExports.m';
    const files = projectFiles.replaceText(filePath, 'setPins', 'savePins');

    expect(listObjectiveCMethods(files)).not.toEqual(iosMethods);
  });
});

describe('Swift', () => {
  const exportedSelectors = listObjectiveCSelectors(projectFiles);

  test('implements the selectors that Objective-C exports', () => {
    expect(listSwiftSelectors(projectFiles)).toEqual(exportedSelectors);
  });

  test('a different selector label is detected', () => {
    const filePath = 'ios/Kaishi/Modules/WidgetModule.swift';
    const files = projectFiles.replaceText(filePath, ':reject:', ':rejecter:');

    expect(listSwiftSelectors(files)).not.toEqual(exportedSelectors);
  });
});
