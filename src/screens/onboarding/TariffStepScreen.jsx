import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/FormScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { TariffFields } from '@/components/tariff/TariffFields';
import { Banner } from '@/components/ui';
import { useHome } from '@/hooks/useHome';
import { useTariff } from '@/hooks/useTariff';
import { useFirstTariffForm } from '@/hooks/useTariffForms';

import { StepHeader, StepTitle } from './StepHeader';

function TariffStepForm({ header, tariff, onSuccess }) {
  const { t } = useTranslation('onboarding');
  const home = useHome().data;
  const form = useFirstTariffForm({ tariff, onSuccess });

  return (
    <FormScreen form={form} header={header} submitLabel={t('actions.continue')}>
      <StepTitle title={t('tariff.title')} subtitle={t('tariff.subtitle')} />
      <TariffFields form={form} hasExportRate={home?.hasSolar} />
      <Banner message={t('tariff.help')} />
    </FormScreen>
  );
}

/** Onboarding step 2. */
export function TariffStepScreen({ navigation }) {
  const tariffQuery = useTariff();
  const header = <StepHeader step={2} />;
  if (tariffQuery.data === undefined) return <PendingScreen header={header} queries={[tariffQuery]} />;
  return (
    <TariffStepForm header={header} tariff={tariffQuery.data} onSuccess={() => navigation.navigate('MeterStep')} />
  );
}
