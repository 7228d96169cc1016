import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importRegion } from '@ekraah/backend/features/map-import';
import { reloadRegions } from '@ekraah/backend/features/routing';
import { decodePolyline, getDistanceKm, offsetPoint } from '@ekraah/core/geometry';
import { afterAll, beforeEach } from 'vitest';
import { requireSuccess } from './api-client';
import { startTestBackend } from './backend';
import { writeOsmPbf } from './osm-pbf-writer';

/** In the Thar desert, far from every bundled corridor. */
const DESERT_ORIGIN = { lat: 27.2, lng: 70 };

export function getMapPoint([eastKm, northKm], origin = DESERT_ORIGIN) {
  return offsetPoint(origin, eastKm, northKm);
}

/**
 * Converts a small map to OpenStreetMap elements.
 * - `nodes` maps a letter to `[eastKm, northKm, tags?]`, relative to `origin`.
 * - `ways` maps a string of node letters to tags, in which `highway` defaults to residential.
 * - `restrictions` lists `{from, via, to, ...tags}`, where `via` is a node or a list of ways.
 * - `areas` lists multipolygons as `{outline: ways, ...tags}`.
 */
export function toOsmElements({ origin, nodes, ways = {}, restrictions = [], areas = [] }) {
  const getNodeId = (letter) => letter.codePointAt(0);
  const getWayId = (letters) => Object.keys(ways).indexOf(letters) + 1;
  const toWayMember = (role) => (letters) => ({ type: 'way', ref: getWayId(letters), role });
  const relations = [
    ...restrictions.map(({ from, via, to, ...tags }) => ({
      tags: { type: 'restriction', ...tags },
      members: [
        toWayMember('from')(from),
        ...(Array.isArray(via)
          ? via.map(toWayMember('via'))
          : [{ type: 'node', ref: getNodeId(via), role: 'via' }]),
        toWayMember('to')(to),
      ],
    })),
    ...areas.map(({ outline, ...tags }) => ({
      tags: { type: 'multipolygon', ...tags },
      members: outline.map(toWayMember('outer')),
    })),
  ];
  return [
    ...Object.entries(nodes).map(([letter, node]) => ({
      type: 'node',
      id: getNodeId(letter),
      ...getMapPoint(node, origin),
      tags: node[2],
    })),
    ...Object.entries(ways).map(([letters, tags]) => ({
      type: 'way',
      id: getWayId(letters),
      refs: Array.from(letters, getNodeId),
      tags: { highway: 'residential', ...tags },
    })),
    ...relations.map((relation, index) => ({ type: 'relation', id: index + 1, ...relation })),
  ];
}

/** Starts a backend with helpers for small maps. Each test begins with nothing imported. */
export async function startMapBackend() {
  const backend = await startTestBackend();
  const user = await backend.createUser();
  const directory = await mkdtemp(path.join(tmpdir(), 'ekraah-maps-'));
  let currentMap;

  const reloadMaps = () => reloadRegions(backend.context);

  beforeEach(async () => {
    await backend.db.mapRegion.deleteMany();
    await backend.db.placeImport.deleteMany();
    await reloadMaps();
  });
  afterAll(() => rm(directory, { recursive: true }));

  async function writeMap(map, fileName = 'test.osm.pbf') {
    const filePath = path.join(directory, fileName);
    await writeOsmPbf(filePath, toOsmElements(map));
    return filePath;
  }

  async function importFile(filePath) {
    const importedAt = backend.context.clock.now();
    return importRegion(backend.db, { filePath, importedAt }).finally(reloadMaps);
  }

  async function importMap(map, fileName?) {
    currentMap = map;
    return importFile(await writeMap(map, fileName));
  }

  function resolveWaypoint(waypoint) {
    if (waypoint.lat !== undefined) return waypoint;
    const offsets = Array.isArray(waypoint) ? waypoint : currentMap.nodes[waypoint];
    return getMapPoint(offsets, currentMap?.origin);
  }

  function findNodeLetter(point) {
    return Object.keys(currentMap?.nodes ?? {}).find(
      (letter) => getDistanceKm(resolveWaypoint(letter), point) < 0.002,
    );
  }

  /** A waypoint is a node's letter, `[eastKm, northKm]` or a point. `nodes` spells the route. */
  async function planRoute(...waypoints) {
    const [origin, ...via] = waypoints.map(resolveWaypoint);
    const destination = via.pop();
    const route = await requireSuccess(user.post('/routes', { origin, via, destination }));
    const points = decodePolyline(route.polyline);
    const nodes = points
      .map(findNodeLetter)
      .join('')
      .replace(/(.)\1+/g, '$1');
    return { ...route, points, nodes };
  }

  return { ...backend, user, directory, reloadMaps, writeMap, importFile, importMap, planRoute };
}
