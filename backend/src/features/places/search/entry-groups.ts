import { getBounds, type LatLng } from '@ekraah/core/geometry';
import Flatbush from 'flatbush';
import { forEachInBatches } from '../batches';
import type { PlaceTable } from '../lookup/place-table';
import { findPartitionPoint, type EntryRange } from './entry-ranges';
import type { NameIndex } from './name-index';

const PLACES_PER_TILE = 512;
const MAX_TILE_COUNT = 24;
const STRIPS_PER_BATCH = 1;
/** About how many entries of imported places one range may contribute. */
const ENTRY_LIMIT = 50;

/** A name index's entries, split so that a wide range can be read only near the user. */
export interface EntryGroups {
  bundledEntries: Uint32Array;
  /** The entries of imported places, by tile. */
  tileEntries: Uint32Array[];
  /** Absent when nothing is imported. */
  tileIndex?: Flatbush;
}

/** The first `bundledCount` places of `table` are the bundled ones. */
export async function buildEntryGroups(
  table: PlaceTable,
  names: NameIndex,
  bundledCount: number,
): Promise<EntryGroups> {
  const tiles = await partitionIntoTiles(table, bundledCount);
  const tileIdByPlace = new Uint32Array(table.size);
  tiles.forEach((placeIds, tileId) => {
    for (const placeId of placeIds) tileIdByPlace[placeId] = tileId;
  });

  const bundledEntries: number[] = [];
  const tileEntries = tiles.map((): number[] => []);
  await forEachInBatches(names.placeIds, (placeId, entry) => {
    if (placeId < bundledCount) bundledEntries.push(entry);
    else tileEntries[tileIdByPlace[placeId]!]!.push(entry);
  });
  return {
    bundledEntries: new Uint32Array(bundledEntries),
    tileEntries: tileEntries.map((entries) => new Uint32Array(entries)),
    tileIndex: tiles.length > 0 ? buildTileIndex(table, tiles) : undefined,
  };
}

/**
 * The entries of `range` that are worth ranking. A wide range gives its first entries, which are the
 * exact matches, then every bundled place and the imported places nearest to `focus`.
 */
export function selectEntries(groups: EntryGroups, range: EntryRange, focus?: LatLng): number[] {
  const entries = [];
  const headEnd = Math.min(range.end, range.start + ENTRY_LIMIT);
  for (let entry = range.start; entry < headEnd; entry++) entries.push(entry);
  if (headEnd === range.end) return entries;

  for (const entry of sliceEntries(groups.bundledEntries, headEnd, range.end)) entries.push(entry);
  if (!focus || !groups.tileIndex) return entries;

  const maxEntryCount = entries.length + ENTRY_LIMIT;
  for (const tileId of groups.tileIndex.neighbors(focus.lng, focus.lat, MAX_TILE_COUNT)) {
    entries.push(...sliceEntries(groups.tileEntries[tileId]!, headEnd, range.end));
    if (entries.length >= maxEntryCount) break;
  }
  return entries;
}

function sliceEntries(sortedEntries: Uint32Array, start: number, end: number): Uint32Array {
  const findIndex = (entry: number) =>
    findPartitionPoint(0, sortedEntries.length, (index) => sortedEntries[index]! < entry);
  return sortedEntries.subarray(findIndex(start), findIndex(end));
}

/** Sort-tile-recursive packing of the places from `firstPlaceId` on: strips, then tiles. */
async function partitionIntoTiles(table: PlaceTable, firstPlaceId: number): Promise<number[][]> {
  const tiles: number[][] = [];
  function splitStrip(strip: number[]): void {
    strip.sort((first, second) => table.lats[first]! - table.lats[second]!);
    for (let start = 0; start < strip.length; start += PLACES_PER_TILE) {
      tiles.push(strip.slice(start, start + PLACES_PER_TILE));
    }
  }
  await forEachInBatches(
    await partitionIntoStrips(table, firstPlaceId),
    splitStrip,
    STRIPS_PER_BATCH,
  );
  return tiles;
}

/** North-south strips with about equal numbers of places. */
async function partitionIntoStrips(table: PlaceTable, firstPlaceId: number): Promise<number[][]> {
  const lngs = table.lngs.subarray(firstPlaceId);
  const sortedLngs = lngs.toSorted();
  const stripSize = PLACES_PER_TILE * Math.ceil(Math.sqrt(lngs.length / PLACES_PER_TILE));
  const strips: { west: number; placeIds: number[] }[] = [];
  for (let start = 0; start < sortedLngs.length; start += stripSize) {
    strips.push({ west: sortedLngs[start]!, placeIds: [] });
  }
  await forEachInBatches(lngs, (lng, index) => {
    const nextStrip = findPartitionPoint(0, strips.length, (strip) => strips[strip]!.west <= lng);
    strips[nextStrip - 1]!.placeIds.push(firstPlaceId + index);
  });
  return strips.map(({ placeIds }) => placeIds);
}

function buildTileIndex(table: PlaceTable, tiles: number[][]): Flatbush {
  const tileIndex = new Flatbush(tiles.length);
  for (const placeIds of tiles) {
    const bounds = getBounds(placeIds.map((placeId) => table.getPosition(placeId)));
    tileIndex.add(bounds.west, bounds.south, bounds.east, bounds.north);
  }
  tileIndex.finish();
  return tileIndex;
}
