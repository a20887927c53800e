import { openTab, signIn } from './support/navigation';
import { addReadings } from './support/readings';
import { expect, test } from './support/test';

const READINGS = [
  { start: '2026-10-25T02:00:00+02:00', kWh: 1 },
  { start: '2026-10-25T02:00:00+01:00', kWh: 3 },
  { start: '2027-01-15T03:00:00+01:00', kWh: 10 },
  { start: '2027-01-15T12:00:00+01:00', kWh: 4 },
  { start: '2027-01-16T12:00:00+01:00', kWh: 6 },
];

const getPeriodButton = (page, name) => page.getByRole('button', { name: `${name}, choose another date` });

test.beforeEach(async ({ page, server, account }) => {
  await addReadings(server, account, READINGS);
  await signIn(page, account);
  await openTab(page, 'Consumption');
});

test('a swipe to the right shows the previous day', async ({ page }) => {
  const { x, y } = await page.getByText('Tap a bar for its details').boundingBox();

  await page.mouse.move(x + 20, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 100, { steps: 10 });
  await page.mouse.up();

  await expect(getPeriodButton(page, 'Friday 15 Jan')).toBeVisible();
  await expect(page.getByLabel('Energy, 14.00 kWh, €2.70')).toBeVisible();
});

test('a week adds up its days', async ({ page }) => {
  await page.getByRole('radio', { name: 'Day' }).click();

  await expect(page.getByLabel('Energy, 20.00 kWh, €4.20')).toBeVisible();
});

test('a month opens by day from its bar', async ({ page }) => {
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('button', { name: 'January 2027, 20.00 kWh' }).click();

  await page.getByRole('button', { name: 'Jan · 20.00 kWh' }).click();

  await expect(getPeriodButton(page, 'January 2027')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Fri 15, 14.00 kWh, €2.70' })).toBeVisible();
});

test('the day on which summer time ends has 25 bars', async ({ page }) => {
  await getPeriodButton(page, 'Yesterday').click();

  await page.getByLabel('Or pick a day').fill('2026-10-25');

  await expect(page.getByRole('button', { name: '02:00 (winter time), 3.00 kWh' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^\d\d:00/ })).toHaveCount(25);
});
