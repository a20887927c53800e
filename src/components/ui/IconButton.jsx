import { View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/** A round button without visible text. `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  onPress,
  tint = 'card',
  color,
  size = TOUCH_TARGET,
  disabled,
  hasDot,
  style,
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={[disabled && styles.disabled, style]}>
      <IconBadge icon={icon} tint={tint} color={color} size={size} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  disabled: { opacity: 0.35 },
  dot: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.notification,
  },
}));
