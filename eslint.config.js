import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const NO_DEV = { regex: '(^|/)(dev|__tests__)/', message: 'Product code must not import dev/ or tests.' };
const NO_FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only src/services/ imports firebase.' };
const NO_SERVICES = { regex: '/services/', message: 'Screens and components reach services through hooks.' };
const NO_VIEWS = { regex: '/(screens|components)/', message: 'Imports go screen -> hook -> service.' };
const NO_REACT = { regex: '^(react|expo)|/(hooks|store)/', message: 'This layer must run without React.' };
const NO_TOOLKIT_INDEX = {
  regex: '^es-toolkit(/\\w+)?$',
  message: 'Import one function, as in es-toolkit/array/chunk: an index slows the cold start.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [NO_DEV, NO_TOOLKIT_INDEX, ...patterns] }],
});

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
  { property: 'formatToParts' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it on every platform.' }));

// A phone lacks these, and the later ones would hide a missing import or variable from no-undef.
const BROWSER_GLOBALS =
  'crypto window document localStorage location name event navigation origin status Image Keyboard StyleSheet'.split(
    ' ',
  );

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every imported package; knip and the bundlers report unresolved imports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', 'functions/index.js', '{functions/src,dev,bench,scripts,__tests__}/**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**/*.js', 'bench/screens/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**/*.js', 'functions/domain/**/*.js'],
    rules: {
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
    },
  },
  { files: ['index.js', 'functions/**/*.js'], rules: restrictImports() },
  { files: ['functions/domain/**/*.js'], rules: restrictImports(NO_FIREBASE, NO_REACT) },
  { files: ['src/**/*.js'], rules: restrictImports(NO_FIREBASE) },
  { files: ['src/{screens,components}/**/*.js'], rules: restrictImports(NO_FIREBASE, NO_SERVICES) },
  { files: ['src/{hooks,store,utils}/**/*.js'], rules: restrictImports(NO_FIREBASE, NO_VIEWS) },
  { files: ['src/services/**/*.js'], rules: restrictImports(NO_VIEWS, NO_REACT) },
]);
