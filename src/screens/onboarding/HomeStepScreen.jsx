import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/FormScreen';
import { HomeFields } from '@/components/home/HomeFields';
import { SignOutSheet } from '@/components/SignOutSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useHomeForm } from '@/hooks/useHomeForm';

import { StepHeader, StepTitle } from './StepHeader';

/** Onboarding step 1. Going back from it signs out. */
export function HomeStepScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  const form = useHomeForm({ onSuccess: () => navigation.navigate('TariffStep') });
  const signOutSheet = useDisclosure();

  return (
    <FormScreen
      form={form}
      header={<StepHeader step={1} onBack={signOutSheet.open} />}
      submitLabel={t('actions.continue')}
    >
      <StepTitle title={t('home.title')} subtitle={t('home.subtitle')} />
      <HomeFields form={form} />
      <SignOutSheet isVisible={signOutSheet.isOpen} message={t('signOutMessage')} onClose={signOutSheet.close} />
    </FormScreen>
  );
}
