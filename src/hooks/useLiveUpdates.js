import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { applyEvent } from '@/api/events';
import { openEventSocket } from '@/api/socket';
import { useServices } from '@/context/ServicesContext';
import { endSession, useAuthStore } from '@/stores/authStore';

import { useIsOnline } from './useIsOnline';
import { usePushNotifications } from './usePush';

const subscribeToFocus = (listener) => focusManager.subscribe(listener);

/** Keeps the socket open while the app is online and in the foreground. Queries refetch by themselves on return. */
function useEventSocket() {
  const { apiUrl, createWebSocket } = useServices();
  const queryClient = useQueryClient();
  const token = useAuthStore((state) => state.token);
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return undefined;
    return openEventSocket({
      apiUrl,
      token,
      createWebSocket,
      onEvent: (event) => applyEvent(queryClient, event),
      // Events sent during the interruption are lost.
      onReconnect: () => queryClient.invalidateQueries(),
      onUnauthorized() {
        if (useAuthStore.getState().token === token) endSession('expired');
      },
    });
  }, [apiUrl, createWebSocket, queryClient, token, isOnline, isForeground]);
}

/** Subscribes to the server's events and to pushes. Mounted once while a user with a home is signed in. */
export function useLiveUpdates() {
  useEventSocket();
  usePushNotifications();
}
