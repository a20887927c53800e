import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CurrentPasswordField, EmailField } from '@/components/CredentialFields';
import { Button } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSignInForm } from '@/hooks/useAuthForms';
import { useFeatures } from '@/hooks/useFeatures';
import { useAuthStore } from '@/stores/authStore';

import { AuthLayout, AuthPrompt } from './AuthLayout';

/** Signs in, and says why when the server ended the previous session. */
export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const form = useSignInForm(route.params?.email);
  const signOutReason = useAuthStore((state) => state.signOutReason);
  const features = useFeatures().data;

  return (
    <AuthLayout
      form={form}
      title={t('signIn.title')}
      notice={signOutReason && t('signIn.sessionExpired')}
      submitLabel={t('signIn.action')}
      footer={
        <AuthPrompt
          question={t('signIn.noAccount')}
          actionLabel={t('signUp.action')}
          onAction={() => navigation.replace('SignUp', { email: form.getValues('email') })}
        />
      }
    >
      <EmailField form={form} nextFieldName="password" />
      <CurrentPasswordField form={form} name="password" label={t('password')} />
      {features?.passwordReset && (
        <Button
          variant="link"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          style={styles.link}
        />
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
