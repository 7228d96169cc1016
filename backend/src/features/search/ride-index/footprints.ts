import { getKmPerDegreeLng, offsetPoint, type LatLng } from '@ekraah/core/geometry';
import { METRES_PER_KM } from '@ekraah/core/matching';
import { SECOND_MS } from '@ekraah/core/time';
import type { TimeWindow } from './bucket-ranges';
import type { FlagQuery, FlagTable } from './flag-table';
import { readDepartSeconds } from './outline';
import { CELLS_PER_DEGREE, getOutlineWordCount, HEADER, MAX_WORD, VERTEX } from './outline-format';

// A footprint is a set of flags that say where and when a ride may be: the map tiles that it
// crosses, and for each quarter of an hour the rows and columns of tiles that the car is in. All of
// these wrap around, so a set flag proves nothing, but a few clear flags rule a ride out.

const TILES_PER_DEGREE = 64;
const TILES_PER_CELL = TILES_PER_DEGREE / CELLS_PER_DEGREE;
const GRID_SIZE = 16;
const PERIOD_SECONDS = 900;
const PERIOD_COUNT = 8;
// Differs from GRID_SIZE, so that a place that shares a tile's flag has other row or column flags.
const BAND_COUNT = 21;

const FIRST_ROW_FLAG = GRID_SIZE * GRID_SIZE;
const FIRST_COLUMN_FLAG = FIRST_ROW_FLAG + PERIOD_COUNT * BAND_COUNT;
export const FLAG_COUNT = FIRST_COLUMN_FLAG + PERIOD_COUNT * BAND_COUNT;

interface Range {
  first: number;
  last: number;
}

function getTileFlag(row: number, column: number): number {
  return (row % GRID_SIZE) * GRID_SIZE + (column % GRID_SIZE);
}

function getBandFlag(firstFlag: number, period: number, band: number): number {
  return firstFlag + (period % PERIOD_COUNT) * BAND_COUNT + (band % BAND_COUNT);
}

/** The whole numbers that cover `a` to `b`, in either order, widened by `margin`. */
function getRange(a: number, b: number, margin = 0): Range {
  const first = Math.floor(Math.min(a, b) - margin);
  // Every kind of flag has wrapped around by BAND_COUNT, so a longer range would add none.
  return { first, last: Math.min(Math.floor(Math.max(a, b) + margin), first + BAND_COUNT - 1) };
}

/** Sets the flags of ride `rideIndex`, whose outline starts at `offset` in `words`. */
export function writeFootprint(
  footprints: FlagTable,
  rideIndex: number,
  words: Uint16Array,
  offset: number,
): void {
  const south = words[offset + HEADER.south]! * TILES_PER_CELL;
  const west = words[offset + HEADER.west]! * TILES_PER_CELL;
  const north = words[offset + HEADER.north]! * TILES_PER_CELL;
  const scaleX = (words[offset + HEADER.east]! * TILES_PER_CELL - west) / MAX_WORD;
  const scaleY = (north - south) / MAX_WORD;
  const errorKm = words[offset + HEADER.errorMetres]! / METRES_PER_KM;
  const errorTiles = (errorKm / getKmPerDegreeLng(north / TILES_PER_DEGREE)) * TILES_PER_DEGREE;
  const departPeriod = readDepartSeconds(words, offset) / PERIOD_SECONDS;
  const periodsPerTick = words[offset + HEADER.secondsPerTick]! / PERIOD_SECONDS;
  const errorPeriods = 2 * periodsPerTick;

  for (let index = 1; index < words[offset + HEADER.vertexCount]!; index++) {
    const start = offset + getOutlineWordCount(index - 1);
    const end = offset + getOutlineWordCount(index);
    const columns = getRange(
      west + words[start + VERTEX.x]! * scaleX,
      west + words[end + VERTEX.x]! * scaleX,
      errorTiles,
    );
    const rows = getRange(
      south + words[start + VERTEX.y]! * scaleY,
      south + words[end + VERTEX.y]! * scaleY,
      errorTiles,
    );
    const periods = getRange(
      departPeriod + words[start + VERTEX.ticks]! * periodsPerTick,
      departPeriod + words[end + VERTEX.ticks]! * periodsPerTick,
      errorPeriods,
    );
    for (let row = rows.first; row <= rows.last; row++) {
      for (let column = columns.first; column <= columns.last; column++) {
        footprints.setFlag(rideIndex, getTileFlag(row, column));
      }
    }
    for (let period = periods.first; period <= periods.last; period++) {
      for (let row = rows.first; row <= rows.last; row++) {
        footprints.setFlag(rideIndex, getBandFlag(FIRST_ROW_FLAG, period, row));
      }
      for (let column = columns.first; column <= columns.last; column++) {
        footprints.setFlag(rideIndex, getBandFlag(FIRST_COLUMN_FLAG, period, column));
      }
    }
  }
}

/** Passes every ride that is within `radiusKm` of `from` during `window`, and ever of `to`. */
export function createFootprintQuery(
  { from, to }: { from: LatLng; to: LatLng },
  radiusKm: number,
  window: TimeWindow,
): FlagQuery {
  const start = getTilesAround(from, radiusKm);
  const end = getTilesAround(to, radiusKm);
  const periodMs = PERIOD_SECONDS * SECOND_MS;
  const periods = getRange(window.startMs / periodMs, window.endMs / periodMs);
  const allPeriods = getRange(0, PERIOD_COUNT - 1);
  const getRowFlag = (period: number, row: number) => getBandFlag(FIRST_ROW_FLAG, period, row);
  const getColumnFlag = (period: number, column: number) =>
    getBandFlag(FIRST_COLUMN_FLAG, period, column);
  return [
    listFlags(start.rows, start.columns, getTileFlag),
    listFlags(end.rows, end.columns, getTileFlag),
    listFlags(periods, start.rows, getRowFlag),
    listFlags(periods, start.columns, getColumnFlag),
    listFlags(allPeriods, end.rows, getRowFlag),
    listFlags(allPeriods, end.columns, getColumnFlag),
  ];
}

function getTilesAround(point: LatLng, radiusKm: number): { rows: Range; columns: Range } {
  const southWest = offsetPoint(point, -radiusKm, -radiusKm);
  const northEast = offsetPoint(point, radiusKm, radiusKm);
  return {
    rows: getRange(southWest.lat * TILES_PER_DEGREE, northEast.lat * TILES_PER_DEGREE),
    columns: getRange(southWest.lng * TILES_PER_DEGREE, northEast.lng * TILES_PER_DEGREE),
  };
}

function listFlags(
  outer: Range,
  inner: Range,
  getFlag: (outer: number, inner: number) => number,
): number[] {
  const flags = new Set<number>();
  for (let outerValue = outer.first; outerValue <= outer.last; outerValue++) {
    for (let innerValue = inner.first; innerValue <= inner.last; innerValue++) {
      flags.add(getFlag(outerValue, innerValue));
    }
  }
  return [...flags];
}
