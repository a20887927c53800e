import { DEVICE_TYPES } from '@/constants/deviceTypes';

/** Returns the `OptionList` options of announced `devices`. An option's value is the device's index. */
export function buildAnnouncedOptions(devices, connections) {
  return devices.map((device, index) => ({
    value: index,
    label: device.name || device.gatewayId,
    description: connections.find(({ id }) => id === device.connectionId)?.name,
    icon: device.isMeterReader ? 'pulse' : DEVICE_TYPES[device.suggestedType].icon,
  }));
}
