// Metro's module transform defines a getter function for most exports. Babel's assigns them, which
// gives smaller bytecode.
const path = require('node:path');

const PROJECT_ROOT = path.dirname(require.resolve('./package.json'));

/** The React Compiler needs Metro's transform, and has nothing to compile in these directories. */
const COMMONJS_DIRECTORIES = ['constants', 'node_modules', 'services', 'utils'];

/** Packages with many re-exports, none of them in an import cycle. */
const CONSTANT_REEXPORT_PACKAGES = [
  '@gorhom/bottom-sheet',
  '@react-navigation/core',
  '@react-navigation/elements',
  '@react-navigation/native',
  '@shopify/flash-list',
  '@tanstack/query-core',
  '@tanstack/react-query',
  'expo-notifications',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
];

/**
 * A function, because Babel rejects path patterns when Metro loads this file without a file name.
 *
 * @param {string[]} directories
 * @returns {(filename: string | undefined) => boolean}
 */
function matchDirectories(directories) {
  const prefixes = directories.map((directory) => path.join(PROJECT_ROOT, directory, path.sep));
  return (filename) => prefixes.some((prefix) => filename?.startsWith(prefix));
}

/** @type {import('@babel/core').TransformOptions} */
module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: matchDirectories(COMMONJS_DIRECTORIES),
      presets: [['babel-preset-expo', { disableImportExportTransform: false, lazyImports: false }]],
      assumptions: { enumerableModuleMeta: true },
    },
    {
      test: matchDirectories(CONSTANT_REEXPORT_PACKAGES.map((name) => `node_modules/${name}`)),
      assumptions: { constantReexports: true },
    },
  ],
};
