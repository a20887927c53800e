/** Reads and writes schedules. A write is an axios request object, so that it can be repeated with a final state. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '@/api/client';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** The first key segments of the queries that depend on schedules. */
export const SCHEDULE_QUERY_KEYS = ['schedules', 'suggestions', 'dashboard'];

/** Returns whether the server asks in which state to leave a device that loses its last "on" schedule. */
export const isFinalStateRequired = (error) => error.code === 'final_state_required';

/** Returns the request that replaces the schedule `id`, or creates one when `id` is undefined. */
export function buildSaveRequest({ id, deviceId, days, date, start, end, action, setpointC, enabled }) {
  const data = { deviceId, days, date, start, end, action, setpointC, enabled };
  return id ? { method: 'put', url: `/schedules/${id}`, data } : { method: 'post', url: '/schedules', data };
}

/** Returns the request that deletes a schedule. */
export const buildDeleteRequest = ({ id }) => ({ method: 'delete', url: `/schedules/${id}` });

/** Reads a device's schedules, next change and failed run. */
export function useSchedules(deviceId) {
  return useApiQuery('/schedules', { params: { deviceId } });
}

/** Sends a save or delete request. `onFinalStateRequired` receives a request that needs a `finalState` parameter. */
export function useScheduleRequest({ onFinalStateRequired, ...options }) {
  return useApiMutation({
    mutationFn: (request) => api.request(request),
    invalidates: SCHEDULE_QUERY_KEYS,
    isErrorHandled: isFinalStateRequired,
    onError(error, request) {
      if (isFinalStateRequired(error)) onFinalStateRequired(request);
    },
    ...options,
  });
}

/** Returns the schedule that `draft` would overlap. A failed check gives undefined, because saving checks again. */
export function useOverlappingSchedule(draft) {
  const { data } = buildSaveRequest(draft);
  const isComplete = draft.start !== draft.end && (Boolean(draft.date) || draft.days.length > 0);
  const query = useQuery({
    queryKey: ['schedule-overlap', draft.id, data],
    queryFn: () => api.post('/schedules/overlap', data, { params: { scheduleId: draft.id } }),
    enabled: isComplete,
    // Keeps the message while an edit is checked, so that the sheet's height does not change on every tap.
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
  return isComplete ? query.data?.schedule : undefined;
}
