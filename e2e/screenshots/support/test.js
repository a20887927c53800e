/** The journeys' `test`, with a driver for screenshot scripts. */
import { expect, test as journeyTest } from '../../support/test';
import { createAppDriver } from './appDriver';

// Chromium logs each failed request, and expo-notifications warns in every browser.
const THIRD_PARTY_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection to|\[expo-notifications\])/;

/**
 * Adds the fixture `app`, in the language that names the project. A console warning or error fails the test, unless it
 * matches the option `expectedConsolePattern`.
 */
export const test = journeyTest.extend({
  expectedConsolePattern: [null, { option: true }],

  app: async ({ page, expectedConsolePattern }, provideFixture, testInfo) => {
    const messages = [];
    page.on('console', (message) => ['warning', 'error'].includes(message.type()) && messages.push(message.text()));
    await provideFixture(createAppDriver(page, testInfo.project.name));
    const isUnexpected = (text) => !THIRD_PARTY_MESSAGE_PATTERN.test(text) && !expectedConsolePattern?.test(text);
    expect([...new Set(messages)].filter(isUnexpected)).toEqual([]);
  },
});
