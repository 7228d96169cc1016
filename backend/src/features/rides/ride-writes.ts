import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { enqueueJobs } from '../../lib/jobs';
import type { RideFields } from './offers';

/** Enqueued with the id of each ride that is published, or whose time or route changes. */
export const RIDE_PUBLISHED_JOB = 'ride-published';

type NewRide = RideFields & Partial<Pick<Row.Ride, 'seriesId' | 'seriesDate'>>;

/** Returns the new rows, earliest first. */
export async function insertRides(
  transaction: Transaction,
  driverId: string,
  newRides: NewRide[],
): Promise<Row.Ride[]> {
  const createdAt = transaction.clock.now();
  const rides = await transaction.db.ride.createManyAndReturn({
    data: newRides.map((ride) => ({ ...ride, driverId, createdAt })),
  });
  await enqueueJobs(
    transaction,
    RIDE_PUBLISHED_JOB,
    rides.map((ride) => ride.id),
  );
  return rides.sort((a, b) => a.departAt.getTime() - b.departAt.getTime());
}

/** The caller must hold the ride's lock, and have checked that nobody holds a seat. */
export async function updateRide(
  transaction: Transaction,
  ride: Row.Ride,
  fields: RideFields & Partial<Pick<Row.Ride, 'editedAt'>>,
): Promise<Row.Ride> {
  if (fields.polyline !== ride.polyline || fields.departAt.getTime() !== ride.departAt.getTime()) {
    await enqueueJobs(transaction, RIDE_PUBLISHED_JOB, [ride.id]);
  }
  return transaction.db.ride.update({
    where: { id: ride.id },
    data: { ...fields, vertexSeconds: { set: fields.vertexSeconds } },
  });
}
