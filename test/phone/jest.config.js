const { transform: defaults, transformIgnorePatterns } = require('jest-expo/jest-preset');

const SCRIPTS = '\\.[jt]sx?$';
const ESM_ONLY = 'mime|pretty-bytes|d3-|internmap|immer|react-redux|@reduxjs|@shopify/flash-list';

// The Android preset replaces the default preset's Babel options instead of adding to them.
const [, babel] = defaults[SCRIPTS];
const forAndroid = ['babel-jest', { ...babel, caller: { ...babel.caller, platform: 'android' } }];

module.exports = {
  preset: 'jest-expo/android',
  displayName: 'phone',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  globalSetup: '<rootDir>/test/support/buildEngineFirst.ts',
  setupFiles: ['<rootDir>/test/phone/likeHermes.ts', '<rootDir>/test/phone/nativeModules.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { [SCRIPTS]: forAndroid, '\\.mjs$': forAndroid },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY}|`),
  ),
};
