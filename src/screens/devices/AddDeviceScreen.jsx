/** Adds an announced device, or one whose gateway device ID is typed. */
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DevicesFeatureGuard } from '@/components/devices/DevicesFeatureGuard';
import { FormScreen } from '@/components/FormScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { Card, Field, Screen, ScreenHeader, StaleDataBanner } from '@/components/ui';
import { DEVICE_TYPES } from '@/constants/deviceTypes';
import { useConnections } from '@/hooks/useConnections';
import { useAddDeviceForm } from '@/hooks/useDeviceForms';
import { useAnnouncedDevices } from '@/hooks/useDevices';
import { NoConnectionView } from '@/screens/connections/NoConnectionView';

import { AnnouncedDevicesCard } from './AnnouncedDevicesCard';
import { ChipGroup } from './ChipGroup';
import { HardwareFields, RequiredTextField } from './DeviceFields';

function TypeField({ control }) {
  const { t } = useTranslation('devices');
  const { field, fieldState } = useController({ control, name: 'type', rules: { required: t('form.typeRequired') } });
  const options = Object.entries(DEVICE_TYPES).map(([value, { icon }]) => ({
    value,
    icon,
    label: t(`types.${value}`),
  }));
  return (
    <Field label={t('form.type')} error={fieldState.error?.message}>
      <ChipGroup label={t('form.type')} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

function AddDeviceForm({ header, connections, announcedQuery }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const availableDevices = announcedQuery.data.filter((device) => !device.isAdded && !device.isMeterReader);
  const { form, type, selectedDevice, selectDevice } = useAddDeviceForm(availableDevices, {
    successMessage: t('add.success'),
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;

  return (
    <FormScreen form={form} header={header} submitLabel={t('add.submit')}>
      <StaleDataBanner query={announcedQuery} />
      <AnnouncedDevicesCard
        devices={availableDevices}
        connections={connections}
        selectedDevice={selectedDevice}
        onSelect={selectDevice}
      />
      <Card>
        <TypeField control={control} />
        <RequiredTextField control={control} name="name" label={t('form.name')} />
        <RequiredTextField
          control={control}
          name="gatewayId"
          label={t('form.gatewayId')}
          hint={t('form.gatewayIdHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <HardwareFields control={control} type={type} capabilities={selectedDevice?.capabilities} />
      </Card>
    </FormScreen>
  );
}

function AddDeviceContent({ header }) {
  const connectionsQuery = useConnections();
  const announcedQuery = useAnnouncedDevices();

  if (!connectionsQuery.data || !announcedQuery.data)
    return <PendingScreen header={header} queries={[connectionsQuery, announcedQuery]} />;
  if (connectionsQuery.data.length === 0) {
    return (
      <Screen header={header}>
        <NoConnectionView />
      </Screen>
    );
  }
  return <AddDeviceForm header={header} connections={connectionsQuery.data} announcedQuery={announcedQuery} />;
}

/** Shows the form, after leading a home without a gateway connection through creating one. */
export function AddDeviceScreen() {
  const { t } = useTranslation('devices');
  const header = <ScreenHeader title={t('add.title')} />;
  return (
    <DevicesFeatureGuard header={header}>
      <AddDeviceContent header={header} />
    </DevicesFeatureGuard>
  );
}
