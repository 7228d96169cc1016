import { startTestBackend } from '@ekraah/test/backend';
import {
  createBookedRide,
  createCompletedRide,
  createStartedRide,
} from '@ekraah/test/booking-scenarios';
import {
  dropRider,
  getBooking,
  getGatewayAmounts,
  listWalletAmounts,
  pickUpRider,
  postBookingAction,
  requestSeatLock,
} from '@ekraah/test/bookings';
import { ROUTE_150_KM } from '@ekraah/test/rides';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../lib/context';
import { refundDisputedBooking } from './cancel-booking';

const backend = await startTestBackend();

/** Books ₹600 for 18:00, then sets the clock to `time`. */
async function createPaidBookingAt(time) {
  const scenario = await createBookedRide(backend, { ...ROUTE_150_KM, pricePerSeatInr: 600 });
  await backend.setClock(`2027-01-10T${time}+05:30`);
  return scenario;
}

it.each([
  ['15:59:59', 600, []],
  ['16:00:00', 300, [['earning', 300]]],
])('refunds a cancellation at %s with ₹%i', async (time, refundedInr, driverEntries) => {
  const { rider, driver, booking } = await createPaidBookingAt(time);
  expect((await getBooking(rider, booking)).cancellationRefundInr).toBe(refundedInr);

  await postBookingAction(rider, booking, 'cancel');

  expect(await listWalletAmounts(rider)).toEqual([
    ['payment', 600],
    ['refund', refundedInr],
  ]);
  expect(await listWalletAmounts(driver)).toEqual(driverEntries);
  await expect.poll(() => getGatewayAmounts(backend, booking)).toMatchObject({ refundedInr });
});

it('moves no money when a cancellation is repeated', async () => {
  const { rider, booking } = await createPaidBookingAt('16:00:00');

  await Promise.all([1, 2, 3].map(() => postBookingAction(rider, booking, 'cancel')));

  expect(await getBooking(rider, booking)).toMatchObject({ refundedInr: 300, earnedInr: 300 });
  expect(await backend.db.ledgerEntry.count({ where: { bookingId: booking.id } })).toBe(3);
});

it('refuses a cancellation whose refund has changed', async () => {
  const { rider, booking } = await createPaidBookingAt('16:00:00');

  const { status, body } = await postBookingAction(rider, booking, 'cancel', {
    expectedRefundInr: 600,
  });

  expect([status, body.error.code]).toEqual([409, 'refund_changed']);
  expect((await getBooking(rider, booking)).status).toBe('confirmed');
});

it('frees the seat of a cancelled booking', async () => {
  const { rider, ride, booking } = await createBookedRide(backend);

  await postBookingAction(rider, booking, 'cancel');

  expect((await requestSeatLock(await backend.createUser(), ride)).status).toBe(201);
});

it('refuses a cancellation after the pickup', async () => {
  const { rider, driver, booking } = await createStartedRide(backend);
  await pickUpRider(driver, booking);

  expect((await postBookingAction(rider, booking, 'cancel')).status).toBe(409);
});

it("refuses the driver's cancellation of one booking", async () => {
  const { driver, booking } = await createBookedRide(backend);

  expect((await postBookingAction(driver, booking, 'cancel')).status).toBe(403);
});

describe('refundDisputedBooking', () => {
  const refundBooking = (booking) =>
    runTransaction(backend.context, (transaction) => refundDisputedBooking(transaction, booking));

  it('refunds in full and takes back the earning, once', async () => {
    const { driver, booking } = await createCompletedRide(backend);

    expect([await refundBooking(booking), await refundBooking(booking)]).toEqual([80, 0]);

    expect(await listWalletAmounts(driver)).toEqual([
      ['earning', 80],
      ['earning', -80],
    ]);
    await expect.poll(() => getGatewayAmounts(backend, booking)).toMatchObject({ refundedInr: 80 });
  });

  it('cancels the booking of a rider who is still waiting', async () => {
    const { rider, booking } = await createStartedRide(backend);

    await refundBooking(booking);

    expect(await getBooking(rider, booking)).toMatchObject({
      status: 'cancelled',
      refundedInr: 80,
    });
  });

  it('leaves nothing to earn at a later drop', async () => {
    const { driver, booking } = await createStartedRide(backend);
    await pickUpRider(driver, booking);
    await refundBooking(booking);

    expect((await dropRider(driver, booking)).earnedInr).toBe(0);
  });
});
