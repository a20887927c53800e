/** A month's cost by band, against its budget. */
import { useTranslation } from 'react-i18next';

import { Card, Divider, Pill, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { getBudgetFinding } from '@/utils/findings';

import { CostDonut } from './CostDonut';
import { LabeledBar } from './LabeledBar';

const BUDGET_COLORS = { over: 'error', remaining: 'positive', under: 'positive', partial: 'muted' };

function BudgetBar({ month, coverageRatio, budget: { budgetEur, usedPct, remainingEur } }) {
  const { t } = useTranslation('analysis');
  const { formatEuros, formatPercent, getToday } = useFormat();
  const finding = getBudgetFinding({ remainingEur, coverageRatio, isCurrentMonth: getToday().startsWith(month) });
  const budget = formatEuros(budgetEur, Number.isInteger(budgetEur) ? 0 : 2);
  return (
    <LabeledBar
      label={t('budget.used', { percent: formatPercent(usedPct / 100), budget })}
      value={t(`budget.${finding}`, { amount: formatEuros(Math.abs(remainingEur)) })}
      ratio={usedPct / 100}
      color={BUDGET_COLORS[finding]}
    />
  );
}

/** Notes below the chart say when `totals` is an estimate or does not cover the month. */
export function CostCard({ month, totals, budget }) {
  const { t } = useTranslation('consumption');
  const { formatPercent } = useFormat();
  const isEstimate = totals.estimateReasons.length > 0;
  const hasGaps = Math.round(totals.coverageRatio * 100) < 100;

  return (
    <Card>
      <CostDonut totals={totals} />
      {budget && <Divider />}
      {budget && <BudgetBar month={month} coverageRatio={totals.coverageRatio} budget={budget} />}
      {(isEstimate || hasGaps) && (
        <Row gap={SPACING.sm} wrap>
          {isEstimate && <Pill label={t('estimate.label')} tint="tintBlue" />}
          {hasGaps && (
            <Text variant="caption" color="textSecondary">
              {t('gaps.coverage', { percent: formatPercent(totals.coverageRatio) })}
            </Text>
          )}
        </Row>
      )}
    </Card>
  );
}
