import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FieldRow,
  FormCheckbox,
  FormSegmentedControl,
  FormTimeField,
  FormWeekdayPicker,
  IconButton,
  Row,
  Text,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { ALL_YEAR } from '@/utils/tariffValues';

const SEASONS = [ALL_YEAR, 'winter', 'summer'];

/** The times of the window at `index` and, with `hasConditions`, its season, weekdays and all-day option. */
export function OffpeakWindowFields({ control, index, hasConditions, onRemove }) {
  const { t } = useTranslation('tariff');
  const path = `offpeakWindows.${index}`;
  const [isAllDay, season] = useWatch({ control, name: [`${path}.allDay`, `${path}.season`] });
  const title = t('windows.name', { number: index + 1 });
  const validateEnd = (end, { offpeakWindows }) => end !== offpeakWindows[index].start || t('windows.sameAsStart');
  const removeButton = onRemove && (
    <IconButton
      icon="trash-outline"
      label={t('windows.remove', { number: index + 1 })}
      color="textSecondary"
      onPress={onRemove}
      style={[styles.removeButton, !hasConditions && styles.besideInput]}
    />
  );

  return (
    <View role="group" aria-label={title} style={styles.window}>
      {hasConditions && (
        <Row justify="space-between">
          <Text variant="strong">{title}</Text>
          {removeButton}
        </Row>
      )}
      {!isAllDay && (
        <Row gap={0} align="flex-start">
          <FieldRow style={styles.times}>
            <FormTimeField
              control={control}
              name={`${path}.start`}
              label={t('windows.start')}
              rules={{ deps: `${path}.end` }}
            />
            <FormTimeField
              control={control}
              name={`${path}.end`}
              label={t('windows.end')}
              rules={{ validate: validateEnd }}
            />
          </FieldRow>
          {!hasConditions && removeButton}
        </Row>
      )}
      {hasConditions && (
        <>
          <FormCheckbox control={control} name={`${path}.allDay`} label={t('windows.allDay')}>
            <Text>{t('windows.allDay')}</Text>
          </FormCheckbox>
          <FormWeekdayPicker
            control={control}
            name={`${path}.days`}
            label={t('windows.days')}
            rules={{ required: t('windows.daysRequired') }}
          />
          <FormSegmentedControl
            control={control}
            name={`${path}.season`}
            label={t('windows.season')}
            options={SEASONS.map((value) => ({ value, label: t(`seasons.${value}`) }))}
            hint={season !== ALL_YEAR && t(`seasonDates.${season}`)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { gap: SPACING.sm },
  times: { flex: 1 },
  removeButton: { marginRight: -SPACING.md, marginVertical: -10 },
  besideInput: { marginTop: 28 },
});
