import { ChangePasswordScreen } from '@/screens/profile/ChangePasswordScreen';
import { HomeEditorScreen } from '@/screens/profile/HomeEditorScreen';
import { PrivacyScreen } from '@/screens/profile/PrivacyScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ComparisonTariffScreen } from '@/screens/tariff/ComparisonTariffScreen';
import { TariffEditorScreen } from '@/screens/tariff/TariffEditorScreen';
import { TariffScreen } from '@/screens/tariff/TariffScreen';

/** @type {import('.').Route[]} */
export const profileRoutes = [
  { name: 'Profile', component: ProfileScreen, path: 'profile' },
  { name: 'HomeEditor', component: HomeEditorScreen, path: 'home' },
  { name: 'Tariff', component: TariffScreen, path: 'tariff' },
  { name: 'TariffEditor', component: TariffEditorScreen },
  { name: 'ComparisonTariff', component: ComparisonTariffScreen, path: 'comparison-tariff' },
  { name: 'ChangePassword', component: ChangePasswordScreen, path: 'password' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
];
