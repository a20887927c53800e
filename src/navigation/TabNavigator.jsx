import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { getTabRouteName } from './navigationRef';
import { DETAIL_ROUTES, TABS } from './routes';
import { RouteStack } from './RouteStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

/** The five tabs, each with its own stack. */
export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar tabs={TABS} {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, rootRoute }) => (
        <Tab.Screen key={name} name={getTabRouteName(name)}>
          {() => <RouteStack routes={[rootRoute, ...DETAIL_ROUTES]} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
