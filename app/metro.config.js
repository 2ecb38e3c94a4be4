const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const buildSettings = require('./buildSettings.cjs');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // The workspace keeps the domain and most packages above this folder.
  watchFolders: [path.resolve(__dirname, '../domain'), path.resolve(__dirname, '../node_modules')],
  resolver: { sourceExts: [...defaults.resolver.sourceExts, 'mjs'] },
  // Otherwise a build would take the previous build's server address from the cache.
  cacheVersion: JSON.stringify(buildSettings),
});
