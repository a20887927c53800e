import { Screen } from '@/components/ui';

/** @type {import('.').Route[]} */
export const profileRoutes = [{ name: 'Profile', component: Screen, path: 'profile' }];
