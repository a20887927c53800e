/** The first tab: the month so far, the alerts, the latest day and the devices, from one request. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SuggestionsEntryCard } from '@/components/SuggestionsEntryCard';
import { LinkCard, QueryView, Screen, SkeletonCard } from '@/components/ui';
import { useDashboard } from '@/hooks/useDashboard';

import { ActiveAlerts } from './ActiveAlerts';
import { DashboardDevices } from './DashboardDevices';
import { DashboardHero } from './DashboardHero';
import { ForecastWarning } from './ForecastWarning';
import { LatestDayCard } from './LatestDayCard';

const PROBLEM_STATUSES = ['pending', 'error', 'revoked'];

function DashboardContent({ dashboard }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { latestDay, budget, forecast, meterLinkStatus } = dashboard;

  return (
    <>
      {latestDay && PROBLEM_STATUSES.includes(meterLinkStatus) && (
        <LinkCard
          tint="tintYellow"
          icon="speedometer-outline"
          title={t(`meter:prompt.${meterLinkStatus}.title`)}
          subtitle={t(`meter:prompt.${meterLinkStatus}.message`)}
          onPress={() => navigation.navigate('Meter')}
        />
      )}
      <ActiveAlerts alerts={dashboard.alerts} />
      {forecast?.dailyAllowanceEur !== undefined && <ForecastWarning forecast={forecast} />}
      {latestDay && <LatestDayCard day={latestDay} />}
      {!budget && (
        <LinkCard
          icon="wallet-outline"
          title={t('budgetPrompt.title')}
          subtitle={t('budgetPrompt.subtitle')}
          onPress={() => navigation.navigate('BudgetSettings')}
        />
      )}
      <DashboardDevices devices={dashboard.devices} nextChanges={dashboard.nextChanges} />
      <SuggestionsEntryCard summary={dashboard.suggestions} />
    </>
  );
}

/** Renders the cached reply at once and replaces it when the request ends. */
export function DashboardScreen() {
  const query = useDashboard();
  const skeleton = (
    <>
      <SkeletonCard height={220} />
      <SkeletonCard height={140} />
    </>
  );
  return (
    <Screen hero={<DashboardHero dashboard={query.data} isLoading={query.isPending} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={skeleton}>
        {(dashboard) => <DashboardContent dashboard={dashboard} />}
      </QueryView>
    </Screen>
  );
}
