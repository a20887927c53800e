/** Drives the app by the keys of its texts, so that one script serves both languages. */
import path from 'node:path';

import { expect } from '@playwright/test';

import { i18n } from '../../../src/locales/i18n';
import { SCREENSHOT_DIRECTORY } from '../../support/paths';
import { captureVariants } from './captureVariants';

function trackPendingRequests(page) {
  const requests = new Set();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) requests.clear();
    requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

/** Returns the steps of a screenshot script. Of several matches, a step uses the last, which is the topmost. */
export function createAppDriver(page, language) {
  const translateKey = i18n.getFixedT(language);
  const pendingRequests = trackPendingRequests(page);
  const getControl = (role, name) => page.getByRole(role, { name }).last();
  const pressButton = (key, values) => getControl('button', translateKey(key, values)).click();
  const capturePage = (name) => captureVariants(page, path.join(SCREENSHOT_DIRECTORY, language, name));

  async function waitForContent() {
    await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
    await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
    await expect.poll(() => pendingRequests.size, { intervals: [20] }).toBe(0);
  }

  async function captureScreen(name) {
    await waitForContent();
    await capturePage(name);
  }

  return {
    translateKey,
    getControl,
    pressButton,
    waitForContent,
    captureScreen,
    openTab: (name) => getControl('tab', translateKey(`tabs.${name}`)).click(),
    selectOption: (key) => getControl('radio', translateKey(key)).click(),
    fillField: (key, text) => page.getByLabel(translateKey(key), { exact: true }).last().fill(text),
    waitForText: (key, values) => page.getByText(translateKey(key, values)).filter({ visible: true }).last().waitFor(),

    /** Makes every later page load start signed in to `account`, with an empty cache. */
    async restoreSession({ api, token }) {
      const { id: userId } = await api.patch('/me', { locale: language });
      await page.addInitScript((session) => {
        localStorage.clear();
        localStorage.setItem('voltine.session', session);
      }, JSON.stringify({ token, userId }));
    },

    async selectBar(index) {
      await waitForContent();
      await page.getByTestId('chart-plot').getByRole('button').nth(index).click();
    },

    async captureSkeleton(name) {
      await getControl('progressbar', translateKey('states.loading')).waitFor();
      await capturePage(name);
    },

    async captureSheet(name) {
      // A trial click waits until the sheet has stopped moving.
      await getControl('button', translateKey('actions.close')).click({ trial: true });
      await captureScreen(name);
    },
  };
}
