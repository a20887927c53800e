import fs from 'node:fs';

import { openTab, signIn, submitCredentials } from './support/navigation';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'another-password';

async function pressProfileButton(page, account, name) {
  await signIn(page, account);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name }).click();
}

test('acceptance 12: a deleted account is signed out and cannot sign in again', async ({ page, account }) => {
  await pressProfileButton(page, account, 'Delete my account');

  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByRole('heading', { name: 'Know your bill' })).toBeVisible();
  await submitCredentials(page, 'Sign in', account);
  await expect(page.getByText("That e-mail or password isn't right.")).toBeVisible();
});

test("signing out leaves none of the account's data in storage", async ({ page, account }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await pressProfileButton(page, account, 'Sign out');
  await expect.poll(readStorage).toContain(account.email);

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Know your bill' })).toBeVisible();
  expect(await readStorage()).not.toMatch(/example\.com|token/);
});

test('a session ended from another phone leads to Sign in with a reason', async ({ page, account }) => {
  await signIn(page, account);

  await account.api.put('/me/password', { currentPassword: account.password, newPassword: NEW_PASSWORD });

  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

test('a changed password is accepted at the next sign-in', async ({ page, server, account }) => {
  await pressProfileButton(page, account, 'Change password');

  await page.getByLabel('Current password').fill(account.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByText('Password changed').waitFor();
  const { user } = await server.api.post('/auth/login', { email: account.email, password: NEW_PASSWORD });
  expect(user.email).toBe(account.email);
});

test('the e-mailed code resets a forgotten password', async ({ page, server, account }) => {
  const listMail = () => server.control.get(`/mail?recipient=${encodeURIComponent(account.email)}`);
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(account.email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send the code' }).click();
  await expect.poll(listMail).toHaveLength(1);

  await page.getByLabel('Code').fill((await listMail())[0].resetCode);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('the data export is a ZIP file', async ({ page, account }) => {
  await pressProfileButton(page, account, 'Export my data');
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export', exact: true }).click();

  const archivePath = await (await downloadEvent).path();
  expect(fs.readFileSync(archivePath, 'latin1').slice(0, 4)).toBe('PK\x03\x04');
});

test('the chosen language survives a restart', async ({ page, account }) => {
  await pressProfileButton(page, account, 'Language');

  await page.getByRole('radio', { name: 'Français' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Mon logement' })).toBeVisible();
});

test('the chosen language reaches the server', async ({ page, account }) => {
  await pressProfileButton(page, account, 'Language');

  await page.getByRole('radio', { name: 'Français' }).click();

  await expect.poll(() => account.api.get('/me')).toMatchObject({ locale: 'fr' });
});
