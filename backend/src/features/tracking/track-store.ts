import type { RideStatus } from '@ekraah/core/entities';
import type { LatLng } from '@ekraah/core/geometry';
import { TRACKING_BOOKING_STATUSES, type Track } from '@ekraah/core/tracking';
import type { Context } from '../../lib/context';

// Every started ride runs both statements every five seconds, so they are prepared.

const READ_TRACK_STATEMENT = {
  name: 'read-track',
  text: `
    SELECT rides.id, rides.driver_id AS "driverId", rides.status, car.at, car.revision,
      json_build_object(
        'car', json_strip_nulls(json_build_object(
          'lat', car.lat, 'lng', car.lng, 'progressKm', car.progress_km,
          'timeMs', extract(epoch FROM car.measured_at) * 1000,
          'accuracyMetres', car.accuracy_metres)),
        'outlier', car.outlier) AS track,
      ARRAY(
        SELECT json_build_object('riderId', rider_id, 'pickup', pickup) FROM bookings
        WHERE ride_id = rides.id AND status = 'confirmed' AND car_arrived_at IS NULL
      ) AS "unreachedPickups"
    FROM rides LEFT JOIN car_positions car ON car.ride_id = rides.id
    WHERE rides.id = $1`,
};

const WRITE_TRACK_STATEMENT = {
  name: 'write-track',
  text: `
    WITH car AS (
      UPDATE car_positions
      SET lat = $3, lng = $4, progress_km = $5, at = $6, measured_at = $7, accuracy_metres = $8,
        outlier = $9, revision = revision + 1
      WHERE ride_id = $1 AND revision = $2
      RETURNING ride_id, revision, lat, lng, at
    ), ping AS (
      INSERT INTO location_pings (ride_id, revision, lat, lng, at) SELECT * FROM car WHERE $10
    )
    SELECT ARRAY(
      SELECT rider_id FROM bookings WHERE ride_id = $1 AND status = ANY($11)
    ) AS "riderIds"
    FROM car`,
};

/** `track` and `at` are meaningful only when `revision` is not null. */
interface TrackedRide {
  id: string;
  driverId: string;
  status: RideStatus;
  track: Track;
  at: Date;
  revision: number | null;
  unreachedPickups: { riderId: string; pickup: LatLng }[];
}

export async function readTrack(
  { pool }: Context,
  rideId: string,
): Promise<TrackedRide | undefined> {
  const { rows } = await pool.query<TrackedRide>({ ...READ_TRACK_STATEMENT, values: [rideId] });
  return rows[0];
}

/** Returns the riders who may see the position, or undefined if `ride.revision` is out of date. */
export async function writeTrack(
  { pool }: Context,
  ride: TrackedRide,
  { car, outlier }: Track,
  { at, isAccepted }: { at: Date; isAccepted: boolean },
): Promise<string[] | undefined> {
  const { rows } = await pool.query<{ riderIds: string[] }>({
    ...WRITE_TRACK_STATEMENT,
    values: [
      ride.id,
      ride.revision,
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
  });
  return rows[0]?.riderIds;
}
