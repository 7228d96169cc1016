import type { QueryOf } from '@ekraah/core/api/endpoint';
import type { placeEndpoints, PlaceSuggestion } from '@ekraah/core/api/places';
import type { Page } from '@ekraah/core/schema';
import type { Context } from '../../../lib/context';
import { mapPage, toOffsetPage } from '../../../lib/pagination';
import { loadBundledMap } from '../bundled/bundled-map';
import { findBoardingPoints } from '../lookup/boarding-points';
import { toPlaceSummary } from '../serializers';

export function suggestPlaces(
  context: Context,
  query: QueryOf<typeof placeEndpoints.searchPlaces>,
): Page<PlaceSuggestion> {
  const prefix = query.q.toLowerCase();
  const places = loadBundledMap()
    .places.filter((place) =>
      [place.label, ...place.aliases].some((name) => name.toLowerCase().startsWith(prefix)),
    )
    .sort((first, second) => (second.population ?? 0) - (first.population ?? 0));
  return mapPage(toOffsetPage(places, query), (place) => ({
    ...toPlaceSummary(context, place),
    boardingPoints: findBoardingPoints(context, place).map((point) =>
      toPlaceSummary(context, point),
    ),
  }));
}
