/** The third source of readings: a reader plugged into the Linky meter. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { DevicesFeatureGuard } from '@/components/devices/DevicesFeatureGuard';
import { Button, Card, EmptyView, ListCard, ListRow, QueryView, Screen, ScreenHeader } from '@/components/ui';
import { CONNECTION_QUERY_KEYS, useConnections } from '@/hooks/useConnections';
import { useFormat } from '@/hooks/useFormat';
import { useLiveReader, useStopLiveReader } from '@/hooks/useLiveReader';
import { useRefreshQueries } from '@/hooks/useRefreshQueries';

import { LiveReaderSetup } from './LiveReaderSetup';

const STATUS_APPEARANCES = {
  live: { icon: 'pulse', iconTint: 'tintGreen' },
  starting: { icon: 'hourglass-outline', iconTint: 'tintYellow' },
  unreachable: { icon: 'cloud-offline-outline', iconTint: 'tintPink' },
};

function getReaderStatus({ online, lastReadingAt }) {
  if (!online) return 'unreachable';
  return lastReadingAt ? 'live' : 'starting';
}

function ReaderStatus({ reader }) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const { formatTimestamp } = useFormat();
  const stopMutation = useStopLiveReader({ successMessage: t('reader.stop.success') });
  const connection = useConnections().data?.find(({ id }) => id === reader.connectionId);
  const status = getReaderStatus(reader);

  return (
    <>
      <Card>
        <EmptyView
          {...STATUS_APPEARANCES[status]}
          title={t(`reader.${status}.title`)}
          message={t(`reader.${status}.message`)}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="time-outline"
          title={t('reader.lastReading')}
          subtitle={reader.lastReadingAt ? formatTimestamp(reader.lastReadingAt) : t('reader.noReading')}
        />
        <ListRow
          icon="git-network-outline"
          title={t('reader.connection')}
          subtitle={connection?.name}
          onPress={() => navigation.navigate('Connection', { id: reader.connectionId })}
        />
      </ListCard>
      <DeleteButton texts={t('reader.stop', { returnObjects: true })} mutation={stopMutation} />
    </>
  );
}

/** Sets up the live reader, or shows its status and stops it. */
export function LiveReaderScreen({ navigation }) {
  const { t } = useTranslation('connections');
  const query = useLiveReader();
  const refreshReader = useRefreshQueries(CONNECTION_QUERY_KEYS);
  const header = <ScreenHeader title={t('reader.title')} />;
  const footer = query.data && <Button label={t('actions.done')} onPress={() => navigation.goBack()} />;

  return (
    <DevicesFeatureGuard header={header}>
      {query.data === null ? (
        <LiveReaderSetup header={header} onRefresh={refreshReader} />
      ) : (
        <Screen header={header} footer={footer} onRefresh={refreshReader}>
          <QueryView query={query}>{(reader) => <ReaderStatus reader={reader} />}</QueryView>
        </Screen>
      )}
    </DevicesFeatureGuard>
  );
}
