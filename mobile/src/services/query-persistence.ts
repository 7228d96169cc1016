import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { Unsubscribe } from '../device/types';
import { getDevice } from './platform';
import { queryClient } from './query-client';

const STORAGE_KEY = 'query-cache';

// A query that `setQueryData` created becomes persistent only when its observer is added.
const SAVED_EVENT_TYPES: QueryCacheNotifyEvent['type'][] = ['updated', 'removed', 'observerAdded'];

export const PERSISTENT_QUERY_OPTIONS = { meta: { isPersistent: true }, gcTime: Infinity };

/** Restores the persistent queries, then saves them whenever one of them changes. */
export async function startQueryPersistence(): Promise<Unsubscribe> {
  const options: PersistQueryClientOptions = {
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
      shouldDehydrateQuery: (query) => isPersistent(query) && query.state.data !== undefined,
    },
  };
  // The persister discards a cache that it cannot read, and the queries then load from the server.
  await Promise.allSettled([persistQueryClientRestore(options)]);

  // The library's own subscription would also save for each place suggestion and page of results.
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (SAVED_EVENT_TYPES.includes(type) && isPersistent(query))
      void persistQueryClientSave(options);
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await getDevice().storage.removeItem(STORAGE_KEY);
}

function isPersistent({ meta }: Pick<Query, 'meta'>): boolean {
  return meta?.isPersistent === true;
}
