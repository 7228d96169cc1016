import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { ErrorState, OfflineState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => Promise<unknown> };
  /** Defaults to a list of card skeletons. */
  skeleton?: ReactNode;
}

/** What stands in for a query that has no data: the offline, error or loading state. */
export function QueryFallback({ query, skeleton = <SkeletonList /> }: QueryFallbackProps) {
  if (!useIsOnline()) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}

interface QueryStateProps<Data> extends QueryFallbackProps {
  query: QueryFallbackProps['query'] & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even if stale, or else its `QueryFallback`. */
export function QueryState<Data>({ children, ...fallback }: QueryStateProps<Data>) {
  const { data } = fallback.query;
  return data === undefined ? <QueryFallback {...fallback} /> : children(data);
}
