import type { RideDetail } from '@ekraah/core/api/ride-detail';
import type { SearchResult } from '@ekraah/core/api/search';
import type { MapMarker } from '@ekraah/core/map-view';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  IconButton,
  MapView,
  QueryState,
  Row,
  Spinner,
  Stack,
  Text,
  useRouteOverlay,
} from '../../../design-system';
import type { PagedQuery } from '../../../services';
import { useRideDetail } from '../../ride-detail';
import type { RideSearch } from '../search-criteria';

interface ResultsMapProps {
  search: RideSearch;
  query: PagedQuery<SearchResult>;
  renderResult: (result: SearchResult) => ReactNode;
}

/** Steps through the results, drawing each ride beside the rider's own origin and destination. */
export function ResultsMap({ search, query, renderResult }: ResultsMapProps) {
  const { t } = useTranslation('findRide', { keyPrefix: 'map' });
  const results = query.data ?? [];
  const [requestedIndex, setRequestedIndex] = useState(0);
  const lastIndex = results.length - 1;
  const index = Math.min(requestedIndex, lastIndex);
  const result = results[index];
  const detailQuery = useRideDetail(result?.ride.id ?? null, search);

  function showNextResult(): void {
    if (index === lastIndex) void query.fetchNextPage();
    setRequestedIndex(index + 1);
  }

  return (
    <Stack flex paddingX="lg" paddingY="xs">
      <Card padding="none" style={{ flex: 1, justifyContent: 'center', overflow: 'hidden' }}>
        <QueryState query={detailQuery} skeleton={<Spinner size="large" />}>
          {(detail) => <RideMap detail={detail} search={search} />}
        </QueryState>
      </Card>
      {result && renderResult(result)}
      <Row justify="space-between">
        <IconButton
          variant="raised"
          icon="chevron-back"
          label={t('previous')}
          isDisabled={index === 0}
          onPress={() => setRequestedIndex(index - 1)}
        />
        <Text variant="control" color="muted" aria-live="polite">
          {t('position', {
            position: index + 1,
            total: query.hasNextPage ? `${results.length}+` : results.length,
          })}
        </Text>
        <IconButton
          variant="raised"
          icon="chevron-forward"
          label={t('next')}
          isDisabled={index === lastIndex && !query.hasNextPage}
          onPress={showNextResult}
        />
      </Row>
    </Stack>
  );
}

function RideMap({ detail, search }: { detail: RideDetail; search: RideSearch }) {
  const { t } = useTranslation(['findRide', 'common']);
  const { lines, markers } = useRouteOverlay({ route: detail.ride, segment: detail.quote });
  const segmentPoints = lines
    .filter(({ kind }) => kind === 'active')
    .flatMap(({ points }) => points);
  const riderMarkers = (['from', 'to'] as const).map((end): MapMarker => ({
    id: end,
    kind: 'stop',
    position: search[end],
    caption: t(`map.${end}`),
    accessibilityLabel: search[end].label,
  }));

  return (
    <MapView
      isInteractive
      accessibilityLabel={t('common:route.map')}
      camera={{ kind: 'fit', points: [search.from, search.to, ...segmentPoints] }}
      lines={lines}
      markers={[...riderMarkers, ...markers]}
    />
  );
}
