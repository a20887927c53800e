import { connectGateway, findDevice, getDeviceCard, openDevice } from './support/devices';
import { openTab, signIn } from './support/navigation';
import { expect, test } from './support/test';

const COMMAND_TIMEOUT_MS = 10_000;

const getTankSwitch = (page) => page.getByRole('switch', { name: 'Hot water tank' });

test('acceptance 6: a setpoint of 20.5 °C reaches the gateway and is confirmed', async ({
  page,
  server,
  demoAccount,
}) => {
  const { id } = await findDevice(demoAccount, 'Living room');
  await demoAccount.api.post(`/devices/${id}/command`, { action: 'setpoint', setpointC: 20 });
  const earlierCommands = await server.control.get(`/devices/${id}/commands`);
  await signIn(page, demoAccount);
  await openDevice(page, 'Living room');

  await page.getByRole('button', { name: 'Increase temperature' }).click();

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await expect(page.getByText('20.5°', { exact: true }).last()).toBeVisible();
  const commands = await server.control.get(`/devices/${id}/commands`);
  expect(commands.slice(earlierCommands.length)).toEqual([{ action: 'setpoint', setpointC: 20.5 }]);
  expect(await findDevice(demoAccount, 'Living room')).toMatchObject({ state: { setpointC: 20.5 } });
});

test('acceptance 7: an unacknowledged toggle reverts with "Command not confirmed"', async ({
  page,
  server,
  demoAccount,
}) => {
  const { id } = await findDevice(demoAccount, 'Hot water tank');
  await server.control.patch(`/devices/${id}`, { silent: true });
  await signIn(page, demoAccount);
  await openTab(page, 'Devices');

  const startMs = performance.now();
  await getTankSwitch(page).click();
  await expect(getTankSwitch(page)).toBeChecked();
  await expect(page.getByText('Command not confirmed')).toBeVisible();
  await expect(getTankSwitch(page)).not.toBeChecked();
  // A lower bound holds on a machine of any speed.
  expect(performance.now() - startMs).toBeGreaterThanOrEqual(COMMAND_TIMEOUT_MS);
});

test('acceptance 11: airplane mode shows the cached chart and disables device controls', async ({
  page,
  context,
  demoAccount,
}) => {
  const bar = page.getByRole('button', { name: /^Fri 15, [\d.]+\skWh/ });
  await signIn(page, demoAccount);
  await openTab(page, 'Consumption');
  await page.getByRole('radio', { name: 'Day' }).click();
  await bar.waitFor();
  await openTab(page, 'Devices');
  await expect(getTankSwitch(page)).toBeEnabled();

  await context.setOffline(true);

  await expect(getTankSwitch(page)).toBeDisabled();
  await expect(getDeviceCard(page, 'Hot water tank')).toContainText("You're offline");
  await openTab(page, 'Consumption');
  await expect(bar).toBeVisible();
  await expect(page.getByTestId('screen-scroll-view').filter({ has: bar })).toContainText(/last updated 18:4\d/);
});

test("the Dashboard's quick toggle switches a device", async ({ page, server, demoAccount }) => {
  const { id } = await findDevice(demoAccount, 'Hot water tank');
  await signIn(page, demoAccount);

  await getTankSwitch(page).click();

  await expect(getDeviceCard(page, 'Hot water tank')).toHaveAccessibleName(/, On\b/);
  expect(await server.control.get(`/devices/${id}/commands`)).toEqual([{ action: 'on' }]);
});

test('a change made on the device appears without a refresh', async ({ page, server, demoAccount }) => {
  const { id } = await findDevice(demoAccount, 'Hot water tank');
  await signIn(page, demoAccount);
  await expect(getTankSwitch(page)).not.toBeChecked();

  await server.control.patch(`/devices/${id}`, { state: { on: true } });

  await expect(getTankSwitch(page)).toBeChecked();
});

test('a new home connects a gateway and adds its first device', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Devices');
  await page.getByRole('button', { name: 'Add device' }).click();
  await connectGateway(page, 'Shelly');
  await page.getByRole('radio', { name: 'Towel rail' }).click();

  await page.getByRole('button', { name: 'Add this device' }).click();

  await expect(getDeviceCard(page, 'Towel rail')).toContainText('Online');
});

test('removing a device returns to the list without it', async ({ page, demoAccount }) => {
  await signIn(page, demoAccount);
  await openDevice(page, 'Bedroom radiator');
  await page.getByRole('button', { name: 'Device settings' }).click();
  await page.getByRole('button', { name: 'Remove device' }).click();

  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(getDeviceCard(page, 'Living room')).toBeVisible();
  await expect(getDeviceCard(page, 'Bedroom radiator')).toBeHidden();
});
