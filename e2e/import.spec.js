import { buildMeterFile, chooseFiles } from './support/meter';
import { openTab, signIn } from './support/navigation';
import { expect, test } from './support/test';

const FIRST_WEEK = buildMeterFile({ firstDate: '2024-02-05', dayCount: 7 });
const SECOND_WEEK = buildMeterFile({ firstDate: '2024-02-12', dayCount: 7 });

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Consumption');
  await page.getByRole('button', { name: 'Import a file' }).click();
});

test('several files add up to the exact cost of their month', async ({ page }) => {
  await chooseFiles(page, [FIRST_WEEK, SECOND_WEEK]);
  await expect(page.getByText('2 of 2 files imported')).toBeVisible();

  await page.getByRole('button', { name: 'See my consumption' }).click();

  // 14 days of 16 kWh at €0.25 and 8 kWh at €0.17.
  await expect(page.getByLabel('Energy, 336.00 kWh, €75.04')).toBeVisible();
});

test('a file that is not a meter file gets a message', async ({ page }) => {
  await chooseFiles(page, [{ name: 'contacts.csv', mimeType: 'text/csv', buffer: Buffer.from('name;town\nA;Nantes') }]);

  await expect(page.getByText("This isn't a consumption file from Enedis or EDF.")).toBeVisible();
});

test('a file of another meter is imported after a confirmation', async ({ page }) => {
  const otherMeterFile = buildMeterFile({ firstDate: '2024-02-12', dayCount: 7, meterRef: '99999999999999' });
  await chooseFiles(page, [FIRST_WEEK, otherMeterFile]);

  await page.getByRole('button', { name: 'Import anyway' }).click();

  await expect(page.getByText('2 of 2 files imported')).toBeVisible();
});

test('imported readings can be removed for a date range', async ({ page }) => {
  await chooseFiles(page, [FIRST_WEEK]);
  await page.getByRole('button', { name: 'Remove 5–11 Feb 2024' }).click();
  await page.getByLabel('First day').fill('2024-02-09');

  await page.getByRole('button', { name: 'Remove readings' }).click();

  await expect(page.getByText('5–8 Feb 2024')).toBeVisible();
});
