import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getMapPoint, startMapBackend, toOsmElements } from '@ekraah/test/maps';
import { writeOsmPbf } from '@ekraah/test/osm-pbf-writer';
import { publishRide } from '@ekraah/test/rides';
import { describe, expect, it } from 'vitest';
import { importRegion, listRegions, removeRegion } from '.';

const backend = await startMapBackend();
const { db, importMap, importFile, planRoute, writeMap } = backend;

const NODES = { a: [0, 0], b: [2, 0], c: [1, 0.5] };
const OLD_MAP = { nodes: NODES, ways: { acb: { name: 'Old Road' } } };
const NEW_MAP = { nodes: NODES, ways: { ab: { name: 'New Road' } } };

const listNames = async () => (await listRegions(db)).map(({ name }) => name);

describe('regions', () => {
  it('replaces the roads and places of a region that is imported again', async () => {
    await importMap(OLD_MAP, 'Thar-latest.osm.pbf');
    await importMap(NEW_MAP, 'thar-270101.osm.pbf');
    expect(await listNames()).toEqual(['thar']);
    expect((await planRoute('a', 'b')).nodes).toBe('ab');
    expect(await db.importedPlace.findMany()).toMatchObject([{ label: 'New Road' }]);
  });

  it('routes in each of several regions', async () => {
    await importMap({ nodes: { a: [0, 20], b: [2, 20] }, ways: { ab: {} } }, 'north.osm.pbf');
    await importMap(OLD_MAP, 'south.osm.pbf');
    expect((await planRoute([0, 20], [2, 20])).source).toBe('streets');
    expect((await planRoute([0, 0], [2, 0])).source).toBe('streets');
  });

  it('keeps one region after simultaneous imports of it', async () => {
    const filePath = await writeMap(OLD_MAP);
    await Promise.all([importFile(filePath), importFile(filePath)]);
    expect(await listNames()).toEqual(['test']);
  });

  it('removes the roads and places of a region', async () => {
    await importMap(OLD_MAP);
    await removeRegion(db, ' Test ');
    await backend.reloadMaps();
    expect((await planRoute('a', 'b')).source).toBe('direct');
    expect(await db.importedPlace.count()).toBe(0);
  });

  it('refuses to remove an unknown region', async () => {
    await expect(removeRegion(db, 'goa')).rejects.toThrow('No region is named "goa"');
  });

  it('is picked up by a running backend', async () => {
    await importRegion(db, { filePath: await writeMap(OLD_MAP), importedAt: new Date(0) });
    const getSource = async () => (await planRoute([0, 0], [2, 0])).source;
    await expect.poll(getSource, { timeout: 20_000, interval: 250 }).toBe('streets');
  });

  it('leaves a published ride as it was', async () => {
    const driver = await backend.createDriver();
    const ride = await publishRide(driver, {
      origin: getMapPoint(NODES.a),
      destination: getMapPoint(NODES.b),
      pricePerSeatInr: 10,
    });
    await importMap(OLD_MAP);
    expect((await driver.get(`/rides/${ride.id}`)).body.ride).toEqual(ride);
  });
});

describe('a bad file', () => {
  it.each([
    ['is empty', () => ''],
    ['is truncated', (bytes) => bytes.subarray(0, -10)],
    ['is corrupt', (bytes) => bytes.fill(255, bytes.length - 20)],
    ['is not an OpenStreetMap PBF file', () => '<?xml version="1.0"?><osm></osm>'],
  ])('that %s is refused, and leaves the old map', async (problem, damageBytes) => {
    await importMap(OLD_MAP);
    const filePath = await writeMap(NEW_MAP);
    await writeFile(filePath, damageBytes(await readFile(filePath)));

    await expect(importFile(filePath)).rejects.toThrow(`${filePath} ${problem}`);
    expect((await planRoute('a', 'b')).nodes).toBe('acb');
  });

  it('that does not exist is refused', async () => {
    const filePath = path.join(backend.directory, 'missing.osm.pbf');
    await expect(importFile(filePath)).rejects.toThrow('does not exist');
  });

  it('without drivable roads is refused', async () => {
    const map = { nodes: NODES, ways: { ab: { highway: 'footway' } } };
    await expect(importMap(map)).rejects.toThrow('holds no drivable roads');
  });

  it('of another country is refused', async () => {
    const filePath = await writeMap({ ...OLD_MAP, origin: { lat: 52.5, lng: 13.4 } });
    await expect(importFile(filePath)).rejects.toThrow('holds no drivable roads in India');
  });

  it('with the history of its elements is refused', async () => {
    const filePath = path.join(backend.directory, 'history.osh.pbf');
    await writeOsmPbf(filePath, toOsmElements(OLD_MAP), 'HistoricalInformation');
    await expect(importFile(filePath)).rejects.toThrow('unsupported feature HistoricalInformation');
  });
});
