import { placeEndpoints, type PlaceSummary } from '@ekraah/core/api/places';
import { savedPlaceEndpoints } from '@ekraah/core/api/saved-places';
import type { LatLng } from '@ekraah/core/geometry';
import { MINUTE_MS } from '@ekraah/core/time';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  getDevice,
  queryClient,
  useApiMutation,
  useApiQuery,
  usePersistentState,
} from '../../services';

const SUGGESTION_COUNT = 8;
const RECENT_PLACE_COUNT = 5;
const PLACE_STALE_MS = 10 * MINUTE_MS;
const POSITION_QUERY_KEY = ['device', 'position'];
const NO_PLACES: PlaceSummary[] = [];
const SAVED_PLACE_LISTS = [savedPlaceEndpoints.listSavedPlaces];

export function usePlaceSuggestions(text: string, near: LatLng | undefined) {
  return useApiQuery(
    placeEndpoints.searchPlaces,
    { query: { q: text, lat: near?.lat, lng: near?.lng, limit: SUGGESTION_COUNT } },
    { keepsPreviousData: true, staleTime: PLACE_STALE_MS },
  );
}

export function useNearestPlace(position: LatLng | null) {
  return useApiQuery(placeEndpoints.reverseGeocode, position && { query: position }, {
    staleTime: PLACE_STALE_MS,
  });
}

/** The phone's position, if location is already allowed. This never prompts the user. */
export function useKnownPosition(): LatLng | undefined {
  const { data } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: async () => {
      const { location } = getDevice();
      return (await location.getPermission()) === 'granted' ? location.getCurrentPosition() : null;
    },
    networkMode: 'always',
    staleTime: ({ state }) => (state.data ? PLACE_STALE_MS : 0),
  });
  return data ?? undefined;
}

export function setKnownPosition(position: LatLng): void {
  queryClient.setQueryData(POSITION_QUERY_KEY, position);
}

export function useRecentPlaces() {
  const [recentPlaces, updatePlaces] = usePersistentState('recent-places', NO_PLACES);

  const addRecentPlace = useCallback(
    (place: PlaceSummary) => {
      updatePlaces((places) => {
        const others = places.filter(({ lat, lng }) => lat !== place.lat || lng !== place.lng);
        return [place, ...others].slice(0, RECENT_PLACE_COUNT);
      });
    },
    [updatePlaces],
  );

  return { recentPlaces, addRecentPlace, clearRecentPlaces: () => updatePlaces(() => []) };
}

export function useSavedPlaces() {
  return useApiQuery(savedPlaceEndpoints.listSavedPlaces, { query: {} }, { isPersistent: true });
}

export function useAddSavedPlace(onError?: (error: Error) => void) {
  return useApiMutation(savedPlaceEndpoints.addSavedPlace, {
    invalidates: SAVED_PLACE_LISTS,
    onError,
  });
}

export function useUpdateSavedPlace(onError: (error: Error) => void) {
  return useApiMutation(savedPlaceEndpoints.updateSavedPlace, {
    invalidates: SAVED_PLACE_LISTS,
    onError,
  });
}

export function useRemoveSavedPlace() {
  return useApiMutation(savedPlaceEndpoints.removeSavedPlace, { invalidates: SAVED_PLACE_LISTS });
}
