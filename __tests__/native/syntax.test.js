import {projectFiles} from './support/project_files';
import {
  isValidKotlin,
  isValidPlist,
  isValidStringsFile,
  isValidSwift,
  isValidXml,
} from './support/syntax';

describe.each([
  ['Swift', /\.swift$/, isValidSwift, /}\s*$/],
  ['Kotlin', /\.kt$/, isValidKotlin, /}\s*$/],
  ['XML', /\.(xml|xcscheme|svg)$/, isValidXml, /<\/\w+>\s*$/],
  ['plist', /\.(plist|entitlements|xcprivacy)$/, isValidPlist, '<true/>'],
  ['strings', /\.strings$/, isValidStringsFile, ';'],
])('%s', (_, pathPattern, isValid, requiredToken) => {
  const filePaths = projectFiles.findPaths(pathPattern);

  test('every file parses', () => {
    const invalidPaths = filePaths.filter(
      filePath => !isValid(projectFiles, filePath),
    );

    expect(invalidPaths).toEqual([]);
  });

  test('a file with a missing token is rejected', () => {
    const files = projectFiles.replaceText(filePaths[0], requiredToken, '');

    expect(isValid(files, filePaths[0])).toBe(false);
  });
});
