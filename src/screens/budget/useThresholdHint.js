import { useTranslation } from 'react-i18next';

import { useRecentDays } from '@/hooks/useConsumption';
import { useFormat } from '@/hooks/useFormat';
import { useLimitFormat } from '@/hooks/useLimitFormat';
import { hasReadings } from '@/utils/consumptionItems';
import { parseDecimal } from '@/utils/decimal';

const DAY_COUNT = 30;

/** Returns a sentence that compares `thresholdText` with the last 30 days, or undefined without readings. */
export function useThresholdHint(thresholdText) {
  const { t } = useTranslation('budget');
  const { formatKWh } = useFormat();
  const { formatThreshold } = useLimitFormat();
  const items = useRecentDays(DAY_COUNT).data?.items ?? [];
  const dailyTotalsKWh = items.filter(hasReadings).map((item) => item.kWhImported);
  if (dailyTotalsKWh.length === 0) return undefined;

  const thresholdKWh = parseDecimal(thresholdText);
  if (!thresholdKWh) {
    return t('threshold.highestDay', { energy: formatKWh(Math.max(...dailyTotalsKWh)), dayCount: DAY_COUNT });
  }
  const count = dailyTotalsKWh.filter((totalKWh) => totalKWh > thresholdKWh).length;
  return t('threshold.exceeded', { count, limit: formatThreshold(thresholdKWh), dayCount: DAY_COUNT });
}
