import type { Endpoint } from '@ekraah/core/api/endpoint';
import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from './api-error';

const MAX_RETRY_COUNT = 1;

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
