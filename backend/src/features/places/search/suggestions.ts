import type { QueryOf } from '@ekraah/core/api/endpoint';
import type { placeEndpoints, PlaceSuggestion } from '@ekraah/core/api/places';
import type { Page } from '@ekraah/core/schema';
import type { Context } from '../../../lib/context';
import { mapPage, toOffsetPage } from '../../../lib/pagination';
import { findBoardingPoints } from '../lookup/boarding-points';
import type { Place } from '../place';
import { getSearchIndex } from '../place-index';
import { toPlaceSummary } from '../serializers';
import { searchPlaces } from './place-search';

export async function suggestPlaces(
  context: Context,
  query: QueryOf<typeof placeEndpoints.searchPlaces>,
): Promise<Page<PlaceSuggestion>> {
  const { q: text, lat, lng } = query;
  const focus = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
  const places = searchPlaces(await getSearchIndex(context), text, focus);
  return mapPage(toOffsetPage(places, query), (place) => toSuggestion(context, place));
}

function toSuggestion(context: Context, place: Place): PlaceSuggestion {
  const boardingPoints = place.kind === 'town' ? findBoardingPoints(context, place) : [];
  return {
    ...toPlaceSummary(context, place),
    boardingPoints: boardingPoints.map((point) => toPlaceSummary(context, point)),
  };
}
