import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats } from '@ekraah/test/bookings';
import { countBlockedQueries } from '@ekraah/test/databases';
import { expect, it } from 'vitest';
import { runTransaction } from '../../lib/context';
import { lockRide } from '../rides';
import { recordPickupArrivals } from './pickup-arrivals';

const backend = await startTestBackend();

function lockBookingRow(db, { id }) {
  return db.$executeRaw`SELECT FROM bookings WHERE id = ${id}::uuid FOR UPDATE NOWAIT`;
}

it.each([
  [0, 1],
  [1, 0],
])(
  'does not deadlock with a transaction that locks the ride, then bookings %i and %i',
  async (firstIndex, secondIndex) => {
    const { ride, booking } = await createBookedRide(backend);
    const bookings = [booking, await bookSeats(await backend.createUser(), ride, { seatNos: [2] })];

    const { recording } = await runTransaction(backend.context, async (transaction) => {
      const { db } = transaction;
      await lockRide(transaction, ride.id);
      await lockBookingRow(db, bookings[firstIndex]);
      const result = { recording: recordPickupArrivals(backend.context, ride.id, ride.origin) };
      await expect.poll(() => countBlockedQueries(backend.db)).toBe(1);
      await lockBookingRow(db, bookings[secondIndex]);
      return result;
    });
    await recording;

    const where = { rideId: ride.id, carArrivedAt: { not: null } };
    expect(await backend.db.booking.count({ where })).toBe(2);
  },
);
