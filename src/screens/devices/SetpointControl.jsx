import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from '@/components/devices/StatusPill';
import { IconButton, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDeviceFormat } from '@/hooks/useDeviceFormat';
import { useScheduleFormat } from '@/hooks/useScheduleFormat';
import { getInitialSetpoint, roundSetpoint } from '@/utils/deviceControls';
import { playSelectionHaptic } from '@/utils/haptics';

import { Dial } from './Dial';

const BUTTON_PROPS = { tint: 'field', size: 56 };

/**
 * The setpoint on a dial, above its two step buttons.
 * @param {{ capabilities: import('@/api/schema').components['schemas']['DeviceCapabilities'],
 *   control: import('@/hooks/useDeviceCommand').DeviceControl }} props
 */
export function SetpointControl({ capabilities, control }) {
  const { t } = useTranslation('devices');
  const { formatSetpoint } = useDeviceFormat();
  const { formatTemperature } = useScheduleFormat();
  const { state, status, isDisabled, sendCommand } = control;
  const { minC, maxC, stepC } = capabilities.setpoint;
  const isSwitchedOff = capabilities.switch && state.on === false;
  const label = t('control.temperature');

  function addToSetpoint(incrementC) {
    playSelectionHaptic();
    const setpointC = roundSetpoint(getInitialSetpoint({ state, capabilities }) + incrementC, capabilities.setpoint);
    sendCommand({ action: 'setpoint', setpointC });
  }

  return (
    <View>
      <Dial
        ratio={((state.setpointC ?? minC) - minC) / (maxC - minC)}
        label={t('control.setTo')}
        figure={formatSetpoint(state)}
        caption={
          state.temperatureC !== undefined && t('control.room', { temperature: formatTemperature(state.temperatureC) })
        }
        isActive={!isDisabled && !isSwitchedOff}
      />
      <Row gap={SPACING.xs} justify="space-between" style={styles.buttons}>
        <IconButton
          icon="remove"
          label={t('controls.decrease', { label })}
          disabled={isDisabled || state.setpointC <= minC}
          onPress={() => addToSetpoint(-stepC)}
          {...BUTTON_PROPS}
        />
        <StatusPill status={status} />
        <IconButton
          icon="add"
          label={t('controls.increase', { label })}
          disabled={isDisabled || state.setpointC >= maxC}
          onPress={() => addToSetpoint(stepC)}
          {...BUTTON_PROPS}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'center', width: '100%', maxWidth: 296, marginTop: SPACING.xs },
});
