import { useApiQuery } from './useApiQuery';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('@/api/schema').components['schemas']['Dashboard']>} */
export function useDashboard() {
  return useApiQuery('/dashboard');
}
