import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StackedBarChart } from '@/components/charts';
import { LegendItem } from '@/components/charts/LegendItem';
import { Card, Row, Text, Touchable } from '@/components/ui';
import { BAND_APPEARANCES, BAND_SEGMENT_COLORS } from '@/constants/bands';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useConsumptionBars } from '@/hooks/useConsumptionBars';
import { useFormat } from '@/hooks/useFormat';
import { usePeriodName } from '@/hooks/usePeriodName';
import { openConsumption } from '@/navigation/openConsumption';
import { getReadingsEndTime, hasReadings } from '@/utils/consumptionItems';
import { getPeriod } from '@/utils/period';

function BandLegend({ band, sharePct }) {
  const { t } = useTranslation('consumption');
  const { formatPercent } = useFormat();
  const label = (
    <>
      {`${t(`bands.${band}`)} `}
      <Text variant="captionStrong">{formatPercent(sharePct / 100)}</Text>
    </>
  );
  return <LegendItem color={BAND_APPEARANCES[band].color} label={label} style={styles.band} />;
}

/**
 * The hourly chart of the latest day with readings. Pressing it opens that day in Consumption.
 * @param {{ day: import('@/api/schema').components['schemas']['DayConsumption'] }} props
 */
export function LatestDayCard({ day: { date, items, totals } }) {
  const { t } = useTranslation('dashboard');
  const { formatEuros, formatKWh } = useFormat();
  const { formatPeriod } = usePeriodName();
  const period = getPeriod('day', date);
  const bars = useConsumptionBars({ items, totals, period }, 'kWh');
  const hasHours = items.some(hasReadings);
  const endTime = getReadingsEndTime(items);
  const openDay = () => openConsumption(hasHours ? 'day' : 'week', date);

  // The card is not one accessibility element, so that a screen reader reaches each bar. Its heading is the button.
  return (
    <Card accessible={false} role="none" onPress={openDay} style={styles.card}>
      <Touchable onPress={openDay} style={styles.header}>
        <Text variant="heading">{formatPeriod(period)}</Text>
        <Text color="textSecondary">
          <Text variant="strong">{formatKWh(totals.kWhImported)}</Text>
          {` · ${formatEuros(totals.bill.energyEur)}`}
        </Text>
      </Touchable>
      {hasHours ? (
        <StackedBarChart bars={bars} colors={BAND_SEGMENT_COLORS} height={100} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('consumption:gaps.dailyTotalOnly')}
        </Text>
      )}
      <Row gap={SPACING.xs} wrap style={styles.legend}>
        {totals.bill.bands.map((bandTotal) => (
          <BandLegend key={bandTotal.band} {...bandTotal} />
        ))}
        {endTime && (
          <Text variant="caption" color="textSecondary" style={styles.endTime}>
            {t('latestDay.until', { time: endTime })}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.sm,
  },
  legend: { marginTop: 10 },
  band: { marginRight: SPACING.md },
  endTime: { marginLeft: 'auto' },
});
