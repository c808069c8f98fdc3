const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Top to bottom. A layer imports only those after it. */
const LAYERS = ['app', 'components', 'theme', 'store', 'services', 'database', 'device', 'domain'];
const FREE_OF_REACT = ['services', 'database', 'domain'];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'sendBeacon'];
const OFFLINE = 'Unstow makes no network calls.';

const NOT_ON_HERMES = [
  ...['toSorted', 'throwIfAborted', 'fromAsync'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
].map((rule) => ({ ...rule, message: 'Chromium has this, but the phone does not.' }));

const filesOf = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);

module.exports = defineConfig([
  { ignores: ['android', 'dist', '**/.cache', '**/.expo', 'test-results', 'playwright-report'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['index.ts', ...filesOf(LAYERS)],
    rules: {
      'no-restricted-globals': ['error', ...NETWORK.map((name) => ({ name, message: OFFLINE }))],
      'no-restricted-properties': [
        'error',
        ...NETWORK.map((property) => ({ property, message: OFFLINE })),
        ...NOT_ON_HERMES,
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'index.ts', from: ['dev', 'test'] },
            ...LAYERS.map((layer, depth) => ({
              target: layer,
              from: ['dev', 'test', 'node_modules/expo/fetch.js', ...LAYERS.slice(0, depth)],
            })),
          ],
        },
      ],
      'import/no-nodejs-modules': 'error',
    },
  },
  {
    files: filesOf(FREE_OF_REACT),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
]);
