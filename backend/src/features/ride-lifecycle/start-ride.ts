import type { Ride } from '@ekraah/core/entities';
import { decodePath, type LatLng } from '@ekraah/core/geometry';
import {
  getEarliestStartTime,
  getStartProgressKm,
  getStartWindowState,
} from '@ekraah/core/lifecycle';
import { runTransaction, type Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { lockRideSeats, toRiderNotice } from '../bookings';
import { createNotices } from '../notices';
import { assertRideDriver, toRide } from '../rides';
import { recordPickupArrivals } from './pickup-arrivals';
import { assertRideTransition } from './ride-transitions';

/** `position` counts as the car's first ping. */
export function startRide(
  context: Context,
  driverId: string,
  rideId: string,
  position: LatLng,
): Promise<Ride> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const ride = await lockRideSeats(transaction, rideId);
    assertRideDriver(ride, driverId);
    if (ride.status === 'started') return toRide(ride);
    const status = assertRideTransition(ride, 'start');
    const startedAt = clock.now();
    assertStartWindowOpen(ride, startedAt);

    const progressKm = getStartProgressKm(decodePath(ride.polyline), ride.distanceKm, position);
    await db.carPosition.create({ data: { rideId, ...position, progressKm, at: startedAt } });
    await recordPickupArrivals(transaction, rideId, position);

    const bookings = await db.booking.findMany({ where: { rideId, status: 'confirmed' } });
    await createNotices(
      transaction,
      bookings.map((booking) => toRiderNotice(booking, 'ride_started')),
    );
    return toRide(await db.ride.update({ where: { id: rideId }, data: { status, startedAt } }));
  });
}

function assertStartWindowOpen({ id, departAt }: Row.Ride, now: Date): void {
  const windowState = getStartWindowState(departAt, now);
  if (windowState === 'too_early') {
    const earliestTime = getEarliestStartTime(departAt).toISOString();
    throw new ApiError('start_too_early', `Ride ${id} cannot start before ${earliestTime}`);
  }
  if (windowState === 'too_late') {
    throw new ApiError('start_too_late', `Ride ${id} is past its auto-cancel deadline`);
  }
}
