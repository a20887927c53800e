import { useTranslation } from 'react-i18next';

import { CurrentPasswordField, NewPasswordField } from '@/components/CredentialFields';
import { FormScreen } from '@/components/FormScreen';
import { Banner, Card, ScreenHeader } from '@/components/ui';
import { usePasswordChangeForm } from '@/hooks/useAuthForms';

/** Changes the password, which ends the account's other sessions. */
export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('account');
  const form = usePasswordChangeForm({ onSuccess: () => navigation.goBack() });

  return (
    <FormScreen form={form} header={<ScreenHeader title={t('password.title')} />}>
      <Card>
        <CurrentPasswordField
          form={form}
          name="currentPassword"
          label={t('password.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField form={form} name="newPassword" label={t('auth:newPassword')} />
      </Card>
      <Banner message={t('password.notice')} />
    </FormScreen>
  );
}
