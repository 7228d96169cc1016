import type { Endpoint, RequestOf } from '@ekraah/core/api/endpoint';
import type { Page } from '@ekraah/core/schema';
import { SECOND_MS } from '@ekraah/core/time';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { callApi } from '../api/client';

export const POLL_INTERVAL_MS = 15 * SECOND_MS;

interface PollingOptions {
  refetchInterval?: number | false;
  refetchIntervalInBackground?: boolean;
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: PollingOptions,
) {
  return useQuery({
    queryKey: [endpoint.path, request],
    queryFn: () => callApi(endpoint, request),
    ...options,
  });
}

/** `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  options?: PollingOptions,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...options,
  });
}
export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;

/** Refreshes every query afterwards, also on a refusal, which means that the page was out of date. */
export function useDecision<E extends Endpoint>(endpoint: E) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: RequestOf<E>) => callApi(endpoint, request),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
