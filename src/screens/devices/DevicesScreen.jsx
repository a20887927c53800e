/** The Devices tab. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DeviceCard } from '@/components/devices/DeviceCard';
import { DeviceGrid } from '@/components/devices/DeviceGrid';
import { DevicesFeatureGuard } from '@/components/devices/DevicesFeatureGuard';
import { SuggestionsEntryCard } from '@/components/SuggestionsEntryCard';
import { Button, Card, EmptyView, LinkCard, QueryView, Screen, Skeleton, TabHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { DEVICE_QUERY_KEYS, useDevices } from '@/hooks/useDevices';
import { useRefreshQueries } from '@/hooks/useRefreshQueries';
import { useSuggestions } from '@/hooks/useSuggestions';

const SKELETON = (
  <DeviceGrid>
    {Array.from({ length: 6 }, (_, index) => (
      <Card key={index}>
        <Skeleton width={40} height={40} radius={SPACING.md} />
        <Skeleton width="80%" />
        <Skeleton width="50%" height={12} />
      </Card>
    ))}
  </DeviceGrid>
);

function SuggestionsLink() {
  const summary = useSuggestions().data?.summary;
  return summary ? <SuggestionsEntryCard tint="header" summary={summary} /> : null;
}

function DeviceList({ devices, onAdd }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  return (
    <>
      {devices.length === 0 ? (
        <EmptyView
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('add.title')}
          onAction={onAdd}
        />
      ) : (
        <>
          <SuggestionsLink />
          <DeviceGrid>
            {devices.map((device) => (
              <DeviceCard key={device.id} device={device} />
            ))}
          </DeviceGrid>
        </>
      )}
      <LinkCard
        icon="git-network-outline"
        title={t('connections:title')}
        subtitle={t('connections:subtitle')}
        onPress={() => navigation.navigate('Connections')}
      />
    </>
  );
}

/** Shows a card per device, and leads to the suggestions and the gateway connections. */
export function DevicesScreen({ navigation }) {
  const { t } = useTranslation('devices');
  const query = useDevices();
  const refreshDevices = useRefreshQueries(DEVICE_QUERY_KEYS);
  const openAddDevice = () => navigation.navigate('AddDevice');
  const addButton = query.data?.length > 0 && (
    <Button size="small" icon="add" label={t('add.shortTitle')} aria-label={t('add.title')} onPress={openAddDevice} />
  );

  return (
    <DevicesFeatureGuard header={<TabHeader title={t('title')} />}>
      <Screen header={<TabHeader title={t('title')} right={addButton} />} onRefresh={refreshDevices}>
        <QueryView query={query} skeleton={SKELETON}>
          {(devices) => <DeviceList devices={devices} onAdd={openAddDevice} />}
        </QueryView>
      </Screen>
    </DevicesFeatureGuard>
  );
}
