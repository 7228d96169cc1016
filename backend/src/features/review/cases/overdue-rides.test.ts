import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats, pickUpRider, startRide } from '@ekraah/test/bookings';
import { recoverAndListViolations } from '@ekraah/test/invariants';
import { listNoticeKinds } from '@ekraah/test/notices';
import { getCase, makeRideOverdue, postCaseDecision } from '@ekraah/test/review';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

/** One rider is aboard for ₹80, and another is still waiting for ₹40. */
async function createOverdueRide() {
  const { driver, ride, booking } = await createBookedRide(backend);
  await bookSeats(await backend.createUser(), ride, { seatNos: [2], fromKm: 10 });
  await backend.setClock(ride.departAt);
  await startRide(driver, ride);
  await pickUpRider(driver, booking);
  const caseId = await makeRideOverdue(backend, ride);
  return { driver, ride, caseId, reviewer: await backend.createReviewer() };
}

it('names the rupees of each outcome', async () => {
  const { reviewer, caseId } = await createOverdueRide();

  expect((await getCase(reviewer, caseId)).options).toEqual([
    { outcome: 'ride_cancelled', refundInr: 120, earningInr: 0 },
    { outcome: 'ride_completed', refundInr: 40, earningInr: 80 },
  ]);
});

it('completes the ride, dropping the rider aboard and refunding the waiting one', async () => {
  const { reviewer, caseId } = await createOverdueRide();

  await requireSuccess(postCaseDecision(reviewer, caseId, 'ride_completed'));

  expect((await getCase(reviewer, caseId)).trip).toMatchObject({
    ride: { status: 'completed' },
    bookings: [
      { status: 'dropped', earnedInr: 80, refundedInr: 0 },
      { status: 'cancelled', earnedInr: 0, refundedInr: 40 },
    ],
  });
  expect(await recoverAndListViolations(backend)).toEqual([]);
});

it('cancels the ride and refunds every rider', async () => {
  const { reviewer, caseId } = await createOverdueRide();

  await requireSuccess(postCaseDecision(reviewer, caseId, 'ride_cancelled'));

  expect((await getCase(reviewer, caseId)).trip).toMatchObject({
    ride: { status: 'cancelled' },
    bookings: [{ refundedInr: 80 }, { refundedInr: 40 }],
  });
  expect(await recoverAndListViolations(backend)).toEqual([]);
});

it('tells the driver of a cancellation', async () => {
  const { reviewer, caseId, driver } = await createOverdueRide();

  await requireSuccess(postCaseDecision(reviewer, caseId, 'ride_cancelled'));

  expect(await listNoticeKinds(driver)).toContain('overdue_ride_cancelled');
});

it('cannot be dismissed while the ride is running', async () => {
  const { reviewer, caseId } = await createOverdueRide();

  expect((await postCaseDecision(reviewer, caseId, 'dismissed')).status).toBe(409);
});

it('can only be dismissed once the driver has ended the ride', async () => {
  const { reviewer, caseId, driver, ride } = await createOverdueRide();

  await requireSuccess(driver.post(`/rides/${ride.id}/cancel`));

  expect((await getCase(reviewer, caseId)).options).toMatchObject([{ outcome: 'dismissed' }]);
});
