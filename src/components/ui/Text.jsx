import { Text as NativeText } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

// Large styles scale less than body text, as the system's own do. Axis labels must fit their chart.
const MAX_FONT_SCALES = { display: 1.2, figure: 1.4, title: 1.4, value: 1.6, axis: 1.3 };

/**
 * Text in one of the theme's styles.
 * @param {import('react-native').TextProps & { variant?: keyof typeof TEXT_STYLES,
 *   color?: import('@/constants/theme').ColorName, align?: 'left' | 'center' | 'right' }} props
 */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
