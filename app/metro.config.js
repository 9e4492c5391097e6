const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../core', '../node_modules'].map((folder) => path.resolve(__dirname, folder)),
});
