const {getDefaultConfig} = require('@react-native/metro-config');
const {buildPage} = require('./scripts/build_page');

// Gradle and Xcode both bundle through this file, so no phone build has a stale page.
buildPage();

module.exports = getDefaultConfig(__dirname);
