/** The Consumption screen of a home with readings. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, QueryView, Screen, SegmentedControl, Skeleton, StaleDataBanner } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useConsumption } from '@/hooks/useConsumption';
import { getPeriod } from '@/utils/period';

import { PeriodChart } from './PeriodChart';
import { PeriodHeader } from './PeriodHeader';
import { PeriodTotals } from './PeriodTotals';
import { SwipeArea } from './SwipeArea';
import { usePeriodNavigation } from './usePeriodNavigation';

const KIND_BY_GRANULARITY = { hour: 'day', day: 'week', week: 'twelveWeeks', month: 'year' };

/** Returns the selected bar of `period` and its setter. A selection does not carry over to another period. */
function useBarSelection(period) {
  const periodKey = `${period.kind}/${period.from}`;
  const [selection, setSelection] = useState({ periodKey, bar: null });
  if (selection.periodKey !== periodKey) setSelection({ periodKey, bar: null });
  return [selection.bar, (bar) => setSelection({ periodKey, bar })];
}

/** Shows the period tabs below `header`, the chart in `unit`, and the bill of the period or of its selected bar. */
export function PeriodView({ header, dashboardQuery, unit }) {
  const { t } = useTranslation('consumption');
  const periodNavigation = usePeriodNavigation(dashboardQuery.data);
  const { period, readingRange, showPeriod, showPrevious, showNext } = periodNavigation;
  const query = useConsumption(period);
  const [selectedBar, setSelectedBar] = useBarSelection(period);

  // The server bills whole days, so an hour has no period of its own. Neither has a gap.
  const hasBarPeriod = Boolean(selectedBar?.values) && period.granularity !== 'hour';
  const billedPeriod = hasBarPeriod ? getPeriod(period.granularity, selectedBar.date) : period;
  const billQuery = useConsumption(billedPeriod);
  const billedConsumption = billQuery.data ?? query.data;

  const headerWithTabs = (
    <>
      {header}
      <SegmentedControl
        label={t('granularity.label')}
        options={Object.keys(KIND_BY_GRANULARITY).map((value) => ({ value, label: t(`granularity.${value}`) }))}
        value={period.granularity}
        onChange={(granularity) => showPeriod(KIND_BY_GRANULARITY[granularity], selectedBar?.date)}
      />
    </>
  );

  return (
    <Screen header={headerWithTabs} onRefresh={() => Promise.all([dashboardQuery.refetch(), query.refetch()])}>
      <StaleDataBanner query={query} />
      <Card style={styles.chartCard}>
        <PeriodHeader {...periodNavigation} />
        <SwipeArea onSwipeRight={showPrevious} onSwipeLeft={showNext}>
          <QueryView query={query} hasBanner={false} skeleton={<Skeleton height={300} radius={RADIUS.field} />}>
            {(consumption) => (
              <View aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && styles.outdated}>
                <PeriodChart
                  consumption={consumption}
                  unit={unit}
                  readingRange={readingRange}
                  selectedKey={selectedBar?.key}
                  onSelect={setSelectedBar}
                  onOpenSelection={hasBarPeriod ? () => showPeriod(billedPeriod.kind, selectedBar.date) : undefined}
                />
              </View>
            )}
          </QueryView>
        </SwipeArea>
      </Card>
      {billedConsumption && (
        <PeriodTotals consumption={billedConsumption} style={billQuery.isPlaceholderData && styles.outdated} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chartCard: { paddingTop: SPACING.xs, gap: 0 },
  outdated: { opacity: 0.45, pointerEvents: 'none' },
});
