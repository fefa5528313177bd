const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** Each layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib'].map((layer) => `./src/${layer}`);
const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) }));

const NETWORK_MESSAGE = 'The app has no network code.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_PROPERTIES = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
];
const NETWORK_IMPORTS = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'react-native', importNames: ['Image', 'ImageBackground', 'Networking'], message: NETWORK_MESSAGE },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  '[object.callee.object.name!="Object"][property.name!="next"]';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-nested-ternary': 'error',
      'no-empty': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench', './scripts'] },
            {
              target: LAYERS.slice(0, 4),
              from: './src/services/expo',
              message: 'Use the injected services.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { paths: NETWORK_IMPORTS }],
      'no-restricted-properties': [
        'error',
        ...NETWORK_PROPERTIES.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...MISSING_IN_HERMES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo)', message: 'src/lib runs without React, React Native and Expo.' },
          ],
        },
      ],
    },
  },
]);
