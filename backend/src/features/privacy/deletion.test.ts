import { PURGE_DELAY_MS } from '@ekraah/core/privacy';
import { DAY_MS, HOUR_MS } from '@ekraah/core/time';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend, TEST_START_TIME } from '@ekraah/test/backend';
import {
  createBookedRide,
  createCompletedRide,
  createStartedRide,
} from '@ekraah/test/booking-scenarios';
import { getBooking } from '@ekraah/test/bookings';
import { requestPhoneOtp } from '@ekraah/test/otp';
import { purgeUser, requestDeletion, signInAgain } from '@ekraah/test/privacy';
import { listTrips, publishSeries } from '@ekraah/test/rides';
import { raiseSos } from '@ekraah/test/safety';
import { receiveEvent } from '@ekraah/test/tracking';
import { describe, expect, it } from 'vitest';
import { computeKeyedHash } from '../../lib/crypto';

const backend = await startTestBackend();
const { db } = backend;

const countFlags = (user) =>
  db.reviewCase.count({ where: { userId: user.id, kind: 'deletion_flag' } });
const isPurged = async ({ id }) => (await db.user.findUnique({ where: { id } })).purgedAt !== null;

async function undoDeletion(user) {
  const session = await signInAgain(backend, user);
  await requireSuccess(session.delete('/me/deletion'));
  return session;
}

describe('the cost', () => {
  it('shows a rider the half that a late cancellation keeps', async () => {
    const { rider } = await createBookedRide(backend);
    await backend.advanceClock(5 * HOUR_MS);
    const { body } = await rider.get('/me/deletion');
    expect(body).toMatchObject({ bookingCount: 1, refundInr: 40, forfeitedInr: 40 });
  });

  it('shows a driver their riders and strikes', async () => {
    const { driver } = await createBookedRide(backend);
    const { body } = await driver.get('/me/deletion');
    expect(body).toMatchObject({ rideCount: 1, affectedRiderCount: 1, strikeCount: 1 });
  });

  it('is not exceeded once the user has accepted it', async () => {
    const { rider } = await createBookedRide(backend);
    await backend.advanceClock(5 * HOUR_MS);
    const { body } = await rider.post('/me/deletion', { expectedForfeitedInr: 0 });
    expect(body.error.code).toBe('deletion_cost_changed');
  });
});

describe('a request', () => {
  it('ends every session', async () => {
    const user = await backend.createUser();
    const otherSession = await signInAgain(backend, user);
    await requestDeletion(user);
    expect((await user.get('/me')).status).toBe(401);
    expect((await otherSession.get('/me')).status).toBe(401);
  });

  it("disconnects the user's sockets", async () => {
    const user = await backend.createUser();
    const disconnection = receiveEvent(await user.connectSocket(), 'disconnect');
    await requestDeletion(user);
    expect(await disconnection).toBe('io server disconnect');
  });

  it('keeps its first time when it is repeated', async () => {
    const user = await backend.createUser();
    await requestDeletion(user);
    await backend.advanceClock(DAY_MS);
    expect(await requestDeletion(await signInAgain(backend, user))).toEqual({
      deletionRequestedAt: new Date(TEST_START_TIME).toISOString(),
    });
  });

  it("cancels a rider's booking under the usual rules", async () => {
    const { driver, rider, booking } = await createBookedRide(backend);
    await backend.advanceClock(5 * HOUR_MS);
    await requestDeletion(rider);
    expect(await getBooking(driver, booking)).toMatchObject({
      status: 'cancelled',
      refundedInr: 40,
      earnedInr: 40,
    });
  });

  it("refunds a driver's riders in full", async () => {
    const { driver, rider, booking } = await createBookedRide(backend);
    await requestDeletion(driver);
    expect(await getBooking(rider, booking)).toMatchObject({
      status: 'cancelled',
      refundedInr: 80,
    });
  });

  it('ends a series, which an undo does not resume', async () => {
    const driver = await backend.createDriver();
    await publishSeries(driver);
    await requestDeletion(driver);
    const session = await undoDeletion(driver);
    await backend.advanceClock(3 * DAY_MS);
    expect(await listTrips(session)).toEqual([]);
  });

  it.each(['driver', 'rider'])('by the %s of a trip under way changes nothing', async (role) => {
    const user = (await createStartedRide(backend))[role];
    expect((await user.post('/me/deletion')).status).toBe(409);
    expect((await user.get('/me')).body.deletionRequestedAt).toBeNull();
  });

  it.each(['driver', 'rider'])(
    'by the %s of an open dispute is flagged to support',
    async (role) => {
      const trip = await createCompletedRide(backend);
      await trip.rider.post(`/bookings/${trip.booking.id}/dispute`, { reason: 'car_never_came' });
      await requestDeletion(trip[role]);
      expect(await countFlags(trip[role])).toBe(1);
    },
  );

  it.each(['driver', 'rider'])(
    "by the %s during a rider's open incident is flagged to support",
    async (role) => {
      const trip = await createCompletedRide(backend);
      await raiseSos(trip.rider, trip.ride);
      await requestDeletion(trip[role]);
      expect(await countFlags(trip[role])).toBe(1);
    },
  );

  it('with nothing open is not flagged', async () => {
    const { driver } = await createCompletedRide(backend);
    await requestDeletion(driver);
    expect(await countFlags(driver)).toBe(0);
  });
});

describe('the purge', () => {
  it.each([
    [PURGE_DELAY_MS - 1, false],
    [PURGE_DELAY_MS, true],
  ])('%d ms after the request has run: %s', async (elapsedMs, expected) => {
    const user = await backend.createUser();
    await requestDeletion(user);
    await backend.advanceClock(elapsedMs);
    expect(await isPurged(user)).toBe(expected);
  });

  it('does not run after an undo', async () => {
    const user = await backend.createUser();
    await requestDeletion(user);
    await undoDeletion(user);
    await backend.advanceClock(PURGE_DELAY_MS);
    expect(await isPurged(user)).toBe(false);
  });

  it('first pays out an earning that no Monday has paid', async () => {
    const { driver, rider, booking } = await createCompletedRide(backend);
    await rider.post(`/bookings/${booking.id}/dispute`, { reason: 'car_never_came' });
    await requestDeletion(driver);
    await backend.advanceClock(PURGE_DELAY_MS - HOUR_MS);
    const { id } = await db.reviewCase.findUnique({ where: { bookingId: booking.id } });
    const reviewer = await backend.createReviewer();
    await reviewer.post(`/review/cases/${id}/decision`, {
      outcome: 'dismissed',
      note: 'The car came',
    });

    await backend.advanceClock(HOUR_MS);

    expect(
      await db.ledgerEntry.findMany({ where: { userId: driver.id, kind: 'payout' } }),
    ).toMatchObject([{ amountInr: 80, reason: 'account_deletion' }]);
  });

  it('leaves no notice about an earning that cannot be paid', async () => {
    const { driver } = await createCompletedRide(backend);
    await db.bankAccount.delete({ where: { userId: driver.id } });
    await purgeUser(backend, driver);
    await backend.advanceClock(7 * DAY_MS);
    expect(await db.notice.count({ where: { userId: driver.id } })).toBe(0);
  });

  it('frees the Google account and the phone for a new user', async () => {
    const user = await backend.createUser();
    const { phone } = user.user;
    await purgeUser(backend, user);

    const newUser = await signInAgain(backend, user);
    const code = await requestPhoneOtp(backend, newUser, phone);

    expect(newUser.id).not.toBe(user.id);
    expect((await newUser.post('/auth/otp/verify', { phone, code })).status).toBe(200);
  });

  it("keeps a ban on a suspended user's phone", async () => {
    const user = await backend.createUser();
    const reviewer = await backend.createReviewer();
    await requireSuccess(reviewer.post(`/review/users/${user.id}/suspend`, { note: 'Abuse' }));
    await purgeUser(backend, await signInAgain(backend, user));
    expect(await db.bannedPhone.findMany()).toEqual([
      { phoneHash: computeKeyedHash(backend.context.config, 'banned-phone', user.user.phone) },
    ]);
  });
});
