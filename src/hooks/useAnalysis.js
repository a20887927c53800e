import { keepPreviousData } from '@tanstack/react-query';

import { useApiQuery } from './useApiQuery';

/**
 * Reads a month's analysis. The previous month's data stays until it has loaded.
 * @param {string} [month] As "yyyy-MM". Defaults to the month of the latest reading.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('@/api/schema').components['schemas']['Analysis']>}
 */
export function useAnalysis(month) {
  return useApiQuery('/analysis', { params: { month }, placeholderData: keepPreviousData });
}
