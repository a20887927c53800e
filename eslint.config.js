const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const declareGlobals = (names) => ({ globals: Object.fromEntries(names.map((name) => [name, 'readonly'])) });

const TEST_FILES = ['**/*.test.{js,jsx}', 'src/testing/**'];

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
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['**/dev', '**/dev/**', '**/testing/**'], message: 'Product code imports no stand-in.' }],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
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
