import { requireSuccess } from '@ekraah/test/api-client';
import { startMapBackend } from '@ekraah/test/maps';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { describe, expect, it } from 'vitest';
import { refreshPlaceIndex } from '../places';
import { getTile } from './tiles';

const backend = await startMapBackend();
const visitor = backend.anonymous;

const MARATHAHALLI = { lat: 12.9569, lng: 77.7011 };
const STREET_MAP = {
  origin: MARATHAHALLI,
  nodes: {
    a: [0, 0],
    b: [0.1, 0],
    c: [0.2, 0.1],
    p: [0.1, 0.1, { amenity: 'hospital', name: 'Asha Hospital', 'name:hi': 'आशा अस्पताल' }],
  },
  ways: { ab: { name: 'Tank Lane' }, cb: { name: 'Tank Lane' } },
};

const getMetadata = () => requireSuccess(visitor.get('/map/metadata'));

async function getFeatures(layerName, zoom, { lat, lng } = MARATHAHALLI) {
  const x = Math.floor(((lng + 180) / 360) * 2 ** zoom);
  const y = Math.floor(
    ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom,
  );
  const bytes = await requireSuccess(visitor.get(`/map/tiles/1/${zoom}/${x}/${y}`));
  const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_value, index) => layer.feature(index));
}

async function getNames(layerName, zoom) {
  return (await getFeatures(layerName, zoom)).map(({ properties }) => properties.name);
}

describe('the bundled map', () => {
  it('draws named corridors', async () => {
    expect(await getNames('roads', 14)).toContain('Outer Ring Road');
  });

  it('labels a metropolis but no locality when zoomed out', async () => {
    const names = await getNames('places', 5);
    expect(names).toContain('Bengaluru');
    expect(names).not.toContain('Marathahalli');
  });

  it('shades a city', async () => {
    expect(await getFeatures('built_up', 10)).not.toEqual([]);
  });

  it('is empty over the sea', async () => {
    expect(await getFeatures('roads', 10, { lat: 10, lng: 65 })).toEqual([]);
  });

  it.each(['15/0/0', '2/4/0', '2/0/-1', '1.5/0/0', 'a/b/c'])('has no tile %s', async (address) => {
    expect((await visitor.get(`/map/tiles/1/${address}`)).status).toBe(404);
  });
});

describe('an import', () => {
  it('draws the ways of one street as one line, in a tile that was cached', async () => {
    await getFeatures('roads', 14);
    await backend.importMap(STREET_MAP);
    const street = (await getFeatures('roads', 14)).find(
      ({ properties }) => properties.name === 'Tank Lane',
    );
    expect(street.loadGeometry().map((line) => line.length)).toEqual([3]);
  });

  it('omits streets when zoomed out', async () => {
    await backend.importMap(STREET_MAP);
    expect(await getNames('roads', 11)).not.toContain('Tank Lane');
  });

  it('labels its places in both languages', async () => {
    await backend.importMap(STREET_MAP);
    await refreshPlaceIndex(backend.context);
    const labels = (await getFeatures('places', 14)).map(({ properties }) => properties);
    expect(labels).toContainEqual({ name: 'Asha Hospital', name_hi: 'आशा अस्पताल', rank: 6 });
  });

  it('hides the corridors that it covers', async () => {
    const nodes = { a: [-6, -6], b: [6, -6], c: [6, 6], d: [-6, 6] };
    await backend.importMap({ origin: MARATHAHALLI, nodes, ways: { ac: {}, bd: {} } });
    expect(await getNames('roads', 14)).not.toContain('Outer Ring Road');
  });

  it('keeps the corridors between two of its outermost roads', async () => {
    const nodes = { a: [-0.9, -30], b: [-0.9, 30], c: [0.9, -30], d: [0.9, 30] };
    await backend.importMap({ origin: MARATHAHALLI, nodes, ways: { ab: {}, cd: {} } });
    expect(await getNames('roads', 14)).toContain('Outer Ring Road');
  });

  it('changes the version', async () => {
    const { version } = await getMetadata();
    await backend.importMap(STREET_MAP);
    expect((await getMetadata()).version).not.toBe(version);
  });

  it('credits OpenStreetMap', async () => {
    await backend.importMap(STREET_MAP);
    expect((await getMetadata()).credits[0].text).toBe('© OpenStreetMap contributors');
  });
});

it('retains no more memory for a cached tile than its length', async () => {
  const tile = await getTile(backend.context, { z: 14, x: 0, y: 0 });

  expect(tile.buffer.byteLength).toBe(tile.length);
});
