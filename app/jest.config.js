const { readdirSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const path = require('node:path');

const nativeFakes = path.join(__dirname, 'test/support/natives');

// Packages that ship ES modules, Flow or JSX only.
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@noble',
  '@notifee',
  '@sentry',
  '@shopify/flash-list',
  'p-limit',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testEnvironment: '<rootDir>/test/support/environment.mjs',
  // Jest would leave one core unused, which on two cores is half of them.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
  // The config is named so that it also applies to the domain and the packages above this folder.
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.js') }] },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    ...readdirSync(nativeFakes).map((file) => path.join(nativeFakes, file)),
  ],
};
