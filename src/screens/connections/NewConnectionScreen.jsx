/** Creates a gateway connection and shows its credential once. */
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import { FormScreen } from '@/components/FormScreen';
import { Banner, Button, Card, FormOptionList, FormTextField, Screen, ScreenHeader } from '@/components/ui';
import { PROTOCOLS } from '@/constants/protocols';
import { useConnectionForm, useConnections } from '@/hooks/useConnections';

import { ConnectionSetup } from './ConnectionSetup';
import { ConnectionStatus } from './ConnectionStatus';
import { PasswordGuard } from './PasswordGuard';

function ConnectionForm({ protocols, onCreated }) {
  const { t } = useTranslation('connections');
  const form = useConnectionForm(protocols[0], { onSuccess: (connection) => onCreated(connection) });
  const protocol = useWatch({ control: form.control, name: 'protocol' });
  const options = protocols.map((value) => ({
    value,
    icon: PROTOCOLS[value].icon,
    label: t(`protocols.${value}.name`),
    description: t(`protocols.${value}.description`),
  }));

  return (
    <FormScreen form={form} header={<ScreenHeader title={t('create.title')} />} submitLabel={t('create.submit')}>
      <Card>
        <FormOptionList control={form.control} name="protocol" label={t('create.protocol')} options={options} />
        <FormTextField
          control={form.control}
          name="name"
          label={t('create.name')}
          placeholder={t(`protocols.${protocol}.name`)}
          maxLength={limits.GatewayConnectionInput.name.maxLength}
          autoComplete="off"
        />
      </Card>
    </FormScreen>
  );
}

function CreatedConnection({ connection, onDone }) {
  const { t } = useTranslation('connections');
  const isOnline = useConnections().data?.some(({ id, online }) => id === connection.id && online);
  return (
    <Screen
      header={<ScreenHeader title={connection.name} />}
      footer={<Button label={t('actions.done')} onPress={onDone} />}
    >
      <Banner tone="warning" icon="key-outline" title={t('create.onceTitle')} message={t('create.onceMessage')} />
      <ConnectionSetup connection={connection} />
      <ConnectionStatus isOnline={isOnline} />
      <PasswordGuard isActive={!isOnline} />
    </Screen>
  );
}

/** With `route.params.isForMeterReader`, offers only the protocols that can announce a meter reader. */
export function NewConnectionScreen({ navigation, route }) {
  // The password stays in this state: route params and the query cache can outlive the screen.
  const [connection, setConnection] = useState(null);
  const protocols = Object.keys(PROTOCOLS).filter(
    (protocol) => !route.params?.isForMeterReader || PROTOCOLS[protocol].hasMeterReader,
  );

  return connection ? (
    <CreatedConnection connection={connection} onDone={() => navigation.goBack()} />
  ) : (
    <ConnectionForm protocols={protocols} onCreated={setConnection} />
  );
}
