import { StyleSheet, View } from 'react-native';

import { ProgressBar, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

/** A bar filled to `ratio` (0 to 1) below its `label` and `value`, read as one element by a screen reader. */
export function LabeledBar({ label, value, ...barProps }) {
  return (
    <View accessible role="img" aria-label={`${label}, ${value}`} style={styles.container}>
      <Row gap={SPACING.xs} justify="space-between" wrap>
        <Text variant="caption">{label}</Text>
        <Text variant="captionStrong">{value}</Text>
      </Row>
      <View aria-hidden>
        <ProgressBar {...barProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
