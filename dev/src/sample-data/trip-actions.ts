import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { rideLifecycleEndpoints } from '@ekraah/core/api/ride-lifecycle';
import { rideEndpoints } from '@ekraah/core/api/rides';
import { routingEndpoints } from '@ekraah/core/api/routing';
import type { Booking, Ride } from '@ekraah/core/entities';
import { getSuggestedPriceInr } from '@ekraah/core/fares';
import { addMilliseconds, HOUR_MS } from '@ekraah/core/time';
import { ResponseError } from '../api/client';
import type { TestAccount } from '../test-logins/accounts';
import type { SampleRoute } from './routes';
import type { SampleUser, Seeder } from './seeder';

const BOOKING_LEAD_TIME_MS = 13 * HOUR_MS;
const REFUSAL_STATUSES = [403, 409];

export interface TripPlan {
  driver: TestAccount;
  riders: TestAccount[];
  route: SampleRoute;
  /** Days from today, and the Indian time of day as HH:mm. */
  departure: [dayOffset: number, timeOfDay: string];
  mode?: Ride['mode'];
  /** What happens after the riders have booked. */
  onBooked?: (seeder: Seeder, trip: Trip) => Promise<unknown>;
}

export interface Trip {
  driver: SampleUser;
  ride: Ride;
  passengers: { rider: SampleUser; booking: Booking }[];
}

/** Plays out each plan, unless its ride exists already or its users have other trips at that time. */
export async function addTrips(seeder: Seeder, plans: TripPlan[]): Promise<void> {
  for (const plan of plans) {
    const driver = await seeder.signIn(plan.driver);
    const departAt = seeder.getRelativeTime(...plan.departure);
    const rideCount = await seeder.context.db.ride.count({
      where: { driverId: driver.id, departAt },
    });
    if (rideCount === 0) await ignoreRefusal(addTrip(seeder, plan, driver, departAt));
  }
}

/** A developer may have given a test login a clashing trip, or suspended or deleted it. */
export async function ignoreRefusal(operation: Promise<unknown>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    const isRefusal =
      error instanceof ResponseError && REFUSAL_STATUSES.includes(error.responseStatus);
    if (!isRefusal) throw error;
    console.warn(`Skipped part of the sample data: ${error.message}`);
  }
}

/** The fields of POST /rides that follow from the driver and the route. */
export async function buildOffer({ context }: Seeder, driver: SampleUser, { stops }: SampleRoute) {
  const vehicle = await context.db.vehicle.findFirstOrThrow({
    where: { ownerId: driver.id },
    orderBy: { id: 'asc' },
  });
  const { distanceKm } = await driver.callApi(routingEndpoints.planRoute, { body: stops });
  return {
    ...stops,
    vehicleId: vehicle.id,
    // Every seat but the driver's and the rear middle one.
    seatsOffered: vehicle.seatCount - 2,
    pricePerSeatInr: getSuggestedPriceInr(distanceKm),
  };
}

async function addTrip(seeder: Seeder, plan: TripPlan, driver: SampleUser, departAt: Date) {
  const { route, mode = 'instant' } = plan;
  const isPast = departAt < seeder.startTime;
  await seeder.setTime(
    isPast ? addMilliseconds(departAt, -BOOKING_LEAD_TIME_MS) : seeder.startTime,
  );

  const offer = await buildOffer(seeder, driver, route);
  const {
    rides: [ride],
  } = await driver.callApi(rideEndpoints.publishRide, {
    body: { ...offer, mode, departAt: departAt.toISOString() },
  });
  if (!ride) throw new Error('POST /rides returned no ride');

  const passengers: Trip['passengers'] = [];
  for (const [index, account] of plan.riders.entries()) {
    const rider = await seeder.signIn(account);
    // The first rider joins along the route, and the others travel all of it.
    const segment = index === 0 ? route.segment : { from: ride.origin, to: ride.destination };
    const { lockId } = await rider.callApi(bookingEndpoints.lockSeats, {
      body: { ...segment, rideId: ride.id, seatNos: [index + 1] },
    });
    const booking = await rider.callApi(bookingEndpoints.createBooking, { body: { lockId } });
    passengers.push({ rider, booking });
  }
  await plan.onBooked?.(seeder, { driver, ride, passengers });
}

export async function completeTrip(seeder: Seeder, { driver, ride, passengers }: Trip) {
  await seeder.setTime(new Date(ride.departAt));
  await driver.callApi(rideLifecycleEndpoints.startRide, {
    params: { id: ride.id },
    body: { lat: ride.origin.lat, lng: ride.origin.lng },
  });

  const stops = passengers.flatMap(({ booking: { id, pickupAt, dropAt, boardingCode } }) => [
    {
      time: new Date(pickupAt),
      recordStop: () =>
        driver.callApi(bookingEndpoints.pickUpRider, {
          params: { id },
          body: { code: boardingCode },
        }),
    },
    {
      time: new Date(dropAt),
      recordStop: () => driver.callApi(bookingEndpoints.dropRider, { params: { id } }),
    },
  ]);
  stops.sort((first, second) => first.time.getTime() - second.time.getTime());
  for (const { time, recordStop } of stops) {
    await seeder.setTime(time);
    await recordStop();
  }
}
