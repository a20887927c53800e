import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';
import { useScheduleFormat } from './useScheduleFormat';

const WATTS_PER_KILOWATT = 1000;

function getBatteryActivity(powerW) {
  if (!powerW) return 'idle';
  return powerW > 0 ? 'supplying' : 'charging';
}

/** Returns the functions that word a device's state. Each gives null when the device has not reported the value. */
export function useDeviceFormat() {
  const { t } = useTranslation('devices');
  const { formatCompactNumber, formatNumber, formatPercent } = useFormat();
  const { formatTemperature } = useScheduleFormat();

  function formatPower({ powerW }) {
    if (powerW === undefined) return null;
    const watts = Math.abs(powerW);
    return watts < WATTS_PER_KILOWATT
      ? `${formatNumber(watts)}\u00a0W`
      : `${formatCompactNumber(watts / WATTS_PER_KILOWATT)}\u00a0kW`;
  }

  const formatSetpoint = ({ setpointC }) => (setpointC === undefined ? null : `${formatCompactNumber(setpointC)}°`);
  const formatCharge = ({ chargePct }) => (chargePct === undefined ? null : formatPercent(chargePct / 100));
  const formatFigure = (state) => formatSetpoint(state) ?? formatCharge(state) ?? formatPower(state);

  /** Words what the device is doing, apart from being on or off. */
  function formatActivity(type, state) {
    if (type === 'solar') return t(state.powerW ? 'activity.producing' : 'activity.idle');
    if (type === 'battery') return t(`activity.${getBatteryActivity(state.powerW)}`);
    if (state.pluggedIn === false) return t('activity.unplugged');
    if (state.mode) return t(`modes.${state.mode}`).toLowerCase();
    if (state.temperatureC !== undefined)
      return t('activity.roomTemperature', { temperature: formatTemperature(state.temperatureC) });
    if (state.setpointC !== undefined) return formatTemperature(state.setpointC);
    return formatCharge(state) ?? (state.powerW ? formatPower(state) : null);
  }

  return { formatActivity, formatCharge, formatFigure, formatPower, formatSetpoint };
}
