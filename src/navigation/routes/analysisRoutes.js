import { Screen } from '@/components/ui';

/** @type {import('.').Route[]} */
export const analysisRoutes = [{ name: 'Analysis', component: Screen, path: 'analysis' }];
