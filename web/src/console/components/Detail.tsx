import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState, Skeleton } from '../../components';
import { ErrorText } from './ErrorText';

interface DetailProps {
  leading: ReactNode;
  title: string;
  caption: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
  /** Shown beside the actions, unless the last of them failed with `error`. */
  hint: string;
  error: Error | null;
  actions: ReactNode;
}

/** The right-hand pane of a queue: a header, scrolling content and a bar of actions. */
export function Detail({
  leading,
  title,
  caption,
  trailing,
  children,
  hint,
  error,
  actions,
}: DetailProps) {
  return (
    <article className="detail" aria-label={title}>
      <div className="detail-content">
        <header className="detail-header row">
          {leading}
          <div className="row-text">
            <h2>{title}</h2>
            <p className="caption">{caption}</p>
          </div>
          {trailing}
        </header>
        {children}
      </div>
      <footer className="detail-actions">
        {error ? (
          <ErrorText error={error} />
        ) : (
          <p className="caption" role="status">
            {hint}
          </p>
        )}
        {actions}
      </footer>
    </article>
  );
}

/** Stands in for a `Detail` whose query has no data yet. */
export function DetailFallback({ query }: { query: Pick<UseQueryResult, 'error' | 'refetch'> }) {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <div className="detail-content">
      <Skeleton heights={[52, 300, 180]} />
    </div>
  );
}
