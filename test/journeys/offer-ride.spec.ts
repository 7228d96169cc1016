import { expect, test } from '@ekraah/test/browser/fixtures';
import { choosePlace } from '@ekraah/test/browser/places';
import { listDepartures, listTrips } from '@ekraah/test/rides';

async function openFormWithRoute(phone, from = 'Hinjewadi', to = 'Shivajinagar') {
  await phone.getByRole('button', { name: 'Offer ride' }).click();
  await choosePlace(phone, 'Leaving from', from);
  await choosePlace(phone, 'Going to', to);
}

test('Acceptance check 2: Publishing without verification', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());

  await phone.getByRole('button', { name: 'Offer ride' }).click();

  await expect(phone.getByRole('heading', { name: 'Verification', exact: true })).toBeVisible();
});

test('Acceptance check 3: Recurring ride', async ({ backend, openPhone }) => {
  // The list is virtualised, so it renders every ride only in a tall viewport.
  const phone = await openPhone(await backend.createDriver(), {
    viewport: { width: 390, height: 2000 },
  });
  await openFormWithRoute(phone);
  await phone.getByLabel('Leaves').fill('08:00');
  await phone.getByRole('radio', { name: 'Repeat' }).click();

  await phone.getByRole('button', { name: 'Publish 10 rides' }).click();
  await phone.getByRole('button', { name: 'Done' }).click();

  await expect(phone.getByRole('heading', { name: /^(Tomorrow|\w+ \d+ Jan)$/ })).toHaveText([
    'Tomorrow',
    'Tue 12 Jan',
    'Wed 13 Jan',
    'Thu 14 Jan',
    'Fri 15 Jan',
    'Mon 18 Jan',
    'Tue 19 Jan',
    'Wed 20 Jan',
    'Thu 21 Jan',
    'Fri 22 Jan',
  ]);
  await expect(phone.getByRole('button', { name: /^8:00 am/ })).toHaveCount(10);
});

test('a double-tapped Publish makes one ride', async ({ backend, openPhone }) => {
  const driver = await backend.createDriver();
  const phone = await openPhone(driver);
  await openFormWithRoute(phone);
  // Holding the request makes sure that both taps land on the form.
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await phone.route('**/rides', (route) => released.then(() => route.fallback()));

  await phone.getByRole('button', { name: 'Publish ride' }).dblclick();
  releaseRequests();

  await expect(phone.getByRole('heading', { name: 'Your ride is live' })).toBeVisible();
  expect(await listTrips(driver)).toHaveLength(1);
});

test('one tap publishes the return trip', async ({ backend, openPhone }) => {
  const driver = await backend.createDriver();
  const phone = await openPhone(driver);
  await openFormWithRoute(phone);
  await phone.getByLabel('Leaves').fill('18:00');
  await phone.getByRole('button', { name: 'Publish ride' }).click();

  await phone.getByRole('button', { name: 'Publish return trip' }).click();

  await expect(phone.getByRole('heading', { name: 'Your return trip is live' })).toBeVisible();
  expect(await listDepartures(driver)).toEqual(['01-10 18:00', '01-11 08:30']);
});

test('a ride from the current location starts at a public point', async ({
  backend,
  openPhone,
}) => {
  const driver = await backend.createDriver();
  const home = { lat: 18.59731, lng: 73.76894 };
  const phone = await openPhone(driver, { location: home });
  await openFormWithRoute(phone);

  await phone.getByRole('button', { name: 'Leaving from' }).click();
  await phone.getByRole('button', { name: 'Use my location' }).click();
  await expect(phone.getByText('Moved to a public point')).toBeVisible();
  await phone.getByRole('button', { name: 'Publish ride' }).click();

  await expect(phone.getByRole('heading', { name: 'Your ride is live' })).toBeVisible();
  const [{ ride }] = await listTrips(driver);
  expect(ride.origin).not.toMatchObject(home);
});

test('a weekly return trip follows its start date', async ({ backend, openPhone }) => {
  const driver = await backend.createDriver();
  const phone = await openPhone(driver);
  await openFormWithRoute(phone, 'Pune', 'Mumbai');
  await phone.getByLabel('Date', { exact: true }).fill('2027-01-15');
  await phone.getByLabel('Leaves').fill('09:00');
  await expect(phone.getByText(/^Suggested ₹/)).toBeVisible();
  await phone.getByRole('radio', { name: 'Repeat' }).click();
  await phone.getByRole('button', { name: 'Publish 2 rides' }).click();
  await expect(phone.getByRole('heading', { name: '2 rides are live' })).toBeVisible();

  await phone.getByLabel('Starts').fill('2027-01-17');
  await phone.getByRole('button', { name: 'Publish return trip' }).click();

  await expect
    .poll(() => listDepartures(driver))
    .toEqual(['01-15 09:00', '01-17 09:00', '01-22 09:00', '01-24 09:00']);
});
