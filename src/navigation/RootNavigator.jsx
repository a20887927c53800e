/** Chooses between the three flows: authentication, onboarding and the tabs. */
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { PendingScreen } from '@/components/PendingScreen';
import { useTheme } from '@/context/ThemeContext';
import { useLocaleSync, useUser } from '@/hooks/useAccount';
import { useHome } from '@/hooks/useHome';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useAuthStore } from '@/stores/authStore';

import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { FULL_SCREEN_ROUTES } from './routes';
import { authRoutes } from './routes/authRoutes';
import { onboardingRoutes } from './routes/onboardingRoutes';
import { RouteStack } from './RouteStack';
import { TabNavigator } from './TabNavigator';

const MAIN_ROUTES = [{ name: 'Tabs', component: TabNavigator }, ...FULL_SCREEN_ROUTES];
const ONBOARDING_ROUTES = [...onboardingRoutes, ...FULL_SCREEN_ROUTES];
const ROUTE_NAME_BY_STEP = { home: 'HomeStep', tariff: 'TariffStep', meter: 'MeterStep' };

/** A root stack in its own container, so that no screen of one flow survives into the next. */
function Flow({ routes, initialRouteName, hasDeepLinks = false, children }) {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer ref={navigationRef} linking={hasDeepLinks ? linking : undefined} theme={theme}>
      <RouteStack routes={routes} initialRouteName={initialRouteName} />
      {children}
    </NavigationContainer>
  );
}

function LiveUpdates() {
  useLiveUpdates();
  return null;
}

function SignedInFlow() {
  const userQuery = useUser();
  // Screens format dates in the home's time zone, so none renders before the home is known.
  const homeQuery = useHome();
  const isNewSession = useAuthStore((state) => state.initialUser !== null);
  useLocaleSync();

  if (userQuery.data === undefined || homeQuery.data === undefined)
    return <PendingScreen queries={[userQuery, homeQuery]} />;

  const { onboardingStep } = userQuery.data;
  if (onboardingStep !== 'done') {
    // A cached step can be behind the server's, and the stack reads its first route only once.
    if (userQuery.isFetching && !userQuery.isFetchedAfterMount && !isNewSession)
      return <PendingScreen queries={[userQuery]} />;
    return (
      <Flow key="onboarding" routes={ONBOARDING_ROUTES} initialRouteName={ROUTE_NAME_BY_STEP[onboardingStep]}>
        {homeQuery.data && <LiveUpdates />}
      </Flow>
    );
  }
  return (
    <Flow key="main" routes={MAIN_ROUTES} hasDeepLinks>
      <LiveUpdates />
    </Flow>
  );
}

/** Shows the authentication screens, the onboarding step at which the user stopped, or the tabs. */
export function RootNavigator() {
  const isSignedIn = useAuthStore((state) => state.token !== null);
  const signOutReason = useAuthStore((state) => state.signOutReason);
  if (isSignedIn) return <SignedInFlow />;
  return <Flow routes={authRoutes} initialRouteName={signOutReason ? 'SignIn' : 'Welcome'} />;
}
