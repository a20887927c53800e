import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureRow } from '@/components/FigureRow';
import { Hero, Pill, ScreenHeader, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { addDuration } from '@/utils/period';
import { capitalize } from '@/utils/text';

import { useAssessmentOutcome } from './useAssessmentOutcome';

function getOutcomeColors({ budgetMet, isDark }) {
  if (budgetMet) return { tint: 'brand', color: 'onBrand' };
  // The dark tints are as dark as the header.
  return isDark ? { tint: 'onHeader', color: 'header' } : {};
}

/**
 * The month's totals, its budget outcome, its change and the median of similar homes.
 * @param {{ assessment: import('@/api/schema').components['schemas']['Assessment'] }} props
 */
export function AssessmentHero({ assessment }) {
  const { t } = useTranslation('analysis');
  const { isDark } = useTheme();
  const { formatDate, formatEuros, formatKWh, formatPercent } = useFormat();
  const { month, totalEur, totalKWh, deltaPct, peerMedianKWh, budgetMet } = assessment;
  const outcome = useAssessmentOutcome(assessment);
  const outcomeColors = getOutcomeColors({ budgetMet, isDark });
  const previousMonth = formatDate(addDuration(`${month}-01`, { months: -1 }), 'MMMM');

  const figures = [
    { value: formatKWh(totalKWh, 0), label: t('assessment.used') },
    deltaPct !== null && {
      value: formatPercent(deltaPct / 100, { isSigned: true }),
      label: t('assessment.change', { month: previousMonth }),
    },
    peerMedianKWh !== null && { value: formatKWh(peerMedianKWh, 0), label: t('assessment.peers') },
  ];

  return (
    <Hero color="header">
      <ScreenHeader tone="header" title={capitalize(formatDate(month, 'MMMM yyyy'))} />
      <View style={styles.total}>
        <Text variant="display" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
          {formatEuros(totalEur)}
        </Text>
        {outcome && <Pill {...outcome} {...outcomeColors} />}
      </View>
      <FigureRow figures={figures} color="onHeader" labelColor="onHeaderSecondary" />
    </Hero>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', marginBottom: SPACING.sm },
});
