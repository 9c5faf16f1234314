const path = require('node:path');

const PROJECT_ROOT = path.dirname(require.resolve('./package.json'));

/** Components and hooks keep Expo's default module transform. */
const COMMONJS_DIRECTORIES = ['constants', 'design', 'node_modules', 'services', 'utils'];
const STYLES_FILE_SUFFIX = '.styles.ts';

const WORKLET_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
];

/** `filename` is undefined while Metro computes its cache key. */
function isInDirectory(filename, directory) {
  return Boolean(filename?.startsWith(path.join(PROJECT_ROOT, directory, path.sep)));
}

function usesCommonJsTransform(filename) {
  return (
    COMMONJS_DIRECTORIES.some((directory) => isInDirectory(filename, directory)) ||
    Boolean(filename?.endsWith(STYLES_FILE_SUFFIX))
  );
}

function isInWorkletPackage(filename) {
  return WORKLET_PACKAGES.some((name) => isInDirectory(filename, `node_modules/${name}`));
}

/** Each worklet's factory takes an array pattern, for which Hermes inlines the iterator protocol. */
function createDestructuringPreset() {
  return {
    test: isInWorkletPackage,
    plugins: [
      [require('@babel/plugin-transform-destructuring'), { useBuiltIns: true }],
      require('@babel/plugin-transform-parameters'),
    ],
  };
}

module.exports = {
  // Presets run from last to first. Expo's must extract each worklet's code before it is changed.
  presets: [createDestructuringPreset, 'babel-preset-expo'],
  overrides: [
    {
      // Babel assigns exports, where Metro defines a getter for each, so the bytecode is smaller.
      test: usesCommonJsTransform,
      presets: [['babel-preset-expo', { disableImportExportTransform: false, lazyImports: false }]],
      assumptions: { enumerableModuleMeta: true, noIncompleteNsImportDetection: true },
    },
  ],
};
