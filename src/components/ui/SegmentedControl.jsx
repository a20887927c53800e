import { View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { playSelectionHaptic } from '@/utils/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A choice between two to four options.
 * @param {{ options: { value: unknown, label: string, accessibilityLabel?: string }[], value: unknown,
 *   onChange: (value: unknown) => void, label?: string, isCompact?: boolean, disabled?: boolean }} props
 */
export function SegmentedControl({ options, value, onChange, label, isCompact = false, disabled = false }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hasEqualWidths = options.length === 2 && !isCompact && !hasLargeText;

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrapped, disabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const canWrap = option.label.includes(' ');
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            disabled={disabled}
            onPress={() => selectOption(option)}
            style={[
              styles.segment,
              isCompact ? styles.compact : styles.stretched,
              hasEqualWidths && styles.equal,
              canWrap && styles.shrinkable,
            ]}
          >
            {isSelected && <View style={styles.thumb} />}
            <Text
              variant={isSelected ? 'captionStrong' : 'label'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.track },
  wrapped: { flexWrap: 'wrap' },
  disabled: { opacity: 0.5 },
  segment: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', paddingVertical: SPACING.xs },
  compact: { paddingHorizontal: SPACING.lg },
  stretched: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  equal: { flexBasis: 0 },
  shrinkable: { flexShrink: 1 },
  thumb: {
    position: 'absolute',
    inset: 3,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.raised,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  label: { fontSize: 14 },
}));
