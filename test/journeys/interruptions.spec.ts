import { requireSuccess } from '@ekraah/test/api-client';
import { createBookedRide, createOfferedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats, createBooking, postBookingAction } from '@ekraah/test/bookings';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { dropNextResponse, holdRequests } from '@ekraah/test/browser/network';
import { choosePlace } from '@ekraah/test/browser/places';
import {
  getResultCards,
  openUpcomingTrip,
  searchRideSegment,
  setClockBeforeDeparture,
} from '@ekraah/test/browser/rider';
import { openChat } from '@ekraah/test/chat';

const LATER_RIDE = { departAt: '2027-01-12T09:00:00+05:30' };

const getMessageField = (phone) => phone.getByRole('textbox', { name: 'Message' });
const goBack = (phone) => phone.getByRole('button', { name: 'Back', exact: true }).click();

test.describe('a toast', () => {
  test('is only dismissed by a tap while a sheet is open', async ({ backend, openPhone }) => {
    const { rider } = await createBookedRide(backend);
    const other = await createOfferedRide(backend, {
      ...LATER_RIDE,
      mode: 'approval',
      pricePerSeatInr: 60,
    });
    const request = await bookSeats(rider, other.ride);
    const phone = await openPhone(rider);
    await openUpcomingTrip(phone, 'Confirmed');
    await phone.getByRole('button', { name: 'Cancel booking' }).click();
    await postBookingAction(other.driver, request, 'accept');

    await phone.getByRole('alert').click();

    await expect(phone.getByRole('alert')).toBeHidden();
    await expect(phone.getByRole('button', { name: 'Cancel and get ₹80' })).toBeVisible();
  });

  test("from another chat keeps the open chat's draft", async ({ backend, openPhone }) => {
    const { rider } = await createBookedRide(backend);
    const other = await createOfferedRide(backend, LATER_RIDE);
    await bookSeats(rider, other.ride);
    const otherChat = await openChat(other.driver, other.ride);
    const phone = await openPhone(rider);
    await phone
      .getByRole('button', { name: /^Group chat/ })
      .first()
      .click();
    await getMessageField(phone).fill('I am at gate 2');

    await otherChat.sendText('Hello');
    await phone.getByRole('alert').click();
    await expect(getMessageField(phone)).toBeEmpty();
    await goBack(phone);

    await expect(getMessageField(phone)).toHaveValue('I am at gate 2');
  });

  test('announces a failed payment while another booking is open', async ({
    backend,
    openPhone,
  }) => {
    const { rider } = await createBookedRide(backend);
    const other = await createOfferedRide(backend, LATER_RIDE);
    const phone = await openPhone(rider);
    await openUpcomingTrip(phone, 'Confirmed');
    await phone.getByRole('button', { name: 'Cancel booking' }).waitFor();

    await backend.setPaymentBehaviour({ outcome: 'fail', delayMs: 0 });
    await createBooking(rider, other.ride);

    await expect(phone.getByRole('alert')).toContainText('Payment did not go through');
  });
});

test('a slow publish replaces its form, and not the screen above it', async ({
  backend,
  openPhone,
}) => {
  const { driver, rider, ride } = await createBookedRide(backend, LATER_RIDE);
  const riderChat = await openChat(rider, ride);
  const phone = await openPhone(driver);
  await phone.getByRole('button', { name: 'Offer ride' }).click();
  await choosePlace(phone, 'Leaving from', 'Hinjewadi');
  await choosePlace(phone, 'Going to', 'Shivajinagar');
  const releaseRequests = await holdRequests(phone, '**/rides');
  await phone.getByRole('button', { name: 'Publish ride' }).click();
  await riderChat.sendText('Hello');
  await phone.getByRole('alert').click();
  await getMessageField(phone).waitFor();

  releaseRequests();

  await expect(phone.getByText('Your ride is live')).toBeAttached();
  await expect(getMessageField(phone)).toBeVisible();
});

test.describe('while booking', () => {
  let driver, rider, ride, phone;

  test.beforeEach(async ({ backend, openPhone }) => {
    ({ driver, rider, ride } = await createOfferedRide(backend));
    await setClockBeforeDeparture(backend, ride);
    phone = await openPhone(rider);
    await searchRideSegment(phone, ride);
    await getResultCards(phone).click();
  });

  test('a lock that arrives after the rider has left is released', async () => {
    const releaseRequests = await holdRequests(phone, '**/seats/lock');
    await phone.getByRole('button', { name: 'Book', exact: true }).click();
    await goBack(phone);
    const lockRelease = phone.waitForResponse(
      (response) => response.request().method() === 'DELETE',
    );

    releaseRequests();

    expect((await lockRelease).ok()).toBe(true);
    await expect(getResultCards(phone)).toBeVisible();
  });

  test('a payment that fails after a lost response says so', async ({ backend }) => {
    await phone.getByRole('button', { name: 'Book', exact: true }).click();
    await backend.setPaymentBehaviour({ outcome: 'fail', delayMs: 5000 });
    await dropNextResponse(phone, '**/bookings');

    await phone.getByRole('button', { name: 'Pay ₹80' }).click();

    await expect(phone.getByRole('heading', { name: 'Payment failed' })).toBeVisible();
  });

  test('a cancelled ride is named as the reason that paying failed', async () => {
    await phone.getByRole('button', { name: 'Book', exact: true }).click();
    const releaseRequests = await holdRequests(phone, '**/bookings');
    await phone.getByRole('button', { name: 'Pay ₹80' }).click();

    await requireSuccess(driver.post(`/rides/${ride.id}/cancel`));
    releaseRequests();

    await expect(phone.getByRole('heading', { name: 'Ride cancelled' })).toBeVisible();
  });
});
