import type { MovedEnd, NearbyPointRide } from '@ekraah/core/api/search';
import {
  createPath,
  getDistanceKm,
  projectOntoPath,
  slicePath,
  type LatLng,
} from '@ekraah/core/geometry';
import {
  matchRide,
  MAX_GAP_KM,
  roundToMetre,
  type RankedMatch,
  type Trip,
} from '@ekraah/core/matching';
import { HOUR_MS } from '@ekraah/core/time';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { findRouteStops } from '../routing';
import type { CandidateRide } from './candidate-rides';
import { rankRides } from './rank-rides';
import type { Outline } from './ride-index/outline';
import { getMinOffsetMs } from './ride-index/outline-bounds';
import { toQuotedRide } from './serializers';
import { widenUntilFound } from './widening';

const MAX_MOVE_KM = 15;
const MAX_SUGGESTION_COUNT = 3;
const RANKED_RIDE_COUNT = 12;
const MAX_EVALUATION_COUNT = 60;

// Between rides from the same points, this prefers the one nearer in time.
const COST_KM_PER_HOUR = 0.5;

// Tried in turn before a search of any cost. A busy city is answered by the first, which reads less.
const COST_LIMITS_KM = [3, 6];

type NearbyMatch = RankedMatch<CandidateRide> & Pick<NearbyPointRide, 'from' | 'to'>;

/** Rides within `toleranceMs` that fit once an end of `trip` moves to a named point near it. */
export async function findNearbyPointRides(
  context: Context,
  user: Row.User,
  trip: Trip,
  toleranceMs: number,
): Promise<NearbyPointRide[]> {
  const limitsKm = COST_LIMITS_KM.filter((limitKm) => limitKm < getDistanceKm(trip.from, trip.to));
  const matches = await widenUntilFound(
    [...limitsKm, Infinity],
    (maxCostKm) => rankNearbyRides(context, user, { ...trip, toleranceMs }, maxCostKm),
    // A wider limit cannot change a ranking that is already full.
    (ranked) =>
      ranked.length === RANKED_RIDE_COUNT ||
      pickSuggestions(ranked).length === MAX_SUGGESTION_COUNT,
  );
  return pickSuggestions(matches).map((match) => ({
    ...toQuotedRide(context, match),
    from: match.from,
    to: match.to,
    isWithinTolerance: Math.abs(match.offsetMs) <= trip.toleranceMs,
  }));
}

/** The best of `matches` for each pair of points. */
function pickSuggestions(matches: NearbyMatch[]): NearbyMatch[] {
  const labelPairs = matches.map(({ from, to }) => JSON.stringify([from?.label, to?.label]));
  return matches
    .filter((_match, index) => labelPairs.indexOf(labelPairs[index]!) === index)
    .slice(0, MAX_SUGGESTION_COUNT);
}

function rankNearbyRides(
  context: Context,
  user: Row.User,
  trip: Trip,
  maxCostKm: number,
): Promise<NearbyMatch[]> {
  // Moving further than the trip is long would not help the rider.
  const maxTotalMoveKm = Math.min(maxCostKm, getDistanceKm(trip.from, trip.to));
  const maxMoveKm = Math.min(maxTotalMoveKm, MAX_MOVE_KM);
  return rankRides(context, user, {
    trip,
    radiusKm: maxMoveKm,
    count: RANKED_RIDE_COUNT,
    maxEvaluationCount: MAX_EVALUATION_COUNT,
    getScoreBound(outline) {
      const moveKm = estimateTotalMoveKm(outline, trip, maxTotalMoveKm);
      return moveKm === null ? null : { maxScore: -moveKm };
    },
    evaluateRide(ride, rider, now) {
      const from = moveEndToRoute(context, ride, trip.from, maxMoveKm);
      const to = moveEndToRoute(context, ride, trip.to, maxMoveKm);
      const moveKm = (from?.distanceKm ?? 0) + (to?.distanceKm ?? 0);
      if (moveKm === 0 || moveKm >= maxTotalMoveKm) return null;

      const movedTrip = { ...trip, from: from ?? trip.from, to: to ?? trip.to };
      const match = matchRide(ride, rider, movedTrip, now);
      if (!match) return null;
      const costKm = moveKm + (COST_KM_PER_HOUR * Math.abs(match.offsetMs)) / HOUR_MS;
      return costKm < maxCostKm ? { ...match, from, to, score: -costKm } : null;
    },
  });
}

/** Null for a ride that is too far, goes the other way, misses the time or needs no move. */
function estimateTotalMoveKm(outline: Outline, trip: Trip, maxTotalMoveKm: number): number | null {
  const { errorKm } = outline;
  const fromGapKm = outline.getGapKm(trip.from);
  const toGapKm = outline.getGapKm(trip.to);
  const maxGapKm = Math.max(fromGapKm, toGapKm);
  if (maxGapKm + errorKm <= MAX_GAP_KM || maxGapKm - errorKm > MAX_MOVE_KM) return null;

  const moveKm = getMinMoveKm(fromGapKm - errorKm) + getMinMoveKm(toGapKm - errorKm);
  if (moveKm >= maxTotalMoveKm) return null;

  // The nearest named point may be somewhat further than the nearest point of the route.
  const pickups = outline.findIntervalNear(trip.from, fromGapKm + MAX_GAP_KM);
  const drops = outline.findIntervalNear(trip.to, toGapKm + MAX_GAP_KM);
  const isForward = pickups.start + pickups.end <= drops.start + drops.end;
  const isInTime = getMinOffsetMs(outline, pickups, trip.at) <= trip.toleranceMs;
  return isForward && isInTime ? Math.max(MAX_GAP_KM, moveKm) : null;
}

function getMinMoveKm(gapKm: number): number {
  return gapKm > MAX_GAP_KM ? gapKm : 0;
}

/** The nearest named point on the route. Null if `end` is near enough already, or none is near. */
function moveEndToRoute(
  context: Context,
  ride: CandidateRide,
  end: LatLng,
  maxMoveKm: number,
): MovedEnd | null {
  const { alongKm, gapKm } = projectOntoPath(ride.path, end);
  if (gapKm <= MAX_GAP_KM) return null;

  const nearbyPath = createPath(slicePath(ride.path, alongKm - maxMoveKm, alongKm + maxMoveKm));
  const waypoints = [ride.origin, ...ride.via, ride.destination];
  const [nearest] = [...waypoints, ...findRouteStops(context, nearbyPath)]
    .map(({ lat, lng, label }) => ({
      lat,
      lng,
      label,
      distanceKm: roundToMetre(getDistanceKm(end, { lat, lng })),
    }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  return nearest && nearest.distanceKm <= maxMoveKm ? nearest : null;
}
