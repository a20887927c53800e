/** Fields that open the injected date or time picker. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useFormat } from '@/hooks/useFormat';

import { Field, InputBox } from './Field';
import { Text } from './Text';

function PickerField({ label, text, unit, error, hint, isInvalid = Boolean(error), style, ...pickerProps }) {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <DateTimeInput label={label} text={text} {...pickerProps}>
        <InputBox unit={unit} isInvalid={isInvalid}>
          <Text color={text ? 'text' : 'textSecondary'} style={styles.text}>
            {text || t('controls.choose')}
          </Text>
        </InputBox>
      </DateTimeInput>
    </Field>
  );
}

/** A wall-clock time. `value` is "HH:mm". */
export function TimeField(props) {
  return <PickerField mode="time" text={props.value} {...props} />;
}

/** A calendar date. `value`, `minimumDate` and `maximumDate` are "yyyy-MM-dd". */
export function DateField(props) {
  const { formatDate } = useFormat();
  return <PickerField mode="date" text={props.value ? formatDate(props.value) : ''} {...props} />;
}

const styles = StyleSheet.create({
  text: { flex: 1, fontSize: 16 },
});
