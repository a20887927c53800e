import { useTranslation } from 'react-i18next';

import { DevicesFeatureGuard } from '@/components/devices/DevicesFeatureGuard';
import { Button, ListCard, ListRow, QueryView, Screen, ScreenHeader } from '@/components/ui';
import { PROTOCOLS } from '@/constants/protocols';
import { useConnections } from '@/hooks/useConnections';

import { NoConnectionView } from './NoConnectionView';

/** Lists the home's gateway connections. */
export function ConnectionsScreen({ navigation }) {
  const { t } = useTranslation('connections');
  const query = useConnections();
  const header = <ScreenHeader title={t('title')} />;
  const footer = query.data?.length > 0 && (
    <Button icon="add" label={t('create.title')} onPress={() => navigation.navigate('NewConnection')} />
  );

  const renderRow = ({ id, name, protocol, online }) => (
    <ListRow
      key={id}
      icon={online ? PROTOCOLS[protocol].icon : 'cloud-offline-outline'}
      iconTint={online ? PROTOCOLS[protocol].tint : 'field'}
      title={name}
      subtitle={`${t(online ? 'status.connected' : 'status.disconnected')} · ${t(`protocols.${protocol}.name`)}`}
      onPress={() => navigation.navigate('Connection', { id })}
    />
  );

  return (
    <DevicesFeatureGuard header={header}>
      <Screen header={header} footer={footer} onRefresh={query.refetch}>
        <QueryView query={query}>
          {(connections) =>
            connections.length > 0 ? <ListCard>{connections.map(renderRow)}</ListCard> : <NoConnectionView />
          }
        </QueryView>
      </Screen>
    </DevicesFeatureGuard>
  );
}
