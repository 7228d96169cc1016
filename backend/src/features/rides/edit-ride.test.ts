import { MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { bookSeats, lockSeats, postBookingAction } from '@ekraah/test/bookings';
import { publishRide, ROUTE_150_KM, ROUTE_20_KM } from '@ekraah/test/rides';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

async function publishEditableRide(overrides = {}) {
  const driver = await backend.createDriver();
  const ride = await publishRide(driver, overrides);
  return { driver, ride, editRide: (changes) => driver.patch(`/rides/${ride.id}`, changes) };
}

it('changes only the given fields', async () => {
  const { ride, editRide } = await publishEditableRide({ preferences: { pets: true } });

  const { body } = await editRide({ pricePerSeatInr: 95, preferences: { music: false } });

  expect(body).toEqual({
    ...ride,
    pricePerSeatInr: 95,
    preferences: { ...ride.preferences, music: false },
  });
});

it('plans the route again for new ends', async () => {
  const { editRide } = await publishEditableRide();

  expect((await editRide(ROUTE_150_KM)).body.distanceKm).toBeCloseTo(150, 1);
});

it('checks the unchanged price against the cap of a shorter route', async () => {
  const { editRide } = await publishEditableRide({ ...ROUTE_150_KM, pricePerSeatInr: 600 });

  expect((await editRide(ROUTE_20_KM)).body.error.fields).toEqual({
    pricePerSeatInr: 'above_price_cap',
  });
});

it.each([
  ['a booking', 'instant', bookSeats],
  ['a request', 'approval', bookSeats],
  ['a lock', 'instant', lockSeats],
])('refuses a ride with %s', async (_name, mode, holdSeats) => {
  const { ride, editRide } = await publishEditableRide({ mode });
  await holdSeats(await backend.createUser(), ride);

  const { status, body } = await editRide({ pricePerSeatInr: 95 });

  expect([status, body.error.code]).toEqual([409, 'ride_has_riders']);
});

it.each([
  ['15:59:59', 200],
  ['16:00:00', 409],
])('after its only rider cancels at %s, answers a move with %i', async (time, expectedStatus) => {
  const { ride, editRide } = await publishEditableRide();
  const rider = await backend.createUser();
  const booking = await bookSeats(rider, ride);
  await backend.setClock(`2027-01-10T${time}+05:30`);
  await postBookingAction(rider, booking, 'cancel');

  expect((await editRide({ departAt: '2027-02-10T18:00:00+05:30' })).status).toBe(expectedStatus);
});

it('accepts an edit once the lock has expired', async () => {
  const { ride, editRide } = await publishEditableRide();
  await lockSeats(await backend.createUser(), ride);

  await backend.advanceClock(5 * MINUTE_MS);

  expect((await editRide({ pricePerSeatInr: 95 })).status).toBe(200);
});

it("quotes the ride's final price to a lock that races an edit", async () => {
  const { ride, editRide } = await publishEditableRide();
  const rider = await backend.createUser();

  const [lock, edit] = await Promise.all([
    lockSeats(rider, ride),
    editRide({ pricePerSeatInr: 95 }),
  ]);

  expect([
    [200, 95],
    [409, 80],
  ]).toContainEqual([edit.status, lock.quote.farePerSeatInr]);
});

it('refuses a cancelled ride', async () => {
  const { driver, ride, editRide } = await publishEditableRide();
  await driver.post(`/rides/${ride.id}/cancel`);

  expect((await editRide({ pricePerSeatInr: 95 })).body.error.code).toBe('ride_not_editable');
});

it("refuses a time that overlaps the driver's own booking", async () => {
  const { driver, editRide } = await publishEditableRide();
  const departAt = '2027-01-11T09:00:00+05:30';
  await bookSeats(driver, await publishRide(await backend.createDriver(), { departAt }));

  expect((await editRide({ departAt })).body.error.code).toBe('schedule_conflict');
});

it('refuses another driver', async () => {
  const { ride } = await publishEditableRide();
  const stranger = await backend.createDriver();

  expect((await stranger.patch(`/rides/${ride.id}`, { seatsOffered: 1 })).status).toBe(403);
});
