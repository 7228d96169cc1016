import { requireSuccess } from './api-client';
import { getPointAtKm } from './rides';

export function toTripEndsQuery(from, to) {
  return { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
}

/** The four coordinates of a trip along `ride`. The default is the whole ride. */
export function buildTripEndsQuery(ride, fromKm = 0, toKm = ride.distanceKm) {
  return toTripEndsQuery(getPointAtKm(ride, fromKm), getPointAtKm(ride, toKm));
}

/** A search along `ride`, by default for all of it at its departure. */
export function buildSearchQuery(ride, { fromKm, toKm, ...overrides } = {}) {
  return { ...buildTripEndsQuery(ride, fromKm, toKm), at: ride.departAt, ...overrides };
}

export async function listSearchResults(rider, query) {
  return (await requireSuccess(rider.get('/rides/search', { limit: 100, ...query }))).items;
}

/** The result for `ride` in a search along it, or undefined if the search excludes it. */
export async function findSearchResult(rider, ride, options = {}) {
  const results = await listSearchResults(rider, buildSearchQuery(ride, options));
  return results.find((result) => result.ride.id === ride.id);
}

export function getRideDetail(viewer, ride, query?) {
  return requireSuccess(viewer.get(`/rides/${ride.id}`, query));
}

/** Hides the rides of earlier tests from search. */
export function closeAllRides(backend) {
  return backend.db.ride.updateMany({ data: { status: 'cancelled' } });
}

export function insertBlock(backend, blocker, blocked) {
  return backend.db.block.create({
    data: { blockerId: blocker.id, blockedId: blocked.id, createdAt: backend.context.clock.now() },
  });
}
