/** The forms that share `TariffFields`: the first tariff, a change to it, and the comparison tariff. */
import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';
import { buildTariffInput, buildTariffValues } from '@/utils/tariffValues';

import { useApiForm } from './useApiForm';
import { useFormat } from './useFormat';
import { COMPARISON_QUERY_KEYS, PRICED_QUERY_KEYS } from './useTariff';

/** Creates the first version, or corrects it when the user returns to the onboarding step. */
export function useFirstTariffForm({ tariff, onSuccess }) {
  const { formatDecimalInput } = useFormat();
  return useApiForm({
    defaultValues: buildTariffValues(tariff ?? {}, formatDecimalInput),
    mutationFn: (values) => api.put('/tariff', buildTariffInput(values)),
    invalidates: ['me', ...PRICED_QUERY_KEYS],
    onSuccess,
  });
}

/**
 * Adds a version from `validFrom`, or corrects `tariff`, according to the form's `changeType`.
 * @param {import('@/utils/tariffEdit').TariffEdit} edit
 */
export function useTariffChangeForm({ tariff, changeType, validFrom, mode }, { onSuccess }) {
  const { t } = useTranslation('tariff');
  const { formatDecimalInput } = useFormat();

  function saveChange(values) {
    const input = { ...buildTariffInput(values), validFrom: values.validFrom };
    if (values.changeType === 'newPrice') return api.put('/tariff', input);
    // Only a version opened from the history shows its date for correction.
    return api.put(
      `/tariff/versions/${tariff.id}`,
      mode === 'version' ? input : { ...input, validFrom: tariff.validFrom },
    );
  }

  return useApiForm({
    defaultValues: { ...buildTariffValues(tariff, formatDecimalInput), changeType, validFrom },
    mutationFn: saveChange,
    invalidates: PRICED_QUERY_KEYS,
    successMessage: t('saved'),
    onSuccess,
  });
}

/** Sets the tariff that Analysis simulates. `tariff` prefills the form. */
export function useComparisonTariffForm({ tariff, onSuccess }) {
  const { t } = useTranslation('tariff');
  const { formatDecimalInput } = useFormat();
  return useApiForm({
    defaultValues: buildTariffValues(tariff, formatDecimalInput),
    mutationFn: (values) => api.put('/comparison-tariff', buildTariffInput(values)),
    invalidates: COMPARISON_QUERY_KEYS,
    successMessage: t('comparison.saved'),
    onSuccess,
  });
}
