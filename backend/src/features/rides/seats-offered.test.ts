import { startTestBackend } from '@ekraah/test/backend';
import { bookSeats, requestSeatLock } from '@ekraah/test/bookings';
import { publishRide } from '@ekraah/test/rides';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

/** Three seats of a five-seater, with seat 2 booked. */
async function publishBookedRide() {
  const driver = await backend.createDriver();
  const ride = await publishRide(driver);
  await bookSeats(await backend.createUser(), ride, { seatNos: [2] });
  const setSeatsOffered = (seatsOffered, caller = driver) =>
    caller.put(`/rides/${ride.id}/seats-offered`, { seatsOffered });
  return { ride, setSeatsOffered };
}

it('makes an added seat available to lock', async () => {
  const { ride, setSeatsOffered } = await publishBookedRide();

  await setSeatsOffered(4);

  const { status } = await requestSeatLock(await backend.createUser(), ride, { seatNos: [4] });
  expect(status).toBe(201);
});

it('withdraws a free seat, and changes nothing else', async () => {
  const { ride, setSeatsOffered } = await publishBookedRide();

  expect((await setSeatsOffered(2)).body).toEqual({ ...ride, seatsOffered: 2 });
});

it('refuses to withdraw a booked seat', async () => {
  const { setSeatsOffered } = await publishBookedRide();

  expect((await setSeatsOffered(1)).body.error.code).toBe('seat_in_use');
});

it('refuses more seats than the vehicle has', async () => {
  const { setSeatsOffered } = await publishBookedRide();

  expect((await setSeatsOffered(5)).body.error.fields).toEqual({
    seatsOffered: 'above_vehicle_seats',
  });
});

it('refuses another driver', async () => {
  const { setSeatsOffered } = await publishBookedRide();

  expect((await setSeatsOffered(4, await backend.createDriver())).status).toBe(403);
});
