/** The Consumption tab: energy and cost by hour, day, week and month. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, SegmentedControl, SkeletonCard, TabHeader } from '@/components/ui';
import { useDashboard } from '@/hooks/useDashboard';

import { NoReadingsView } from './NoReadingsView';
import { PeriodView } from './PeriodView';

/** The Dashboard's reply tells which dates have readings. */
export function ConsumptionScreen() {
  const { t } = useTranslation('consumption');
  const dashboardQuery = useDashboard();
  const [unit, setUnit] = useState('kWh');

  if (!dashboardQuery.data?.latestDay) {
    return (
      <Screen header={<TabHeader title={t('title')} />} onRefresh={dashboardQuery.refetch}>
        <QueryView query={dashboardQuery} skeleton={<SkeletonCard height={400} />}>
          {(dashboard) => <NoReadingsView meterLinkStatus={dashboard.meterLinkStatus} />}
        </QueryView>
      </Screen>
    );
  }

  const unitOptions = [
    { value: 'kWh', label: t('units.kWh') },
    { value: 'eur', label: t('units.eur'), accessibilityLabel: t('units.euros') },
  ];
  const unitToggle = (
    <SegmentedControl isCompact label={t('units.label')} options={unitOptions} value={unit} onChange={setUnit} />
  );
  return (
    <PeriodView
      header={<TabHeader title={t('title')} right={unitToggle} />}
      dashboardQuery={dashboardQuery}
      unit={unit}
    />
  );
}
