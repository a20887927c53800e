import { Screen } from '@/components/ui';

/** @type {import('.').Route[]} */
export const devicesRoutes = [{ name: 'Devices', component: Screen, path: 'devices' }];
