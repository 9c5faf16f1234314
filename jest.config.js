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
const { [SCRIPT_PATTERN]: babelTransform, ...assetTransforms } = androidPreset.transform;

/** Adds the caller options that Metro passes, so that Babel compiles as it does for a phone. */
function createBabelTransform(callerOptions) {
  const [transformer, options] = babelTransform;
  const caller = { ...options.caller, engine: 'hermes', ...callerOptions };
  return [transformer, { ...options, caller, plugins: ['@babel/plugin-transform-dynamic-import'] }];
}

process.env.TZ = 'Europe/London';

module.exports = {
  ...androidPreset,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: 120_000,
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
  transform: {
    ...assetTransforms,
    [`/node_modules/.+${SCRIPT_PATTERN}`]: createBabelTransform({ isNodeModule: true }),
    [SCRIPT_PATTERN]: createBabelTransform({ supportsReactCompiler: true }),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
