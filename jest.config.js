const preset = require('jest-expo/jest-preset');

process.env.TZ = 'Asia/Kolkata';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  testTimeout: 120_000,
  clearMocks: true,
  // react-native-render-html warns about every render in the first 60 ms of performance.now().
  fakeTimers: { doNotFake: ['performance'] },
  transform: {
    ...preset.transform,
    // Components are tested as they ship: compiled by React Compiler.
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true },
      },
    ],
  },
  moduleNameMapper: {
    // Metro bundles this package's source for phones, and it behaves differently from its build.
    '^react-native-render-html$': 'react-native-render-html/src',
  },
};
