import { View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The indicator of a radio option. */
export function RadioMark({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'text' : 'textSecondary'}
    />
  );
}

/**
 * A vertical radio group, for options that need a description.
 * @param {{ options: { value: unknown, label: string, description?: string, icon?: string }[], value: unknown,
 *   onChange: (value: unknown) => void, label?: string }} props
 */
export function OptionList({ options, value, onChange, label }) {
  const styles = useStyles();

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => selectOption(option)}
          style={[styles.option, option.value === value && styles.selected]}
        >
          {option.icon && <IconBadge icon={option.icon} tint="card" />}
          <View style={styles.texts}>
            <Text variant="strong">{option.label}</Text>
            {Boolean(option.description) && (
              <Text variant="caption" color="textSecondary">
                {option.description}
              </Text>
            )}
          </View>
          <RadioMark isSelected={option.value === value} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.tintYellow },
  texts: { flex: 1 },
}));
