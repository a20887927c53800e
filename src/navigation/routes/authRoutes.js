import { Screen } from '@/components/ui';

/** @type {import('.').Route[]} */
export const authRoutes = [
  { name: 'Welcome', component: Screen, path: 'welcome' },
  { name: 'SignIn', component: Screen, path: 'signin' },
];
