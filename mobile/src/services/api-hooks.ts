import type { Endpoint, ResponseOf } from '@ekraah/core/api/endpoint';
import type { Page } from '@ekraah/core/schema';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { callApi, fetchPage, type ApiRequest } from './api-client';
import { ApiError } from './api-error';
import { checkConnectivity, isOnline } from './connectivity';
import { getQueryKey, invalidateEndpoints } from './query-client';
import { PERSISTENT_QUERY_OPTIONS } from './query-persistence';
import { showErrorToast } from './toasts';

interface CacheOptions {
  /** Saves the result on the device until sign-out, for use offline. */
  isPersistent?: boolean;
  /** Keeps the previous request's result while a changed request loads. */
  keepsPreviousData?: boolean;
}

type ApiQueryOptions<Data> = CacheOptions &
  Pick<UseQueryOptions<Data>, 'enabled' | 'refetchInterval' | 'retry' | 'staleTime'>;

interface PagedQueryOptions extends CacheOptions {
  refetchInterval?: number | false;
  staleTime?: number;
}

interface ApiMutationOptions<E extends Endpoint> {
  /** The endpoints whose responses this write changes. */
  invalidates?: Endpoint[];
  onSuccess?: (response: ResponseOf<E>, request: ApiRequest<E>) => unknown;
  /** Defaults to an error toast. */
  onError?: (error: Error) => void;
}

type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

/** `data` holds the items of all the pages loaded so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Reads an endpoint. A null `request` disables the query. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: ApiRequest<E> | null,
  { isPersistent, keepsPreviousData, ...options }: ApiQueryOptions<ResponseOf<E>> = {},
) {
  return useQuery<ResponseOf<E>>({
    queryKey: getQueryKey(endpoint, request ?? {}),
    queryFn: request ? ({ signal }) => callApi(endpoint, { ...request, signal }) : skipToken,
    ...toQueryOptions({ isPersistent, keepsPreviousData }),
    ...options,
  });
}

/** Reads a list endpoint page by page. A null `request` disables the query. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  request: ApiRequest<E> | null,
  { isPersistent, keepsPreviousData, ...options }: PagedQueryOptions = {},
): PagedQuery<ItemOf<E>> {
  return useInfiniteQuery({
    queryKey: [...getQueryKey(endpoint, request ?? {}), 'pages'],
    queryFn: request
      ? ({ pageParam, signal }) => fetchPage<ItemOf<E>>(endpoint, { ...request, signal }, pageParam)
      : skipToken,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...toQueryOptions({ isPersistent, keepsPreviousData }),
    ...options,
  });
}

/** Writes through an endpoint. Offline, it fails at once. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], onSuccess, onError = showErrorToast }: ApiMutationOptions<E> = {},
) {
  return useMutation({
    mutationFn: (request: ApiRequest<E>) => {
      if (isOnline()) return callApi(endpoint, request);
      checkConnectivity();
      throw new ApiError({ code: 'offline', message: `${endpoint.path} needs a connection` });
    },
    onSuccess,
    onError,
    // A conflict or a timeout also means that the cached data may be out of date.
    onSettled: () => void invalidateEndpoints(...invalidates),
  });
}

function toQueryOptions({ isPersistent, keepsPreviousData }: CacheOptions) {
  return {
    ...(isPersistent && PERSISTENT_QUERY_OPTIONS),
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
  };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
