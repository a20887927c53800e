import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField, NewPasswordField } from '@/components/CredentialFields';
import { Button } from '@/components/ui';
import { useSignUpForm } from '@/hooks/useAuthForms';

import { AuthLayout, AuthPrompt } from './AuthLayout';

/** Creates an account. */
export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const form = useSignUpForm(route.params?.email);
  const footer = (
    <View>
      <AuthPrompt
        question={t('signUp.hasAccount')}
        actionLabel={t('signIn.action')}
        onAction={() => navigation.replace('SignIn', { email: form.getValues('email') })}
      />
      <Button variant="link" size="small" label={t('signUp.privacy')} onPress={() => navigation.navigate('Privacy')} />
    </View>
  );

  return (
    <AuthLayout form={form} title={t('signUp.title')} submitLabel={t('signUp.action')} footer={footer}>
      <EmailField form={form} nextFieldName="password" />
      <NewPasswordField form={form} name="password" label={t('password')} />
    </AuthLayout>
  );
}
