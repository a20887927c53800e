import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import limits from '@/api/limits.json';
import {
  Button,
  Card,
  FieldRow,
  FormDecimalField,
  FormSegmentedControl,
  FormStepper,
  FormSwitch,
  FormTextField,
  ListCard,
  ListRow,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePostcodePrefill } from '@/hooks/useHomeForm';
import { parseDecimal } from '@/utils/decimal';

import { HomeTypeField } from './HomeTypeField';

const HEATING_TYPES = ['electric', 'gas', 'heatpump', 'other'];
const POSTCODE_PATTERN = /^\s*(\d\s*){5}$/;
const EQUIPMENT = [
  { name: 'hasSolar', icon: 'sunny-outline', iconTint: 'tintYellow' },
  { name: 'hasBattery', icon: 'battery-half-outline', iconTint: 'tintGreen' },
];

function IntegerField({ name, ...fieldProps }) {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormat();
  const { minimum, maximum } = limits.HomeInput[name];
  const rangeMessage = t('integerRange', { minimum: formatNumber(minimum), maximum: formatNumber(maximum) });
  const validate = (text) => Number.isInteger(parseDecimal(text) ?? 0) || rangeMessage;
  return (
    <FormDecimalField
      name={name}
      label={t(name)}
      inputMode="numeric"
      min={minimum}
      max={maximum}
      rangeMessage={rangeMessage}
      rules={{ validate }}
      {...fieldProps}
    />
  );
}

/** The fields of `useHomeForm`. */
export function HomeFields({ form }) {
  const { t } = useTranslation('home');
  const { control } = form;
  const prefillPostcode = usePostcodePrefill(form);

  return (
    <>
      <HomeTypeField control={control} />
      <Card>
        <FieldRow>
          <IntegerField control={control} name="surfaceM2" unit="m²" />
          <FormStepper
            control={control}
            name="occupants"
            label={t('occupants')}
            min={limits.HomeInput.occupants.minimum}
            max={limits.HomeInput.occupants.maximum}
          />
        </FieldRow>
        <FormSegmentedControl
          control={control}
          name="heating"
          label={t('heating')}
          options={HEATING_TYPES.map((value) => ({ value, label: t(`heatingTypes.${value}`) }))}
        />
        <FormTextField
          control={control}
          name="postcode"
          label={t('postcode')}
          rules={{ validate: (postcode) => POSTCODE_PATTERN.test(postcode) || t('fieldErrors.postcode.invalid') }}
          inputMode="numeric"
          autoComplete="postal-code"
          maxLength={6}
        />
        <Button
          variant="link"
          icon="locate"
          label={t('location.action')}
          onPress={prefillPostcode}
          style={styles.link}
        />
      </Card>
      <ListCard>
        {EQUIPMENT.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            title={t(name)}
            right={<FormSwitch control={control} name={name} label={t(name)} />}
            {...iconProps}
          />
        ))}
      </ListCard>
      <Card>
        <IntegerField
          isOptional
          control={control}
          name="subscribedPowerKva"
          unit="kVA"
          hint={t('subscribedPowerHint')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
