import { HOUR_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { bookSeats } from '@ekraah/test/bookings';
import { publishRide } from '@ekraah/test/rides';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

async function requestSeat() {
  const [driver, rider] = await Promise.all([backend.createDriver(), backend.createUser()]);
  const ride = await publishRide(driver, { mode: 'approval' });
  return { driver, rider, ride, booking: await bookSeats(rider, ride) };
}

it('lists a pending request with its rider and its ride', async () => {
  const { driver, ride, booking } = await requestSeat();

  expect((await driver.get('/me/requests')).body.items).toMatchObject([
    { booking: { id: booking.id }, rider: { name: 'Meera' }, ride: { id: ride.id } },
  ]);
});

it('drops a request from the list at its deadline', async () => {
  const { driver } = await requestSeat();

  await backend.advanceClock(2 * HOUR_MS);

  expect((await driver.get('/me/requests')).body.items).toEqual([]);
});

it("shows the driver neither a rider's surname, phone nor boarding code", async () => {
  const { driver, rider, ride, booking } = await requestSeat();
  await driver.post(`/bookings/${booking.id}/accept`);

  const { body } = await driver.get(`/rides/${ride.id}/roster`);

  expect(body.entries).toHaveLength(1);
  for (const privateText of ['Iyer', rider.user.phone, 'boardingCode']) {
    expect(JSON.stringify(body)).not.toContain(privateText);
  }
});

it('refuses the roster to a rider', async () => {
  const { rider, ride } = await requestSeat();

  expect((await rider.get(`/rides/${ride.id}/roster`)).status).toBe(403);
});

it('locates each via point along the route', async () => {
  const driver = await backend.createDriver();
  const ride = await publishRide(driver, {
    via: [{ lat: 27.43459, lng: 70.2, label: 'Canal bridge' }],
  });

  const { viaStops } = (await driver.get(`/rides/${ride.id}/roster`)).body;

  expect(viaStops).toMatchObject([{ label: 'Canal bridge', km: expect.closeTo(5, 1) }]);
});
