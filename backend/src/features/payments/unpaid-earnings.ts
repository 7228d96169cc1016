import { getRidePayoutTime } from '@ekraah/core/bookings';
import type { Transaction } from '../../lib/context';
import { Prisma, type Row } from '../../lib/database';

// Every function in this file requires the locks of the rides.

/** A negative `earningInr` takes an earning back. */
export async function addUnpaidEarnings(
  { db }: Transaction,
  earnings: { ride: Row.Ride; booking: Row.Booking; earningInr: number }[],
): Promise<void> {
  if (earnings.length === 0) return;
  const rows = earnings.map(({ ride, booking, earningInr }) => {
    const payoutAt = ride.endedAt && getRidePayoutTime(ride.endedAt);
    return Prisma.sql`(${booking.id}::uuid, ${ride.driverId}::uuid, ${earningInr}, ${ride.endedAt}, ${payoutAt})`;
  });
  await db.$executeRaw`
    INSERT INTO unpaid_earnings (booking_id, driver_id, amount_inr, ride_ended_at, payout_at)
    VALUES ${Prisma.join(rows)}
    ON CONFLICT (booking_id)
    DO UPDATE SET amount_inr = unpaid_earnings.amount_inr + excluded.amount_inr`;
  await db.unpaidEarning.deleteMany({
    where: { bookingId: { in: earnings.map(({ booking }) => booking.id) }, amountInr: 0 },
  });
}

/** Assigns the earnings of rides that have just ended to their weekly payouts. */
export async function scheduleRideEarnings(
  { db }: Transaction,
  endings: { ride: Row.Ride; at: Date }[],
): Promise<void> {
  await db.$executeRaw`
    UPDATE unpaid_earnings SET ride_ended_at = endings.ended_at, payout_at = endings.payout_at
    FROM bookings JOIN unnest(
      ${endings.map(({ ride }) => ride.id)}::uuid[],
      ${endings.map(({ at }) => at)}::timestamptz[],
      ${endings.map(({ at }) => getRidePayoutTime(at))}::timestamptz[]
    ) AS endings (ride_id, ended_at, payout_at) USING (ride_id)
    WHERE booking_id = bookings.id`;
}
