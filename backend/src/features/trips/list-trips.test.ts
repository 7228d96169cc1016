import { startTestBackend } from '@ekraah/test/backend';
import { bookSeats } from '@ekraah/test/bookings';
import { DEFAULT_DEPART_AT, listTrips, publishRide, publishSeries } from '@ekraah/test/rides';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

async function bookNewRide(overrides = {}) {
  const [driver, rider] = await Promise.all([backend.createDriver(), backend.createUser()]);
  const ride = await publishRide(driver, overrides);
  return { driver, rider, ride, booking: await bookSeats(rider, ride) };
}

async function listRideIdsByPages(user, when) {
  const rideIds = [];
  let cursor = null;
  do {
    const { body } = await user.get('/me/trips', { when, limit: 2, ...(cursor && { cursor }) });
    rideIds.push(...body.items.map(({ ride }) => ride.id));
    cursor = body.nextCursor;
  } while (cursor);
  return rideIds;
}

it('gives a confirmed rider the boarding code and the whole plate', async () => {
  const { rider } = await bookNewRide();

  expect(await listTrips(rider)).toMatchObject([
    {
      role: 'rider',
      driver: { name: 'Arjun' },
      vehicle: { plate: expect.stringMatching(/^MH 12 AB \d{4}$/) },
      booking: { status: 'confirmed', boardingCode: expect.stringMatching(/^\d{4}$/) },
    },
  ]);
});

it("gives a requester a masked plate and none of the driver's totals", async () => {
  const { rider } = await bookNewRide({ mode: 'approval' });

  const [trip] = await listTrips(rider);

  expect(trip.vehicle.plate).not.toMatch(/^MH 12 AB \d{4}$/);
  expect(trip.totals).toBeUndefined();
});

it.each([
  ['instant', { seatsBooked: 1, pendingRequestCount: 0, earnedInr: 0, expectedInr: 80 }],
  ['approval', { seatsBooked: 0, pendingRequestCount: 1, earnedInr: 0, expectedInr: 0 }],
])('gives the driver the totals of a ride in %s mode', async (mode, totals) => {
  const { driver } = await bookNewRide({ mode });

  expect(await listTrips(driver)).toMatchObject([{ role: 'driver', totals }]);
});

it('counts a declined request as cancelled', async () => {
  const { driver, rider, booking } = await bookNewRide({ mode: 'approval' });

  await driver.post(`/bookings/${booking.id}/decline`);

  expect(await listTrips(rider)).toEqual([]);
  expect(await listTrips(rider, 'cancelled')).toMatchObject([{ booking: { status: 'declined' } }]);
});

it('counts a finished trip as past in both roles', async () => {
  const { driver, rider, ride, booking } = await bookNewRide();
  await backend.setClock(DEFAULT_DEPART_AT);
  await driver.post(`/rides/${ride.id}/start`, ride.origin);
  await driver.post(`/bookings/${booking.id}/pickup`);

  await driver.post(`/bookings/${booking.id}/drop`);

  expect(await listTrips(rider, 'past')).toMatchObject([{ booking: { status: 'dropped' } }]);
  expect(await listTrips(driver, 'past')).toMatchObject([{ totals: { earnedInr: 80 } }]);
});

it('pages upcoming trips of both roles in time order', async () => {
  const user = await backend.createDriver();
  const { rides } = await publishSeries(user, { endDate: '2027-01-14' });
  const bookedRide = await publishRide(await backend.createDriver(), {
    departAt: '2027-01-12T18:00:00+05:30',
  });
  await bookSeats(user, bookedRide);

  const rideIds = await listRideIdsByPages(user, 'upcoming');

  expect(rideIds).toEqual(rides.toSpliced(2, 0, bookedRide).map(({ id }) => id));
});

it('pages cancelled trips that share a departure, latest first', async () => {
  const driver = await backend.createDriver();
  const rideIds = [];
  for (let count = 0; count < 5; count++) {
    const { id } = await publishRide(driver);
    await driver.post(`/rides/${id}/cancel`);
    rideIds.unshift(id);
  }

  expect(await listRideIdsByPages(driver, 'cancelled')).toEqual(rideIds);
});

it.each([{ when: 'tomorrow' }, { cursor: 'abc' }])('refuses the query %j', async (query) => {
  const user = await backend.createUser();

  expect((await user.get('/me/trips', query)).status).toBe(422);
});
