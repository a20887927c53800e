import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { playSelectionHaptic } from '@/utils/haptics';

/**
 * A radio group in two columns, for more short options than a `SegmentedControl` fits.
 * @param {{ options: { value: string, label: string, icon: string }[], value?: string,
 *   onChange: (value: string) => void, label: string, disabled?: boolean }} props
 */
export function ChipGroup({ options, value, onChange, label, disabled = false }) {
  const styles = useStyles();
  const widthStyle = { width: useHasLargeText() ? '100%' : '48.5%' };

  function selectValue(newValue) {
    playSelectionHaptic();
    onChange(newValue);
  }

  function renderChip(option) {
    const isSelected = option.value === value;
    const color = isSelected ? 'onBrand' : 'text';
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => selectValue(option.value)}
        style={[styles.chip, widthStyle, isSelected && styles.selected]}
      >
        <Icon name={option.icon} size={16} color={color} />
        <Text variant="captionStrong" color={color} style={styles.label}>
          {option.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.grid, disabled && styles.disabled]}>
      {options.map(renderChip)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.onBrand, backgroundColor: colors.brand },
  label: { flex: 1 },
  disabled: { opacity: 0.5 },
}));
