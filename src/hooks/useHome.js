import { useApiQuery } from './useApiQuery';

/** Reads the home. The data is null before the first onboarding step is saved. */
export function useHome(options) {
  return useApiQuery('/home', { isOptional: true, ...options });
}
