import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { rideLifecycleEndpoints } from '@ekraah/core/api/ride-lifecycle';
import { addMilliseconds, HOUR_MS } from '@ekraah/core/time';
import { TEST_LOGINS } from '../../test-logins/accounts';
import { COMPANIONS } from '../people';
import { reverseRoute, SAMPLE_ROUTES } from '../routes';
import type { Seeder } from '../seeder';
import { addTrips, completeTrip, type Trip } from '../trip-actions';

const { driver: arjun, verifiedRider: meera, rider: kabir } = TEST_LOGINS;
const { kavya, sana } = COMPANIONS;
const route = reverseRoute(SAMPLE_ROUTES.hinjewadiToShivajinagar);

/** A half refund, full refunds, and a cancelled ride that nobody had booked. */
export function addCancelledTrips(seeder: Seeder): Promise<void> {
  return addTrips(seeder, [
    { departure: [-9, '18:15'], route, driver: sana, riders: [meera, kabir], onBooked: cancelRide },
    { departure: [-7, '18:40'], route, driver: arjun, riders: [], onBooked: cancelRide },
    {
      departure: [-4, '18:15'],
      route,
      driver: sana,
      riders: [meera, kavya],
      onBooked: cancelFirstBookingLate,
    },
  ]);
}

function cancelRide(_seeder: Seeder, { driver, ride }: Trip) {
  return driver.callApi(rideLifecycleEndpoints.cancelRide, { params: { id: ride.id }, body: {} });
}

async function cancelFirstBookingLate(seeder: Seeder, trip: Trip) {
  const [first, ...passengers] = trip.passengers;
  await seeder.setTime(addMilliseconds(new Date(trip.ride.departAt), -HOUR_MS));
  await first?.rider.callApi(bookingEndpoints.cancelBooking, {
    params: { id: first.booking.id },
    body: {},
  });
  // A ride that never starts is cancelled, which would refund the other half.
  await completeTrip(seeder, { ...trip, passengers });
}
