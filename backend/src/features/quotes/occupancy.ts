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

export interface OccupancyRow extends Omit<Occupancy['driver'], 'id'> {
  driverId: string;
  claims: Occupancy['claims'] | null;
  carProgressKm: number | null;
}

/**
 * An `OccupancyRow` for the current row of `rides`. LIMIT keeps it a lookup per ride, and ANY with
 * ORDER BY selects the B-tree on seat_claims instead of the exclusion constraint's slower GiST index.
 */
export const OCCUPANCY_SQL = `
  SELECT id AS "driverId", name, gender, verification, photo_id AS "photoId",
    rating_avg AS "ratingAvg", rating_count AS "ratingCount", trip_count AS "tripCount",
    suspended_at IS NULL AND deletion_requested_at IS NULL AS "isActive",
    (SELECT progress_km FROM car_positions WHERE ride_id = rides.id) AS "carProgressKm",
    (SELECT json_agg(claim) FROM (
      SELECT seat_no AS "seatNo", from_metres AS "fromMetres", to_metres AS "toMetres",
        (SELECT json_build_object('id', id, 'gender', gender, 'preferences', preferences)
          FROM users WHERE id = seat_claims.rider_id) AS rider
      FROM seat_claims
      WHERE ride_id = ANY(ARRAY[rides.id]) AND (expires_at IS NULL OR expires_at > $2::timestamptz)
      ORDER BY ride_id
    ) claim) AS claims
  FROM users WHERE id = rides.driver_id LIMIT 1`;

/** A JSON array of the users whom the rider blocked or was blocked by. */
export const BLOCKED_USER_IDS_SQL = `
  to_json(ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = $1::uuid
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = $1::uuid
  ))`;

const RIDE_OCCUPANCY_SQL = `
  SELECT rides.id AS "rideId", occupancy.*, ${BLOCKED_USER_IDS_SQL} AS "blockedUserIds"
  FROM rides, LATERAL (${OCCUPANCY_SQL}) occupancy
  WHERE rides.id = ANY($3::uuid[])`;

export function toOccupancy(row: OccupancyRow): Occupancy {
  const driver = {
    id: row.driverId,
    name: row.name,
    gender: row.gender,
    verification: row.verification,
    photoId: row.photoId,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    tripCount: row.tripCount,
    isActive: row.isActive,
  };
  return { driver, claims: row.claims ?? [], carProgressKm: row.carProgressKm };
}

/** The occupancy of each ride by its id, with the users whom `riderId` blocked or was blocked by. */
export async function loadOccupancies(
  { db, clock }: DataContext,
  rideIds: string[],
  riderId: string | null = null,
): Promise<Map<string, Occupancy & { blockedUserIds: Set<string> }>> {
  const rows = await db.$queryRawUnsafe<
    (OccupancyRow & { rideId: string; blockedUserIds: string[] })[]
  >(RIDE_OCCUPANCY_SQL, riderId, clock.now(), rideIds);
  return new Map(
    rows.map((row) => [
      row.rideId,
      { ...toOccupancy(row), blockedUserIds: new Set(row.blockedUserIds) },
    ]),
  );
}

export async function loadOccupancy(context: DataContext, rideId: string, riderId: string) {
  const occupancies = await loadOccupancies(context, [rideId], riderId);
  return requireFound(occupancies.get(rideId), `Ride ${rideId}`);
}
