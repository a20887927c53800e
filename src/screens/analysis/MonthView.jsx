import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EstimateBanners } from '@/components/EstimateBanners';
import { EmptyView, LinkCard } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { hasReadings } from '@/utils/consumptionItems';

import { AssessmentsEntryCard } from './AssessmentsEntryCard';
import { CostCard } from './CostCard';
import { HabitCards } from './HabitCards';
import { PeerCard } from './PeerCard';
import { SolarCard } from './SolarCard';
import { TariffCard } from './TariffCard';

function CostSection({ analysis: { month, totals, budget, tariffComparison } }) {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const openComparisonTariff = () => navigation.navigate('ComparisonTariff');

  if (!hasReadings(totals)) {
    return (
      <EmptyView
        icon="calendar-clear-outline"
        title={t('emptyMonth.title', { month: formatDate(month, 'MMMM') })}
        message={t('emptyMonth.message')}
        actionLabel={t('meter:import.title')}
        onAction={() => navigation.navigate('MeterImport')}
      />
    );
  }
  return (
    <>
      <CostCard month={month} totals={totals} budget={budget} />
      <EstimateBanners reasons={totals.estimateReasons} />
      {tariffComparison ? (
        <TariffCard comparison={tariffComparison} onEdit={openComparisonTariff} />
      ) : (
        <LinkCard
          tint="tintGreen"
          icon="swap-horizontal"
          title={t('tariff.prompt.title')}
          subtitle={t('tariff.prompt.subtitle')}
          onPress={openComparisonTariff}
        />
      )}
    </>
  );
}

/**
 * The cards of one month.
 * @param {{ analysis: import('@/api/schema').components['schemas']['Analysis'] }} props
 */
export function MonthView({ analysis }) {
  return (
    <>
      <CostSection analysis={analysis} />
      <PeerCard peers={analysis.peers} />
      <AssessmentsEntryCard />
      {analysis.habits && <HabitCards habits={analysis.habits} />}
      {analysis.solar && <SolarCard solar={analysis.solar} />}
    </>
  );
}
