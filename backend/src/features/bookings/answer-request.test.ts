import { HOUR_MS, MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createOfferedRide } from '@ekraah/test/booking-scenarios';
import {
  getBooking,
  getGatewayAmounts,
  listWalletAmounts,
  postBookingAction,
  requestSeatLock,
  waitForBookingStatus,
} from '@ekraah/test/bookings';
import { listNoticeKinds } from '@ekraah/test/notices';
import { expect, it } from 'vitest';

const NOTHING_TAKEN = { heldInr: 0, capturedInr: 0, refundedInr: 0 };

const backend = await startTestBackend({ logLevel: 'error' });

function createRequest() {
  return createBookedRide(backend, { mode: 'approval' });
}

it('authorises a request without capturing it', async () => {
  const { rider, driver, booking } = await createRequest();

  expect(await getGatewayAmounts(backend, booking)).toMatchObject({ heldInr: 80, capturedInr: 0 });
  expect(await listWalletAmounts(rider)).toEqual([]);
  expect(await listNoticeKinds(driver)).toEqual(['request_received']);
});

it('holds the only seat for one of two simultaneous requesters past the end of the lock', async () => {
  const { rider, ride } = await createOfferedRide(backend, { mode: 'approval', seatsOffered: 1 });
  const attempts = await Promise.all(
    [rider, await backend.createUser()].map(async (user) => ({
      user,
      ...(await requestSeatLock(user, ride)),
    })),
  );
  const [winner, loser] = attempts.toSorted((a, b) => a.status - b.status);
  const { body: booking } = await winner.user.post('/bookings', { lockId: winner.body.lockId });
  await waitForBookingStatus(winner.user, booking, 'requested');

  await backend.advanceClock(6 * MINUTE_MS);

  expect(loser.body.error.code).toBe('seat_taken');
  expect((await requestSeatLock(loser.user, ride)).body.error.code).toBe('seat_taken');
});

it('confirms and captures once, however often the driver accepts', async () => {
  const { rider, driver, booking } = await createRequest();

  const responses = await Promise.all(
    [1, 2, 3].map(() => postBookingAction(driver, booking, 'accept')),
  );

  expect(responses.map(({ body }) => body.status)).toEqual(['confirmed', 'confirmed', 'confirmed']);
  expect(await listWalletAmounts(rider)).toEqual([['payment', 80]]);
  expect(await listNoticeKinds(rider)).toEqual(['request_accepted']);
});

it('releases the authorisation of a declined request, and keeps the reason', async () => {
  const { rider, driver, booking } = await createRequest();

  await postBookingAction(driver, booking, 'decline', { reason: ' The car is full ' });

  expect(await getBooking(rider, booking)).toMatchObject({
    status: 'declined',
    declineReason: 'The car is full',
  });
  await expect.poll(() => getGatewayAmounts(backend, booking)).toEqual(NOTHING_TAKEN);
});

it('releases the authorisation of a withdrawn request, and tells the driver', async () => {
  const { rider, driver, booking } = await createRequest();

  await postBookingAction(rider, booking, 'cancel');

  await expect.poll(() => getGatewayAmounts(backend, booking)).toEqual(NOTHING_TAKEN);
  expect(await listNoticeKinds(driver)).toContain('request_withdrawn');
});

it('declines a request that is unanswered for 2 hours, and takes nothing', async () => {
  const { rider, booking } = await createRequest();
  await backend.advanceClock(2 * HOUR_MS - 1);
  expect((await getBooking(rider, booking)).status).toBe('requested');

  await backend.advanceClock(1);

  expect((await getBooking(rider, booking)).status).toBe('declined');
  expect(await getGatewayAmounts(backend, booking)).toEqual(NOTHING_TAKEN);
});

it('sends the SMS of a timeout 5 minutes after the deadline, even if no sweep ran between', async () => {
  const { rider } = await createRequest();

  await backend.advanceClock(2 * HOUR_MS + 5 * MINUTE_MS);

  expect(await backend.listSmsTexts(rider.user.phone)).toEqual([
    expect.stringContaining('did not answer in time'),
  ]);
});

it('sends an unread acceptance by SMS', async () => {
  const { rider, driver, booking } = await createRequest();
  await postBookingAction(driver, booking, 'accept');

  await backend.advanceClock(5 * MINUTE_MS);

  expect(await backend.listSmsTexts(rider.user.phone)).toEqual([
    expect.stringContaining('Your seat is booked'),
  ]);
});

it('sends no SMS for an acceptance once its booking is cancelled', async () => {
  const { rider, driver, booking } = await createRequest();
  await postBookingAction(driver, booking, 'accept');
  await postBookingAction(rider, booking, 'cancel');

  await backend.advanceClock(5 * MINUTE_MS);

  expect(await backend.listSmsTexts(rider.user.phone)).toEqual([]);
});

it('tells the driver that a refused capture was a payment failure', async () => {
  const { driver, booking } = await createRequest();
  await backend.setFaults({ refuseCapture: true });

  await postBookingAction(driver, booking, 'accept');

  expect(await listNoticeKinds(driver)).toEqual(['request_payment_failed', 'request_received']);
});

it('refuses an acceptance at the deadline without waiting for the sweep', async () => {
  const { driver, booking } = await createRequest();
  await backend.standIns.clock.setTime(booking.expiresAt);

  const { status, body } = await postBookingAction(driver, booking, 'accept');

  expect([status, body.error.code]).toEqual([409, 'request_expired']);
});

it('honours an acceptance whose capture finishes after the deadline', async () => {
  const { rider, driver, booking } = await createRequest();
  await backend.advanceClock(2 * HOUR_MS - 1);
  await backend.setFaults({ gateway: 'fail' });
  await postBookingAction(driver, booking, 'accept');

  await backend.advanceClock(1000);
  await backend.setFaults({});

  expect((await waitForBookingStatus(rider, booking, 'confirmed')).paidInr).toBe(80);
});

it('refuses to decline an accepted request', async () => {
  const { driver, booking } = await createRequest();
  await backend.setFaults({ gateway: 'fail' });
  await postBookingAction(driver, booking, 'accept');

  expect((await postBookingAction(driver, booking, 'decline')).status).toBe(409);
});

it('checks eligibility again at acceptance', async () => {
  const { rider, driver, booking } = await createRequest();
  await backend.db.user.update({
    where: { id: rider.id },
    data: {
      gender: 'female',
      verification: 'approved',
      preferences: { ...rider.user.preferences, sameGenderOnly: true },
    },
  });

  const { body } = await postBookingAction(driver, booking, 'accept');

  expect(body.error.code).toBe('same_gender_only');
});

it.each(['accept', 'decline', 'pickup', 'drop', 'no-show'])(
  'refuses %s from the rider',
  async (action) => {
    const { rider, booking } = await createRequest();

    expect((await postBookingAction(rider, booking, action)).status).toBe(403);
  },
);
