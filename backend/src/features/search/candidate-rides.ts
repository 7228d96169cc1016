import { decodePath, type Path } from '@ekraah/core/geometry';
import type { JoiningRider } from '@ekraah/core/matching';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { BLOCKED_USER_IDS_SQL, OCCUPANCY_COLUMNS_SQL, type Occupancy } from '../quotes';
import { buildChangesSql, type OutlineChanges } from './ride-index/outline-queries';

type RideColumns = Pick<
  Row.Ride,
  | 'id'
  | 'origin'
  | 'destination'
  | 'via'
  | 'polyline'
  | 'vertexSeconds'
  | 'distanceKm'
  | 'seatsOffered'
  | 'pricePerSeatInr'
  | 'mode'
  | 'status'
  | 'preferences'
  | 'reuseSeats'
  | 'verifiedRidersOnly'
>;

export interface CandidateRide extends RideColumns, Occupancy {
  departAt: Date;
  path: Path;
}

interface CandidateRow extends OutlineChanges {
  rides: (RideColumns & Occupancy & { departAt: string })[] | null;
  blockedUserIds: string[];
}

interface CandidateRequest {
  user: Row.User;
  now: Date;
  rideIds: string[];
  /** The snapshot from which to read changed outlines, or null to read none. */
  changedSince: string | null;
}

// The subquery around $3 hides its length from the planner, which then reuses one generic plan.
const CANDIDATES_SQL = `
  SELECT changes.*, ${BLOCKED_USER_IDS_SQL} AS "blockedUserIds", (
    SELECT json_agg(ride) FROM (
      SELECT id, origin, destination, via, polyline, mode, status, preferences,
        vertex_seconds AS "vertexSeconds", distance_km AS "distanceKm", depart_at AS "departAt",
        seats_offered AS "seatsOffered", price_per_seat_inr AS "pricePerSeatInr",
        reuse_seats AS "reuseSeats", verified_riders_only AS "verifiedRidersOnly",
        ${OCCUPANCY_COLUMNS_SQL}
      FROM rides WHERE id = ANY((SELECT $3::uuid[])::uuid[])
    ) ride
  ) AS rides
  FROM (${buildChangesSql('$4')}) changes`;

/** Reads everything that can change, from one snapshot and in one round trip. */
export async function loadCandidateRides(
  { pool }: Context,
  { user, now, rideIds, changedSince }: CandidateRequest,
): Promise<{ rides: CandidateRide[]; rider: JoiningRider; changes: OutlineChanges }> {
  const { rows } = await pool.query<CandidateRow>({
    name: 'load-candidate-rides',
    text: CANDIDATES_SQL,
    values: [user.id, now, rideIds, changedSince],
  });
  const { rides, blockedUserIds, ...changes } = rows[0]!;
  return {
    rides: (rides ?? []).map((ride) => ({
      ...ride,
      departAt: new Date(ride.departAt),
      path: decodePath(ride.polyline),
    })),
    rider: { ...user, blockedUserIds: new Set(blockedUserIds) },
    changes,
  };
}
