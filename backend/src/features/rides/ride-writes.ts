import { updateRows } from '../../lib/batch-update';
import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { enqueueJobs } from '../../lib/jobs';
import type { RideFields } from './offers';

/** Enqueued with the id of each ride that is published, or whose time or route changes. */
export const RIDE_PUBLISHED_JOB = 'ride-published';

type NewRide = RideFields &
  Pick<Row.Ride, 'driverId'> &
  Partial<Pick<Row.Ride, 'seriesId' | 'seriesDate'>>;

interface RideEdit {
  ride: Row.Ride;
  fields: RideFields & Partial<Pick<Row.Ride, 'editedAt'>>;
}

/** Returns the new rows, earliest first. */
export async function insertRides(
  transaction: Transaction,
  newRides: NewRide[],
): Promise<Row.Ride[]> {
  const createdAt = transaction.clock.now();
  const rides = await transaction.db.ride.createManyAndReturn({
    // Without `set`, Prisma compiles each vertex into the query, in memory that it never releases.
    data: newRides.map((ride) => ({
      ...ride,
      vertexSeconds: { set: ride.vertexSeconds },
      createdAt,
    })),
  });
  await enqueueJobs(
    transaction,
    RIDE_PUBLISHED_JOB,
    rides.map((ride) => ride.id),
  );
  return rides.sort((a, b) => a.departAt.getTime() - b.departAt.getTime());
}

/** The caller must hold the rides' locks, and have checked that nobody holds a seat. */
export async function updateRides(
  transaction: Transaction,
  edits: RideEdit[],
): Promise<Row.Ride[]> {
  await enqueueJobs(
    transaction,
    RIDE_PUBLISHED_JOB,
    edits.filter(changesTimeOrRoute).map(({ ride }) => ride.id),
  );
  return updateRows(
    transaction,
    'rides',
    edits.map(({ ride, fields }) => ({ row: ride, changes: fields })),
  );
}

function changesTimeOrRoute({ ride, fields }: RideEdit): boolean {
  return fields.polyline !== ride.polyline || fields.departAt.getTime() !== ride.departAt.getTime();
}
