import { createHash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MAX_TILE_ZOOM, TILE_LAYERS, type MapMetadata } from '@ekraah/core/api/map-tiles';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import { LRUCache } from 'lru-cache';
import { defineServerState, type Context } from '../../lib/context';
import { getPlacesVersion } from '../places';
import { getImportedNetworks, getRoadsVersion } from '../routing';
import { buildBuiltUpFeatures, buildLabelFeatures } from './place-layers';
import { buildRoadFeatures } from './road-layer';
import { getTileBounds, TILE_BUFFER, TILE_EXTENT, type TileAddress } from './tile-address';

const MAX_CACHED_TILE_COUNT = 10_000;
const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const VECTOR_TILE_VERSION = 2;

const GEONAMES_CREDIT = { text: 'GeoNames', url: 'https://www.geonames.org' };
const OPENSTREETMAP_CREDIT = {
  text: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};

const getTileCache = defineServerState(
  () =>
    new LRUCache<string, Buffer>({
      max: MAX_CACHED_TILE_COUNT,
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: (tile) => tile.length,
    }),
);

const getRenderQueue = defineServerState(() => ({ lastRender: Promise.resolve<unknown>(null) }));

export function getMapMetadata(context: Context): MapMetadata {
  const hasImports = getImportedNetworks(context).length > 0;
  return {
    version: getMapVersion(context),
    maxZoom: MAX_TILE_ZOOM,
    credits: hasImports ? [OPENSTREETMAP_CREDIT, GEONAMES_CREDIT] : [GEONAMES_CREDIT],
  };
}

export async function getTile(context: Context, address: TileAddress): Promise<Buffer> {
  const cache = getTileCache(context);
  const key = [getMapVersion(context), address.z, address.x, address.y].join('/');
  const tile = cache.get(key) ?? (await enqueueRender(context, address));
  cache.set(key, tile);
  return tile;
}

function getMapVersion(context: Context): string {
  const content = `${getRoadsVersion(context)} ${getPlacesVersion(context)}`;
  return createHash('sha256').update(content).digest('hex').slice(0, 12);
}

/** Renders one tile at a time, so that a burst of tiles delays other requests by only one step. */
function enqueueRender(context: Context, address: TileAddress): Promise<Buffer> {
  const queue = getRenderQueue(context);
  const render = () => renderTile(context, address);
  const tile = queue.lastRender.then(render, render);
  queue.lastRender = tile;
  return tile;
}

async function renderTile(context: Context, address: TileAddress): Promise<Buffer> {
  const bounds = getTileBounds(address);
  const networks = getImportedNetworks(context);
  const { z } = address;
  const layers = {
    [TILE_LAYERS.builtUp]: await buildLayer(buildBuiltUpFeatures(context, bounds, z), address),
    [TILE_LAYERS.roads]: await buildLayer(buildRoadFeatures(networks, bounds, z), address),
    [TILE_LAYERS.places]: await buildLayer(buildLabelFeatures(context, bounds, z), address),
  };
  const bytes = fromGeojsonVt(layers, { version: VECTOR_TILE_VERSION, extent: TILE_EXTENT });
  // `Buffer.from(bytes)` would put a small tile in a shared 8 KB block, which the cache would retain.
  return Buffer.from(new Uint8Array(bytes).buffer);
}

/** Clips and simplifies `features`. Other requests run before and after. */
async function buildLayer(features: Feature[], { z, x, y }: TileAddress) {
  await yieldToEventLoop();
  const layer = geoJSONToTile({ type: 'FeatureCollection', features }, z, x, y, {
    extent: TILE_EXTENT,
    buffer: TILE_BUFFER,
    maxZoom: MAX_TILE_ZOOM,
    clip: true,
  });
  await yieldToEventLoop();
  return layer;
}
