import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';
import { parseDecimal } from '@/utils/decimal';

import { useApiForm } from './useApiForm';
import { hasAlertOn } from './useBudgetSettings';
import { useFormat } from './useFormat';
import { usePushPermission } from './usePush';

/**
 * The form of Budget & alerts. Saving an enabled alert asks for the notification permission if it is undecided.
 * @param {import('@/api/schema').components['schemas']['BudgetSettings']} settings
 * @param {() => void} onSaved
 */
export function useBudgetForm(settings, onSaved) {
  const { t } = useTranslation('budget');
  const { formatDecimalInput } = useFormat();
  const { permissionState, requestPermission } = usePushPermission();

  return useApiForm({
    defaultValues: {
      monthlyBudgetEur: formatDecimalInput(settings.monthlyBudgetEur),
      dailyThresholdKWh: formatDecimalInput(settings.dailyThresholdKWh),
      budgetAlertOn: settings.budgetAlertOn,
      thresholdAlertOn: settings.thresholdAlertOn,
    },
    mutationFn: (values) =>
      api.put('/budget-settings', {
        ...values,
        monthlyBudgetEur: parseDecimal(values.monthlyBudgetEur),
        dailyThresholdKWh: parseDecimal(values.dailyThresholdKWh),
      }),
    invalidates: ['budget-settings', 'dashboard', 'alerts', 'analysis'],
    successMessage: t('settings.saved'),
    onSuccess(savedSettings) {
      if (hasAlertOn(savedSettings) && permissionState === 'undetermined') requestPermission();
      onSaved();
    },
  });
}
