import { screen } from '@testing-library/react-native';

import { ANNOUNCED_RELAY, CONNECTION } from '@/testing/fixtures/devices';
import { pressButton } from '@/testing/interactions';
import { mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const READER = { connectionId: CONNECTION.id, gatewayId: '0x05', online: true, lastReadingAt: '2027-01-18T17:40:00Z' };

test('selects the announced reader', async () => {
  const announcedReader = { ...ANNOUNCED_RELAY, gatewayId: '0x05', name: 'Linky', isMeterReader: true };
  mockRoute('get', '/announced-devices', { items: [ANNOUNCED_RELAY, announcedReader] });
  const requests = mockRoute('put', '/live-reader', READER);
  await renderApp({ path: 'live-reader' });

  await pressButton('Use this reader');

  await screen.findByText('Live reader connected');
  expect(requests[0].body).toEqual({ connectionId: CONNECTION.id, gatewayId: '0x05' });
});

test('offers only the protocols that can announce a reader', async () => {
  await renderApp({ path: 'live-reader' });

  await pressButton('New connection');

  expect(await screen.findByRole('radio', { name: /Zigbee2MQTT/ })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /Shelly/ })).toBeNull();
});

test.each([
  ['Your readings are live', {}],
  ['Waiting for the first reading', { lastReadingAt: null }],
  ['Reader unreachable', { online: false }],
])('shows the status "%s"', async (expected, overrides) => {
  mockRoute('get', '/live-reader', { ...READER, ...overrides });

  await renderApp({ path: 'live-reader' });

  expect(await screen.findByText(expected)).toBeVisible();
});

test('stops the reader after a confirmation', async () => {
  mockRoute('get', '/live-reader', READER);
  const requests = mockRoute('delete', '/live-reader');
  await renderApp({ path: 'live-reader' });
  await pressButton('Stop live readings');

  await pressButton('Stop');

  await screen.findByText('Live readings stopped');
  expect(requests).toHaveLength(1);
});
