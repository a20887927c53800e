/** Budget & alerts: the monthly budget, the daily threshold and their alerts. */
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/FormScreen';
import { QueryView, Screen, ScreenHeader, StaleDataBanner } from '@/components/ui';
import { useBudgetForm } from '@/hooks/useBudgetForm';
import { useBudgetSettings } from '@/hooks/useBudgetSettings';
import { useLimitFormat } from '@/hooks/useLimitFormat';

import { LimitCard } from './LimitCard';
import { NotificationBanner } from './NotificationBanner';
import { useThresholdHint } from './useThresholdHint';

function BudgetForm({ header, query }) {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const { formatBudget, formatThreshold } = useLimitFormat();
  const form = useBudgetForm(query.data, () => navigation.goBack());
  const thresholdHint = useThresholdHint(useWatch({ control: form.control, name: 'dailyThresholdKWh' }));

  return (
    <FormScreen form={form} header={header}>
      <StaleDataBanner query={query} />
      <NotificationBanner />
      <LimitCard
        form={form}
        name="monthlyBudgetEur"
        switchName="budgetAlertOn"
        header={{
          icon: 'wallet-outline',
          iconTint: 'tintGreen',
          title: t('budget.title'),
          subtitle: t('budget.subtitle'),
        }}
        label={t('budget.label')}
        unit={t('consumption:units.eur')}
        hint={t('budget.hint')}
        formatRangeMessage={(min, max) => t('budget.range', { min: formatBudget(min), max: formatBudget(max) })}
      />
      <LimitCard
        form={form}
        name="dailyThresholdKWh"
        switchName="thresholdAlertOn"
        header={{
          icon: 'flash-outline',
          iconTint: 'tintYellow',
          title: t('threshold.title'),
          subtitle: t('threshold.subtitle'),
        }}
        label={t('threshold.label')}
        unit={t('consumption:units.kWh')}
        hint={thresholdHint}
        formatRangeMessage={(min, max) =>
          t('threshold.range', { min: formatThreshold(min), max: formatThreshold(max) })
        }
      />
    </FormScreen>
  );
}

/** Shows the form once the saved settings are known. */
export function BudgetSettingsScreen() {
  const { t } = useTranslation('budget');
  const query = useBudgetSettings();
  const header = <ScreenHeader title={t('settings.title')} />;
  if (query.data) return <BudgetForm header={header} query={query} />;
  return (
    <Screen header={header}>
      <QueryView query={query} />
    </Screen>
  );
}
