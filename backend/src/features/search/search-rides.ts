import type { SearchResult } from '@ekraah/core/api/search';
import {
  compareMatches,
  getOverlapPoints,
  getTimePoints,
  matchRide,
  MAX_GAP_KM,
  scoreMatch,
  type MatchRank,
  type RoutedTrip,
  type ScoredMatch,
  type Trip,
} from '@ekraah/core/matching';
import type { Page, PageQuery } from '@ekraah/core/schema';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { getPageSize } from '../../lib/pagination';
import { findRoutePath } from '../routing';
import type { CandidateRide } from './candidate-rides';
import { rankRides } from './rank-rides';
import {
  getFitBounds,
  getMaxOverlapShare,
  getMaxOverlapShareByGaps,
  getMaxRatingPoints,
  getMinOffsetMs,
} from './ride-index/outline-bounds';
import { getPreferencePointsByCode } from './ride-index/preference-codes';
import { decodeSearchCursor, encodeSearchCursor } from './search-cursor';
import { toSearchResult } from './serializers';

export async function searchRides(
  context: Context,
  user: Row.User,
  trip: Trip,
  pageQuery: PageQuery,
): Promise<Page<SearchResult>> {
  const pageSize = getPageSize(pageQuery);
  const after = pageQuery.cursor ? decodeSearchCursor(pageQuery.cursor) : undefined;
  const routedTrip = { ...trip, path: findRoutePath(context, trip.from, trip.to) };
  const matches = await findBestMatches(context, user, routedTrip, pageSize + 1, after);
  return {
    items: matches.slice(0, pageSize).map((match) => toSearchResult(context, match)),
    nextCursor: matches.length > pageSize ? encodeSearchCursor(matches[pageSize - 1]!) : null,
  };
}

/** The `count` matches with the best scores, among those that rank below `after`. */
export function findBestMatches(
  context: Context,
  user: Row.User,
  trip: RoutedTrip,
  count: number,
  after?: MatchRank,
): Promise<ScoredMatch<CandidateRide>[]> {
  const preferencePoints = getPreferencePointsByCode(user.preferences);
  return rankRides(context, user, {
    trip,
    radiusKm: MAX_GAP_KM,
    count,
    getScoreBound(outline) {
      const fitBounds = getFitBounds(outline, trip);
      if (!fitBounds) return null;
      const otherPoints =
        getTimePoints(getMinOffsetMs(outline, fitBounds.pickups, trip.at), trip.toleranceMs) +
        preferencePoints[outline.preferenceCode]! +
        getMaxRatingPoints(outline);
      return {
        maxScore: otherPoints + getOverlapPoints(getMaxOverlapShareByGaps(fitBounds, trip)),
        getTighterMaxScore() {
          return otherPoints + getOverlapPoints(getMaxOverlapShare(outline, trip.path));
        },
      };
    },
    evaluateRide(ride, rider, now) {
      const match = matchRide(ride, rider, trip, now);
      if (!match) return null;
      const scoredMatch = scoreMatch(match, user.preferences, trip);
      return after && compareMatches(scoredMatch, after) <= 0 ? null : scoredMatch;
    },
  });
}
