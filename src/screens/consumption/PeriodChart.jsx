/** The leading figure, the bars and the gaps of a period. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StackedBarChart } from '@/components/charts';
import { Pill, Row, Text } from '@/components/ui';
import { BAND_SEGMENT_COLORS } from '@/constants/bands';
import { SPACING } from '@/constants/theme';
import { useBudgetSettings } from '@/hooks/useBudgetSettings';
import { useConsumptionBars } from '@/hooks/useConsumptionBars';
import { useFormat } from '@/hooks/useFormat';
import { hasReadings } from '@/utils/consumptionItems';
import { addDuration } from '@/utils/period';

import { BarPager } from './BarPager';
import { GapNote } from './GapNote';

// From this total, the leading figure drops its decimals to fit beside the change.
const MIN_WHOLE_KWH = 1000;
// With more bars than a week has, a tap can select the neighbour of the intended one.
const MAX_WIDE_BAR_COUNT = 7;

/** `changePct` compares daily means. A month's label says so, because its assessment compares the months' totals. */
function ChangePill({ changePct, period }) {
  const { t } = useTranslation('consumption');
  const { formatDate, formatPercent } = useFormat();
  const label = t(`change.${period.kind}`, {
    percent: formatPercent(changePct / 100, { isSigned: true }),
    previousMonth: formatDate(addDuration(period.from, { months: -1 }), 'MMM'),
  });
  return <Pill label={label} tint={changePct > 0 ? 'tintPink' : 'tintGreen'} />;
}

function LeadingFigure({ totals, unit }) {
  const { t } = useTranslation('consumption');
  const { formatEuros, formatNumber } = useFormat();
  if (!hasReadings(totals)) {
    return (
      <Text variant="value" color="textSecondary">
        {t('chart.noReadings')}
      </Text>
    );
  }
  const { kWhImported, bill } = totals;
  return (
    <Text variant="figure">
      {unit === 'eur' ? formatEuros(bill.energyEur) : formatNumber(kWhImported, kWhImported < MIN_WHOLE_KWH ? 2 : 0)}
      <Text variant="strong" color="textSecondary" style={styles.unit}>
        {` ${t(unit === 'eur' ? 'chart.ofEnergy' : 'units.kWh')}`}
      </Text>
    </Text>
  );
}

/** `onSelect` receives the pressed bar or null. With `onOpenSelection`, the selected bar's label is a button. */
export function PeriodChart({ consumption, unit, readingRange, selectedKey, onSelect, onOpenSelection }) {
  const { t } = useTranslation('consumption');
  const { formatCompactNumber } = useFormat();
  const { totals, changePct, period } = consumption;
  const bars = useConsumptionBars(consumption, unit);
  const thresholdKWh = useBudgetSettings().data?.dailyThresholdKWh;
  const hasThreshold = Boolean(thresholdKWh) && unit === 'kWh' && period.granularity === 'day';
  const findBar = (key) => bars.find((bar) => bar.key === key) ?? null;
  const selectedBar = findBar(selectedKey);
  const formatEuroTick = (tick) => t('chart.euroTick', { amount: formatCompactNumber(tick, 3) });

  return (
    <>
      <Row gap={SPACING.xs} justify="space-between" wrap style={styles.summary}>
        <LeadingFigure totals={totals} unit={unit} />
        {changePct !== null && <ChangePill changePct={changePct} period={period} />}
      </Row>
      <StackedBarChart
        bars={bars}
        colors={BAND_SEGMENT_COLORS}
        threshold={hasThreshold ? { value: thresholdKWh, label: t('chart.threshold') } : undefined}
        formatTick={unit === 'eur' ? formatEuroTick : undefined}
        selectedKey={selectedKey}
        onSelect={(key) => onSelect(findBar(key))}
        selectionLabel={selectedBar?.summary}
        selectionAction={onOpenSelection && { onPress: onOpenSelection, accessibilityHint: t('chart.openHint') }}
        hint={hasReadings(totals) ? t('chart.hint') : ''}
      />
      {selectedBar && bars.length > MAX_WIDE_BAR_COUNT && (
        <BarPager bars={bars} selectedBar={selectedBar} onSelect={onSelect} />
      )}
      <GapNote consumption={consumption} readingRange={readingRange} style={styles.gapNote} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 40 },
  unit: { letterSpacing: 0 },
  gapNote: { marginTop: SPACING.md },
});
