import { getSettlement, type Settlement, type SettlementReason } from '@ekraah/core/bookings';
import { getOnlyItem } from '../../lib/collections';
import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { requestReconciliation } from './reconciliation-queue';
import { addUnpaidEarnings } from './unpaid-earnings';

// Every function in this file requires the lock of the booking's ride.

interface SettlementRequest {
  ride: Row.Ride;
  booking: Row.Booking;
  reason: SettlementReason;
  /** The time of the ledger entries. Defaults to now. */
  at?: Date;
}

type BookingSettlement = SettlementRequest & Settlement;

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

/**
 * Splits each booking's payment between rider and driver, and returns each request with the money
 * that it moved. Repeating it moves none.
 */
export async function settleBookings(
  transaction: Transaction,
  requests: SettlementRequest[],
): Promise<BookingSettlement[]> {
  const settlements = requests.map((request) => ({
    ...request,
    ...getSettlement(request.booking, request.reason),
  }));
  await recordSettlements(
    transaction,
    settlements.filter(({ refundInr, earningInr }) => refundInr !== 0 || earningInr !== 0),
  );
  await addUnpaidEarnings(
    transaction,
    settlements.filter(({ earningInr }) => earningInr !== 0),
  );
  await requestRefunds(
    transaction,
    settlements.filter(({ refundInr }) => refundInr !== 0).map(({ booking }) => booking.id),
  );
  return settlements;
}

export async function settleBooking(
  transaction: Transaction,
  { ride, booking }: Pick<SettlementRequest, 'ride' | 'booking'>,
  reason: SettlementReason,
): Promise<Settlement> {
  return getOnlyItem(await settleBookings(transaction, [{ ride, booking, reason }]));
}

/** Writes the ledger entries, and adds them to the running totals of their bookings. */
async function recordSettlements(
  { db, clock }: Transaction,
  settlements: BookingSettlement[],
): Promise<void> {
  if (settlements.length === 0) return;
  const entries = settlements.flatMap(
    ({ booking, reason, refundInr, earningInr, at = clock.now() }) => {
      const entry = { reason, bookingId: booking.id, at };
      return [
        { ...entry, kind: 'refund' as const, userId: booking.riderId, amountInr: refundInr },
        { ...entry, kind: 'earning' as const, userId: booking.driverId, amountInr: earningInr },
      ];
    },
  );
  await db.ledgerEntry.createMany({ data: entries.filter(({ amountInr }) => amountInr !== 0) });
  await db.$executeRaw`
    UPDATE bookings
    SET refunded_inr = refunded_inr + refund_inr, earned_inr = earned_inr + earning_inr
    FROM unnest(
      ${settlements.map(({ booking }) => booking.id)}::uuid[],
      ${settlements.map(({ refundInr }) => refundInr)}::integer[],
      ${settlements.map(({ earningInr }) => earningInr)}::integer[]
    ) AS settlements (booking_id, refund_inr, earning_inr)
    WHERE id = booking_id`;
}

async function requestRefunds(transaction: Transaction, bookingIds: string[]): Promise<void> {
  if (bookingIds.length === 0) return;
  await transaction.db.payment.updateMany({
    where: { bookingId: { in: bookingIds } },
    data: { status: 'refunded' },
  });
  await requestReconciliation(transaction, bookingIds);
}
