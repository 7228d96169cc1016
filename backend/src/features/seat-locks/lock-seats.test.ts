import { HOUR_MS, MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createOfferedRide } from '@ekraah/test/booking-scenarios';
import { lockSeats, requestSeatLock } from '@ekraah/test/bookings';
import { publishRide, ROUTE_150_KM } from '@ekraah/test/rides';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();

/** `locked`, or the error code, for a new rider's attempt to lock seats. */
async function getNewRiderOutcome(ride, options = {}, profile = {}) {
  const { body } = await requestSeatLock(await backend.createUser(profile), ride, options);
  return body.error?.code ?? 'locked';
}

it('holds a seat for 5 minutes at the segment fare', async () => {
  const { rider, ride } = await createOfferedRide(backend);

  const { status, body } = await requestSeatLock(rider, ride, { fromKm: 5, toKm: 15 });

  expect(status).toBe(201);
  expect(body).toMatchObject({
    expiresAt: '2027-01-10T06:35:00.000Z',
    quote: { farePerSeatInr: 40 },
  });
});

it('locks several seats all or none', async () => {
  const { ride } = await createBookedRide(backend);

  expect(await getNewRiderOutcome(ride, { seatNos: [1, 2] })).toBe('seat_taken');
  expect(await getNewRiderOutcome(ride, { seatNos: [2] })).toBe('locked');
});

it('frees an expired lock without waiting for the sweep', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  const { expiresAt } = await lockSeats(rider, ride);

  await backend.standIns.clock.setTime(expiresAt);

  expect(await getNewRiderOutcome(ride)).toBe('locked');
});

it('frees a released lock', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  const { lockId } = await lockSeats(rider, ride);

  await rider.delete(`/seats/lock/${lockId}`);

  expect(await getNewRiderOutcome(ride)).toBe('locked');
});

it('does not release a lock that has a booking', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  const { lockId } = await lockSeats(rider, ride);
  await rider.post('/bookings', { lockId });

  expect((await rider.delete(`/seats/lock/${lockId}`)).status).toBe(409);
  expect(await getNewRiderOutcome(ride)).toBe('seat_taken');
});

describe('a second lock', () => {
  it('frees the seats of the first on another ride', async () => {
    const { rider, ride } = await createOfferedRide(backend);
    await lockSeats(rider, ride);

    await lockSeats(rider, await publishRide(await backend.createDriver()));

    expect(await getNewRiderOutcome(ride)).toBe('locked');
  });

  it.each(['replaced', 'released'])(
    'keeps the expiry of a %s lock on the same ride',
    async (ending) => {
      const { rider, ride } = await createOfferedRide(backend);
      const firstLock = await lockSeats(rider, ride);
      await backend.advanceClock(4 * MINUTE_MS);
      if (ending === 'released') await rider.delete(`/seats/lock/${firstLock.lockId}`);

      expect((await lockSeats(rider, ride)).expiresAt).toBe(firstLock.expiresAt);
    },
  );

  it('leaves the first in place when it is refused', async () => {
    const { ride } = await createBookedRide(backend);
    const rider = await backend.createUser();
    const { lockId } = await lockSeats(rider, ride, { seatNos: [2] });

    await requestSeatLock(rider, ride, { seatNos: [1] });

    expect((await rider.post('/bookings', { lockId })).status).toBe(200);
  });
});

it('makes a rider wait an hour after three expired locks on one ride', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  for (let count = 0; count < 3; count++)
    await backend.setClock((await lockSeats(rider, ride)).expiresAt);

  await backend.advanceClock(HOUR_MS - 1);
  expect((await requestSeatLock(rider, ride)).body.error.code).toBe('seat_lock_cooldown');
  await backend.advanceClock(1);
  expect((await requestSeatLock(rider, ride)).status).toBe(201);
});

it.each([
  [true, 60, 'locked'],
  [true, 59, 'seat_taken'],
  [false, 60, 'seat_taken'],
])(
  'with reuseSeats %s and km 0–60 booked, km %i–150 is %s',
  async (reuseSeats, fromKm, expected) => {
    const { ride } = await createBookedRide(backend, { ...ROUTE_150_KM, reuseSeats }, { toKm: 60 });

    expect(await getNewRiderOutcome(ride, { fromKm })).toBe(expected);
  },
);

describe('refusals', () => {
  it.each([
    [{ seatNos: [4] }, { seatNos: 'seat_not_offered' }],
    [{ seatNos: [1, 1] }, { seatNos: 'duplicate_items' }],
    [{ fromKm: 15, toKm: 5 }, { from: 'off_route' }],
  ])('names the invalid field of %j', async (options, fields) => {
    const { rider, ride } = await createOfferedRide(backend);

    expect(await requestSeatLock(rider, ride, options)).toMatchObject({
      status: 422,
      body: { error: { fields } },
    });
  });

  it("refuses the driver's own ride", async () => {
    const { driver, ride } = await createOfferedRide(backend);

    expect((await requestSeatLock(driver, ride)).body.error.code).toBe('own_ride');
  });

  it('refuses an unfinished profile', async () => {
    const { ride } = await createOfferedRide(backend);
    const rider = await backend.signIn({ sub: 'unfinished-profile' });

    expect((await requestSeatLock(rider, ride)).body.error.code).toBe('profile_incomplete');
  });

  it('refuses a second live booking on one ride', async () => {
    const { rider, ride } = await createBookedRide(backend, {}, { toKm: 5 });

    const { body } = await requestSeatLock(rider, ride, { seatNos: [2], fromKm: 10 });

    expect(body.error.code).toBe('already_booked');
  });

  it("refuses a trip that overlaps another of the rider's", async () => {
    const { rider } = await createBookedRide(backend);
    const otherRide = await publishRide(await backend.createDriver());

    expect((await requestSeatLock(rider, otherRide)).body.error.code).toBe('schedule_conflict');
  });

  it('refuses another gender once a same-gender rider holds a seat', async () => {
    const ride = await publishRide(await backend.createDriver({ gender: 'female' }));
    const profile = {
      gender: 'female',
      verified: 'identity',
      preferences: { sameGenderOnly: true },
    };
    await lockSeats(await backend.createUser(profile), ride, { seatNos: [2] });

    expect(await getNewRiderOutcome(ride, {}, { gender: 'male', verified: 'identity' })).toBe(
      'same_gender_only',
    );
  });
});
