import { useTranslation } from 'react-i18next';

import { addDuration } from '@/utils/period';

import { useFormat } from './useFormat';
import { useLimitFormat } from './useLimitFormat';

/** Returns the function that gives an alert's `icon`, `title` and `subtitle`. */
export function useAlertContent() {
  const { t } = useTranslation('budget');
  const { formatDate, formatEuros, formatKWh, getToday } = useFormat();
  const { formatBudget, formatThreshold } = useLimitFormat();

  function formatRelativeDay(date) {
    const today = getToday();
    if (date === today) return t('alerts.day.today');
    if (date === addDuration(today, { days: -1 })) return t('alerts.day.yesterday');
    if (date > addDuration(today, { weeks: -1 })) return t('alerts.day.weekday', { weekday: formatDate(date, 'EEEE') });
    return t('alerts.day.date', { date: formatDate(date, 'd MMM') });
  }

  /** @param {import('@/api/schema').components['schemas']['Alert']} alert */
  return function describeAlert({ kind, periodKey, valueKWh, valueEur, limit }) {
    const cost = formatEuros(valueEur);
    if (kind === 'threshold') {
      return {
        icon: 'flash',
        title: t('alerts.threshold', { day: formatRelativeDay(periodKey) }),
        subtitle: t('alerts.thresholdValues', { energy: formatKWh(valueKWh), cost, limit: formatThreshold(limit) }),
      };
    }
    return {
      icon: 'wallet',
      title: t(`alerts.${kind}`, { month: formatDate(periodKey, 'MMMM') }),
      subtitle: t('alerts.budgetValues', { energy: formatKWh(valueKWh, 0), cost, limit: formatBudget(limit) }),
    };
  };
}
