import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createOfferedRide } from '@ekraah/test/booking-scenarios';
import {
  bookSeats,
  completeRide,
  getBooking,
  getGatewayAmounts,
  listWalletAmounts,
  lockSeats,
  pickUpRider,
  postBookingAction,
} from '@ekraah/test/bookings';
import { listNoticeKinds } from '@ekraah/test/notices';
import { publishRide } from '@ekraah/test/rides';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();

const cancelRide = (driver, ride, body?) => driver.post(`/rides/${ride.id}/cancel`, body);
const getStrikeCount = async (driver) => (await driver.get('/me')).body.strikes;

it('refunds a confirmed rider in full and gives one strike, however often it is repeated', async () => {
  const { driver, rider, ride, booking } = await createBookedRide(backend);

  await Promise.all([cancelRide(driver, ride), cancelRide(driver, ride)]);

  expect(await getBooking(rider, booking)).toMatchObject({ status: 'cancelled', refundedInr: 80 });
  expect(await getStrikeCount(driver)).toBe(1);
});

it('tells a waiting requester, and gives no strike', async () => {
  const { driver, rider, ride, booking } = await createBookedRide(backend, { mode: 'approval' });

  await cancelRide(driver, ride);

  expect(await listNoticeKinds(rider)).toContain('ride_cancelled');
  expect(await getStrikeCount(driver)).toBe(0);
  await expect.poll(() => getGatewayAmounts(backend, booking)).toMatchObject({ heldInr: 0 });
});

it('refunds the other half to an earlier late canceller', async () => {
  const { driver, rider, ride, booking } = await createBookedRide(backend, { pricePerSeatInr: 45 });
  await backend.setClock('2027-01-10T17:00:00+05:30');
  await postBookingAction(rider, booking, 'cancel');

  await cancelRide(driver, ride);

  expect(await listWalletAmounts(driver)).toEqual([
    ['earning', 22],
    ['earning', -22],
  ]);
  await expect.poll(() => getGatewayAmounts(backend, booking)).toMatchObject({ refundedInr: 45 });
});

it('refunds a rider who is aboard, but not one who was dropped', async () => {
  const { driver, ride, booking: droppedBooking } = await createBookedRide(backend);
  const aboardBooking = await bookSeats(await backend.createUser(), ride, { seatNos: [2] });
  await completeRide(backend, driver, ride, [droppedBooking]);
  await pickUpRider(driver, aboardBooking);

  await cancelRide(driver, ride);

  expect(await getBooking(driver, droppedBooking)).toMatchObject({ refundedInr: 0, earnedInr: 80 });
  expect(await getBooking(driver, aboardBooking)).toMatchObject({ refundedInr: 80, earnedInr: 0 });
});

it('ends a seat lock on the ride', async () => {
  const { driver, rider, ride } = await createOfferedRide(backend);
  const { lockId } = await lockSeats(rider, ride);

  await cancelRide(driver, ride);

  expect((await rider.post('/bookings', { lockId })).status).toBe(409);
});

it('previews the refunds and the strike', async () => {
  const { driver, ride } = await createBookedRide(backend);

  expect((await driver.get(`/rides/${ride.id}/cancellation`)).body).toEqual({
    riderCount: 1,
    requestCount: 0,
    refundInr: 80,
    reversedEarningInr: 0,
    givesStrike: true,
    recentStrikeCount: 0,
  });
});

it('is refused if a rider booked after the preview', async () => {
  const { driver, ride } = await createBookedRide(backend);

  const { body } = await cancelRide(driver, ride, { expectedRefundInr: 0 });

  expect(body.error.code).toBe('refund_changed');
});

it('is refused for anyone but the driver', async () => {
  const { rider, ride } = await createBookedRide(backend);

  expect((await cancelRide(rider, ride)).status).toBe(403);
});

it.each([
  [['01-10', '01-20', '02-08'], 1],
  [['01-10', '01-20', '02-10'], 0],
  [['01-10', '01-11', '01-12', '01-13'], 1],
])('for strikes on %j, opens %i review case', async (dates, expectedCount) => {
  const [driver, rider] = [await backend.createDriver(), await backend.createUser()];

  for (const date of dates) {
    await backend.setClock(`2027-${date}T12:00:00+05:30`);
    const ride = await publishRide(driver, { departAt: `2027-${date}T18:00:00+05:30` });
    await bookSeats(rider, ride);
    await cancelRide(driver, ride);
  }

  const where = { kind: 'three_strikes', userId: driver.id };
  expect(await backend.db.reviewCase.count({ where })).toBe(expectedCount);
});

describe('a ride that is never started', () => {
  it.each([
    ['19:59:59', 'scheduled'],
    ['20:00:00', 'cancelled'],
  ])('at %s, after a departure time of 18:00, is %s', async (time, status) => {
    const { ride } = await createOfferedRide(backend);

    await backend.setClock(`2027-01-10T${time}+05:30`);

    expect(await backend.db.ride.findUnique({ where: { id: ride.id } })).toMatchObject({ status });
  });

  it('ends at its deadline, however late the sweep runs', async () => {
    const { driver, ride } = await createBookedRide(backend);

    await backend.setClock('2027-01-20T12:00:00+05:30');

    expect((await driver.get(`/rides/${ride.id}`)).body.ride.endedAt).toBe(
      '2027-01-10T14:30:00.000Z',
    );
  });

  it("refuses a rider's late cancellation between the deadline and the sweep", async () => {
    const { rider, booking } = await createBookedRide(backend);
    await backend.standIns.clock.setTime('2027-01-10T20:00:00+05:30');

    expect((await postBookingAction(rider, booking, 'cancel')).status).toBe(409);
  });

  it('refunds its riders and gives a strike', async () => {
    const { driver, booking } = await createBookedRide(backend);

    await backend.setClock('2027-01-10T20:00:00+05:30');

    expect(await getGatewayAmounts(backend, booking)).toMatchObject({ refundedInr: 80 });
    expect(await getStrikeCount(driver)).toBe(1);
    expect(await listNoticeKinds(driver)).toContain('ride_auto_cancelled');
  });
});

describe('rides that one sweep cancels together', () => {
  /** Books one ride of a new driver at 18:00 on each of `dates`, and sweeps after the last. */
  async function autoCancelRidesOn(dates) {
    const [driver, rider] = [await backend.createDriver(), await backend.createUser()];
    const rides = [];
    for (const date of dates) {
      const ride = await publishRide(driver, { departAt: `2027-${date}T18:00:00+05:30` });
      await bookSeats(rider, ride);
      rides.push(ride);
    }
    await backend.setClock('2027-01-20T12:00:00+05:30');
    return { driver, rider, rides };
  }

  it('are each refunded at their own deadline', async () => {
    const { rider } = await autoCancelRidesOn(['01-10', '01-11']);

    const refunds = await backend.db.ledgerEntry.findMany({
      where: { userId: rider.id, kind: 'refund' },
      orderBy: { at: 'asc' },
    });
    expect(refunds.map(({ at }) => at.toISOString())).toEqual([
      '2027-01-10T14:30:00.000Z',
      '2027-01-11T14:30:00.000Z',
    ]);
  });

  it('open one review case, for the third strike', async () => {
    const { driver, rides } = await autoCancelRidesOn(['01-13', '01-12', '01-11', '01-10']);

    expect(await backend.db.reviewCase.findMany({ where: { userId: driver.id } })).toMatchObject([
      { kind: 'three_strikes', rideId: rides[1].id },
    ]);
  });
});
