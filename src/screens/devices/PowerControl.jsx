import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';
import { capitalize } from '@/utils/text';

/**
 * The large on/off button of a device whose main control is its switch.
 * @param {{ label: string, caption?: string, tint: import('@/constants/theme').ColorName,
 *   control: import('@/hooks/useDeviceCommand').DeviceControl }} props
 */
export function PowerControl({ label, caption, tint, control }) {
  const { t } = useTranslation('devices');
  const { colors } = useTheme();
  const isOn = Boolean(control.state.on);

  function togglePower() {
    playSelectionHaptic();
    control.setPower(!isOn);
  }

  return (
    <View style={styles.container}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        disabled={control.isDisabled}
        onPress={togglePower}
        style={[
          styles.ring,
          { backgroundColor: colors[isOn ? 'tintGreen' : tint] },
          control.isDisabled && styles.disabled,
        ]}
      >
        <IconBadge icon="power" size={112} tint={isOn ? 'positive' : 'raised'} color={isOn ? 'onPositive' : 'text'} />
      </Touchable>
      <Text variant="figure" color={control.isDisabled ? 'textSecondary' : 'text'}>
        {capitalize(t(isOn ? 'activity.on' : 'activity.off'))}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  ring: { padding: SPACING.lg, marginVertical: SPACING.sm, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.45 },
});
