/** The app's bar chart. */
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { playSelectionHaptic } from '@/utils/haptics';

import { BarLayer } from './BarLayer';
import {
  CATEGORY_AXIS_HEIGHT,
  CategoryAxis,
  GridLines,
  ThresholdLegend,
  ThresholdLine,
  ValueAxis,
} from './ChartGuides';
import { buildTicks, sumValues } from './chartScale';
import { SelectionLabel } from './SelectionLabel';

const MAX_TICK_DIGITS = 3;
const MIN_TICK_SPACING = 32;

/**
 * @typedef {object} Bar
 * @property {string} key Unique, also for the repeated hour of a 25-hour day.
 * @property {string} [label] Shown below the bar.
 * @property {string} accessibilityLabel The spoken name and value.
 * @property {number[] | null} values The segments from the bottom up. Null is a gap, drawn as a dashed outline.
 * @property {boolean} [isFuture] Leaves the column of a null bar empty.
 */

/**
 * @param {object} props
 * @param {Bar[]} props.bars
 * @param {import('@/constants/theme').ColorName[]} props.colors One per segment.
 * @param {number} [props.height] Of the plot, in points.
 * @param {{ value: number, label: string }} [props.threshold]
 * @param {(tick: number) => string} [props.formatTick]
 * @param {string | null} [props.selectedKey]
 * @param {(key: string | null) => void} [props.onSelect] Makes the bars selectable. A second press passes null.
 * @param {string} [props.selectionLabel] The selected bar's values. Defaults to its `accessibilityLabel`.
 * @param {{ onPress: () => void, accessibilityHint: string }} [props.selectionAction] Makes that label a button.
 * @param {string} [props.hint] Replaces that label while no bar is selected.
 */
export function StackedBarChart({
  bars,
  colors,
  height = 190,
  threshold,
  formatTick,
  selectedKey,
  onSelect,
  selectionLabel,
  selectionAction,
  hint,
}) {
  const styles = useStyles();
  const { formatCompactNumber } = useFormat();
  const [width, setWidth] = useState(0);
  const highestValue = Math.max(threshold?.value ?? 0, ...bars.map((bar) => sumValues(bar.values)));
  const ticks = buildTicks(highestValue, Math.floor(height / MIN_TICK_SPACING));
  const maxValue = ticks.at(-1);
  const selectedBar = bars.find((bar) => bar.key === selectedKey);

  function toggleBar(bar) {
    playSelectionHaptic();
    onSelect(bar === selectedBar ? null : bar.key);
  }

  function renderColumn(bar) {
    const { key, accessibilityLabel } = bar;
    if (bar.isFuture) return <View key={key} style={styles.column} />;
    if (!onSelect)
      return <View key={key} accessible role="img" aria-label={accessibilityLabel} style={styles.column} />;
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={accessibilityLabel}
        aria-selected={bar === selectedBar}
        onPress={() => toggleBar(bar)}
        style={({ pressed }) => [styles.column, pressed && styles.pressedColumn]}
      />
    );
  }

  return (
    <View>
      {onSelect && (
        <SelectionLabel
          label={selectedBar && (selectionLabel ?? selectedBar.accessibilityLabel)}
          hint={hint}
          positionRatio={bars.indexOf(selectedBar) / Math.max(1, bars.length - 1)}
          {...selectionAction}
        />
      )}
      <Row gap={SPACING.sm} align="stretch" style={styles.chart}>
        <ValueAxis ticks={ticks} formatTick={formatTick ?? ((tick) => formatCompactNumber(tick, MAX_TICK_DIGITS))} />
        <View
          testID="chart-plot"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={[styles.plot, { height }]}
        >
          <GridLines ticks={ticks} />
          {width > 0 && (
            <BarLayer
              bars={bars}
              colorNames={colors}
              maxValue={maxValue}
              width={width}
              height={height}
              selectedKey={selectedBar?.key}
            />
          )}
          {threshold && <ThresholdLine offset={(threshold.value / maxValue) * height} />}
          <CategoryAxis bars={bars} selectedKey={selectedKey} />
          {bars.map(renderColumn)}
        </View>
      </Row>
      {threshold && <ThresholdLegend label={threshold.label} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { marginTop: SPACING.sm, marginBottom: CATEGORY_AXIS_HEIGHT },
  plot: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, borderRadius: SPACING.xs },
  pressedColumn: { backgroundColor: colors.text, opacity: 0.08 },
}));
