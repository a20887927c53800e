/** The period on the Consumption screen. It is held in the route's parameters, so that links and alerts can set it. */
import { useNavigation, useRoute } from '@react-navigation/native';

import { useConsumptionPrefetch } from '@/hooks/useConsumption';
import { hasReadings } from '@/utils/consumptionItems';
import { clampDate, containsDate, getPeriod, isLocalDate, isPeriodKind, shiftDate } from '@/utils/period';

/**
 * Returns the current period and the moves from it, within the dates that have readings.
 * `showPrevious` and `showNext` are null at either end.
 * @param {import('@/api/schema').components['schemas']['Dashboard']} dashboard Of a home with readings.
 */
export function usePeriodNavigation({ firstReadingDate, latestDay }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const readingRange = { firstDate: firstReadingDate, lastDate: latestDay.date };
  // A meter that supplies daily totals only has nothing to show by hour.
  const defaultKind = latestDay.items.some(hasReadings) ? 'day' : 'week';
  const kind = isPeriodKind(params?.kind) ? params.kind : defaultKind;
  const date = isLocalDate(params?.date) ? clampDate(params.date, readingRange) : latestDay.date;
  const period = getPeriod(kind, date);

  const getAdjacentDate = (limitDate, direction) =>
    containsDate(period, limitDate) ? null : clampDate(shiftDate(kind, date, direction), readingRange);
  const previousDate = getAdjacentDate(readingRange.firstDate, -1);
  const nextDate = getAdjacentDate(readingRange.lastDate, 1);
  useConsumptionPrefetch(kind, previousDate);
  useConsumptionPrefetch(kind, nextDate);

  // Without a date parameter, the screen follows the latest readings as they arrive.
  function showPeriod(newKind, newDate = date) {
    navigation.setParams({ kind: newKind, date: newDate === latestDay.date ? undefined : newDate });
  }

  return {
    period,
    date,
    readingRange,
    showPeriod,
    showPrevious: previousDate && (() => showPeriod(kind, previousDate)),
    showNext: nextDate && (() => showPeriod(kind, nextDate)),
  };
}
