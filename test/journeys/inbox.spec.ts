import { createBookedRide, createOfferedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats, getBooking } from '@ekraah/test/bookings';
import { expect, test } from '@ekraah/test/browser/fixtures';

test('a new notice arrives as a toast with a badge', async ({ backend, openPhone }) => {
  const { driver, rider, ride } = await createOfferedRide(backend, { mode: 'approval' });
  await bookSeats(rider, ride);
  const phone = await openPhone(driver);
  await expect(phone.getByRole('button', { name: 'Inbox, 1 unread' })).toBeVisible();

  await bookSeats(await backend.createUser({ name: 'Kabir Shah' }), ride, { seatNos: [2] });

  await expect(phone.getByRole('alert')).toContainText('Kabir is waiting for your answer');
  await expect(phone.getByRole('button', { name: 'Inbox, 2 unread' })).toBeVisible();
});

test('a booking that is confirmed before any navigation shows a toast', async ({
  backend,
  openPhone,
}) => {
  const { rider } = await createBookedRide(backend);
  const { ride } = await createOfferedRide(backend, { departAt: '2027-01-12T09:00:00+05:30' });
  const phone = await openPhone(rider);
  await expect(phone.getByRole('button', { name: 'Inbox, 1 unread' })).toBeVisible();

  await bookSeats(rider, ride);

  await expect(phone.getByRole('alert')).toContainText('Your seat is booked');
});

test('a driver accepts a request in the inbox', async ({ backend, openPhone }) => {
  const { driver, rider, booking } = await createBookedRide(backend, { mode: 'approval' });
  const phone = await openPhone(driver);
  await phone.getByRole('button', { name: 'Inbox' }).click();

  await phone.getByRole('button', { name: 'Accept' }).click();

  await expect(phone.getByRole('button', { name: 'Meera asked to join your ride' })).toBeVisible();
  await expect.poll(async () => (await getBooking(rider, booking)).status).toBe('confirmed');
});

test('closing the inbox clears the badge', async ({ backend, openPhone }) => {
  const { driver } = await createBookedRide(backend);
  const phone = await openPhone(driver);
  await phone.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await expect(phone.getByRole('button', { name: /New booking.*Unread/ })).toBeVisible();

  await phone.getByRole('button', { name: 'Back' }).click();

  await expect(phone.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});
