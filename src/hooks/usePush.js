/** The notification permission, the push token and tapped notifications. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { api } from '@/api/client';
import { applyEvent } from '@/api/events';
import { useServices } from '@/context/ServicesContext';

import { useOpenAlert } from './useAlerts';
import { useFeatures } from './useFeatures';

const PERMISSION_QUERY_KEY = ['push-permission'];
const SENT_TOKEN_QUERY_KEY = ['push-token'];

/**
 * Returns the permission, which is read again on return to the foreground, and the function that asks for it.
 * @returns {{ permissionState?: 'granted' | 'denied' | 'undetermined', requestPermission: () => void }}
 *   The state is undefined while it loads and when the server sends no pushes.
 */
export function usePushPermission() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const isPushOffered = useFeatures().data?.push;
  const permissionQuery = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushGateway.permissionState(),
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => pushGateway.register(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  });
  return { permissionState: isPushOffered ? permissionQuery.data : undefined, requestPermission: request.mutate };
}

/**
 * Sends the push token once per sign-in, and again if it changes. The query's data is the token that was sent: it is
 * erased with the cache at sign-out, and a failed attempt is repeated on reconnection and in the foreground.
 */
function usePushTokenUpload() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { permissionState } = usePushPermission();

  async function uploadToken() {
    // The cached permission can be outdated at a cold start, and `register` would then prompt the user.
    const token = (await pushGateway.permissionState()) === 'granted' ? await pushGateway.register() : null;
    if (token && token !== queryClient.getQueryData(SENT_TOKEN_QUERY_KEY)) {
      await api.put('/me/push-token', { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
    }
    return token;
  }

  useQuery({
    queryKey: SENT_TOKEN_QUERY_KEY,
    queryFn: uploadToken,
    enabled: permissionState === 'granted',
    staleTime: 0,
  });
}

/** Registers this phone for pushes, refreshes the alerts when one arrives and opens the one that is tapped. */
export function usePushNotifications() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const openAlert = useOpenAlert();
  usePushTokenUpload();

  useEffect(() => pushGateway.onReceive(() => applyEvent(queryClient, { type: 'alerts' })), [pushGateway, queryClient]);

  useEffect(
    () => pushGateway.onOpen(({ alertId, kind, periodKey }) => openAlert({ id: alertId, kind, periodKey })),
    [pushGateway, openAlert],
  );
}
