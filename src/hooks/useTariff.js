/** Queries and actions on the tariff's versions and on the comparison tariff. */
import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** The first key segments of the queries whose amounts depend on the tariff. */
export const PRICED_QUERY_KEYS = [
  'tariff',
  'dashboard',
  'consumption',
  'alerts',
  'analysis',
  'assessments',
  'suggestions',
  'devices',
  'meter-link',
];

/** The first key segments of the queries that depend on the comparison tariff. */
export const COMPARISON_QUERY_KEYS = ['comparison-tariff', 'analysis', 'assessments'];

/** Reads the tariff version in force today. The data is null before the first one is saved. */
export function useTariff() {
  return useApiQuery('/tariff', { isOptional: true });
}

/** Reads the tariff's versions, newest first. */
export function useTariffVersions() {
  return useApiQuery('/tariff/versions');
}

/** Reads the tariff that Analysis simulates. The data is null without one. */
export function useComparisonTariff() {
  return useApiQuery('/comparison-tariff', { isOptional: true });
}

/** Returns the mutation that deletes the version `versionId`. */
export function useDeleteTariffVersion(versionId) {
  const { t } = useTranslation('tariff');
  return useApiMutation({
    mutationFn: () => api.delete(`/tariff/versions/${versionId}`),
    invalidates: PRICED_QUERY_KEYS,
    successMessage: t('deletion.success'),
  });
}

/** Returns the mutation that removes the comparison tariff. */
export function useDeleteComparisonTariff() {
  const { t } = useTranslation('tariff');
  return useApiMutation({
    mutationFn: () => api.delete('/comparison-tariff'),
    invalidates: COMPARISON_QUERY_KEYS,
    successMessage: t('comparison.removal.success'),
  });
}
