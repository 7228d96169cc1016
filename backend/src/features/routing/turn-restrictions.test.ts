import { startMapBackend } from '@ekraah/test/maps';
import { describe, expect, it } from 'vitest';

const { importMap, planRoute } = await startMapBackend();

describe('a restriction through a node', () => {
  /**
   *     n───f
   *     │   │
   * w───x───e
   *     │
   *     s
   */
  const importCrossing = (tags) =>
    importMap({
      nodes: { x: [0, 0], n: [0, 0.3], e: [0.3, 0], s: [0, -1], w: [-1, 0], f: [0.3, 0.3] },
      ways: { sx: {}, xn: {}, xe: {}, wx: {}, nfe: {} },
      restrictions: [{ from: 'sx', via: 'x', to: 'xe', ...tags }],
    });

  it.each([
    { restriction: 'no_right_turn' },
    { 'restriction:motorcar': 'no_right_turn' },
    { 'restriction:conditional': 'no_right_turn @ (08:00-20:00)' },
    { restriction: 'only_straight_on', to: 'xn' },
  ])('is obeyed when tagged %o', async (tags) => {
    await importCrossing(tags);
    expect((await planRoute('s', 'e')).nodes).toBe('sxnfe');
  });

  it.each([
    { 'restriction:hgv': 'no_right_turn' },
    { restriction: 'no_right_turn', except: 'psv; motorcar' },
    { restriction: 'only_straight_on', to: 'nfe' },
    { restriction: 'only_straight_on', to: 'unknown' },
  ])('is ignored when tagged %o', async (tags) => {
    await importCrossing(tags);
    expect((await planRoute('s', 'e')).nodes).toBe('sxe');
  });

  it('leaves other approaches free', async () => {
    await importCrossing({ restriction: 'no_right_turn' });
    expect((await planRoute('w', 'e')).nodes).toBe('wxe');
  });

  it('leaves the opposite direction free', async () => {
    await importCrossing({ restriction: 'no_right_turn' });
    expect((await planRoute('e', 's')).nodes).toBe('exs');
  });

  it('leaves the way straight on free when it forbids a U-turn', async () => {
    await importMap({
      nodes: { a: [0, 0], b: [1, 0], c: [2, 0], d: [1, 1] },
      ways: { abc: {}, bd: {} },
      restrictions: [{ from: 'abc', via: 'b', to: 'abc', restriction: 'no_u_turn' }],
    });
    expect((await planRoute('a', 'c')).nodes).toBe('abc');
  });
});

describe('a restriction through ways', () => {
  /**
   *      y
   * a──▶─b──▶─c
   *      m    │
   * f─◀──e─◀──d
   *      z
   */
  const importDualCarriageway = (tags) =>
    importMap({
      nodes: {
        a: [0, 0],
        b: [1, 0],
        c: [1.3, 0],
        d: [1.3, -0.2],
        e: [1, -0.2],
        f: [0, -0.2],
        m: [1, -0.1],
        y: [1, 1],
        z: [1, -1.2],
      },
      ways: {
        ab: { oneway: 'yes' },
        bcde: { oneway: 'yes' },
        ef: { oneway: 'yes' },
        bm: {},
        em: {},
        yb: {},
        ez: {},
      },
      restrictions: [{ from: 'ab', via: ['bm', 'em'], to: 'ef', ...tags }],
    });

  it('forbids the whole maneuver', async () => {
    await importDualCarriageway({ restriction: 'no_u_turn' });
    expect((await planRoute('a', 'f')).nodes).toBe('abcdef');
  });

  it('leaves the via ways open from another road', async () => {
    await importDualCarriageway({ restriction: 'no_u_turn' });
    expect((await planRoute('y', 'f')).nodes).toBe('ybmef');
  });

  it('leaves the via ways open towards another road', async () => {
    await importDualCarriageway({ restriction: 'no_u_turn' });
    expect((await planRoute('a', 'z')).nodes).toBe('abmez');
  });

  it('lets a trip end on a via way', async () => {
    await importDualCarriageway({ restriction: 'no_u_turn' });
    expect((await planRoute('a', [1, -0.15])).nodes).toBe('abm');
  });

  it('allows no other exit when it is mandatory', async () => {
    await importDualCarriageway({ restriction: 'only_right_turn', to: 'ez' });
    expect((await planRoute('a', 'f')).nodes).toBe('abmezef');
  });
});
