import { useApiQuery } from './useApiQuery';

/** Reads the tariff version in force today. The data is null before the first one is saved. */
export function useTariff() {
  return useApiQuery('/tariff', { isOptional: true });
}
