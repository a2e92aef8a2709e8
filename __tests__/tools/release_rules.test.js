import path from 'node:path';
import {evaluateBundle} from '../../tools/bundle_evaluation';
import {PROJECT_ROOT, findReleaseProblems} from '../../tools/release_rules';

function findProblems(files, overrides) {
  const sourcePaths = files.map(file => path.join(PROJECT_ROOT, file));
  return findReleaseProblems({
    sourcePaths,
    bytecodeBytes: 1000,
    componentNames: ['Kaishi'],
    ...overrides,
  });
}

test('a bundle of app and library files passes', () => {
  const files = ['index.js', 'src/index.js', 'node_modules/a/dev/index.js'];

  expect(findProblems(files)).toEqual([]);
});

test('a file from dev/ fails', () => {
  expect(findProblems(['index.js', 'dev/services.js'])).toEqual([
    'contains the development file dev/services.js',
  ]);
});

test('a source map with unrecognized paths fails', () => {
  expect(findProblems([])).toEqual([
    'has a source map that does not list index.js',
  ]);
});

test('bytecode above 5.5 MB fails', () => {
  expect(findProblems(['index.js'], {bytecodeBytes: 5500001})).toEqual([
    'has 5500001 bytes; the limit is 5500000',
  ]);
});

test('a bundle that registers no component fails', () => {
  expect(findProblems(['index.js'], {componentNames: []})).toEqual([
    'does not register the component Kaishi',
  ]);
});

test('a bundle that uses a global that Hermes lacks throws', () => {
  expect(() => evaluateBundle('crypto.randomUUID()')).toThrow(
    'crypto is not defined',
  );
});
