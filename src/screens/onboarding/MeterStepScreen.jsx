import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components/ui';
import { useCompleteOnboarding } from '@/hooks/useAccount';

import { StepHeader } from './StepHeader';

/** Onboarding step 3. */
export function MeterStepScreen() {
  const { t } = useTranslation();
  const completion = useCompleteOnboarding();
  return (
    <Screen
      header={<StepHeader step={3} />}
      footer={<Button label={t('actions.continue')} onPress={completion.mutate} isLoading={completion.isPending} />}
    />
  );
}
