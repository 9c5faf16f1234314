const androidPreset = require('jest-expo/android/jest-preset');

const UNCOMPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'react-freeze',
  'react-native',
  'standard-navigation',
];
const SCRIPT_PATTERN = '\\.[jt]sx?$';
const [babelJestPath, babelOptions] = androidPreset.transform[SCRIPT_PATTERN];

process.env.TZ = 'Europe/London';

module.exports = {
  ...androidPreset,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.tsx'],
  // With an empty cache, the first test also compiles the app.
  testTimeout: 300_000,
  // With an empty cache, each further worker would compile the same files again.
  maxWorkers: 1,
  // TanStack Query keeps a five-minute timer for each finished mutation.
  forceExit: true,
  resolver: '<rootDir>/test/phone/support/resolver.js',
  setupFiles: [
    ...androidPreset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phone/native/installNativeModules.ts'],
  // Animation frames that are pending when a file ends still read its globals.
  testEnvironmentOptions: { ...androidPreset.testEnvironmentOptions, globalsCleanup: 'off' },
  transform: {
    ...androidPreset.transform,
    [SCRIPT_PATTERN]: [
      babelJestPath,
      {
        ...babelOptions,
        caller: { ...babelOptions.caller, engine: 'hermes' },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
