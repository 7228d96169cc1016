import { MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { publishRide } from '@ekraah/test/rides';
import { insertBlock } from '@ekraah/test/search';
import { expect, it } from 'vitest';
import { loadTripMatcher } from './single-ride';

const backend = await startTestBackend();

it('keeps only the trips for which a search would return the ride', async () => {
  const driver = await backend.createDriver();
  const [rider, blockedRider] = await Promise.all([backend.createUser(), backend.createUser()]);
  await insertBlock(backend, driver, blockedRider);
  const ride = await backend.db.ride.findUnique({ where: { id: (await publishRide(driver)).id } });
  const trip = {
    from: ride.origin,
    to: ride.destination,
    at: ride.departAt,
    toleranceMs: 15 * MINUTE_MS,
    seatCount: 1,
  };

  const findMatchingTrips = await loadTripMatcher(backend.context, [ride]);
  const matches = findMatchingTrips(ride, [
    { name: 'fitting', rider: rider.user, trip },
    { name: 'opposite', rider: rider.user, trip: { ...trip, from: trip.to, to: trip.from } },
    { name: 'blocked', rider: blockedRider.user, trip },
  ]);

  expect(matches).toMatchObject([{ name: 'fitting', quote: { farePerSeatInr: 80 } }]);
});
