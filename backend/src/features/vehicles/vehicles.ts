import { MAX_VEHICLE_COUNT, type OwnVehicle, type VehicleInput } from '@ekraah/core/entities';
import { isRegistrationOutdated } from '@ekraah/core/verification';
import {
  runTransaction,
  type Context,
  type DataContext,
  type Transaction,
} from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, createFieldError, requireFound } from '../../lib/errors';
import { lockUser } from '../users';
import { refreshVerification, reopenDocuments } from '../verification';
import { toOwnVehicle } from './serializers';
import { assertPlateUnlocked, assertVehicleUnused } from './vehicle-usage';

export async function listVehicles({ db }: DataContext, ownerId: string): Promise<OwnVehicle[]> {
  const vehicles = await db.vehicle.findMany({
    where: { ownerId, removedAt: null },
    orderBy: { id: 'asc' },
  });
  return vehicles.map(toOwnVehicle);
}

export function addVehicle(
  context: Context,
  ownerId: string,
  input: VehicleInput,
): Promise<OwnVehicle> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, ownerId);
    const vehicles = await listVehicles(transaction, ownerId);
    assertPlateUnique(vehicles, input.plate);
    if (vehicles.length >= MAX_VEHICLE_COUNT) {
      throw new ApiError(
        'vehicle_limit_reached',
        `A user has at most ${MAX_VEHICLE_COUNT} vehicles`,
      );
    }
    const data = { ...input, ownerId, createdAt: transaction.clock.now() };
    return toOwnVehicle(await transaction.db.vehicle.create({ data }));
  });
}

export function updateVehicle(
  context: Context,
  ownerId: string,
  vehicleId: string,
  changes: Partial<VehicleInput>,
): Promise<OwnVehicle> {
  return runTransaction(context, async (transaction) => {
    const vehicle = await lockOwnVehicle(transaction, ownerId, vehicleId);
    if (vehicle.removedAt) throw new ApiError('not_found', `Vehicle ${vehicleId} was removed`);

    if (changes.plate !== undefined && changes.plate !== vehicle.plate) {
      assertPlateUnique(await listVehicles(transaction, ownerId), changes.plate);
      await assertPlateUnlocked(transaction, vehicle);
    }
    if (isRegistrationOutdated(vehicle, changes)) {
      await assertVehicleUnused(transaction, vehicle);
      await reopenDocuments(transaction, ownerId, { vehicleId });
    }
    return toOwnVehicle(
      await transaction.db.vehicle.update({ where: { id: vehicleId }, data: changes }),
    );
  });
}

export function removeVehicle(context: Context, ownerId: string, vehicleId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const vehicle = await lockOwnVehicle(transaction, ownerId, vehicleId);
    if (vehicle.removedAt) return;

    await assertVehicleUnused(transaction, vehicle);
    await db.vehicle.update({ where: { id: vehicleId }, data: { removedAt: clock.now() } });
    await db.verificationDocument.deleteMany({ where: { vehicleId } });
    await refreshVerification(transaction, ownerId);
  });
}

/** The owner's lock guards their vehicles, since publishing a ride takes the same lock. */
async function lockOwnVehicle(
  transaction: Transaction,
  ownerId: string,
  id: string,
): Promise<Row.Vehicle> {
  await lockUser(transaction, ownerId);
  const vehicle = requireFound(
    await transaction.db.vehicle.findUnique({ where: { id } }),
    `Vehicle ${id}`,
  );
  if (vehicle.ownerId !== ownerId) {
    throw new ApiError('forbidden', `The caller does not own vehicle ${id}`);
  }
  return vehicle;
}

/** A plate is unique only for one owner, because a family may share a car. */
function assertPlateUnique(vehicles: OwnVehicle[], plate: string): void {
  if (vehicles.some((vehicle) => vehicle.plate === plate)) {
    throw createFieldError('plate', 'duplicate_plate');
  }
}
