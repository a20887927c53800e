import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const clampToPercent = (ratio) => Math.min(100, Math.max(0, ratio * 100));

/** A bar filled to `ratio` (0 to 1). `secondaryRatio` draws a second fill behind it, such as a forecast. */
export function ProgressBar({
  ratio,
  secondaryRatio = 0,
  color = 'positive',
  secondaryColor,
  trackColor = 'track',
  height = 10,
  label,
}) {
  const { colors } = useTheme();
  const secondaryFill = secondaryColor
    ? { backgroundColor: colors[secondaryColor] }
    : { backgroundColor: colors[color], opacity: 0.25 };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampToPercent(ratio))}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.fill, secondaryFill, { width: `${clampToPercent(secondaryRatio)}%` }]} />
      <View style={[styles.fill, { width: `${clampToPercent(ratio)}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: RADIUS.pill },
});
