/** Converts between the API's tariff and the values of the tariff form, whose numbers are strings. */
import { parseDecimal } from './decimal';
import { WEEKDAYS } from './timeOfDay';

export const RATE_DIGIT_COUNT = 4;
export const ALL_YEAR = 'allYear';

const NIGHT_WINDOW = { start: '22:00', end: '06:00' };

/** @param {import('@/api/schema').components['schemas']['OffpeakWindow']} window */
export function buildWindowValues({ start, end, allDay = false, season, days }) {
  return { start, end, allDay, season: season ?? ALL_YEAR, days: days?.length ? days : WEEKDAYS };
}

function buildWindowInput({ start, end, allDay, season, days }) {
  return {
    ...(allDay ? { start: '00:00', end: '00:00', allDay } : { start, end }),
    ...(season !== ALL_YEAR && { season }),
    ...(days.length < WEEKDAYS.length && { days }),
  };
}

/** Returns the API's windows for the form's `offpeakWindows`. */
export const buildWindowInputs = (windowValues) => windowValues.map(buildWindowInput);

/**
 * @param {Partial<import('@/api/schema').components['schemas']['Tariff']>} tariff Missing fields start empty.
 * @param {(value: number | null, minDigits: number) => string} formatDecimalInput
 */
export function buildTariffValues(tariff, formatDecimalInput) {
  return {
    kind: tariff.kind ?? 'base',
    baseRate: formatDecimalInput(tariff.baseRate, RATE_DIGIT_COUNT),
    peakRate: formatDecimalInput(tariff.peakRate, RATE_DIGIT_COUNT),
    offpeakRate: formatDecimalInput(tariff.offpeakRate, RATE_DIGIT_COUNT),
    exportRate: formatDecimalInput(tariff.exportRate, RATE_DIGIT_COUNT),
    standingChargeMonthly: formatDecimalInput(tariff.standingChargeMonthly, 2),
    offpeakWindows: (tariff.offpeakWindows?.length ? tariff.offpeakWindows : [NIGHT_WINDOW]).map(buildWindowValues),
  };
}

/** @returns {import('@/api/schema').components['schemas']['TariffInput']} Without the other kind's fields. */
export function buildTariffInput(values) {
  const rates =
    values.kind === 'base'
      ? { baseRate: parseDecimal(values.baseRate) }
      : {
          peakRate: parseDecimal(values.peakRate),
          offpeakRate: parseDecimal(values.offpeakRate),
          offpeakWindows: buildWindowInputs(values.offpeakWindows),
        };
  return {
    kind: values.kind,
    ...rates,
    standingChargeMonthly: parseDecimal(values.standingChargeMonthly),
    exportRate: parseDecimal(values.exportRate),
  };
}
