/** The Live reader screen of a home that has no reader yet. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberedSteps } from '@/components/NumberedSteps';
import { Banner, Button, Card, EmptyView, OptionList, QueryView, Text } from '@/components/ui';
import { PROTOCOLS } from '@/constants/protocols';
import { useConnections } from '@/hooks/useConnections';
import { useAnnouncedDevices } from '@/hooks/useDevices';
import { useSelectLiveReader } from '@/hooks/useLiveReader';

function ReaderPicker({ readers, connections }) {
  const { t } = useTranslation('connections');
  const selection = useSelectLiveReader({ successMessage: t('reader.started') });
  const [pickedIndex, setPickedIndex] = useState(0);
  const selectedIndex = Math.min(pickedIndex, readers.length - 1);
  const title = t('reader.found', { count: readers.length });
  const options = readers.map((reader, index) => ({
    value: index,
    icon: 'pulse',
    label: reader.name || reader.gatewayId,
    description: connections.find(({ id }) => id === reader.connectionId)?.name,
  }));

  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <OptionList label={title} options={options} value={selectedIndex} onChange={setPickedIndex} />
      <Button
        label={t('reader.use')}
        onPress={() => selection.mutate(readers[selectedIndex])}
        isLoading={selection.isPending}
      />
    </Card>
  );
}

function ReaderGuide({ isWaiting }) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  return (
    <Card>
      <NumberedSteps steps={['plug', 'connect', 'pick'].map((step) => t(`reader.steps.${step}`))} />
      {isWaiting && <Banner icon="hourglass-outline" message={t('reader.waiting')} />}
      <Button
        variant={isWaiting ? 'outline' : 'primary'}
        label={t(isWaiting ? 'create.title' : 'empty.action')}
        onPress={() => navigation.navigate('NewConnection', { isForMeterReader: true })}
      />
    </Card>
  );
}

/** Offers the announced readers, or explains how to connect one. */
export function LiveReaderSetup() {
  const { t } = useTranslation('connections');
  const announcedQuery = useAnnouncedDevices();
  const connections = useConnections().data ?? [];

  function renderSetup(announcedDevices) {
    const readers = announcedDevices.filter((device) => device.isMeterReader);
    return (
      <>
        <EmptyView title={t('reader.introTitle')} message={t('reader.introMessage')} />
        {readers.length > 0 ? (
          <ReaderPicker readers={readers} connections={connections} />
        ) : (
          <ReaderGuide isWaiting={connections.some(({ protocol }) => PROTOCOLS[protocol].hasMeterReader)} />
        )}
      </>
    );
  }

  return (
    <QueryView query={announcedQuery} hasBanner={false}>
      {renderSetup}
    </QueryView>
  );
}
