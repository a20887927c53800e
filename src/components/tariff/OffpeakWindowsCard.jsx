import { Fragment } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import limits from '@/api/limits.json';
import { Button, Card, Divider } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import { buildWindowInputs, buildWindowValues } from '@/utils/tariffValues';

import { OffpeakSummary } from './OffpeakSummary';
import { OffpeakWindowFields } from './OffpeakWindowFields';

const AFTERNOON_WINDOW = { start: '12:00', end: '14:00' };

/** Edits the form's `offpeakWindows`. Seasons and weekdays stay hidden until they are used or asked for. */
export function OffpeakWindowsCard({ control }) {
  const { t } = useTranslation('tariff');
  const { fields, append, remove } = useFieldArray({ control, name: 'offpeakWindows' });
  const windows = buildWindowInputs(useWatch({ control, name: 'offpeakWindows' }));
  const conditions = useDisclosure(windows.some(({ allDay, season, days }) => allDay || season || days));

  return (
    <Card>
      <OffpeakSummary windows={windows} />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          {conditions.isOpen && <Divider />}
          <OffpeakWindowFields
            control={control}
            index={index}
            hasConditions={conditions.isOpen}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        </Fragment>
      ))}
      <View style={styles.links}>
        {fields.length < limits.TariffInput.offpeakWindows.maxItems && (
          <Button
            variant="link"
            icon="add"
            label={t('windows.add')}
            onPress={() => append(buildWindowValues(AFTERNOON_WINDOW), { shouldFocus: false })}
          />
        )}
        {!conditions.isOpen && (
          <Button variant="link" icon="options-outline" label={t('windows.showConditions')} onPress={conditions.open} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { alignItems: 'flex-start', marginVertical: -SPACING.sm },
});
