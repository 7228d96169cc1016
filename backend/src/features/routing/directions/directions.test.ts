import { getMapPoint, startMapBackend } from '@ekraah/test/maps';
import { publishRide } from '@ekraah/test/rides';
import { describe, expect, it } from 'vitest';
import { getRouteSteps } from '..';

const backend = await startMapBackend();
const { importMap, planRoute } = backend;

const CROSSING_MAP = {
  nodes: { s: [0, -1], x: [0, 0], n: [0, 1], w: [-1, 0], e: [1, 0] },
  ways: { sxn: { name: 'Station Road' }, wxe: { name: 'Market Road' } },
};

/** The instructions between departure and arrival. */
async function getTurnTexts(...waypoints) {
  const { steps } = await planRoute(...waypoints);
  return steps.slice(1, -1).map(({ text }) => text);
}

describe('turns', () => {
  it('describes the departure, each turn and the arrival', async () => {
    await importMap(CROSSING_MAP);
    expect((await planRoute('s', 'w')).steps).toMatchObject([
      { maneuver: 'depart', text: 'Head north on Station Road', atKm: 0 },
      {
        maneuver: 'left',
        text: 'Turn left onto Market Road',
        roadName: 'Market Road',
        heading: 'west',
        atKm: expect.closeTo(1, 2),
      },
      { maneuver: 'arrive', text: 'Arrive at your destination', atKm: expect.closeTo(2, 2) },
    ]);
  });

  it('names a via point', async () => {
    await importMap(CROSSING_MAP);
    const via = { ...getMapPoint([0, -0.5]), label: 'Clock Tower' };
    expect(await getTurnTexts('s', via, 'e')).toEqual([
      'From Clock Tower, head north on Station Road',
      'Turn right onto Market Road',
    ]);
  });

  it('announces a change of name', async () => {
    await importMap({
      ...CROSSING_MAP,
      ways: { sx: { name: 'Station Road' }, xn: { ref: 'SH12' } },
    });
    expect(await getTurnTexts('s', 'n')).toEqual(['Continue onto SH 12']);
  });

  it('names a ramp after the road that it leads to', async () => {
    await importMap({
      nodes: { a: [0, -1], b: [0, 0], c: [0, 1], d: [-0.1, 0.4], e: [-0.4, 1.5] },
      ways: {
        abc: { highway: 'primary', name: 'Ring Road' },
        bd: { highway: 'primary_link' },
        de: { name: 'Airport Road' },
      },
    });
    expect(await getTurnTexts('a', 'e')).toEqual(['Keep left onto Airport Road']);
  });

  it('describes two turns through a median as one U-turn', async () => {
    const carriageway = { name: 'Ring Road', oneway: 'yes' };
    await importMap({
      nodes: { a: [0, 0], b: [0, 1], c: [0, 2], d: [0.015, 2], e: [0.015, 1], f: [0.015, 0] },
      ways: { abc: carriageway, def: carriageway, be: {}, cd: {}, fa: {} },
    });
    expect(await getTurnTexts([0, 0.6], [0.015, 0.3])).toEqual(['Make a U-turn onto Ring Road']);
  });
});

describe('silence', () => {
  it('says nothing at a crossing that the route goes straight over', async () => {
    await importMap(CROSSING_MAP);
    expect(await getTurnTexts('s', 'n')).toEqual([]);
  });

  it.each([{ name: 'Lake Road' }, {}])(
    'says nothing on a gentle bend of a road tagged %o',
    async (tags) => {
      await importMap({
        nodes: { a: [0, 0], b: [0, 1], c: [0.4, 1.8], d: [1.2, 2.3], e: [-1, 1] },
        ways: { ab: tags, bc: tags, cd: tags, be: {} },
      });
      expect(await getTurnTexts('a', 'd')).toEqual([]);
    },
  );

  it('says nothing about the name of a short bridge', async () => {
    await importMap({
      nodes: { a: [0, 0], b: [0, 1], c: [0, 1.08], d: [0, 2] },
      ways: { ab: { name: 'Lake Road' }, bc: { name: 'Old Bridge' }, cd: { name: 'Lake Road' } },
    });
    expect(await getTurnTexts('a', 'd')).toEqual([]);
  });
});

describe('roundabouts', () => {
  const importRoundabout = (westTags = {}) =>
    importMap({
      nodes: {
        a: [0, -0.04],
        b: [-0.04, 0],
        c: [0, 0.04],
        d: [0.04, 0],
        s: [0, -1],
        w: [-1, 0],
        n: [0, 1],
        e: [1, 0],
      },
      ways: {
        abcda: { junction: 'roundabout' },
        sa: {},
        bw: { name: 'West Road', ...westTags },
        cn: { name: 'North Road' },
        de: { name: 'East Road' },
      },
    });

  it.each([
    ['w', 'At the roundabout, take the 1st exit onto West Road'],
    ['n', 'At the roundabout, take the 2nd exit onto North Road'],
    ['e', 'At the roundabout, take the 3rd exit onto East Road'],
  ])('counts the exits towards %s', async (destination, expected) => {
    await importRoundabout();
    expect(await getTurnTexts('s', destination)).toEqual([expected]);
  });

  it('does not count a road that only enters', async () => {
    await importRoundabout({ oneway: '-1' });
    expect((await planRoute('s', 'e')).steps[1].exitNumber).toBe(2);
  });
});

describe('directions of a published ride', () => {
  async function publishCrossingRide() {
    await importMap(CROSSING_MAP);
    return publishRide(await backend.createDriver(), {
      origin: { ...getMapPoint(CROSSING_MAP.nodes.s), label: 'Station' },
      destination: { ...getMapPoint(CROSSING_MAP.nodes.w), label: 'Market' },
      pricePerSeatInr: 8,
    });
  }
  const getTexts = (ride) => getRouteSteps(backend.context, ride).map(({ text }) => text);
  const expectedTexts = [
    'Head north on Station Road',
    'Turn left onto Market Road',
    'Arrive at Market',
  ];

  it('are those of its planned route', async () => {
    expect(getTexts(await publishCrossingRide())).toEqual(expectedTexts);
  });

  it('follow its polyline after a new map offers a shortcut', async () => {
    const ride = await publishCrossingRide();
    await importMap({ ...CROSSING_MAP, ways: { ...CROSSING_MAP.ways, sw: {} } });
    expect(getTexts(ride)).toEqual(expectedTexts);
  });
});
