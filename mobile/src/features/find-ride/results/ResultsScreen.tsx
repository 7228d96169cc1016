import type { SearchResult } from '@ekraah/core/api/search';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, PagedList, Screen, SectionHeader } from '../../../design-system';
import { useRefetchOnFocus } from '../../../navigation';
import { NoMatches } from '../no-matches/NoMatches';
import { refreshSearch, useRideSearch } from '../queries';
import type { CriteriaChangeHandler, RideSearch } from '../search-criteria';
import { ResultsMap } from './ResultsMap';
import { RideCard } from './RideCard';
import { ScoreSheet } from './ScoreSheet';
import { WidenSearchButton } from './WidenSearchButton';

interface ResultsScreenProps {
  search: RideSearch;
  form: ReactNode;
  onChange: CriteriaChangeHandler;
}

export function ResultsScreen({ search, form, onChange }: ResultsScreenProps) {
  const { t } = useTranslation('findRide');
  const resultsQuery = useRideSearch(search);
  const [prefersMap, setPrefersMap] = useState(false);
  const [explainedResult, setExplainedResult] = useState<SearchResult | null>(null);
  const results = resultsQuery.data ?? [];
  const hasResults = results.length > 0;
  useRefetchOnFocus(refreshSearch);

  const renderResult = useCallback(
    (result: SearchResult) => (
      <RideCard
        quotedRide={result}
        search={search}
        match={{ score: result.score, onExplain: () => setExplainedResult(result) }}
      />
    ),
    [search],
  );

  const viewToggle = hasResults && (
    <IconButton
      icon={prefersMap ? 'list' : 'map-outline'}
      label={t(prefersMap ? 'results.showList' : 'results.showMap')}
      onPress={() => setPrefersMap(!prefersMap)}
    />
  );
  const listHeader = (
    <>
      {form}
      {hasResults && (
        <SectionHeader
          title={t(resultsQuery.hasNextPage ? 'results.countAtLeast' : 'results.count', {
            count: results.length,
          })}
          caption={t('results.order')}
        />
      )}
    </>
  );

  return (
    <Screen title={t('title')} headerRight={viewToggle} isScrollable={false}>
      {prefersMap && hasResults ? (
        <ResultsMap search={search} query={resultsQuery} renderResult={renderResult} />
      ) : (
        <PagedList
          query={resultsQuery}
          getKey={(result) => result.ride.id}
          renderItem={renderResult}
          header={listHeader}
          empty={<NoMatches search={search} onChange={onChange} />}
          footer={hasResults && <WidenSearchButton search={search} onChange={onChange} />}
          onRefresh={refreshSearch}
        />
      )}
      {explainedResult && (
        <ScoreSheet
          result={explainedResult}
          search={search}
          onClose={() => setExplainedResult(null)}
        />
      )}
    </Screen>
  );
}
