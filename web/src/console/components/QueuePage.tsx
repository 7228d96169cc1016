import type { ComponentType, ReactNode } from 'react';
import { Navigate, useLocation, useParams } from 'react-router';
import { ErrorState, Skeleton, StateMessage, type StateMessageProps } from '../../components';
import type { PagedQuery } from '../api-hooks';
import { LinkRow, type LinkRowProps } from './LinkRow';
import { LoadMoreButton } from './LoadMoreButton';
import { QueueStepper } from './QueueStepper';

const ROW_HEIGHTS = [64, 64, 64, 64];

interface QueuePageProps<Item> {
  title: string;
  toolbar: ReactNode;
  query: PagedQuery<Item>;
  toRow: (item: Item) => LinkRowProps;
  emptyState: StateMessageProps;
  /** Shows the item that the route's `id` names. */
  Panel: ComponentType<{ id: string }>;
}

export function QueuePage<Item>({
  title,
  toolbar,
  query,
  toRow,
  emptyState,
  Panel,
}: QueuePageProps<Item>) {
  const { id } = useParams();
  const { pathname } = useLocation();
  const rows = query.data?.map(toRow) ?? [];
  const isEmpty = query.data?.length === 0;

  return (
    <div className="queue-page">
      {!id && rows[0] && <Navigate to={rows[0].to} replace />}
      <section className="queue" aria-label={title}>
        <header>
          <h1>{title}</h1>
          {toolbar}
        </header>
        <div className="queue-rows">
          {query.isPending && <Skeleton heights={ROW_HEIGHTS} />}
          {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
          {isEmpty && id && <StateMessage {...emptyState} />}
          <ul>
            {rows.map((row) => (
              <li key={row.to} ref={row.to === pathname ? revealRow : undefined}>
                <LinkRow {...row} />
              </li>
            ))}
          </ul>
          <LoadMoreButton query={query} />
        </div>
        <QueueStepper
          paths={rows.map((row) => row.to)}
          onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
        />
      </section>
      {id ? <Panel key={id} id={id} /> : isEmpty && <StateMessage {...emptyState} />}
    </div>
  );
}

function revealRow(row: HTMLElement | null): void {
  row?.scrollIntoView({ block: 'nearest' });
}
