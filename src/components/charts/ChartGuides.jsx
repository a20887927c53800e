/** The axes, grid and threshold of `StackedBarChart`. Labels are native text, so that they follow the text size. */
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createStyles, useTheme } from '@/context/ThemeContext';

/** The space that `CategoryAxis` needs below the plot. */
export const CATEGORY_AXIS_HEIGHT = 22;
const CATEGORY_LABEL_WIDTH = 64;
const TICK_LABEL_HEIGHT = 20;

/** The labels of `ticks`, each centred on its grid line. */
export function ValueAxis({ ticks, formatTick }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.valueAxis}>
      {ticks.map((tick) => (
        <View key={tick} style={styles.tickLabel}>
          <Text variant="axis" color="textSecondary">
            {formatTick(tick)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A horizontal line at each of `ticks`. */
export function GridLines({ ticks }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {ticks.map((tick) => (
        <View key={tick} style={styles.gridLine} />
      ))}
    </View>
  );
}

/** The label of each bar that has one. A label may be wider than its bar. */
export function CategoryAxis({ bars, selectedKey }) {
  const styles = useStyles();
  return bars.map(
    ({ key, label }, index) =>
      Boolean(label) && (
        <Text
          key={key}
          aria-hidden
          variant="axis"
          color={key === selectedKey ? 'text' : 'textSecondary'}
          align="center"
          numberOfLines={1}
          style={[styles.categoryLabel, { left: `${((index + 0.5) / bars.length) * 100}%` }]}
        >
          {label}
        </Text>
      ),
  );
}

function DashedLine({ width }) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={2}>
      <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.text} strokeWidth={1.25} strokeDasharray="4 4" />
    </Svg>
  );
}

/** A dashed line, `offset` points above the baseline. */
export function ThresholdLine({ offset }) {
  const styles = useStyles();
  return (
    <View style={[styles.threshold, { bottom: offset - 1 }]}>
      <DashedLine width="100%" />
    </View>
  );
}

/** Names `ThresholdLine` below the chart. A label on the line would cover the bars that exceed it. */
export function ThresholdLegend({ label }) {
  const styles = useStyles();
  return (
    <Row gap={SPACING.sm} style={styles.thresholdLegend}>
      <DashedLine width={20} />
      <Text variant="caption" style={styles.thresholdLabel}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  valueAxis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    marginVertical: -TICK_LABEL_HEIGHT / 2,
  },
  tickLabel: { height: TICK_LABEL_HEIGHT, justifyContent: 'center' },
  grid: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.border },
  categoryLabel: {
    position: 'absolute',
    top: '100%',
    width: CATEGORY_LABEL_WIDTH,
    marginTop: 6,
    marginLeft: -CATEGORY_LABEL_WIDTH / 2,
  },
  threshold: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  thresholdLegend: { marginTop: 10 },
  thresholdLabel: { flex: 1 },
}));
