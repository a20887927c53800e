/** Renders each SVG file of assets/ to a PNG file of the same name and size. */
const fs = require('node:fs');
const { chromium } = require('@playwright/test');

const { findChromium } = require('../e2e/support/chromium');

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const fileName of fs.readdirSync('assets').filter((name) => name.endsWith('.svg'))) {
    await page.setContent(fs.readFileSync(`assets/${fileName}`, 'utf8'));
    await page.locator('svg').screenshot({ path: `assets/${fileName.replace('.svg', '.png')}`, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
