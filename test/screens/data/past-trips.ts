import { requireSuccess } from '../../support/api-client';
import { bookSeats, completeRide } from '../../support/bookings';
import { rateUser } from '../../support/ratings';
import { getTimestamp, TODAY } from './seeder';

/** Finished trips of this week, with their ratings and one dispute. */
export async function seedPastTrips(seeder, { driver, rider, coRider }) {
  async function completeTrip(dayOfMonth, coRiderSeatNos) {
    const ride = await seeder.offerRide(driver, getTimestamp(dayOfMonth, '18:00'));
    const booking = await seeder.bookCommute(rider, ride);
    const coRiderBooking = await bookSeats(coRider, ride, { seatNos: coRiderSeatNos });
    await completeRide(seeder.backend, driver, ride, [booking, coRiderBooking]);
    for (const user of [driver, rider, coRider]) {
      await requireSuccess(user.delete(`/rides/${ride.id}/rating-prompt`));
    }
    return { ride, booking, coRiderBooking };
  }

  const ratedTrip = await completeTrip(TODAY - 4, [2]);
  await rateUser(rider, ratedTrip.ride, driver, { comment: 'On time, and a calm driver.' });
  await rateUser(coRider, ratedTrip.ride, driver, { stars: 4, comment: 'सफ़र आरामदायक रहा।' });
  await rateUser(driver, ratedTrip.ride, rider);
  await completeTrip(TODAY - 3, [2, 3]);

  const lastTrip = await completeTrip(TODAY - 1, [2]);
  await requireSuccess(
    coRider.post(`/bookings/${lastTrip.coRiderBooking.id}/dispute`, {
      reason: 'other',
      description: 'I was dropped two kilometres before my stop.',
    }),
  );
  return { ratedTrip, lastTrip };
}
