/** The row above a chart that gives the values of the selected bar. */
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

/** Shows `label` at `positionRatio` (0 to 1) of the width, or `hint` without a label. With `onPress`, it is a button. */
export function SelectionLabel({ label, hint, positionRatio, onPress, accessibilityHint }) {
  const styles = useStyles();
  if (!label) {
    return (
      <View style={styles.container}>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
    );
  }
  const Container = onPress ? Touchable : View;
  return (
    <Row gap={0}>
      <View style={{ flexGrow: positionRatio }} />
      <Container onPress={onPress} accessibilityHint={accessibilityHint} style={styles.container}>
        <Row gap={SPACING.xs} style={styles.pill}>
          <Text variant="captionStrong" color="onInverse" style={styles.label}>
            {label}
          </Text>
          {onPress && <Icon name="chevron-forward" size={14} color="brand" />}
        </Row>
      </Container>
      <View style={{ flexGrow: 1 - positionRatio }} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    marginVertical: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    backgroundColor: colors.inverse,
  },
  label: { flexShrink: 1 },
}));
