/** Queries and actions on the signed-in account. */
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';
import { useServices } from '@/context/ServicesContext';
import { endSession, setSignOutRequested, useAuthStore } from '@/stores/authStore';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useIsOnline } from './useIsOnline';

const EXPORT_TIMEOUT_MS = 60_000;

/** Reads the signed-in user. */
export function useUser() {
  const initialUser = useAuthStore((state) => state.initialUser);
  return useApiQuery('/me', { initialData: initialUser ?? undefined });
}

/** Returns the mutation that ends onboarding. The navigator then replaces the steps with the tabs. */
export function useCompleteOnboarding() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => api.patch('/me', { onboardingCompleted: true }),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: ['me'] });
      queryClient.setQueryData(['me'], user);
    },
  });
}

/** Stores the app's language on the server, which words advice, pushes and mail in it. */
export function useLocaleSync() {
  const { language } = useTranslation().i18n;
  const storedLocale = useUser().data?.locale;
  const isOnline = useIsOnline();
  const { mutate: saveLocale } = useApiMutation({
    mutationFn: (locale) => api.patch('/me', { locale }),
    invalidates: ['me', 'assessments', 'suggestions'],
    // A failure needs no message: the effect runs again after a reconnection or a restart.
    isErrorHandled: () => true,
  });

  useEffect(() => {
    if (isOnline && storedLocale && storedLocale !== language) saveLocale(language);
  }, [isOnline, storedLocale, language, saveLocale]);
}

function useSessionRevocation(options) {
  return useApiMutation({
    ...options,
    isErrorHandled: (error) => error.status === 401,
    onMutate: () => setSignOutRequested(true),
    onError: () => setSignOutRequested(false),
    onSuccess: () => endSession(),
  });
}

/** Returns the mutation that revokes the session and its push token, then signs out. */
export function useSignOut() {
  return useSessionRevocation({ mutationFn: () => api.post('/auth/logout') });
}

/** Returns the mutation that deletes the account, then signs out. */
export function useDeleteAccount() {
  const { t } = useTranslation('account');
  return useSessionRevocation({ mutationFn: () => api.delete('/account'), successMessage: t('deletion.success') });
}

/** Returns the mutation that downloads the account's data and opens the share sheet. */
export function useExportData() {
  const { files } = useServices();
  return useApiMutation({
    async mutationFn() {
      const { id, fileName } = await api.post('/exports', undefined, { timeout: EXPORT_TIMEOUT_MS });
      const archive = await api.get(`/exports/${id}`, { responseType: 'arraybuffer', timeout: EXPORT_TIMEOUT_MS });
      await files.shareFile({ name: fileName, mimeType: 'application/zip', bytes: new Uint8Array(archive) });
    },
  });
}
