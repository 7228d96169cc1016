import { randomUUID } from 'node:crypto';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { bookSeats, lockSeats, postBookingAction } from '@ekraah/test/bookings';
import { PLACES, publishRide, ROUTE_150_KM } from '@ekraah/test/rides';
import {
  buildTripEndsQuery,
  getRideDetail,
  insertBlock,
  toTripEndsQuery,
} from '@ekraah/test/search';
import { beforeEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();

let driver, rider, coRider;

beforeEach(async () => {
  [driver, rider, coRider] = await Promise.all([
    backend.createDriver({ gender: 'female' }),
    backend.createUser(),
    backend.createUser({ name: 'Neha Joshi' }),
  ]);
});

describe('quote', () => {
  it('charges ₹40 for 10 km of a 20 km ride at ₹80', async () => {
    const ride = await publishRide(driver);

    const { quote } = await getRideDetail(rider, ride, buildTripEndsQuery(ride, 5, 15));

    expect(quote).toMatchObject({ segmentKm: 10, farePerSeatInr: 40 });
  });

  it('is null without points', async () => {
    expect((await getRideDetail(rider, await publishRide(driver))).quote).toBeNull();
  });

  it('is null for points that do not fit the route', async () => {
    const ride = await publishRide(driver);

    const detail = await getRideDetail(rider, ride, buildTripEndsQuery(ride, 15, 5));

    expect(detail).toMatchObject({ quote: null, viewer: { canBook: false, refusal: 'off_route' } });
  });

  it('needs all four coordinates', async () => {
    const response = await rider.get(`/rides/${randomUUID()}`, {
      fromLat: 18,
      fromLng: 73,
      toLat: 19,
    });

    expect(response.body.error.fields).toEqual({ toLng: 'required' });
  });
});

describe('seats', () => {
  it('shows the initial of a confirmed rider, and nothing of one who is still paying', async () => {
    const ride = await publishRide(driver);
    await bookSeats(coRider, ride, { seatNos: [1] });
    await lockSeats(await backend.createUser(), ride, { seatNos: [2] });

    expect((await getRideDetail(rider, ride)).seats).toEqual([
      { seatNo: 1, free: false, isOwn: false, occupantInitial: 'N' },
      { seatNo: 2, free: false, isOwn: false, occupantInitial: null },
      { seatNo: 3, free: true, isOwn: false, occupantInitial: null },
    ]);
  });

  it('shows the occupant of a reused seat only to the driver', async () => {
    const ride = await publishRide(driver, { ...ROUTE_150_KM, reuseSeats: true });
    await bookSeats(coRider, ride, { seatNos: [1], fromKm: 60 });

    const details = await Promise.all([rider, driver].map((user) => getRideDetail(user, ride)));

    expect(details.map(({ seats }) => seats[0].occupantInitial)).toEqual([null, 'N']);
  });

  it.each([
    [60, true],
    [59, false],
  ])('shows a reused seat, held to km 60, from km %s as free: %s', async (fromKm, expected) => {
    const ride = await publishRide(driver, { ...ROUTE_150_KM, reuseSeats: true });
    await lockSeats(coRider, ride, { toKm: 60 });

    const { seats } = await getRideDetail(rider, ride, buildTripEndsQuery(ride, fromKm));

    expect(seats[0].free).toBe(expected);
  });
});

describe('stops', () => {
  const CITY_ROUTE = {
    origin: PLACES.hebbal,
    via: [PLACES.marathahalli],
    destination: PLACES.electronicCity,
  };

  it('run from the origin to the destination, through the via point', async () => {
    const ride = await publishRide(driver, CITY_ROUTE);

    const { stops } = await getRideDetail(rider, ride);

    expect(stops[0]).toMatchObject({ label: 'Hebbal', km: 0, at: ride.departAt });
    expect(stops.at(-1)).toMatchObject({ label: 'Electronic City', at: ride.arriveAt });
    expect(stops.map((stop) => stop.label)).toContain('Marathahalli');
  });

  it('give their own kilometre and time when chosen as the pickup', async () => {
    const ride = await publishRide(driver, CITY_ROUTE);
    const [, stop] = (await getRideDetail(rider, ride)).stops;

    const { quote } = await getRideDetail(rider, ride, toTripEndsQuery(stop, ride.destination));

    expect(quote).toMatchObject({ pickupKm: stop.km, pickupAt: stop.at });
  });
});

describe('viewer', () => {
  it('may book the free seats', async () => {
    const { viewer } = await getRideDetail(rider, await publishRide(driver));

    expect(viewer).toEqual({
      bookingId: null,
      isMember: false,
      canBook: true,
      refusal: null,
      maxSeatCount: 3,
    });
  });

  it('is pointed to their own booking', async () => {
    const ride = await publishRide(driver);
    const booking = await bookSeats(rider, ride);

    const { viewer } = await getRideDetail(rider, ride);

    expect(viewer).toMatchObject({ bookingId: booking.id, refusal: 'already_booked' });
  });

  it('is told when the ride is full', async () => {
    const ride = await publishRide(driver, { seatsOffered: 1 });
    await lockSeats(coRider, ride);

    expect((await getRideDetail(rider, ride)).viewer.refusal).toBe('ride_full');
  });

  it('may still book the last seat after locking it', async () => {
    const ride = await publishRide(driver, { seatsOffered: 1 });
    await lockSeats(rider, ride);

    const detail = await getRideDetail(rider, ride);

    expect(detail).toMatchObject({ seats: [{ isOwn: true }], viewer: { canBook: true } });
  });
});

describe('privacy', () => {
  async function canSeeFullPlate(viewer, ride) {
    const { plate } = await backend.db.vehicle.findUnique({ where: { id: ride.vehicleId } });
    return (await getRideDetail(viewer, ride)).vehicle.plate === plate;
  }

  it('masks the plate from a stranger', async () => {
    expect(await canSeeFullPlate(rider, await publishRide(driver))).toBe(false);
  });

  it.each([
    ['instant', true],
    ['approval', false],
  ])('shows the whole plate after paying for an %s ride: %s', async (mode, expected) => {
    const ride = await publishRide(driver, { mode });
    await bookSeats(rider, ride);

    expect(await canSeeFullPlate(rider, ride)).toBe(expected);
  });

  it('masks the plate again after a cancellation', async () => {
    const ride = await publishRide(driver);
    await requireSuccess(postBookingAction(rider, await bookSeats(rider, ride), 'cancel'));

    expect(await canSeeFullPlate(rider, ride)).toBe(false);
  });

  it('reveals no surname, contact detail, gender or pickup of anyone', async () => {
    const ride = await publishRide(driver);
    const booking = await bookSeats(coRider, ride, { fromKm: 7.321 });

    const detail = await getRideDetail(rider, ride);

    expect(detail.coRiders).toMatchObject([{ name: 'Neha' }]);
    expect(JSON.stringify(detail)).not.toMatch(/Joshi|Deshmukh|\+91|example\.com|female|7\.321\b/);
    expect(JSON.stringify(detail)).not.toContain(String(booking.pickup.lat));
  });

  it.each([
    [{ gender: 'female', verified: 'identity' }, 200],
    [{ gender: 'female', verified: 'none' }, 403],
    [{ gender: 'male', verified: 'identity' }, 403],
  ])('answers %j about a same-gender ride with %s', async (profile, expectedStatus) => {
    const ride = await publishRide(driver, { preferences: { sameGenderOnly: true } });
    const viewer = await backend.createUser(profile);

    expect((await viewer.get(`/rides/${ride.id}`)).status).toBe(expectedStatus);
  });

  it('hides a ride from someone whom its driver blocked', async () => {
    const ride = await publishRide(driver);
    await insertBlock(backend, driver, rider);

    expect((await rider.get(`/rides/${ride.id}`)).body.error.code).toBe('ride_unavailable');
  });

  it('still shows a ride to a booked rider whom a co-rider blocks', async () => {
    const ride = await publishRide(driver);
    await bookSeats(rider, ride, { seatNos: [1] });
    await bookSeats(coRider, ride, { seatNos: [2] });
    await insertBlock(backend, coRider, rider);

    expect((await rider.get(`/rides/${ride.id}`)).status).toBe(200);
  });
});

it('answers 404 for an unknown ride', async () => {
  expect((await rider.get(`/rides/${randomUUID()}`)).status).toBe(404);
});
