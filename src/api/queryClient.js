/** Configures TanStack Query for a phone. */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { ApiError } from './ApiError';

const STALE_TIME_MS = 30_000;

// NetInfo reports null until it knows, which counts as online.
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports no network change in the background, and an outdated "offline" would block every request.
    if (state === 'active') NetInfo.refresh();
    setFocused(state !== 'background');
  });
  return () => subscription.remove();
});

/** Returns a client that reports defects (exceptions and status 500) to `crashReporter`. */
export function createQueryClient(crashReporter) {
  function reportDefect(error) {
    if (!(error instanceof ApiError) || error.status === 500) crashReporter.recordError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportDefect }),
    mutationCache: new MutationCache({ onError: reportDefect }),
    defaultOptions: {
      // With `networkMode: 'always'`, an offline request fails at once in the HTTP client instead of being queued.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // A mutation's variables can hold a password, so none is kept after its screen closes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
