import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import { NewPasswordField } from '@/components/CredentialFields';
import { FormTextField } from '@/components/ui';
import { useResendResetCode, useResetConfirmationForm } from '@/hooks/useAuthForms';

import { AuthLayout, AuthPrompt } from './AuthLayout';

/** Takes the code that was sent to `route.params.email`, and the new password. */
export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const form = useResetConfirmationForm(email);
  const resend = useResendResetCode(email);

  return (
    <AuthLayout
      form={form}
      title={t('reset.title')}
      message={t('reset.message', { email })}
      submitLabel={t('reset.action')}
      footer={
        <AuthPrompt
          question={t('reset.noCode')}
          actionLabel={t('reset.resend')}
          onAction={resend.mutate}
          isLoading={resend.isPending}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('reset.code')}
        rules={{ required: t('reset.codeRequired') }}
        maxLength={limits.PasswordResetConfirmationInput.code.maxLength}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField form={form} name="password" label={t('newPassword')} />
    </AuthLayout>
  );
}
