import type { Quote } from '../entities';
import { getFarePerSeatInr } from '../fares';
import {
  getPointAlongPath,
  interpolateAlongPath,
  projectOntoStretches,
  type LatLng,
  type NamedPoint,
  type Path,
  type PathProjection,
} from '../geometry';
import { addMilliseconds, SECOND_MS } from '../time';

/** The furthest that a rider's origin or destination may be from the route. */
export const MAX_GAP_KM = 2;
export const MIN_SEGMENT_KM = 0.5;
export const METRES_PER_KM = 1000;

// A route that uses one road twice gives detours that differ only by floating-point error.
const DETOUR_EPSILON_KM = 1e-6;

// An exact half second rounds up, whatever its floating-point error.
const TIME_EPSILON_SECONDS = 1e-6;

export interface TimedRoute {
  path: Path;
  /** Driving time from departure to each vertex of `path`. */
  vertexSeconds: ArrayLike<number>;
  /** The road distance, which exceeds the length of `path` where that is a simplification. */
  distanceKm: number;
  departAt: Date;
}

export interface RoutePosition {
  point: LatLng;
  /** On the scale of `distanceKm`, to the metre. */
  km: number;
  /** When the car is due, a whole number of seconds after departure. */
  at: Date;
}

/** A quote whose points have no labels yet. */
export interface RouteFit {
  pickup: RoutePosition;
  drop: RoutePosition;
  pickupGapKm: number;
  dropGapKm: number;
  segmentKm: number;
  farePerSeatInr: number;
}

/** Where, when and for how much a rider travels on `ride`. Null if the points do not fit it. */
export function fitTripToRoute(
  ride: TimedRoute & { pricePerSeatInr: number },
  from: LatLng,
  to: LatLng,
): RouteFit | null {
  const pair = findLeastDetourPair(ride, from, to);
  if (!pair) return null;

  const pickup = getRoutePosition(ride, pair.pickup.alongKm);
  const drop = getRoutePosition(ride, pair.drop.alongKm);
  const segmentKm = roundToMetre(drop.km - pickup.km);
  return {
    pickup,
    drop,
    pickupGapKm: roundToMetre(pair.pickup.gapKm),
    dropGapKm: roundToMetre(pair.drop.gapKm),
    segmentKm,
    farePerSeatInr: getFarePerSeatInr(ride, segmentKm),
  };
}

export function createQuote(fit: RouteFit, namePoint: (point: LatLng) => NamedPoint): Quote {
  return {
    pickup: namePoint(fit.pickup.point),
    drop: namePoint(fit.drop.point),
    pickupAt: fit.pickup.at.toISOString(),
    dropAt: fit.drop.at.toISOString(),
    pickupKm: fit.pickup.km,
    dropKm: fit.drop.km,
    segmentKm: fit.segmentKm,
    farePerSeatInr: fit.farePerSeatInr,
    pickupGapKm: fit.pickupGapKm,
    dropGapKm: fit.dropGapKm,
    detourKm: roundToMetre(fit.pickupGapKm + fit.dropGapKm),
  };
}

/** The position `alongKm` along the route's path. */
export function getRoutePosition(route: TimedRoute, alongKm: number): RoutePosition {
  const seconds = Math.round(
    interpolateAlongPath(route.path, route.vertexSeconds, alongKm) + TIME_EPSILON_SECONDS,
  );
  return {
    point: getPointAlongPath(route.path, alongKm),
    km: toRouteKm(route, alongKm),
    at: addMilliseconds(route.departAt, seconds * SECOND_MS),
  };
}

interface CandidatePair {
  pickup: PathProjection;
  drop: PathProjection;
  detourKm: number;
  segmentKm: number;
}

function findLeastDetourPair(route: TimedRoute, from: LatLng, to: LatLng): CandidatePair | null {
  const drops = projectOntoStretches(route.path, to, MAX_GAP_KM);
  let best: CandidatePair | null = null;
  for (const pickup of projectOntoStretches(route.path, from, MAX_GAP_KM)) {
    for (const drop of drops) {
      const segmentKm = roundToMetre(
        toRouteKm(route, drop.alongKm) - toRouteKm(route, pickup.alongKm),
      );
      const pair = { pickup, drop, segmentKm, detourKm: pickup.gapKm + drop.gapKm };
      if (segmentKm >= MIN_SEGMENT_KM && (!best || isBetterPair(pair, best))) best = pair;
    }
  }
  return best;
}

/** Between equal detours, the shorter segment wins because it costs the rider less. */
function isBetterPair(pair: CandidatePair, other: CandidatePair): boolean {
  return Math.abs(pair.detourKm - other.detourKm) > DETOUR_EPSILON_KM
    ? pair.detourKm < other.detourKm
    : pair.segmentKm < other.segmentKm;
}

function toRouteKm({ path, distanceKm }: TimedRoute, alongKm: number): number {
  return roundToMetre((alongKm / path.lengthKm) * distanceKm);
}

export function roundToMetre(km: number): number {
  return Math.round(km * METRES_PER_KM) / METRES_PER_KM;
}
