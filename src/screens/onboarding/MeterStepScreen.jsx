import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components/ui';
import { useCompleteOnboarding } from '@/hooks/useAccount';
import { useFeatures } from '@/hooks/useFeatures';
import { useImportedRanges } from '@/hooks/useImportedRanges';
import { useLiveReader } from '@/hooks/useLiveReader';
import { useMeterLink } from '@/hooks/useMeterLink';
import { ReadingSources } from '@/screens/meter/ReadingSources';

import { StepHeader, StepTitle } from './StepHeader';

/** Onboarding step 3: choose where the readings come from, or skip. */
export function MeterStepScreen() {
  const { t } = useTranslation('meter');
  const completion = useCompleteOnboarding();
  const variant = useFeatures().data?.meterLink === false ? 'withoutLink' : 'withLink';
  const isLinked = useMeterLink().data?.status === 'active';
  const hasImports = useImportedRanges().data?.items.length > 0;
  const hasLiveReader = Boolean(useLiveReader().data);
  const hasSource = isLinked || hasImports || hasLiveReader;

  const footer = (
    <Button
      variant={hasSource ? 'primary' : 'link'}
      label={t(hasSource ? 'actions.continue' : 'step.skip')}
      onPress={completion.mutate}
      isLoading={completion.isPending}
    />
  );
  return (
    <Screen header={<StepHeader step={3} />} footer={footer}>
      <StepTitle title={t(`step.${variant}.title`)} subtitle={t(`step.${variant}.subtitle`)} />
      <ReadingSources />
    </Screen>
  );
}
