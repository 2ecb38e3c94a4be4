const buildSettings = require('./buildSettings.cjs');

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone and Metro then refuses.
    '@babel/plugin-transform-export-namespace-from',
    require.resolve('./inlineIcons.cjs'),
    // Each test file has a server of its own, so tests read these settings as they run.
    ...(api.env('test') ? [] : [['transform-define', buildSettings]]),
  ],
});
