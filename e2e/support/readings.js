/** Adds readings through the control port. */

/** Stores hourly `intervals` of `{ start, kWh }` in one ingest, which raises alerts as a sync does. */
export function addReadings(server, account, intervals) {
  return server.control.post('/readings', { homeId: account.homeId, intervals });
}
