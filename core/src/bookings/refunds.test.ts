import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getCancellationRefundInr, getSettlement, REFUND_SHARES } from './refunds';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const DEPART_AT = new Date('2027-01-10T18:00:00+05:30');

const amounts = fc.integer({ min: 0, max: 100_000 });
const reasonSequences = fc.array(fc.constantFrom(...Object.keys(REFUND_SHARES)), { minLength: 1 });

function settleInOrder(paidInr, reasons) {
  const totals = { paidInr, refundedInr: 0, earnedInr: 0 };
  for (const reason of reasons) {
    const { refundInr, earningInr } = getSettlement(totals, reason);
    totals.refundedInr += refundInr;
    totals.earnedInr += earningInr;
  }
  return totals;
}

function assertForEverySequence(assertion) {
  fc.assert(fc.property(amounts, reasonSequences, assertion), PROPERTY_OPTIONS);
}

it.each([
  ['trip_completed', 0, 45],
  ['early_cancellation', 45, 0],
  ['late_cancellation', 23, 22],
  ['no_show', 23, 22],
  ['ride_cancelled', 45, 0],
])(
  'splits ₹45 on %s into a refund of ₹%i and an earning of ₹%i',
  (reason, refundedInr, earnedInr) => {
    expect(settleInOrder(45, [reason])).toMatchObject({ refundedInr, earnedInr });
  },
);

it('takes back a late cancellation earning when the ride is cancelled', () => {
  const totals = settleInOrder(45, ['late_cancellation']);

  expect(getSettlement(totals, 'ride_cancelled')).toEqual({ refundInr: 22, earningInr: -22 });
});

it.each([
  ['15:59:59', 600],
  ['16:00:00', 300],
])('refunds a cancellation at %s of ₹600 for 18:00 with ₹%i', (time, expectedInr) => {
  const now = new Date(`2027-01-10T${time}+05:30`);

  expect(getCancellationRefundInr(settleInOrder(600, []), DEPART_AT, now)).toBe(expectedInr);
});

it('divides the whole payment after any sequence of events', () => {
  assertForEverySequence((paidInr, reasons) => {
    const { refundedInr, earnedInr } = settleInOrder(paidInr, reasons);
    expect(refundedInr + earnedInr).toBe(paidInr);
    expect([refundedInr, earnedInr].every((inr) => Number.isInteger(inr) && inr >= 0)).toBe(true);
  });
});

it('never takes a refund back', () => {
  assertForEverySequence((paidInr, [nextReason, ...earlierReasons]) => {
    const totals = settleInOrder(paidInr, earlierReasons);
    expect(getSettlement(totals, nextReason).refundInr).toBeGreaterThanOrEqual(0);
  });
});

it('moves no money when events are repeated', () => {
  assertForEverySequence((paidInr, reasons) => {
    expect(settleInOrder(paidInr, [...reasons, ...reasons])).toEqual(
      settleInOrder(paidInr, reasons),
    );
  });
});
