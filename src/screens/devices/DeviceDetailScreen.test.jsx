import { fireEvent, screen } from '@testing-library/react-native';

import { buildDevice, RADIATOR, THERMOSTAT, WATER_HEATER } from '@/testing/fixtures/devices';
import { fillFields, pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

test('sends only the last value of quick stepper taps', async () => {
  const requests = mockRoute('post', '/devices/:id/command', { ...THERMOSTAT, state: { setpointC: 20.5 } });
  await renderApp({ path: 'devices/thermostat' });
  const increaseButton = await screen.findByRole('button', { name: 'Increase temperature' });

  for (let tapCount = 0; tapCount < 3; tapCount++) fireEvent.press(increaseButton);

  await screen.findByText('Confirmed');
  expect(requests.map(({ body }) => body)).toEqual([{ action: 'setpoint', setpointC: 20.5 }]);
});

test("stops the stepper at the device's maximum", async () => {
  mockRoute('get', '/devices', { items: [{ ...THERMOSTAT, state: { setpointC: 30 } }] });

  await renderApp({ path: 'devices/thermostat' });

  expect(await screen.findByRole('button', { name: 'Increase temperature' })).toBeDisabled();
});

test('sends a pilot-wire mode', async () => {
  const requests = mockRoute('post', '/devices/:id/command', { ...RADIATOR, state: { on: true, mode: 'comfort' } });
  const { user } = await renderApp({ path: 'devices/radiator' });

  await user.press(await screen.findByRole('radio', { name: 'Comfort' }));

  await screen.findByText('Confirmed');
  expect(requests[0].body).toEqual({ action: 'mode', mode: 'comfort' });
});

test('gives a read-only device no switch and no schedules', async () => {
  const capabilities = { switch: false, metering: true };
  mockRoute('get', '/devices', {
    items: [buildDevice({ id: 'solar', type: 'solar', name: 'Roof', capabilities, state: { powerW: 0 } })],
  });

  await renderApp({ path: 'devices/solar' });

  await screen.findByText('Energy produced');
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByText('Schedules')).toBeNull();
});

test("shows the month's energy and cost", async () => {
  await renderApp({ path: 'devices/tank' });

  expect(await screen.findByText('71.0 kWh')).toBeVisible();
  expect(screen.getByText('€14.20')).toBeVisible();
});

test('saves the rated power of a device that does not meter', async () => {
  const requests = mockRoute('patch', '/devices/:id', THERMOSTAT);
  await renderApp({ path: 'devices/thermostat' });
  await pressButton(/See what it costs/);
  await fillFields({ 'Rated power (optional)': '1 500' });

  await pressButton('Save');

  await screen.findByText('Device saved');
  expect(requests[0].body).toMatchObject({ ratedPowerW: 1500 });
});

test('renames a device', async () => {
  const requests = mockRoute('patch', '/devices/:id', WATER_HEATER);
  await renderApp({ path: 'devices/tank' });
  await pressButton('Device settings');
  await fillFields({ Name: ' Garage tank ' });

  await pressButton('Save');

  await screen.findByText('Device saved');
  expect(requests[0].body).toMatchObject({ name: 'Garage tank' });
});

test('removes a device after a confirmation', async () => {
  const requests = mockRoute('delete', '/devices/:id');
  await renderApp({ path: 'devices/tank' });
  await pressButton('Device settings');
  await pressButton('Remove device');

  await pressButton('Remove');

  await screen.findByText('Device removed');
  expect(requests[0].params).toMatchObject({ id: WATER_HEATER.id });
});

test('explains a link to a device that no longer exists', async () => {
  await renderApp({ path: 'devices/unknown' });

  expect(await screen.findByText('This device is no longer in your home.')).toBeVisible();
});

test('names the section whose request failed', async () => {
  mockError('get', '/schedules', 503, 'service_unavailable');

  await renderApp({ path: 'devices/thermostat' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Schedules.*briefly unavailable/);
});
