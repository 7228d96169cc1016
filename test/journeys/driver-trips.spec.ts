import { bookSeats, getBooking } from '@ekraah/test/bookings';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { listDepartures, publishRide, publishSeries } from '@ekraah/test/rides';
import { createBookedRide } from '@ekraah/test/booking-scenarios';

async function openTrips(openPhone, user) {
  const phone = await openPhone(user);
  await phone.getByRole('tab', { name: 'My trips' }).click();
  return phone;
}

test('a driver accepts a request', async ({ backend, openPhone }) => {
  const { driver } = await createBookedRide(backend, { mode: 'approval' });
  const phone = await openTrips(openPhone, driver);

  await phone.getByRole('button', { name: 'Accept' }).click();

  await expect(phone.getByRole('button', { name: '1 of 3 booked' })).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Request from Meera' })).toBeHidden();
});

test('a driver declines a request with a reason', async ({ backend, openPhone }) => {
  const { driver, rider, booking } = await createBookedRide(backend, { mode: 'approval' });
  const phone = await openTrips(openPhone, driver);

  await phone.getByRole('button', { name: 'Decline' }).click();
  await phone.getByRole('radio', { name: 'The car is full' }).click();
  await phone.getByRole('button', { name: 'Decline request' }).click();

  await expect(phone.getByText("You declined Meera's request")).toBeVisible();
  expect(await getBooking(rider, booking)).toMatchObject({
    status: 'declined',
    declineReason: 'The car is full',
  });
});

test('a driver sees the refund and the strike before cancelling', async ({
  backend,
  openPhone,
}) => {
  const { driver } = await createBookedRide(backend);
  const phone = await openTrips(openPhone, driver);
  await phone.getByRole('button', { name: '1 of 3 booked' }).click();

  await phone.getByRole('button', { name: 'Cancel ride' }).click();
  const sheet = phone.getByRole('dialog', { name: 'Cancel this ride?' });
  await expect(sheet).toContainText(/Total refund₹80.*You'll get a strike/);
  await sheet.getByRole('button', { name: 'Cancel ride' }).click();

  await expect(phone.getByText('This ride was cancelled')).toBeVisible();
});

test('a driver adds a seat to a booked ride', async ({ backend, openPhone }) => {
  const { driver } = await createBookedRide(backend);
  const phone = await openTrips(openPhone, driver);
  await phone.getByRole('button', { name: '1 of 3 booked' }).click();

  await phone.getByRole('button', { name: 'Increase Seats offered' }).click();
  await phone.getByRole('button', { name: 'Back' }).click();

  await expect(phone.getByRole('button', { name: '1 of 4 booked' })).toBeVisible();
});

test('a driver corrects a price above the cap, and saves the ride', async ({
  backend,
  openPhone,
}) => {
  const driver = await backend.createDriver();
  await publishRide(driver);
  const phone = await openTrips(openPhone, driver);
  await phone.getByRole('button', { name: '0 of 3 booked' }).click();
  await phone.getByRole('button', { name: 'Edit ride' }).click();

  await phone.getByRole('textbox', { name: 'Price per seat' }).fill('121');
  await expect(phone.getByText('above the cost-sharing limit')).toBeVisible();
  await phone.getByRole('button', { name: 'Decrease Price per seat' }).click();
  await phone.getByRole('button', { name: 'Save changes' }).click();

  await expect(phone.getByText('3 at ₹120 each')).toBeVisible();
});

test('a driver skips a date of a series and moves the unbooked ones', async ({
  backend,
  openPhone,
}) => {
  const driver = await backend.createDriver();
  const { rides } = await publishSeries(driver, { endDate: '2027-01-13' });
  await bookSeats(await backend.createUser(), rides[1]);
  const phone = await openTrips(openPhone, driver);
  await phone.getByRole('button', { name: 'Mon to Fri, 8:00 am' }).click();

  await phone.getByRole('button', { name: 'Skip Wed 13 Jan' }).click();
  await phone.getByRole('button', { name: 'Skip this date' }).click();
  await phone.getByRole('button', { name: 'Edit', exact: true }).click();
  await phone.getByLabel('Leaves').fill('08:30');
  await phone.getByRole('button', { name: 'Save changes' }).click();

  await expect(phone.getByRole('button', { name: 'Tomorrow, 8:30 am' })).toBeVisible();
  expect(await listDepartures(driver)).toEqual(['01-11 08:30', '01-12 08:00']);
});

test('a rider reads the boarding code offline, after a restart', async ({ backend, openPhone }) => {
  const { rider, booking } = await createBookedRide(backend);
  const phone = await openPhone(rider);
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain(booking.id);

  await phone.setOffline(true);
  await phone.reload();
  await phone.getByRole('tab', { name: 'My trips' }).click();

  await expect(phone.getByRole('button', { name: `Code ${booking.boardingCode}` })).toBeVisible();
});
