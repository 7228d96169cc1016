import { decodePath, type Path } from '@ekraah/core/geometry';
import type { JoiningRider } from '@ekraah/core/matching';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import {
  BLOCKED_USER_IDS_SQL,
  OCCUPANCY_SQL,
  toOccupancy,
  type Occupancy,
  type OccupancyRow,
} from '../quotes';
import { buildChangesSql, type OutlineChanges } from './ride-index/outline-queries';

type RideColumns = Pick<
  Row.Ride,
  | 'id'
  | 'origin'
  | 'destination'
  | 'via'
  | 'departAt'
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
  path: Path;
}

interface RideRow extends RideColumns, OccupancyRow {
  polyline: string;
}

interface SummaryRow extends OutlineChanges {
  id: null;
  blockedUserIds: string[];
}

interface CandidateRequest {
  user: Row.User;
  now: Date;
  rideIds: string[];
  /** The snapshot from which to read changed outlines, or null to read none. */
  changedSince: string | null;
}

// Joining on false returns one summary row beside the ride rows, which is cheaper than nesting them
// in JSON. Subqueries hide the parameters' values from the planner, which then reuses one plan.
const CANDIDATES_SQL = `
  SELECT * FROM (
    SELECT id, origin, destination, via, polyline, mode, status, preferences,
      to_json(vertex_seconds) AS "vertexSeconds", distance_km AS "distanceKm",
      depart_at AS "departAt", seats_offered AS "seatsOffered",
      price_per_seat_inr AS "pricePerSeatInr", reuse_seats AS "reuseSeats",
      verified_riders_only AS "verifiedRidersOnly", occupancy.*
    FROM rides, LATERAL (${OCCUPANCY_SQL}) occupancy
    WHERE id = ANY((SELECT $3::uuid[])::uuid[])
  ) ride
  FULL JOIN (
    SELECT *, ${BLOCKED_USER_IDS_SQL} AS "blockedUserIds" FROM (${buildChangesSql('$4')}) changes
  ) summary ON false`;

/** Reads everything that can change, from one snapshot and in one round trip. */
export async function loadCandidateRides(
  { pool }: Context,
  { user, now, rideIds, changedSince }: CandidateRequest,
): Promise<{ rides: CandidateRide[]; rider: JoiningRider; changes: OutlineChanges }> {
  const { rows } = await pool.query<RideRow | SummaryRow>({
    name: 'load-candidate-rides',
    text: CANDIDATES_SQL,
    values: [user.id, now, rideIds, changedSince],
  });
  const summary = rows.find((row) => row.id === null)!;
  return {
    rides: rows.filter((row) => row.id !== null).map(toCandidateRide),
    rider: { ...user, blockedUserIds: new Set(summary.blockedUserIds) },
    changes: summary,
  };
}

function toCandidateRide(row: RideRow): CandidateRide {
  const { driver, claims, carProgressKm } = toOccupancy(row);
  return {
    id: row.id,
    origin: row.origin,
    destination: row.destination,
    via: row.via,
    path: decodePath(row.polyline),
    vertexSeconds: row.vertexSeconds,
    distanceKm: row.distanceKm,
    departAt: row.departAt,
    seatsOffered: row.seatsOffered,
    pricePerSeatInr: row.pricePerSeatInr,
    mode: row.mode,
    status: row.status,
    preferences: row.preferences,
    reuseSeats: row.reuseSeats,
    verifiedRidersOnly: row.verifiedRidersOnly,
    driver,
    claims,
    carProgressKm,
  };
}
