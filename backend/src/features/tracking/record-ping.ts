import { trackingEvents, type Ping } from '@ekraah/core/api/tracking';
import { isCarAtPickup } from '@ekraah/core/bookings';
import { advanceTrack } from '@ekraah/core/tracking';
import type { Context } from '../../lib/context';
import { requireFound } from '../../lib/errors';
import { assertRideStarted, recordPickupArrivals } from '../ride-lifecycle';
import { assertRideDriver } from '../rides';
import { getStartedRoute } from './route-cache';
import { toCarPosition } from './serializers';
import { readTrack, writeTrack } from './track-store';

export async function recordPing(context: Context, driverId: string, ping: Ping): Promise<void> {
  const { rideId, lat, lng, measuredAt, accuracyMetres } = ping;
  const ride = requireFound(await readTrack(context, rideId), `Ride ${rideId}`);
  assertRideDriver(ride, driverId);
  assertRideStarted(ride);
  requireFound(ride.revision, `The car position of ride ${rideId}`);

  const route = await getStartedRoute(context, rideId);
  const timeMs = measuredAt === undefined ? undefined : Date.parse(measuredAt);
  const track = advanceTrack(route, ride.track, { lat, lng, timeMs, accuracyMetres });
  const isAccepted = track.car !== ride.track.car;
  const now = context.clock.now();
  const at = isAccepted ? now : ride.at;

  const riderIds = await writeTrack(context, ride, track, { at, isAccepted });
  // Another ping or the ride's end was stored since the read, so this ping is judged again.
  if (!riderIds) return recordPing(context, driverId, ping);

  const reachedRiderIds = ride.unreachedPickups
    .filter(({ pickup }) => isAccepted && isCarAtPickup(track.car, pickup))
    .map(({ riderId }) => riderId);
  if (reachedRiderIds.length > 0) {
    await recordPickupArrivals(context, rideId, track.car);
    const userIds = [driverId, ...reachedRiderIds];
    context.realtime.emitToUsers(userIds, trackingEvents.boardingChanged, { rideId });
  }

  context.realtime.emitToUsers([driverId, ...riderIds], trackingEvents.pingReceived, {
    rideId,
    lat,
    lng,
    at: now.toISOString(),
    car: toCarPosition({ ...track.car, at }),
  });
}
