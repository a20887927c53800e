import { Icon, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

/**
 * A wrapping radio group, for more short options than a `SegmentedControl` fits.
 * @param {{ options: { value: string, label: string, icon: string }[], value?: string,
 *   onChange: (value: string) => void, label: string, disabled?: boolean }} props
 */
export function ChipGroup({ options, value, onChange, label, disabled = false }) {
  const styles = useStyles();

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
        style={[styles.chip, isSelected && styles.selected]}
      >
        <Icon name={option.icon} size={16} color={color} />
        <Text variant="captionStrong" color={color}>
          {option.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" aria-label={label} gap={SPACING.sm} wrap style={disabled && styles.disabled}>
      {options.map(renderChip)}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.onBrand, backgroundColor: colors.brand },
  disabled: { opacity: 0.5 },
}));
