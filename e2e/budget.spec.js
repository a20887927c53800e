import { FAKE_PUSH_TOKEN } from '../dev/fakes/pushGateway';
import { signIn } from './support/navigation';
import { addReadings } from './support/readings';
import { expect, test } from './support/test';

const listPushes = (server) => server.control.get(`/pushes?token=${FAKE_PUSH_TOKEN}`);
const listAlerts = async (account) => (await account.api.get('/alerts')).items;

async function submitLimit(page, label, text) {
  await page.getByRole('button', { name: 'Set a monthly budget' }).click();
  await page.getByRole('textbox', { name: label }).fill(text);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

/** Saves a first limit, which enables its alert, and waits until the phone is registered for pushes. */
async function enableAlert(page, label, text) {
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/me/push-token') && response.request().method() === 'PUT',
  );
  await submitLimit(page, label, text);
  await registration;
}

test('acceptance 3: going from €79 to €81 of a €100 budget gives one alert and one push', async ({
  page,
  server,
  account,
}) => {
  // 316 kWh at €0.25.
  await addReadings(
    server,
    account,
    [10, 11, 12, 13].map((day) => ({ start: `2027-01-${day}T12:00:00+01:00`, kWh: 79 })),
  );
  await signIn(page, account);
  await enableAlert(page, 'Monthly budget', '100');
  await expect(page.getByText('79% of €100')).toBeVisible();
  expect(await listAlerts(account)).toEqual([]);

  await addReadings(server, account, [{ start: '2027-01-17T12:00:00+01:00', kWh: 8 }]);

  await expect(page.getByRole('button', { name: '80% of your January budget used' })).toContainText(
    '324 kWh · €81.00 of €100',
  );
  expect(await listAlerts(account)).toMatchObject([{ kind: 'budget_80', periodKey: '2027-01' }]);
  await expect.poll(() => listPushes(server)).toMatchObject([{ data: { body: { kind: 'budget_80' } } }]);
});

test('acceptance 4: reaching 10.5 and then 12 kWh gives one threshold alert', async ({ page, server, account }) => {
  await signIn(page, account);
  await enableAlert(page, 'Daily threshold', '10');
  const alertCards = page.getByRole('button', { name: 'Over your threshold today' });

  await addReadings(server, account, [{ start: '2027-01-17T10:00:00+01:00', kWh: 10.5 }]);
  await expect(alertCards).toContainText('10.5 kWh');
  await addReadings(server, account, [{ start: '2027-01-17T11:00:00+01:00', kWh: 1.5 }]);

  await expect(alertCards).toContainText('12.0 kWh · €3.00');
  expect(await listAlerts(account)).toMatchObject([{ kind: 'threshold', periodKey: '2027-01-17' }]);
});

test('acceptance 5: a budget of 0 is rejected with a range message', async ({ page, account }) => {
  await signIn(page, account);

  await submitLimit(page, 'Monthly budget', '0');

  await expect(page.getByText('Enter a budget from €1 to €10,000.')).toBeVisible();
  expect(await account.api.get('/budget-settings')).toMatchObject({ monthlyBudgetEur: null });
});

test("tapping the server's push opens the day of the alert", async ({ page, server, account }) => {
  await signIn(page, account);
  await enableAlert(page, 'Daily threshold', '10');
  await addReadings(server, account, [
    { start: '2027-01-16T10:00:00+01:00', kWh: 11 },
    { start: '2027-01-17T10:00:00+01:00', kWh: 1 },
  ]);
  await expect.poll(() => listPushes(server)).toHaveLength(1);
  const [push] = await listPushes(server);

  await page.evaluate((data) => globalThis.fakePushGateway.tapPush(data), push.data.body);

  await expect(page.getByLabel('Energy, 11.00 kWh, €2.75')).toBeVisible();
});
