const path = require('node:path');

const PROJECT_ROOT = path.dirname(require.resolve('./package.json'));

/** Components and hooks keep Expo's default module transform. */
const COMMONJS_DIRECTORIES = ['constants', 'node_modules', 'services', 'utils'];

/** @param {string | undefined} filename Undefined while Metro computes its cache key. */
function usesCommonJsTransform(filename) {
  const [directory] = path.relative(PROJECT_ROOT, filename ?? PROJECT_ROOT).split(path.sep);
  return COMMONJS_DIRECTORIES.includes(directory);
}

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Babel assigns exports, where Metro defines a getter for each, so the bytecode is smaller.
      test: usesCommonJsTransform,
      presets: [['babel-preset-expo', { disableImportExportTransform: false, lazyImports: false }]],
      assumptions: { enumerableModuleMeta: true },
    },
  ],
};
