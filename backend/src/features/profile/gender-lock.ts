import { ACTIVE_RIDE_STATUSES, LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import type { Transaction } from '../../lib/context';
import { ApiError } from '../../lib/errors';

const SAME_GENDER_FILTER = { preferences: { path: ['sameGenderOnly'], equals: true } };

/** Refuses a change of gender while someone may be relying on the current one. */
export async function assertGenderUnlocked(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  if (
    (await isHoldingSeat(transaction, userId)) ||
    (await hasGenderBoundRide(transaction, userId))
  ) {
    throw new ApiError(
      'gender_locked',
      'gender cannot change while a seat is held or a same-gender ride is offered',
    );
  }
}

async function isHoldingSeat({ db, clock }: Transaction, riderId: string): Promise<boolean> {
  const bookingCount = await db.booking.count({
    where: { riderId, status: { in: LIVE_BOOKING_STATUSES } },
  });
  const lockCount = await db.seatLock.count({
    where: { riderId, status: 'active', expiresAt: { gt: clock.now() } },
  });
  return bookingCount + lockCount > 0;
}

async function hasGenderBoundRide({ db, clock }: Transaction, driverId: string): Promise<boolean> {
  const activeClaim = { OR: [{ expiresAt: null }, { expiresAt: { gt: clock.now() } }] };
  const rideCount = await db.ride.count({
    where: {
      driverId,
      status: { in: ACTIVE_RIDE_STATUSES },
      OR: [SAME_GENDER_FILTER, { seatClaims: { some: activeClaim } }],
    },
  });
  const seriesCount = await db.rideSeries.count({
    where: { driverId, nextTopUpAt: { not: null }, ...SAME_GENDER_FILTER },
  });
  return rideCount + seriesCount > 0;
}
