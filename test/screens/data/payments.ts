import { createBooking, lockSeats, waitForBookingStatus } from '../../support/bookings';
import { getTimestamp, TODAY } from './seeder';

/** A rider at each stage of paying. The clock is stopped, so their seat locks never expire. */
export async function seedPayments(seeder) {
  const { backend, commute } = seeder;
  const ride = await seeder.offerRide(await seeder.createDriver(), getTimestamp(TODAY, '14:00'));

  async function startPayment(outcome, seatNo) {
    const user = await seeder.createRider();
    await backend.setPaymentBehaviour({ outcome });
    return { user, booking: await createBooking(user, ride, { ...commute, seatNos: [seatNo] }) };
  }
  const failed = await startPayment('fail', 2);
  await waitForBookingStatus(failed.user, failed.booking, 'cancelled');
  const pending = await startPayment('hang', 3);

  const user = await seeder.createRider();
  const lockRequest = { rideId: ride.id, seatNos: [1], ...commute };
  const lock = await lockSeats(user, ride, lockRequest);
  return { user, params: { lock, lockRequest, ...commute }, failed, pending };
}
