/** The journeys' `test`, with a driver for screenshot scripts. */
import { expect, test as journeyTest } from '../../support/test';
import { createAppDriver } from './appDriver';

// Chromium logs each failed request, and expo-notifications warns in every browser.
const THIRD_PARTY_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection to|\[expo-notifications\])/;

/** Adds the fixture `app`, in the language that names the project. A console warning or error fails the test. */
export const test = journeyTest.extend({
  app: async ({ page }, provideFixture, testInfo) => {
    const messages = [];
    page.on('console', (message) => ['warning', 'error'].includes(message.type()) && messages.push(message.text()));
    await provideFixture(createAppDriver(page, testInfo.project.name));
    expect([...new Set(messages)].filter((text) => !THIRD_PARTY_MESSAGE_PATTERN.test(text))).toEqual([]);
  },
});
