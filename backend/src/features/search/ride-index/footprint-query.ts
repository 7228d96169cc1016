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
  limitRange,
  PERIOD_COUNT,
  ROW,
  toBandRange,
  type Axis,
  type FootprintScale,
  type IndexRange,
} from './footprint-flags';

/** Selects the rides that are within `radiusKm` of `from` during `window`, and later of `to`. */
export interface RideFilter {
  from: LatLng;
  to: LatLng;
  radiusKm: number;
  window: TimeWindow;
}

/** Passes at least every ride that `filter` selects. */
export function createFootprintQuery(filter: RideFilter, scale: FootprintScale): FlagQuery {
  const { from, to, radiusKm, window } = filter;
  const start = getAreaAround(from, radiusKm, scale);
  const end = getAreaAround(to, radiusKm, scale);
  const periodMs = scale.periodSeconds * SECOND_MS;
  const periods = listIndexes(
    limitRange(getIndexRange(window.startMs / periodMs, window.endMs / periodMs), PERIOD_COUNT),
  );
  return [
    start.tileFlags,
    end.tileFlags,
    ...listAdvanceClauses(filter, scale),
    listTimedBandFlags(ROW, start.rowBands, periods),
    listTimedBandFlags(COLUMN, start.columnBands, periods),
    end.rowBands.map((band) => getBandFlag(ROW, band)),
    end.columnBands.map((band) => getBandFlag(COLUMN, band)),
  ];
}

/** The bands and tiles that have a point within `radiusKm` of `point`. */
function getAreaAround(point: LatLng, radiusKm: number, scale: FootprintScale) {
  const { tilesPerDegree } = scale;
  const { south, west, north, east } = getBoundsAround(point, radiusKm);
  const rows = getIndexRange(south * tilesPerDegree, north * tilesPerDegree);
  const columns = getIndexRange(west * tilesPerDegree, east * tilesPerDegree);
  const tileFlags = [];
  for (let row = rows.first; row <= rows.last; row++) {
    const northKm = getTileGapDegrees(row, point.lat, tilesPerDegree) * KM_PER_DEGREE;
    for (let column = columns.first; column <= columns.last; column++) {
      const eastKm =
        getTileGapDegrees(column, point.lng, tilesPerDegree) * getKmPerDegreeLng(point.lat);
      if (getVectorLength(eastKm, northKm) > radiusKm) continue;
      tileFlags.push(getTileFlag(row, column, scale));
    }
  }
  return {
    tileFlags,
    rowBands: listIndexes(toBandRange(rows, scale)),
    columnBands: listIndexes(toBandRange(columns, scale)),
  };
}

/** The distance along one axis from `degrees` to the row or column at `index`. */
function getTileGapDegrees(index: number, degrees: number, tilesPerDegree: number): number {
  return Math.max(0, index / tilesPerDegree - degrees, degrees - (index + 1) / tilesPerDegree);
}

function listTimedBandFlags(axis: Axis, bands: number[], periods: number[]): number[] {
  const flags = new Set<number>();
  for (const band of bands) {
    for (const period of periods) flags.add(getTimedBandFlag(axis, band, period));
  }
  return [...flags];
}

/** Whatever its shape, a ride must advance as far as the trip does, less `radiusKm` at each end. */
function listAdvanceClauses({ from, to, radiusKm }: RideFilter, scale: FootprintScale): FlagQuery {
  const slackTiles =
    getMaxTileSpan(radiusKm, from.lat, scale) + getMaxTileSpan(radiusKm, to.lat, scale);
  return DIRECTIONS.flatMap(({ x, y }, directionIndex) => {
    const tripTiles = ((to.lng - from.lng) * x + (to.lat - from.lat) * y) * scale.tilesPerDegree;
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
