import { useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { playSelectionHaptic } from '@/utils/haptics';
import { WEEKDAYS } from '@/utils/timeOfDay';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_SINGLE_ROW_WIDTH = WEEKDAYS.length * TOUCH_TARGET;

/**
 * Seven toggles, on two rows where their touch targets do not fit in one.
 * `value` is a sorted list of ISO weekdays, where 1 is Monday.
 */
export function WeekdayPicker({ value, onChange, label }) {
  const styles = useStyles();
  const { formatWeekday } = useFormat();
  const [isWrapped, setIsWrapped] = useState(false);

  function toggleWeekday(weekday) {
    playSelectionHaptic();
    onChange(value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday].sort());
  }

  return (
    <Row
      role="group"
      aria-label={label}
      gap={isWrapped ? SPACING.sm : 0}
      justify={isWrapped ? 'flex-start' : 'space-between'}
      wrap={isWrapped}
      onLayout={({ nativeEvent }) => setIsWrapped(nativeEvent.layout.width < MIN_SINGLE_ROW_WIDTH)}
    >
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
  // The padding separates the discs of adjacent targets.
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 1 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.brand, borderWidth: 1.5, borderColor: colors.onBrand },
}));
