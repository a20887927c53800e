import { useTranslation } from 'react-i18next';

import { addDuration, getLastDate } from '@/utils/period';
import { capitalize } from '@/utils/text';

import { useFormat } from './useFormat';

const getYear = (date) => date.slice(0, 4);
const getMonth = (date) => date.slice(0, 7);

/** Returns the functions that name a period and an inclusive date range. Both omit the current year. */
export function usePeriodName() {
  const { t } = useTranslation('consumption');
  const { formatDate, getToday } = useFormat();
  const today = getToday();
  const isCurrentYear = (date) => getYear(date) === getYear(today);

  function formatDay(date) {
    if (date === today) return t('period.today');
    if (date === addDuration(today, { days: -1 })) return t('period.yesterday');
    return capitalize(formatDate(date, isCurrentYear(date) ? 'EEEE d MMM' : 'EEE d MMM yyyy'));
  }

  function formatDateRange({ firstDate, lastDate }) {
    if (getYear(firstDate) !== getYear(lastDate)) return `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
    const end = formatDate(lastDate, isCurrentYear(lastDate) ? 'd MMM' : 'd MMM yyyy');
    if (firstDate === lastDate) return end;
    if (getMonth(firstDate) === getMonth(lastDate)) {
      return `${formatDate(firstDate, 'd')}–${isCurrentYear(lastDate) ? formatDate(lastDate, 'd MMMM') : end}`;
    }
    return `${formatDate(firstDate, 'd MMM')} – ${end}`;
  }

  function formatPeriod(period) {
    if (period.kind === 'day') return formatDay(period.from);
    if (period.kind === 'month') return capitalize(formatDate(period.from, 'MMMM yyyy'));
    if (period.kind === 'year') return getYear(period.from);
    return formatDateRange({ firstDate: period.from, lastDate: getLastDate(period) });
  }

  return { formatPeriod, formatDateRange };
}
