const path = require('node:path');
const {name: appName} = require('../app.json');

const PROJECT_ROOT = path.join(__dirname, '..');
const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__', 'bench', 'tools'];
const MAX_BYTECODE_BYTES = 5500000;

/** Returns a message for each rule that a release bundle breaks. */
function findReleaseProblems({sourcePaths, bytecodeBytes, componentNames}) {
  const problems = sourcePaths
    .map(sourcePath => path.relative(PROJECT_ROOT, sourcePath))
    .filter(file => DEVELOPMENT_DIRECTORIES.includes(file.split(path.sep)[0]))
    .map(file => `contains the development file ${file}`);
  if (!sourcePaths.includes(path.join(PROJECT_ROOT, 'index.js'))) {
    problems.push('has a source map that does not list index.js');
  }
  if (!componentNames.includes(appName)) {
    problems.push(`does not register the component ${appName}`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  return problems;
}

module.exports = {PROJECT_ROOT, findReleaseProblems};
