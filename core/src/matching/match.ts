import type { Preferences } from '../entities';
import type { LatLng, Path } from '../geometry';
import {
  findMatchRefusal,
  type JoiningRider,
  type OccupiedRide,
  type Traveller,
} from './eligibility';
import { getOverlapShare } from './overlap';
import { fitTripToRoute, type RouteFit, type TimedRoute } from './quote';
import {
  getOverlapPoints,
  getPreferencePoints,
  getRatingPoints,
  getTimePoints,
  sumPoints,
  type ScorePoints,
} from './score';
import { getClaimRange, listFreeSeatNos, type SeatClaim } from './seats';

/** What a rider asks for. */
export interface Trip {
  from: LatLng;
  to: LatLng;
  at: Date;
  toleranceMs: number;
  seatCount: number;
}

export interface RoutedTrip extends Trip {
  /** The rider's own road route. */
  path: Path;
}

export interface MatchableRide extends OccupiedRide, TimedRoute {
  id: string;
  seatsOffered: number;
  pricePerSeatInr: number;
  reuseSeats: boolean;
  preferences: Preferences;
  driver: OccupiedRide['driver'] & { ratingAvg: number; ratingCount: number };
  claims: readonly (SeatClaim & { rider: Traveller })[];
}

export interface Match<Ride extends MatchableRide = MatchableRide> {
  ride: Ride;
  fit: RouteFit;
  /** The car's time at the pickup minus the time that the rider asked for. */
  offsetMs: number;
  /** The seats that are free for the part travelled. */
  freeSeatCount: number;
}

export interface RankedMatch<Ride extends MatchableRide = MatchableRide> extends Match<Ride> {
  score: number;
}

export interface ScoredMatch<Ride extends MatchableRide = MatchableRide> extends RankedMatch<Ride> {
  points: ScorePoints;
}

/** Applies every exclusion of a search. Null if one of them excludes `ride`. */
export function matchRide<Ride extends MatchableRide>(
  ride: Ride,
  rider: JoiningRider,
  trip: Trip,
  now: Date,
): Match<Ride> | null {
  const fit = fitTripToRoute(ride, trip.from, trip.to);
  if (!fit) return null;

  const offsetMs = fit.pickup.at.getTime() - trip.at.getTime();
  if (Math.abs(offsetMs) > trip.toleranceMs) return null;

  const request = { seatCount: trip.seatCount, pickupKm: fit.pickup.km, pickupAt: fit.pickup.at };
  if (findMatchRefusal(ride, rider, request, now)) return null;

  const range = getClaimRange(ride, { pickupKm: fit.pickup.km, dropKm: fit.drop.km });
  const freeSeatCount = listFreeSeatNos(ride.seatsOffered, ride.claims, range).length;
  return freeSeatCount >= trip.seatCount ? { ride, fit, offsetMs, freeSeatCount } : null;
}

export function scoreMatch<Ride extends MatchableRide>(
  match: Match<Ride>,
  riderPreferences: Preferences,
  trip: RoutedTrip,
): ScoredMatch<Ride> {
  const { ride, fit, offsetMs, freeSeatCount } = match;
  const points = {
    overlap: getOverlapPoints(getOverlapShare(trip.path, ride.path)),
    time: getTimePoints(offsetMs, trip.toleranceMs),
    preferences: getPreferencePoints(riderPreferences, ride.preferences),
    rating: getRatingPoints(ride.driver),
  };
  return { ride, fit, offsetMs, freeSeatCount, points, score: sumPoints(points) };
}

// Equal scores that are sums of different points can differ by floating-point error.
export const SCORE_EPSILON = 1e-9;

/** The fields of a match that decide its order. */
export interface MatchRank {
  score: number;
  offsetMs: number;
  fit: { farePerSeatInr: number };
  ride: { id: string };
}

/** Orders matches best first. */
export function compareMatches(a: MatchRank, b: MatchRank): number {
  return (
    (Math.abs(a.score - b.score) > SCORE_EPSILON ? b.score - a.score : 0) ||
    Math.abs(a.offsetMs) - Math.abs(b.offsetMs) ||
    a.fit.farePerSeatInr - b.fit.farePerSeatInr ||
    Number(a.ride.id > b.ride.id) - Number(a.ride.id < b.ride.id)
  );
}
