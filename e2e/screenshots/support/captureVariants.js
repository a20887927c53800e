/** Captures the page's current state in both colour schemes and both sizes. */
import { expect } from '@playwright/test';

import { listPageDefects } from './listPageDefects';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Charts measure themselves after a layout and are drawn in the next one. */
async function waitForLayout(page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

/** Returns the height of the content that the topmost scroll view hides. */
function measureHiddenHeight() {
  const elements = document.elementsFromPoint(innerWidth / 2, innerHeight * 0.6);
  const scrollView = elements.find((element) => getComputedStyle(element).overflowY === 'auto');
  return scrollView?.contains(elements[0]) ? scrollView.scrollHeight - scrollView.clientHeight : 0;
}

/** Writes `<pathPrefix>.<width>-<scheme>.png`, and `<pathPrefix>.320-whole.png` for content that scrolls. */
export async function captureVariants(page, pathPrefix) {
  async function saveScreenshot(variantName) {
    await waitForLayout(page);
    await page.screenshot({ path: `${pathPrefix}.${variantName}.png`, animations: 'disabled' });
  }

  async function captureViewport(viewport, colorSchemes) {
    await page.setViewportSize(viewport);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(`${viewport.width}-${colorScheme}`);
    }
    expect.soft(await page.evaluate(listPageDefects), `${pathPrefix}.${viewport.width}`).toEqual([]);
  }

  await captureViewport(REGULAR_VIEWPORT, ['light', 'dark']);
  await captureViewport(SMALL_VIEWPORT, ['dark', 'light']);
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  if (hiddenHeight > 0) {
    await page.setViewportSize({ ...SMALL_VIEWPORT, height: SMALL_VIEWPORT.height + hiddenHeight });
    await saveScreenshot(`${SMALL_VIEWPORT.width}-whole`);
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
}
