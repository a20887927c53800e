const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  testIgnore: '**/screenshots/**',
  globalSetup: require.resolve('./e2e/support/buildPrograms'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Far from the home's zone, so that a time formatted in the phone's zone fails its test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
