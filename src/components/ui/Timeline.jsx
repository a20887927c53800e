import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { MINUTES_PER_DAY, splitAtMidnight } from '@/utils/timeOfDay';

import { HourAxis } from './HourAxis';
import { Row } from './Row';
import { Text } from './Text';

const convertToPercentage = (minuteCount) => `${(minuteCount / MINUTES_PER_DAY) * 100}%`;

/**
 * A 24-hour bar. A span whose end is before its start wraps around midnight, and later spans cover earlier ones.
 * @param {{ spans: { start: string, end: string, color: import('@/constants/theme').ColorName }[], label?: string,
 *   labelWidth?: number, trackColor?: string, height?: number, hasAxis?: boolean, accessibilityLabel?: string }} props
 */
export function Timeline({
  spans,
  label,
  labelWidth = 40,
  trackColor = 'track',
  height = 16,
  hasAxis = false,
  accessibilityLabel,
}) {
  const { colors } = useTheme();
  const segments = spans.flatMap((span) => splitAtMidnight(span).map((range) => ({ ...range, color: span.color })));
  const accessibilityProps = accessibilityLabel && { accessible: true, role: 'img', 'aria-label': accessibilityLabel };

  return (
    <View style={styles.timeline} {...accessibilityProps}>
      <Row gap={0}>
        {Boolean(label) && (
          <Text variant="axis" color="textSecondary" numberOfLines={1} style={{ width: labelWidth }}>
            {label}
          </Text>
        )}
        <View style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
          {segments.map(({ startMinute, endMinute, color }, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                {
                  left: convertToPercentage(startMinute),
                  width: convertToPercentage(endMinute - startMinute),
                  backgroundColor: colors[color],
                },
              ]}
            />
          ))}
        </View>
      </Row>
      {hasAxis && <HourAxis style={Boolean(label) && { marginLeft: labelWidth }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.sm },
  track: { flex: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: { position: 'absolute', top: 0, bottom: 0 },
});
