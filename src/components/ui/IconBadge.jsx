import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';

/** An icon on a disc of diameter `size`. */
export function IconBadge({ icon, tint = 'field', color = 'text', size = 40 }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
