import { TARIFF } from './support/accounts';
import { findDevice, openDevice } from './support/devices';
import { openTab, signIn } from './support/navigation';
import { expect, test } from './support/test';

const DEVICE_NAME = 'Hot water tank';

const getOpenCard = (page) => page.getByRole('group', { name: DEVICE_NAME });

async function findSuggestion(account) {
  const { items } = await account.api.get('/suggestions');
  return items.find(({ deviceName }) => deviceName === DEVICE_NAME);
}

async function openSuggestions(page, account) {
  await signIn(page, account);
  await openTab(page, 'Devices');
  await page.getByRole('button', { name: /schedule suggestion/ }).click();
}

test('acceptance 9: accepting creates an AI schedule', async ({ page, demoAccount }) => {
  const { deviceId, start, end } = await findSuggestion(demoAccount);
  await openSuggestions(page, demoAccount);

  await getOpenCard(page).getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: `${DEVICE_NAME} Every day` }).click();

  await expect(page.getByText('Every day · suggested by Voltine')).toBeVisible();
  const schedules = await demoAccount.api.get(`/schedules?deviceId=${deviceId}`);
  expect(schedules.items).toMatchObject([{ source: 'ai', start, end }]);
  expect(await findSuggestion(demoAccount)).toMatchObject({ status: 'accepted' });
});

test('the device follows an accepted suggestion', async ({ page, server, demoAccount }) => {
  const { id, deviceId, start } = await findSuggestion(demoAccount);
  await demoAccount.api.post(`/suggestions/${id}/accept`);
  await signIn(page, demoAccount);
  await openDevice(page, DEVICE_NAME);
  await expect(page.getByRole('switch', { name: 'Power' })).not.toBeChecked();

  await server.control.put('/clock', { now: `2027-01-18T${start}:30+01:00` });

  await expect(page.getByRole('switch', { name: 'Power' })).toBeChecked();
  const commands = await server.control.get(`/devices/${deviceId}/commands`);
  expect(commands.at(-1)).toMatchObject({ action: 'on' });
});

test('rejecting dismisses the card without creating a schedule', async ({ page, demoAccount }) => {
  const { deviceId } = await findSuggestion(demoAccount);
  await openSuggestions(page, demoAccount);

  await getOpenCard(page).getByRole('button', { name: 'Reject' }).click();

  await expect(getOpenCard(page)).toBeHidden();
  expect(await demoAccount.api.get(`/schedules?deviceId=${deviceId}`)).toMatchObject({ items: [] });
});

test('the saving is measured from the readings since acceptance', async ({ page, server, demoAccount }) => {
  await demoAccount.api.put('/tariff', { ...TARIFF, validFrom: '2026-11-01' });
  const device = await findDevice(demoAccount, DEVICE_NAME);
  const history = { homeId: demoAccount.homeId, deviceId: device.id };
  await server.control.post('/device-history', { ...history, dayCount: 60, wattHours: { 19: 2000, 20: 2000 } });
  const { id } = await findSuggestion(demoAccount);
  await demoAccount.api.post(`/suggestions/${id}/accept`);
  const offpeakHistory = { dayCount: 10, wattHours: { 4: 2000, 5: 1000 }, backdateAcceptance: true };
  await server.control.post('/device-history', { ...history, ...offpeakHistory });

  await openSuggestions(page, demoAccount);

  // 30 kWh at €0.17 instead of €0.25.
  await expect(page.getByText('€2.40 saved since 7 Jan 2027.')).toBeVisible();
});
