import { METRES_PER_KM } from './quote';

/** The half-open range of a route, [`fromMetres`, `toMetres`), over which a seat is held. */
export interface ClaimRange {
  fromMetres: number;
  toMetres: number;
}

export interface SeatClaim extends ClaimRange {
  seatNo: number;
}

/** The whole ride, unless the ride reuses seats and `segment` is given. */
export function getClaimRange(
  ride: { distanceKm: number; reuseSeats: boolean },
  segment: { pickupKm: number; dropKm: number } | null,
): ClaimRange {
  const [fromKm, toKm] =
    ride.reuseSeats && segment ? [segment.pickupKm, segment.dropKm] : [0, ride.distanceKm];
  return {
    fromMetres: Math.round(fromKm * METRES_PER_KM),
    toMetres: Math.round(toKm * METRES_PER_KM),
  };
}

export function listSeatNos(seatsOffered: number): number[] {
  return Array.from({ length: seatsOffered }, (_value, index) => index + 1);
}

/** The claims that hold `seatNo` anywhere in `range`. */
export function listConflictingClaims<Claim extends SeatClaim>(
  claims: readonly Claim[],
  seatNo: number,
  range: ClaimRange,
): Claim[] {
  return claims.filter(
    (claim) =>
      claim.seatNo === seatNo &&
      claim.fromMetres < range.toMetres &&
      range.fromMetres < claim.toMetres,
  );
}

/** The seats that are free for the whole of `range`. `claims` must exclude expired ones. */
export function listFreeSeatNos(
  seatsOffered: number,
  claims: readonly SeatClaim[],
  range: ClaimRange,
): number[] {
  return listSeatNos(seatsOffered).filter(
    (seatNo) => listConflictingClaims(claims, seatNo, range).length === 0,
  );
}
