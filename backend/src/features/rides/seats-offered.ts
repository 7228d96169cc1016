import type { Ride } from '@ekraah/core/entities';
import { getPassengerSeatCount } from '@ekraah/core/rides';
import { runTransaction, type Context } from '../../lib/context';
import { ApiError, createFieldError } from '../../lib/errors';
import { lockUser } from '../users';
import { assertRideDriver, lockRide } from './access';
import { requireDrivableVehicle } from './driver-eligibility';
import { assertRideScheduled } from './held-rides';
import { toRide } from './serializers';

export function setSeatsOffered(
  context: Context,
  driverId: string,
  rideId: string,
  seatsOffered: number,
): Promise<Ride> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const driver = await lockUser(transaction, driverId);
    const ride = await lockRide(transaction, rideId);
    assertRideDriver(ride, driverId);
    const vehicle = await requireDrivableVehicle(transaction, driver, ride.vehicleId);
    if (seatsOffered > getPassengerSeatCount(vehicle.seatCount)) {
      throw createFieldError('seatsOffered', 'above_vehicle_seats');
    }

    assertRideScheduled(ride);
    const claim = await db.seatClaim.findFirst({
      where: {
        rideId,
        seatNo: { gt: seatsOffered },
        OR: [{ expiresAt: null }, { expiresAt: { gt: clock.now() } }],
      },
    });
    if (claim) throw new ApiError('seat_in_use', `Seat ${claim.seatNo} of ride ${rideId} is held`);
    return toRide(
      await db.ride.update({
        where: { id: rideId },
        data: { seatsOffered, editedAt: clock.now() },
      }),
    );
  });
}
