import type { Context } from '../../../lib/context';
import { SWEEP_BATCH_SIZE } from '../../../lib/sweep';
import { encodeOutline, type OutlineSource } from './outline-encoding';
import { OUTLINE_SOURCE_SQL } from './outline-queries';

const MISSING_OUTLINES_SQL = `
  SELECT changed_xid AS "changedXid", ${OUTLINE_SOURCE_SQL} AS source
  FROM ride_outlines outlines WHERE needs_encoding ORDER BY depart_at LIMIT ${SWEEP_BATCH_SIZE}`;

// A ride that was edited since it was read, or is being edited, is left for the next sweep.
const STORE_OUTLINES_SQL = `
  UPDATE ride_outlines SET outline = unchanged.outline, needs_encoding = false
  FROM (
    SELECT ride_id, encoded.outline
    FROM unnest($1::uuid[], $2::xid8[], $3::bytea[]) AS encoded (ride_id, changed_xid, outline)
    JOIN ride_outlines USING (ride_id, changed_xid)
    FOR UPDATE OF ride_outlines SKIP LOCKED
  ) unchanged
  WHERE ride_outlines.ride_id = unchanged.ride_id`;

/** Stores the outlines of new and edited rides, so that loading a bucket need not encode them. */
export async function storeMissingOutlines({ pool }: Context): Promise<number> {
  const { rows } = await pool.query<{ changedXid: string; source: OutlineSource }>(
    MISSING_OUTLINES_SQL,
  );
  if (rows.length === 0) return 0;
  const { rowCount } = await pool.query(STORE_OUTLINES_SQL, [
    rows.map((row) => row.source.id),
    rows.map((row) => row.changedXid),
    rows.map((row) => encodeOutline(row.source)),
  ]);
  return rowCount ?? 0;
}
