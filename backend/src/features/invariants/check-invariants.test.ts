import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createCompletedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats, postBookingAction } from '@ekraah/test/bookings';
import { waitForReconciliation } from '@ekraah/test/invariants';
import { expect, it } from 'vitest';
import { checkInvariants } from './check-invariants';

const backend = await startTestBackend();
const { db } = backend;
const gateway = backend.standIns.payments;

/** The invariants that the row with `id` violates. */
async function listViolations({ id }, statusSource = gateway) {
  await waitForReconciliation(backend);
  const { violations } = await checkInvariants(db, statusSource);
  return violations.filter(({ subject }) => subject.includes(id)).map(({ invariant }) => invariant);
}

it('accepts a completed booking', async () => {
  const { booking } = await createCompletedRide(backend);

  expect(await listViolations(booking)).toEqual([]);
});

it('accepts a booking that is refunded while it is being checked', async () => {
  const { rider, booking } = await createBookedRide(backend);
  const statusSource = {
    async status(orderId) {
      await postBookingAction(rider, booking, 'cancel');
      await waitForReconciliation(backend);
      return gateway.status(orderId);
    },
  };

  expect(await listViolations(booking, statusSource)).toEqual([]);
});

it('finds a seat that is booked twice', async () => {
  const { ride } = await createBookedRide(backend);
  const { id } = await bookSeats(await backend.createUser(), ride, { seatNos: [2] });

  await db.booking.update({ where: { id }, data: { seatNos: [1] } });

  expect(await listViolations(ride)).toEqual([
    'no two live bookings share a seat, or a rider and a ride',
  ]);
});

it('finds money that is kept after a cancellation', async () => {
  const { booking } = await createBookedRide(backend);

  await db.booking.update({ where: { id: booking.id }, data: { status: 'cancelled' } });

  expect(await listViolations(booking)).toEqual(['captured = refunded + earned + still held']);
});

it('finds a duplicate ledger entry', async () => {
  const { booking } = await createBookedRide(backend);
  const { id, ...entry } = await db.ledgerEntry.findFirst({ where: { bookingId: booking.id } });

  await db.ledgerEntry.create({ data: entry });

  expect(await listViolations(booking)).toEqual(["a booking's totals equal its ledger entries"]);
});

it('finds an earning that will never be paid out', async () => {
  const { driver, booking } = await createCompletedRide(backend);

  await db.unpaidEarning.delete({ where: { bookingId: booking.id } });

  expect(await listViolations(driver)).toEqual(["a driver's earnings = payouts + unpaid earnings"]);
});

it('finds a refund that only the gateway has', async () => {
  const { booking } = await createBookedRide(backend);
  const { providerOrderId } = await db.payment.findUnique({ where: { bookingId: booking.id } });

  await gateway.refund(providerOrderId, 10, 'manual-refund');

  expect(await listViolations(booking)).toEqual(['the ledger agrees with the gateway']);
});
