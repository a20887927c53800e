/** Reads and removes devices. */
import { api } from '@/api/client';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** The first key segments of the queries that depend on the home's list of devices. */
export const DEVICE_QUERY_KEYS = ['devices', 'announced-devices', 'schedules', 'suggestions', 'dashboard'];

const selectItems = ({ items }) => items;

/** Reads the added devices, in order of creation. */
export function useDevices() {
  return useApiQuery('/devices', { select: selectItems });
}

/** Reads one device from the cached list, so that its screen opens at once and offline. Null if it does not exist. */
export function useDevice(deviceId) {
  return useApiQuery('/devices', { select: ({ items }) => items.find(({ id }) => id === deviceId) ?? null });
}

/** Reads a device's energy and cost for today, the month and the last 7 days. */
export function useDeviceUsage(deviceId, options) {
  return useApiQuery(`/devices/${deviceId}/usage`, options);
}

/** Reads the devices and meter readers that the home's connections announce. */
export function useAnnouncedDevices() {
  return useApiQuery('/announced-devices', { select: selectItems, staleTime: 0 });
}

/** Removes a device and its schedules. */
export function useRemoveDevice(deviceId, options) {
  return useApiMutation({
    mutationFn: () => api.delete(`/devices/${deviceId}`),
    invalidates: DEVICE_QUERY_KEYS,
    ...options,
  });
}
