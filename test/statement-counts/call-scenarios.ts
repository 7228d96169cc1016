import { features } from '@ekraah/backend/features';
import { completeRideAsSupport } from '@ekraah/backend/features/ride-lifecycle';
import { RIDE_PUBLISHED_JOB } from '@ekraah/backend/features/rides';
import { runTransaction } from '@ekraah/backend/lib/context';
import { privacyEndpoints } from '@ekraah/core/api/privacy';
import { ratingEndpoints } from '@ekraah/core/api/ratings';
import { rideLifecycleEndpoints } from '@ekraah/core/api/ride-lifecycle';
import { seriesEndpoints } from '@ekraah/core/api/series';
import { requireSuccess } from '../support/api-client';
import { bookSeats, dropRider, pickUpRider, startRide } from '../support/bookings';
import { insertCase } from '../support/review';
import { publishRide, publishSeries, ROUTE_20_KM } from '../support/rides';

const { origin, destination } = ROUTE_20_KM;
const ROUTES = features.flatMap((feature) => feature.routes ?? []);
const JOB_HANDLERS = features.flatMap((feature) => feature.jobHandlers ?? []);

/** Returns an operation that runs the handler of `endpoint` for `user`. */
function prepareCall(user, endpoint, { id, body = {} } = {}) {
  const { handleRequest } = ROUTES.find((route) => route.endpoint === endpoint);
  return (context) => handleRequest(context, { user, params: { id }, body });
}

/** A series with one ride on each of `dayCount` days from Monday 11 January. */
async function publishDays(backend, dayCount, overrides = {}) {
  const driver = await backend.createDriver();
  const series = await publishSeries(driver, {
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    endDate: `2027-01-${10 + dayCount}`,
    ...overrides,
  });
  return { driver, ...series };
}

async function bookEachRide(rider, rides) {
  for (const ride of rides) await bookSeats(rider, ride);
}

async function bookRiders(backend, riderCount) {
  const driver = await backend.createDriver();
  const ride = await publishRide(driver, { departAt: '2027-01-10T12:20:00+05:30' });
  const bookings = [];
  for (let seatNo = 1; seatNo <= riderCount; seatNo++) {
    bookings.push(await bookSeats(await backend.createUser(), ride, { seatNos: [seatNo] }));
  }
  return { driver, ride, bookings };
}

/** Each creates `rowCount` rows, and returns the operation that processes them. */
export const CALL_SCENARIOS = {
  async 'editing the rides of a series'(backend, rowCount) {
    const { driver, seriesId } = await publishDays(backend, rowCount);
    return prepareCall(driver, seriesEndpoints.editSeries, {
      id: seriesId,
      body: { departTime: '09:00' },
    });
  },

  async 'removing weekdays from a series'(backend, rowCount) {
    const { driver, seriesId } = await publishDays(backend, rowCount + 1);
    return prepareCall(driver, seriesEndpoints.editSeries, {
      id: seriesId,
      body: { weekdays: [1] },
    });
  },

  async 'ending a series'(backend, rowCount) {
    const { driver, seriesId } = await publishDays(backend, rowCount);
    return prepareCall(driver, seriesEndpoints.endSeries, { id: seriesId });
  },

  async 'matching a commute with the last ride of a series'(backend, rowCount) {
    const { rides } = await publishDays(backend, rowCount + 1);
    const rider = await backend.createUser();
    const commute = { from: origin, to: destination, time: '08:00', weekdays: [rides.length] };
    const { handleJob } = JOB_HANDLERS.find(({ jobName }) => jobName === RIDE_PUBLISHED_JOB);
    return async (context) => {
      // Saved only now, so that the ride's own job has not announced it.
      await requireSuccess(rider.post('/me/commutes', commute));
      await handleJob(context, rides.at(-1).id);
    };
  },

  async 'cancelling a booked ride'(backend, rowCount) {
    const { driver, ride } = await bookRiders(backend, rowCount);
    return prepareCall(driver, rideLifecycleEndpoints.cancelRide, { id: ride.id });
  },

  async 'starting a ride at its pickups'(backend, rowCount) {
    const { driver, ride } = await bookRiders(backend, rowCount);
    const body = { lat: origin.lat, lng: origin.lng };
    return prepareCall(driver, rideLifecycleEndpoints.startRide, { id: ride.id, body });
  },

  async 'completing a ride as support'(backend, rowCount) {
    const { driver, ride, bookings } = await bookRiders(backend, rowCount);
    await startRide(driver, ride);
    for (const booking of bookings) await pickUpRider(driver, booking);
    return (context) =>
      runTransaction(context, (transaction) => completeRideAsSupport(transaction, ride.id));
  },

  async 'rating the riders of a ride'(backend, rowCount) {
    const { driver, ride, bookings } = await bookRiders(backend, rowCount);
    await startRide(driver, ride);
    for (const booking of bookings) await pickUpRider(driver, booking);
    for (const booking of bookings) await dropRider(driver, booking);
    return prepareCall(driver, ratingEndpoints.rateCoTravellers, {
      id: ride.id,
      body: { ratings: bookings.map(({ riderId }) => ({ toId: riderId, stars: 5 })) },
    });
  },

  async 'deleting the account of a driver'(backend, rowCount) {
    const { driver, rides } = await publishDays(backend, rowCount);
    await bookEachRide(await backend.createUser(), rides);
    // With a case already open, the third strike adds no statement to open one.
    await insertCase(backend, { kind: 'three_strikes', userId: driver.id });
    return prepareCall(driver, privacyEndpoints.requestDeletion);
  },

  async 'deleting the account of a rider'(backend, rowCount) {
    const rider = await backend.createUser();
    await bookEachRide(rider, (await publishDays(backend, rowCount)).rides);
    return prepareCall(rider, privacyEndpoints.requestDeletion);
  },
};
