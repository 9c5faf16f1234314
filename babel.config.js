const path = require('node:path');

const PROJECT_ROOT = path.dirname(require.resolve('./package.json'));

/** Components and hooks keep Expo's default module transform. */
const COMMONJS_DIRECTORIES = ['constants', 'design', 'node_modules', 'services', 'utils'];
const STYLES_FILE_SUFFIX = '.styles.ts';

/** @param {string | undefined} filename Undefined while Metro computes its cache key. */
function usesCommonJsTransform(filename) {
  const relativePath = path.relative(PROJECT_ROOT, filename ?? PROJECT_ROOT);
  const [directory] = relativePath.split(path.sep);
  return COMMONJS_DIRECTORIES.includes(directory) || relativePath.endsWith(STYLES_FILE_SUFFIX);
}

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Babel assigns exports, where Metro defines a getter for each, so the bytecode is smaller.
      test: usesCommonJsTransform,
      presets: [['babel-preset-expo', { disableImportExportTransform: false, lazyImports: false }]],
      assumptions: { enumerableModuleMeta: true, noIncompleteNsImportDetection: true },
    },
  ],
};
