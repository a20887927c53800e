/** Playwright's `test`, with a dev server per test and the app installed in the page. */
import fs from 'node:fs';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { connectAccount, createAccount } from './accounts';
import { START_TIME, startDevServer } from './devServer';
import { BUNDLE_DIRECTORY } from './paths';

// Nothing listens here: the bundle is read from disk, so the app also starts offline, as on a phone.
const APP_URL = 'http://localhost:8081';

function fulfillFromBundle(route) {
  const filePath = path.join(BUNDLE_DIRECTORY, decodeURIComponent(new URL(route.request().url()).pathname));
  const isFile = fs.statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return route.fulfill({ path: isFile ? filePath : path.join(BUNDLE_DIRECTORY, 'index.html') });
}

/** Adds the fixtures `server`, `account` (onboarded, empty) and `demoAccount`. An uncaught page error fails the test. */
export const test = baseTest.extend({
  baseURL: APP_URL,

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provideFixture) => {
    const server = await startDevServer();
    await provideFixture(server);
    await server.stop();
  },

  account: async ({ server }, provideFixture) => provideFixture(await createAccount(server)),

  demoAccount: async ({ server }, provideFixture) =>
    provideFixture(await connectAccount(server, await server.control.get('/demo-credentials'))),

  context: async ({ server, context }, provideFixture) => {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await context.grantPermissions(['local-network-access']);
    await context.route(`${APP_URL}/**`, fulfillFromBundle);
    await context.addInitScript((apiUrl) => (globalThis.testApiUrl = apiUrl), server.apiUrl);
    await context.clock.setSystemTime(new Date(START_TIME));
    await provideFixture(context);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
