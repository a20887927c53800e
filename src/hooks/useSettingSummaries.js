import { useTranslation } from 'react-i18next';

import { useBudgetSettings } from './useBudgetSettings';
import { useFormat } from './useFormat';
import { useHome } from './useHome';
import { useLimitFormat } from './useLimitFormat';
import { useMeterLink } from './useMeterLink';
import { useTariff } from './useTariff';

/** Returns one line on each of the home, tariff, meter and budget. A line is empty until its data is loaded. */
export function useSettingSummaries() {
  const { t } = useTranslation('account');
  const { formatCompactNumber, formatDate, formatTimestamp } = useFormat();
  const { formatBudget } = useLimitFormat();
  const home = useHome().data;
  const tariff = useTariff().data;
  const meterLink = useMeterLink().data;
  const budgetSettings = useBudgetSettings().data;

  const describeHome = ({ type, surfaceM2, occupants }) =>
    t('summaries.home', { type: t(`home:types.${type}`), surfaceM2, count: occupants });

  const describeTariff = ({ kind, validFrom }) =>
    t('summaries.tariff', { kind: t(`tariff:kinds.${kind}`), date: formatDate(validFrom) });

  function describeMeterLink(link) {
    if (link?.status === 'active' && link.lastSyncAt)
      return t('summaries.meter.synced', { time: formatTimestamp(link.lastSyncAt) });
    return t(`summaries.meter.${link?.status ?? 'none'}`);
  }

  function describeBudget({ monthlyBudgetEur, dailyThresholdKWh }) {
    const parts = [
      monthlyBudgetEur && t('summaries.budget', { amount: formatBudget(monthlyBudgetEur) }),
      dailyThresholdKWh && t('summaries.threshold', { kWh: formatCompactNumber(dailyThresholdKWh) }),
    ];
    return parts.filter(Boolean).join(' · ') || t('summaries.noBudget');
  }

  return {
    home: home && describeHome(home),
    tariff: tariff && describeTariff(tariff),
    meter: meterLink === undefined ? undefined : describeMeterLink(meterLink),
    budget: budgetSettings && describeBudget(budgetSettings),
  };
}
