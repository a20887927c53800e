/** Cached reads of the API. */
import { useQuery } from '@tanstack/react-query';

import { api } from '@/api/client';

/**
 * Returns the query options for `GET path`. The key is the path's segments, followed by `params` if present.
 * @param {string} path
 * @param {{ params?: object, isOptional?: boolean } & Partial<import('@tanstack/react-query').UseQueryOptions>} [options]
 *   With `isOptional`, a 404 gives null data instead of an error.
 */
export function buildQueryOptions(path, { params, isOptional = false, ...queryOptions } = {}) {
  const segments = path.split('/').filter(Boolean);
  return {
    queryKey: params ? [...segments, params] : segments,
    async queryFn() {
      try {
        return await api.get(path, { params });
      } catch (error) {
        if (isOptional && error.status === 404) return null;
        throw error;
      }
    },
    ...queryOptions,
  };
}

/** Reads `GET path` with the options of `buildQueryOptions`. */
export function useApiQuery(path, options) {
  return useQuery(buildQueryOptions(path, options));
}

const selectItems = ({ items }) => items;

/** Reads the `items` of the list at `path`. */
export function useApiList(path, options) {
  return useApiQuery(path, { select: selectItems, ...options });
}

/** Reads the item `itemId` from the cached list at `path`, so that it shows at once and offline. Null if absent. */
export function useApiListItem(path, itemId) {
  return useApiQuery(path, { select: ({ items }) => items.find(({ id }) => id === itemId) ?? null });
}
