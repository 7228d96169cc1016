import { placeEndpoints } from '@ekraah/core/api/places';
import { searchEndpoints, type TripQuery } from '@ekraah/core/api/search';
import type { NamedPoint } from '@ekraah/core/geometry';
import { HOUR_MS } from '@ekraah/core/time';
import {
  invalidateEndpoints,
  useApiQuery,
  usePagedQuery,
  usePersistentState,
} from '../../services';
import { listOtherPoints } from './other-points';
import type { RideSearch } from './search-criteria';

const RESULT_PAGE_SIZE = 30;
const NEARBY_POINT_COUNT = 5;
const RECENT_SEARCH_COUNT = 5;

type RecentSearch = Pick<RideSearch, 'from' | 'to'>;

export function refreshSearch(): Promise<void> {
  return invalidateEndpoints(searchEndpoints.searchRides, searchEndpoints.findAlternatives);
}

export function useRideSearch(search: RideSearch) {
  return usePagedQuery(searchEndpoints.searchRides, {
    query: { ...toTripQuery(search), limit: RESULT_PAGE_SIZE },
  });
}

export function useAlternatives(search: RideSearch) {
  return useApiQuery(searchEndpoints.findAlternatives, { query: toTripQuery(search) });
}

/** Named points that could replace `point`: its boarding points if it is a town, then those nearby. */
export function useSuggestedPoints({ lat, lng, label }: NamedPoint) {
  const placeQuery = useApiQuery(
    placeEndpoints.searchPlaces,
    { query: { q: label, lat, lng, limit: 1 } },
    { staleTime: HOUR_MS },
  );
  const nearbyQuery = useApiQuery(
    placeEndpoints.listPickupPoints,
    { query: { lat, lng, limit: NEARBY_POINT_COUNT } },
    { staleTime: HOUR_MS },
  );
  const place = placeQuery.data?.items.find((item) => item.lat === lat && item.lng === lng);
  const candidates = [...(place?.boardingPoints ?? []), ...(nearbyQuery.data?.items ?? [])];

  return {
    data: nearbyQuery.data && listOtherPoints(candidates, { lat, lng, label }),
    error: nearbyQuery.error,
    refetch: nearbyQuery.refetch,
  };
}

export function useRecentSearches() {
  const [recentSearches, updateSearches] = usePersistentState<RecentSearch[]>(
    'recent-searches',
    [],
  );

  function addRecentSearch(search: RecentSearch): void {
    updateSearches((searches) => {
      const others = searches.filter(
        ({ from, to }) => from.label !== search.from.label || to.label !== search.to.label,
      );
      return [search, ...others].slice(0, RECENT_SEARCH_COUNT);
    });
  }

  return { recentSearches, addRecentSearch, clearRecentSearches: () => updateSearches(() => []) };
}

function toTripQuery({ from, to, at, toleranceMin, seats }: RideSearch): TripQuery {
  return {
    fromLat: from.lat,
    fromLng: from.lng,
    toLat: to.lat,
    toLng: to.lng,
    at,
    toleranceMin,
    seats,
  };
}
