import { runTransaction, type Context, type Transaction } from '../../lib/context';
import { ApiError } from '../../lib/errors';
import { lockRideSeats, requireOwnSeatLock } from '../bookings';

export async function releaseSeatLock(
  context: Context,
  riderId: string,
  lockId: string,
): Promise<void> {
  const { rideId } = await requireOwnSeatLock(context, riderId, lockId);

  await runTransaction(context, async (transaction) => {
    await lockRideSeats(transaction, rideId);
    const { status } = await transaction.db.seatLock.findUniqueOrThrow({ where: { id: lockId } });
    if (status === 'spent') {
      throw new ApiError('seat_lock_spent', `Seat lock ${lockId} already has a booking`);
    }
    await releaseActiveLocks(transaction, { id: lockId });
  });
}

/** The rides on which a rider holds an unspent seat lock: one at most. */
export async function listLockedRideIds({ db }: Transaction, riderId: string): Promise<string[]> {
  const seatLocks = await db.seatLock.findMany({
    where: { riderId, status: 'active' },
    select: { rideId: true },
  });
  return seatLocks.map((seatLock) => seatLock.rideId);
}

/** Frees the seats of the unspent locks that match `filter`. The caller must hold their rides' locks. */
export async function releaseActiveLocks(
  { db }: Transaction,
  filter: { id: string } | { riderId: string } | { rideId: { in: string[] } },
): Promise<void> {
  const seatLocks = await db.seatLock.updateManyAndReturn({
    where: { ...filter, status: 'active' },
    data: { status: 'released' },
    select: { id: true },
  });
  if (seatLocks.length === 0) return;
  await db.seatClaim.deleteMany({ where: { lockId: { in: seatLocks.map(({ id }) => id) } } });
}
