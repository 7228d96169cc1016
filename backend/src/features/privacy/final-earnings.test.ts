import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { createCompletedRide } from '@ekraah/test/booking-scenarios';
import { purgeUser, requestDeletion } from '@ekraah/test/privacy';
import { getCase, insertDispute, postCaseDecision } from '@ekraah/test/review';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const { db } = backend;

describe('an earning that is still disputed at the purge', () => {
  /** Returns the id of the purged driver. */
  async function decideAfterPurge(outcome) {
    const { driver, booking } = await createCompletedRide(backend);
    const caseId = await insertDispute(backend, booking);
    await purgeUser(backend, driver);
    await requireSuccess(postCaseDecision(await backend.createReviewer(), caseId, outcome));
    return driver.id;
  }

  it.each([
    ['dismissed', [80]],
    ['booking_refunded', []],
  ])('gives, after the outcome %s, the payouts %j', async (outcome, expected) => {
    const payouts = await db.payout.findMany({
      where: { userId: await decideAfterPurge(outcome) },
    });
    expect(payouts.map(({ amountInr }) => amountInr)).toEqual(expected);
  });

  it.each(['dismissed', 'booking_refunded'])(
    'leaves no bank account after the outcome %s',
    async (outcome) => {
      const userId = await decideAfterPurge(outcome);
      expect(await db.bankAccount.count({ where: { userId } })).toBe(0);
    },
  );
});

it.each([
  ['request', requestDeletion],
  ['purge', (driver) => purgeUser(backend, driver)],
])('an earning with no bank account is an open case after the %s', async (_stage, deleteUser) => {
  const { driver } = await createCompletedRide(backend);
  await db.bankAccount.delete({ where: { userId: driver.id } });

  await deleteUser(driver);

  const { id } = await db.reviewCase.findFirstOrThrow({ where: { userId: driver.id } });
  expect(await getCase(await backend.createReviewer(), id)).toMatchObject({
    kind: 'deletion_flag',
    closedAt: null,
    unpayableEarningInr: 80,
  });
});
