import { View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { playSelectionHaptic } from '@/utils/haptics';
import { WEEKDAYS } from '@/utils/timeOfDay';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Seven toggles. `value` is a sorted list of ISO weekdays, where 1 is Monday. */
export function WeekdayPicker({ value, onChange, label }) {
  const styles = useStyles();
  const { formatWeekday } = useFormat();

  function toggleWeekday(weekday) {
    playSelectionHaptic();
    onChange(value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday].sort());
  }

  return (
    <Row role="group" aria-label={label} gap={2} justify="space-between">
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'EEEE')}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}
          >
            <View style={[styles.disc, isSelected && styles.selected]}>
              <Text variant="strong" color={isSelected ? 'onBrand' : 'text'} maxFontSizeMultiplier={1.4}>
                {formatWeekday(weekday, 'EEEEE')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  target: { flex: 1, maxWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  disc: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.brand, borderWidth: 1.5, borderColor: colors.onBrand },
}));
