import type { SeatClaim, Traveller } from '@ekraah/core/matching';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { requireFound } from '../../lib/errors';
import type { PUBLIC_PROFILE_SELECT } from '../users';

// Search and booking share these SQL fragments, so that they judge a ride on the same facts.
// A statement that includes them binds the rider's id as $1 and the current time as $2.

/** Who is in the car of a ride, and how far it has come. */
export interface Occupancy {
  driver: Pick<Row.User, keyof typeof PUBLIC_PROFILE_SELECT | 'gender'> & { isActive: boolean };
  claims: (SeatClaim & { rider: Traveller })[];
  carProgressKm: number | null;
}

/** The columns of `Occupancy`, for the current row of `rides`. */
export const OCCUPANCY_COLUMNS_SQL = `
  (SELECT to_json(driver) FROM (
    SELECT id, name, gender, verification, photo_id AS "photoId", rating_avg AS "ratingAvg",
      rating_count AS "ratingCount", trip_count AS "tripCount",
      suspended_at IS NULL AND deletion_requested_at IS NULL AS "isActive"
    FROM users WHERE id = rides.driver_id
  ) driver) AS driver,
  (SELECT coalesce(json_agg(claim), '[]') FROM (
    SELECT seat_no AS "seatNo", from_metres AS "fromMetres", to_metres AS "toMetres",
      (SELECT json_build_object('id', id, 'gender', gender, 'preferences', preferences)
        FROM users WHERE id = seat_claims.rider_id) AS rider
    FROM seat_claims
    WHERE ride_id = rides.id AND (expires_at IS NULL OR expires_at > $2::timestamptz)
  ) claim) AS claims,
  (SELECT progress_km FROM car_positions WHERE ride_id = rides.id) AS "carProgressKm"`;

/** A JSON array of the users whom the rider blocked or was blocked by. */
export const BLOCKED_USER_IDS_SQL = `
  to_json(ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = $1::uuid
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = $1::uuid
  ))`;

const OCCUPANCY_SQL = `
  SELECT ${OCCUPANCY_COLUMNS_SQL}, ${BLOCKED_USER_IDS_SQL} AS "blockedUserIds"
  FROM rides WHERE id = $3::uuid`;

export async function loadOccupancy(
  { db, clock }: DataContext,
  rideId: string,
  riderId: string,
): Promise<Occupancy & { blockedUserIds: Set<string> }> {
  const rows = await db.$queryRawUnsafe<(Occupancy & { blockedUserIds: string[] })[]>(
    OCCUPANCY_SQL,
    riderId,
    clock.now(),
    rideId,
  );
  const row = requireFound(rows[0], `Ride ${rideId}`);
  return { ...row, blockedUserIds: new Set(row.blockedUserIds) };
}
