import type { Alternatives, QuotedRide } from '@ekraah/core/api/search';
import { matchRide, MAX_GAP_KM, type Trip } from '@ekraah/core/matching';
import { HOUR_MS, MINUTE_MS } from '@ekraah/core/time';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { findNearbyPointRides } from './nearby-points';
import { rankRides } from './rank-rides';
import { getFitBounds, getMaxOffsetMs, getMinOffsetMs } from './ride-index/outline-bounds';
import { toQuotedRide } from './serializers';
import { widenUntilFound } from './widening';

const OTHER_TIME_COUNT = 3;

// Added to the rider's tolerance in turn. A busy route is answered by the first, which reads less.
const TOLERANCE_EXTENSIONS_MS = [15 * MINUTE_MS, 2 * HOUR_MS, 36 * HOUR_MS];

export async function findAlternatives(
  context: Context,
  user: Row.User,
  trip: Trip,
): Promise<Alternatives> {
  const widerTolerancesMs = TOLERANCE_EXTENSIONS_MS.map((extraMs) => trip.toleranceMs + extraMs);
  const otherTimes = await widenUntilFound(
    widerTolerancesMs,
    (toleranceMs) => findOtherTimes(context, user, trip, toleranceMs),
    (rides) => rides.length === OTHER_TIME_COUNT,
  );
  // Changing both the place and the time is suggested only when nothing closer exists.
  const tolerancesMs = [trip.toleranceMs, ...(otherTimes.length === 0 ? widerTolerancesMs : [])];
  const nearbyPoints = await widenUntilFound(
    tolerancesMs,
    (toleranceMs) => findNearbyPointRides(context, user, trip, toleranceMs),
    (rides) => rides.length > 0,
  );
  return { otherTimes, nearbyPoints };
}

/** The rides nearest in time that are within `toleranceMs`, but outside the trip's own tolerance. */
async function findOtherTimes(
  context: Context,
  user: Row.User,
  trip: Trip,
  toleranceMs: number,
): Promise<QuotedRide[]> {
  const widerTrip = { ...trip, toleranceMs };
  const matches = await rankRides(context, user, {
    trip: widerTrip,
    radiusKm: MAX_GAP_KM,
    count: OTHER_TIME_COUNT,
    getScoreBound(outline) {
      const pickups = getFitBounds(outline, widerTrip)?.pickups;
      if (!pickups || getMaxOffsetMs(outline, pickups, trip.at) <= trip.toleranceMs) return null;
      return { maxScore: -getMinOffsetMs(outline, pickups, trip.at) };
    },
    evaluateRide(ride, rider, now) {
      const match = matchRide(ride, rider, widerTrip, now);
      if (!match || Math.abs(match.offsetMs) <= trip.toleranceMs) return null;
      return { ...match, score: -Math.abs(match.offsetMs) };
    },
  });
  return matches.map((match) => toQuotedRide(context, match));
}
