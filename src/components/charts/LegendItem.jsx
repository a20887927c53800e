import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';

/** A swatch of the theme colour `color`, and its meaning. */
export function LegendItem({ color, label, style }) {
  const { colors } = useTheme();
  return (
    <Row gap={6} style={style}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flexShrink: 1 },
});
