import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

/**
 * Returns the `{ label, icon, tint }` of "Partial data" or of the budget outcome. Null for a month with neither.
 * @param {import('@/api/schema').components['schemas']['Assessment']} assessment
 */
export function useAssessmentOutcome({ isPartial, budget, budgetMet }) {
  const { t } = useTranslation('analysis');
  const { formatEuros } = useFormat();
  if (isPartial) return { label: t('budget.partial'), icon: 'contrast', tint: 'tintYellow' };
  if (budgetMet === null) return null;

  const amount = formatEuros(Math.abs(budget.remainingEur));
  return budgetMet
    ? { label: t('budget.under', { amount }), icon: 'checkmark', tint: 'tintGreen' }
    : { label: t('budget.over', { amount }), icon: 'arrow-up', tint: 'tintPink' };
}
