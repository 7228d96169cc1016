import { createPath } from '@ekraah/core/geometry';
import { requireSuccess } from '@ekraah/test/api-client';
import { startMapBackend } from '@ekraah/test/maps';
import { publishRide } from '@ekraah/test/rides';
import { closeAllRides, listSearchResults, toTripEndsQuery } from '@ekraah/test/search';
import { beforeEach, describe, expect, it } from 'vitest';
import { findRouteStops } from '.';
import { refreshPlaceIndex } from '../places';

const backend = await startMapBackend();
const rider = backend.user;

const PUNE = { lat: 18.5204, lng: 73.8567, label: 'Pune' };
const MUMBAI = { lat: 19.076, lng: 72.8777, label: 'Mumbai' };
const KOLHAPUR = { lat: 16.6956, lng: 74.2317, label: 'Kolhapur' };
const BELAGAVI = { lat: 15.8521, lng: 74.5045, label: 'Belagavi' };
const SATARA = { lat: 17.6859, lng: 73.9933 };

/** From Pune to Kolhapur, passing Satara 3.5 km farther east than the bundled highway does. */
const HIGHWAY_MAP = {
  origin: SATARA,
  nodes: { p: [-14, 90], n: [7, 10], s: [7, -10], k: [25, -108] },
  ways: { pnsk: { highway: 'trunk', ref: 'NH48' } },
};

async function listStopLabels(origin, destination) {
  const { points } = await backend.planRoute(origin, destination);
  return findRouteStops(backend.context, createPath(points)).map(({ label }) => label);
}

describe('the stops of a bundled route', () => {
  it('are only the exits and service areas along an expressway', async () => {
    const labels = await listStopLabels(PUNE, MUMBAI);
    expect(labels.slice(labels.indexOf('Kiwale') + 1, labels.indexOf('Kalamboli Circle'))).toEqual([
      'Urse Toll Plaza',
      'Lonavala Expressway Exit',
      'Khandala',
      'Khalapur Food Mall',
    ]);
  });

  it.each([
    ['Satara Bypass', 'Godoli'],
    ['Tawade Hotel Junction', 'Unchagao'],
  ])('include %s, and not the village %s beside it', async (boardingPoint, village) => {
    const labels = await listStopLabels(PUNE, BELAGAVI);
    expect(labels).toContain(boardingPoint);
    expect(labels).not.toContain(village);
  });
});

describe.each([
  { when: 'before', map: null, pickupLabel: 'Satara Bypass' },
  { when: 'after', map: HIGHWAY_MAP, pickupLabel: 'NH 48 at Satara' },
])('$when an import of highways, a rider in Satara', ({ map, pickupLabel }) => {
  let ride;

  const buildQuery = (from) => ({
    ...toTripEndsQuery(from, KOLHAPUR),
    at: ride.departAt,
    toleranceMin: 240,
  });

  beforeEach(async () => {
    await closeAllRides(backend);
    if (map) await backend.importMap(map);
    await refreshPlaceIndex(backend.context);
    ride = await publishRide(await backend.createDriver(), { origin: PUNE, destination: KOLHAPUR });
  });

  it('is suggested a boarding point that finds a Pune to Kolhapur ride', async () => {
    const { items } = await requireSuccess(rider.get('/places', { q: 'Satara' }));
    const point = items[0].boardingPoints.find(({ label }) => label === pickupLabel);
    expect(await listSearchResults(rider, buildQuery(point))).toMatchObject([
      { ride: { id: ride.id }, quote: { pickup: { label: pickupLabel } } },
    ]);
  });

  it("is led to that point by a search from the town's centre", async () => {
    const { body } = await rider.get('/rides/search/alternatives', buildQuery(SATARA));
    expect(body.nearbyPoints).toMatchObject([
      { ride: { id: ride.id }, from: { label: pickupLabel } },
    ]);
  });
});
