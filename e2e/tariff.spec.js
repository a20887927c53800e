import { TARIFF } from './support/accounts';
import { openTab, signIn } from './support/navigation';
import { expect, test } from './support/test';

const getVersionRows = (page) => page.getByRole('button', { name: /^From \d/ });

async function pressTariffButton(page, account, name) {
  await signIn(page, account);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Tariff/ }).click();
  await page.getByRole('button', { name }).click();
}

test('a new price from a date keeps the earlier version', async ({ page, account }) => {
  await pressTariffButton(page, account, 'Edit tariff');

  await page.getByLabel('Start date').fill('2027-01-10');
  await page.getByLabel('Peak rate', { exact: true }).fill('0,27');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getVersionRows(page)).toHaveText([/10 Jan 2027.*Current.*€0\.2700/, /1 Jan 2020.*€0\.2500/]);
});

test('a correction replaces the current version', async ({ page, account }) => {
  await pressTariffButton(page, account, 'Edit tariff');

  await page.getByRole('radio', { name: 'A correction' }).click();
  await page.getByLabel('Peak rate', { exact: true }).fill('0.27');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getVersionRows(page)).toHaveText([/1 Jan 2020.*€0\.2700/]);
});

test('a seasonal window is stored to the minute', async ({ page, account }) => {
  await pressTariffButton(page, account, 'Edit tariff');
  await page.getByRole('button', { name: 'Add another window' }).click();
  await page.getByRole('button', { name: 'Vary by season or day' }).click();
  const secondWindow = page.getByRole('group', { name: 'Window 2' });

  await secondWindow.getByLabel('From').fill('11:34');
  await secondWindow.getByRole('radio', { name: 'Summer' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByText('Tariff saved').waitFor();
  const { offpeakWindows } = await account.api.get('/tariff');
  expect(offpeakWindows[1]).toEqual({ start: '11:34', end: '14:00', season: 'summer' });
});

test('deleting the current version puts the previous one back in force', async ({ page, account }) => {
  await account.api.put('/tariff', { ...TARIFF, peakRate: 0.3, validFrom: '2026-08-01' });
  await pressTariffButton(page, account, 'From 1 Aug 2026');

  await page.getByRole('button', { name: 'Delete this price' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getVersionRows(page)).toHaveText([/1 Jan 2020.*Current/]);
});
