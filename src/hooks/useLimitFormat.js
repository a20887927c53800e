import { useFormat } from './useFormat';

const countDecimals = (value) => String(value).split('.')[1]?.length ?? 0;

/** Returns formatters for the limits that the user typed, without needless zeros: "€150" and "24.5 kWh". */
export function useLimitFormat() {
  const { formatEuros, formatKWh } = useFormat();
  return {
    formatBudget: (budgetEur) => formatEuros(budgetEur, Number.isInteger(budgetEur) ? 0 : 2),
    formatThreshold: (thresholdKWh) => formatKWh(thresholdKWh, countDecimals(thresholdKWh)),
  };
}
