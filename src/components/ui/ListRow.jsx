import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * An icon, a title with an optional `badge`, and a subtitle. `right` is outside the pressable area, so that a screen
 * reader reaches a control placed there.
 */
export function ListRow({
  icon,
  iconTint,
  iconColor,
  title,
  badge,
  subtitle,
  right,
  onPress,
  hasChevron = Boolean(onPress) && !right,
  color = 'text',
  secondaryColor = 'textSecondary',
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Row>
      <Container onPress={onPress} style={styles.content} {...containerProps}>
        {icon && <IconBadge icon={icon} tint={iconTint} color={iconColor} />}
        <View style={styles.texts}>
          <Row gap={SPACING.sm}>
            <Text variant="strong" color={color} style={styles.title}>
              {title}
            </Text>
            {badge}
          </Row>
          {Boolean(subtitle) && (
            <Text variant="caption" color={secondaryColor}>
              {subtitle}
            </Text>
          )}
        </View>
        {hasChevron && <Icon name="chevron-forward" size={18} color={secondaryColor} />}
      </Container>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 56, paddingVertical: 10 },
  texts: { flex: 1 },
  title: { flexShrink: 1 },
});
