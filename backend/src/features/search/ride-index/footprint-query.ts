import {
  getBoundsAround,
  getKmPerDegreeLng,
  getVectorLength,
  KM_PER_DEGREE,
  type LatLng,
} from '@ekraah/core/geometry';
import { SECOND_MS } from '@ekraah/core/time';
import type { TimeWindow } from './bucket-ranges';
import type { FlagQuery } from './flag-table';
import {
  ADVANCE_LEVEL_COUNT,
  COLUMN,
  DIRECTIONS,
  getAdvanceFlag,
  getAdvanceLevel,
  getBandFlag,
  getIndexRange,
  getMaxTileSpan,
  getTileFlag,
  getTimedBandFlag,
  PERIOD_SECONDS,
  ROW,
  TILES_PER_DEGREE,
  type Axis,
  type IndexRange,
} from './footprint-flags';

/** Passes every ride that is within `radiusKm` of `from` during `window`, and later of `to`. */
export function createFootprintQuery(
  { from, to }: { from: LatLng; to: LatLng },
  radiusKm: number,
  window: TimeWindow,
): FlagQuery {
  const start = getAreaAround(from, radiusKm);
  const end = getAreaAround(to, radiusKm);
  const periodMs = PERIOD_SECONDS * SECOND_MS;
  const periods = listIndexes(getIndexRange(window.startMs / periodMs, window.endMs / periodMs));
  return [
    start.tileFlags,
    end.tileFlags,
    ...listAdvanceClauses(from, to, radiusKm),
    listTimedBandFlags(ROW, start.rows, periods),
    listTimedBandFlags(COLUMN, start.columns, periods),
    end.rows.map((row) => getBandFlag(ROW, row)),
    end.columns.map((column) => getBandFlag(COLUMN, column)),
  ];
}

/** The bands and tiles that have a point within `radiusKm` of `point`. */
function getAreaAround(point: LatLng, radiusKm: number) {
  const { south, west, north, east } = getBoundsAround(point, radiusKm);
  const rows = listIndexes(getIndexRange(south * TILES_PER_DEGREE, north * TILES_PER_DEGREE));
  const columns = listIndexes(getIndexRange(west * TILES_PER_DEGREE, east * TILES_PER_DEGREE));
  const tileFlags = [];
  for (const row of rows) {
    const northKm = getBandGapDegrees(row, point.lat) * KM_PER_DEGREE;
    for (const column of columns) {
      const eastKm = getBandGapDegrees(column, point.lng) * getKmPerDegreeLng(point.lat);
      if (getVectorLength(eastKm, northKm) <= radiusKm) tileFlags.push(getTileFlag(row, column));
    }
  }
  return { rows, columns, tileFlags };
}

function getBandGapDegrees(band: number, degrees: number): number {
  return Math.max(0, band / TILES_PER_DEGREE - degrees, degrees - (band + 1) / TILES_PER_DEGREE);
}

function listTimedBandFlags(axis: Axis, bands: number[], periods: number[]): number[] {
  const flags = new Set<number>();
  for (const band of bands) {
    for (const period of periods) flags.add(getTimedBandFlag(axis, band, period));
  }
  return [...flags];
}

/** Whatever its shape, a ride must advance as far as the trip does, less `radiusKm` at each end. */
function listAdvanceClauses(from: LatLng, to: LatLng, radiusKm: number): FlagQuery {
  const slackTiles = getMaxTileSpan(radiusKm, from.lat) + getMaxTileSpan(radiusKm, to.lat);
  return DIRECTIONS.flatMap(({ x, y }, directionIndex) => {
    const tripTiles = ((to.lng - from.lng) * x + (to.lat - from.lat) * y) * TILES_PER_DEGREE;
    const minLevel = getAdvanceLevel(tripTiles - slackTiles);
    if (minLevel === 0) return [];
    const levels = listIndexes({ first: minLevel, last: ADVANCE_LEVEL_COUNT - 1 });
    return [levels.map((level) => getAdvanceFlag(directionIndex, level))];
  });
}

function listIndexes({ first, last }: IndexRange): number[] {
  const indexes = [];
  for (let index = first; index <= last; index++) indexes.push(index);
  return indexes;
}
