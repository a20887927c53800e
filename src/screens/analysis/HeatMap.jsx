/** Mean consumption by weekday and hour. A screen reader gets one sentence per weekday instead of 168 cells. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HourAxis, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { findHighestHour, getLevel, LEVEL_COUNT } from '@/utils/heatMap';
import { capitalize } from '@/utils/text';
import { formatTimeOfDay, WEEKDAYS } from '@/utils/timeOfDay';

const CELL_GAP = 2;
const LABEL_WIDTH = 34;
const LEVELS = Array.from({ length: LEVEL_COUNT }, (_, level) => level);
const MIN_OPACITY = 0.1;

function Cell({ level }) {
  const styles = useStyles();
  if (level === null) return <View style={[styles.cell, styles.gap]} />;
  const opacity = MIN_OPACITY + (1 - MIN_OPACITY) * (level / (LEVEL_COUNT - 1)) ** 2;
  return <View style={[styles.cell, styles.measured, { opacity }]} />;
}

function WeekdayRow({ weekday, hourlyKWh, maxKWh }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const { formatKWh, formatWeekday } = useFormat();
  const highest = findHighestHour(hourlyKWh);
  const summary = highest
    ? t('habits.highest', { time: formatTimeOfDay(highest.hour * 60), energy: formatKWh(highest.kWh) })
    : t('habits.noReadings');

  return (
    <Row gap={0} accessible role="img" aria-label={`${formatWeekday(weekday, 'EEEE')}, ${summary}`}>
      <Text variant="axis" color="textSecondary" numberOfLines={1} style={styles.weekday}>
        {capitalize(formatWeekday(weekday))}
      </Text>
      <Row gap={CELL_GAP} align="stretch" style={styles.cells}>
        {hourlyKWh.map((kWh, hour) => (
          <Cell key={hour} level={kWh === null ? null : getLevel(kWh, maxKWh)} />
        ))}
      </Row>
    </Row>
  );
}

/** @param {{ rows: (number | null)[][] }} props 7 rows from Monday of 24 means in kWh. Null is a gap. */
export function HeatMap({ rows }) {
  const styles = useStyles();
  const { formatKWh, formatNumber } = useFormat();
  const maxKWh = Math.max(...rows.flat().map((kWh) => kWh ?? 0));

  return (
    <View style={styles.grid}>
      {WEEKDAYS.map((weekday, index) => (
        <WeekdayRow key={weekday} weekday={weekday} hourlyKWh={rows[index]} maxKWh={maxKWh} />
      ))}
      <HourAxis style={styles.hourAxis} />
      <Row aria-hidden gap={SPACING.sm} justify="flex-end" style={styles.legend}>
        <Text variant="axis" color="textSecondary">
          {formatNumber(0)}
        </Text>
        <Row gap={CELL_GAP} align="stretch" style={styles.legendCells}>
          {LEVELS.map((level) => (
            <Cell key={level} level={level} />
          ))}
        </Row>
        <Text variant="axis" color="textSecondary">
          {formatKWh(maxKWh)}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { gap: CELL_GAP },
  weekday: { width: LABEL_WIDTH },
  cells: { flex: 1, height: 18 },
  cell: { flex: 1, borderRadius: 3 },
  measured: { backgroundColor: colors.energy },
  // An outline takes no space, so a gap is as wide as the other cells.
  gap: { outlineWidth: 1, outlineOffset: -1, outlineStyle: 'dashed', outlineColor: colors.muted },
  hourAxis: { marginLeft: LABEL_WIDTH, marginTop: SPACING.xs },
  legend: { marginTop: SPACING.sm },
  legendCells: { width: 82, height: 10 },
}));
