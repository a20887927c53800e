import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { FormScreen } from '@/components/FormScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { TariffFields } from '@/components/tariff/TariffFields';
import { Banner, ScreenHeader, StaleDataBanner } from '@/components/ui';
import { useComparisonTariff, useDeleteComparisonTariff, useTariff } from '@/hooks/useTariff';
import { useComparisonTariffForm } from '@/hooks/useTariffForms';

const OTHER_KIND = { base: 'peak_offpeak', peak_offpeak: 'base' };

function ComparisonTariffForm({ header, ownTariff, comparisonQuery, onClose }) {
  const { t } = useTranslation('tariff');
  const comparisonTariff = comparisonQuery.data;
  const tariff = comparisonTariff ?? {
    kind: OTHER_KIND[ownTariff.kind],
    standingChargeMonthly: ownTariff.standingChargeMonthly,
  };
  const form = useComparisonTariffForm({ tariff, onSuccess: onClose });
  const deletion = useDeleteComparisonTariff();

  return (
    <FormScreen form={form} header={header}>
      <StaleDataBanner query={comparisonQuery} />
      <Banner message={t('comparison.message')} />
      <TariffFields form={form} />
      {comparisonTariff && (
        <DeleteButton
          texts={t('comparison.removal', { returnObjects: true })}
          mutation={deletion}
          form={form}
          onDeleted={onClose}
        />
      )}
    </FormScreen>
  );
}

/** Edits the tariff that Analysis applies to the same readings. A new one starts as the other kind. */
export function ComparisonTariffScreen({ navigation }) {
  const { t } = useTranslation('tariff');
  const ownQuery = useTariff();
  const comparisonQuery = useComparisonTariff();
  const header = <ScreenHeader title={t('comparison.title')} />;

  if (!ownQuery.data || comparisonQuery.data === undefined)
    return <PendingScreen header={header} queries={[ownQuery, comparisonQuery]} />;
  return (
    <ComparisonTariffForm
      header={header}
      ownTariff={ownQuery.data}
      comparisonQuery={comparisonQuery}
      onClose={() => navigation.goBack()}
    />
  );
}
