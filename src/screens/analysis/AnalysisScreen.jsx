/** The Analysis tab: where a month's money went, and how it compares. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryView, Screen, SkeletonCard, TabHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useDashboard } from '@/hooks/useDashboard';
import { useRefreshQueries } from '@/hooks/useRefreshQueries';
import { NoReadingsView } from '@/screens/consumption/NoReadingsView';
import { hasReadings } from '@/utils/consumptionItems';

import { MonthPicker } from './MonthPicker';
import { MonthView } from './MonthView';
import { PeerCard } from './PeerCard';

const SKELETON = (
  <>
    <SkeletonCard height={220} />
    <SkeletonCard height={180} />
    <SkeletonCard height={180} />
  </>
);

function EmptyAnalysis({ peers }) {
  const meterLinkStatus = useDashboard().data?.meterLinkStatus;
  return (
    <>
      <NoReadingsView meterLinkStatus={meterLinkStatus} />
      <PeerCard peers={peers} />
    </>
  );
}

/** Starts at the month of the latest reading. That reply feeds the picker, which thus outlives a failed request. */
export function AnalysisScreen() {
  const { t } = useTranslation('analysis');
  const [selectedMonth, setSelectedMonth] = useState();
  const latestAnalysis = useAnalysis().data;
  const query = useAnalysis(selectedMonth);
  const refreshAnalysis = useRefreshQueries(['analysis', 'assessments']);
  const isEmpty = !latestAnalysis || !hasReadings(latestAnalysis.totals);

  const monthPicker = !isEmpty && (
    <MonthPicker
      months={latestAnalysis.months}
      value={selectedMonth ?? latestAnalysis.month}
      onChange={(month) => setSelectedMonth(month === latestAnalysis.month ? undefined : month)}
    />
  );

  return (
    <Screen header={<TabHeader title={t('tabs.Analysis')} right={monthPicker} />} onRefresh={refreshAnalysis}>
      <QueryView query={query} skeleton={SKELETON}>
        {(analysis) => (
          <View aria-busy={query.isPlaceholderData} style={[styles.cards, query.isPlaceholderData && styles.outdated]}>
            {isEmpty ? <EmptyAnalysis peers={analysis.peers} /> : <MonthView analysis={analysis} />}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: SPACING.md },
  outdated: { opacity: 0.45, pointerEvents: 'none' },
});
