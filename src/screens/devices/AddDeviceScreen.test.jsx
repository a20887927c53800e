import { screen } from '@testing-library/react-native';

import { ANNOUNCED_RELAY, CONNECTION, WATER_HEATER } from '@/testing/fixtures/devices';
import { fillFields, pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const findOption = (name) => screen.findByRole('radio', { name });

test('fills the form from an announced device', async () => {
  const requests = mockRoute('post', '/devices', WATER_HEATER, 201);
  const { user } = await renderApp({ path: 'add-device' });
  await user.press(await findOption(/Towel rail/));

  await pressButton('Add this device');

  await screen.findByText('Device added');
  const expected = { type: 'other', name: 'Towel rail', gatewayId: '0x01', connectionId: CONNECTION.id };
  expect(requests[0].body).toMatchObject(expected);
});

test('inverts a radiator relay that is on a pilot wire', async () => {
  const requests = mockRoute('post', '/devices', WATER_HEATER, 201);
  const { user } = await renderApp({ path: 'add-device' });
  await user.press(await findOption(/Towel rail/));
  await user.press(await findOption('Radiator'));
  await user.press(await findOption(/The pilot wire/));

  await pressButton('Add this device');

  await screen.findByText('Device added');
  expect(requests[0].body).toMatchObject({ type: 'radiator', inverted: true });
});

test('does not ask for the rated power of a device that meters', async () => {
  const capabilities = { switch: true, metering: true };
  mockRoute('get', '/announced-devices', { items: [{ ...ANNOUNCED_RELAY, capabilities }] });
  const { user } = await renderApp({ path: 'add-device' });

  await user.press(await findOption(/Towel rail/));

  expect(screen.queryByLabelText('Rated power (optional)')).toBeNull();
});

test.each(['isAdded', 'isMeterReader'])('does not offer an announced device with %s', async (flag) => {
  mockRoute('get', '/announced-devices', { items: [{ ...ANNOUNCED_RELAY, [flag]: true }] });

  await renderApp({ path: 'add-device' });

  expect(await screen.findByText('No new device found yet')).toBeVisible();
});

test('shows an unknown gateway device ID at its field', async () => {
  mockError('post', '/devices', 422, 'validation_failed', { gatewayId: 'not_announced' });
  const { user } = await renderApp({ path: 'add-device' });
  await user.press(await findOption('Battery'));
  await fillFields({ Name: 'Garage', 'Gateway device ID': 'unknown' });

  await pressButton('Add this device');

  expect(await screen.findByText('None of your connections has a device with this ID.')).toBeVisible();
});

test('leads a home without a connection to creating one', async () => {
  mockRoute('get', '/gateway-connections', { items: [] });
  await renderApp({ path: 'add-device' });

  await pressButton('Connect a gateway');

  expect(await screen.findByRole('button', { name: 'Create connection' })).toBeVisible();
});
