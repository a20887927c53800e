import { MeterStepScreen } from '@/screens/onboarding/MeterStepScreen';

/** @type {import('.').Route[]} */
export const onboardingRoutes = [{ name: 'MeterStep', component: MeterStepScreen }];
