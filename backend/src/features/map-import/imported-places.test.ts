import { getDistanceKm } from '@ekraah/core/geometry';
import { getMapPoint, startMapBackend } from '@ekraah/test/maps';
import { describe, expect, it } from 'vitest';

const { db, importMap } = await startMapBackend();

const ROAD_NODES = { a: [0, 0], b: [0.2, 0], c: [0.4, 0] };
const SQUARE_NODES = { w: [0, 1], x: [1, 1], y: [1, 2], z: [0, 2] };
const BUS_STOP = { highway: 'bus_stop', name: 'Toll Naka' };

async function importPlaces({ nodes = {}, ways = { abc: {} }, ...map }) {
  await importMap({ ...map, nodes: { ...ROAD_NODES, ...nodes }, ways });
  return db.importedPlace.findMany();
}

const importNodePlaces = (tags) => importPlaces({ nodes: { p: [0.1, 0.1, tags] } });

describe('names', () => {
  it('keeps Hindi, old and local names', async () => {
    const tags = {
      place: 'suburb',
      name: 'ಜಯನಗರ',
      'name:en': 'Jayanagar',
      'name:hi': 'जयनगर',
      old_name: 'Kanakanapalya',
    };
    expect(await importNodePlaces(tags)).toMatchObject([
      { label: 'Jayanagar', hindiLabel: 'जयनगर', aliases: ['ಜಯನಗರ', 'Kanakanapalya'] },
    ]);
  });

  it('replaces control characters and repeated spaces', async () => {
    const places = await importNodePlaces({ place: 'village', name: ' Sam\u0000 \n Dunes ' });
    expect(places).toMatchObject([{ label: 'Sam Dunes' }]);
  });
});

describe('kinds', () => {
  it.each([
    ['town', { place: 'town' }],
    ['locality', { place: 'neighbourhood' }],
    ['station', { railway: 'station' }],
    ['stop', { highway: 'bus_stop' }],
    ['office', { office: 'it' }],
    ['landmark', { amenity: 'hospital' }],
  ])('reads the kind %s from %o', async (kind, tags) => {
    expect(await importNodePlaces({ ...tags, name: 'Tanot' })).toMatchObject([{ kind }]);
  });

  it('gives one place for a street of several ways', async () => {
    const places = await importPlaces({
      ways: { ab: { name: 'Fort Road' }, bc: { name: 'Fort Road' } },
    });
    expect(places).toMatchObject([{ kind: 'street', label: 'Fort Road' }]);
  });

  it.each([
    ['way', { ways: { abc: {}, wxyzw: { highway: 'no', leisure: 'park', name: 'City Park' } } }],
    [
      'multipolygon',
      {
        ways: { wxy: {}, yzw: {} },
        areas: [{ outline: ['wxy', 'yzw'], leisure: 'park', name: 'City Park' }],
      },
    ],
  ])('puts an area drawn as a %s at its centre', async (_form, map) => {
    const [place] = await importPlaces({ ...map, nodes: SQUARE_NODES });
    expect(getDistanceKm(place, getMapPoint([0.5, 1.5]))).toBeLessThan(0.01);
  });
});

describe('stopping', () => {
  const nodes = { p: [0.1, 0.005, BUS_STOP] };

  it.each([
    { bridge: 'yes' },
    { tunnel: 'yes' },
    { highway: 'motorway' },
    { expressway: 'yes' },
    { name: 'Fort Circle Flyover Ramp' },
    { name: 'Station Road Underpass' },
  ])('is not allowed on a road tagged %o', async (tags) => {
    const places = await importPlaces({ nodes, ways: { abc: { name: 'Link Road', ...tags } } });
    expect(places.map(({ canStop }) => canStop)).toEqual([false, false]);
  });

  it('is allowed on the street under a flyover', async () => {
    const places = await importPlaces({
      nodes: { ...nodes, d: [0, 0.012], e: [0.4, 0.012] },
      ways: { abc: { bridge: 'yes' }, de: {} },
    });
    expect(places).toMatchObject([{ label: 'Toll Naka', canStop: true }]);
  });
});

it('adds a boarding point where a highway passes a town', async () => {
  const places = await importPlaces({
    origin: { lat: 17.686, lng: 73.993 },
    nodes: { n: [3, 4], s: [3, -4] },
    ways: { ns: { highway: 'trunk', ref: 'NH-48 / AH47' } },
  });
  expect(places).toContainEqual(
    expect.objectContaining({ label: expect.stringContaining('NH 48'), boardingTown: 'Satara' }),
  );
});
