/** The month's cost, its share of the budget and its forecast. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Row, Text, Touchable } from '@/components/ui';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLimitFormat } from '@/hooks/useLimitFormat';
import { floorCoverageRatio } from '@/utils/consumptionItems';
import { getLastDate, getPeriod } from '@/utils/period';

import { useHeroColors } from './useHeroColors';

// A linked meter always lacks the current day, so a higher coverage is the normal case and is not mentioned.
const MIN_NORMAL_COVERAGE_RATIO = 0.9;

function getOutlook(budget, forecast) {
  if (budget.remainingEur < 0) return 'over';
  if (!forecast) return 'remaining';
  return forecast.isOverBudget ? 'atRisk' : 'onTrack';
}

function Caption({ isStrong = false, ...textProps }) {
  return <Text variant={isStrong ? 'captionStrong' : 'caption'} color={useHeroColors().text} {...textProps} />;
}

function BudgetStatus({ budget, forecast }) {
  const { t } = useTranslation('dashboard');
  const { formatEuros, formatPercent } = useFormat();
  const { formatBudget } = useLimitFormat();
  const amount = formatEuros(Math.abs(budget.remainingEur));
  const share = { percent: formatPercent(budget.usedPct / 100), budget: formatBudget(budget.budgetEur) };
  return (
    <Row gap={SPACING.xs} justify="space-between" wrap style={styles.budgetStatus}>
      <Caption isStrong>{t(`outlook.${getOutlook(budget, forecast)}`, { amount })}</Caption>
      <Caption>{t('month.budgetShare', share)}</Caption>
    </Row>
  );
}

function ForecastCaption({ forecast, today }) {
  const { t } = useTranslation('dashboard');
  const { formatDate, formatEuros } = useFormat();
  return (
    <Caption>
      {t('forecast.total', {
        amount: formatEuros(forecast.totalEur, 0),
        low: formatEuros(forecast.lowEur, 0),
        high: formatEuros(forecast.highEur, 0),
        date: formatDate(getLastDate(getPeriod('month', today)), 'd MMM'),
      })}
    </Caption>
  );
}

/** @param {{ dashboard: import('@/api/schema').components['schemas']['Dashboard'] }} props With readings this month. */
export function MonthToDate({ dashboard }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const heroColors = useHeroColors();
  const { formatEuros, formatKWh, formatPercent } = useFormat();
  const { today, monthToDate, budget, forecast } = dashboard;
  const { bill, coverageRatio, estimateReasons } = monthToDate;
  const notes = [
    estimateReasons.length > 0 && t('month.estimate'),
    bill.standingChargeEur > 0 && t('month.standingCharge', { amount: formatEuros(bill.standingChargeEur) }),
    coverageRatio < MIN_NORMAL_COVERAGE_RATIO &&
      t('month.coverage', { percent: formatPercent(floorCoverageRatio(coverageRatio)) }),
  ].filter(Boolean);
  const forecastCaption = forecast && <ForecastCaption forecast={forecast} today={today} />;

  return (
    <View style={styles.container}>
      <View>
        <Row gap={0} align="baseline" wrap style={styles.figures}>
          <Text variant="display" color={heroColors.accent} style={styles.cost}>
            {formatEuros(bill.totalEur)}
          </Text>
          <Text variant="strong" color={heroColors.text}>
            {formatKWh(monthToDate.kWhImported, 0)}
          </Text>
        </Row>
        {notes.length > 0 && <Caption style={styles.notes}>{notes.join(' · ')}</Caption>}
      </View>
      {budget && (
        <Touchable
          accessibilityHint={t('month.editBudget')}
          onPress={() => navigation.navigate('BudgetSettings')}
          style={styles.budget}
        >
          <ProgressBar
            label={t('month.budgetUsed')}
            ratio={budget.usedPct / 100}
            secondaryRatio={forecast ? forecast.totalEur / budget.budgetEur : 0}
            color={budget.remainingEur < 0 ? 'error' : heroColors.accent}
            trackColor={heroColors.overlay}
            height={12}
          />
          <BudgetStatus budget={budget} forecast={forecast} />
          {forecastCaption}
        </Touchable>
      )}
      {!budget && forecastCaption}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 14 },
  cost: { marginRight: 10 },
  figures: { marginTop: -SPACING.sm, pointerEvents: 'none' },
  notes: { marginTop: -SPACING.xs },
  budget: { gap: 2, minHeight: TOUCH_TARGET },
  budgetStatus: { marginTop: 6 },
});
