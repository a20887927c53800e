/** Maps `voltine://` links to the routes that have a `path`. */
import { getTabRouteName } from './navigationRef';
import { consumePendingLink } from './pendingLink';
import { DETAIL_ROUTES, FULL_SCREEN_ROUTES, TABS } from './routes';

const mapPaths = (routes) =>
  Object.fromEntries(routes.filter((route) => route.path !== undefined).map((route) => [route.name, route.path]));

const tabScreens = Object.fromEntries(
  TABS.map(({ name, rootRoute }) => [
    getTabRouteName(name),
    { initialRouteName: name, screens: mapPaths([rootRoute, ...DETAIL_ROUTES.filter((route) => route.tab === name)]) },
  ]),
);

export const linking = {
  prefixes: ['voltine://'],
  getInitialURL: consumePendingLink,
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: tabScreens }, ...mapPaths(FULL_SCREEN_ROUTES) } },
};
