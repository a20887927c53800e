const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Fast Refresh ignores files outside dev/ unless the app root is in watchFolders.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
