import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A short status or figure on a tinted capsule, as wide as its text. */
export function Pill({ label, icon, tint = 'tintGreen', color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <Row style={[styles.shrink, style]}>
      <Row gap={6} style={[styles.pill, styles.shrink, { backgroundColor: colors[tint] }]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="captionStrong" color={color} style={styles.shrink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.field },
  shrink: { flexShrink: 1 },
});
