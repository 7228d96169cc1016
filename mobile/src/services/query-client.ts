import type { Endpoint } from '@ekraah/core/api/endpoint';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { Unsubscribe } from '../device/types';
import { isTransientError } from './api-error';
import { getDevice } from './platform';

const STORAGE_KEY = 'query-cache';
const MAX_RETRY_COUNT = 1;

export const PERSISTENT_QUERY_OPTIONS = { meta: { isPersistent: true }, gcTime: Infinity };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // The default mode would queue an offline write and send it later, unannounced.
    mutations: { networkMode: 'always' },
  },
});

export function getQueryKey(
  endpoint: Endpoint,
  request: { params?: unknown; query?: unknown; body?: unknown } = {},
) {
  return [endpoint.path, request.params ?? {}, request.query ?? {}, request.body ?? {}];
}

/** Marks every query of `endpoints` as stale, and refetches those that are mounted. */
export async function invalidateEndpoints(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  );
}

/** Restores the persistent queries, then saves them on each change. */
export async function startQueryPersistence(): Promise<Unsubscribe> {
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: getDevice().storage,
      key: STORAGE_KEY,
      throttleTime: 250,
    }),
    buster: Constants.expoConfig?.version,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      // A query whose refetch failed still holds the data that offline screens need.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersistent === true && state.data !== undefined,
    },
  });
  // The persister discards a cache that it cannot read, and the queries then load from the server.
  await Promise.allSettled([restoration]);
  return unsubscribe;
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await getDevice().storage.removeItem(STORAGE_KEY);
}
