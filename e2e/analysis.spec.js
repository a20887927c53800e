import { addConstantLoad, DECEMBER_LOAD } from './support/constantLoad';
import { openTab, signIn } from './support/navigation';
import { expect, test } from './support/test';

async function openAnalysis(page, account) {
  await signIn(page, account);
  await openTab(page, 'Analysis');
}

test.beforeEach(({ server, account }) => addConstantLoad(server, account, DECEMBER_LOAD));

test('acceptance 10: a group of 12 homes is too small to compare', async ({ page, server, account }) => {
  await server.control.post('/peers', { homeId: account.homeId, count: 12 });

  await openAnalysis(page, account);

  await expect(page.getByText('Not enough similar homes yet')).toBeVisible();
});

test('a group of 20 homes gives the median and the percentile', async ({ page, server, account }) => {
  // The peers used 300, 320, … 680 kWh, so 16 of them used more than 372 kWh.
  await server.control.post('/peers', { homeId: account.homeId, count: 20 });

  await openAnalysis(page, account);

  await expect(page.getByRole('heading', { name: 'Lower than 80% of similar homes' })).toBeVisible();
  await expect(page.getByText('Median · 490 kWh')).toBeVisible();
});

test('another month shows its cost by band', async ({ page, server, account }) => {
  await addConstantLoad(server, account, { firstDate: '2026-11-01', dayCount: 30, kWh: 1 });
  await openAnalysis(page, account);

  await page.getByRole('button', { name: 'December 2026, choose another month' }).click();
  await page.getByRole('radio', { name: 'November 2026' }).click();

  await expect(page.getByRole('group', { name: 'Peak, €120.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Off-peak, €40.80' })).toBeVisible();
});

test('entering another tariff prices the same readings with it', async ({ page, account }) => {
  await openAnalysis(page, account);

  await page.getByRole('button', { name: 'Would another tariff cost less?' }).click();
  await page.getByLabel('Price per kWh').fill('0.20');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('img', { name: 'Base rate, €74.40' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'The other tariff would have saved you €8.68' })).toBeVisible();
});
