const {getDefaultConfig} = require('@react-native/metro-config');
const {buildLicences} = require('./scripts/build_licences');
const {buildPage} = require('./scripts/build_page');
const {buildEndpoints} = require('./scripts/endpoints');

// Gradle and Xcode both bundle through this file, so no phone build has a stale page.
buildPage();
buildEndpoints();
buildLicences();

module.exports = getDefaultConfig(__dirname);
