import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui';

const APPEARANCES = {
  offline: { icon: 'cloud-offline-outline', tint: 'field' },
  unreachable: { icon: 'cloud-offline-outline', tint: 'tintPink' },
  pending: { icon: 'hourglass-outline', tint: 'tintYellow' },
  confirmed: { icon: 'checkmark', tint: 'tintGreen' },
  online: { icon: 'wifi', tint: 'field' },
};

/**
 * Says whether a device can be reached, and how far its last command is.
 * @param {{ status: import('@/hooks/useDeviceCommand').DeviceControl['status'] }} props
 */
export function StatusPill({ status }) {
  const { t } = useTranslation('devices');
  return (
    <View accessible aria-live="polite" style={styles.container}>
      <Pill label={t(`status.${status}`)} {...APPEARANCES[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, alignSelf: 'center' },
});
