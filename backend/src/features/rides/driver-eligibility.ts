import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, requireFound } from '../../lib/errors';
import { assertCanTravel } from '../users';

/** Refuses anyone but a verified driver who owns the approved vehicle, and returns that vehicle. */
export async function requireDrivableVehicle(
  { db }: DataContext,
  driver: Row.User,
  vehicleId: string,
): Promise<Row.Vehicle> {
  assertCanTravel(driver);
  if (!driver.isDriver) {
    throw new ApiError('driver_not_verified', 'The caller is not a verified driver');
  }
  const vehicle = requireFound(
    await db.vehicle.findUnique({ where: { id: vehicleId, removedAt: null } }),
    `Vehicle ${vehicleId}`,
  );
  if (vehicle.ownerId !== driver.id) {
    throw new ApiError('forbidden', `The caller does not own vehicle ${vehicleId}`);
  }
  if (vehicle.verification !== 'approved') {
    throw new ApiError('vehicle_not_approved', `Vehicle ${vehicleId} has no approved registration`);
  }
  return vehicle;
}
