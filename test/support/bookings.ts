import { setTimeout as sleep } from 'node:timers/promises';
import { requireSuccess } from './api-client';
import { getPointAtKm } from './rides';

const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 30_000;

/** Sends POST /seats/lock and returns the response. The default is seat 1 for the whole ride. */
export function requestSeatLock(
  rider,
  ride,
  { fromKm = 0, toKm = ride.distanceKm, ...overrides } = {},
) {
  return rider.post('/seats/lock', {
    rideId: ride.id,
    seatNos: [1],
    from: getPointAtKm(ride, fromKm),
    to: getPointAtKm(ride, toKm),
    ...overrides,
  });
}

/** Returns `{lockId, expiresAt, quote}`. */
export function lockSeats(rider, ride, options = {}) {
  return requireSuccess(requestSeatLock(rider, ride, options));
}

/** Returns the new Booking, which is still `created` if its payment is pending. */
export async function createBooking(rider, ride, options = {}) {
  const { lockId } = await lockSeats(rider, ride, options);
  return requireSuccess(rider.post('/bookings', { lockId }));
}

/** Books and pays. Returns the Booking, `confirmed` on an instant ride and `requested` otherwise. */
export async function bookSeats(rider, ride, options = {}) {
  const booking = await createBooking(rider, ride, options);
  return waitForBookingStatus(rider, booking, ride.mode === 'instant' ? 'confirmed' : 'requested');
}

export function getBooking(user, booking) {
  return requireSuccess(user.get(`/bookings/${booking.id}`));
}

export async function waitForBookingStatus(user, booking, expectedStatus) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  let current = await getBooking(user, booking);
  while (current.status !== expectedStatus) {
    if (Date.now() > deadline) {
      throw new Error(`Booking ${booking.id} is ${current.status}, expected ${expectedStatus}`);
    }
    await sleep(POLL_INTERVAL_MS);
    current = await getBooking(user, booking);
  }
  return current;
}

/** Returns the response. `action` is accept, decline, cancel, pickup, drop or no-show. */
export function postBookingAction(user, booking, action, body = {}) {
  return user.post(`/bookings/${booking.id}/${action}`, body);
}

/** Returns the started Ride. The clock must be within its start window. */
export function startRide(driver, ride, position = getPointAtKm(ride, 0)) {
  return requireSuccess(driver.post(`/rides/${ride.id}/start`, position));
}

/** `booking` is the rider's copy, which holds the boarding code. */
export function pickUpRider(driver, booking) {
  return requireSuccess(
    postBookingAction(driver, booking, 'pickup', { code: booking.boardingCode }),
  );
}

export function dropRider(driver, booking) {
  return requireSuccess(postBookingAction(driver, booking, 'drop'));
}

/** Sets the clock to the departure, starts the ride, and picks up and drops each rider. */
export async function completeRide(backend, driver, ride, bookings) {
  await backend.setClock(ride.departAt);
  await startRide(driver, ride);
  for (const booking of bookings) await pickUpRider(driver, booking);
  for (const booking of bookings) await dropRider(driver, booking);
}

/** The user's wallet as `[kind, amountInr]` pairs, oldest first. */
export async function listWalletAmounts(user) {
  const { items } = await requireSuccess(user.get('/me/wallet', { limit: 100 }));
  return items.map((entry) => [entry.kind, entry.amountInr]).reverse();
}

/** The gateway's `{heldInr, capturedInr, refundedInr}` for a booking. */
export async function getGatewayAmounts(backend, booking) {
  const orders = await backend.listGatewayOrders();
  const { heldInr, capturedInr, refundedInr } =
    orders.find((order) => order.bookingId === booking.id) ?? {};
  return { heldInr, capturedInr, refundedInr };
}
