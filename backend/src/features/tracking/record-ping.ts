import { trackingEvents, type Ping } from '@ekraah/core/api/tracking';
import { isCarAtPickup } from '@ekraah/core/bookings';
import { advanceTrack } from '@ekraah/core/tracking';
import type { Context } from '../../lib/context';
import { recordPickupArrivals } from '../ride-lifecycle';
import { assertRideDriver } from '../rides';
import { toCarPosition } from './serializers';
import { writeTrack } from './track-store';
import { getTrackedRideCache, loadTrackedRide } from './tracked-rides';

export async function recordPing(context: Context, driverId: string, ping: Ping): Promise<void> {
  const { rideId, lat, lng, measuredAt, accuracyMetres } = ping;
  const cache = getTrackedRideCache(context);
  const ride = cache.get(rideId) ?? (await loadTrackedRide(context, driverId, rideId));
  assertRideDriver(ride, driverId);

  const timeMs = measuredAt === undefined ? undefined : Date.parse(measuredAt);
  const track = advanceTrack(ride.route, ride.track, { lat, lng, timeMs, accuracyMetres });
  const isAccepted = track.car !== ride.track.car;
  const now = context.clock.now();
  const at = isAccepted ? now : ride.at;

  const updatedRide = { ...ride, track, at, revision: ride.revision + 1 };
  const riders = await writeTrack(context, updatedRide, { isAccepted });
  if (!riders) {
    // Another ping or the ride's end has been stored since, so this ping is judged again.
    cache.delete(rideId);
    return recordPing(context, driverId, ping);
  }
  cache.set(rideId, updatedRide);

  const riderIds = riders.map(({ id }) => id);
  const reachedRiderIds = riders
    .filter(
      ({ unreachedPickup: pickup }) => isAccepted && pickup && isCarAtPickup(track.car, pickup),
    )
    .map(({ id }) => id);
  if (reachedRiderIds.length > 0) {
    await recordPickupArrivals(context, rideId, track.car);
    const userIds = [driverId, ...reachedRiderIds];
    context.realtime.emitToUsers(userIds, trackingEvents.boardingChanged, { rideId });
  }

  context.realtime.emitInBatch([driverId, ...riderIds], trackingEvents.pingReceived, {
    rideId,
    lat,
    lng,
    at: now.toISOString(),
    car: toCarPosition({ ...track.car, at }),
  });
}
