import { DAY_MS } from '@ekraah/core/time';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createCompletedRide } from '@ekraah/test/booking-scenarios';
import { postBookingAction } from '@ekraah/test/bookings';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();

const getWallet = async (user, query = {}) => (await user.get('/me/wallet', query)).body;
const getSummary = async (user) => (await user.get('/me/wallet/summary')).body;

async function getNewestReceipt(owner, viewer = owner) {
  const { items } = await getWallet(owner);
  return viewer.get(`/me/wallet/${items[0].id}`);
}

async function createLateCancellation() {
  const scenario = await createBookedRide(backend, { departAt: '2027-01-10T13:00:00+05:30' });
  await postBookingAction(scenario.rider, scenario.booking, 'cancel');
  return scenario;
}

describe('the statement', () => {
  it('filters by kind, and gives the trip and the reason of each entry', async () => {
    const { rider, booking } = await createLateCancellation();

    expect((await getWallet(rider, { kind: 'refund' })).items).toMatchObject([
      {
        amountInr: 40,
        reason: 'late_cancellation',
        bookingId: booking.id,
        dropLabel: booking.drop.label,
      },
    ]);
  });

  it('pages entries of the same instant, newest first', async () => {
    const { rider } = await createLateCancellation();

    const firstPage = await getWallet(rider, { limit: 1 });
    const secondPage = await getWallet(rider, { limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ kind: 'refund' }]);
    expect(secondPage).toMatchObject({ items: [{ kind: 'payment' }], nextCursor: null });
  });
});

describe('a receipt', () => {
  it("shows the trip with only the other person's first name", async () => {
    const { rider } = await createLateCancellation();

    expect((await getNewestReceipt(rider)).body).toMatchObject({
      receiptNo: expect.stringMatching(/^EK\d{8}$/),
      trip: { counterpartName: 'Arjun', seatCount: 1, paidInr: 80, refundedInr: 40 },
    });
  });

  it('shows the masked account of a payout', async () => {
    const { driver } = await createCompletedRide(backend);
    await backend.advanceClock(8 * DAY_MS);

    expect((await getNewestReceipt(driver)).body).toMatchObject({
      kind: 'payout',
      amountInr: 80,
      payout: { bankName: 'HDFC Bank', lastDigits: expect.stringMatching(/^\d{4}$/) },
    });
  });

  it('is hidden from other users', async () => {
    const { rider, driver } = await createBookedRide(backend);

    expect((await getNewestReceipt(rider, driver)).status).toBe(403);
  });
});

describe('the summary', () => {
  it('counts an earning on its Indian day', async () => {
    const { driver } = await createCompletedRide(backend, {
      departAt: '2027-01-12T00:30:00+05:30',
    });

    const { days, weekEarnedInr } = await getSummary(driver);

    expect(days.map((day) => day.earnedInr)).toEqual([0, 80, 0, 0, 0, 0, 0]);
    expect([days[0].date, weekEarnedInr]).toEqual(['2027-01-11', 80]);
  });

  it("totals a rider's payments and refunds for the week", async () => {
    const { rider } = await createLateCancellation();

    expect(await getSummary(rider)).toMatchObject({
      weekEarnedInr: 0,
      weekPaidInr: 80,
      weekRefundedInr: 40,
    });
  });

  it('moves an earning from pending to payable 24 hours after the ride', async () => {
    const { driver } = await createCompletedRide(backend);
    await backend.advanceClock(DAY_MS - 1);
    expect(await getSummary(driver)).toMatchObject({ pendingInr: 80, payableInr: 0 });

    await backend.advanceClock(1);

    expect(await getSummary(driver)).toMatchObject({
      pendingInr: 0,
      payableInr: 80,
      nextPayoutDate: '2027-01-18',
    });
  });

  it('counts a disputed earning as neither pending nor payable', async () => {
    const { driver, rider, booking } = await createCompletedRide(backend);
    await requireSuccess(
      rider.post(`/bookings/${booking.id}/dispute`, { reason: 'not_picked_up' }),
    );

    await backend.advanceClock(DAY_MS);

    expect(await getSummary(driver)).toMatchObject({
      disputedInr: 80,
      pendingInr: 0,
      payableInr: 0,
    });
  });
});
