/** Draws the bars of `StackedBarChart` with react-native-chart-kit. */
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

import { sumValues } from './chartScale';

// The library's padding around its plot when the labels are empty. It has no option for it; a test pins the values.
const PLOT_INSETS = { top: 18, right: 14, bottom: 34, left: 10 };
const GAP_HEIGHT = 16;
const ZERO_HEIGHT = 2;
const MAX_RADIUS = 7;
const UNSELECTED_OPACITY = 0.45;

const formatEmptyLabel = () => '';

function buildSegmentPath({ x, y, width, height }, isTop) {
  const radius = isTop ? Math.min(MAX_RADIUS, width / 2.5, height) : 0;
  const arc = `a${radius},${radius} 0 0 1 ${radius}`;
  return `M${x},${y + height} V${y + radius} ${arc},${-radius} H${x + width - radius} ${arc},${radius} V${y + height} Z`;
}

/** The library draws nothing for null or 0, so a gap and a zero are series of their own with a fixed height. */
function buildRow({ key, values, isFuture }, unitsPerPoint) {
  if (values === null) return { key, gap: isFuture ? null : GAP_HEIGHT * unitsPerPoint };
  const total = sumValues(values);
  const minTotal = ZERO_HEIGHT * unitsPerPoint;
  if (total === 0) return { key, zero: minTotal };
  const scale = Math.max(1, minTotal / total);
  return {
    key,
    topSeriesKey: `segment${values.findLastIndex((value) => value > 0)}`,
    ...Object.fromEntries(values.map((value, index) => [`segment${index}`, value > 0 ? value * scale : null])),
  };
}

/** Fills a plot of `width` by `height` points whose top edge is `maxValue`. */
export function BarLayer({ bars, colorNames, maxValue, width, height, selectedKey }) {
  const { colors } = useTheme();
  const series = [
    ...colorNames.map((name, index) => ({ yKey: `segment${index}`, color: colors[name] })),
    { yKey: 'gap', color: colors.textSecondary },
    { yKey: 'zero', color: colors.textSecondary },
  ];

  function renderSegment({ bar }) {
    const { seriesKey, color, raw: row } = bar;
    const bounds = { x: bar.x, y: bar.y, width: bar.width, height: bar.height };
    const opacity = selectedKey === undefined || selectedKey === row.key ? 1 : UNSELECTED_OPACITY;
    if (seriesKey === 'zero') return <Rect testID="chart-zero" {...bounds} rx={1} fill={color} opacity={opacity} />;
    if (seriesKey === 'gap') {
      const radius = Math.min(MAX_RADIUS, bar.width / 3);
      return <Rect testID="chart-gap" {...bounds} rx={radius} fill="none" stroke={color} strokeDasharray="2.5 2.5" />;
    }
    const path = buildSegmentPath(bounds, seriesKey === row.topSeriesKey);
    // The first path hides the grid behind a translucent segment.
    return (
      <>
        <Path d={path} fill={colors.card} />
        <Path testID="chart-segment" d={path} fill={color} opacity={opacity} />
      </>
    );
  }

  return (
    <View testID="chart-bars" aria-hidden style={styles.layer}>
      <BarChart
        mode="stacked"
        data={bars.map((bar) => buildRow(bar, maxValue / height))}
        xKey="key"
        series={series}
        yDomain={[0, maxValue]}
        width={width + PLOT_INSETS.left + PLOT_INSETS.right}
        height={height + PLOT_INSETS.top + PLOT_INSETS.bottom}
        barWidthRatio={0.76}
        theme={{ background: colors.transparent, plotBackground: colors.transparent }}
        legend={false}
        showHorizontalGridLines={false}
        showXAxisLabels={false}
        showYAxisLabels={false}
        formatXLabel={formatEmptyLabel}
        formatYLabel={formatEmptyLabel}
        renderBar={renderSegment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: -PLOT_INSETS.top, left: -PLOT_INSETS.left, pointerEvents: 'none' },
});
