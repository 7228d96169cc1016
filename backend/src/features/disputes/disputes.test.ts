import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ekraah/core/time';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import {
  createBookedRide,
  createCompletedRide,
  createStartedRide,
} from '@ekraah/test/booking-scenarios';
import { listWalletAmounts, postBookingAction } from '@ekraah/test/bookings';
import { listNoticeKinds } from '@ekraah/test/notices';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

function requestDispute({ rider, booking }, body = { reason: 'car_never_came' }) {
  return postBookingAction(rider, booking, 'dispute', body);
}

it("holds the driver's earning past its payout", async () => {
  const trip = await createCompletedRide(backend);
  await requestDispute(trip);
  await backend.advanceClock(15 * DAY_MS);
  expect(await listWalletAmounts(trip.driver)).toEqual([['earning', 80]]);
});

it('tells the driver once when it is sent twice', async () => {
  const trip = await createCompletedRide(backend);
  await Promise.all([requestDispute(trip), requestDispute(trip)]);
  expect(
    (await listNoticeKinds(trip.driver)).filter((kind) => kind === 'dispute_opened'),
  ).toHaveLength(1);
});

it.each([
  [24 * HOUR_MS - 1, 200],
  [24 * HOUR_MS, 409],
])('%d ms after the ride ends, it gives %d', async (elapsedMs, expectedStatus) => {
  const trip = await createCompletedRide(backend);
  await backend.advanceClock(elapsedMs);
  expect((await requestDispute(trip)).status).toBe(expectedStatus);
});

it('is refused before the car is due', async () => {
  const { body } = await requestDispute(await createBookedRide(backend));
  expect(body.error.code).toBe('dispute_too_early');
});

it('is refused for a booking that was refunded in full', async () => {
  const trip = await createBookedRide(backend);
  await postBookingAction(trip.rider, trip.booking, 'cancel');
  expect((await requestDispute(trip)).body.error.code).toBe('nothing_to_dispute');
});

it('covers the half that a rider lost by giving up on the car', async () => {
  const trip = await createStartedRide(backend);
  await backend.advanceClock(20 * MINUTE_MS);
  await postBookingAction(trip.rider, trip.booking, 'cancel');
  expect((await requestDispute(trip)).body).toMatchObject({
    amountInr: 40,
    dispute: { status: 'open' },
  });
});

it('is refused to the driver', async () => {
  const { driver, booking } = await createCompletedRide(backend);
  expect((await requestDispute({ rider: driver, booking })).status).toBe(403);
});

it.each([undefined, '  '])(
  'needs a description for the reason "other", not %j',
  async (description) => {
    const { body } = await requestDispute(await createCompletedRide(backend), {
      reason: 'other',
      description,
    });
    expect(body.error.fields).toEqual({ description: 'required' });
  },
);

it.each([
  ['booking_refunded', 'refunded'],
  ['dismissed', 'dismissed'],
])('shows the outcome %s to the rider as %s, without the note', async (outcome, status) => {
  const trip = await createCompletedRide(backend);
  const { body: opened } = await requestDispute(trip);
  const { id } = await backend.db.reviewCase.findUnique({ where: { bookingId: trip.booking.id } });
  const reviewer = await backend.createReviewer();

  await requireSuccess(
    reviewer.post(`/review/cases/${id}/decision`, { outcome, note: 'Checked the pings' }),
  );

  const { body } = await trip.rider.get(`/bookings/${trip.booking.id}/dispute`);
  expect(body.dispute).toEqual({ ...opened.dispute, status });
});
