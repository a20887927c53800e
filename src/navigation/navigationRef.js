/** Navigation between tabs, also from outside a screen. */
import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Returns the route name of the stack behind a tab. */
export const getTabRouteName = (tab) => `${tab}Tab`;

/**
 * Closes the screens that cover the tabs and opens `screen` in `tab`. Does nothing while the tabs are not mounted.
 * @param {'Dashboard' | 'Consumption' | 'Analysis' | 'Devices' | 'Profile'} tab
 * @param {{ screen?: string, params?: object }} [target] Defaults to the tab's first screen.
 */
export function navigateToTab(tab, { screen = tab, params } = {}) {
  if (!navigationRef.isReady() || !navigationRef.getRootState().routeNames.includes('Tabs')) return;
  const stackTarget = { screen, params, initial: screen === tab, pop: true };
  navigationRef.navigate('Tabs', { screen: getTabRouteName(tab), params: stackTarget }, { pop: true });
}
