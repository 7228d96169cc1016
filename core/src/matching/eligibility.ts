import {
  ACTIVE_RIDE_STATUSES,
  MAX_SEATS_OFFERED,
  type Gender,
  type RideMode,
  type RideStatus,
  type VerificationStatus,
} from '../entities';
import { MINUTE_MS } from '../time';

/** An approval ride takes requests only until this long before its departure. */
export const APPROVAL_CUTOFF_MS = 30 * MINUTE_MS;

/** Same-gender travel is for one seat, because a companion's ID cannot be checked. */
export const SAME_GENDER_SEAT_LIMIT = 1;

// GPS error can place a car that is waiting at the pickup slightly beyond it.
const CAR_POSITION_ACCURACY_KM = 0.05;

/** Why a rider cannot join a ride. Each reason is also an error code. */
export const JOIN_REFUSALS = [
  'own_ride',
  'ride_unavailable',
  'same_gender_needs_id',
  'same_gender_only',
  'same_gender_one_seat',
  'verified_riders_only',
  'ride_closed',
  'driver_unavailable',
  'requests_closed',
  'pickup_passed',
] as const;
export type JoinRefusal = (typeof JOIN_REFUSALS)[number];

export interface Traveller {
  id: string;
  gender: Gender | null;
  preferences: { sameGenderOnly: boolean };
}

export interface JoiningRider extends Traveller {
  verification: VerificationStatus;
  /** The users whom the rider blocked or was blocked by. */
  blockedUserIds: ReadonlySet<string>;
}

export interface OccupiedRide {
  status: RideStatus;
  mode: RideMode;
  departAt: Date;
  preferences: { sameGenderOnly: boolean };
  verifiedRidersOnly: boolean;
  driver: {
    id: string;
    gender: Gender | null;
    /** False while the account is suspended or pending deletion. */
    isActive: boolean;
  };
  /** The unexpired seat claims. */
  claims: readonly { rider: Traveller }[];
  /** On the scale of `distanceKm`. Null until the car's first ping. */
  carProgressKm: number | null;
}

export interface JoinRequest {
  seatCount: number;
  pickupKm: number;
  pickupAt: Date;
}

export function isSameGenderRide({ preferences, claims }: OccupiedRide): boolean {
  return preferences.sameGenderOnly || claims.some(({ rider }) => rider.preferences.sameGenderOnly);
}

export function getSeatLimit(ride: OccupiedRide, rider: Traveller): number {
  return isSameGenderTravel(ride, rider) ? SAME_GENDER_SEAT_LIMIT : MAX_SEATS_OFFERED;
}

/** A rider who set `sameGenderOnly` can search without an approved ID, but cannot book. */
export function needsIdToBook(rider: Pick<JoiningRider, 'preferences' | 'verification'>): boolean {
  return rider.preferences.sameGenderOnly && rider.verification !== 'approved';
}

/** Why `rider` may not see `ride`, or null if they may. */
export function findViewRefusal(ride: OccupiedRide, rider: JoiningRider): JoinRefusal | null {
  if (listOccupants(ride).some(({ id }) => rider.blockedUserIds.has(id))) return 'ride_unavailable';
  if (!isSameGenderRide(ride)) return null;
  // The ID comes first, so that typing different genders reveals nothing about the occupants.
  if (rider.verification !== 'approved') return 'same_gender_needs_id';
  return sharesGenderWithOccupants(ride, rider) ? null : 'same_gender_only';
}

/** Why a search excludes `ride`, apart from route, tolerance and free seats. Null if it does not. */
export function findMatchRefusal(
  ride: OccupiedRide,
  rider: JoiningRider,
  request: JoinRequest,
  now: Date,
): JoinRefusal | null {
  if (ride.driver.id === rider.id) return 'own_ride';
  return (
    findViewRefusal(ride, rider) ??
    findRideStateRefusal(ride, request, now) ??
    findRiderRefusal(ride, rider, request)
  );
}

/** Why `rider` may not lock a seat or be accepted, or null if they may. */
export function findBookingRefusal(
  ride: OccupiedRide,
  rider: JoiningRider,
  request: JoinRequest,
  now: Date,
): JoinRefusal | null {
  return (
    findMatchRefusal(ride, rider, request, now) ??
    (needsIdToBook(rider) ? 'same_gender_needs_id' : null)
  );
}

function findRideStateRefusal(
  ride: OccupiedRide,
  { pickupKm, pickupAt }: JoinRequest,
  now: Date,
): JoinRefusal | null {
  if (!ACTIVE_RIDE_STATUSES.includes(ride.status)) return 'ride_closed';
  if (!ride.driver.isActive) return 'driver_unavailable';

  const isPastCutoff = ride.departAt.getTime() - now.getTime() <= APPROVAL_CUTOFF_MS;
  if (ride.mode === 'approval' && (isPastCutoff || ride.status === 'started')) {
    return 'requests_closed';
  }
  const isCarPastPickup = (ride.carProgressKm ?? 0) > pickupKm + CAR_POSITION_ACCURACY_KM;
  return isCarPastPickup || pickupAt.getTime() < now.getTime() ? 'pickup_passed' : null;
}

function findRiderRefusal(
  ride: OccupiedRide,
  rider: JoiningRider,
  { seatCount }: JoinRequest,
): JoinRefusal | null {
  if (ride.verifiedRidersOnly && rider.verification !== 'approved') return 'verified_riders_only';
  if (!isSameGenderTravel(ride, rider)) return null;
  if (!sharesGenderWithOccupants(ride, rider)) return 'same_gender_only';
  return seatCount > getSeatLimit(ride, rider) ? 'same_gender_one_seat' : null;
}

function isSameGenderTravel(ride: OccupiedRide, rider: Traveller): boolean {
  return rider.preferences.sameGenderOnly || isSameGenderRide(ride);
}

function sharesGenderWithOccupants(ride: OccupiedRide, { gender }: Traveller): boolean {
  return gender !== null && listOccupants(ride).every((occupant) => occupant.gender === gender);
}

function listOccupants({ driver, claims }: OccupiedRide): Pick<Traveller, 'id' | 'gender'>[] {
  return [driver, ...claims.map((claim) => claim.rider)];
}
