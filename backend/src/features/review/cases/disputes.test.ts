import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { createCompletedRide, createStartedRide } from '@ekraah/test/booking-scenarios';
import { getGatewayAmounts, listWalletAmounts, postBookingAction } from '@ekraah/test/bookings';
import { listNoticeKinds } from '@ekraah/test/notices';
import { getCase, insertDispute, listAuditEntries, postCaseDecision } from '@ekraah/test/review';
import { sendPing } from '@ekraah/test/tracking';
import { describe, expect, it } from 'vitest';

const PAYOUT_TIME = '2027-01-18T00:00:00+05:30';

const backend = await startTestBackend();

async function createDispute(createScenario = createCompletedRide, lockOptions = {}) {
  const scenario = await createScenario(backend, {}, lockOptions);
  const caseId = await insertDispute(backend, scenario.booking);
  return { ...scenario, caseId, reviewer: await backend.createReviewer() };
}

describe('the evidence', () => {
  it('has the nearest that the car came to the pickup', async () => {
    const { reviewer, caseId, driver, ride } = await createDispute(createStartedRide, {
      fromKm: 5,
    });
    await backend.advanceClock(180_000);
    await sendPing(await driver.connectSocket(), ride, 2);

    const { trip } = await getCase(reviewer, caseId);

    expect(trip.bookings[0].carArrivedAt).toBeNull();
    // A direct route's road distance is 1.3 times the straight line.
    expect(trip.track.closestApproach.gapKm).toBeCloseTo(3 / 1.3, 1);
  });

  it('says that the boarding code was skipped, without revealing it', async () => {
    const { reviewer, caseId, driver, booking } = await createDispute(createStartedRide);
    await requireSuccess(postBookingAction(driver, booking, 'pickup'));

    const { trip } = await getCase(reviewer, caseId);

    expect(trip.bookings[0].pickedUpWithoutCode).toBe(true);
    expect(trip.bookings[0]).not.toHaveProperty('boardingCode');
  });

  it('names the rupees of each outcome', async () => {
    const { reviewer, caseId } = await createDispute();

    expect((await getCase(reviewer, caseId)).options).toEqual([
      { outcome: 'dismissed', refundInr: 0, earningInr: 80 },
      { outcome: 'booking_refunded', refundInr: 80, earningInr: 0 },
    ]);
  });
});

it('refunds the rider and takes back the earning', async () => {
  const { reviewer, caseId, driver, booking } = await createDispute();

  await requireSuccess(postCaseDecision(reviewer, caseId, 'booking_refunded'));

  expect(await listWalletAmounts(driver)).toEqual([
    ['earning', 80],
    ['earning', -80],
  ]);
  await expect.poll(() => getGatewayAmounts(backend, booking)).toMatchObject({ refundedInr: 80 });
});

it('pays out an earning that stands', async () => {
  const { reviewer, caseId, driver } = await createDispute();

  await requireSuccess(postCaseDecision(reviewer, caseId, 'dismissed'));
  await backend.setClock(PAYOUT_TIME);

  expect(await listWalletAmounts(driver)).toContainEqual(['payout', 80]);
});

it.each([
  ['booking_refunded', 'dispute_refunded'],
  ['dismissed', 'dispute_dismissed'],
])('tells both parties about %s', async (outcome, expectedKind) => {
  const { reviewer, caseId, driver, rider } = await createDispute();

  await requireSuccess(postCaseDecision(reviewer, caseId, outcome));

  expect(await listNoticeKinds(rider)).toContain(expectedKind);
  expect(await listNoticeKinds(driver)).toContain(expectedKind);
});

it('records the reviewer and the note', async () => {
  const { reviewer, caseId } = await createDispute();

  await requireSuccess(postCaseDecision(reviewer, caseId, 'dismissed', ' The code was entered. '));

  expect(await getCase(reviewer, caseId)).toMatchObject({
    outcome: 'dismissed',
    reviewer: { id: reviewer.id },
    note: 'The code was entered.',
    options: [],
  });
});

it('applies only one of several concurrent decisions', async () => {
  const { reviewer, caseId, rider } = await createDispute();
  const colleague = await backend.createReviewer();

  const responses = await Promise.all(
    ['booking_refunded', 'dismissed'].flatMap((outcome) =>
      [reviewer, colleague].map((caller) => postCaseDecision(caller, caseId, outcome)),
    ),
  );

  const { outcome, trip } = await getCase(reviewer, caseId);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(trip.bookings[0].refundedInr).toBe(outcome === 'booking_refunded' ? 80 : 0);
  expect(await listAuditEntries(reviewer, rider)).toHaveLength(1);
});

it('refuses an outcome of another kind of case', async () => {
  const { reviewer, caseId } = await createDispute();

  const { body } = await postCaseDecision(reviewer, caseId, 'driver_suspended');

  expect(body.error.code).toBe('case_outcome_unavailable');
});

it('refuses a blank note', async () => {
  const { reviewer, caseId } = await createDispute();

  const { body } = await postCaseDecision(reviewer, caseId, 'dismissed', '  ');

  expect(body.error.fields).toEqual({ note: 'required' });
});
