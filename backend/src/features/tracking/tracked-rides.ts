import { decodePath } from '@ekraah/core/geometry';
import { MINUTE_MS } from '@ekraah/core/time';
import type { ScaledRoute, Track } from '@ekraah/core/tracking';
import { LRUCache } from 'lru-cache';
import { defineServerState, type Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { requireFound } from '../../lib/errors';
import { assertRideStarted } from '../ride-lifecycle';
import { assertRideDriver, getRide } from '../rides';

const MAX_RIDE_COUNT = 10_000;
const MAX_CACHE_BYTES = 48 * 1024 * 1024;
// A path has three numbers for each vertex, in arrays with spare capacity.
const BYTES_PER_VERTEX = 32;
const IDLE_TTL_MS = 2 * MINUTE_MS;

/** A started ride, with the state of its filter as of `revision`. */
export interface TrackedRide {
  id: string;
  driverId: string;
  route: ScaledRoute;
  track: Track;
  at: Date;
  revision: number;
}

/** An entry may be out of date, which `writeTrack` detects by its revision. */
export const getTrackedRideCache = defineServerState(
  ({ clock }) =>
    new LRUCache<string, TrackedRide>({
      max: MAX_RIDE_COUNT,
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: ({ route }) => route.path.lats.length * BYTES_PER_VERTEX,
      ttl: IDLE_TTL_MS,
      perf: { now: () => clock.now().getTime() },
    }),
);

/** A process is not told when a ride ends or its driver connects to another: the pings just stop. */
export function evictIdleRides(context: Context): Promise<boolean> {
  return Promise.resolve(getTrackedRideCache(context).purgeStale());
}

/** Refuses anyone but the driver, and a ride that is not under way. */
export async function loadTrackedRide(
  context: Context,
  driverId: string,
  rideId: string,
): Promise<TrackedRide> {
  // The revision is read before the status, so that it is out of date if the ride ends in between.
  const row = await context.db.carPosition.findUnique({ where: { rideId } });
  const ride = await getRide(context, rideId);
  assertRideDriver(ride, driverId);
  assertRideStarted(ride);
  const position = requireFound(row, `The car position of ride ${rideId}`);

  return {
    id: rideId,
    driverId,
    route: { path: decodePath(ride.polyline), distanceKm: ride.distanceKm },
    track: toTrack(position),
    at: position.at,
    revision: position.revision,
  };
}

function toTrack(position: Row.CarPosition): Track {
  const { lat, lng, progressKm, measuredAt, accuracyMetres, outlier } = position;
  const timeMs = measuredAt?.getTime();
  return {
    car: { lat, lng, progressKm, timeMs, accuracyMetres: accuracyMetres ?? undefined },
    outlier,
  };
}
