const iosPreset = require('jest-expo/ios/jest-preset');

const BABEL_OPTIONS = {
  presets: ['babel-preset-expo'],
  caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
};

module.exports = {
  preset: 'jest-expo/ios',
  rootDir: '..',
  roots: ['<rootDir>/tests/app', '<rootDir>/frontend'],
  testMatch: ['<rootDir>/tests/app/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transform: { ...iosPreset.transform, '\\.[jt]sx?$': ['babel-jest', BABEL_OPTIONS] },
  resolver: 'react-native-worklets/jest/resolver.js',
  // The React Native build of axios needs XMLHttpRequest, which the preset only stubs.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  globalSetup: '<rootDir>/tests/app/support/globalSetup.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/setupTests.ts'],
};
