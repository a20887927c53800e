const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// ESM-only packages. All except uuid are dependencies of msw.
const ESM_PACKAGES = ['uuid', 'rettime', 'until-async', '@open-draft'];

// Far from the test home's zone, so that a date formatted in the phone's zone fails its test.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  testTimeout: 60_000,
  // Also makes Jest use a worker on a 2-core machine, where one process would otherwise hold every file's modules.
  workerIdleMemoryLimit: '2GB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFiles: ['<rootDir>/src/testing/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/configureTests.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  })),
};
