import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { usePendingAction } from '@/hooks/usePendingAction';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'brand', border: 'onBrand', content: 'onBrand' },
  dark: { background: 'onBrand', border: 'onBrand', content: 'onInverse' },
  outline: { background: 'transparent', border: 'text', content: 'text' },
  danger: { background: 'error', border: 'error', content: 'card' },
  link: { content: 'link', isLink: true },
  dangerLink: { content: 'error', isLink: true },
};

/**
 * A pill button or a text link. While the promise that `onPress` returns is pending, it ignores further presses.
 * @param {{ label: string, onPress: () => unknown, variant?: keyof typeof VARIANTS, size?: 'regular' | 'small',
 *   icon?: string, isLoading?: boolean, disabled?: boolean, style?: object }} props
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const [handlePress, isPending] = usePendingAction(onPress);
  const { background, border, content, isLink } = VARIANTS[variant];
  const isBusy = isLoading || isPending;
  const pillStyle = [styles.pill, styles[size], { backgroundColor: colors[background], borderColor: colors[border] }];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={[styles.button, !isLink && pillStyle, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <Text
        variant={isLink && size === 'small' ? 'captionStrong' : 'strong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
  pill: { borderRadius: RADIUS.pill, borderWidth: 1.25, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  regular: { minHeight: CONTROL_HEIGHT },
  small: { minHeight: TOUCH_TARGET },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
