import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

/**
 * Labelled figures side by side. They wrap when they do not fit, and a false entry is skipped.
 * @param {{ figures: ({ value: string, label: string } | false)[], color?: string, labelColor?: string }} props
 */
export function FigureRow({ figures, color = 'text', labelColor = 'textSecondary' }) {
  return (
    <Row gap={SPACING.sm} align="flex-start" wrap>
      {figures.filter(Boolean).map(({ value, label }) => (
        <View key={label} accessible role="group" aria-label={`${value} ${label}`} style={styles.figure}>
          <Text variant="heading" color={color} align="center">
            {value}
          </Text>
          <Text variant="caption" color={labelColor} align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
});
