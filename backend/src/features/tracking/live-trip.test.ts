import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createStartedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats, dropRider, pickUpRider, postBookingAction } from '@ekraah/test/bookings';
import { receiveEvent } from '@ekraah/test/tracking';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();

const getLiveTrip = (user, ride) => user.get(`/rides/${ride.id}/live`);

describe('GET /rides/:id/live', () => {
  it('gives a rider the car, the whole plate and the boarding code', async () => {
    const { driver, rider, ride, booking } = await createStartedRide(backend);
    expect((await getLiveTrip(rider, ride)).body).toMatchObject({
      role: 'rider',
      car: { progressKm: 0, at: ride.departAt },
      vehicle: (await driver.get(`/rides/${ride.id}/roster`)).body.vehicle,
      booking: { boardingCode: booking.boardingCode },
    });
  });

  it('gives the driver no boarding code', async () => {
    const { driver, ride } = await createStartedRide(backend);
    expect((await getLiveTrip(driver, ride)).body).not.toHaveProperty('booking');
  });

  it('has no car before the start', async () => {
    const { rider, ride } = await createBookedRide(backend);
    expect((await getLiveTrip(rider, ride)).body.car).toBeNull();
  });

  it('hides the car from a dropped rider while the ride goes on', async () => {
    const { driver, rider, ride, booking } = await createStartedRide(backend);
    await bookSeats(await backend.createUser(), ride, { seatNos: [2], fromKm: 10 });
    await pickUpRider(driver, booking);
    await dropRider(driver, booking);
    const { body } = await getLiveTrip(rider, ride);
    expect(body).toMatchObject({ ride: { status: 'started' }, car: null });
  });

  it('refuses a rider who cancelled', async () => {
    const { rider, ride, booking } = await createStartedRide(backend);
    await postBookingAction(rider, booking, 'cancel');
    expect((await getLiveTrip(rider, ride)).status).toBe(403);
  });
});

describe('GET /rides/:id/directions', () => {
  it('gives the driver the steps of the published route', async () => {
    const { driver, ride } = await createBookedRide(backend);
    const { steps } = (await driver.get(`/rides/${ride.id}/directions`)).body;
    expect(steps.map(({ text }) => text)).toEqual(['Head north', 'Arrive at Longewala']);
  });

  it('refuses a rider', async () => {
    const { rider, ride } = await createBookedRide(backend);
    expect((await rider.get(`/rides/${ride.id}/directions`)).status).toBe(403);
  });
});

it('tells a rider of their pickup at once', async () => {
  const { driver, rider, ride, booking } = await createStartedRide(backend);
  const event = receiveEvent(await rider.connectSocket(), 'boarding:update');
  await pickUpRider(driver, booking);
  expect(await event).toEqual({ rideId: ride.id });
});
