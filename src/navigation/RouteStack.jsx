import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createNativeStackNavigator();

/**
 * A native stack of `routes`. Screens draw their own headers.
 * @param {{ routes: import('./routes').Route[], initialRouteName?: string }} props
 */
export function RouteStack({ routes, initialRouteName }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {routes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
