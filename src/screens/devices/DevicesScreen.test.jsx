import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { FEATURES } from '@/testing/fixtures/account';
import { buildDevice, THERMOSTAT, WATER_HEATER } from '@/testing/fixtures/devices';
import { pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp, setOnline } from '@/testing/renderApp';

const COMMAND_PATH = '/devices/:id/command';
const RUNNING_WATER_HEATER = { ...WATER_HEATER, state: { on: true } };

const findTankSwitch = (state) => screen.findByRole('switch', { name: 'Hot water tank', ...state });

test.each([
  ['thermostat', THERMOSTAT, 'Name, 19°, Online · room 18.4 °C'],
  ['radiator', { state: { on: true, mode: 'eco' } }, 'Name, Online · eco'],
  ['water_heater', {}, 'Name, Online · off'],
  ['ev_charger', { state: { on: false, pluggedIn: true, chargePct: 64 } }, 'Name, Online · 64%'],
  ['solar', { state: { powerW: 1900 } }, 'Name, 1.9 kW, Online · 4.2 kWh today'],
  ['battery', { state: { on: false, chargePct: 58, powerW: 400 } }, 'Name, 58%, Online · supplying'],
  ['other', { state: { on: true, powerW: 60 } }, 'Name, Online · 60 W'],
])('words the state of a device of type %s', async (type, overrides, expected) => {
  mockRoute('get', '/devices', { items: [buildDevice({ ...overrides, id: type, type, name: 'Name' })] });

  await renderApp({ path: 'devices' });

  expect(await screen.findByLabelText(expected)).toBeVisible();
});

test('shows a command as pending until the device acknowledges it', async () => {
  let acknowledgeCommand;
  const acknowledgement = new Promise((resolve) => (acknowledgeCommand = resolve));
  mockRoute('post', COMMAND_PATH, () => acknowledgement);
  const { user } = await renderApp({ path: 'devices' });

  await user.press(await findTankSwitch());

  expect(screen.getByText('Sending…')).toBeVisible();
  expect(await findTankSwitch()).toBeChecked();
  acknowledgeCommand(RUNNING_WATER_HEATER);
  expect(await screen.findByText('Online · on')).toBeVisible();
});

test('reverts the switch when the command is not confirmed', async () => {
  mockError('post', COMMAND_PATH, 504, 'command_not_confirmed');
  const { user } = await renderApp({ path: 'devices' });

  await user.press(await findTankSwitch());

  expect(await screen.findByText('Command not confirmed')).toBeOnTheScreen();
  expect(await findTankSwitch({ checked: false })).toBeVisible();
});

test('repeats the command on "Try again"', async () => {
  const requests = mockRoute('post', COMMAND_PATH, () =>
    requests.length === 1
      ? HttpResponse.json({ code: 'command_not_confirmed' }, { status: 504 })
      : RUNNING_WATER_HEATER,
  );
  const { user } = await renderApp({ path: 'devices' });
  await user.press(await findTankSwitch());

  await pressButton('Try again');

  await screen.findByText('Online · on');
  expect(requests.map(({ body }) => body)).toEqual([{ action: 'on' }, { action: 'on' }]);
});

test('disables the switch of an unreachable device', async () => {
  mockRoute('get', '/devices', { items: [{ ...WATER_HEATER, online: false }] });

  await renderApp({ path: 'devices' });

  expect(await findTankSwitch()).toBeDisabled();
  expect(screen.getByText('Device unreachable')).toBeVisible();
});

test('disables the switch while the phone is offline', async () => {
  await renderApp({ path: 'devices' });
  await findTankSwitch();

  setOnline(false);

  expect(await findTankSwitch()).toBeDisabled();
  expect(screen.getByLabelText("Hot water tank, You're offline")).toBeVisible();
});

test('offers to add the first device', async () => {
  mockRoute('get', '/devices', { items: [] });

  await renderApp({ path: 'devices' });

  expect(await screen.findByText('No devices yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add device' })).toBeVisible();
});

test('explains a server without a broker', async () => {
  mockRoute('get', '/features', { ...FEATURES, devices: false });

  await renderApp({ path: 'devices' });

  expect(await screen.findByText("Devices aren't available")).toBeVisible();
});

test('offers a retry when the list cannot be loaded', async () => {
  const requests = mockError('get', '/devices', 503, 'service_unavailable');
  await renderApp({ path: 'devices' });

  await pressButton('Try again');

  await waitFor(() => expect(requests).toHaveLength(2));
});
