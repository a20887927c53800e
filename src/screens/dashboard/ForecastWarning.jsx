import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/** Gives the date on which the budget runs out and the daily cost that would keep to it. */
export function ForecastWarning({ forecast: { budgetExhaustedDate, dailyAllowanceEur } }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { formatDate, formatEuros } = useFormat();
  return (
    <LinkCard
      tint="tintYellow"
      icon="trending-up"
      title={t('forecast.exhausted', { date: formatDate(budgetExhaustedDate, 'd MMM') })}
      subtitle={t('forecast.allowance', { amount: formatEuros(dailyAllowanceEur) })}
      onPress={() => navigation.navigate('BudgetSettings')}
    />
  );
}
