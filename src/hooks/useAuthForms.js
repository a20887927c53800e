/** The forms that take an e-mail address or a password. */
import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';
import { startSession } from '@/stores/authStore';

import { useApiForm } from './useApiForm';
import { useApiMutation } from './useApiMutation';

/** Returns whether `AuthLayout` shows `error` in its banner. A 422 goes to the fields instead. */
export const isFormLevelError = (error) => error.status !== 422;

function useAuthForm(path, options) {
  return useApiForm({
    mutationFn: (values) => api.post(path, { ...values, email: values.email.trim() }),
    isErrorHandled: isFormLevelError,
    onSuccess: startSession,
    ...options,
  });
}

/** Signs in. `email` prefills the field. */
export function useSignInForm(email = '') {
  return useAuthForm('/auth/login', { defaultValues: { email, password: '' } });
}

/** Creates an account in the app's language and signs in. */
export function useSignUpForm(email = '') {
  const { language } = useTranslation().i18n;
  return useAuthForm('/auth/signup', { defaultValues: { email, password: '', locale: language } });
}

/** Has a reset code e-mailed, then calls `onSent` with the address. */
export function useResetRequestForm({ email = '', onSent }) {
  return useAuthForm('/auth/password-reset', {
    defaultValues: { email },
    onSuccess: (_result, values) => onSent(values.email.trim()),
  });
}

/** Returns the mutation that has another reset code sent to `email`. */
export function useResendResetCode(email) {
  const { t } = useTranslation('auth');
  return useApiMutation({
    mutationFn: () => api.post('/auth/password-reset', { email }),
    successMessage: t('reset.resent'),
  });
}

/** Sets a new password with the code sent to `email`, and signs in. */
export function useResetConfirmationForm(email) {
  const { t } = useTranslation('auth');
  return useAuthForm('/auth/password-reset/confirm', {
    defaultValues: { email, code: '', password: '' },
    successMessage: t('passwordChanged'),
  });
}

/** Changes the signed-in user's password. */
export function usePasswordChangeForm({ onSuccess }) {
  const { t } = useTranslation('auth');
  return useApiForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    mutationFn: (values) => api.put('/me/password', values),
    successMessage: t('passwordChanged'),
    onSuccess,
  });
}
