import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { EmptyView, QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useConnections, useRevokeConnection } from '@/hooks/useConnections';

import { ConnectionSetup } from './ConnectionSetup';
import { ConnectionStatus } from './ConnectionStatus';

/** Shows the settings of the connection `route.params.id`, and revokes it. */
export function ConnectionScreen({ navigation, route }) {
  const { t } = useTranslation('connections');
  const query = useConnections();
  const revocation = useRevokeConnection(route.params.id, { successMessage: t('revoke.success') });
  const connection = query.data?.find(({ id }) => id === route.params.id);

  function renderConnection() {
    if (!connection) return <EmptyView icon="trash-outline" title={t('revoke.success')} />;
    return (
      <>
        <ConnectionStatus isOnline={connection.online} />
        <ConnectionSetup connection={connection} />
        <DeleteButton
          texts={t('revoke', { returnObjects: true })}
          mutation={revocation}
          onDeleted={() => navigation.goBack()}
        />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={connection?.name} />} onRefresh={query.refetch}>
      <QueryView query={query}>{renderConnection}</QueryView>
    </Screen>
  );
}
