import { getDistanceKm } from '@ekraah/core/geometry';
import { getMapPoint, startMapBackend } from '@ekraah/test/maps';
import { describe, expect, it } from 'vitest';

const { importMap, planRoute } = await startMapBackend();

const PUNE = { lat: 18.5204, lng: 73.8567 };
const MUMBAI = { lat: 19.076, lng: 72.8777 };
const HIGHWAY = { highway: 'trunk', ref: 'NH-70' };
const HIGHWAY_MAP = { nodes: { a: [0, 0], b: [0, -30], c: [0, -60] }, ways: { abc: HIGHWAY } };
const STREET_MAP = { nodes: { a: [0, 0], b: [2, 0] }, ways: { ab: {} } };

describe('an import of streets', () => {
  it('leaves a trip that ends outside it to the corridors', async () => {
    const routeBefore = await planRoute(PUNE, MUMBAI);
    await importMap({ ...STREET_MAP, origin: PUNE });
    const routeAfter = await planRoute(PUNE, MUMBAI);
    expect(routeAfter).toMatchObject({ source: 'corridors', polyline: routeBefore.polyline });
  });

  it('is not the source of a route that it covers only in part', async () => {
    await importMap({ ...STREET_MAP, origin: PUNE });
    expect((await planRoute('b', 'a', MUMBAI)).source).toBe('corridors');
  });

  it('is not used for a trip shorter than the way to the nearest street', async () => {
    await importMap(STREET_MAP);
    expect((await planRoute([1, 0.4], [1.2, 0.4])).source).toBe('direct');
  });

  it('gives way to an estimate when its two ends are not connected', async () => {
    await importMap({
      nodes: { ...STREET_MAP.nodes, c: [10, 0], d: [12, 0] },
      ways: { ab: {}, cd: {} },
    });
    expect((await planRoute('a', 'd')).source).toBe('direct');
  });

  it('is preferred to an import of highways', async () => {
    await importMap(HIGHWAY_MAP, 'highways.osm.pbf');
    await importMap({ nodes: { a: [0, 0], x: [0.5, -1], y: [0, -2] }, ways: { axy: {} } });
    expect((await planRoute('a', 'y')).nodes).toBe('axy');
  });
});

describe('an import of highways', () => {
  it('does not attract a short trip beside a highway', async () => {
    await importMap(HIGHWAY_MAP);
    expect((await planRoute([1, -10], [1, -14])).source).toBe('direct');
  });

  it('is slower through hairpin bends', async () => {
    const getSpeedKmh = ({ distanceKm, durationMin }) => (60 * distanceKm) / durationMin;
    await importMap({
      nodes: { a: [0, 0], b: [0.5, 0.2], c: [0, 0.4], d: [0.5, 0.6], e: [0, 0.8], f: [0, 3] },
      ways: { abcde: HIGHWAY, ef: HIGHWAY },
    });
    expect(getSpeedKmh(await planRoute('a', 'e'))).toBeLessThan(30);
    expect(getSpeedKmh(await planRoute('e', 'f'))).toBeGreaterThan(55);
  });

  it('follows a hill road whose bends make it over twice the straight line', async () => {
    const letters = Array.from({ length: 65 }, (_value, index) =>
      String.fromCodePoint(256 + index),
    );
    await importMap({
      nodes: Object.fromEntries(
        letters.map((letter, index) => [letter, [2 * (index % 2), -index]]),
      ),
      ways: { [letters.join('')]: HIGHWAY },
    });
    expect((await planRoute([0, 0], [0, -64])).distanceKm).toBeCloseTo(143.5, 0);
  });

  it.each([
    { ratio: 1.04, source: 'streets' },
    { ratio: 1.08, source: 'corridors' },
  ])('gives $source when its route is $ratio times the bundled one', async ({ ratio, source }) => {
    const { distanceKm } = await planRoute(PUNE, getMapPoint([0, -200], PUNE));
    const eastKm = Math.sqrt(((ratio * distanceKm) / 2) ** 2 - 100 ** 2);
    const nodes = { a: [0, 0], b: [eastKm, -100], c: [0, -200] };
    await importMap({ origin: PUNE, nodes, ways: { abc: HIGHWAY } });
    expect((await planRoute('a', 'c')).source).toBe(source);
  });

  it('joins the ends of a long trip to the highway', async () => {
    await importMap(HIGHWAY_MAP);
    const route = await planRoute([3, -5], [-2, -55]);
    expect(route.source).toBe('streets');
    expect(route.distanceKm).toBeCloseTo(50 + 5 * 1.3, 1);
    expect(getDistanceKm(route.points[0], getMapPoint([3, -5]))).toBeLessThan(0.002);
    expect(getDistanceKm(route.points.at(-1), getMapPoint([-2, -55]))).toBeLessThan(0.002);
  });
});

it.each([HIGHWAY, { highway: 'residential' }])(
  'takes no huge detour around a hole in roads tagged %o',
  async (tags) => {
    await importMap({
      nodes: { a: [0, 0], b: [0, -18], c: [0, -22], d: [0, -40], e: [-70, -20] },
      ways: { ab: tags, cd: tags, aed: tags },
    });
    expect((await planRoute('a', 'd')).distanceKm).toBeCloseTo(40 * 1.3, 1);
  },
);
