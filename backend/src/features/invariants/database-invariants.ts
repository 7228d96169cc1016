import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import { Prisma, type PrismaClient } from '../../lib/database';
import type { Violation } from './report';

const LIVE_BOOKINGS = Prisma.sql`
  (SELECT * FROM bookings WHERE status = ANY(${LIVE_BOOKING_STATUSES}::booking_status[]))`;

/** A query for the violations of each invariant. Each is one statement, so it sees one snapshot. */
const VIOLATION_QUERIES = {
  'no seat is claimed twice': Prisma.sql`
    SELECT 'ride ' || a.ride_id AS subject
    FROM seat_claims a JOIN seat_claims b USING (ride_id, seat_no)
    WHERE a.lock_id < b.lock_id AND a.from_metres < b.to_metres AND b.from_metres < a.to_metres`,

  'no two live bookings share a seat, or a rider and a ride': Prisma.sql`
    SELECT 'ride ' || rides.id AS subject
    FROM ${LIVE_BOOKINGS} a
    JOIN ${LIVE_BOOKINGS} b ON b.ride_id = a.ride_id AND a.id < b.id
    JOIN rides ON rides.id = a.ride_id
    WHERE a.rider_id = b.rider_id OR (
      a.seat_nos && b.seat_nos
      AND (NOT rides.reuse_seats OR (a.pickup_km < b.drop_km AND b.pickup_km < a.drop_km))
    )`,

  'a live booking claims each of its seats until its deadline': Prisma.sql`
    SELECT 'booking ' || id AS subject
    FROM ${LIVE_BOOKINGS} booking
    WHERE cardinality(seat_nos) <> (
      SELECT count(*) FROM seat_claims
      WHERE lock_id = booking.lock_id
        AND seat_no = ANY(booking.seat_nos)
        AND expires_at IS NOT DISTINCT FROM booking.expires_at
    )`,

  'a claim belongs to an unspent lock, or to a live or dropped booking': Prisma.sql`
    SELECT DISTINCT 'seat lock ' || seat_locks.id AS subject
    FROM seat_claims JOIN seat_locks ON seat_locks.id = seat_claims.lock_id
    WHERE seat_locks.status <> 'active' AND NOT EXISTS (
      SELECT FROM bookings
      WHERE lock_id = seat_locks.id AND status NOT IN ('declined', 'cancelled', 'no_show')
    )`,

  'a rider has at most one unspent lock': Prisma.sql`
    SELECT 'user ' || rider_id AS subject
    FROM seat_locks WHERE status = 'active' GROUP BY rider_id HAVING count(*) > 1`,

  'an ended ride has no live booking': Prisma.sql`
    SELECT 'booking ' || booking.id AS subject
    FROM ${LIVE_BOOKINGS} booking JOIN rides ON rides.id = booking.ride_id
    WHERE rides.status IN ('completed', 'cancelled')`,

  "a booking's totals equal its ledger entries": Prisma.sql`
    SELECT 'booking ' || bookings.id AS subject
    FROM bookings LEFT JOIN ledger_entries entry ON entry.booking_id = bookings.id
    GROUP BY bookings.id
    HAVING paid_inr <> coalesce(sum(entry.amount_inr) FILTER (WHERE kind = 'payment'), 0)
      OR refunded_inr <> coalesce(sum(entry.amount_inr) FILTER (WHERE kind = 'refund'), 0)
      OR earned_inr <> coalesce(sum(entry.amount_inr) FILTER (WHERE kind = 'earning'), 0)`,

  'a confirmed booking is paid in full': Prisma.sql`
    SELECT 'booking ' || id AS subject
    FROM bookings WHERE confirmed_at IS NOT NULL AND paid_inr <> amount_inr`,

  // Only a rider who is waiting or aboard has money held, and nothing is earned from them yet.
  'captured = refunded + earned + still held': Prisma.sql`
    SELECT 'booking ' || id AS subject
    FROM bookings
    WHERE paid_inr <> refunded_inr + earned_inr
      + CASE WHEN status IN ('confirmed', 'picked_up') THEN amount_inr - refunded_inr ELSE 0 END`,

  'a cancelled ride earns only from riders who were dropped': Prisma.sql`
    SELECT 'booking ' || bookings.id AS subject
    FROM bookings JOIN rides ON rides.id = bookings.ride_id
    WHERE rides.status = 'cancelled' AND bookings.status <> 'dropped' AND earned_inr <> 0`,

  "a driver's earnings = payouts + unpaid earnings": Prisma.sql`
    SELECT 'user ' || user_id AS subject
    FROM (
      SELECT user_id, amount_inr FROM ledger_entries WHERE kind = 'earning'
      UNION ALL SELECT user_id, -amount_inr FROM ledger_entries WHERE kind = 'payout'
      UNION ALL SELECT driver_id, -amount_inr FROM unpaid_earnings
    ) amounts
    GROUP BY user_id HAVING sum(amount_inr) <> 0`,

  'an unpaid earning has a payout date exactly when its ride has ended': Prisma.sql`
    SELECT 'booking ' || bookings.id AS subject
    FROM unpaid_earnings
    JOIN bookings ON bookings.id = unpaid_earnings.booking_id
    JOIN rides ON rides.id = bookings.ride_id
    WHERE (payout_at IS NULL) <> (rides.ended_at IS NULL)`,

  'an unpaid earning has the end time of its ride': Prisma.sql`
    SELECT 'booking ' || bookings.id AS subject
    FROM unpaid_earnings
    JOIN bookings ON bookings.id = unpaid_earnings.booking_id
    JOIN rides ON rides.id = bookings.ride_id
    WHERE ride_ended_at IS DISTINCT FROM rides.ended_at`,

  'a payout equals its ledger entry': Prisma.sql`
    SELECT 'payout ' || payouts.id AS subject
    FROM payouts LEFT JOIN ledger_entries entry ON entry.payout_id = payouts.id
    WHERE entry.amount_inr IS DISTINCT FROM payouts.amount_inr`,
};

export async function findDatabaseViolations(db: PrismaClient): Promise<Violation[]> {
  const violations: Violation[] = [];
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    for (const { subject } of await db.$queryRaw<{ subject: string }[]>(query)) {
      violations.push({ invariant, subject });
    }
  }
  return violations;
}
