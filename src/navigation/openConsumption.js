import { navigateToTab } from './navigationRef';

/**
 * Opens Consumption on the period of `kind` that contains `date`.
 * @param {import('@/utils/period').PeriodKind} kind
 * @param {string} date
 */
export function openConsumption(kind, date) {
  navigateToTab('Consumption', { params: { kind, date } });
}

/** Opens the day of a threshold alert or the month of a budget alert. */
export function openAlertPeriod({ kind, periodKey }) {
  if (kind === 'threshold') openConsumption('day', periodKey);
  else openConsumption('month', `${periodKey}-01`);
}
