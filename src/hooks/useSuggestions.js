/** Reads, accepts and rejects schedule suggestions. */
import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useRefreshQueries } from './useRefreshQueries';
import { SCHEDULE_QUERY_KEYS } from './useSchedules';

/** Reads the open and the accepted suggestions, their summary, and the reason when none is open. */
export function useSuggestions() {
  return useApiQuery('/suggestions');
}

// Stays pending until the list is refetched, also after a refusal: an outdated suggestion can have a successor.
function useDecision(path, successMessage) {
  const refreshQueries = useRefreshQueries(SCHEDULE_QUERY_KEYS);
  return useApiMutation({ mutationFn: () => api.post(path), successMessage, onSettled: refreshQueries });
}

/** Returns the mutation that creates the schedule of a suggestion. */
export function useAcceptSuggestion({ id, replacesScheduleId }) {
  const { t } = useTranslation('suggestions');
  return useDecision(`/suggestions/${id}/accept`, t(replacesScheduleId ? 'replace.success' : 'accept.success'));
}

/** Returns the mutation that dismisses a suggestion. */
export function useRejectSuggestion({ id }) {
  const { t } = useTranslation('suggestions');
  return useDecision(`/suggestions/${id}/reject`, t('reject.success'));
}
