import { startTestBackend, TEST_START_TIME } from '@ekraah/test/backend';
import {
  buildRideRequest,
  PLACES,
  publishRide,
  ROUTE_150_KM,
  ROUTE_20_KM,
} from '@ekraah/test/rides';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();

async function postRide(overrides = {}, profile = {}) {
  const driver = await backend.createDriver(profile);
  return driver.post('/rides', buildRideRequest(driver, overrides));
}

describe('a published ride', () => {
  it('has the route that the server planned', async () => {
    const { status, body } = await postRide();

    expect(status).toBe(201);
    expect(body).toEqual({
      rides: [
        expect.objectContaining({
          ...ROUTE_20_KM,
          status: 'scheduled',
          departAt: '2027-01-10T12:30:00.000Z',
          distanceKm: expect.closeTo(20, 2),
          seriesId: null,
        }),
      ],
    });
  });

  it("takes the driver's preferences where it states none", async () => {
    const { body } = await postRide(
      { preferences: { pets: true } },
      { preferences: { music: false, pets: false } },
    );

    expect(body.rides[0].preferences).toMatchObject({ music: false, pets: true });
  });

  it.each([undefined, '  '])('names a point whose label is %j', async (label) => {
    const { body } = await postRide({
      origin: { ...PLACES.lonavala, label },
      destination: PLACES.panvel,
    });

    expect(body.rides[0].origin).toEqual({
      ...PLACES.lonavala,
      label: expect.stringMatching(/Lonav/),
    });
  });

  it('may reuse seats from 50 km', async () => {
    const { body } = await postRide({ ...ROUTE_150_KM, reuseSeats: true });

    expect(body.rides[0].reuseSeats).toBe(true);
  });
});

describe('limits', () => {
  it.each([
    ['the price cap', { pricePerSeatInr: 120 }],
    ['a price of one rupee', { pricePerSeatInr: 1 }],
    ['every passenger seat', { seatsOffered: 4 }],
    ['a departure now', { departAt: TEST_START_TIME }],
    ['a departure 59 seconds ago', { departAt: '2027-01-10T11:59:01+05:30' }],
    ['a departure 90 days ahead', { departAt: '2027-04-10T12:00:00+05:30' }],
    ['approval 31 minutes ahead', { mode: 'approval', departAt: '2027-01-10T12:31:00+05:30' }],
  ])('accepts %s', async (_name, overrides) => {
    expect((await postRide(overrides)).status).toBe(201);
  });

  it.each([
    [{ pricePerSeatInr: 121 }, { pricePerSeatInr: 'above_price_cap' }],
    [{ pricePerSeatInr: 1e15 }, { pricePerSeatInr: 'above_price_cap' }],
    [{ pricePerSeatInr: 80.5 }, { pricePerSeatInr: 'not_integer' }],
    [{ pricePerSeatInr: -5 }, { pricePerSeatInr: 'too_small' }],
    [{ seatsOffered: 0 }, { seatsOffered: 'too_small' }],
    [{ seatsOffered: 5 }, { seatsOffered: 'above_vehicle_seats' }],
    [{ departAt: '2027-01-10T11:59:00+05:30' }, { departAt: 'departure_in_past' }],
    [{ departAt: '2027-04-10T12:00:01+05:30' }, { departAt: 'departure_too_far' }],
    [
      { mode: 'approval', departAt: '2027-01-10T12:30:00+05:30' },
      { departAt: 'departure_too_soon_for_approval' },
    ],
    [{ origin: undefined }, { origin: 'required' }],
    [{ destination: ROUTE_20_KM.origin }, { destination: 'route_too_short' }],
    [{ destination: { lat: 27.405, lng: 70.2 } }, { destination: 'route_too_short' }],
    [{ reuseSeats: true }, { reuseSeats: 'route_too_short_for_reuse' }],
    [
      { preferences: { sameGenderOnly: true } },
      { 'preferences.sameGenderOnly': 'driver_gender_unstated' },
    ],
  ])('refuses %j', async (overrides, expectedFields) => {
    const { status, body } = await postRide(overrides);

    expect(status).toBe(422);
    expect(body.error.fields).toEqual(expectedFields);
  });
});

describe('access', () => {
  it('refuses a user who is not a verified driver', async () => {
    const { vehicleId } = await backend.createDriver();

    const { status, body } = await postRide({ vehicleId }, { verified: 'identity' });

    expect([status, body.error.code]).toEqual([403, 'driver_not_verified']);
  });

  it("refuses another driver's vehicle", async () => {
    const { vehicleId } = await backend.createDriver();

    expect((await postRide({ vehicleId })).status).toBe(403);
  });

  it.each([
    [{ verification: 'pending' }, 'vehicle_not_approved'],
    [{ removedAt: new Date(TEST_START_TIME) }, 'not_found'],
  ])('refuses a vehicle with %j', async (data, expectedCode) => {
    const driver = await backend.createDriver();
    await backend.db.vehicle.update({ where: { id: driver.vehicleId }, data });

    const { body } = await driver.post('/rides', buildRideRequest(driver));

    expect(body.error.code).toBe(expectedCode);
  });

  it('refuses a suspended driver', async () => {
    const driver = await backend.createDriver();
    await backend.db.user.update({
      where: { id: driver.id },
      data: { suspendedAt: new Date(TEST_START_TIME) },
    });

    expect((await driver.post('/rides', buildRideRequest(driver))).status).toBe(403);
  });
});

describe("the driver's own schedule", () => {
  it('refuses a ride that overlaps another', async () => {
    const driver = await backend.createDriver();
    await publishRide(driver);

    const request = buildRideRequest(driver, { departAt: '2027-01-10T18:10:00+05:30' });
    const { status, body } = await driver.post('/rides', request);

    expect([status, body.error.code]).toEqual([409, 'schedule_conflict']);
  });

  it('accepts a ride that leaves as another arrives', async () => {
    const driver = await backend.createDriver();
    const { arriveAt } = await publishRide(driver);

    const { status } = await driver.post(
      '/rides',
      buildRideRequest(driver, { departAt: arriveAt }),
    );

    expect(status).toBe(201);
  });

  it('reports an invalid field before an overlap', async () => {
    const driver = await backend.createDriver();
    await publishRide(driver);

    const { status } = await driver.post(
      '/rides',
      buildRideRequest(driver, { pricePerSeatInr: 121 }),
    );

    expect(status).toBe(422);
  });
});
