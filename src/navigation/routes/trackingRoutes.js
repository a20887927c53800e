import { Screen } from '@/components/ui';

/** @type {import('.').Route[]} */
export const trackingRoutes = [
  { name: 'Dashboard', component: Screen, path: 'dashboard' },
  { name: 'Consumption', component: Screen, path: 'consumption' },
];
