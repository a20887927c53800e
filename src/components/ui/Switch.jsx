import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, TOUCH_TARGET, TRANSITION_DURATION_MS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

/** An on/off control with the same look on iOS and Android. `label` is what a screen reader says. */
export function Switch({ value, onChange, label, disabled = false }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) }],
  }));

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={toggleValue}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: { width: 48, height: 30, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.muted },
  trackOn: { backgroundColor: colors.positive },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onPositive },
}));
