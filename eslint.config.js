import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jestPlugin from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

// A layer imports only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['stores'],
  ['api', 'device', 'geo', 'styles', 'utils'],
];
const APP_DIRECTORIES = LAYERS.flat();
const TEST_FILES = ['**/__tests__/**', 'testing/**'];
const NODE_FILES = ['bench/**', 'dev/**', 'e2e/**', 'scripts/**', '.ci/**', '*.config.{js,cjs}'];

function listAppPathsExcept(...directories) {
  return ['App.js', ...APP_DIRECTORIES.filter((directory) => !directories.includes(directory))];
}

const dependencyZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer imports only lower layers.',
  })),
  {
    target: listAppPathsExcept('api', 'services'),
    from: 'api',
    message: 'Only services/ imports api/.',
  },
  {
    target: listAppPathsExcept('device'),
    from: 'device',
    message: 'Only entry points import device/.',
  },
  {
    target: ['index.js', 'config.js', 'scripts', ...listAppPathsExcept()],
    from: ['bench', 'dev', 'e2e', 'testing'],
    message: 'Production code imports no development code.',
  },
];

export default [
  { ignores: ['**/.expo/', '**/android/', '**/ios/', 'dev/.data/', 'dist/', 'server/', '**/*.ts'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    plugins: { import: importPlugin, 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: dependencyZones },
      ],
    },
  },
  {
    files: ['{api,geo,services,stores,utils}/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)($|-)', message: 'This layer runs without React.' }] },
      ],
    },
  },
  {
    files: NODE_FILES,
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' },
  },
  { files: ['config.js'], languageOptions: { globals: { process: 'readonly' } } },
  { files: ['bench/map/**', 'dev/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: TEST_FILES,
    plugins: { jest: jestPlugin },
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
    },
  },
];
