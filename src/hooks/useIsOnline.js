import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToConnectivity = (listener) => onlineManager.subscribe(listener);

/** Returns false while the phone has no network connection. */
export function useIsOnline() {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
