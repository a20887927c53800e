import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/FormScreen';
import { HomeFields } from '@/components/home/HomeFields';
import { ScreenHeader } from '@/components/ui';
import { useHomeForm } from '@/hooks/useHomeForm';

/** Edits the home from Profile. */
export function HomeEditorScreen({ navigation }) {
  const { t } = useTranslation('home');
  const form = useHomeForm({ successMessage: t('saved'), onSuccess: () => navigation.goBack() });

  return (
    <FormScreen form={form} header={<ScreenHeader title={t('title')} />}>
      <HomeFields form={form} />
    </FormScreen>
  );
}
