import { MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createOfferedRide } from '@ekraah/test/booking-scenarios';
import {
  createBooking,
  getBooking,
  getGatewayAmounts,
  listWalletAmounts,
  postBookingAction,
  waitForBookingStatus,
} from '@ekraah/test/bookings';
import { recoverAndListViolations, waitForReconciliation } from '@ekraah/test/invariants';
import { afterEach, describe, expect, it, vi } from 'vitest';

const backend = await startTestBackend({ logLevel: 'silent' });
const gateway = backend.standIns.payments;

afterEach(async () => {
  vi.restoreAllMocks();
  expect(await recoverAndListViolations(backend)).toEqual([]);
});

async function createHungBooking(rideOverrides = {}) {
  const scenario = await createOfferedRide(backend, rideOverrides);
  await backend.setPaymentBehaviour({ outcome: 'hang' });
  return { ...scenario, booking: await createBooking(scenario.rider, scenario.ride) };
}

async function expectNoSeatOrRupeeKept(booking) {
  await waitForReconciliation(backend);
  const { heldInr, capturedInr, refundedInr } = await getGatewayAmounts(backend, booking);
  expect(heldInr + capturedInr - refundedInr).toBe(0);
  expect(await backend.db.seatClaim.count({ where: { rideId: booking.rideId } })).toBe(0);
}

describe('an unsuccessful payment', () => {
  it('keeps nothing when it fails', async () => {
    const { rider, ride } = await createOfferedRide(backend);
    await backend.setPaymentBehaviour({ outcome: 'fail', delayMs: 0 });

    const booking = await createBooking(rider, ride);

    await expectNoSeatOrRupeeKept(booking);
    expect(await getBooking(rider, booking)).toMatchObject({
      status: 'cancelled',
      endReason: 'payment_failed',
    });
  });

  it('frees the seat at the end of the lock when it hangs', async () => {
    const { rider, booking } = await createHungBooking();

    await backend.advanceClock(5 * MINUTE_MS);

    expect(await getBooking(rider, booking)).toMatchObject({
      status: 'cancelled',
      endReason: 'payment_expired',
    });
    expect(await backend.db.seatClaim.count({ where: { rideId: booking.rideId } })).toBe(0);
  });

  it('keeps nothing when it arrives after the lock expired', async () => {
    const { rider, booking } = await createHungBooking();
    await backend.advanceClock(5 * MINUTE_MS);

    await gateway.payHungOrders();

    await expectNoSeatOrRupeeKept(booking);
    expect(await listWalletAmounts(rider)).toEqual([]);
  });

  it('keeps nothing when it arrives after the ride stopped taking requests', async () => {
    const { rider, booking } = await createHungBooking({
      mode: 'approval',
      departAt: '2027-01-10T12:32:00+05:30',
    });
    await backend.advanceClock(3 * MINUTE_MS);

    await gateway.payHungOrders();

    await expectNoSeatOrRupeeKept(booking);
    expect((await getBooking(rider, booking)).status).toBe('declined');
  });

  it('keeps nothing when its capture is refused at acceptance', async () => {
    const { driver, booking } = await createBookedRide(backend, { mode: 'approval' });
    await backend.setFaults({ refuseCapture: true });

    const { status, body } = await postBookingAction(driver, booking, 'accept');

    expect([status, body.error.code]).toEqual([409, 'capture_failed']);
    await expectNoSeatOrRupeeKept(booking);
  });

  it('is refunded in full when the ride is cancelled during its capture', async () => {
    const { driver, rider, ride } = await createOfferedRide(backend);
    const capture = gateway.capture.bind(gateway);
    vi.spyOn(gateway, 'capture').mockImplementationOnce(async (orderId) => {
      await driver.post(`/rides/${ride.id}/cancel`);
      return capture(orderId);
    });

    const booking = await createBooking(rider, ride);

    await expectNoSeatOrRupeeKept(booking);
    expect(await listWalletAmounts(rider)).toEqual([
      ['payment', 80],
      ['refund', 80],
    ]);
  });
});

it('confirms a payment that arrives late in its lock while the clock is stopped', async () => {
  const { rider, booking } = await createHungBooking();
  await backend.advanceClock(5 * MINUTE_MS - 1);

  await gateway.payHungOrders();

  expect((await waitForBookingStatus(rider, booking, 'confirmed')).paidInr).toBe(80);
});

it('reconciles through the sweep when the job is lost', async () => {
  const { rider, booking } = await createBookedRide(backend, { mode: 'approval' });
  await waitForReconciliation(backend);
  // The state that an acceptance commits, without its job.
  await backend.db.booking.update({
    where: { id: booking.id },
    data: {
      acceptedAt: await backend.getTime(),
      payment: { update: { reconcileAt: new Date(0) } },
    },
  });

  await backend.runSweep();

  expect((await getBooking(rider, booking)).status).toBe('confirmed');
});

it.each(['timeout', 'fail', 'lose_response'])(
  'captures once after the gateway fault %s',
  async (fault) => {
    const { rider, ride } = await createOfferedRide(backend);
    await backend.setFaults({ gateway: fault });
    const booking = await createBooking(rider, ride);
    expect(booking.status).toBe('created');

    await backend.setFaults({});

    await waitForBookingStatus(rider, booking, 'confirmed');
    expect(await listWalletAmounts(rider)).toEqual([['payment', 80]]);
  },
);

it.each(['capture', 'refund'])(
  'moves money once when the response to %s is lost',
  async (methodName) => {
    const callGateway = gateway[methodName].bind(gateway);
    vi.spyOn(gateway, methodName).mockImplementationOnce(async (...args) => {
      await callGateway(...args);
      throw new Error('Connection reset');
    });
    const { rider, booking } = await createBookedRide(backend);

    await postBookingAction(rider, booking, 'cancel');

    await waitForReconciliation(backend);
    expect(await getGatewayAmounts(backend, booking)).toEqual({
      heldInr: 0,
      capturedInr: 80,
      refundedInr: 80,
    });
  },
);

it.each([
  'UPDATE ledger_entries SET amount_inr = 1',
  'DELETE FROM ledger_entries',
  'TRUNCATE ledger_entries',
])('refuses the statement %s', async (statement) => {
  await expect(backend.context.pool.query(statement)).rejects.toThrow('append-only');
});
