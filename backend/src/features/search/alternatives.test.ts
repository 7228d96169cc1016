import { offsetPoint } from '@ekraah/core/geometry';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { PLACES, publishRide } from '@ekraah/test/rides';
import {
  buildSearchQuery,
  closeAllRides,
  insertBlock,
  listSearchResults,
  toTripEndsQuery,
} from '@ekraah/test/search';
import { beforeEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const SATARA = { lat: 17.6859, lng: 73.9933 };
const KOLHAPUR = { lat: 16.6956, lng: 74.2317, label: 'Kolhapur' };

let driver, rider;

beforeEach(async () => {
  await closeAllRides(backend);
  [driver, rider] = await Promise.all([backend.createDriver(), backend.createUser()]);
});

const getAlternatives = (query) => requireSuccess(rider.get('/rides/search/alternatives', query));

describe('other times', () => {
  it('lists the rides outside the tolerance, nearest first', async () => {
    const tomorrow = await publishRide(driver, { departAt: '2027-01-11T16:00:00+05:30' });
    const later = await publishRide(driver, { departAt: '2027-01-10T19:00:00+05:30' });
    const earlier = await publishRide(driver, { departAt: '2027-01-10T14:30:00+05:30' });
    const onTime = await publishRide(driver, { departAt: '2027-01-10T16:00:00+05:30' });

    const { otherTimes } = await getAlternatives(buildSearchQuery(onTime));

    expect(otherTimes.map((item) => item.ride.id)).toEqual([earlier.id, later.id, tomorrow.id]);
  });

  it('omits a ride that has left', async () => {
    const ride = await publishRide(driver);
    await backend.setClock('2027-01-10T18:10:00+05:30');

    const query = buildSearchQuery(ride, { at: '2027-01-10T19:00:00+05:30' });

    expect((await getAlternatives(query)).otherTimes).toEqual([]);
  });
});

describe('nearby points', () => {
  let ride, query;

  beforeEach(async () => {
    ride = await publishRide(driver, { origin: PLACES.pune, destination: KOLHAPUR });
    query = { ...toTripEndsQuery(SATARA, KOLHAPUR), at: ride.departAt, toleranceMin: 240 };
  });

  it('leads a rider in Satara to a point where the ride that passes the town matches', async () => {
    const [{ from, to }] = (await getAlternatives(query)).nearbyPoints;
    const results = await listSearchResults(rider, {
      ...query,
      ...toTripEndsQuery(from, KOLHAPUR),
    });

    expect(await listSearchResults(rider, query)).toEqual([]);
    expect(to).toBeNull();
    expect(from.distanceKm).toBeLessThan(6);
    expect(results.map((result) => result.ride.id)).toEqual([ride.id]);
  });

  it('moves both ends when neither is on the route', async () => {
    const ends = toTripEndsQuery(SATARA, offsetPoint(KOLHAPUR, -5, 0));

    const [{ from, to }] = (await getAlternatives({ ...query, ...ends })).nearbyPoints;

    expect(from).not.toBeNull();
    expect(to.distanceKm).toBeCloseTo(5, 0);
  });

  it('offers another time as well when nothing closer exists', async () => {
    const { nearbyPoints } = await getAlternatives({ ...query, toleranceMin: 15 });

    expect(nearbyPoints).toMatchObject([{ ride: { id: ride.id }, isWithinTolerance: false }]);
  });

  it('prefers a ride on the same day to three slightly nearer ones on the next', async () => {
    const home = { lat: 27.2, lng: 70.2 };
    const destination = { ...offsetPoint(home, 20, 0), label: 'Destination' };
    const publishRideFrom = async (eastKm, departAt) => {
      const origin = { ...offsetPoint(home, eastKm, 0), label: `${eastKm} km east` };
      const offer = { origin, destination, departAt, pricePerSeatInr: 30 };
      return publishRide(await backend.createDriver(), offer);
    };
    const sameDayRide = await publishRideFrom(3.1, '2027-01-11T10:30:00+05:30');
    for (const eastKm of [2.7, 2.8, 2.9])
      await publishRideFrom(eastKm, '2027-01-12T18:00:00+05:30');

    const { nearbyPoints } = await getAlternatives({
      ...toTripEndsQuery(home, destination),
      at: '2027-01-11T08:00:00+05:30',
    });

    expect(nearbyPoints[0].ride.id).toBe(sameDayRide.id);
  });

  it.each([
    ['more than 15 km away', offsetPoint(SATARA, -25, 0), KOLHAPUR],
    ['on a ride in the opposite direction', KOLHAPUR, SATARA],
    ['for a ride that already matches', PLACES.pune, KOLHAPUR],
  ])('suggests no point %s', async (_title, from, to) => {
    const { nearbyPoints } = await getAlternatives({ ...query, ...toTripEndsQuery(from, to) });

    expect(nearbyPoints).toEqual([]);
  });

  it('applies the exclusions of a search', async () => {
    await insertBlock(backend, driver, rider);

    expect((await getAlternatives(query)).nearbyPoints).toEqual([]);
  });
});
