import { SEAT_LOCK_DURATION_MS } from '@ekraah/core/bookings';
import { startTestBackend } from '@ekraah/test/backend';
import {
  createBookedRide,
  createCompletedRide,
  createOfferedRide,
} from '@ekraah/test/booking-scenarios';
import { lockSeats } from '@ekraah/test/bookings';
import { publishRide } from '@ekraah/test/rides';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

const LOCKED_RESPONSE = { status: 409, body: { error: { code: 'gender_locked' } } };

const changeGender = (user) => user.patch('/me', { gender: 'other' });

it.each(['rider', 'driver'])('refuses the %s of a live booking', async (role) => {
  const scenario = await createBookedRide(backend);

  expect(await changeGender(scenario[role])).toMatchObject(LOCKED_RESPONSE);
});

it.each(['rider', 'driver'])('allows the %s after the trip', async (role) => {
  const scenario = await createCompletedRide(backend);

  expect((await changeGender(scenario[role])).status).toBe(200);
});

it('refuses a rider who holds a seat lock', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  await lockSeats(rider, ride);

  expect(await changeGender(rider)).toMatchObject(LOCKED_RESPONSE);
});

it('allows a rider whose seat lock has expired', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  await lockSeats(rider, ride);
  await backend.advanceClock(SEAT_LOCK_DURATION_MS);

  expect((await changeGender(rider)).status).toBe(200);
});

it('refuses a driver who offers a same-gender ride', async () => {
  const driver = await backend.createDriver({ gender: 'female' });
  await publishRide(driver, { preferences: { sameGenderOnly: true } });

  expect(await changeGender(driver)).toMatchObject(LOCKED_RESPONSE);
});

it('allows a driver whose ride is open to all and has no riders', async () => {
  const { driver } = await createOfferedRide(backend);

  expect((await changeGender(driver)).status).toBe(200);
});
