import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { useTheme } from '@/context/ThemeContext';
import { useAuthStore } from '@/stores/authStore';

import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { authRoutes } from './routes/authRoutes';
import { RouteStack } from './RouteStack';
import { SignedInNavigator } from './SignedInNavigator';

/** Shows the authentication screens, or the app of the signed-in user. */
export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const isSignedIn = useAuthStore((state) => state.token !== null);
  const signOutReason = useAuthStore((state) => state.signOutReason);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const firstAuthRoute = signOutReason ? 'SignIn' : 'Welcome';

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      {isSignedIn ? (
        <SignedInNavigator />
      ) : (
        <RouteStack routes={authRoutes} initialRouteName={firstAuthRoute} navigationKey={firstAuthRoute} />
      )}
    </NavigationContainer>
  );
}
