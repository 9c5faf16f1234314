const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only from the layers after it.
const LAYERS = [
  ['app'],
  ['components', 'styles'],
  ['hooks'],
  ['contexts'],
  ['services', 'design'],
  ['utils'],
  ['types', 'constants'],
];
const SHIPPED_DIRECTORIES = LAYERS.flat();

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: app, components, hooks, contexts, services, utils, types.',
}));

const textPrimitiveRestriction = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  message: 'Use StyledText or TextField from @/components/ui.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'android/', 'dev/public/vendor/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-restricted-imports': ['error', { paths: [textPrimitiveRestriction] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name="View"]:has(> JSXAttribute[name.name="aria-live"]):not(:has(> JSXAttribute[name.name=/^(collapsable|accessible)$/]))',
          message: 'Android flattens this view away. Use LiveRegion from @/components/ui.',
        },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // fast-check, dayjs and Papa Parse are documented for use through their default export.
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: [...SHIPPED_DIRECTORIES, 'modules', 'plugins', 'index.ts'],
              from: ['dev', 'test', 'bench', 'scripts'],
              message: 'Shipped code must not import development code.',
            },
            {
              target: [
                ...SHIPPED_DIRECTORIES.filter((directory) => directory !== 'services'),
                'services/*.ts',
                'services/!(device)/**',
              ],
              from: 'services/device',
              message: 'Only entry points import device adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: SHIPPED_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Sort a copy.' },
      ],
    },
  },
  {
    files: ['services/**', 'utils/**'],
    ignores: ['services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native)',
              message: 'Services outside services/device must also run in Node.',
            },
          ],
        },
      ],
    },
  },
  {
    // dev/cli.ts copies sqlite-wasm to vendor/, so a fresh clone does not have it yet.
    files: ['dev/public/database.worker.mjs'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^\\./vendor/'] }] },
  },
  {
    files: ['components/ui/{Icon,StyledText,TextField}.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
]);
