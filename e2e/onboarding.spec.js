import { CREDENTIALS } from './support/accounts';
import { openTab, submitCredentials } from './support/navigation';
import { expect, test } from './support/test';

async function signUp(page) {
  await page.goto('/');
  await submitCredentials(page, 'Create account', CREDENTIALS);
}

async function submitHomeStep(page) {
  await page.getByLabel('Surface').fill('96');
  await page.getByLabel('Postcode').fill('44300');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('heading', { name: 'What do you pay?' }).waitFor();
}

test('acceptance 1: onboarding without a meter leads to the link prompt and to "No readings yet"', async ({ page }) => {
  await signUp(page);
  await submitHomeStep(page);
  await page.getByLabel('Price per kWh').fill('0,2016');
  await page.getByLabel('Standing charge').fill('15,50');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByText('Link your meter to see consumption')).toBeVisible();
  await openTab(page, 'Consumption');
  await expect(page.getByText('No readings yet')).toBeVisible();
});

test('onboarding resumes at the unfinished step after a restart', async ({ page }) => {
  await signUp(page);
  await submitHomeStep(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'What do you pay?' })).toBeVisible();
});

test('the postcode is prefilled without a network', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.111, longitude: -1.68 });
  await signUp(page);
  await page.getByLabel('Postcode').waitFor();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByLabel('Postcode')).toHaveValue('35000');
});
