import { QueryView, Screen } from '@/components/ui';
import { useUser } from '@/hooks/useAccount';
import { useHome } from '@/hooks/useHome';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';

import { FULL_SCREEN_ROUTES } from './routes';
import { onboardingRoutes } from './routes/onboardingRoutes';
import { RouteStack } from './RouteStack';
import { TabNavigator } from './TabNavigator';

const MAIN_ROUTES = [{ name: 'Tabs', component: TabNavigator }, ...FULL_SCREEN_ROUTES];
const ONBOARDING_ROUTES = [...onboardingRoutes, ...FULL_SCREEN_ROUTES];
const FIRST_ROUTE_BY_STEP = { home: 'HomeStep', tariff: 'TariffStep', meter: 'MeterStep', done: 'Tabs' };

function LiveUpdates() {
  useLiveUpdates();
  return null;
}

/** Shows the onboarding step at which the user stopped, or the tabs. */
export function SignedInNavigator() {
  const userQuery = useUser();
  // Screens format dates in the home's time zone, so none renders before the home is known.
  const homeQuery = useHome();

  const pendingQuery = [userQuery, homeQuery].find((query) => query.data === undefined);
  if (pendingQuery) {
    return (
      <Screen>
        <QueryView
          query={{ ...pendingQuery, refetch: () => Promise.all([userQuery.refetch(), homeQuery.refetch()]) }}
        />
      </Screen>
    );
  }

  const { onboardingStep } = userQuery.data;
  const isOnboarded = onboardingStep === 'done';
  return (
    <>
      <RouteStack
        routes={isOnboarded ? MAIN_ROUTES : ONBOARDING_ROUTES}
        initialRouteName={FIRST_ROUTE_BY_STEP[onboardingStep]}
        navigationKey={isOnboarded ? 'main' : 'onboarding'}
      />
      {homeQuery.data && <LiveUpdates />}
    </>
  );
}
