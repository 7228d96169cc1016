import type { QuotedRide, SearchResult } from '@ekraah/core/api/search';
import { isSameGenderRide, type Match, type ScoredMatch } from '@ekraah/core/matching';
import type { Context } from '../../lib/context';
import { labelRouteFit } from '../quotes';
import { toPublicProfile } from '../users';
import type { CandidateRide } from './candidate-rides';

export function toQuotedRide(
  context: Context,
  { ride, fit, freeSeatCount }: Match<CandidateRide>,
): QuotedRide {
  return {
    ride: {
      id: ride.id,
      origin: ride.origin,
      destination: ride.destination,
      departAt: ride.departAt.toISOString(),
      distanceKm: ride.distanceKm,
      seatsOffered: ride.seatsOffered,
      pricePerSeatInr: ride.pricePerSeatInr,
      mode: ride.mode,
      status: ride.status,
      preferences: ride.preferences,
    },
    driver: toPublicProfile(ride.driver),
    quote: labelRouteFit(context, ride, fit),
    freeSeatCount,
    isSameGender: isSameGenderRide(ride),
  };
}

export function toSearchResult(context: Context, match: ScoredMatch<CandidateRide>): SearchResult {
  return { ...toQuotedRide(context, match), score: match.score, points: match.points };
}
