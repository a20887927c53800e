/** The same readings priced with the home's tariff and with the comparison tariff. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Pill, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { getTariffFinding } from '@/utils/findings';

import { FindingCard } from './FindingCard';
import { LabeledBar } from './LabeledBar';

// With fewer days of readings, the summary names their number instead of "12 months".
const MIN_FULL_YEAR_DAY_COUNT = 330;

function CostBar({ label, costEur, otherCostEur }) {
  const { formatEuros } = useFormat();
  const isCheaper = costEur < otherCostEur;
  return (
    <LabeledBar
      label={label}
      value={formatEuros(costEur)}
      ratio={isCheaper ? costEur / otherCostEur : 1}
      color={isCheaper ? 'positive' : 'muted'}
      trackColor="transparent"
    />
  );
}

function YearSummary({ comparison: { lastTwelveMonths, offpeakSharePct, breakEvenOffpeakSharePct } }) {
  const { t } = useTranslation('analysis');
  const { formatEuros, formatPercent } = useFormat();
  const { currentEur, comparisonEur, differenceEur, dayCount } = lastTwelveMonths;
  const period =
    dayCount >= MIN_FULL_YEAR_DAY_COUNT ? t('tariff.twelveMonths') : t('tariff.dayCount', { count: dayCount });
  const sentences = [
    t('tariff.yearCosts', { current: formatEuros(currentEur), comparison: formatEuros(comparisonEur) }),
    offpeakSharePct !== null && t('tariff.offpeakShare', { percent: formatPercent(offpeakSharePct / 100) }),
    breakEvenOffpeakSharePct !== null &&
      t('tariff.breakEven', { percent: formatPercent(breakEvenOffpeakSharePct / 100) }),
  ];

  return (
    <Card accessible tint={differenceEur < 0 ? 'tintYellow' : 'tintGreen'} style={styles.summary}>
      <Text variant="captionStrong">
        {t(`tariff.year.${getTariffFinding(differenceEur)}`, { period, amount: formatEuros(Math.abs(differenceEur)) })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

/**
 * Shows the month as two bars, and the last 12 months as a summary.
 * @param {{ comparison: import('@/api/schema').components['schemas']['TariffComparison'], onEdit: () => void }} props
 */
export function TariffCard({ comparison, onEdit }) {
  const { t } = useTranslation('analysis');
  const { formatEuros } = useFormat();
  const { currentKind, comparisonKind, month, lastTwelveMonths } = comparison;
  const { currentEur, comparisonEur, differenceEur } = month;
  const amount = formatEuros(Math.abs(differenceEur));

  return (
    <FindingCard title={t(`tariff.month.${getTariffFinding(differenceEur)}`, { amount })}>
      <CostBar
        label={t('tariff.current', { kind: t(`tariff.kinds.${currentKind}`) })}
        costEur={currentEur}
        otherCostEur={comparisonEur}
      />
      <CostBar label={t(`tariff.kinds.${comparisonKind}`)} costEur={comparisonEur} otherCostEur={currentEur} />
      <YearSummary comparison={comparison} />
      <Row gap={0} justify="space-between" wrap style={styles.footer}>
        <Button variant="link" size="small" label={t('tariff.edit')} onPress={onEdit} />
        {(month.isEstimate || lastTwelveMonths.isEstimate) && (
          <Pill label={t('consumption:estimate.label')} tint="tintBlue" />
        )}
      </Row>
    </FindingCard>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.md, gap: 2, borderRadius: RADIUS.field },
  // Keeps the link's 44-point target without adding to the card's padding.
  footer: { marginVertical: -10 },
});
