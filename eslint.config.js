import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const outsideProduct = { regex: '(^|/)(dev|test)/', message: 'The product ships without these.' };
const firebase = { regex: '^@?firebase', message: 'Only services and handlers touch Firebase.' };
const serverOnly = {
  regex: '^@tallydoor/functions(?!/(domain|localization)/)',
  message: 'The app shares only the domain and its texts with the server.',
};
const layers = (...names) => ({
  regex: `^\\.{1,2}/(.*/)?(${names.join('|')})/`,
  message: 'Imports go one way: screens → hooks → services.',
});

const forbidImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [outsideProduct, ...patterns] }] },
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.local', 'test-results']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-console': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['functions/**', 'dev/**', 'test/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.vitest } } },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['dev/**', 'test/**'], rules: { 'no-console': 'off' } },

  forbidImports(['index.js', 'App.jsx', 'app.config.js'], serverOnly),
  forbidImports(['navigation/**'], firebase, serverOnly, layers('services')),
  forbidImports(['screens/**'], firebase, serverOnly, layers('services', 'redux')),
  forbidImports(['components/**'], firebase, serverOnly, layers('screens', 'services', 'redux')),
  forbidImports(['hooks/**'], firebase, serverOnly, layers('screens', 'components')),
  forbidImports(['services/**'], serverOnly, layers('screens', 'components', 'hooks', 'redux')),
  forbidImports(
    ['{constants,localization,redux,utils}/**'],
    firebase,
    serverOnly,
    layers('screens', 'components', 'hooks', 'services'),
  ),
  forbidImports(['functions/**']),
  forbidImports(['functions/domain/**'], firebase, {
    regex: '^node:',
    message: 'The domain is pure, and runs on phones too.',
  }),
  {
    files: ['functions/domain/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: 'functions/domain', from: 'functions', except: ['domain'] }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The time is handed in.' },
      ],
    },
  },
]);
