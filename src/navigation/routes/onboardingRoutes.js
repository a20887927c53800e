import { HomeStepScreen } from '@/screens/onboarding/HomeStepScreen';
import { MeterStepScreen } from '@/screens/onboarding/MeterStepScreen';
import { TariffStepScreen } from '@/screens/onboarding/TariffStepScreen';

/** @type {import('.').Route[]} */
export const onboardingRoutes = [
  { name: 'HomeStep', component: HomeStepScreen },
  { name: 'TariffStep', component: TariffStepScreen },
  { name: 'MeterStep', component: MeterStepScreen },
];
