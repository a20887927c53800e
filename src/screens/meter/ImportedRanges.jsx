/** Lists the date ranges that have imported readings, and removes part or all of one. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  FieldRow,
  FormDateField,
  IconButton,
  ListCard,
  ListRow,
  QueryView,
  SectionHeader,
  SkeletonCard,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useImportRemovalForm } from '@/hooks/useImportedRanges';
import { usePeriodName } from '@/hooks/usePeriodName';
import { countDays } from '@/utils/period';

function RemovalSheet({ range, onClose }) {
  const { t } = useTranslation('meter');
  const { getToday } = useFormat();
  const form = useImportRemovalForm(range, onClose);
  const validateOrder = (lastDate, { firstDate }) => firstDate <= lastDate || t('removal.invalidOrder');

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('removal.title')}
      message={t('removal.message')}
      confirmLabel={t('removal.confirm')}
      onConfirm={form.submit}
      onClose={onClose}
      isLoading={form.formState.isSubmitting}
    >
      <FieldRow>
        <FormDateField
          control={form.control}
          name="firstDate"
          label={t('removal.from')}
          maximumDate={getToday()}
          rules={{ deps: 'lastDate' }}
        />
        <FormDateField
          control={form.control}
          name="lastDate"
          label={t('removal.to')}
          maximumDate={getToday()}
          rules={{ validate: validateOrder }}
        />
      </FieldRow>
    </ConfirmSheet>
  );
}

function RangeList({ ranges, onRemove }) {
  const { t } = useTranslation('meter');
  const { formatDateRange } = usePeriodName();
  return (
    <>
      <SectionHeader title={t('ranges.title')} />
      <ListCard>
        {ranges.map((range) => (
          <ListRow
            key={range.firstDate}
            icon="calendar-clear-outline"
            iconTint="tintBlue"
            title={formatDateRange(range)}
            subtitle={t('ranges.days', { count: countDays(range) })}
            right={
              <IconButton
                icon="trash-outline"
                label={t('ranges.remove', { range: formatDateRange(range) })}
                tint="transparent"
                color="textSecondary"
                onPress={() => onRemove(range)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

/** Lists the ranges of `query`, from `useImportedRanges`. Renders nothing for a home without imported readings. */
export function ImportedRanges({ query }) {
  const { t } = useTranslation('meter');
  const [selectedRange, setSelectedRange] = useState(null);
  return (
    <>
      <QueryView
        query={query}
        hasBanner={false}
        sectionTitle={t('ranges.title')}
        skeleton={<SkeletonCard height={72} />}
      >
        {({ items }) => items.length > 0 && <RangeList ranges={items} onRemove={setSelectedRange} />}
      </QueryView>
      {selectedRange && <RemovalSheet range={selectedRange} onClose={() => setSelectedRange(null)} />}
    </>
  );
}
