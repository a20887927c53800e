import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { FormScreen } from '@/components/FormScreen';
import { Card, ListCard, ListRow, ScreenHeader } from '@/components/ui';
import { DEVICE_TYPES } from '@/constants/deviceTypes';
import { useEditDeviceForm } from '@/hooks/useDeviceForms';
import { useRemoveDevice } from '@/hooks/useDevices';
import { navigateToTab } from '@/navigation/navigationRef';

import { HardwareFields, RequiredTextField } from './DeviceFields';
import { DeviceLoader } from './DeviceLoader';

function DeviceEditor({ device, onSaved }) {
  const { t } = useTranslation('devices');
  const form = useEditDeviceForm(device, { successMessage: t('edit.success'), onSuccess: onSaved });
  const removal = useRemoveDevice(device.id, { successMessage: t('remove.success') });
  const { icon, tint } = DEVICE_TYPES[device.type];
  const removalTexts = t('remove', { returnObjects: true, name: device.name });

  return (
    <FormScreen form={form} header={<ScreenHeader title={t('edit.title')} />}>
      <ListCard>
        <ListRow
          icon={icon}
          iconTint={tint}
          title={t(`types.${device.type}`)}
          subtitle={t('edit.gatewayId', { id: device.gatewayId })}
        />
      </ListCard>
      <Card>
        <RequiredTextField control={form.control} name="name" label={t('form.name')} />
        <HardwareFields control={form.control} type={device.type} capabilities={device.capabilities} />
      </Card>
      <DeleteButton texts={removalTexts} mutation={removal} form={form} onDeleted={() => navigateToTab('Devices')} />
    </FormScreen>
  );
}

/** Renames, configures or removes the device `route.params.id`. */
export function DeviceEditorScreen({ navigation, route }) {
  return (
    <DeviceLoader deviceId={route.params.id}>
      {(device) => <DeviceEditor device={device} onSaved={() => navigation.goBack()} />}
    </DeviceLoader>
  );
}
