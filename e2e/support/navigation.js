/** Steps that many journeys share. */

/** Opens the app and signs in through its form. Resolves once the tabs are visible. */
export async function signIn(page, { email, password }) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();
}

/** Opens the bottom tab with the given name. */
export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}
