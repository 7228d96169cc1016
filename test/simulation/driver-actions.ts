import { recordPickupArrivals } from '@ekraah/backend/features/ride-lifecycle';
import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { rideLifecycleEndpoints } from '@ekraah/core/api/ride-lifecycle';
import { rideEndpoints } from '@ekraah/core/api/rides';
import { getNoShowAllowedAt } from '@ekraah/core/bookings';
import { getStartWindowState, isWaitingOrAboard } from '@ekraah/core/lifecycle';
import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import { buildRideRequest, getPointAtKm, ROUTE_150_KM } from '../support/rides';

function publishRandomRide({ backend, random, drivers, callService }) {
  const driver = random.pickItem(drivers);
  const leadMinutes = random.drawInteger(38, random.drawBoolean(0.2) ? 180 : 55);
  const body = buildRideRequest(driver, {
    departAt: addMilliseconds(backend.context.clock.now(), leadMinutes * MINUTE_MS).toISOString(),
    seatsOffered: random.drawInteger(1, 6),
    pricePerSeatInr: random.drawInteger(31, 120),
    mode: random.drawBoolean(0.35) ? 'approval' : 'instant',
    ...(random.drawBoolean(0.2) && { ...ROUTE_150_KM, reuseSeats: true }),
  });
  return callService(rideEndpoints.publishRide, driver.id, { body });
}

function createDriverCall(endpoint, getBody = () => ({})) {
  return ({ callService, random }, target) =>
    callService(endpoint, target.driverId, { id: target.id, body: getBody(target, random) });
}

function listRequests({ bookings }) {
  return bookings.filter(({ status }) => status === 'requested');
}

function listWaitingBookings({ bookings }) {
  return bookings.filter(({ status, ride }) => status === 'confirmed' && ride.status === 'started');
}

/** A fixed share of riders never comes, so that the no-show wait can run out. */
function isAbsent({ boardingCode }) {
  return boardingCode.endsWith('0');
}

export const DRIVER_ACTIONS = [
  {
    name: 'publish ride',
    probability: 0.8,
    listTargets: () => [null, null],
    performAction: publishRandomRide,
  },
  {
    name: 'accept request',
    probability: 0.5,
    listTargets: listRequests,
    performAction: createDriverCall(bookingEndpoints.acceptRequest),
  },
  {
    name: 'decline request',
    probability: 0.1,
    listTargets: listRequests,
    performAction: createDriverCall(bookingEndpoints.declineRequest),
  },
  {
    name: 'start ride',
    probability: 0.5,
    listTargets: ({ rides, now }) =>
      rides.filter(
        ({ status, departAt }) =>
          status === 'scheduled' && getStartWindowState(departAt, now) === 'open',
      ),
    performAction: createDriverCall(rideLifecycleEndpoints.startRide, (ride) =>
      getPointAtKm(ride, 0),
    ),
  },
  {
    name: 'reach pickup',
    probability: 0.5,
    listTargets: (snapshot) =>
      listWaitingBookings(snapshot).filter((booking) => isAbsent(booking) && !booking.carArrivedAt),
    performAction: ({ backend }, { rideId, pickup }) =>
      recordPickupArrivals(backend.context, rideId, pickup),
  },
  {
    name: 'pick up rider',
    probability: 0.5,
    listTargets: (snapshot) =>
      listWaitingBookings(snapshot).filter((booking) => !isAbsent(booking)),
    performAction: createDriverCall(bookingEndpoints.pickUpRider, ({ boardingCode }, random) => ({
      code: random.drawBoolean(0.8) ? boardingCode : random.pickItem([undefined, '0000']),
    })),
  },
  {
    name: 'drop rider',
    probability: 0.5,
    listTargets: ({ bookings }) => bookings.filter(({ status }) => status === 'picked_up'),
    performAction: createDriverCall(bookingEndpoints.dropRider),
  },
  {
    name: 'mark no-show',
    probability: 0.7,
    listTargets: (snapshot) =>
      listWaitingBookings(snapshot).filter(
        ({ pickupAt, carArrivedAt }) =>
          carArrivedAt && getNoShowAllowedAt(pickupAt, carArrivedAt) <= snapshot.now,
      ),
    performAction: createDriverCall(bookingEndpoints.markNoShow),
  },
  {
    name: 'end ride',
    probability: 0.3,
    listTargets: ({ rides }) =>
      rides.filter(
        ({ status, bookings }) => status === 'started' && !bookings.some(isWaitingOrAboard),
      ),
    performAction: createDriverCall(rideLifecycleEndpoints.endRide),
  },
  {
    name: 'cancel ride',
    probability: 0.008,
    listTargets: ({ rides }) => rides,
    performAction: createDriverCall(rideLifecycleEndpoints.cancelRide),
  },
];
