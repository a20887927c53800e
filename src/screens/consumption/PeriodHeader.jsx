import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, Icon, Text, Touchable } from '@/components/ui';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePeriodName } from '@/hooks/usePeriodName';

import { PagerRow } from './PagerRow';
import { PeriodPicker } from './PeriodPicker';

// On a narrow screen, a longer name does not fit on one line beside the icon.
const MAX_NAME_LENGTH = 20;

/**
 * The period's name between its arrows. Pressing the name opens the picker.
 * @param {ReturnType<import('./usePeriodNavigation').usePeriodNavigation>} props
 */
export function PeriodHeader({ period, date, readingRange, showPeriod, showPrevious, showNext }) {
  const { t } = useTranslation('consumption');
  const { formatPeriod } = usePeriodName();
  const picker = useDisclosure();
  const name = formatPeriod(period);
  const isCompact = useIsNarrowScreen() && name.length > MAX_NAME_LENGTH;

  function selectPeriod(kind, selectedDate) {
    picker.close();
    showPeriod(kind, selectedDate);
  }

  return (
    <>
      <PagerRow
        previousLabel={t('period.previous')}
        nextLabel={t('period.next')}
        onPrevious={showPrevious}
        onNext={showNext}
        style={styles.row}
      >
        <Touchable aria-label={t('period.choose', { name })} onPress={picker.open} style={styles.nameButton}>
          {!isCompact && <Icon name="calendar-clear-outline" size={16} color="textSecondary" />}
          <Text variant={isCompact ? 'captionStrong' : 'strong'} align="center" style={styles.name}>
            {name}
          </Text>
        </Touchable>
      </PagerRow>
      <BottomSheet isVisible={picker.isOpen} title={t('picker.title')} onClose={picker.close}>
        <PeriodPicker kind={period.kind} date={date} readingRange={readingRange} onSelect={selectPeriod} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.md },
  nameButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET },
  name: { flexShrink: 1 },
});
