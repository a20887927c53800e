import { useTranslation } from 'react-i18next';

import { CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** A number between two buttons, labelled "Decrease `label`" and "Increase `label`". */
export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  label,
  formatValue = String,
  size = 'regular',
  disabled = false,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLarge = size === 'large';
  const buttonProps = isLarge ? { tint: 'field', size: CONTROL_HEIGHT } : { tint: 'raised', size: TOUCH_TARGET };

  function addToValue(increment) {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + increment)));
  }

  return (
    <Row gap={0} justify="space-between" style={styles[size]}>
      <IconButton
        icon="remove"
        label={t('controls.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => addToValue(-step)}
        {...buttonProps}
      />
      <Text aria-live="polite" variant={isLarge ? 'figure' : 'strong'}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={t('controls.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => addToValue(step)}
        {...buttonProps}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  regular: {
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
  large: { paddingHorizontal: '10%' },
}));
