import { decodePath } from '@ekraah/core/geometry';
import type { ScaledRoute } from '@ekraah/core/tracking';
import { LRUCache } from 'lru-cache';
import { defineServerState, type Context } from '../../lib/context';

const MAX_ROUTE_COUNT = 10_000;
const MAX_CACHE_BYTES = 48 * 1024 * 1024;

const getRouteCache = defineServerState(
  ({ db }) =>
    new LRUCache<string, ScaledRoute>({
      max: MAX_ROUTE_COUNT,
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: ({ path }) => path.lats.buffer.byteLength,
      // A route that is evicted while it loads must still reach the ping that asked for it.
      ignoreFetchAbort: true,
      async fetchMethod(rideId) {
        const { polyline, distanceKm } = await db.ride.findUniqueOrThrow({
          where: { id: rideId },
          select: { polyline: true, distanceKm: true },
        });
        return { path: decodePath(polyline), distanceKm };
      },
    }),
);

/** The route of a started ride cannot be edited, so a cached one is never stale. */
export function getStartedRoute(context: Context, rideId: string): Promise<ScaledRoute> {
  return getRouteCache(context).forceFetch(rideId);
}
