/** The home form of onboarding and Profile. */
import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';
import { useServices } from '@/context/ServicesContext';
import { showToast } from '@/stores/toastStore';
import { parseDecimal } from '@/utils/decimal';
import { findNearestPostcode } from '@/utils/postcode';

import { useApiForm } from './useApiForm';
import { useHome } from './useHome';

function buildHomeValues(home) {
  return {
    type: home?.type ?? 'house',
    surfaceM2: String(home?.surfaceM2 ?? ''),
    occupants: home?.occupants ?? 2,
    heating: home?.heating ?? 'electric',
    postcode: home?.postcode ?? '',
    hasSolar: home?.hasSolar ?? false,
    hasBattery: home?.hasBattery ?? false,
    subscribedPowerKva: String(home?.subscribedPowerKva ?? ''),
  };
}

/** Edits the stored home, or a new one. `options` are those of `useApiForm`. */
export function useHomeForm(options) {
  return useApiForm({
    defaultValues: buildHomeValues(useHome().data),
    mutationFn: (values) =>
      api.put('/home', {
        ...values,
        surfaceM2: parseDecimal(values.surfaceM2),
        subscribedPowerKva: parseDecimal(values.subscribedPowerKva),
      }),
    invalidates: ['me', 'home', 'dashboard', 'consumption', 'analysis', 'assessments'],
    ...options,
  });
}

/** Returns the function that fills the postcode of `form` from the phone's location. */
export function usePostcodePrefill(form) {
  const { t } = useTranslation('home');
  const { location } = useServices();
  const showFailure = (reason) => showToast({ message: t(`location.${reason}`), tone: 'error' });

  function applyCoordinates(coordinates) {
    const postcode = coordinates && findNearestPostcode(coordinates);
    if (postcode) form.setValue('postcode', postcode, { shouldDirty: true, shouldValidate: true });
    else showFailure(coordinates ? 'outsideFrance' : 'denied');
  }

  return () => location.getCoordinates().then(applyCoordinates, () => showFailure('unavailable'));
}
