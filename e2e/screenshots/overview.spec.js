import path from 'node:path';

import { SCREENSHOT_DIRECTORY } from '../support/paths';
import { test } from './support/test';

const SAFE_AREA_INSETS = { top: 18, bottom: 18 };
const OVERVIEW_STYLE = `
  body { margin: 0; display: inline-flex; gap: 16px; }
  img { width: 234px; border-radius: 26px; border: 1px solid #8C968F; }`;

test.use({ deviceScaleFactor: 2 });

test('overview for the README', async ({ app, page, context, demoAccount }, testInfo) => {
  const images = [];
  async function addImage() {
    await app.waitForContent();
    const png = await page.screenshot();
    images.push(`<img src="data:image/png;base64,${png.toString('base64')}">`);
  }
  const devToolsSession = await context.newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await app.restoreSession(demoAccount);

  await page.goto('/');
  await addImage();
  await app.openTab('Consumption');
  await app.selectOption('consumption:granularity.day');
  await app.selectBar(5);
  await addImage();
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openTab('Analysis');
  await addImage();
  await page.emulateMedia({ colorScheme: 'light' });
  await app.openTab('Devices');
  await addImage();
  await page.goto('suggestions');
  await addImage();

  const overviewPage = await context.newPage();
  await overviewPage.setContent(`<!doctype html><style>${OVERVIEW_STYLE}</style>${images.join('')}`);
  const outputPath = path.join(SCREENSHOT_DIRECTORY, testInfo.project.name, 'overview.png');
  await overviewPage.locator('body').screenshot({ path: outputPath, omitBackground: true });
});
