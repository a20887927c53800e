import { useWatch } from 'react-hook-form';

import { api } from '@/api/client';
import { getInitialSetpoint } from '@/utils/deviceControls';
import { WEEKDAYS } from '@/utils/timeOfDay';

import { useApiForm } from './useApiForm';
import { useFormat } from './useFormat';
import { buildSaveRequest, isFinalStateRequired, SCHEDULE_QUERY_KEYS } from './useSchedules';

const NEW_SETPOINT_SCHEDULE = { start: '06:00', end: '08:00', action: 'setpoint' };
const NEW_SWITCH_SCHEDULE = { start: '22:00', end: '06:00', action: 'on' };

function buildDefaultValues(device, schedule, today) {
  const hasSetpoint = Boolean(device.capabilities.setpoint);
  const { days, date, start, end, action, setpointC } =
    schedule ?? (hasSetpoint ? NEW_SETPOINT_SCHEDULE : NEW_SWITCH_SCHEDULE);
  return {
    repeat: date ? 'once' : 'weekly',
    days: days?.length ? days : WEEKDAYS,
    date: date ?? today,
    start,
    end,
    action,
    setpointC: setpointC ?? (hasSetpoint ? getInitialSetpoint(device) : null),
  };
}

/** Returns the form that edits `schedule`, or creates one without it, and the `draft` schedule of its current values. */
export function useScheduleForm({ device, schedule, onFinalStateRequired, ...options }) {
  const { getToday } = useFormat();

  const buildDraft = ({ repeat, days, date, start, end, action, setpointC }) => ({
    id: schedule?.id,
    deviceId: device.id,
    ...(repeat === 'once' ? { days: [], date } : { days }),
    start,
    end,
    action,
    setpointC: action === 'setpoint' ? setpointC : undefined,
    enabled: schedule?.enabled ?? true,
  });

  const form = useApiForm({
    defaultValues: buildDefaultValues(device, schedule, getToday()),
    mutationFn: (values) => api.request(buildSaveRequest(buildDraft(values))),
    invalidates: SCHEDULE_QUERY_KEYS,
    isErrorHandled: isFinalStateRequired,
    onError(error, values) {
      if (isFinalStateRequired(error)) onFinalStateRequired(buildSaveRequest(buildDraft(values)));
    },
    ...options,
  });

  return { form, draft: buildDraft(useWatch({ control: form.control })) };
}
