/** The first card of a device's screen. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from '@/components/devices/StatusPill';
import { Card, Divider, Field, IconBadge, ListRow, Switch, Text } from '@/components/ui';
import { DEVICE_TYPES } from '@/constants/deviceTypes';
import { SPACING } from '@/constants/theme';
import { useDeviceCommand } from '@/hooks/useDeviceCommand';
import { useDeviceFormat } from '@/hooks/useDeviceFormat';
import { hasQuickToggle } from '@/utils/deviceControls';
import { capitalize } from '@/utils/text';

import { ChipGroup } from './ChipGroup';
import { Dial } from './Dial';
import { PowerControl } from './PowerControl';
import { SetpointControl } from './SetpointControl';

const MODE_ICONS = {
  comfort: 'sunny',
  comfort_1: 'partly-sunny',
  comfort_2: 'cloudy',
  eco: 'leaf',
  frost_protection: 'snow',
};

/** Returns what leads the card: a setpoint dial, a charge dial, a power button or a read-only figure. */
function getLayout(device) {
  if (device.capabilities.setpoint) return 'setpoint';
  if (device.state.chargePct !== undefined && device.state.pluggedIn !== false) return 'charge';
  return hasQuickToggle(device) ? 'power' : 'figure';
}

function LeadingControl({ layout, device, control }) {
  const { t } = useTranslation('devices');
  const { formatActivity, formatCharge, formatFigure, formatPower } = useDeviceFormat();
  const { state } = control;
  const activity = capitalize(formatActivity(device.type, state) ?? '');

  if (layout === 'setpoint') return <SetpointControl capabilities={device.capabilities} control={control} />;
  if (layout === 'power') {
    const { tint } = DEVICE_TYPES[device.type];
    return <PowerControl label={t('control.power')} caption={activity} tint={tint} control={control} />;
  }
  if (layout === 'charge') {
    const captionParts = [
      device.type === 'battery' && activity,
      state.pluggedIn && t('control.pluggedIn'),
      state.powerW && formatPower(state),
    ];
    return (
      <Dial
        ratio={state.chargePct / 100}
        label={t('control.charge')}
        figure={formatCharge(state)}
        caption={captionParts.filter(Boolean).join(' · ')}
        isActive={!control.isDisabled}
      />
    );
  }
  return (
    <View accessible style={styles.figure}>
      <IconBadge {...DEVICE_TYPES[device.type]} size={80} />
      <Text variant="display">{(device.online && formatFigure(state)) || '–'}</Text>
      <Text variant="caption" color="textSecondary">
        {t(device.type === 'solar' ? 'control.currentProduction' : 'control.currentPower')}
      </Text>
    </View>
  );
}

/** Shows the controls that `device` reports: a setpoint, a switch, pilot-wire modes, or none. */
export function ControlCard({ device }) {
  const { t } = useTranslation('devices');
  const control = useDeviceCommand(device);
  const { state, status, isDisabled } = control;
  const { modes = [], switch: hasSwitch } = device.capabilities;
  const layout = getLayout(device);
  const switchLabel = t([`control.switchLabels.${device.type}`, 'control.power']);

  return (
    <Card>
      <LeadingControl layout={layout} device={device} control={control} />
      {layout !== 'setpoint' && <StatusPill status={status} />}
      {hasSwitch && layout !== 'power' && (
        <View style={styles.switchRow}>
          <Divider />
          <ListRow
            icon="power"
            title={switchLabel}
            right={<Switch label={switchLabel} value={state.on} onChange={control.setPower} disabled={isDisabled} />}
          />
        </View>
      )}
      {modes.length > 0 && (
        <Field label={t('control.mode')} hint={t('control.modeHint')}>
          <ChipGroup
            label={t('control.mode')}
            options={modes.map((mode) => ({ value: mode, label: t(`modes.${mode}`), icon: MODE_ICONS[mode] }))}
            value={state.mode}
            onChange={(mode) => control.sendCommand({ action: 'mode', mode })}
            disabled={isDisabled}
          />
        </Field>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.sm },
  switchRow: { marginBottom: -SPACING.md },
});
