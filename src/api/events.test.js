import { QueryClient } from '@tanstack/react-query';

import { applyEvent } from './events';

const HEATER = { id: 'heater', state: { on: false }, updatedAt: '2027-01-18T17:00:00Z' };
const CHARGER = { id: 'charger', state: { on: false }, updatedAt: '2027-01-18T17:00:00Z' };
const RUNNING_HEATER = { ...HEATER, state: { on: true }, updatedAt: '2027-01-18T17:30:00Z' };
const FETCH_TIME_MS = 1000;

function createFilledClient() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(['devices'], { items: [HEATER, CHARGER] });
  queryClient.setQueryData(['dashboard'], { devices: [HEATER, CHARGER] }, { updatedAt: FETCH_TIME_MS });
  return queryClient;
}

test('a device event replaces that device in the list and on the Dashboard', () => {
  const queryClient = createFilledClient();

  applyEvent(queryClient, { type: 'device', device: RUNNING_HEATER });

  expect(queryClient.getQueryData(['devices']).items).toEqual([RUNNING_HEATER, CHARGER]);
  expect(queryClient.getQueryData(['dashboard']).devices).toEqual([RUNNING_HEATER, CHARGER]);
});

test('a device event neither invalidates the Dashboard nor changes its fetch time', () => {
  const queryClient = createFilledClient();

  applyEvent(queryClient, { type: 'device', device: RUNNING_HEATER });

  expect(queryClient.getQueryState(['dashboard'])).toMatchObject({
    isInvalidated: false,
    dataUpdatedAt: FETCH_TIME_MS,
  });
});

test('a device event that is older than the cached device is ignored', () => {
  const queryClient = createFilledClient();

  applyEvent(queryClient, { type: 'device', device: { ...RUNNING_HEATER, updatedAt: '2027-01-18T16:00:00Z' } });

  expect(queryClient.getQueryData(['devices']).items[0]).toEqual(HEATER);
});

test('a readings event invalidates the Dashboard but not the devices', () => {
  const queryClient = createFilledClient();

  applyEvent(queryClient, { type: 'readings' });

  expect(queryClient.getQueryState(['dashboard']).isInvalidated).toBe(true);
  expect(queryClient.getQueryState(['devices']).isInvalidated).toBe(false);
});
