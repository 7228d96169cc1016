import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { createApiClient } from '../support/api-client';
import { postBookingAction, requestSeatLock } from '../support/bookings';
import { publishRide } from '../support/rides';
import { RECOVERY_POLLING } from './recovery';

const RIDE_COUNT = 2;

/** The seat that each rider of a ride asks for. Two of them compete for seat 1. */
const SEAT_NUMBERS = [1, 1, 2, 3];

// Keeps each rider below the rate limit.
const REQUEST_INTERVAL_MS = 50;

const UNAVAILABLE_STATUS = 503;

/** Riders who book and cancel through every backend, and repeat a request that gets no answer. */
export async function startBookingWorkload(cluster) {
  const backends = cluster.listBackends();
  const acknowledgements = [];
  const unexpectedResponses = [];
  let requestCount = 0;
  let isRunning = true;
  let isTestFinished = false;

  async function sendUntilAnswered(rider, expectedStatuses, sendRequest) {
    while (!isTestFinished) {
      await sleep(REQUEST_INTERVAL_MS);
      const { url } = backends[requestCount++ % backends.length];
      const response = await sendRequest(createApiClient(url, rider.token)).catch(() => null);
      if (!response || response.status === UNAVAILABLE_STATUS) continue;
      if (!expectedStatuses.includes(response.status)) unexpectedResponses.push(response.body);
      return response.status < 300 ? response.body : null;
    }
    return null;
  }

  async function sendBookingRequest(rider, expectedStatuses, sendRequest) {
    const booking = await sendUntilAnswered(rider, expectedStatuses, sendRequest);
    if (booking) acknowledgements.push(booking);
    return booking;
  }

  async function bookAndCancel(rider, ride, seatNo) {
    const lock = await sendUntilAnswered(rider, [201, 409], (client) =>
      requestSeatLock(client, ride, { seatNos: [seatNo] }),
    );
    if (!lock) return;
    const booking = await sendBookingRequest(rider, [200], (client) =>
      client.post('/bookings', { lockId: lock.lockId }),
    );
    if (!booking) return;
    await sendBookingRequest(rider, [200], (client) => client.get(`/bookings/${booking.id}`));
    // The last bookings are kept, so that their payments must complete after the fault.
    if (!isRunning) return;
    await sendBookingRequest(rider, [200, 409], (client) =>
      postBookingAction(client, booking, 'cancel'),
    );
  }

  async function runRider(ride, seatNo, rider) {
    while (isRunning && !isTestFinished) await bookAndCancel(rider, ride, seatNo);
  }

  const riderLoops = [];
  onTestFinished(() => void (isTestFinished = true));
  for (let index = 0; index < RIDE_COUNT; index++) {
    const ride = await publishRide(await backends[0].createDriver());
    for (const seatNo of SEAT_NUMBERS) {
      riderLoops.push(runRider(ride, seatNo, await backends[0].createUser()));
    }
  }

  const countBookings = () => new Set(acknowledgements.map((booking) => booking.id)).size;

  /** Resolves once `count` more bookings have been acknowledged. */
  async function waitForBookings(count = 5) {
    const expectedCount = countBookings() + count;
    await expect.poll(countBookings, RECOVERY_POLLING).toBeGreaterThanOrEqual(expectedCount);
  }

  await waitForBookings();
  return {
    waitForBookings,
    /** Returns every Booking that a backend sent, and the body of every unexpected response. */
    async stop() {
      isRunning = false;
      await Promise.all(riderLoops);
      return { acknowledgements, unexpectedResponses };
    },
  };
}
