// Builds each platform's release JavaScript as Xcode and Gradle do, compiles it
// to Hermes bytecode, and checks the result.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {evaluateBundle} = require('./bundle_evaluation');
const {PROJECT_ROOT, findReleaseProblems} = require('./release_rules');

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const HERMESC_FILES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_FILES[process.platform],
);

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildRelease(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return {
    sourcePaths: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources,
    bytecodeBytes: fs.statSync(bytecodePath).size,
    componentNames: evaluateBundle(fs.readFileSync(bundlePath, 'utf8')),
  };
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const release = buildRelease(platform);
  const megabytes = (release.bytecodeBytes / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
  for (const problem of findReleaseProblems(release)) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}
