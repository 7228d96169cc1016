import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import {
  createBookedRide,
  createOfferedRide,
  createStartedRide,
} from '@ekraah/test/booking-scenarios';
import {
  bookSeats,
  completeRide,
  dropRider,
  listWalletAmounts,
  pickUpRider,
  postBookingAction,
  requestSeatLock,
} from '@ekraah/test/bookings';
import { listNoticeKinds } from '@ekraah/test/notices';
import { describe, expect, it } from 'vitest';
import { recordPickupArrivals } from './pickup-arrivals';

const backend = await startTestBackend();

const getRideStatus = async ({ id }) =>
  (await backend.db.ride.findUnique({ where: { id } })).status;
const getUser = async (user) => (await user.get('/me')).body;
const getWrongCode = ({ boardingCode }) => (boardingCode === '0000' ? '1111' : '0000');

/** A started ride whose first rider was dropped at km 5, and whose second is waiting. */
async function createHalfFinishedRide() {
  const { driver, ride, booking } = await createBookedRide(backend, {}, { toKm: 5 });
  const waitingRider = await backend.createUser();
  const waitingBooking = await bookSeats(waitingRider, ride, { seatNos: [2] });
  await completeRide(backend, driver, ride, [booking]);
  return { driver, ride, waitingRider, waitingBooking };
}

describe('start', () => {
  it.each([
    ['17:29:59', 409],
    ['17:30:00', 200],
    ['19:59:59', 200],
    ['20:00:00', 409],
  ])('at %s for a departure at 18:00 gives %i', async (time, expectedStatus) => {
    const { driver, ride } = await createOfferedRide(backend);
    await backend.standIns.clock.setTime(`2027-01-10T${time}+05:30`);

    expect((await driver.post(`/rides/${ride.id}/start`, ride.origin)).status).toBe(expectedStatus);
  });

  it('requires a position', async () => {
    const { driver, ride } = await createOfferedRide(backend);

    expect((await driver.post(`/rides/${ride.id}/start`)).status).toBe(422);
  });

  it("records the car's position and tells the riders", async () => {
    const { rider, ride } = await createStartedRide(backend);

    expect(await backend.db.carPosition.count({ where: { rideId: ride.id } })).toBe(1);
    expect(await listNoticeKinds(rider)).toContain('ride_started');
  });
});

describe('pickup', () => {
  it('is refused before the ride starts', async () => {
    const { driver, booking } = await createBookedRide(backend);

    expect((await postBookingAction(driver, booking, 'pickup')).body.error.code).toBe(
      'ride_not_started',
    );
  });

  it('accepts the boarding code typed with spaces', async () => {
    const { driver, booking } = await createStartedRide(backend);

    const { body } = await postBookingAction(driver, booking, 'pickup', {
      code: [...booking.boardingCode].join(' '),
    });

    expect(body).toMatchObject({ status: 'picked_up', pickedUpWithoutCode: false });
  });

  it('allows five wrong codes, also when they are concurrent', async () => {
    const { driver, booking } = await createStartedRide(backend);

    const responses = await Promise.all(
      Array.from({ length: 7 }, () =>
        postBookingAction(driver, booking, 'pickup', { code: getWrongCode(booking) }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      422, 422, 422, 422, 422, 429, 429,
    ]);
  });

  it('without a code is recorded and told to the rider', async () => {
    const { driver, rider, booking } = await createStartedRide(backend);

    const { body } = await postBookingAction(driver, booking, 'pickup');

    expect(body).toMatchObject({ status: 'picked_up', pickedUpWithoutCode: true });
    expect(await listNoticeKinds(rider)).toContain('picked_up_without_code');
  });
});

describe('drop', () => {
  it('is refused before the pickup', async () => {
    const { driver, booking } = await createStartedRide(backend);

    expect((await postBookingAction(driver, booking, 'drop')).status).toBe(409);
  });

  it('adds the earning and the savings once, however often it is repeated', async () => {
    const { driver, rider, booking } = await createStartedRide(
      backend,
      {},
      { fromKm: 5, toKm: 15 },
    );
    await pickUpRider(driver, booking);

    await Promise.all([dropRider(driver, booking), dropRider(driver, booking)]);

    const totals = {
      co2SavedKg: expect.closeTo(1.2),
      fuelSavedLitres: expect.closeTo(10 / 15),
      tripCount: 1,
    };
    expect([await getUser(rider), await getUser(driver)]).toMatchObject([totals, totals]);
    expect(await listWalletAmounts(driver)).toEqual([['earning', 40]]);
  });

  it('counts one trip for the driver of two riders', async () => {
    const { driver, waitingBooking } = await createHalfFinishedRide();
    await pickUpRider(driver, waitingBooking);

    await dropRider(driver, waitingBooking);

    expect((await getUser(driver)).tripCount).toBe(1);
  });

  it('does not offer the seat again on a ride without seat reuse', async () => {
    const { ride } = await createHalfFinishedRide();

    const { body } = await requestSeatLock(await backend.createUser(), ride, { fromKm: 10 });

    expect(body.error.code).toBe('seat_taken');
  });
});

describe('no-show', () => {
  it('is refused until the car has been within 1 km of the pickup', async () => {
    const { driver, booking } = await createStartedRide(backend, {}, { fromKm: 10 });
    await backend.advanceClock(HOUR_MS);

    expect((await postBookingAction(driver, booking, 'no-show')).body.error.code).toBe(
      'car_not_at_pickup',
    );
  });

  it.each([
    ['the promised time, for an early car', -5, 10],
    ['the arrival of a late car', 20, 30],
  ])('is allowed 10 minutes after %s', async (_description, arrivalMinutes, allowedMinutes) => {
    const { driver, ride, booking } = await createStartedRide(backend, {}, { fromKm: 10 });
    const pickupAt = new Date(booking.pickupAt);
    await backend.setClock(addMilliseconds(pickupAt, arrivalMinutes * MINUTE_MS));
    await recordPickupArrivals(backend.context, ride.id, booking.pickup);

    await backend.setClock(addMilliseconds(pickupAt, allowedMinutes * MINUTE_MS - 1));
    expect((await postBookingAction(driver, booking, 'no-show')).status).toBe(409);
    await backend.advanceClock(1);
    expect((await postBookingAction(driver, booking, 'no-show')).status).toBe(200);
  });

  it('splits the fare, with the start as the ping at the pickup', async () => {
    const { driver, booking } = await createStartedRide(backend, { pricePerSeatInr: 45 });
    await backend.advanceClock(10 * MINUTE_MS);

    const { body } = await postBookingAction(driver, booking, 'no-show');

    expect(body).toMatchObject({ status: 'no_show', refundedInr: 23, earnedInr: 22 });
  });
});

describe('completion', () => {
  it('follows the last drop', async () => {
    const { driver, ride, waitingBooking } = await createHalfFinishedRide();
    await pickUpRider(driver, waitingBooking);
    expect(await getRideStatus(ride)).toBe('started');

    await dropRider(driver, waitingBooking);

    expect(await getRideStatus(ride)).toBe('completed');
  });

  it('follows the cancellation of the last waiting rider', async () => {
    const { ride, waitingRider, waitingBooking } = await createHalfFinishedRide();

    await postBookingAction(waitingRider, waitingBooking, 'cancel');

    expect(await getRideStatus(ride)).toBe('completed');
  });

  it('by the driver is refused while a rider is waiting', async () => {
    const { driver, ride } = await createStartedRide(backend);

    expect((await driver.post(`/rides/${ride.id}/end`)).body.error.code).toBe('riders_remaining');
  });

  it('is left to the driver when the only rider cancels', async () => {
    const { driver, rider, ride, booking } = await createStartedRide(backend);
    await postBookingAction(rider, booking, 'cancel');
    expect(await getRideStatus(ride)).toBe('started');

    expect((await driver.post(`/rides/${ride.id}/end`)).body.status).toBe('completed');
  });
});

it('opens one review case for a ride that runs 12 hours past its arrival', async () => {
  const { ride } = await createStartedRide(backend);
  const countCases = () =>
    backend.db.reviewCase.count({ where: { kind: 'overdue_ride', rideId: ride.id } });
  await backend.setClock(addMilliseconds(new Date(ride.arriveAt), 12 * HOUR_MS - 1));
  expect(await countCases()).toBe(0);

  await backend.advanceClock(1);
  await backend.advanceClock(HOUR_MS);

  expect(await countCases()).toBe(1);
});
