const { defineConfig } = require('@playwright/test');

const journeyConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...journeyConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screenshots',
  // One test captures a dozen states.
  timeout: 300_000,
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'fr', use: { locale: 'fr-FR' } },
  ],
});
