import { useApiQuery } from './useApiQuery';

/** Reads which optional services the server has: `meterLink`, `devices`, `push`, `passwordReset` and `dataExport`. */
export function useFeatures(options) {
  return useApiQuery('/features', options);
}
