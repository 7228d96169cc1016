import { MINUTE_MS } from '@ekraah/core/time';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { lockSeats, requestSeatLock, startRide } from '@ekraah/test/bookings';
import { getPointAtKm, publishRide, ROUTE_150_KM } from '@ekraah/test/rides';
import { findSearchResult, insertBlock } from '@ekraah/test/search';
import { beforeEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const SAME_GENDER = { preferences: { sameGenderOnly: true } };
const ALLOWED = { isListed: true, refusal: undefined };

let driver, rider;

beforeEach(async () => {
  driver = await backend.createDriver({ gender: 'female' });
  rider = await createRider();
});

function createRider(profile = {}) {
  return backend.createUser({ gender: 'female', verified: 'identity', ...profile });
}

const buildRefusal = (refusal) => ({ isListed: false, refusal });

/** Searches for `ride` and then tries to lock its last seats, since both must agree. */
async function attemptJoin(user, ride, { seats = 1, ...segment } = {}) {
  const result = await findSearchResult(user, ride, { seats, toleranceMin: 720, ...segment });
  const seatNos = Array.from({ length: seats }, (_value, index) => ride.seatsOffered - index);
  const response = await requestSeatLock(user, ride, { seatNos, ...segment });
  return { isListed: result !== undefined, refusal: response.body.error?.code };
}

describe('people', () => {
  it("excludes the rider's own ride", async () => {
    expect(await attemptJoin(driver, await publishRide(driver))).toEqual(buildRefusal('own_ride'));
  });

  it('excludes a driver whom the rider blocked', async () => {
    const ride = await publishRide(driver);
    await insertBlock(backend, rider, driver);

    expect(await attemptJoin(rider, ride)).toEqual(buildRefusal('ride_unavailable'));
  });

  it('excludes a ride on which someone who blocked the rider holds a seat', async () => {
    const ride = await publishRide(driver);
    const coRider = await createRider();
    await lockSeats(coRider, ride);
    await insertBlock(backend, coRider, rider);

    expect(await attemptJoin(rider, ride)).toEqual(buildRefusal('ride_unavailable'));
  });

  it.each(['suspendedAt', 'deletionRequestedAt'])('excludes a driver with %s', async (column) => {
    const ride = await publishRide(driver);
    await backend.db.user.update({
      where: { id: driver.id },
      data: { [column]: await backend.getTime() },
    });

    expect(await attemptJoin(rider, ride)).toEqual(buildRefusal('driver_unavailable'));
  });

  it.each([
    ['identity', ALLOWED],
    ['none', buildRefusal('verified_riders_only')],
  ])('checks verification %s on a ride for verified riders', async (verified, expected) => {
    const ride = await publishRide(driver, { verifiedRidersOnly: true });

    expect(await attemptJoin(await createRider({ verified }), ride)).toEqual(expected);
  });
});

describe.each([
  ['its driver', () => publishRide(driver, SAME_GENDER)],
  [
    'a rider who holds a seat',
    async () => {
      const ride = await publishRide(driver);
      await lockSeats(await createRider(SAME_GENDER), ride);
      return ride;
    },
  ],
])('a ride made same-gender by %s', (_cause, createRide) => {
  it.each([
    ['takes a verified rider of that gender', {}, ALLOWED],
    ['excludes another gender', { gender: 'male' }, buildRefusal('same_gender_only')],
    ['excludes an unstated gender', { gender: null }, buildRefusal('same_gender_only')],
    ['excludes a rider with no ID', { verified: 'none' }, buildRefusal('same_gender_needs_id')],
  ])('%s', async (_title, profile, expected) => {
    expect(await attemptJoin(await createRider(profile), await createRide())).toEqual(expected);
  });

  it('excludes a request for two seats', async () => {
    const outcome = await attemptJoin(rider, await createRide(), { seats: 2 });

    expect(outcome).toEqual(buildRefusal('same_gender_one_seat'));
  });
});

describe('a rider who set same-gender-only', () => {
  beforeEach(async () => {
    rider = await createRider(SAME_GENDER);
  });

  it('joins a driver of the same gender', async () => {
    expect(await attemptJoin(rider, await publishRide(driver))).toEqual(ALLOWED);
  });

  it.each(['male', null])('does not join a driver whose gender is %s', async (gender) => {
    const ride = await publishRide(await backend.createDriver({ gender }));

    expect(await attemptJoin(rider, ride)).toEqual(buildRefusal('same_gender_only'));
  });

  it('does not join a rider of another gender', async () => {
    const ride = await publishRide(driver);
    await lockSeats(await createRider({ gender: 'male' }), ride);

    expect(await attemptJoin(rider, ride)).toEqual(buildRefusal('same_gender_only'));
  });

  it('sees an ordinary ride without an approved ID, but cannot book it', async () => {
    const unverifiedRider = await createRider({ ...SAME_GENDER, verified: 'none' });

    const outcome = await attemptJoin(unverifiedRider, await publishRide(driver));

    expect(outcome).toEqual({ isListed: true, refusal: 'same_gender_needs_id' });
  });

  it('stops binding the ride when the lock expires', async () => {
    const ride = await publishRide(driver);
    await lockSeats(rider, ride);
    await backend.advanceClock(5 * MINUTE_MS);

    expect(await attemptJoin(await createRider({ gender: 'male' }), ride)).toEqual(ALLOWED);
  });
});

describe('state of the ride', () => {
  it('excludes a cancelled ride', async () => {
    const ride = await publishRide(driver);
    await findSearchResult(rider, ride);
    await requireSuccess(driver.post(`/rides/${ride.id}/cancel`));

    expect(await attemptJoin(rider, ride)).toEqual(buildRefusal('ride_closed'));
  });

  it.each([
    ['instant', '18:00:00', ALLOWED],
    ['instant', '18:00:01', buildRefusal('pickup_passed')],
    ['approval', '17:29:59', ALLOWED],
    ['approval', '17:30:00', buildRefusal('requests_closed')],
  ])('checks an %s ride that leaves at 18:00 at %s', async (mode, time, expected) => {
    const ride = await publishRide(driver, { mode });
    await backend.setClock(`2027-01-10T${time}+05:30`);

    expect(await attemptJoin(rider, ride)).toEqual(expected);
  });

  it.each([
    [7, buildRefusal('pickup_passed')],
    [9, ALLOWED],
  ])('checks a pickup at km %s once an early car is at km 8', async (fromKm, expected) => {
    const ride = await publishRide(driver);
    await backend.setClock(ride.departAt);
    await startRide(driver, ride);
    const position = { ...getPointAtKm(ride, 8), progressKm: 8, at: ride.departAt };
    await backend.db.carPosition.upsert({
      where: { rideId: ride.id },
      create: { rideId: ride.id, ...position },
      update: position,
    });

    expect(await attemptJoin(rider, ride, { fromKm })).toEqual(expected);
  });
});

describe('seats', () => {
  it('counts a locked seat as taken', async () => {
    const ride = await publishRide(driver);
    await lockSeats(await createRider(), ride);

    expect((await findSearchResult(rider, ride)).freeSeatCount).toBe(2);
  });

  it('excludes a ride with too few free seats', async () => {
    const ride = await publishRide(driver);
    await lockSeats(await createRider(), ride);

    expect(await attemptJoin(rider, ride, { seats: 3 })).toEqual(buildRefusal('seat_taken'));
  });

  it.each([
    { reuseSeats: true, fromKm: 60, expected: ALLOWED },
    { reuseSeats: true, fromKm: 59, expected: buildRefusal('seat_taken') },
    { reuseSeats: false, fromKm: 60, expected: buildRefusal('seat_taken') },
  ])(
    'checks km $fromKm onwards on a seat held to km 60, with reuseSeats $reuseSeats',
    async ({ reuseSeats, fromKm, expected }) => {
      const ride = await publishRide(driver, { ...ROUTE_150_KM, seatsOffered: 1, reuseSeats });
      await lockSeats(await createRider(), ride, { toKm: 60 });

      expect(await attemptJoin(rider, ride, { fromKm })).toEqual(expected);
    },
  );
});
