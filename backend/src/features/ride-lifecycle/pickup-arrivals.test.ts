import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats } from '@ekraah/test/bookings';
import { expect, it } from 'vitest';
import { runTransaction } from '../../lib/context';
import { recordPickupArrivals } from './pickup-arrivals';

const backend = await startTestBackend();

function lockBookingRow(db, { id }) {
  return db.$executeRaw`SELECT FROM bookings WHERE id = ${id}::uuid FOR UPDATE NOWAIT`;
}

function listBlockedQueries() {
  return backend.db.$queryRaw`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
}

it.each([
  [0, 1],
  [1, 0],
])(
  'does not deadlock with a transaction that locks bookings %i and %i',
  async (firstIndex, secondIndex) => {
    const { ride, booking } = await createBookedRide(backend);
    const bookings = [booking, await bookSeats(await backend.createUser(), ride, { seatNos: [2] })];

    const { recording } = await runTransaction(backend.context, async ({ db }) => {
      await lockBookingRow(db, bookings[firstIndex]);
      const result = { recording: recordPickupArrivals(backend.context, ride.id, ride.origin) };
      await expect.poll(listBlockedQueries).toHaveLength(1);
      await lockBookingRow(db, bookings[secondIndex]);
      return result;
    });
    await recording;

    const where = { rideId: ride.id, carArrivedAt: { not: null } };
    expect(await backend.db.booking.count({ where })).toBe(2);
  },
);
