import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { CONNECTION } from '@/testing/fixtures/devices';
import { pressButton } from '@/testing/interactions';
import { mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const PASSWORD = 'one-time-password';

async function createConnection() {
  const requests = mockRoute('post', '/gateway-connections', { ...CONNECTION, password: PASSWORD }, 201);
  const { user } = await renderApp({ path: 'connections' });
  await pressButton('New connection');
  await user.press(await screen.findByRole('radio', { name: /Zigbee2MQTT/ }));
  await pressButton('Create connection');
  await screen.findByText('The password is shown only once');
  return requests;
}

test('names a connection after its protocol by default', async () => {
  const requests = await createConnection();

  expect(requests[0].body).toEqual({ protocol: 'zigbee2mqtt', name: 'Zigbee2MQTT' });
});

test("shows a new connection's password", async () => {
  await createConnection();

  expect(screen.getByText(PASSWORD)).toBeVisible();
});

test("shows the chosen protocol's steps", async () => {
  await createConnection();

  expect(screen.getByText('Set up Zigbee2MQTT')).toBeVisible();
});

test('passes the password to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await createConnection();

  await pressButton('Copy or share: Password');

  expect(share).toHaveBeenCalledWith({ message: PASSWORD });
});

test('does not show the password a second time', async () => {
  await createConnection();
  await pressButton('Done');

  await pressButton(/Hallway hub/);

  expect(await screen.findByText(/If you lost it/)).toBeVisible();
  expect(screen.queryByText(PASSWORD)).toBeNull();
});

test('asks before leaving the password of a gateway that has not connected', async () => {
  mockRoute('get', '/gateway-connections', { items: [{ ...CONNECTION, online: false }] });
  await createConnection();

  await pressButton('Done');

  expect(await screen.findByText('Have you saved the password?')).toBeVisible();
});

test('revokes a connection after a confirmation', async () => {
  const requests = mockRoute('delete', '/gateway-connections/:id');
  await renderApp({ path: 'connections' });
  await pressButton(/Hallway hub/);
  await pressButton('Revoke connection');

  await pressButton('Revoke');

  await screen.findByText('Connection revoked');
  expect(requests[0].params).toMatchObject({ id: CONNECTION.id });
});
