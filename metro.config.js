const {getDefaultConfig} = require('@react-native/metro-config');
const {buildInjectedScripts} = require('./tools/injected_build');

// Xcode and Gradle load this file for every bundle, so a release build cannot
// contain a stale injected script.
module.exports = buildInjectedScripts().then(() => getDefaultConfig(__dirname));
