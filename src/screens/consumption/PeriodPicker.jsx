import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DateField, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { addDuration, containsDate, getPeriod, shiftDate } from '@/utils/period';
import { capitalize } from '@/utils/text';

import { PagerRow } from './PagerRow';

const listMonths = (year) =>
  Array.from({ length: 12 }, (_, index) => getPeriod('month', addDuration(year.from, { months: index })));

function MonthButton({ month, isSelected, disabled, onPress }) {
  const styles = useStyles();
  const { formatDate } = useFormat();
  return (
    <Touchable
      aria-label={formatDate(month.from, 'MMMM yyyy')}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.month, isSelected && styles.selectedMonth, disabled && styles.disabledMonth]}
    >
      <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit color={isSelected ? 'onBrand' : 'text'}>
        {capitalize(formatDate(month.from, 'MMM'))}
      </Text>
    </Touchable>
  );
}

/** Chooses a month or a day of `readingRange`, or its latest period of `kind`, and calls `onSelect(kind, date)`. */
export function PeriodPicker({ kind, date, readingRange: { firstDate, lastDate }, onSelect }) {
  const { t } = useTranslation('consumption');
  const { formatDate } = useFormat();
  const [year, setYear] = useState(() => getPeriod('year', date));
  const shiftYear = (direction) => setYear(getPeriod('year', shiftDate('year', year.from, direction)));

  return (
    <>
      <PagerRow
        previousLabel={t('picker.previousYear')}
        nextLabel={t('picker.nextYear')}
        onPrevious={year.from > firstDate ? () => shiftYear(-1) : null}
        onNext={year.to <= lastDate ? () => shiftYear(1) : null}
      >
        <Text variant="heading">{formatDate(year.from, 'yyyy')}</Text>
      </PagerRow>
      <Row gap={SPACING.sm} wrap>
        {listMonths(year).map((month) => (
          <MonthButton
            key={month.from}
            month={month}
            isSelected={containsDate(month, date)}
            disabled={month.to <= firstDate || month.from > lastDate}
            onPress={() => onSelect('month', month.from)}
          />
        ))}
      </Row>
      <DateField
        label={t('picker.day')}
        value={date}
        minimumDate={firstDate}
        maximumDate={lastDate}
        onChange={(selectedDate) => onSelect('day', selectedDate)}
      />
      <Button variant="link" label={t('picker.latest')} onPress={() => onSelect(kind, lastDate)} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  month: {
    flexGrow: 1,
    flexBasis: '22%',
    minHeight: TOUCH_TARGET + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1.25,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selectedMonth: { borderColor: colors.onBrand, backgroundColor: colors.brand },
  disabledMonth: { opacity: 0.35 },
}));
