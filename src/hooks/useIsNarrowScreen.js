import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns whether the window is narrower than that of a common phone. */
export function useIsNarrowScreen() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
