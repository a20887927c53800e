import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import { Card, FieldError, FieldRow, FormDecimalField, SegmentedControl } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { parseDecimal } from '@/utils/decimal';

import { OffpeakWindowsCard } from './OffpeakWindowsCard';

const TARIFF_KINDS = ['base', 'peak_offpeak'];
const CENTS_PER_EURO = 100;

function AmountField({ name, ...fieldProps }) {
  const { t } = useTranslation('tariff');
  const { formatDecimalInput } = useFormat();
  const { minimum, maximum } = limits.TariffInput[name];
  const rangeMessage = t('amountRange', { minimum: formatDecimalInput(minimum), maximum: formatDecimalInput(maximum) });
  return (
    <FormDecimalField
      name={name}
      label={t(name)}
      min={minimum}
      max={maximum}
      rangeMessage={rangeMessage}
      {...fieldProps}
    />
  );
}

/** A price per kWh. Bills often state it in cents, so such a value is refused with its conversion. */
function RateField({ name, ...fieldProps }) {
  const { t } = useTranslation('tariff');
  const { formatDecimalInput } = useFormat();
  const { maximum } = limits.TariffInput[name];

  function rejectCents(text) {
    const rate = parseDecimal(text);
    const isInCents = rate > maximum && rate / CENTS_PER_EURO <= maximum;
    return !isInCents || t('rateInCents', { rate: formatDecimalInput(rate / CENTS_PER_EURO) });
  }

  return <AmountField name={name} unit="€/kWh" rules={{ validate: rejectCents }} {...fieldProps} />;
}

/** The peak and off-peak rates side by side, with the first error at full width below them. */
function BandRateFields({ control }) {
  const { errors } = useFormState({ control });
  return (
    <>
      <FieldRow>
        <RateField control={control} name="peakRate" showsErrorMessage={false} />
        <RateField control={control} name="offpeakRate" showsErrorMessage={false} />
      </FieldRow>
      <FieldError message={(errors.peakRate ?? errors.offpeakRate)?.message} />
    </>
  );
}

/** The kind, prices and off-peak windows of a tariff form. `hasExportRate` adds a solar home's selling price. */
export function TariffFields({ form, hasExportRate = false }) {
  const { t } = useTranslation('tariff');
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  return (
    <>
      <SegmentedControl
        label={t('kind')}
        options={TARIFF_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value, { shouldDirty: true })}
      />
      <Card>
        {kind === 'base' ? <RateField control={control} name="baseRate" /> : <BandRateFields control={control} />}
        <AmountField control={control} name="standingChargeMonthly" unit={t('eurosPerMonth')} />
        {hasExportRate && <RateField isOptional control={control} name="exportRate" hint={t('exportRateHint')} />}
      </Card>
      {kind === 'peak_offpeak' && <OffpeakWindowsCard control={control} />}
    </>
  );
}
