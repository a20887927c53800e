/** Applies the server's events to the query cache. */
import { storeDevice } from './deviceCache';

/** The first key segments of the queries that depend on the home's readings. */
export const READING_QUERY_KEYS = ['dashboard', 'consumption', 'analysis', 'imports', 'alerts', 'live-reader'];

const QUERY_KEYS_BY_EVENT_TYPE = {
  readings: READING_QUERY_KEYS,
  alerts: ['alerts', 'dashboard'],
  meter_link: ['meter-link', 'dashboard'],
  devices: ['devices', 'gateway-connections', 'announced-devices', 'live-reader', 'dashboard'],
  schedules: ['schedules', 'dashboard'],
  suggestions: ['suggestions', 'dashboard'],
  assessments: ['assessments', 'analysis'],
};

/**
 * Stores the device of a `device` event, and invalidates what any other event names. An unknown type is ignored.
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {import('./schema').components['schemas']['Event']} event
 */
export function applyEvent(queryClient, event) {
  if (event.type === 'device') {
    storeDevice(queryClient, event.device);
    return;
  }
  for (const firstSegment of QUERY_KEYS_BY_EVENT_TYPE[event.type] ?? []) {
    queryClient.invalidateQueries({ queryKey: [firstSegment] });
  }
}
