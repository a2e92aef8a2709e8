const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH if it is set, and otherwise searches PATH. */
function findChromium({CHROMIUM_PATH, PATH = ''} = process.env) {
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidates.find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    const searched = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
    throw new Error(
      `The tests need Chromium, which was not found ${searched}. ` +
        'Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return executablePath;
}

module.exports = {findChromium};
