import { MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createOfferedRide } from '@ekraah/test/booking-scenarios';
import {
  bookSeats,
  createBooking,
  getBooking,
  getGatewayAmounts,
  listWalletAmounts,
  lockSeats,
} from '@ekraah/test/bookings';
import { listNoticeKinds } from '@ekraah/test/notices';
import { publishRide } from '@ekraah/test/rides';
import { afterEach, expect, it, vi } from 'vitest';

const backend = await startTestBackend();

afterEach(() => vi.restoreAllMocks());

it('confirms an instant booking and captures the fare of every seat', async () => {
  const { rider, ride } = await createOfferedRide(backend);

  const booking = await bookSeats(rider, ride, { seatNos: [2, 3], fromKm: 5, toKm: 15 });

  expect(booking).toMatchObject({ amountInr: 80, paidInr: 80, paymentStatus: 'paid' });
  expect(await listWalletAmounts(rider)).toEqual([['payment', 80]]);
  expect(await getGatewayAmounts(backend, booking)).toMatchObject({ heldInr: 0, capturedInr: 80 });
});

it('notifies the rider and the driver of a confirmed booking', async () => {
  const { rider, driver } = await createBookedRide(backend);

  expect(await listNoticeKinds(rider)).toEqual(['booking_confirmed']);
  expect(await listNoticeKinds(driver)).toEqual(['seat_booked']);
});

it('creates one booking and one payment for concurrent requests with one lock', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  const { lockId } = await lockSeats(rider, ride);

  const responses = await Promise.all([1, 2, 3].map(() => rider.post('/bookings', { lockId })));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  await expect.poll(() => listWalletAmounts(rider)).toEqual([['payment', 80]]);
});

it('refuses an expired lock', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  const { lockId } = await lockSeats(rider, ride);
  await backend.advanceClock(5 * MINUTE_MS);

  const { status, body } = await rider.post('/bookings', { lockId });

  expect([status, body.error.code]).toEqual([409, 'seat_lock_expired']);
});

it('refuses a replaced lock', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  const { lockId } = await lockSeats(rider, ride);
  await lockSeats(rider, ride, { seatNos: [2] });

  expect((await rider.post('/bookings', { lockId })).status).toBe(409);
});

it("refuses another rider's lock", async () => {
  const { rider, ride } = await createOfferedRide(backend);
  const { lockId } = await lockSeats(rider, ride);
  const stranger = await backend.createUser();

  expect((await stranger.post('/bookings', { lockId })).status).toBe(403);
});

it('refuses a lock that overlaps a ride which its rider published afterwards', async () => {
  const { ride } = await createOfferedRide(backend);
  const rider = await backend.createDriver();
  const { lockId } = await lockSeats(rider, ride);
  await publishRide(rider);

  const { body } = await rider.post('/bookings', { lockId });

  expect(body.error.code).toBe('schedule_conflict');
});

it('shows the boarding code only to the rider', async () => {
  const { driver, booking } = await createBookedRide(backend);

  expect(booking.boardingCode).toMatch(/^\d{4}$/);
  expect(await getBooking(driver, booking)).not.toHaveProperty('boardingCode');
});

it('hides a booking from a co-rider', async () => {
  const { ride, booking } = await createBookedRide(backend);
  const coRider = await backend.createUser();
  await bookSeats(coRider, ride, { seatNos: [2] });

  expect((await coRider.get(`/bookings/${booking.id}`)).status).toBe(403);
});

it("shows the gateway's checkout address only to the rider", async () => {
  const { rider, driver, ride } = await createOfferedRide(backend);
  const { payments } = backend.standIns;
  const createOrder = payments.createOrder.bind(payments);
  vi.spyOn(payments, 'createOrder').mockImplementation(async (...args) => ({
    ...(await createOrder(...args)),
    checkoutUrl: 'https://pay.example.com/1',
  }));
  await backend.setPaymentBehaviour({ outcome: 'hang' });

  const booking = await createBooking(rider, ride);

  await expect
    .poll(() => getBooking(rider, booking))
    .toMatchObject({ status: 'created', checkoutUrl: 'https://pay.example.com/1' });
  expect(await getBooking(driver, booking)).not.toHaveProperty('checkoutUrl');
});
