const {buildInjectedScripts} = require('../../tools/injected_build');
const {findChromium} = require('./chromium_path');

module.exports = async function prepareTestRun() {
  findChromium();
  await buildInjectedScripts();
};
