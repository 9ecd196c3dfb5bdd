import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const UI_LAYERS = ['./src/screens', './src/navigation', './src/components', './src/design'];

// Imports point one way: screens -> components, hooks -> stores -> services -> domain.
const IMPORT_ZONES = [
  { target: ['./src', './functions', './App.js', './index.js'], from: ['./dev', './test'] },
  { target: ['./src', './App.js', './index.js'], from: './functions', except: ['./domain'] },
  { target: './functions', from: './src' },
  { target: './functions/domain', from: './functions', except: ['./domain'] },
  { target: ['./src/components', './src/hooks', './src/design'], from: './src/screens' },
  { target: './src/stores', from: [...UI_LAYERS, './src/hooks'] },
  { target: './src/services', from: [...UI_LAYERS, './src/hooks', './src/stores'] },
];

export default defineConfig([
  { ignores: ['dist/', '**/.expo/', 'dev/data/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/extensions': ['error', 'ignorePackages', { js: 'ignorePackages' }],
      'import/order': ['error', { alphabetize: { order: 'asc' } }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**', 'functions/**'],
    ignores: ['src/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
    },
  },
  {
    files: ['src/**', 'functions/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...['Segmenter', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'PluralRules'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
      ],
    },
  },
  {
    files: ['App.js', 'src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal[value=' ']",
          message: 'A string outside a Text component is an error on a phone.',
        },
      ],
    },
  },
  {
    files: ['functions/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|firebase|node:)' }] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Domain functions take `now` as a parameter.',
        },
      ],
    },
  },
  {
    files: ['functions/**', 'dev/**', 'scripts/**', 'test/**', '**/*.cjs'],
    ignores: ['functions/domain/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['src/__tests__/**', 'test/acceptance/**', 'test/jest/**'],
    languageOptions: { globals: globals.jest },
  },
]);
