/** The forms that add and edit a device. */
import { useWatch } from 'react-hook-form';

import { api } from '@/api/client';
import limits from '@/api/limits.json';
import { parseDecimal } from '@/utils/decimal';
import { canBePilotWireRelay } from '@/utils/deviceControls';

import { useApiForm } from './useApiForm';
import { DEVICE_QUERY_KEYS } from './useDevices';

/** Returns the whole watts in `text`, or 0 if it is empty. */
const parseWatts = (text) => Math.round(parseDecimal(text) ?? 0);

/** Returns the picked device, or the only one that has the typed ID. */
function findAnnouncedDevice(announcedDevices, { connectionId, gatewayId }) {
  const matches = announcedDevices.filter((device) => device.gatewayId === gatewayId.trim());
  return matches.length === 1 ? matches[0] : matches.find((device) => device.connectionId === connectionId);
}

function buildDeviceInput({ type, name, gatewayId, inverted, ratedPowerW }, { connectionId, capabilities } = {}) {
  return {
    type,
    name: name.trim(),
    gatewayId: gatewayId.trim(),
    connectionId,
    inverted: inverted && canBePilotWireRelay({ type, capabilities }),
    ratedPowerW: capabilities?.metering ? null : parseWatts(ratedPowerW) || null,
  };
}

/** Returns the form, the announced device that its values name, and a function that fills it from one. */
export function useAddDeviceForm(announcedDevices, options) {
  const form = useApiForm({
    defaultValues: { type: '', name: '', gatewayId: '', connectionId: '', inverted: false, ratedPowerW: '' },
    mutationFn: (values) =>
      api.post('/devices', buildDeviceInput(values, findAnnouncedDevice(announcedDevices, values))),
    invalidates: DEVICE_QUERY_KEYS,
    ...options,
  });
  const values = useWatch({ control: form.control });

  function selectDevice({ suggestedType, name, gatewayId, connectionId }) {
    const shortenedName = name.slice(0, limits.DeviceInput.name.maxLength);
    const pickedValues = { type: suggestedType, name: shortenedName, gatewayId, connectionId };
    for (const [fieldName, value] of Object.entries(pickedValues))
      form.setValue(fieldName, value, { shouldDirty: true, shouldValidate: true });
  }

  return { form, type: values.type, selectedDevice: findAnnouncedDevice(announcedDevices, values), selectDevice };
}

/** The form for the name, wiring and rated power of `device`. */
export function useEditDeviceForm(device, options) {
  return useApiForm({
    defaultValues: { name: device.name, inverted: device.inverted, ratedPowerW: String(device.ratedPowerW ?? '') },
    mutationFn: ({ name, inverted, ratedPowerW }) =>
      api.patch(`/devices/${device.id}`, { name: name.trim(), inverted, ratedPowerW: parseWatts(ratedPowerW) }),
    invalidates: DEVICE_QUERY_KEYS,
    ...options,
  });
}
