import { openTab, signIn } from './support/navigation';
import { addReadings } from './support/readings';
import { expect, test } from './support/test';

/** Waits until the query cache on disk holds `text`. Its writes are throttled. */
function waitForStoredCache(page, text) {
  return page.waitForFunction((expected) => localStorage.getItem('voltine.queryCache')?.includes(expected), text);
}

test('a cold start in airplane mode shows the cached chart with its "last updated" time', async ({
  page,
  context,
  server,
  account,
}) => {
  await addReadings(server, account, [{ start: '2027-01-15T12:00:00+01:00', kWh: 4 }]);
  await signIn(page, account);
  await openTab(page, 'Consumption');
  await page.getByRole('radio', { name: 'Day' }).click();
  await waitForStoredCache(page, '"kind":"week"');

  await context.setOffline(true);
  await page.goto('/');
  await openTab(page, 'Consumption');
  await page.getByRole('radio', { name: 'Day' }).click();

  await expect(page.getByRole('button', { name: 'Fri 15, 4.00 kWh, €1.00' })).toBeVisible();
  await expect(page.getByText(/You're offline · last updated 18:4\d/).last()).toBeVisible();
});

test('the cached Dashboard renders before any request finishes', async ({ page, server, account }) => {
  await addReadings(server, account, [{ start: '2027-01-17T12:00:00+01:00', kWh: 4 }]);
  await signIn(page, account);
  await waitForStoredCache(page, '"monthToDate"');
  // A route that is neither fulfilled nor continued stays pending.
  await page.route(`${server.apiUrl}/**`, () => {});

  await page.goto('/');

  await expect(page.getByText('4.0 kWh · €1.00')).toBeVisible();
});

test('a save is blocked offline', async ({ page, context, account }) => {
  await signIn(page, account);
  await page.getByRole('button', { name: 'Set a monthly budget' }).click();
  await page.getByRole('textbox', { name: 'Monthly budget' }).fill('150');
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  // One text is the banner's and the other is the toast's.
  await expect(page.getByText("You're offline", { exact: true }).filter({ visible: true })).toHaveCount(2);
  expect(await account.api.get('/budget-settings')).toMatchObject({ monthlyBudgetEur: null });
});

test('readings that arrived while offline appear on reconnection', async ({ page, context, server, account }) => {
  await signIn(page, account);
  await page.getByText('Link your meter to see consumption').waitFor();
  await context.setOffline(true);
  await page.getByText(/last updated/).waitFor();
  await addReadings(server, account, [{ start: '2027-01-17T12:00:00+01:00', kWh: 4 }]);

  await context.setOffline(false);

  await expect(page.getByText('4.0 kWh · €1.00')).toBeVisible();
});
