/** The link to Enedis: its state, the consent and unlinking. */
import { useQueryClient } from '@tanstack/react-query';

import { api } from '@/api/client';
import { READING_QUERY_KEYS } from '@/api/events';
import { useServices } from '@/context/ServicesContext';
import { translateError } from '@/locales/translateError';
import { showToast } from '@/stores/toastStore';
import { normalizeMeterRef } from '@/utils/meterRef';

import { useApiForm } from './useApiForm';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** Reads the link. The data is null without one. */
export function useMeterLink() {
  return useApiQuery('/meter-link', { isOptional: true });
}

/** Returns the options of the mutation that starts a consent attempt and ends when the user leaves Enedis's page. */
function useConsentOptions() {
  const { consentBrowser } = useServices();
  return {
    async mutationFn({ meterRef, consentGranted }) {
      const link = await api.put('/meter-link', { meterRef: normalizeMeterRef(meterRef), consentGranted });
      const returnUrl = await consentBrowser.openConsentPage(link.authorizationUrl);
      // The server records every other result on the link. An unknown `state` identifies no link.
      if (returnUrl?.includes('result=consent_expired')) {
        showToast({ message: translateError({ code: 'consent_expired' }), tone: 'error' });
      }
    },
    invalidates: ['meter-link', 'dashboard'],
  };
}

/** The form that asks for the meter number and the user's agreement, then opens Enedis's consent page. */
export function useMeterLinkForm() {
  return useApiForm({ defaultValues: { meterRef: '', consentGranted: false }, ...useConsentOptions() });
}

/** Returns the mutation that repeats the consent for `{ meterRef, consentGranted }`. */
export function useMeterConsent() {
  return useApiMutation(useConsentOptions());
}

/** Returns the mutation that removes the link. Its variables are `{ eraseReadings }`. */
export function useUnlinkMeter({ successMessage } = {}) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (params) => api.delete('/meter-link', { params }),
    invalidates: READING_QUERY_KEYS,
    successMessage,
    onSuccess: () => queryClient.setQueryData(['meter-link'], null),
  });
}
