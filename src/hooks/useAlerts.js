/** The alert list and its read state. */
import { useCallback } from 'react';

import { api } from '@/api/client';
import { openAlertPeriod } from '@/navigation/openConsumption';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const ALERT_QUERY_KEYS = ['alerts', 'dashboard'];

/** Reads the latest alerts, newest first. */
export function useAlerts() {
  return useApiQuery('/alerts');
}

/** Returns the mutation that marks every alert as read. */
export function useMarkAllAlertsRead() {
  return useApiMutation({ mutationFn: () => api.post('/alerts/read'), invalidates: ALERT_QUERY_KEYS });
}

/** Returns a stable function that opens an alert's day or month and marks the alert as read. */
export function useOpenAlert() {
  const { mutate: markAlertRead } = useApiMutation({
    mutationFn: (alertId) => api.post(`/alerts/${alertId}/read`),
    invalidates: ALERT_QUERY_KEYS,
    // The user asked for the chart. After a failure the alert stays unread, which needs no message.
    isErrorHandled: () => true,
  });
  return useCallback(
    ({ id, kind, periodKey, readAt }) => {
      openAlertPeriod({ kind, periodKey });
      if (!readAt) markAlertRead(id);
    },
    [markAlertRead],
  );
}
