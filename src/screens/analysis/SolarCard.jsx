import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/FigureRow';
import { ProgressBar } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { FindingCard } from './FindingCard';

/**
 * The measured part of a month's solar energy: produced, self-consumed and exported.
 * @param {{ solar: import('@/api/schema').components['schemas']['SolarTotals'] }} props
 */
export function SolarCard({ solar: { kWhProduced, kWhSelfConsumed, kWhExported, exportIncomeEur } }) {
  const { t } = useTranslation('analysis');
  const { formatEuros, formatKWh, formatPercent } = useFormat();
  const income = exportIncomeEur > 0 && t('solar.income', { amount: formatEuros(exportIncomeEur) });

  if (!kWhProduced || kWhSelfConsumed === null) {
    const title =
      kWhProduced === null
        ? t('solar.exportTitle', { energy: formatKWh(kWhExported, 0) })
        : t('solar.productionTitle', { energy: formatKWh(kWhProduced, 0) });
    return <FindingCard tint="tintGreen" icon="sunny" iconTint="card" title={title} description={income} />;
  }

  const ratio = kWhSelfConsumed / kWhProduced;
  const buildFigure = (kWh, label) => kWh !== null && { value: formatKWh(kWh, 0), label };
  return (
    <FindingCard title={t('solar.selfConsumptionTitle', { percent: formatPercent(ratio) })} description={income}>
      <ProgressBar ratio={ratio} label={t('solar.selfConsumed')} />
      <FigureRow
        figures={[
          buildFigure(kWhProduced, t('solar.produced')),
          buildFigure(kWhSelfConsumed, t('solar.selfConsumed')),
          buildFigure(kWhExported, t('solar.exported')),
        ]}
      />
    </FindingCard>
  );
}
