/** Reads, selects and stops the live meter reader. */
import { api } from '@/api/client';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const LIVE_READER_QUERY_KEYS = ['live-reader', 'announced-devices', 'dashboard'];

/** Reads the live reader. The data is null when the home has none. */
export function useLiveReader() {
  return useApiQuery('/live-reader', { isOptional: true });
}

/** Makes an announced reader the source of live readings. */
export function useSelectLiveReader(options) {
  return useApiMutation({
    mutationFn: ({ connectionId, gatewayId }) => api.put('/live-reader', { connectionId, gatewayId }),
    invalidates: LIVE_READER_QUERY_KEYS,
    ...options,
  });
}

/** Stops recording live readings. The stored ones are kept. */
export function useStopLiveReader(options) {
  return useApiMutation({
    mutationFn: () => api.delete('/live-reader'),
    invalidates: LIVE_READER_QUERY_KEYS,
    ...options,
  });
}
