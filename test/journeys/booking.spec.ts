import { HOUR_MS, MINUTE_MS } from '@ekraah/core/time';
import { createBookedRide, createOfferedRide } from '@ekraah/test/booking-scenarios';
import { listWalletAmounts } from '@ekraah/test/bookings';
import { expect, test } from '@ekraah/test/browser/fixtures';
import {
  getResultCards,
  openUpcomingTrip,
  searchRideSegment,
  setClockBeforeDeparture,
  setSearchTime,
} from '@ekraah/test/browser/rider';

async function openRideDetail(phone, ride) {
  await searchRideSegment(phone, ride);
  await getResultCards(phone).click();
}

function pressBook(phone) {
  return phone.getByRole('button', { name: 'Book', exact: true }).click();
}

/** Holds each seat lock request until all have been sent, and returns their response statuses. */
async function pressBookSimultaneously(phones) {
  const heldRoutes = [];
  for (const [index, phone] of phones.entries()) {
    await phone.route('**/seats/lock', (route) => heldRoutes.push(route));
    await pressBook(phone);
    await expect.poll(() => heldRoutes.length).toBe(index + 1);
  }
  await Promise.all(heldRoutes.map((route) => route.fallback()));
  const responses = await Promise.all(heldRoutes.map((route) => route.request().response()));
  return responses.map((response) => response.status());
}

/** Returns the scenario, and a `phone` on Payment for seat 1 at ₹80. */
async function openPayment(backend, openPhone) {
  const scenario = await createOfferedRide(backend);
  await setClockBeforeDeparture(backend, scenario.ride);
  const phone = await openPhone(scenario.rider);
  await openRideDetail(phone, scenario.ride);
  await pressBook(phone);
  await expect(phone.getByText('Seat 1 held for you')).toBeVisible();
  return { ...scenario, phone };
}

test('Acceptance check 5: Seat contention', async ({ backend, openPhone }) => {
  const { rider, ride } = await createOfferedRide(backend);
  await setClockBeforeDeparture(backend, ride);
  const phones = [await openPhone(rider), await openPhone(await backend.createUser())];
  for (const phone of phones) {
    await openRideDetail(phone, ride);
    await phone.getByRole('checkbox', { name: 'Seat 2' }).click();
  }

  const statuses = await pressBookSimultaneously(phones);

  expect(statuses.toSorted()).toEqual([201, 409]);
  const winner = phones[statuses.indexOf(201)];
  const loser = phones[statuses.indexOf(409)];
  await winner.getByRole('button', { name: 'Pay ₹80' }).click();
  await expect(winner.getByText('₹80 paid · Seat 2')).toBeVisible();
  await expect(loser.getByText('Seat taken', { exact: true })).toBeVisible();
  await expect(loser.getByRole('checkbox', { name: 'Seat 2, rear left, Taken' })).toBeDisabled();
});

test('Acceptance check 6: Approval timeout', async ({ backend, openPhone }) => {
  const { rider, ride } = await createOfferedRide(backend, { mode: 'approval' });
  const phone = await openPhone(rider);
  await searchRideSegment(phone, ride);
  await setSearchTime(phone, '18:00');
  await getResultCards(phone).click();
  await phone.getByRole('button', { name: 'Request', exact: true }).click();
  await phone.getByRole('button', { name: 'Send request' }).click();
  await expect(phone.getByRole('heading', { name: 'Request sent' })).toBeVisible();

  await backend.advanceClock(2 * HOUR_MS);

  await expect(phone.getByRole('heading', { name: 'Request declined' })).toBeVisible();
  await expect
    .poll(() => backend.listGatewayOrders())
    .toMatchObject([{ heldInr: 0, capturedInr: 0 }]);
});

test('a late request states the half refund only for after its acceptance', async ({
  backend,
  openPhone,
}) => {
  const { rider, ride } = await createOfferedRide(backend, { mode: 'approval' });
  await backend.setClock('2027-01-10T17:00:00+05:30');
  const phone = await openPhone(rider);
  await searchRideSegment(phone, ride);
  await setSearchTime(phone, '18:00');
  await getResultCards(phone).click();

  await phone.getByRole('button', { name: 'Request', exact: true }).click();

  await expect(phone.getByText("Once it's accepted, cancelling refunds ₹40")).toBeVisible();
});

test('Acceptance check 7: Late cancellation', async ({ backend, openPhone }) => {
  const { rider } = await createBookedRide(backend);
  await backend.setClock('2027-01-10T17:00:00+05:30');
  const phone = await openPhone(rider);
  await openUpcomingTrip(phone, 'Confirmed');

  await phone.getByRole('button', { name: 'Cancel booking' }).click();
  await phone.getByRole('button', { name: 'Cancel and get ₹40 back' }).click();

  await expect(phone.getByRole('heading', { name: 'Booking cancelled' })).toBeVisible();
  await phone.getByRole('button', { name: 'Back', exact: true }).click();
  await phone.getByRole('tab', { name: 'Wallet' }).click();
  await expect(phone.getByRole('button', { name: /50% refund.*₹40/ })).toBeVisible();
});

test('a refund that drops while the rider decides is confirmed again', async ({
  backend,
  openPhone,
}) => {
  const { rider, booking } = await createBookedRide(backend);
  const phone = await openPhone(rider);
  await openUpcomingTrip(phone, 'Confirmed');
  await phone.getByRole('button', { name: 'Cancel booking' }).click();
  await phone.route(`**/bookings/${booking.id}/cancel`, async (route) => {
    await backend.setClock('2027-01-10T16:00:00+05:30');
    await route.fallback();
  });

  await phone.getByRole('button', { name: 'Cancel and get ₹80 back' }).click();

  await expect(phone.getByRole('button', { name: 'Cancel and get ₹40 back' })).toBeVisible();
  expect(await listWalletAmounts(rider)).toEqual([['payment', 80]]);
});

test('a failed payment can be retried, and charges once', async ({ backend, openPhone }) => {
  const { rider, phone } = await openPayment(backend, openPhone);
  await backend.setPaymentBehaviour({ outcome: 'fail' });
  await phone.getByRole('button', { name: 'Pay ₹80' }).click();
  await expect(phone.getByRole('heading', { name: 'Payment failed' })).toBeVisible();
  await backend.setPaymentBehaviour({ outcome: 'pay' });

  await phone.getByRole('button', { name: 'Try again' }).click();
  await phone.getByRole('button', { name: 'Pay ₹80' }).click();

  await expect(phone.getByRole('heading', { name: 'Your seat is booked' })).toBeVisible();
  expect(await listWalletAmounts(rider)).toEqual([['payment', 80]]);
});

test('an expired seat lock can be renewed', async ({ backend, openPhone }) => {
  const { phone } = await openPayment(backend, openPhone);
  await phone.route('**/bookings', async (route) => {
    await backend.advanceClock(5 * MINUTE_MS);
    await route.fallback();
  });
  await phone.getByRole('button', { name: 'Pay ₹80' }).click();
  await expect(phone.getByRole('heading', { name: 'Your hold ran out' })).toBeVisible();

  await phone.getByRole('button', { name: 'Try again' }).click();

  await expect(phone.getByText('Seat 1 held for you')).toBeVisible();
});

test('leaving Payment releases the seat lock', async ({ backend, openPhone }) => {
  const { driver, ride, phone } = await openPayment(backend, openPhone);

  await phone.getByRole('button', { name: 'Back', exact: true }).click();

  await expect
    .poll(async () => (await driver.get(`/rides/${ride.id}`)).body.seats[0])
    .toMatchObject({ seatNo: 1, free: true });
});

test('a booking that was never opened is readable offline', async ({ backend, openPhone }) => {
  const { rider, ride, booking } = await createBookedRide(backend);
  const { vehicle } = (await rider.get(`/rides/${ride.id}`)).body;
  const phone = await openPhone(rider);
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain(booking.id);
  await phone.setOffline(true);
  await phone.reload();

  await openUpcomingTrip(phone, 'Confirmed');

  await expect(phone.getByRole('group', { name: 'Boarding code' })).toContainText(
    booking.boardingCode,
  );
  await expect(phone.getByRole('group', { name: 'Your trip' })).toContainText(vehicle.plate);
  await expect(
    phone.getByRole('button', { name: `Call ${rider.user.emergencyName}` }),
  ).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Cancel booking' })).toBeHidden();
});
