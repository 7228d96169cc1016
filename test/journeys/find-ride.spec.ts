import { createOfferedRide } from '@ekraah/test/booking-scenarios';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { choosePlace } from '@ekraah/test/browser/places';
import {
  getResultCards,
  searchRideSegment,
  searchTypedPlaces,
  setClockBeforeDeparture,
  setSearchTime,
} from '@ekraah/test/browser/rider';
import { listTrips, PLACES, publishRide } from '@ekraah/test/rides';

/** Passes Wakad within the tolerance of a search at the default time. */
const PUNE_RIDE = {
  origin: PLACES.hinjewadi,
  destination: PLACES.shivajinagar,
  departAt: '2027-01-10T12:12:00+05:30',
  pricePerSeatInr: 70,
};

async function offerRide(phone, { from, via, to }) {
  await phone.getByRole('button', { name: 'Offer ride' }).click();
  await choosePlace(phone, 'Leaving from', from);
  await choosePlace(phone, 'Going to', to);
  for (const stop of via) await choosePlace(phone, 'Add a stop', stop);
  await phone.getByLabel('Leaves').fill('18:00');
  await phone.getByRole('button', { name: 'Publish ride' }).click();
  await expect(phone.getByRole('heading', { name: 'Your ride is live' })).toBeVisible();
  await phone.close();
}

async function setTolerance(phone, name) {
  await phone.getByRole('button', { name: 'Time window' }).click();
  await phone.getByRole('radio', { name, exact: true }).click();
}

/** Books seat 2 on the best match, and ends on My trips. */
async function bookBestMatch(phone) {
  await getResultCards(phone).click();
  await phone.getByRole('checkbox', { name: 'Seat 2' }).click();
  await phone.getByRole('button', { name: 'Book', exact: true }).click();
  await phone.getByRole('button', { name: /^Pay ₹/ }).click();
  await expect(phone.getByRole('heading', { name: 'Your seat is booked' })).toBeVisible();
  await phone.getByRole('button', { name: 'Done' }).click();
}

test('a rider joins Pune to Mumbai from Lonavala to Panvel', async ({ backend, openPhone }) => {
  await offerRide(await openPhone(await backend.createDriver()), {
    from: 'Pune',
    via: [],
    to: 'Mumbai',
  });
  const rider = await backend.createUser();
  const phone = await openPhone(rider);

  await searchTypedPlaces(phone, 'Lonavala', 'Panvel');
  await setSearchTime(phone, '19:00');
  await setTolerance(phone, '2 h');
  await bookBestMatch(phone);

  const [{ ride, booking }] = await listTrips(rider);
  const expectedFareInr = Math.round((ride.pricePerSeatInr * booking.segmentKm) / ride.distanceKm);
  const tripCard = phone.getByRole('button', { name: /Confirmed.*Lonavala.*Panvel.*Seat 2/ });
  await expect(tripCard).toContainText(`₹${expectedFareInr}`);
});

test('a rider joins Hebbal to Electronic City from Marathahalli to Silk Board', async ({
  backend,
  openPhone,
}) => {
  await offerRide(await openPhone(await backend.createDriver()), {
    from: 'Hebbal',
    via: ['Marathahalli'],
    to: 'Electronic City',
  });
  const phone = await openPhone(await backend.createUser());

  await searchTypedPlaces(phone, 'Marathahalli', 'Silk Board');
  await setSearchTime(phone, '18:45');
  await setTolerance(phone, '30 min');
  await bookBestMatch(phone);

  await expect(
    phone.getByRole('button', { name: /Confirmed.*Marathahalli.*Silk Board.*Seat 2/ }),
  ).toBeVisible();
});

test('Acceptance check 4: En-route pricing', async ({ backend, openPhone }) => {
  const { rider, ride } = await createOfferedRide(backend);
  await setClockBeforeDeparture(backend, ride);
  const phone = await openPhone(rider);
  await searchRideSegment(phone, ride, { fromKm: 5, toKm: 15 });

  await getResultCards(phone).click();

  await expect(phone.getByRole('group', { name: 'Fare' })).toHaveText(
    'Whole ride, 20 km ₹80 Your part, 10 km 50% 1 seat ₹40',
    { useInnerText: true },
  );
});

test('Acceptance check 11: Location denied', async ({ backend, openPhone }) => {
  const { rider } = await createOfferedRide(backend, PUNE_RIDE);
  const phone = await openPhone(rider, { location: 'denied' });

  await searchTypedPlaces(phone, 'Wakad', 'Shivajinagar');

  await expect(getResultCards(phone)).toContainText('Join at Wakad');
});

test('the fare follows a pickup that moves along the route', async ({ backend, openPhone }) => {
  const { rider } = await createOfferedRide(backend, PUNE_RIDE);
  const phone = await openPhone(rider);
  await searchTypedPlaces(phone, 'Wakad', 'Shivajinagar');
  await getResultCards(phone).click();

  await phone.getByRole('button', { name: 'Change pickup' }).click();
  await phone.getByRole('dialog').getByRole('button').last().click();

  await expect(phone.getByRole('group', { name: 'Fare' })).toContainText(
    'The minimum fare applies ₹30 1 seat ₹30',
    { useInnerText: true },
  );
});

test('a search with no match offers a ride at another time', async ({ backend, openPhone }) => {
  const { rider, ride } = await createOfferedRide(backend);
  const phone = await openPhone(rider);

  await searchRideSegment(phone, ride);

  await expect(phone.getByRole('button', { name: '6:00 pm 5 h 45 min later' })).toBeVisible();
});

test('a search with no match can become a ride alert', async ({ backend, openPhone }) => {
  const rider = await backend.createUser();
  const phone = await openPhone(rider);
  await searchTypedPlaces(phone, 'Wakad', 'Shivajinagar');

  await phone.getByRole('button', { name: 'Tell me when one appears' }).click();

  await expect(phone.getByText("We'll tell you")).toBeVisible();
  expect((await rider.get('/me/ride-alerts')).body.items).toMatchObject([
    { from: { label: 'Wakad' }, to: { label: 'Shivajinagar' } },
  ]);
});

test.describe('a rider who set same-gender-only and has no approved ID', () => {
  async function searchRideOfDriver({ backend, openPhone }, driverGender) {
    await publishRide(await backend.createDriver({ gender: driverGender }), PUNE_RIDE);
    const phone = await openPhone(
      await backend.createUser({ gender: 'female', preferences: { sameGenderOnly: true } }),
    );
    await searchTypedPlaces(phone, 'Wakad', 'Shivajinagar');
    return phone;
  }

  async function disablePreference(phone) {
    await phone.getByRole('button', { name: 'Change preferences' }).click();
    await phone.getByRole('switch', { name: 'Same gender only' }).click();
    await phone.getByRole('button', { name: 'Save' }).click();
  }

  test('can disable it from a search that it empties', async ({ backend, openPhone }) => {
    const phone = await searchRideOfDriver({ backend, openPhone }, 'male');
    await expect(phone.getByText('No rides match yet')).toBeVisible();

    await disablePreference(phone);

    await expect(getResultCards(phone)).toContainText('Join at Wakad');
  });

  test('can disable it from a ride, to book', async ({ backend, openPhone }) => {
    const phone = await searchRideOfDriver({ backend, openPhone }, 'female');
    await getResultCards(phone).click();
    await expect(phone.getByRole('button', { name: 'Verify your ID' })).toBeVisible();

    await disablePreference(phone);

    await expect(phone.getByRole('button', { name: 'Book', exact: true })).toBeEnabled();
  });
});
