import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { disputeEndpoints } from '@ekraah/core/api/disputes';
import { rideLifecycleEndpoints } from '@ekraah/core/api/ride-lifecycle';
import { routingEndpoints } from '@ekraah/core/api/routing';
import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import { reverseRoute, SAMPLE_ROUTES } from '../routes';
import type { Seeder } from '../seeder';
import { driveCar, pickUpPassengers } from '../driving';
import { SUPPORT_PEOPLE } from '../support-people';
import { addTrips, type Trip, type TripPlan } from '../trip-actions';

const CANCELLATION_NOTICE_MS = 25 * MINUTE_MS;

const { vivek, harish, pooja, sameer } = SUPPORT_PEOPLE;

/** Three strikes, a dispute, and a ride that the sweep reports as overdue. */
export function addReviewCases(seeder: Seeder): Promise<void> {
  const cancelledTrips = [-12, -6, -3].map((dayOffset): TripPlan => ({
    departure: [dayOffset, '08:30'],
    route: reverseRoute(SAMPLE_ROUTES.hinjewadiToShivajinagar),
    driver: harish,
    riders: [pooja, sameer],
    onBooked: cancelBeforeDeparture,
  }));
  return addTrips(seeder, [
    ...cancelledTrips,
    {
      departure: [-2, '09:00'],
      route: SAMPLE_ROUTES.hebbalToElectronicCity,
      driver: vivek,
      riders: [sameer],
      onBooked: skipPickup,
    },
    {
      departure: [-2, '17:00'],
      route: SAMPLE_ROUTES.puneToMumbai,
      driver: harish,
      riders: [sameer],
      onBooked: leaveRideRunning,
    },
  ]);
}

async function cancelBeforeDeparture(seeder: Seeder, { driver, ride }: Trip) {
  await seeder.setTime(addMilliseconds(new Date(ride.departAt), -CANCELLATION_NOTICE_MS));
  await driver.callApi(rideLifecycleEndpoints.cancelRide, { params: { id: ride.id }, body: {} });
}

/** The driver leaves out the via point at which the rider waits, yet marks them as carried. */
async function skipPickup(seeder: Seeder, trip: Trip) {
  const { driver, ride, passengers } = trip;
  const { polyline } = await driver.callApi(routingEndpoints.planRoute, {
    body: { origin: ride.origin, destination: ride.destination },
  });
  await driveCar(seeder, trip, { polyline });
  for (const { rider, booking } of passengers) {
    const params = { id: booking.id };
    await driver.callApi(bookingEndpoints.pickUpRider, { params, body: {} });
    await driver.callApi(bookingEndpoints.dropRider, { params });
    await rider.callApi(disputeEndpoints.openDispute, {
      params,
      body: {
        reason: 'car_never_came',
        description:
          'I waited at the bridge for 40 minutes and then took an auto. The app says I was dropped.',
      },
    });
  }
}

async function leaveRideRunning(seeder: Seeder, trip: Trip) {
  await driveCar(seeder, trip, { fraction: 0.85 });
  await pickUpPassengers(trip);
}
