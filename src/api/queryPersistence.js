/** Keeps the signed-in account's query cache in AsyncStorage, for reading offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import Constants from 'expo-constants';

import { useAuthStore } from '@/stores/authStore';
import { countUtf8Bytes } from '@/utils/text';

export const CACHE_STORAGE_KEY = 'voltine.queryCache';
const MAX_CACHE_SIZE_BYTES = 1_000_000;

/** Orders queries without parameters (user, home, dashboard) first, then the most recently fetched. */
function compareByPriority(first, second) {
  const hasParameters = (query) => Number(query.queryKey.length > 1);
  return hasParameters(first) - hasParameters(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serializes the queries that fit in MAX_CACHE_SIZE_BYTES, marked stale so that a restored one is fetched again. */
export function serializeCache(persistedClient) {
  const stringifyClient = (queries) => JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
  const storedQueries = [];
  let remainingBytes = MAX_CACHE_SIZE_BYTES - countUtf8Bytes(stringifyClient([]));

  for (const query of [...persistedClient.clientState.queries].sort(compareByPriority)) {
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
    const storedQuery = { ...query, state };
    const sizeBytes = countUtf8Bytes(`${JSON.stringify(storedQuery)},`);
    if (sizeBytes > remainingBytes) continue;
    storedQueries.push(storedQuery);
    remainingBytes -= sizeBytes;
  }
  return stringifyClient(storedQueries);
}

/** Removes the cache from disk. */
export function eraseStoredCache() {
  return AsyncStorage.removeItem(CACHE_STORAGE_KEY);
}

/** Returns the persistence options for `userId`. A cache of another account or app version is discarded. */
export function createPersistOptions(userId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can still be pending when the user signs out.
    async setItem(key, value) {
      if (userId && userId === useAuthStore.getState().userId) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: CACHE_STORAGE_KEY, serialize: serializeCache }),
    buster: `${userId}/${Constants.expoConfig?.version}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}
