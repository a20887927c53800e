const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const declareGlobals = (names) => ({ globals: Object.fromEntries(names.map((name) => [name, 'readonly'])) });

const TEST_FILES = ['**/*.test.{js,jsx}', 'src/testing/**'];
const DEV_IMPORTS = { group: ['**/dev', '**/dev/**'], message: 'src/ must work with dev/ deleted.' };
const TESTING_IMPORTS = { group: ['**/testing/**'], message: 'Product code imports no stand-in.' };

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'coverage/',
    'test-results/',
    'playwright-report/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: { eqeqeq: ['error', 'smart'], 'prefer-const': 'error', 'import/named': 'error' },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Inject a service from dev/index.js instead.' }],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, TESTING_IMPORTS] }],
    },
  },
  {
    files: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
    languageOptions: declareGlobals([
      'jest',
      'describe',
      'test',
      'expect',
      'beforeAll',
      'beforeEach',
      'afterAll',
      'afterEach',
    ]),
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'e2e/**'],
    languageOptions: declareGlobals(['__dirname', 'Buffer']),
  },
]);
