import { DAY_MS, HOUR_MS } from '@ekraah/core/time';
import { createApiClient } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { startBackendProcess } from '@ekraah/test/backend-process';
import { createBookedRide, createStartedRide } from '@ekraah/test/booking-scenarios';
import {
  bookSeats,
  dropRider,
  getBooking,
  pickUpRider,
  postBookingAction,
  requestSeatLock,
} from '@ekraah/test/bookings';
import { beginTransaction } from '@ekraah/test/draining';
import { getPointAtKm } from '@ekraah/test/rides';
import { receiveEvent, sendPing } from '@ekraah/test/tracking';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

const backend = await startTestBackend();
const secondBackend = await startTestBackend({ databaseUrl: backend.databaseUrl });

const getCar = async (user, ride) => (await user.get(`/rides/${ride.id}/live`)).body.car;
const countPings = (ride) => backend.db.locationPing.count({ where: { rideId: ride.id } });
const createFixTime = (seconds) => ({
  measuredAt: new Date(Date.UTC(2027, 0, 10, 12, 30, seconds)).toISOString(),
});

/** A started ride whose rider waits at km 5, with a socket for the driver and for the rider. */
async function createTrackedRide() {
  const scenario = await createStartedRide(backend, {}, { fromKm: 5, toKm: 15 });
  const driverSocket = await scenario.driver.connectSocket();
  return { ...scenario, driverSocket, riderSocket: await scenario.rider.connectSocket() };
}

/** The updates that `socket` receives for one ping. */
async function collectUpdates(socket, { driverSocket, ride }) {
  const updates = [];
  socket.on('ping:update', (update) => updates.push(update));
  const driverUpdate = receiveEvent(driverSocket, 'ping:update');
  await sendPing(driverSocket, ride, 6);
  await driverUpdate;
  // A socket delivers in order, so an update would arrive before this acknowledgement.
  await socket.emitWithAck('ride:join', { rideId: ride.id });
  return updates;
}

describe('sending', () => {
  it('is refused as unavailable after over 10 seconds behind an earlier ping', async () => {
    const { ride, driverSocket } = await createTrackedRide();
    const lockHolder = await beginTransaction(backend.context.pool);
    await lockHolder.query('SELECT FROM car_positions WHERE ride_id = $1 FOR UPDATE', [ride.id]);
    void sendPing(driverSocket, ride, 1);
    const queuedPing = sendPing(driverSocket, ride, 2);
    // A socket delivers in order, so both pings have arrived by this acknowledgement.
    await driverSocket.emitWithAck('ride:join', { rideId: ride.id });

    const getNow = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 10_001);
    onTestFinished(() => getNow.mockRestore());
    await lockHolder.query('COMMIT');

    expect((await queuedPing).error.code).toBe('unavailable');
  });

  it('is refused for a rider', async () => {
    const { ride, riderSocket } = await createTrackedRide();
    expect((await sendPing(riderSocket, ride, 1)).error.code).toBe('forbidden');
  });

  it('is refused before the start', async () => {
    const { driver, ride } = await createBookedRide(backend);
    const ack = await sendPing(await driver.connectSocket(), ride, 1);
    expect(ack.error.code).toBe('ride_not_started');
  });

  it('is refused after the end', async () => {
    const { driver, ride, driverSocket } = await createTrackedRide();
    await driver.post(`/rides/${ride.id}/cancel`, {});
    expect((await sendPing(driverSocket, ride, 1)).error.code).toBe('ride_not_started');
  });

  it('is refused after the end of a ride that is cached', async () => {
    const { driver, ride, driverSocket } = await createTrackedRide();
    await sendPing(driverSocket, ride, 1);
    await driver.post(`/rides/${ride.id}/cancel`);
    expect((await sendPing(driverSocket, ride, 2)).error.code).toBe('ride_not_started');
  });

  it('is refused for a rider of a ride that is cached', async () => {
    const { ride, driverSocket, riderSocket } = await createTrackedRide();
    await sendPing(driverSocket, ride, 1);
    expect((await sendPing(riderSocket, ride, 2)).error.code).toBe('forbidden');
  });

  it.each([{ lat: 91 }, { lng: null }, { rideId: '1' }, { measuredAt: 'now' }])(
    'is refused with %o',
    async (details) => {
      const { ride, driverSocket } = await createTrackedRide();
      expect((await sendPing(driverSocket, ride, 1, details)).error.code).toBe('invalid_input');
    },
  );

  it('stores every ping of two sockets that race', async () => {
    const { driver, ride, driverSocket } = await createTrackedRide();
    const secondSocket = await createApiClient(secondBackend.url, driver.token).connectSocket();
    await Promise.all(
      [1, 2, 3].flatMap((km) =>
        [driverSocket, secondSocket].map((socket) => sendPing(socket, ride, km)),
      ),
    );
    expect(await countPings(ride)).toBe(6);
  });
});

describe('delivery', () => {
  it('reaches a rider who is connected to another process', async () => {
    const { rider, ride, driverSocket } = await createTrackedRide();
    const otherProcess = await startBackendProcess(backend.databaseUrl);
    onTestFinished(() => otherProcess.stop('SIGKILL'));
    const socket = await createApiClient(otherProcess.url, rider.token).connectSocket();
    const update = receiveEvent(socket, 'ping:update');

    expect(await sendPing(driverSocket, ride, 2)).toEqual({ ok: true });
    expect(await update).toMatchObject({
      rideId: ride.id,
      ...getPointAtKm(ride, 2),
      at: ride.departAt,
      car: { progressKm: expect.closeTo(2) },
    });
  });

  it('delivers a burst in order to another server', async () => {
    const { rider, ride, driverSocket } = await createTrackedRide();
    const socket = await createApiClient(secondBackend.url, rider.token).connectSocket();
    const kilometres = Array.from({ length: 30 }, (_value, index) => index / 10);
    const latitudes = [];
    socket.on('ping:update', ({ lat }) => latitudes.push(lat));

    await Promise.all(kilometres.map((km) => sendPing(driverSocket, ride, km)));

    while (latitudes.length < kilometres.length) await receiveEvent(socket, 'ping:update');
    expect(latitudes).toEqual(kilometres.map((km) => getPointAtKm(ride, km).lat));
  });

  it('skips a stranger who asked to join', async () => {
    const scenario = await createTrackedRide();
    const socket = await (await backend.createUser()).connectSocket();
    await socket.emitWithAck('ride:join', { rideId: scenario.ride.id });
    expect(await collectUpdates(socket, scenario)).toEqual([]);
  });

  it('continues for a rider who is aboard', async () => {
    const scenario = await createTrackedRide();
    await pickUpRider(scenario.driver, scenario.booking);
    expect(await collectUpdates(scenario.riderSocket, scenario)).toHaveLength(1);
  });

  it('stops for a rider who cancels with the socket open', async () => {
    const scenario = await createTrackedRide();
    await postBookingAction(scenario.rider, scenario.booking, 'cancel');
    expect(await collectUpdates(scenario.riderSocket, scenario)).toEqual([]);
  });

  it("stops at a rider's drop", async () => {
    const scenario = await createTrackedRide();
    const { driver, ride, booking } = scenario;
    await bookSeats(await backend.createUser(), ride, { seatNos: [2], fromKm: 10 });
    await pickUpRider(driver, booking);
    await dropRider(driver, booking);
    expect(await collectUpdates(scenario.riderSocket, scenario)).toEqual([]);
  });
});

describe('an accepted ping', () => {
  it('allows a no-show at the pickup that it reaches', async () => {
    const { driver, ride, booking, driverSocket } = await createTrackedRide();
    await sendPing(driverSocket, ride, 5);
    await backend.advanceClock(HOUR_MS);
    expect((await postBookingAction(driver, booking, 'no-show')).body.status).toBe('no_show');
  });

  it('closes the route behind the car to new riders', async () => {
    const { ride, driverSocket } = await createTrackedRide();
    await sendPing(driverSocket, ride, 12);
    const options = { seatNos: [2], fromKm: 8 };
    expect((await requestSeatLock(await backend.createUser(), ride, options)).status).toBe(409);
  });
});

describe.each([
  ['a GPS jump', 15],
  ['an out-of-order ping', 5],
])('%s', (_title, seconds) => {
  async function sendBadPingAtPickup() {
    const scenario = await createTrackedRide();
    await sendPing(scenario.driverSocket, scenario.ride, 1, createFixTime(10));
    await sendPing(scenario.driverSocket, scenario.ride, 5, createFixTime(seconds));
    return scenario;
  }

  it('leaves the car where it was', async () => {
    const { rider, ride } = await sendBadPingAtPickup();
    expect((await getCar(rider, ride)).progressKm).toBeCloseTo(1);
  });

  it('does not start the no-show wait', async () => {
    const { driver, booking } = await sendBadPingAtPickup();
    expect((await getBooking(driver, booking)).noShowAllowedAt).toBeNull();
  });
});

it('moves the car to a jump that the next two pings confirm', async () => {
  const { rider, ride, driverSocket } = await createTrackedRide();
  for (const [index, km] of [1, 9, 9.1, 9.2].entries()) {
    await sendPing(driverSocket, ride, km, createFixTime(5 * index));
  }
  expect((await getCar(rider, ride)).progressKm).toBeCloseTo(9.2);
});

it('deletes the pings and the last position 7 days after the ride ends', async () => {
  const { driver, ride, booking, driverSocket } = await createTrackedRide();
  await sendPing(driverSocket, ride, 5);
  await pickUpRider(driver, booking);
  await dropRider(driver, booking);

  await backend.advanceClock(7 * DAY_MS - 1);
  expect(await countPings(ride)).toBe(1);
  await backend.advanceClock(1);
  expect(await countPings(ride)).toBe(0);
  expect(await backend.db.carPosition.count({ where: { rideId: ride.id } })).toBe(0);
});
