import { AUTO_CANCEL_DELAY_MS, OVERDUE_DELAY_MS } from '@ekraah/core/lifecycle';
import { addMilliseconds } from '@ekraah/core/time';
import {
  backdateTransaction,
  runTransaction,
  type Context,
  type Transaction,
} from '../../lib/context';
import type { Row } from '../../lib/database';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { lockRideSeats } from '../bookings';
import { createNotices, type NewNotice } from '../notices';
import { lockUser } from '../users';
import { cancelLockedRide } from './cancel-ride';

type RideIdentity = Pick<Row.Ride, 'id' | 'driverId'>;

export async function cancelUnstartedRides(context: Context): Promise<number> {
  const latestDepartAt = addMilliseconds(context.clock.now(), -AUTO_CANCEL_DELAY_MS);
  const dueRides = await context.db.ride.findMany({
    where: { status: 'scheduled', departAt: { lte: latestDepartAt } },
    select: { id: true, driverId: true },
    orderBy: { departAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  if (dueRides.length === 0) return 0;

  const cancelledIds = await runTransaction(context, (transaction) =>
    cancelEmptyRides(transaction, dueRides, latestDepartAt),
  );
  for (const ride of dueRides.filter(({ id }) => !cancelledIds.has(id))) {
    await runTransaction(context, (transaction) =>
      cancelUnstartedRide(transaction, ride, latestDepartAt),
    );
  }
  return dueRides.length;
}

/** Opens one review case for each ride that is still running long after its arrival time. */
export async function reportOverdueRides({ db, clock }: Context): Promise<number> {
  const openedAt = clock.now();
  const latestArriveAt = addMilliseconds(openedAt, -OVERDUE_DELAY_MS);
  const rides = await db.ride.findMany({
    where: {
      status: 'started',
      arriveAt: { lte: latestArriveAt },
      // Implied by `arriveAt`, but only this column bounds the index scan.
      departAt: { lte: latestArriveAt },
      reviewCases: { none: { kind: 'overdue_ride' } },
    },
    select: { id: true, driverId: true },
    orderBy: { departAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  if (rides.length === 0) return 0;

  await db.reviewCase.createMany({
    data: rides.map(({ id, driverId }) => ({
      kind: 'overdue_ride',
      userId: driverId,
      rideId: id,
      openedAt,
    })),
  });
  return rides.length;
}

/** Most unstarted rides never had a seat locked, so one statement cancels them. Returns their ids. */
async function cancelEmptyRides(
  transaction: Transaction,
  dueRides: RideIdentity[],
  latestDepartAt: Date,
): Promise<Set<string>> {
  const { db, clock } = transaction;
  const lockedRides = await db.$queryRaw<{ id: string }[]>`
    SELECT id FROM rides WHERE id = ANY(${dueRides.map(({ id }) => id)}::uuid[])
    FOR NO KEY UPDATE SKIP LOCKED`;
  const cancelledRides = await db.ride.updateManyAndReturn({
    where: {
      id: { in: lockedRides.map(({ id }) => id) },
      status: 'scheduled',
      departAt: { lte: latestDepartAt },
      seatLocks: { none: {} },
    },
    data: { status: 'cancelled', endedAt: clock.now() },
    select: { id: true, driverId: true },
  });
  await createNotices(transaction, cancelledRides.map(toAutoCancelNotice));
  return new Set(cancelledRides.map(({ id }) => id));
}

async function cancelUnstartedRide(
  transaction: Transaction,
  { id, driverId }: RideIdentity,
  latestDepartAt: Date,
): Promise<void> {
  await lockUser(transaction, driverId);
  const ride = await lockRideSeats(transaction, id);
  if (ride.status !== 'scheduled' || ride.departAt > latestDepartAt) return;
  const deadline = addMilliseconds(ride.departAt, AUTO_CANCEL_DELAY_MS);
  const backdatedTransaction = backdateTransaction(transaction, deadline);
  await cancelLockedRide(backdatedTransaction, ride);
  await createNotices(backdatedTransaction, [toAutoCancelNotice(ride)]);
}

function toAutoCancelNotice({ id, driverId }: RideIdentity): NewNotice {
  return { userId: driverId, kind: 'ride_auto_cancelled', rideId: id };
}
