import {
  getRidePayoutTime,
  getSettlement,
  type Settlement,
  type SettlementReason,
} from '@ekraah/core/bookings';
import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { requestReconciliation } from './reconciliation-queue';

// Every function in this file requires the lock of the booking's ride.

export async function recordCapture(
  { db, clock }: Transaction,
  { id, riderId, amountInr }: Row.Booking,
): Promise<Row.Booking> {
  await db.ledgerEntry.create({
    data: {
      userId: riderId,
      kind: 'payment',
      reason: 'seat_booked',
      amountInr,
      bookingId: id,
      at: clock.now(),
    },
  });
  return db.booking.update({ where: { id }, data: { paidInr: amountInr } });
}

/** Splits a booking's payment between rider and driver. Repeating it moves no money. */
export async function settleBooking(
  transaction: Transaction,
  { ride, booking }: { ride: Row.Ride; booking: Row.Booking },
  reason: SettlementReason,
): Promise<Settlement> {
  const { db, clock } = transaction;
  const settlement = getSettlement(booking, reason);
  const { refundInr, earningInr } = settlement;
  if (refundInr === 0 && earningInr === 0) return settlement;

  const entry = { reason, bookingId: booking.id, at: clock.now() };
  await db.ledgerEntry.createMany({
    data: [
      { ...entry, kind: 'refund' as const, userId: booking.riderId, amountInr: refundInr },
      { ...entry, kind: 'earning' as const, userId: booking.driverId, amountInr: earningInr },
    ].filter(({ amountInr }) => amountInr !== 0),
  });
  await db.booking.update({
    where: { id: booking.id },
    data: { refundedInr: { increment: refundInr }, earnedInr: { increment: earningInr } },
  });
  if (earningInr !== 0) await addUnpaidEarning(transaction, ride, booking.id, earningInr);
  if (refundInr !== 0) {
    await db.payment.update({ where: { bookingId: booking.id }, data: { status: 'refunded' } });
    await requestReconciliation(transaction, booking.id);
  }
  return settlement;
}

/** Assigns the earnings of a ride that has just ended to their weekly payout. */
export async function scheduleRideEarnings(
  { db }: Transaction,
  rideId: string,
  endedAt: Date,
): Promise<void> {
  await db.unpaidEarning.updateMany({
    where: { booking: { rideId } },
    data: { payoutAt: getRidePayoutTime(endedAt) },
  });
}

async function addUnpaidEarning(
  { db }: Transaction,
  { driverId, endedAt }: Row.Ride,
  bookingId: string,
  amountInr: number,
): Promise<void> {
  const earning = await db.unpaidEarning.upsert({
    where: { bookingId },
    create: { bookingId, driverId, amountInr, payoutAt: endedAt && getRidePayoutTime(endedAt) },
    update: { amountInr: { increment: amountInr } },
  });
  if (earning.amountInr === 0) await db.unpaidEarning.delete({ where: { bookingId } });
}
