import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/CredentialFields';
import { useResetRequestForm } from '@/hooks/useAuthForms';

import { AuthLayout } from './AuthLayout';

/** Asks for the address to which the reset code is sent. */
export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const form = useResetRequestForm({
    email: route.params?.email,
    onSent: (email) => navigation.navigate('ResetPassword', { email }),
  });

  return (
    <AuthLayout form={form} title={t('forgot.title')} message={t('forgot.message')} submitLabel={t('forgot.action')}>
      <EmailField form={form} />
    </AuthLayout>
  );
}
