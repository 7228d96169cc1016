import { toIndiaTime } from '@ekraah/core/time';
import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';

/** Adds a dropped booking to the totals of its rider and its driver, who must both be locked. */
export async function addToUserTotals(
  transaction: Transaction,
  booking: Row.Booking,
): Promise<void> {
  await addToTotals(transaction, booking.riderId, booking, 1);

  // A ride is one trip for its driver, however many riders it carries.
  const dropCount = await transaction.db.booking.count({
    where: { rideId: booking.rideId, status: 'dropped' },
  });
  await addToTotals(transaction, booking.driverId, booking, dropCount === 1 ? 1 : 0);
}

async function addToTotals(
  { db }: Transaction,
  userId: string,
  { pickupAt, co2SavedKg, fuelSavedLitres }: Row.Booking,
  tripCount: number,
): Promise<void> {
  const month = toIndiaTime(pickupAt).toISODate({ precision: 'month' });
  const increments = {
    tripCount: { increment: tripCount },
    co2SavedKg: { increment: co2SavedKg },
    fuelSavedLitres: { increment: fuelSavedLitres },
  };
  await db.user.update({ where: { id: userId }, data: increments });
  await db.ecoMonth.upsert({
    where: { userId_month: { userId, month } },
    create: { userId, month, tripCount, co2SavedKg, fuelSavedLitres },
    update: increments,
  });
}
