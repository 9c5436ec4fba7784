import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const SOURCE = './chart-book-app/src';
const LAYERS = ['music', 'constants', 'utils', 'services', 'stores', 'components', 'screens'];
const MUSIC_LAYERS = ['theory', 'chart', 'band', 'sound', 'formats'];

/** Each folder may import only from those listed before it. */
const oneWay = (parent, folders) =>
  folders.slice(0, -1).map((folder, index) => ({
    target: `${parent}/${folder}`,
    from: folders.slice(index + 1).map((later) => `${parent}/${later}`),
  }));

// Host globals that React Native or Expo install on Hermes.
const PHONE_GLOBALS = `AbortController AbortSignal DOMException Headers TextDecoder TextEncoder URL
  URLSearchParams cancelAnimationFrame clearInterval clearTimeout console fetch performance
  queueMicrotask requestAnimationFrame setInterval setTimeout structuredClone`.split(/\s+/);
const BROWSER_ONLY_GLOBALS = Object.keys(globals.browser).filter(
  (name) => !PHONE_GLOBALS.includes(name)
);

// Recent built-in methods that are not in every Hermes release.
const UNSUPPORTED_METHODS =
  'toSorted|groupBy|fromAsync|toWellFormed|isWellFormed|union|intersection|difference|isSubsetOf|toBase64|fromBase64';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'chart-book-app/assets/bank/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/first': 'error',
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...oneWay(SOURCE, LAYERS),
            ...oneWay(`${SOURCE}/music`, MUSIC_LAYERS),
            {
              target: [
                SOURCE,
                './chart-book-app/App.js',
                './chart-book-app/index.js',
                './backend/src',
              ],
              from: ['./dev', './e2e', './chart-book-app/test'],
            },
          ],
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['chart-book-app/src/**'],
    ignores: ['chart-book-app/src/services/browser/**'],
    languageOptions: {
      globals: Object.fromEntries(BROWSER_ONLY_GLOBALS.map((name) => [name, 'off'])),
    },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression[callee.property.name=/^(${UNSUPPORTED_METHODS})$/]`,
          message: 'Hermes may not implement this method.',
        },
      ],
    },
  },
  {
    files: ['chart-book-app/src/music/**'],
    rules: {
      'no-restricted-globals': ['error', 'Date', 'performance', 'setTimeout', 'window', 'document'],
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|node:)' }] }],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
    },
  },
  {
    files: ['chart-book-app/src/{components,screens}/**'],
    rules: { 'react/jsx-no-literals': 'error' },
  },
  {
    files: [
      '*.js',
      '**/*.cjs',
      'backend/**',
      'dev/**',
      'e2e/**',
      'chart-book-app/{plugins,scripts,test}/**',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['chart-book-app/test/{phone,fakes}/**'], languageOptions: { globals: globals.jest } },
]);
