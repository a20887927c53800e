import { useTranslation } from 'react-i18next';

import { capitalize } from '@/utils/text';

import { useFormat } from './useFormat';

/** Returns the functions that word a schedule, or a suggestion's proposed schedule. */
export function useScheduleFormat() {
  const { t } = useTranslation('schedules');
  const { formatCompactNumber, formatDate, formatWeekdays } = useFormat();

  const formatTemperature = (degreesC) => `${formatCompactNumber(degreesC)}\u00a0°C`;
  const formatDays = ({ days, date }) => capitalize(date ? formatDate(date, 'EEEE d MMMM') : formatWeekdays(days));
  const formatTimes = ({ start, end }) => `${start}–${end}`;
  const formatDaysAndTimes = (schedule) => `${formatDays(schedule)}, ${formatTimes(schedule)}`;
  const formatAction = ({ action, setpointC }) =>
    action === 'setpoint' ? formatTemperature(setpointC) : t(`actionStates.${action}`);

  return { formatAction, formatDays, formatDaysAndTimes, formatTemperature, formatTimes };
}
