import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, OptionList, Text } from '@/components/ui';
import { buildAnnouncedOptions } from '@/utils/announcedOptions';

/** Offers the announced `devices`, and a new connection for one that is not among them. */
export function AnnouncedDevicesCard({ devices, connections, selectedDevice, onSelect }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();

  return (
    <Card>
      <Text role="heading" variant="heading">
        {devices.length > 0 ? t('add.found', { count: devices.length }) : t('add.noneFound')}
      </Text>
      {devices.length > 0 ? (
        <OptionList
          label={t('add.found', { count: devices.length })}
          options={buildAnnouncedOptions(devices, connections)}
          value={devices.indexOf(selectedDevice)}
          onChange={(index) => onSelect(devices[index])}
        />
      ) : (
        <Text color="textSecondary">{t('add.noneFoundMessage')}</Text>
      )}
      <Button
        variant="outline"
        size="small"
        icon="add"
        label={t('connections:create.title')}
        onPress={() => navigation.navigate('NewConnection')}
      />
    </Card>
  );
}
