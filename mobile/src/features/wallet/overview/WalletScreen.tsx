import type { WalletEntry, WalletSummary } from '@ekraah/core/api/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, QueryState, Skeleton, SkeletonList, TabScreen } from '../../../design-system';
import { useRefetchOnFocus } from '../../../navigation';
import { useCurrentUser } from '../../../services';
import { refreshWallet, useWalletEntries, useWalletSummary } from '../queries';
import { EntryFilters, type EntryFilter } from './EntryFilters';
import { EntryRow } from './EntryRow';
import { NoEntries } from './NoEntries';
import { PayoutSection } from './PayoutSection';
import { WeekEarningsCard, WeekPaymentsCard } from './WeekCards';

export function WalletScreen() {
  const { t } = useTranslation('wallet');
  const summaryQuery = useWalletSummary();
  useRefetchOnFocus(refreshWallet);

  return (
    <TabScreen title={t('title')} isScrollable={!summaryQuery.data}>
      <QueryState query={summaryQuery} skeleton={<WalletSkeleton />}>
        {(summary) => <Statement summary={summary} />}
      </QueryState>
    </TabScreen>
  );
}

function Statement({ summary }: { summary: WalletSummary }) {
  const { isDriver } = useCurrentUser();
  const [filter, setFilter] = useState<EntryFilter>('all');
  const entriesQuery = useWalletEntries(filter === 'all' ? undefined : filter);
  // A driver whose documents are back in review still has earnings.
  const hasEarnings = isDriver || summary.weekEarnedInr !== 0;

  return (
    <PagedList
      layout="rows"
      query={entriesQuery}
      getKey={(entry) => entry.id}
      renderItem={renderEntry}
      header={
        <>
          {hasEarnings ? (
            <WeekEarningsCard summary={summary} />
          ) : (
            <WeekPaymentsCard summary={summary} />
          )}
          <PayoutSection summary={summary} />
          <EntryFilters
            value={filter}
            hasPayouts={summary.bankAccount !== null}
            onChange={setFilter}
          />
        </>
      }
      skeleton={<SkeletonList shape="row" count={4} />}
      empty={<NoEntries filter={filter} />}
      onRefresh={refreshWallet}
    />
  );
}

function WalletSkeleton() {
  return (
    <>
      <Skeleton height={154} radius="hero" />
      <Skeleton height={72} radius="card" />
      <SkeletonList shape="row" count={4} />
    </>
  );
}

function renderEntry(entry: WalletEntry) {
  return <EntryRow entry={entry} />;
}
