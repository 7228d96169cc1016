import type { Pool } from 'pg';
import type { BucketRange } from './bucket-ranges';
import { encodeOutline, type OutlineSource } from './outline-encoding';

/** With more changes than this, reloading the buckets in use costs less than applying them. */
export const MAX_CHANGE_COUNT = 1000;

interface OutlineChange {
  durationClass: number;
  source: OutlineSource;
}

export interface OutlineChanges {
  /** The snapshot from which the changes were read. */
  snapshot: string;
  changedRides: OutlineChange[];
}

/** An `OutlineSource` as JSON, for the current row of `outlines`. */
export const OUTLINE_SOURCE_SQL = `(
  SELECT to_json(source) FROM (
    SELECT id, polyline, preferences, vertex_seconds AS "vertexSeconds",
      distance_km AS "distanceKm", rides.depart_at AS "departAt", seats_offered AS "seatsOffered",
      (SELECT json_build_object('gender', gender, 'ratingAvg', rating_avg, 'ratingCount', rating_count)
        FROM users WHERE id = rides.driver_id) AS driver
    FROM rides WHERE id = outlines.ride_id
  ) source
)`;

/**
 * Selects `OutlineChanges`: the rows written by transactions that a snapshot could not see, because
 * they were in progress or began later. A sequence would skip those that commit out of order.
 */
export function buildChangesSql(snapshotParameter: string): string {
  // The subquery hides the parameter's value from the planner, which then reuses one generic plan.
  const snapshot = `(SELECT ${snapshotParameter}::pg_snapshot)`;
  return `
    SELECT pg_current_snapshot() AS snapshot, coalesce(json_agg(json_build_object(
      'durationClass', duration_class, 'source', ${OUTLINE_SOURCE_SQL}
    )), '[]') AS "changedRides"
    FROM (
      SELECT changed.* FROM (
        SELECT xid AS first_xid, xid AS last_xid FROM pg_snapshot_xip(${snapshot}) xid
        UNION ALL
        SELECT pg_snapshot_xmax(${snapshot}), pg_snapshot_xmax(pg_current_snapshot())
      ) unseen, LATERAL (
        SELECT ride_id, duration_class FROM ride_outlines
        WHERE changed_xid BETWEEN first_xid AND last_xid
        ORDER BY changed_xid LIMIT ${MAX_CHANGE_COUNT + 1}
      ) changed
      LIMIT ${MAX_CHANGE_COUNT + 1}
    ) outlines`;
}

const BUCKETS_SQL = `
  SELECT bucket.*
  FROM unnest($1::int[], $2::timestamptz[], $3::timestamptz[])
    WITH ORDINALITY AS range (duration_class, start_at, end_at, position),
  LATERAL (
    SELECT coalesce(string_agg(outline, ''), '') AS stored,
      json_agg(${OUTLINE_SOURCE_SQL}) FILTER (WHERE outline IS NULL) AS sources
    FROM ride_outlines outlines
    WHERE duration_class = range.duration_class AND depart_at >= start_at AND depart_at < end_at
  ) bucket
  ORDER BY position`;

/** The packed outlines of each range. Those that the sweep has yet to store are encoded here. */
export async function loadBucketOutlines(pool: Pool, ranges: BucketRange[]): Promise<Buffer[]> {
  const { rows } = await pool.query<{ stored: Buffer; sources: OutlineSource[] | null }>(
    BUCKETS_SQL,
    [
      ranges.map((range) => range.durationClass),
      ranges.map((range) => new Date(range.startMs)),
      ranges.map((range) => new Date(range.endMs)),
    ],
  );
  return rows.map(({ stored, sources }) =>
    sources ? Buffer.concat([stored, ...sources.map((source) => encodeOutline(source))]) : stored,
  );
}

export async function readCurrentSnapshot(pool: Pool): Promise<string> {
  const { rows } = await pool.query<{ snapshot: string }>(
    'SELECT pg_current_snapshot() AS snapshot',
  );
  return rows[0]!.snapshot;
}
