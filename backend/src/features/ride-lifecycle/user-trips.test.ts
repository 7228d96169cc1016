import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createStartedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats, getBooking } from '@ekraah/test/bookings';
import { publishRide } from '@ekraah/test/rides';
import { expect, it } from 'vitest';
import { runTransaction } from '../../lib/context';
import { lockUser } from '../users';
import { cancelUserTrips, previewUserTripCancellation } from './user-trips';

const backend = await startTestBackend();

/** A user who rides in an hour and drives one rider in the evening, each for ₹80. */
async function createUserWithTrips() {
  const { driver: user, booking: riderBooking } = await createBookedRide(backend);
  const otherRide = await publishRide(await backend.createDriver(), {
    departAt: '2027-01-10T13:00:00+05:30',
  });
  return { user, riderBooking, ownBooking: await bookSeats(user, otherRide) };
}

it('previews the cost in both roles', async () => {
  const { user } = await createUserWithTrips();

  expect(await previewUserTripCancellation(backend.context, user.id)).toEqual({
    hasTripUnderWay: false,
    rideCount: 1,
    affectedRiderCount: 1,
    strikeCount: 1,
    reversedEarningInr: 0,
    bookingCount: 1,
    refundInr: 40,
    forfeitedInr: 40,
  });
});

it.each(['driver', 'rider'])('reports a trip under way for its %s', async (role) => {
  const scenario = await createStartedRide(backend);

  const preview = await previewUserTripCancellation(backend.context, scenario[role].id);

  expect(preview.hasTripUnderWay).toBe(true);
});

it.each([
  ['user', 40, 1],
  ['support', 80, 0],
])(
  'when cancelled by %s, refunds ₹%i and gives %i strike',
  async (cancelledBy, refundedInr, strikes) => {
    const { user, riderBooking, ownBooking } = await createUserWithTrips();

    await runTransaction(backend.context, async (transaction) => {
      await lockUser(transaction, user.id);
      await cancelUserTrips(transaction, user.id, { cancelledBy });
    });

    expect(await getBooking(user, ownBooking)).toMatchObject({ status: 'cancelled', refundedInr });
    expect(await getBooking(user, riderBooking)).toMatchObject({
      status: 'cancelled',
      refundedInr: 80,
    });
    expect((await user.get('/me')).body.strikes).toBe(strikes);
  },
);
