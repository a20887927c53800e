import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '@/components/PendingScreen';
import { EmptyView, Screen, ScreenHeader } from '@/components/ui';
import { useDevice } from '@/hooks/useDevices';

/** Calls `children` with the device and its query, or shows a screen for loading, an error or a removed device. */
export function DeviceLoader({ deviceId, children }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const query = useDevice(deviceId);

  if (query.data) return children(query.data, query);
  if (query.data === undefined || query.isFetching)
    return <PendingScreen header={<ScreenHeader />} queries={[query]} />;
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyView
        icon="trash-outline"
        title={t('remove.success')}
        message={t('errors.device_not_found')}
        actionLabel={t('actions.close')}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
