import { storeAirReadings } from '@ekraah/backend/features/air';
import { createPool, createPrismaClient } from '@ekraah/backend/lib/database';
import { MAX_READING_AGE_MS } from '@ekraah/core/air';
import { requireSuccess } from '@ekraah/test/api-client';
import { createBookedRide, createOfferedRide } from '@ekraah/test/booking-scenarios';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { choosePlace } from '@ekraah/test/browser/places';
import { PLACES, publishRide, ROUTE_20_KM } from '@ekraah/test/rides';
import { TEST_START_TIME } from '@ekraah/test/start-time';

/** Fits the ride that `publishRide` makes by default. */
function addCommute(rider) {
  const { origin, destination } = ROUTE_20_KM;
  return requireSuccess(
    rider.post('/me/commutes', { from: origin, to: destination, time: '18:00', weekdays: [7] }),
  );
}

async function storeAirReading({ databaseUrl }, aqi) {
  const pool = createPool(databaseUrl, { max: 1 }, () => undefined);
  const measuredAt = new Date(TEST_START_TIME);
  const context = { db: createPrismaClient(pool), clock: { now: () => measuredAt } };
  await storeAirReadings(context, [{ ...PLACES.wakad, station: 'Wakad, Pune', measuredAt, aqi }]);
  await pool.end();
}

const getCommuteCard = (phone) => phone.getByRole('group', { name: "Today's commute" });

test('a rider books a saved commute within three taps of Home', async ({ backend, openPhone }) => {
  const { rider } = await createOfferedRide(backend);
  await addCommute(rider);
  const phone = await openPhone(rider);

  await getCommuteCard(phone).getByRole('button', { name: 'Arjun' }).click();
  await phone.getByRole('button', { name: 'Book', exact: true }).click();
  await phone.getByRole('button', { name: 'Pay ₹80' }).click();

  await expect(phone.getByRole('heading', { name: 'Your seat is booked' })).toBeVisible();
});

test('the commute card shows a ride as soon as it is published', async ({ backend, openPhone }) => {
  const rider = await backend.createUser();
  await addCommute(rider);
  const phone = await openPhone(rider);
  await expect(getCommuteCard(phone)).toContainText('No ride yet');

  await publishRide(await backend.createDriver());

  await expect(getCommuteCard(phone).getByRole('button', { name: 'Arjun' })).toBeVisible();
});

test('a rider sets a commute with the way back', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.getByRole('button', { name: 'Set your commute' }).click();

  await choosePlace(phone, /^From,/, 'Wakad');
  await choosePlace(phone, /^To,/, 'Shivajinagar');
  await phone.getByRole('switch', { name: 'Add the way back' }).click();
  await phone.getByLabel('Return time').fill('18:30');
  await phone.getByRole('button', { name: 'Save commute' }).click();

  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('button', { name: 'Commutes and places' }).click();
  await expect(phone.getByRole('button', { name: 'Mon to Fri' })).toHaveText([
    /9:00 am.*Wakad.*Shivajinagar/,
    /6:30 pm.*Shivajinagar.*Wakad/,
  ]);
});

test('Home shows the booked commute offline, after a restart', async ({ backend, openPhone }) => {
  const { rider, booking } = await createBookedRide(backend);
  const commute = await addCommute(rider);
  const phone = await openPhone(rider);
  const readStorage = () => phone.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(commute.id);
  await expect.poll(readStorage).toContain(booking.rideId);

  await phone.setOffline(true);
  await phone.reload();

  await expect(getCommuteCard(phone)).toContainText(/Confirmed.*6:00 pm.*Arjun/);
});

test('the air chip shows a fresh reading, and hides a stale one', async ({
  backend,
  openPhone,
}) => {
  await storeAirReading(backend, 142);
  const phone = await openPhone(await backend.createUser());
  const chip = phone.getByRole('button', { name: 'AQI 142 · Moderate' });
  await chip.click();
  await expect(phone.getByText('Wakad, Pune')).toBeVisible();

  await backend.advanceClock(MAX_READING_AGE_MS);
  await phone.getByRole('button', { name: 'Back' }).click();

  await expect(phone.getByRole('button', { name: 'Find ride' })).toBeVisible();
  await expect(chip).toBeHidden();
});
