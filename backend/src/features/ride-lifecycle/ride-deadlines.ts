import { AUTO_CANCEL_DELAY_MS, OVERDUE_DELAY_MS } from '@ekraah/core/lifecycle';
import { addMilliseconds } from '@ekraah/core/time';
import type { Context, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { sweepDueRows } from '../../lib/sweep-due-rows';
import { lockSeatsOfRides } from '../bookings';
import { createNotices } from '../notices';
import { lockUsers } from '../users';
import { cancelLockedRides } from './cancel-ride';

export function cancelUnstartedRides(context: Context): Promise<number> {
  return sweepDueRows(context, cancelUnstartedRides.name, findUnstartedRideIds, autoCancelRides);
}

async function findUnstartedRideIds({ db, clock }: Context, excludedIds: string[]) {
  const latestDepartAt = addMilliseconds(clock.now(), -AUTO_CANCEL_DELAY_MS);
  const rides = await db.ride.findMany({
    where: { status: 'scheduled', departAt: { lte: latestDepartAt }, id: { notIn: excludedIds } },
    select: { id: true },
    orderBy: { departAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  return rides.map(({ id }) => id);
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

async function autoCancelRides(transaction: Transaction, rideIds: string[]): Promise<void> {
  const { db, clock } = transaction;
  const owners = await db.ride.findMany({
    where: { id: { in: rideIds } },
    select: { driverId: true },
  });
  const driverIds = owners.map(({ driverId }) => driverId);
  await lockUsers(transaction, driverIds);
  const lockedRides = await lockSeatsOfRides(transaction, rideIds);
  const dueRides = lockedRides.filter(
    (ride) => ride.status === 'scheduled' && getAutoCancelTime(ride) <= clock.now(),
  );

  await cancelLockedRides(transaction, dueRides, { getEndTime: getAutoCancelTime });
  await createNotices(
    transaction,
    dueRides.map((ride) => ({
      userId: ride.driverId,
      kind: 'ride_auto_cancelled',
      rideId: ride.id,
      at: getAutoCancelTime(ride),
    })),
  );
}

function getAutoCancelTime({ departAt }: Row.Ride): Date {
  return addMilliseconds(departAt, AUTO_CANCEL_DELAY_MS);
}
