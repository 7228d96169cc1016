import { startTestBackend } from '@ekraah/test/backend';
import { bookSeats } from '@ekraah/test/bookings';
import { listNotices } from '@ekraah/test/notices';
import { publishRide, publishSeries, ROUTE_20_KM } from '@ekraah/test/rides';
import { describe, expect, it } from 'vitest';
import { notifyMatchingSearches } from './match-notices';

const backend = await startTestBackend();

const TRIP = { from: ROUTE_20_KM.origin, to: ROUTE_20_KM.destination };
const COMMUTE = { ...TRIP, time: '08:00', weekdays: [1, 2, 3, 4, 5] };

async function createCommuter(overrides = {}) {
  const rider = await backend.createUser();
  const { body: commute } = await rider.post('/me/commutes', { ...COMMUTE, ...overrides });
  return { rider, commute };
}

/** Runs the job directly as well, so that the absence of a notice can be asserted. */
async function publishAndMatch(departAt) {
  const ride = await publishRide(await backend.createDriver(), { departAt });
  await notifyMatchingSearches(backend.context, ride.id);
  return ride;
}

describe('saving a commute', () => {
  it('stores the same commute once', async () => {
    const { rider } = await createCommuter();

    await rider.post('/me/commutes', COMMUTE);

    expect((await rider.get('/me/commutes')).body.items).toMatchObject([
      { ...COMMUTE, toleranceMin: 15 },
    ]);
  });

  it('replaces a commute', async () => {
    const { rider, commute } = await createCommuter();

    const { body } = await rider.put(`/me/commutes/${commute.id}`, { ...COMMUTE, time: '09:15' });

    expect(body).toMatchObject({ id: commute.id, time: '09:15' });
  });

  it('rejects ends that are the same point', async () => {
    const { commute } = await createCommuter({ to: TRIP.from });

    expect(commute.error.fields).toEqual({ to: 'trip_too_short' });
  });

  it('rejects an eleventh commute', async () => {
    const rider = await backend.createUser();
    for (let hour = 10; hour < 20; hour++)
      await rider.post('/me/commutes', { ...COMMUTE, time: `${hour}:00` });

    expect((await rider.post('/me/commutes', COMMUTE)).status).toBe(409);
  });

  it("does not remove another user's commute", async () => {
    const { commute } = await createCommuter();
    const stranger = await backend.createUser();

    expect((await stranger.delete(`/me/commutes/${commute.id}`)).status).toBe(404);
  });
});

describe('GET /me/commutes/next', () => {
  it('proposes rides for the next chosen weekday', async () => {
    const { rider } = await createCommuter({ time: '05:00', weekdays: [2] });
    const ride = await publishAndMatch('2027-01-12T05:10:00+05:30');

    const { next } = (await rider.get('/me/commutes/next')).body;

    expect(next).toMatchObject({
      at: '2027-01-11T23:30:00.000Z',
      bookingId: null,
      matches: [{ ride: { id: ride.id } }],
    });
  });

  it('returns the booking once the occurrence is booked', async () => {
    const { rider } = await createCommuter({ time: '06:00' });
    const booking = await bookSeats(rider, await publishAndMatch('2027-01-11T06:00:00+05:30'));

    const { next } = (await rider.get('/me/commutes/next')).body;

    expect(next).toMatchObject({ bookingId: booking.id, matches: [] });
  });
});

describe('notices for a published ride', () => {
  it('announces a series once, by its first fitting ride', async () => {
    const { rider } = await createCommuter({ weekdays: [3, 4] });
    const { rides } = await publishSeries(await backend.createDriver());

    await Promise.all(rides.map((ride) => notifyMatchingSearches(backend.context, ride.id)));

    expect(await listNotices(rider)).toMatchObject([
      { kind: 'commute_match', rideId: rides[2].id },
    ]);
  });

  it('announces a series by its second ride if the first takes no more requests', async () => {
    const { rides } = await publishSeries(await backend.createDriver(), { mode: 'approval' });
    await backend.setClock('2027-01-11T07:45:00+05:30');
    const { rider } = await createCommuter();

    await notifyMatchingSearches(backend.context, rides[1].id);

    expect(await listNotices(rider)).toContainEqual(
      expect.objectContaining({ rideId: rides[1].id }),
    );
  });

  it('announces a ride of a series whose earlier rides are full', async () => {
    const { rides } = await publishSeries(await backend.createDriver(), { seatsOffered: 1 });
    await bookSeats(await backend.createUser(), rides[0]);
    const { rider } = await createCommuter();

    await notifyMatchingSearches(backend.context, rides[1].id);

    expect(await listNotices(rider)).toContainEqual(
      expect.objectContaining({ rideId: rides[1].id }),
    );
  });

  it.each([
    ['at the edge of the tolerance', {}, '2027-01-11T08:15:00+05:30'],
    ['after midnight', { time: '23:55', weekdays: [1] }, '2027-01-12T00:05:00+05:30'],
    ['before midnight', { time: '00:05', weekdays: [2] }, '2027-01-11T23:55:00+05:30'],
  ])('announces a ride %s', async (_description, overrides, departAt) => {
    const { rider } = await createCommuter(overrides);

    const ride = await publishAndMatch(departAt);

    expect(await listNotices(rider)).toContainEqual(expect.objectContaining({ rideId: ride.id }));
  });

  it.each([
    ['outside the tolerance', { time: '07:44' }],
    ['on another weekday', { weekdays: [2] }],
    ['in the opposite direction', { from: TRIP.to, to: TRIP.from }],
  ])('does not announce a ride %s', async (_description, overrides) => {
    const { rider } = await createCommuter(overrides);

    const ride = await publishAndMatch('2027-01-11T08:00:00+05:30');

    expect(await listNotices(rider)).not.toContainEqual(
      expect.objectContaining({ rideId: ride.id }),
    );
  });
});

describe('ride alerts', () => {
  const ALERT = { ...TRIP, at: '2027-01-16T14:00:00+05:30' };

  it('sends a notice when a fitting ride is published', async () => {
    const rider = await backend.createUser();
    await rider.post('/me/ride-alerts', ALERT);

    const ride = await publishRide(await backend.createDriver(), { departAt: ALERT.at });

    await expect
      .poll(() => listNotices(rider))
      .toMatchObject([{ kind: 'search_match', rideId: ride.id }]);
  });

  it('rejects a time that has passed', async () => {
    const rider = await backend.createUser();

    const { body } = await rider.post('/me/ride-alerts', {
      ...ALERT,
      at: '2027-01-10T11:00:00+05:30',
    });

    expect(body.error.fields).toEqual({ at: 'alert_in_past' });
  });

  it('deletes an alert once its tolerance has passed', async () => {
    const rider = await backend.createUser();
    await rider.post('/me/ride-alerts', ALERT);

    await backend.setClock('2027-01-16T14:15:00+05:30');

    expect((await rider.get('/me/ride-alerts')).body.items).toEqual([]);
  });
});
