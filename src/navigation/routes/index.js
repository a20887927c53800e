/** Every screen of a signed-in user. */
import { analysisRoutes } from './analysisRoutes';
import { devicesRoutes } from './devicesRoutes';
import { profileRoutes } from './profileRoutes';
import { trackingRoutes } from './trackingRoutes';

/**
 * @typedef {object} Route
 * @property {string} name A route named like a tab is that tab's first screen.
 * @property {React.ComponentType} component
 * @property {string} [path] Its deep link, after `voltine://`.
 * @property {string} [tab] Keeps the tab bar visible. Every tab can push the screen, and its deep link opens this one.
 */

const ROUTES = [...trackingRoutes, ...analysisRoutes, ...devicesRoutes, ...profileRoutes];

export const TABS = [
  { name: 'Dashboard', icon: 'home' },
  { name: 'Consumption', icon: 'stats-chart' },
  { name: 'Analysis', icon: 'pie-chart' },
  { name: 'Devices', icon: 'toggle' },
  { name: 'Profile', icon: 'person' },
].map((tab) => ({ ...tab, rootRoute: ROUTES.find((route) => route.name === tab.name) }));

const pushedRoutes = ROUTES.filter((route) => !TABS.some((tab) => tab.rootRoute === route));

/** Screens pushed inside a tab. */
export const DETAIL_ROUTES = pushedRoutes.filter((route) => route.tab);

/** Screens that cover the tabs. Onboarding can open them too. */
export const FULL_SCREEN_ROUTES = pushedRoutes.filter((route) => !route.tab);
