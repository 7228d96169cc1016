import { ACTIVE_RIDE_STATUSES } from '@ekraah/core/entities';
import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, createFieldError } from '../../lib/errors';

/** Refuses a change to a vehicle that riders have been promised, or soon will be. */
export async function assertVehicleUnused(
  { db }: Transaction,
  vehicle: Row.Vehicle,
): Promise<void> {
  const usage = { driverId: vehicle.ownerId, vehicleId: vehicle.id };
  const rideCount = await db.ride.count({
    where: { ...usage, status: { in: ACTIVE_RIDE_STATUSES } },
  });
  const seriesCount = await db.rideSeries.count({
    where: { ...usage, nextTopUpAt: { not: null } },
  });
  if (rideCount + seriesCount > 0) {
    throw new ApiError('vehicle_in_use', `Vehicle ${vehicle.id} has an upcoming ride or series`);
  }
}

/** Past rides read the plate from the vehicle, and an incident or a dispute may depend on it. */
export async function assertPlateUnlocked(
  { db }: Transaction,
  vehicle: Row.Vehicle,
): Promise<void> {
  const ride = await db.ride.findFirst({
    where: { driverId: vehicle.ownerId, vehicleId: vehicle.id },
    select: { id: true },
  });
  if (ride) throw createFieldError('plate', 'plate_locked');
}
