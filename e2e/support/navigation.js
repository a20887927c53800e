/** Steps that many journeys share. */

/** From Welcome, opens the form of `action` ("Sign in" or "Create account") and submits it. */
export async function submitCredentials(page, action, { email, password }) {
  await page.getByRole('button', { name: action }).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: action }).click();
}

/** Opens the app and signs in through its form. Resolves once the tabs are visible. */
export async function signIn(page, credentials) {
  await page.goto('/');
  await submitCredentials(page, 'Sign in', credentials);
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();
}

/** Opens the bottom tab with the given name. */
export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}
