import { offsetPoint } from '@ekraah/core/geometry';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ekraah/core/time';
import { getStorageKey } from '@ekraah/dev/preview/phone-storage';
import {
  createBookedRide,
  createOfferedRide,
  createStartedRide,
} from '@ekraah/test/booking-scenarios';
import { bookSeats, getBooking, pickUpRider, startRide } from '@ekraah/test/bookings';
import { expect as baseExpect, test } from '@ekraah/test/browser/fixtures';
import { getRatingTotals } from '@ekraah/test/ratings';
import { getPointAtKm, listTrips } from '@ekraah/test/rides';
import { sendPing } from '@ekraah/test/tracking';

// A car that is placed far from its last position moves only after three pings agree.
const expect = baseExpect.configure({ timeout: 45 * SECOND_MS });

const getButton = (phone, name) => phone.getByRole('button', { name });
const getRatingSheet = (phone) => phone.getByRole('dialog', { name: 'Rate your trip' });
const getHeading = (phone, name) => phone.getByRole('heading', { name });

async function openLiveTrip(openPhone, user, options = {}) {
  const phone = await openPhone(user, options);
  await getButton(phone, 'Open live trip').click();
  return phone;
}

async function pressStart(phone) {
  await phone.getByRole('tab', { name: 'My trips' }).click();
  await getButton(phone, 'of 3 booked').click();
  await getButton(phone, 'Start ride').click();
  await getButton(phone, 'Start now').click();
}

async function enterBoardingCode(phone, name, code) {
  await getButton(phone, `Picked up ${name}`).click();
  await phone.getByRole('textbox', { name: 'Boarding code' }).fill(code);
}

async function pressDropped(phone, name) {
  await getButton(phone, `Dropped ${name}`).click();
  await getButton(phone, 'Mark as dropped').click();
}

async function submitRatings(phone, starsByName) {
  const sheet = getRatingSheet(phone);
  await expect(sheet.getByRole('radiogroup')).toHaveCount(Object.keys(starsByName).length);
  for (const [name, stars] of Object.entries(starsByName)) {
    const starInput = sheet.getByRole('radiogroup', { name: `Stars for ${name}` });
    await starInput.getByRole('radio', { name: `${stars} star` }).click();
  }
  await getButton(sheet, 'Submit').click();
  await expect(sheet).toBeHidden();
}

test('Acceptance check 10: Eco total', async ({ backend, openPhone }) => {
  const { driver, rider, ride, booking } = await createStartedRide(backend, {}, { toKm: 10 });
  await pickUpRider(driver, booking);
  const driverPhone = await openLiveTrip(openPhone, driver, { location: getPointAtKm(ride, 10) });
  const riderPhone = await openLiveTrip(openPhone, rider);

  await pressDropped(driverPhone, 'Meera');

  for (const phone of [driverPhone, riderPhone]) {
    await getButton(getRatingSheet(phone), 'Close').click();
    await getButton(phone, 'Done').click();
    await phone.getByRole('tab', { name: 'Profile' }).click();
    await expect(getButton(phone, 'Your eco impact')).toContainText('1.2 kg');
  }
});

test('a ride does not start without location', async ({ backend, openPhone }) => {
  const { driver, ride } = await createBookedRide(backend);
  await backend.setClock(ride.departAt);
  const phone = await openPhone(driver, { location: 'denied' });

  await pressStart(phone);
  await expect(phone.getByText("A ride can't start without your location")).toBeVisible();
  await getButton(phone, 'Open settings').click();

  await expect(phone.getByRole('dialog', { name: 'System settings' })).toBeVisible();
  expect(await listTrips(driver)).toMatchObject([{ ride: { status: 'scheduled' } }]);
});

test('a driver takes two riders from the start to the end', async ({ backend, openPhone }) => {
  test.slow();
  const { driver, rider, ride, booking } = await createBookedRide(backend, {}, { toKm: 10 });
  await backend.setClock(ride.departAt);
  const driverPhone = await openPhone(driver, { location: ride.origin });
  const firstPhone = await openPhone(rider);

  await pressStart(driverPhone);
  await expect(driverPhone.getByRole('group', { name: 'Directions' })).toContainText('Head north');
  await getButton(firstPhone, 'Open live trip').click();
  await expect(getHeading(firstPhone, 'Car is here')).toBeVisible();
  await enterBoardingCode(driverPhone, 'Meera', booking.boardingCode);
  await expect(firstPhone.getByText('10 km away')).toBeVisible();

  const secondRider = await backend.createUser({ name: 'Neha Joshi' });
  await bookSeats(secondRider, ride, { seatNos: [2], fromKm: 12 });
  await expect(getButton(driverPhone, 'Picked up Neha')).toBeVisible();
  const secondPhone = await openLiveTrip(openPhone, secondRider);
  await expect(secondPhone.getByText('12 km away')).toBeVisible();

  await driverPhone.setLocation(getPointAtKm(ride, 10));
  await expect(secondPhone.getByText('· 2 km away')).toBeVisible();
  await pressDropped(driverPhone, 'Meera');
  await submitRatings(firstPhone, { Arjun: 5 });
  await expect(getHeading(firstPhone, "You've arrived")).toBeVisible();
  await expect(firstPhone.getByRole('img', { name: 'The car' })).toBeHidden();

  await getButton(driverPhone, 'Picked up Neha').click();
  await getButton(driverPhone, 'Go on without the code').click();
  await getButton(driverPhone, 'Mark as picked up').click();
  await expect(secondPhone.getByText('Not in the car? Report it from your booking')).toBeVisible();
  await pressDropped(driverPhone, 'Neha');
  await submitRatings(secondPhone, { Arjun: 4 });
  await submitRatings(driverPhone, { Meera: 5, Neha: 3 });

  await expect(getHeading(secondPhone, "You've arrived")).toBeVisible();
  await expect(getHeading(driverPhone, 'Ride completed')).toBeVisible();
  await expect(driverPhone.getByRole('group', { name: 'Trip totals' })).toContainText('₹72');
  expect(await getRatingTotals(driver)).toEqual({ ratingAvg: 4.5, ratingCount: 2 });
  expect(await getRatingTotals(secondRider)).toEqual({ ratingAvg: 3, ratingCount: 1 });
});

test('a driver marks a no-show after the wait', async ({ backend, openPhone }) => {
  const { driver, rider, ride, booking } = await createStartedRide(backend);
  const phone = await openLiveTrip(openPhone, driver, { location: ride.origin });
  await expect(phone.getByText('You can mark a no-show in')).toBeVisible();

  await backend.advanceClock(HOUR_MS);
  await phone.reload();
  await getButton(phone, 'Open live trip').click();
  await getButton(phone, 'No-show: Meera').click();
  await expect(phone.getByText('You earn ₹40, and Meera gets ₹40 back')).toBeVisible();
  await getButton(phone, 'Mark as no-show').click();

  await expect(getHeading(phone, 'Ride completed')).toBeVisible();
  expect(await getBooking(rider, booking)).toMatchObject({ status: 'no_show', refundedInr: 40 });
});

test('a driver starts an unbooked ride from Home and ends it', async ({ backend, openPhone }) => {
  const { driver, ride } = await createOfferedRide(backend);
  await backend.setClock(ride.departAt);
  const phone = await openPhone(driver, { location: ride.origin });

  await getButton(phone, 'Start ride').click();
  await getButton(phone, 'Start now').click();
  await getButton(phone, 'End ride').click();
  await getButton(phone.getByRole('alertdialog'), /^End/).click();

  await expect(getHeading(phone, 'Ride completed')).toBeVisible();
});

test("a rider is warned once the car's position is stale", async ({ backend, openPhone }) => {
  const { rider } = await createStartedRide(backend);
  const phone = await openLiveTrip(openPhone, rider);

  await backend.advanceClock(2 * MINUTE_MS);

  await expect(phone.getByText('Last seen · 2 min ago')).toBeVisible();
  await expect(phone.getByText("We've lost the signal from Arjun's phone")).toBeVisible();
});

test('the car glides to the position of a ping', async ({ backend, openPhone }) => {
  const { driver, rider, ride } = await createStartedRide(backend, {}, { fromKm: 1 });
  const phone = await openLiveTrip(openPhone, rider, { reducedMotion: 'no-preference' });
  const car = phone.getByRole('img', { name: 'The car' });
  await expect(car).toBeVisible();
  const drawnOffsets = await car.evaluateHandle((element) => {
    const offsets = new Set();
    const recordOffset = () => offsets.add(element.getBoundingClientRect().y);
    new MutationObserver(recordOffset).observe(element.parentElement, { attributes: true });
    return offsets;
  });

  await sendPing(await driver.connectSocket(), ride, 0.3);

  await expect.poll(() => drawnOffsets.evaluate((offsets) => offsets.size)).toBeGreaterThan(4);
});

test('the map reloads its tiles after a time offline', async ({ backend, openPhone }) => {
  const { rider } = await createStartedRide(backend);
  const phone = await openLiveTrip(openPhone, rider);
  const waitForTile = (eventName) =>
    phone.context().waitForEvent(eventName, (request) => request.url().includes('/map/tiles/'));
  await waitForTile('requestfinished');
  await phone.setOffline(true);
  await Promise.all([
    waitForTile('requestfailed'),
    getButton(phone, 'Show the whole route').click(),
  ]);

  const [request] = await Promise.all([waitForTile('requestfinished'), phone.setOffline(false)]);

  expect((await request.response()).ok()).toBe(true);
});

test('a driver who leaves the route is led to the next pickup', async ({ backend, openPhone }) => {
  const { driver, ride } = await createStartedRide(backend, {}, { fromKm: 5 });
  const location = offsetPoint(getPointAtKm(ride, 5), 4, 0);

  const phone = await openLiveTrip(openPhone, driver, { location });

  await expect(phone.getByRole('group', { name: 'Directions' })).toContainText('Head west');
});

test('the dev panel drives a car whose app shows another screen', async ({
  backend,
  workbench,
}) => {
  const { driver, ride } = await createOfferedRide(backend);
  await backend.setClock(ride.departAt);
  await startRide(driver, ride);
  await workbench.evaluate(
    ([key, token]) => localStorage.setItem(key, token),
    [getStorageKey('1', 'token'), driver.token],
  );
  await workbench.reload();

  await workbench
    .getByRole('region', { name: 'Car' })
    .getByRole('button', { name: 'Drive' })
    .click();

  const getProgressKm = async () =>
    (await driver.get(`/rides/${ride.id}/live`)).body.car.progressKm;
  await expect.poll(getProgressKm).toBeGreaterThan(0.1);
});
