import { getDistanceKm } from '@ekraah/core/geometry';
import { getMapPoint, startMapBackend } from '@ekraah/test/maps';
import { describe, expect, it } from 'vitest';

const { importMap, planRoute } = await startMapBackend();

/**
 *     d───e
 *     │   │
 * s───a─b─c───t
 */
function createShortcutMap(wayTags, nodeTags?) {
  return {
    nodes: {
      s: [-1, 0],
      a: [0, 0],
      b: [0.5, 0, nodeTags],
      c: [1, 0],
      t: [2, 0],
      d: [0, 0.3],
      e: [1, 0.3],
    },
    ways: { sa: {}, abc: wayTags, ct: {}, adec: {} },
  };
}
const SHORTCUT = 'sabct';
const DETOUR = 'sadect';

describe('choice of road', () => {
  it('takes the shorter of two equal roads', async () => {
    await importMap(createShortcutMap({}));
    const route = await planRoute('s', 't');
    expect(route).toMatchObject({ source: 'streets', nodes: SHORTCUT });
    expect(route.distanceKm).toBeCloseTo(3, 2);
  });

  it('takes a longer road that is faster', async () => {
    const map = createShortcutMap({});
    await importMap({ ...map, ways: { ...map.ways, adec: { highway: 'primary' } } });
    expect((await planRoute('s', 't')).nodes).toBe(DETOUR);
  });

  it('counts a speed limit', async () => {
    await importMap(createShortcutMap({ maxspeed: '10' }));
    expect((await planRoute('s', 't')).nodes).toBe(DETOUR);
  });

  it('passes through a via point', async () => {
    await importMap(createShortcutMap({}));
    expect((await planRoute('s', [0.5, 0.3], 't')).nodes).toBe(DETOUR);
  });

  it('does not turn where roads cross without a shared node', async () => {
    await importMap({
      nodes: { a: [-1, 0], b: [1, 0], c: [0, -1], d: [0, 1] },
      ways: { ab: {}, cd: { bridge: 'yes' }, bc: {} },
    });
    expect((await planRoute('a', 'd')).nodes).toBe('abcd');
  });

  it('does not cross the part of a way that the extract cut off', async () => {
    const { nodes, ways } = createShortcutMap({});
    const { b, ...remainingNodes } = nodes;
    await importMap({ nodes: remainingNodes, ways });
    expect((await planRoute('s', 't')).nodes).toBe(DETOUR);
  });
});

describe('one-way roads', () => {
  it.each([{ oneway: 'yes' }, { highway: 'motorway' }, { junction: 'roundabout' }])(
    'drives %o only forwards',
    async (tags) => {
      await importMap(createShortcutMap(tags));
      expect((await planRoute('s', 't')).nodes).toBe(SHORTCUT);
      expect((await planRoute('t', 's')).nodes).toBe('tcedas');
    },
  );

  it('drives oneway=-1 only backwards', async () => {
    await importMap(createShortcutMap({ oneway: '-1' }));
    expect((await planRoute('s', 't')).nodes).toBe(DETOUR);
    expect((await planRoute('t', 's')).nodes).toBe('tcbas');
  });

  it('drives a motorway tagged oneway=no both ways', async () => {
    await importMap(createShortcutMap({ highway: 'motorway', oneway: 'no' }));
    expect((await planRoute('t', 's')).nodes).toBe('tcbas');
  });

  it('goes around the block to a point just behind', async () => {
    await importMap(createShortcutMap({ oneway: 'yes' }));
    expect((await planRoute([0.8, 0], [0.6, 0])).nodes).toBe('cedab');
  });
});

describe('access', () => {
  it.each([
    { access: 'no' },
    { access: 'private' },
    { access: 'destination' },
    { motor_vehicle: 'no' },
    { access: 'yes', motorcar: 'no' },
    { oneway: 'reversible' },
    { highway: 'footway' },
    { highway: 'construction' },
  ])('avoids a way tagged %o', async (tags) => {
    await importMap(createShortcutMap(tags));
    expect((await planRoute('s', 't')).nodes).toBe(DETOUR);
  });

  it.each([{ access: 'no', motorcar: 'yes' }, { access: 'permissive' }, { hgv: 'no' }])(
    'uses a way tagged %o',
    async (tags) => {
      await importMap(createShortcutMap(tags));
      expect((await planRoute('s', 't')).nodes).toBe(SHORTCUT);
    },
  );

  it('enters a destination-only road to end there', async () => {
    await importMap(createShortcutMap({ access: 'destination' }));
    expect((await planRoute('s', 'b')).nodes).toBe('sab');
  });

  it.each([
    { barrier: 'bollard' },
    { barrier: 'gate', access: 'private' },
    { barrier: 'gate', locked: 'yes' },
  ])('avoids a node tagged %o', async (tags) => {
    await importMap(createShortcutMap({}, tags));
    expect((await planRoute('s', 't')).nodes).toBe(DETOUR);
  });

  it.each([{ barrier: 'toll_booth' }, { barrier: 'bollard', motorcar: 'yes' }])(
    'passes a node tagged %o',
    async (tags) => {
      await importMap(createShortcutMap({}, tags));
      expect((await planRoute('s', 't')).nodes).toBe(SHORTCUT);
    },
  );
});

describe('snapping', () => {
  it('starts and ends at the nearest point of a road, between its nodes', async () => {
    await importMap({ nodes: { a: [0, 0], b: [5, 0] }, ways: { ab: {} } });
    const route = await planRoute([2, 0.05], [3, -0.05]);
    expect(route.distanceKm).toBeCloseTo(1, 2);
    expect(getDistanceKm(route.points[0], getMapPoint([2, 0]))).toBeLessThan(0.002);
  });

  it('ignores a nearer road that is an island', async () => {
    const { nodes, ways } = createShortcutMap({});
    await importMap({
      nodes: { ...nodes, x: [-1, -0.06], y: [-0.5, -0.06] },
      ways: { ...ways, xy: {} },
    });
    expect(await planRoute([-0.8, -0.05], 't')).toMatchObject({ source: 'streets', nodes: 'abct' });
  });

  it('routes within an island', async () => {
    const { nodes, ways } = createShortcutMap({});
    await importMap({ nodes: { ...nodes, x: [0, -0.4], y: [1, -0.4] }, ways: { ...ways, xy: {} } });
    expect(await planRoute('x', 'y')).toMatchObject({ source: 'streets', nodes: 'xy' });
  });

  it('prefers a public road to a slightly nearer private one', async () => {
    await importMap({
      nodes: { a: [0, 0], b: [2, 0], c: [0, 0.06], d: [1, 0.06] },
      ways: { ab: {}, acd: { access: 'private' } },
    });
    expect((await planRoute([1, 0.05], 'b')).distanceKm).toBeCloseTo(1, 2);
  });
});
