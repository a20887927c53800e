/** The Dashboard's quick device toggles. */
export function DashboardDevices() {
  return null;
}
