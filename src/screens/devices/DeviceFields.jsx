/** The fields that adding and editing a device share. */
import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import { FormDecimalField, FormOptionList, FormTextField } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { canBePilotWireRelay } from '@/utils/deviceControls';

/** A mandatory text field of `DeviceInput`. */
export function RequiredTextField({ name, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      maxLength={limits.DeviceInput[name].maxLength}
      autoComplete="off"
      rules={{ validate: (text) => text.trim() !== '' || t('errors.required') }}
      {...fieldProps}
    />
  );
}

/** The pilot-wire question and the rated power, each only for a device that needs it. */
export function HardwareFields({ control, type, capabilities }) {
  const { t } = useTranslation('devices');
  const { formatNumber } = useFormat();
  const { minimum, maximum } = limits.DeviceInput.ratedPowerW;
  const wiringOptions = [
    { value: false, label: t('form.powerSupply'), description: t('form.powerSupplyDescription') },
    { value: true, label: t('form.pilotWire'), description: t('form.pilotWireDescription') },
  ];

  return (
    <>
      {canBePilotWireRelay({ type, capabilities }) && (
        <FormOptionList control={control} name="inverted" label={t('form.wiring')} options={wiringOptions} />
      )}
      {!capabilities?.metering && (
        <FormDecimalField
          control={control}
          name="ratedPowerW"
          label={t('form.ratedPower')}
          hint={t('form.ratedPowerHint')}
          unit="W"
          inputMode="numeric"
          isOptional
          min={minimum}
          max={maximum}
          rangeMessage={t('form.ratedPowerRange', { min: formatNumber(minimum), max: formatNumber(maximum) })}
        />
      )}
    </>
  );
}
