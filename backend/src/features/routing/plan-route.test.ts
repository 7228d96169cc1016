import {
  decodePath,
  decodePolyline,
  getDistanceKm,
  offsetPoint,
  projectOntoPath,
} from '@ekraah/core/geometry';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findRoutePath, planRoute, retimeRoute } from '.';

const backend = await startTestBackend();
const user = await backend.createUser();

const HEBBAL = { lat: 13.0425, lng: 77.591 };
const MARATHAHALLI = { lat: 12.9569, lng: 77.7011 };
const ELECTRONIC_CITY = { lat: 12.8452, lng: 77.6602 };
const BENGALURU = { lat: 12.9716, lng: 77.5946 };
const VELLORE = { lat: 12.9165, lng: 79.1325 };
const KRISHNAGIRI = { lat: 12.5186, lng: 78.2137 };
const CHENNAI = { lat: 13.0827, lng: 80.2707 };
const DESERT_TRIP = { origin: { lat: 27.2, lng: 70 }, destination: { lat: 27.3, lng: 70 } };
const CITY_TRIP = { origin: HEBBAL, via: [MARATHAHALLI], destination: ELECTRONIC_CITY };
const NIGHT = '2027-01-11T03:00:00+05:30';
const EVENING = '2027-01-11T18:00:00+05:30';

const postRoute = (body) => requireSuccess(user.post('/routes', body));

describe('POST /routes', () => {
  it('follows a highway past the towns along it', async () => {
    const route = await postRoute({ origin: KRISHNAGIRI, destination: CHENNAI });
    expect(route.source).toBe('corridors');
    expect(projectOntoPath(decodePath(route.polyline), VELLORE).gapKm).toBeLessThan(3);
  });

  it('names the junction at which the road changes', async () => {
    const { steps } = await postRoute({ origin: MARATHAHALLI, destination: BENGALURU });
    expect(steps.map(({ text }) => text)).toContainEqual(
      expect.stringMatching(/^At .+, .+ onto .+/),
    );
  });

  it('takes 1.3 times the straight line where no road is known', async () => {
    const route = await postRoute(DESERT_TRIP);
    expect(route.source).toBe('direct');
    expect(route.distanceKm).toBeCloseTo(14.455, 2);
  });

  it('goes around Bangladesh from Kolkata to Agartala', async () => {
    const route = await postRoute({
      origin: { lat: 22.57, lng: 88.36 },
      destination: { lat: 23.83, lng: 91.28 },
    });
    expect(route.distanceKm).toBeGreaterThan(1200);
  });

  it('gives the time at each via point', async () => {
    const firstLeg = await postRoute({ origin: HEBBAL, destination: MARATHAHALLI });
    expect((await postRoute(CITY_TRIP)).viaMinutes).toEqual([
      expect.closeTo(firstLeg.durationMin, 0),
    ]);
  });

  it('gives an empty route between identical points', async () => {
    const route = await postRoute({ origin: HEBBAL, via: [HEBBAL], destination: HEBBAL });
    expect(route).toMatchObject({ distanceKm: 0, durationMin: 0 });
  });

  it('refuses a point outside India', async () => {
    const response = await user.post('/routes', {
      origin: HEBBAL,
      destination: { lat: 51, lng: 77 },
    });
    expect(response.status).toBe(422);
    expect(response.body.error.fields).toEqual({ 'destination.lat': 'outside_india' });
  });
});

describe('travel time', () => {
  async function getEveningToNightRatio(trip) {
    const evening = await postRoute({ ...trip, departAt: EVENING });
    const night = await postRoute({ ...trip, departAt: NIGHT });
    return evening.durationMin / night.durationMin;
  }

  it('about doubles in the evening in a metropolis', async () => {
    expect(await getEveningToNightRatio(CITY_TRIP)).toBeCloseTo(2, 0);
  });

  it('changes little in open country', async () => {
    expect(await getEveningToNightRatio(DESERT_TRIP)).toBeCloseTo(1.1, 1);
  });

  it('does not change the path', async () => {
    const { polyline, distanceKm } = await postRoute({ ...CITY_TRIP, departAt: NIGHT });
    expect(await postRoute({ ...CITY_TRIP, departAt: EVENING })).toMatchObject({
      polyline,
      distanceKm,
    });
  });

  it('is the same after re-timing as after planning again', async () => {
    const departAt = new Date(EVENING);
    const evening = await planRoute(backend.context, { ...CITY_TRIP, departAt });
    const night = await postRoute({ ...CITY_TRIP, departAt: NIGHT });
    const retimed = retimeRoute({ ...evening, departAt }, new Date(NIGHT));
    expect(retimed.durationMin).toBeCloseTo(night.durationMin, 1);
  });
});

describe('any route', () => {
  const offsetKm = fc.oneof(
    fc.integer({ min: -15, max: 15 }),
    fc.integer({ min: -600, max: 1500 }),
  );
  const point = fc
    .tuple(offsetKm, offsetKm)
    .map(([east, north]) => offsetPoint(BENGALURU, east, north));
  const requestArbitrary = fc.record({
    origin: point,
    destination: point,
    via: fc.array(point, { maxLength: 2 }),
    departAt: fc.constant(new Date(EVENING)),
  });

  function checkRoutes(checkRoute) {
    return fc.assert(
      fc.asyncProperty(requestArbitrary, async (request) => {
        checkRoute(await planRoute(backend.context, request), request);
      }),
      { seed: 1, numRuns: 50 },
    );
  }
  const sortNumbers = (values) => values.toSorted((a, b) => a - b);

  it('begins and ends at the requested points', () =>
    checkRoutes(({ polyline }, { origin, destination }) => {
      const points = decodePolyline(polyline);
      expect(getDistanceKm(points[0], origin)).toBeLessThan(0.002);
      expect(getDistanceKm(points.at(-1), destination)).toBeLessThan(0.002);
    }));

  it('has a whole, non-decreasing time for each vertex', () =>
    checkRoutes(({ polyline, vertexSeconds }) => {
      expect(vertexSeconds).toHaveLength(decodePolyline(polyline).length);
      expect(vertexSeconds).toEqual(sortNumbers(vertexSeconds.map(Math.round)));
    }));

  it('is at least as long as its polyline', () =>
    checkRoutes(({ polyline, distanceKm }) => {
      expect(distanceKm + 1e-6).toBeGreaterThan(decodePath(polyline).lengthKm);
    }));

  it('has steps in order, up to its full distance', () =>
    checkRoutes(({ steps, distanceKm }) => {
      const distances = steps.map(({ atKm }) => atKm);
      expect(distances).toEqual(sortNumbers(distances));
      expect(distances.at(-1)).toBe(distanceKm);
    }));

  it('has the geometry that findRoutePath gives', () =>
    checkRoutes(({ polyline }, { origin, destination, via }) => {
      fc.pre(via.length === 0);
      expect(findRoutePath(backend.context, origin, destination)).toEqual(decodePath(polyline));
    }));
});
