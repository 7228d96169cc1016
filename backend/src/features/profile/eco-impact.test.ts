import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createCompletedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats, completeRide, pickUpRider, startRide } from '@ekraah/test/bookings';
import { expect, it } from 'vitest';
import { runTransaction } from '../../lib/context';
import { completeRideAsSupport } from '../ride-lifecycle';

const backend = await startTestBackend();

async function listMonths(user, query = {}) {
  return (await user.get('/me/eco-impact', query)).body;
}

it.each(['rider', 'driver'])('credits the %s of a 10 km segment with 1.2 kg', async (role) => {
  const scenario = await createCompletedRide(backend, {}, { fromKm: 5, toKm: 15 });

  const { items } = await listMonths(scenario[role]);

  expect(items[0]).toEqual({
    month: '2027-01',
    tripCount: 1,
    co2SavedKg: expect.closeTo(1.2),
    fuelSavedLitres: expect.closeTo(10 / 15),
  });
});

it("adds up two riders' savings as one trip of their driver", async () => {
  const { driver, ride, booking } = await createBookedRide(backend);
  const secondBooking = await bookSeats(await backend.createUser(), ride, { seatNos: [2] });

  await completeRide(backend, driver, ride, [booking, secondBooking]);

  expect((await listMonths(driver)).items[0]).toMatchObject({
    tripCount: 1,
    co2SavedKg: expect.closeTo(4.8),
  });
});

it('counts one trip for a driver whose two riders are dropped together by support', async () => {
  const { driver, ride, booking } = await createBookedRide(backend);
  const secondBooking = await bookSeats(await backend.createUser(), ride, { seatNos: [2] });
  await backend.setClock(ride.departAt);
  await startRide(driver, ride);
  await pickUpRider(driver, booking);
  await pickUpRider(driver, secondBooking);

  await runTransaction(backend.context, (transaction) =>
    completeRideAsSupport(transaction, ride.id),
  );

  const expectedTotals = { tripCount: 1, co2SavedKg: expect.closeTo(4.8) };
  expect((await listMonths(driver)).items[0]).toMatchObject(expectedTotals);
  expect(await backend.db.user.findUnique({ where: { id: driver.id } })).toMatchObject(
    expectedTotals,
  );
});

it('counts nothing before the drop', async () => {
  const { rider } = await createBookedRide(backend);

  expect((await listMonths(rider)).items[0]).toMatchObject({ tripCount: 0, co2SavedKg: 0 });
});

it('assigns a trip to its Indian month, not its UTC month', async () => {
  const { rider } = await createCompletedRide(backend, { departAt: '2027-02-01T01:00:00+05:30' });

  const { items } = await listMonths(rider, { limit: 2 });

  expect(items).toMatchObject([
    { month: '2027-02', tripCount: 1 },
    { month: '2027-01', tripCount: 0 },
  ]);
});

it('continues with earlier months on the next page', async () => {
  const user = await backend.createUser();
  const { nextCursor } = await listMonths(user, { limit: 4 });

  const page = await listMonths(user, { limit: 4, cursor: nextCursor });

  expect(page).toMatchObject({
    items: [{ month: '2026-09' }, { month: '2026-08' }],
    nextCursor: null,
  });
});
