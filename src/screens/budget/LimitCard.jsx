import { StyleSheet } from 'react-native';

import limits from '@/api/limits.json';
import { Card, FormDecimalField, FormSwitch, ListRow } from '@/components/ui';

/**
 * A limit's field below the switch of its alert. The field may be empty while the alert is off.
 * @param {object} props
 * @param {'monthlyBudgetEur' | 'dailyThresholdKWh'} props.name
 * @param {'budgetAlertOn' | 'thresholdAlertOn'} props.switchName
 * @param {{ icon: string, iconTint: string, title: string, subtitle: string }} props.header
 * @param {(minimum: number, maximum: number) => string} props.formatRangeMessage
 */
export function LimitCard({ form, name, switchName, header, formatRangeMessage, ...fieldProps }) {
  const { control } = form;
  const { minimum, maximum } = limits.BudgetSettingsInput[name];
  const rangeMessage = formatRangeMessage(minimum, maximum);
  const requireLimit = (text, values) => text.trim() !== '' || !values[switchName] || rangeMessage;
  const isFirstLimit = form.formState.defaultValues[name] === '';

  // Whoever enters a limit for the first time expects its alert.
  function updateSwitch({ target }) {
    if (isFirstLimit) form.setValue(switchName, target.value !== '', { shouldDirty: true });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        {...header}
        right={<FormSwitch control={control} name={switchName} label={header.title} rules={{ deps: name }} />}
      />
      <FormDecimalField
        control={control}
        name={name}
        min={minimum}
        max={maximum}
        rangeMessage={rangeMessage}
        isOptional
        rules={{ validate: requireLimit, onChange: updateSwitch }}
        {...fieldProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, gap: 0 },
});
