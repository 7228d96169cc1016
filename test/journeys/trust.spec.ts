import { HOUR_MS } from '@ekraah/core/time';
import { requireSuccess } from '@ekraah/test/api-client';
import { createBookedRide, createCompletedRide } from '@ekraah/test/booking-scenarios';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { purgeUser } from '@ekraah/test/privacy';
import { rateUser } from '@ekraah/test/ratings';
import { postSuspension } from '@ekraah/test/review';
import { raiseSos } from '@ekraah/test/safety';

const getButton = (scope, name) => scope.getByRole('button', { name });
const getDialog = (phone, name) => phone.getByRole('dialog', { name });

async function openFromProfile(phone, name) {
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await getButton(phone, name).click();
}

async function openPastTrip(phone) {
  await phone.getByRole('tab', { name: 'My trips' }).click();
  await phone.getByText('Past', { exact: true }).click();
  await getButton(phone, 'Completed').click();
}

async function createRatedTrip(backend) {
  const trip = await createCompletedRide(backend);
  await rateUser(trip.rider, trip.ride, trip.driver, { comment: 'Very smooth' });
  return trip;
}

test('Acceptance check 12: Data deletion', async ({ openPhone }) => {
  const phone = await openPhone();
  async function signIn() {
    await getButton(phone, 'Continue with Google').click();
    await getButton(phone, /Meera Iyer/).click();
  }
  await signIn();

  await openFromProfile(phone, 'Delete my data');
  await expect(phone.getByText('It costs nothing')).toBeVisible();
  await getButton(phone, 'Delete my data').click();
  await getButton(phone, 'Delete and sign out').click();
  await getButton(getDialog(phone, 'Deletion pending'), 'Done').click();

  await signIn();
  await expect(phone.getByText('It will be erased for good on')).toContainText('7 Feb');
  await getButton(phone, 'Keep my account').click();
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('deletion names the rupees that it would cost', async ({ backend, openPhone }) => {
  const { rider } = await createBookedRide(backend);
  await backend.advanceClock(5 * HOUR_MS);
  const phone = await openPhone(rider);

  await openFromProfile(phone, 'Delete my data');
  await expect(phone.getByText('1 booking is cancelled')).toBeVisible();
  await getButton(phone, 'Delete my data').click();

  await expect(phone.getByText('That costs you ₹40.')).toBeVisible();
});

test('a user downloads their data', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);

  await openFromProfile(phone, 'Privacy and data');
  await getButton(phone, 'Download my data').click();

  await expect(getDialog(phone, 'Share sheet')).toContainText(user.user.phone);
});

test('a suspended user can reach support from Profile and Help', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  await requireSuccess(postSuspension(await backend.createReviewer(), user));
  const phone = await openPhone(user);

  await phone.getByRole('tab', { name: 'Profile' }).click();
  await expect(getButton(phone, 'Email support')).toBeVisible();

  await getButton(phone, 'Help').click();
  await expect(getButton(phone, 'help@ekraah.example')).toBeVisible();
});

test('a rider who closes the rating sheet can rate from the booking', async ({
  backend,
  openPhone,
}) => {
  const { driver, rider } = await createCompletedRide(backend);
  const phone = await openPhone(rider);
  await getButton(getDialog(phone, 'Rate your trip'), 'Close').click();

  await openPastTrip(phone);
  await getButton(phone, 'Rate your trip').click();
  await phone.getByRole('radio', { name: '4 stars' }).click();
  await phone.getByLabel('Comment for Arjun').fill('Careful driver');
  await getButton(phone, 'Submit').click();
  await expect(getButton(phone, 'See the ratings you gave')).toBeVisible();

  const driverPhone = await openPhone(driver);
  await getButton(getDialog(driverPhone, 'Rate your trip'), 'Close').click();
  await openFromProfile(driverPhone, 'Ratings received');
  await expect(driverPhone.getByText('Careful driver')).toBeVisible();
});

test('the rating sheet waits until an SOS is over', async ({ backend, openPhone }) => {
  const { rider, ride } = await createCompletedRide(backend);
  const incident = await raiseSos(rider, ride);
  const phone = await openPhone(rider);
  await openPastTrip(phone);
  await expect(getButton(phone, 'Rate your trip')).toBeVisible();
  await expect(getDialog(phone, 'Rate your trip')).toBeHidden();

  const reviewer = await backend.createReviewer();
  await requireSuccess(reviewer.post(`/review/incidents/${incident.id}/take`));
  await requireSuccess(reviewer.post(`/review/incidents/${incident.id}/close`, { note: 'Safe' }));

  await expect(getDialog(phone, 'Rate your trip')).toBeVisible();
});

test('a rider disputes a trip, and sees the refund', async ({ backend, openPhone }) => {
  const { rider } = await createRatedTrip(backend);
  const phone = await openPhone(rider);
  await openPastTrip(phone);

  await getButton(phone, 'Report a problem').click();
  await phone.getByRole('radio', { name: "I wasn't picked up" }).click();
  await getButton(phone, 'Send report').click();
  await expect(phone.getByText('₹80 is on hold')).toBeVisible();

  const reviewer = await backend.createReviewer();
  const { items } = await requireSuccess(reviewer.get('/review/cases', { status: 'open' }));
  const decision = { outcome: 'booking_refunded', note: 'No ping near the pickup' };
  await requireSuccess(reviewer.post(`/review/cases/${items[0].id}/decision`, decision));
  await expect(phone.getByText('Your ₹80 was refunded in full.')).toBeVisible();
});

test('a rider blocks their driver, then unblocks them in Profile', async ({
  backend,
  openPhone,
}) => {
  const { rider } = await createRatedTrip(backend);
  const phone = await openPhone(rider);
  await openPastTrip(phone);

  await getButton(phone, 'Arjun').click();
  await expect(getDialog(phone, 'Profile')).toContainText('Very smooth');
  await getButton(phone, 'Block Arjun').click();
  await getButton(phone, /^Block$/).click();
  await expect(getButton(phone, 'Unblock Arjun')).toBeVisible();

  await phone.reload();
  await openFromProfile(phone, 'Privacy and data');
  await getButton(phone, 'Blocked people').click();
  await getButton(phone, 'Unblock Arjun').click();
  await getButton(phone, /^Unblock$/).click();
  await expect(phone.getByText("You haven't blocked anyone")).toBeVisible();
});

test('a trip still opens after its driver is purged', async ({ backend, openPhone }) => {
  const { driver, rider } = await createCompletedRide(backend);
  await purgeUser(backend, driver);
  const phone = await openPhone(rider);

  await openPastTrip(phone);

  await expect(getButton(phone, 'Group chat')).toBeVisible();
  await expect(phone.getByText('Former member').filter({ visible: true })).toBeVisible();
});
