import { AlertsScreen } from '@/screens/budget/AlertsScreen';
import { BudgetSettingsScreen } from '@/screens/budget/BudgetSettingsScreen';
import { ConsumptionScreen } from '@/screens/consumption/ConsumptionScreen';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { MeterImportScreen } from '@/screens/meter/MeterImportScreen';
import { MeterScreen } from '@/screens/meter/MeterScreen';

/** @type {import('.').Route[]} */
export const trackingRoutes = [
  { name: 'Dashboard', component: DashboardScreen, path: 'dashboard' },
  { name: 'Consumption', component: ConsumptionScreen, path: 'consumption' },
  { name: 'Alerts', component: AlertsScreen, path: 'alerts', tab: 'Dashboard' },
  { name: 'BudgetSettings', component: BudgetSettingsScreen, path: 'budget' },
  // The server sends the browser to this path after Enedis's consent page.
  { name: 'Meter', component: MeterScreen, path: 'meter-link' },
  { name: 'MeterImport', component: MeterImportScreen, path: 'import' },
];
