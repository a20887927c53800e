/** Converts a consumption reply to the bars of `StackedBarChart`. */
import { useTranslation } from 'react-i18next';

import { getItemDate, getItemTime, hasReadings } from '@/utils/consumptionItems';
import { containsDate, getPeriod } from '@/utils/period';
import { capitalize } from '@/utils/text';

import { useFormat } from './useFormat';
import { usePeriodName } from './usePeriodName';

const LABELLED_TIMES = ['00:00', '06:00', '12:00', '18:00', '23:00'];
const AXIS_LABELS = {
  week: { pattern: 'EEE', interval: 1 },
  month: { pattern: 'd', interval: 7 },
  twelveWeeks: { pattern: 'd MMM', interval: 3 },
  year: { pattern: 'MMMMM', interval: 1 },
};

function getSegmentValues(item, unit) {
  const [total, offpeak] =
    unit === 'eur' ? [item.energyCostEur, item.offpeakCostEur] : [item.kWhImported, item.kWhOffpeak];
  return [offpeak, total - offpeak];
}

/** Returns the band that holds all of an hour's energy, or null if there is no such band or no off-peak rate. */
function getSingleBand({ kWhImported, kWhOffpeak }, bill) {
  if (kWhImported === 0 || bill.bands.some(({ band }) => band === 'base')) return null;
  if (kWhOffpeak === 0) return 'peak';
  return kWhOffpeak === kWhImported ? 'offpeak' : null;
}

/**
 * @param {import('@/api/schema').components['schemas']['Consumption'] & { period: import('@/utils/period').Period }} consumption
 * @param {'kWh' | 'eur'} unit
 * @returns {(import('@/components/charts/StackedBarChart').Bar & { date: string, name: string, summary: string })[]}
 */
export function useConsumptionBars({ items, totals, period }, unit) {
  const { t } = useTranslation('consumption');
  const { formatDate, formatEuros, formatKWh, getToday } = useFormat();
  const { formatPeriod } = usePeriodName();
  const { kind, granularity } = period;
  // A reading for the item in progress is not due yet, so its absence is not a gap.
  const currentItem = containsDate(period, getToday()) ? items.findLast((item) => !item.isFuture) : null;

  function formatAxisLabel(item, index) {
    if (kind === 'day') return LABELLED_TIMES.includes(getItemTime(item)) ? getItemTime(item).slice(0, 2) : '';
    const { pattern, interval } = AXIS_LABELS[kind];
    return index % interval === 0 ? formatDate(getItemDate(item), pattern) : '';
  }

  function formatName(item, index) {
    if (granularity === 'day') return capitalize(formatDate(getItemDate(item), 'EEE d'));
    if (granularity !== 'hour') return formatPeriod(getPeriod(granularity, getItemDate(item)));
    const time = getItemTime(item);
    return index > 0 && getItemTime(items[index - 1]) === time ? t('chart.repeatedHour', { time }) : time;
  }

  /** Omits the year, which the period's name already gives. */
  function formatShortName(item, index) {
    const date = getItemDate(item);
    if (granularity === 'month') return capitalize(formatDate(date, 'MMM'));
    if (granularity === 'week') return t('chart.weekOf', { date: formatDate(date, 'd MMM') });
    return formatName(item, index);
  }

  function listValueTexts(item) {
    if (!hasReadings(item)) return [t('chart.noReading')];
    const band = granularity === 'hour' ? getSingleBand(item, totals.bill) : null;
    return [formatKWh(item.kWhImported, 2), formatEuros(item.energyCostEur), ...(band ? [t(`bands.${band}`)] : [])];
  }

  return items.map((item, index) => {
    const name = formatName(item, index);
    const valueTexts = listValueTexts(item);
    return {
      key: `${kind}/${item.start}`,
      date: getItemDate(item),
      name,
      label: formatAxisLabel(item, index),
      summary: [formatShortName(item, index), ...valueTexts].join(' · '),
      accessibilityLabel: [name, ...valueTexts].join(', '),
      values: hasReadings(item) ? getSegmentValues(item, unit) : null,
      isFuture: !hasReadings(item) && (Boolean(item.isFuture) || item === currentItem),
    };
  });
}
