const preset = require('jest-expo/jest-preset');

process.env.TZ = 'Asia/Kolkata';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  testTimeout: 120_000,
  clearMocks: true,
  // A larger worker takes longer to exit than Jest waits, which it reports as a leaked handle.
  workerIdleMemoryLimit: '300MB',
  // dev/testing/setup.ts replaces performance.now().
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
