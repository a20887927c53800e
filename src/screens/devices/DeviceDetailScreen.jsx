import { useTranslation } from 'react-i18next';

import { IconButton, Screen, ScreenHeader, StaleDataBanner } from '@/components/ui';
import { DEVICE_QUERY_KEYS } from '@/hooks/useDevices';
import { useRefreshQueries } from '@/hooks/useRefreshQueries';
import { DeviceSchedules } from '@/screens/schedules/DeviceSchedules';
import { FailedRunBanner } from '@/screens/schedules/FailedRunBanner';
import { listScheduleActions } from '@/utils/deviceControls';

import { ControlCard } from './ControlCard';
import { DeviceLoader } from './DeviceLoader';
import { DeviceUsage } from './DeviceUsage';

/** The controls, schedules and energy of the device `route.params.id`. */
export function DeviceDetailScreen({ navigation, route }) {
  const { t } = useTranslation('devices');
  const refreshDevice = useRefreshQueries(DEVICE_QUERY_KEYS);
  const { id } = route.params;
  const settingsButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('edit.title')}
      onPress={() => navigation.navigate('DeviceEditor', { id })}
    />
  );

  return (
    <DeviceLoader key={id} deviceId={id}>
      {(device, query) => (
        <Screen header={<ScreenHeader title={device.name} right={settingsButton} />} onRefresh={refreshDevice}>
          <StaleDataBanner query={query} />
          <FailedRunBanner deviceId={id} />
          <ControlCard device={device} />
          {listScheduleActions(device).length > 0 && <DeviceSchedules device={device} />}
          <DeviceUsage device={device} />
        </Screen>
      )}
    </DeviceLoader>
  );
}
