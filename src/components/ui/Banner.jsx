import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const TONES = {
  info: { tint: 'tintBlue', defaultIcon: 'information-circle-outline', iconColor: 'text' },
  warning: { tint: 'tintYellow', defaultIcon: 'warning-outline', iconColor: 'text' },
  error: { tint: 'tintPink', defaultIcon: 'alert-circle', iconColor: 'error' },
  success: { tint: 'tintGreen', defaultIcon: 'checkmark-circle', iconColor: 'link' },
};

/** A tinted note that stays on the screen, with an optional link. */
export function Banner({ tone = 'info', icon, title, message, actionLabel, onAction }) {
  const { colors } = useTheme();
  const { tint, defaultIcon, iconColor } = TONES[tone];
  return (
    <Row
      gap={10}
      align={title || actionLabel ? 'flex-start' : 'center'}
      style={[styles.banner, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon ?? defaultIcon} color={iconColor} />
      <View style={styles.content}>
        <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.texts}>
          {Boolean(title) && <Text variant="strong">{title}</Text>}
          {Boolean(message) && (
            <Text variant="caption" color={title ? 'textSecondary' : 'text'}>
              {message}
            </Text>
          )}
        </View>
        {Boolean(actionLabel) && <Button variant="link" label={actionLabel} onPress={onAction} style={styles.action} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: 14, borderRadius: RADIUS.field },
  content: { flex: 1 },
  texts: { gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -10 },
});
