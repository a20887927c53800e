import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconBadge, Row, Switch, Text } from '@/components/ui';
import { DEVICE_TYPES } from '@/constants/deviceTypes';
import { SPACING } from '@/constants/theme';
import { useDeviceCommand } from '@/hooks/useDeviceCommand';
import { useDeviceFormat } from '@/hooks/useDeviceFormat';
import { hasQuickToggle } from '@/utils/deviceControls';

import { useDeviceCaption } from './useDeviceCaption';

const UNREACHABLE_APPEARANCE = { icon: 'cloud-offline-outline', tint: 'track' };
const CARD_PADDING = 14;

/**
 * A device's tile, with its switch or its leading figure. Memoised, so that one device's update renders one card.
 * @param {{ device: import('@/api/schema').components['schemas']['Device'], isOnDashboard?: boolean,
 *   nextChange?: import('@/api/schema').components['schemas']['ScheduleChange'] }} props
 */
export const DeviceCard = memo(function DeviceCard({ device, isOnDashboard = false, nextChange }) {
  const navigation = useNavigation();
  const { formatFigure } = useDeviceFormat();
  const control = useDeviceCommand(device);
  const caption = useDeviceCaption({ device, control, isOnDashboard, nextChange });
  const { icon, tint } = device.online ? DEVICE_TYPES[device.type] : UNREACHABLE_APPEARANCE;
  const hasSwitch = hasQuickToggle(device);
  const figure = !hasSwitch && device.online ? formatFigure(control.state) : null;

  // The switch is the card's sibling: a screen reader cannot reach a control inside a button.
  return (
    <View style={styles.container}>
      <Card
        tint={tint}
        aria-label={[device.name, figure, caption].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('DeviceDetail', { id: device.id })}
        style={styles.card}
      >
        <Row gap={SPACING.xs} justify="space-between">
          <IconBadge icon={icon} tint="card" color={device.online ? 'text' : 'textSecondary'} />
          {Boolean(figure) && <Text variant="value">{figure}</Text>}
        </Row>
        <View>
          <Text variant="strong" numberOfLines={2}>
            {device.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
      </Card>
      {hasSwitch && (
        <View style={styles.switch}>
          <Switch
            label={device.name}
            value={control.state.on}
            onChange={control.setPower}
            disabled={control.isDisabled}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
  switch: { position: 'absolute', top: 10, right: CARD_PADDING },
});
