import { QueryClient } from '@tanstack/react-query';

/** Every query polls, so a failed one needs no retry. */
export function createQueryClient(pollIntervalMs: number): QueryClient {
  return new QueryClient({
    // `always` makes a call fail while offline, which the page shows, rather than wait in silence.
    defaultOptions: {
      queries: { networkMode: 'always', refetchInterval: pollIntervalMs, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
