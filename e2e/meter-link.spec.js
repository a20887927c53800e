import { linkMeter, METER_REF, openConsentPage } from './support/meter';
import { openTab, signIn } from './support/navigation';
import { expect, test } from './support/test';

const METER = {
  imported: { intervals: [{ start: '2027-01-16T23:00:00+01:00', kWh: 2 }] },
  activationDate: '2027-01-10',
};

test.beforeEach(async ({ page, server, account }) => {
  await server.control.put(`/meters/${METER_REF}`, METER);
  await signIn(page, account);
  await page.getByRole('button', { name: 'Link my meter' }).click();
});

test('acceptance 2: a synced reading of 2 kWh at 23:00 costs €0.34 in the off-peak band', async ({ page }) => {
  await linkMeter(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Consumption');

  await page.getByRole('button', { name: /^23:00/ }).click();

  await expect(page.getByText('23:00 · 2.00 kWh · €0.34 · Off-peak')).toBeVisible();
});

test('a refused consent leaves the link pending and says why', async ({ page }) => {
  const consentPage = await openConsentPage(page);

  await consentPage.getByRole('button', { name: 'Refuse' }).click();

  await expect(page.getByRole('heading', { name: 'Waiting for your consent' })).toBeVisible();
  await expect(page.getByText('You declined on the Enedis page')).toBeVisible();
});

test('a consent withdrawn at Enedis offers to link again', async ({ page, server }) => {
  await linkMeter(page);
  await page.getByText('All loaded').waitFor();

  await server.control.delete(`/meters/${METER_REF}/consent`);
  await server.control.post(`/meters/${METER_REF}/sync`);

  await expect(page.getByRole('button', { name: 'Link it again' })).toBeVisible();
});

test('unlinking with erasure removes the synced readings', async ({ page }) => {
  await linkMeter(page);
  await page.getByText('Last sync').waitFor();
  await page.getByRole('button', { name: 'Unlink my meter' }).click();

  await page.getByRole('radio', { name: 'Erase my readings' }).click();
  await page.getByRole('button', { name: 'Unlink and erase' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Link your meter to see consumption')).toBeVisible();
});
