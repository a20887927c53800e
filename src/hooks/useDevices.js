/** Reads and removes devices. */
import { api } from '@/api/client';

import { useApiMutation } from './useApiMutation';
import { useApiList, useApiListItem, useApiQuery } from './useApiQuery';

/** The first key segments of the queries that depend on the home's list of devices. */
export const DEVICE_QUERY_KEYS = ['devices', 'announced-devices', 'schedules', 'suggestions', 'dashboard'];

/** Reads the added devices, in order of creation. */
export function useDevices() {
  return useApiList('/devices');
}

/** Reads one device. The data is null if it does not exist. */
export function useDevice(deviceId) {
  return useApiListItem('/devices', deviceId);
}

/** Reads a device's energy and cost for today, the month and the last 7 days. */
export function useDeviceUsage(deviceId, options) {
  return useApiQuery(`/devices/${deviceId}/usage`, options);
}

/** Reads the devices and meter readers that the home's connections announce. */
export function useAnnouncedDevices() {
  return useApiList('/announced-devices', { staleTime: 0 });
}

/** Removes a device and its schedules. */
export function useRemoveDevice(deviceId, options) {
  return useApiMutation({
    mutationFn: () => api.delete(`/devices/${deviceId}`),
    invalidates: DEVICE_QUERY_KEYS,
    ...options,
  });
}
