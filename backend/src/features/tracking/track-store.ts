import type { LatLng } from '@ekraah/core/geometry';
import { TRACKING_BOOKING_STATUSES } from '@ekraah/core/tracking';
import pLimit from 'p-limit';
import { defineServerState, type Context } from '../../lib/context';
import type { TrackedRide } from './tracked-rides';

// Under overload pings wait here, which leaves connections free for chat, SOS and bookings.
const MAX_POOL_SHARE = 2 / 3;
const getWriteQueue = defineServerState(({ config }) =>
  pLimit(Math.floor(config.databasePoolSize * MAX_POOL_SHARE)),
);

// Every started ride runs this statement every five seconds, so it is prepared. Its commit does not
// wait for the disk, since the next ping replaces one that a crash of PostgreSQL loses.
const WRITE_TRACK_STATEMENT = {
  name: 'write-track',
  text: `
    WITH car AS (
      UPDATE car_positions
      SET lat = $3, lng = $4, progress_km = $5, at = $6, measured_at = $7, accuracy_metres = $8,
        outlier = $9, revision = $2
      WHERE ride_id = $1 AND revision = $2 - 1
      RETURNING ride_id, revision, lat, lng, at
    ), ping AS (
      INSERT INTO location_pings (ride_id, revision, lat, lng, at) SELECT * FROM car WHERE $10
    )
    SELECT to_json(ARRAY(
      SELECT json_build_object(
        'id', rider_id,
        'unreachedPickup', CASE WHEN status = 'confirmed' AND car_arrived_at IS NULL THEN pickup END)
      FROM bookings WHERE ride_id = $1 AND status = ANY($11)
    )) AS riders, set_config('synchronous_commit', 'off', true)
    FROM car`,
};

interface TrackingRider {
  id: string;
  unreachedPickup: LatLng | null;
}

/**
 * Stores `ride` if its revision follows the stored one, and returns the riders who may see the
 * position. Otherwise it returns undefined.
 */
export async function writeTrack(
  context: Context,
  { id, revision, at, track: { car, outlier } }: TrackedRide,
  { isAccepted }: { isAccepted: boolean },
): Promise<TrackingRider[] | undefined> {
  const statement = {
    ...WRITE_TRACK_STATEMENT,
    values: [
      id,
      revision,
      car.lat,
      car.lng,
      car.progressKm,
      at,
      car.timeMs === undefined ? null : new Date(car.timeMs),
      car.accuracyMetres,
      outlier,
      isAccepted,
      TRACKING_BOOKING_STATUSES,
    ],
  };
  const { rows } = await getWriteQueue(context)(() =>
    context.pool.query<{ riders: TrackingRider[] }>(statement),
  );
  return rows[0]?.riders;
}
