// Bundles each src/injected/<name>/index.js into a module that exports its
// source as a string: src/generated/<name>_script.js. The source defines the
// variable `injectedModule`, which holds the entry point's exports.
const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

const INPUT_DIRECTORY = path.join(__dirname, '../src/injected');
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/generated');

function writeStringModules({outputFiles = []}) {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  for (const file of outputFiles) {
    fs.writeFileSync(file.path, `export default ${JSON.stringify(file.text)};`);
  }
}

function getBuildOptions() {
  const scriptNames = fs
    .readdirSync(INPUT_DIRECTORY, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  return {
    entryPoints: scriptNames.map(name => ({
      in: path.join(INPUT_DIRECTORY, name, 'index.js'),
      out: `${name}_script`,
    })),
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    format: 'iife',
    globalName: 'injectedModule',
    // The iOS deployment target, and an Android System WebView of the same age.
    target: ['ios15.1', 'chrome95'],
    write: false,
    plugins: [
      {name: 'string-modules', setup: build => build.onEnd(writeStringModules)},
    ],
  };
}

async function buildInjectedScripts() {
  await esbuild.build(getBuildOptions());
}

async function watchInjectedScripts() {
  const context = await esbuild.context(getBuildOptions());
  await context.watch();
}

module.exports = {buildInjectedScripts, watchInjectedScripts};
