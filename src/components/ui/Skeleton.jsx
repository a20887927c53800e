/** Placeholders shown while data loads. */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const MIN_HEIGHT_WITH_BLOCK = 110;

/** A pulsing block. */
export function Skeleton({ width = '100%', height = 14, radius = RADIUS.pill, color = 'track', style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor: colors[color] }, pulse, style]} />
  );
}

/** A card of `height` with two placeholder lines and, if it is tall enough, a block. */
export function SkeletonCard({ height = 140, style }) {
  return (
    <Card style={[{ height }, style]}>
      <View style={styles.lines}>
        <Skeleton width="60%" />
        <Skeleton width="35%" height={12} />
      </View>
      {height >= MIN_HEIGHT_WITH_BLOCK && <Skeleton height="auto" radius={SPACING.md} style={styles.block} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.sm },
  block: { flex: 1 },
});
