/** Reads, creates and revokes gateway connections. */
import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';

import { useApiForm } from './useApiForm';
import { useApiMutation } from './useApiMutation';
import { useApiList } from './useApiQuery';
import { DEVICE_QUERY_KEYS } from './useDevices';

/** The first key segments of the queries that depend on the home's connections. */
export const CONNECTION_QUERY_KEYS = ['gateway-connections', 'live-reader', ...DEVICE_QUERY_KEYS];

/** Reads the connections, which have no password. */
export function useConnections() {
  return useApiList('/gateway-connections');
}

/** The form that creates a connection. Only `onSuccess` receives the password: it is never cached. */
export function useConnectionForm(defaultProtocol, options) {
  const { t } = useTranslation('connections');
  return useApiForm({
    defaultValues: { protocol: defaultProtocol, name: '' },
    mutationFn: ({ protocol, name }) =>
      api.post('/gateway-connections', { protocol, name: name.trim() || t(`protocols.${protocol}.name`) }),
    invalidates: ['gateway-connections', 'announced-devices'],
    ...options,
  });
}

/** Revokes a connection's credential and removes its devices. */
export function useRevokeConnection(connectionId, options) {
  return useApiMutation({
    mutationFn: () => api.delete(`/gateway-connections/${connectionId}`),
    invalidates: CONNECTION_QUERY_KEYS,
    ...options,
  });
}
