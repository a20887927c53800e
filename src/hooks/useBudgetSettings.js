import { useApiQuery } from './useApiQuery';

/** Reads the budget, the threshold and their alert switches. The limits are null before the first save. */
export function useBudgetSettings() {
  return useApiQuery('/budget-settings');
}

/** Returns whether `settings`, which may still be loading, has an alert switched on. */
export const hasAlertOn = (settings) => Boolean(settings?.budgetAlertOn || settings?.thresholdAlertOn);
