/** Writes a device's new state into the query cache. */

/**
 * Replaces `device` in every cached reply that holds it, unless the cached one is newer.
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {import('./schema').components['schemas']['Device']} device
 */
export function storeDevice(queryClient, device) {
  const selectLatest = (cachedDevice) =>
    cachedDevice.id === device.id && Date.parse(cachedDevice.updatedAt) <= Date.parse(device.updatedAt)
      ? device
      : cachedDevice;

  // The rest of the reply is as old as before, so it keeps its fetch time and stays invalidated if it was.
  function patchQuery(queryKey, updateData) {
    const state = queryClient.getQueryState(queryKey);
    if (!state?.data) return;
    queryClient.setQueryData(queryKey, updateData, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated) queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }

  patchQuery(['devices'], (list) => ({ ...list, items: list.items.map(selectLatest) }));
  patchQuery(['dashboard'], (dashboard) => ({ ...dashboard, devices: dashboard.devices.map(selectLatest) }));
}
