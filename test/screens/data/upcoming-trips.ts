import { requireSuccess } from '../../support/api-client';
import { bookSeats, postBookingAction } from '../../support/bookings';
import { openChat } from '../../support/chat';
import { publishSeries } from '../../support/rides';
import { getTimestamp, TODAY } from './seeder';

/** Rides for the rider's commute this evening, and the series that one of them belongs to. */
export async function seedOffers(seeder, { driver, coRider }) {
  const searchTime = getTimestamp(TODAY, '18:15');
  const { seriesId, rides } = await publishSeries(driver, {
    ...seeder.route,
    departAt: getTimestamp(TODAY, '18:00'),
    weekdays: [1, 5],
    endDate: '2027-02-05',
  });
  await seeder.bookCommute(coRider, rides[0]);

  async function offerOtherRide(timeOfDay, overrides) {
    return seeder.offerRide(await seeder.createDriver(), getTimestamp(TODAY, timeOfDay), overrides);
  }
  const approvalRide = await offerOtherRide('18:08', { mode: 'approval', pricePerSeatInr: 90 });
  const verifiedOnlyRide = await offerOtherRide('17:54', {
    verifiedRidersOnly: true,
    pricePerSeatInr: 70,
  });
  const fullRide = await offerOtherRide('21:00', { seatsOffered: 1 });
  await seeder.bookCommute(coRider, fullRide);

  const [openRide, , unbookedRide] = rides;
  return { searchTime, seriesId, openRide, unbookedRide, approvalRide, verifiedOnlyRide, fullRide };
}

/** One of the rider's bookings in each status that needs no started ride. */
export async function seedBookings(seeder, { driver, rider, coRider }) {
  async function bookTrip(dayOffset, overrides = {}) {
    const departAt = getTimestamp(TODAY + dayOffset, '10:00');
    const ride = await seeder.offerRide(driver, departAt, overrides);
    return { ride, booking: await seeder.bookCommute(rider, ride) };
  }

  const confirmedTrip = await bookTrip(0);
  await seeder.bookCommute(coRider, confirmedTrip.ride, 3);
  await sendMessage(driver, confirmedTrip.ride, 'I will stop at the bus stop under the flyover.');
  await sendMessage(coRider, confirmedTrip.ride, 'ठीक है, मैं पाँच मिनट पहले पहुँच जाऊँगा।');
  await sendMessage(rider, confirmedTrip.ride, 'See you there');

  const cancelledTrip = await bookTrip(2);
  await requireSuccess(postBookingAction(rider, cancelledTrip.booking, 'cancel'));
  const driverCancelledTrip = await bookTrip(3);
  await requireSuccess(driver.post(`/rides/${driverCancelledTrip.ride.id}/cancel`));
  const declinedTrip = await bookTrip(4, { mode: 'approval' });
  await requireSuccess(
    postBookingAction(driver, declinedTrip.booking, 'decline', { reason: "I can't stop there" }),
  );

  const intercityRide = await seeder.offerRide(driver, getTimestamp(TODAY + 1, '07:00'), {
    origin: seeder.places.destination,
    destination: seeder.places.otherCity,
    pricePerSeatInr: 550,
    mode: 'approval',
    reuseSeats: true,
  });
  const request = await bookSeats(rider, intercityRide, { toKm: 65, seatNos: [2, 3] });
  const requestedTrip = { ride: intercityRide, booking: request };
  return { confirmedTrip, cancelledTrip, driverCancelledTrip, declinedTrip, requestedTrip };
}

async function sendMessage(user, ride, text) {
  const { socket, sendText } = await openChat(user, ride);
  await sendText(text);
  socket.close();
}
