import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useDeviceFormat } from '@/hooks/useDeviceFormat';
import { useDeviceUsage } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { capitalize } from '@/utils/text';

// A time without a date is unambiguous only within a day.
const NEXT_CHANGE_HORIZON_MS = 24 * 60 * 60 * 1000;

const joinParts = (...parts) => capitalize(parts.filter(Boolean).join(' · '));

/** Returns the line below a card's name: "Online · off" in the list, and "Off · starts 22:00" on the Dashboard. */
export function useDeviceCaption({ device, control, isOnDashboard, nextChange }) {
  const { t } = useTranslation('devices');
  const { clock } = useServices();
  const { formatKWh, formatTime } = useFormat();
  const { formatActivity } = useDeviceFormat();
  // The Dashboard makes a single request, so only the list reads today's production.
  const showsProduction = device.type === 'solar' && !isOnDashboard;
  const todayKWh = useDeviceUsage(device.id, { enabled: showsProduction }).data?.today.kWh;
  const { state, status, isDisabled } = control;

  if (isDisabled || status === 'pending') return t(`status.${status}`);
  if (showsProduction && todayKWh)
    return joinParts(t('status.online'), t('activity.producedToday', { energy: formatKWh(todayKWh) }));

  // A battery whose switch is off still charges and supplies by itself.
  const hasPowerState = device.capabilities.switch && device.type !== 'battery' && state.on !== undefined;
  const powerState = hasPowerState ? t(state.on ? 'activity.on' : 'activity.off') : null;
  const activity = formatActivity(device.type, state);
  if (!isOnDashboard) {
    const isHeatingOff = hasPowerState && !state.on && Boolean(device.capabilities.setpoint);
    return joinParts(t('status.online'), isHeatingOff ? powerState : (activity ?? powerState));
  }

  const isChangeNear = nextChange && Date.parse(nextChange.at) - clock.now() < NEXT_CHANGE_HORIZON_MS;
  if (!isChangeNear) return joinParts(powerState ?? t('status.online'), activity);
  const changeKey = `nextChange.${nextChange.action}.${nextChange.isEnd ? 'end' : 'start'}`;
  return joinParts(powerState, t(changeKey, { time: formatTime(nextChange.at) }));
}
