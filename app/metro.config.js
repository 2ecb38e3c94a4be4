const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const buildSettings = require('./buildSettings.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace keeps the domain and most packages above this folder.
  watchFolders: [path.resolve(__dirname, '../domain'), path.resolve(__dirname, '../node_modules')],
  // Otherwise a build would take the previous build's server address from the cache.
  cacheVersion: JSON.stringify(buildSettings),
});
