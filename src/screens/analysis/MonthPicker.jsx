import { useTranslation } from 'react-i18next';

import { BottomSheet, Icon, OptionList, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { capitalize } from '@/utils/text';

/** A button that names the month `value` and opens a sheet of `months`. A month is written as "yyyy-MM". */
export function MonthPicker({ months, value, onChange }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const { formatDate, getToday } = useFormat();
  const sheet = useDisclosure();
  const formatMonth = (month, pattern = 'MMMM yyyy') => capitalize(formatDate(month, pattern));
  const isCurrentYear = getToday().startsWith(formatDate(value, 'yyyy'));

  function selectMonth(month) {
    sheet.close();
    onChange(month);
  }

  return (
    <>
      <Touchable
        aria-label={t('picker.open', { month: formatMonth(value) })}
        onPress={sheet.open}
        style={styles.button}
      >
        <Text variant="captionStrong">{formatMonth(value, isCurrentYear ? 'MMMM' : 'MMM yyyy')}</Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <BottomSheet isVisible={sheet.isOpen} title={t('picker.title')} onClose={sheet.close}>
        <OptionList
          label={t('picker.title')}
          options={months.map((month) => ({ value: month, label: formatMonth(month) }))}
          value={value}
          onChange={selectMonth}
        />
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
