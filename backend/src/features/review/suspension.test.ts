import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import {
  createBookedRide,
  createOfferedRide,
  createStartedRide,
} from '@ekraah/test/booking-scenarios';
import {
  bookSeats,
  dropRider,
  getBooking,
  pickUpRider,
  requestSeatLock,
} from '@ekraah/test/bookings';
import { listNoticeKinds } from '@ekraah/test/notices';
import { postSuspension } from '@ekraah/test/review';
import { listTrips, publishSeries } from '@ekraah/test/rides';
import { beforeEach, expect, it } from 'vitest';

const backend = await startTestBackend();
let reviewer;

beforeEach(async () => {
  reviewer = await backend.createReviewer();
});

const suspendUser = (user) => requireSuccess(postSuspension(reviewer, user));
const postReinstatement = (user) => reviewer.post(`/review/users/${user.id}/reinstate`);

it.each([
  ['driver', { rideCount: 1, bookingCount: 0, refundInr: 80 }],
  ['rider', { rideCount: 0, bookingCount: 1, refundInr: 80 }],
])('previews the cost for a %s', async (role, expectedCost) => {
  const scenario = await createBookedRide(backend);

  const { body } = await reviewer.get(`/review/users/${scenario[role].id}`);

  expect(body.suspensionCost).toEqual(expectedCost);
});

it("refunds and tells the riders of a driver's future ride", async () => {
  const { driver, rider, booking } = await createBookedRide(backend);

  await suspendUser(driver);

  expect(await getBooking(rider, booking)).toMatchObject({ status: 'cancelled', refundedInr: 80 });
  expect(await listNoticeKinds(rider)).toContain('ride_cancelled');
});

it("refunds a rider's own booking in full, however late", async () => {
  const { rider, ride, booking } = await createBookedRide(backend);
  await backend.setClock(ride.departAt);

  await suspendUser(rider);

  expect(await getBooking(rider, booking)).toMatchObject({ status: 'cancelled', refundedInr: 80 });
});

it('ends a series, which a reinstatement does not revive', async () => {
  const driver = await backend.createDriver();
  await publishSeries(driver);

  await suspendUser(driver);
  await requireSuccess(postReinstatement(driver));
  await backend.setClock('2027-01-20T12:00:00+05:30');

  expect(await listTrips(driver)).toEqual([]);
});

it('lets a ride under way finish', async () => {
  const { driver, booking } = await createStartedRide(backend);
  await pickUpRider(driver, booking);

  await suspendUser(driver);

  expect((await dropRider(driver, booking)).status).toBe('dropped');
});

it('stops the user from booking until they are reinstated', async () => {
  const { rider, ride } = await createOfferedRide(backend);

  await suspendUser(rider);
  expect((await requestSeatLock(rider, ride)).body.error.code).toBe('account_suspended');

  await requireSuccess(postReinstatement(rider));
  expect((await requestSeatLock(rider, ride)).status).toBe(201);
});

it("tells the user, without the reviewer's note", async () => {
  const user = await backend.createUser();

  await requireSuccess(postSuspension(reviewer, user, 'Reported by Kavya'));

  const { body } = await user.get('/me/notices');
  expect(body.items).toMatchObject([{ kind: 'account_suspended' }]);
  expect(JSON.stringify([body, (await user.get('/me')).body])).not.toContain('Kavya');
});

it('applies only one of two concurrent suspensions', async () => {
  const user = await backend.createUser();
  const reviewers = [reviewer, await backend.createReviewer()];

  const responses = await Promise.all(reviewers.map((caller) => postSuspension(caller, user)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('refuses to reinstate a user who is not suspended', async () => {
  expect((await postReinstatement(await backend.createUser())).status).toBe(409);
});

it("refuses the reviewer's own account", async () => {
  expect((await postSuspension(reviewer, reviewer)).body.error.code).toBe('self_review');
});

it('refuses a driver with whom the reviewer has a live booking', async () => {
  const { driver, ride } = await createOfferedRide(backend);
  await bookSeats(reviewer, ride);

  expect((await postSuspension(reviewer, driver)).body.error.code).toBe('self_review');
});
