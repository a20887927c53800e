/** The Live reader screen of a home that has no reader yet. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NumberedSteps } from '@/components/NumberedSteps';
import { PendingScreen } from '@/components/PendingScreen';
import { Banner, Button, Card, EmptyView, OptionList, Screen, StaleDataBanner, Text } from '@/components/ui';
import { PROTOCOLS } from '@/constants/protocols';
import { useConnections } from '@/hooks/useConnections';
import { useAnnouncedDevices } from '@/hooks/useDevices';
import { useSelectLiveReader } from '@/hooks/useLiveReader';
import { buildAnnouncedOptions } from '@/utils/announcedOptions';

function SetupFrame({ query, children, ...screenProps }) {
  const { t } = useTranslation('connections');
  return (
    <Screen {...screenProps}>
      <StaleDataBanner query={query} />
      <View>
        <EmptyView title={t('reader.introTitle')} message={t('reader.introMessage')} />
        <Card>{children}</Card>
      </View>
    </Screen>
  );
}

function ReaderPicker({ readers, connections, ...frameProps }) {
  const { t } = useTranslation('connections');
  const selection = useSelectLiveReader({ successMessage: t('reader.started') });
  const [pickedIndex, setPickedIndex] = useState(0);
  const selectedIndex = Math.min(pickedIndex, readers.length - 1);
  const title = t('reader.found', { count: readers.length });
  const selectReader = () => selection.mutate(readers[selectedIndex]);

  return (
    <SetupFrame
      footer={<Button label={t('reader.use')} onPress={selectReader} isLoading={selection.isPending} />}
      {...frameProps}
    >
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <OptionList
        label={title}
        options={buildAnnouncedOptions(readers, connections)}
        value={selectedIndex}
        onChange={setPickedIndex}
      />
    </SetupFrame>
  );
}

function ReaderGuide({ connections, ...frameProps }) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const isWaiting = connections.some(({ protocol }) => PROTOCOLS[protocol].hasMeterReader);
  const footer = (
    <Button
      variant={isWaiting ? 'outline' : 'primary'}
      label={t(isWaiting ? 'create.title' : 'empty.action')}
      onPress={() => navigation.navigate('NewConnection', { isForMeterReader: true })}
    />
  );

  return (
    <SetupFrame footer={footer} {...frameProps}>
      <NumberedSteps steps={['plug', 'connect', 'pick'].map((step) => t(`reader.steps.${step}`))} />
      {isWaiting && <Banner icon="hourglass-outline" message={t('reader.waiting')} />}
    </SetupFrame>
  );
}

/** Offers the announced readers, or explains how to connect one. The props are those of `Screen`. */
export function LiveReaderSetup(screenProps) {
  const announcedQuery = useAnnouncedDevices();
  const connections = useConnections().data ?? [];
  if (!announcedQuery.data) return <PendingScreen header={screenProps.header} queries={[announcedQuery]} />;

  const readers = announcedQuery.data.filter((device) => device.isMeterReader);
  const frameProps = { ...screenProps, query: announcedQuery };
  if (readers.length === 0) return <ReaderGuide connections={connections} {...frameProps} />;
  return <ReaderPicker readers={readers} connections={connections} {...frameProps} />;
}
