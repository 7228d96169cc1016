import { getKmPerDegreeLng } from '@ekraah/core/geometry';

// A footprint is a set of flags that summarises where, when and which way a ride goes. Positions
// and times wrap around, so a set flag proves nothing, but a few clear flags rule a ride out.

/** The size of a footprint's tiles and periods. Any scale is correct for any ride. */
export interface FootprintScale {
  tilesPerDegree: number;
  /** Tiles wrap around after this many rows and columns. */
  gridSize: number;
  tilesPerBand: number;
  periodSeconds: number;
}

export const CITY_SCALE: FootprintScale = {
  tilesPerDegree: 128,
  gridSize: 28,
  tilesPerBand: 2,
  periodSeconds: 540,
};

/** At `CITY_SCALE`, a long ride would wrap around until it had nearly every flag. */
export const INTERCITY_SCALE: FootprintScale = {
  tilesPerDegree: 48,
  gridSize: 64,
  tilesPerBand: 5,
  periodSeconds: 1800,
};

export const PERIOD_COUNT = 20;

// A band is a few rows or columns of tiles. Each kind of flag wraps around at its own distance, so
// that two distant places that share one kind do not share the others.
const TIMED_BAND_COUNT = 17;
const BAND_COUNT = 25;

// A ride's advance in a direction is the furthest that any point of it is beyond an earlier one.
export const DIRECTION_COUNT = 8;
export const ADVANCE_LEVEL_COUNT = 8;
const FIRST_LEVEL_TILES = 0.25;

/** Unit vectors, in columns and rows. */
export const DIRECTIONS = Array.from({ length: DIRECTION_COUNT }, (_value, index) => {
  const radians = (2 * Math.PI * index) / DIRECTION_COUNT;
  return { x: Math.cos(radians), y: Math.sin(radians) };
});

export type Axis = typeof ROW | typeof COLUMN;
export const ROW = 0;
export const COLUMN = 1;

const FIRST_TIMED_BAND_FLAG = 2 * BAND_COUNT;
const FIRST_ADVANCE_FLAG = FIRST_TIMED_BAND_FLAG + 2 * PERIOD_COUNT * TIMED_BAND_COUNT;
const FIRST_TILE_FLAG = FIRST_ADVANCE_FLAG + DIRECTION_COUNT * ADVANCE_LEVEL_COUNT;

export function getFlagCount({ gridSize }: FootprintScale): number {
  return FIRST_TILE_FLAG + gridSize * gridSize;
}

/** Set if the route crosses the tile. */
export function getTileFlag(row: number, column: number, { gridSize }: FootprintScale): number {
  return FIRST_TILE_FLAG + (row % gridSize) * gridSize + (column % gridSize);
}

/** Set if the route enters the band. */
export function getBandFlag(axis: Axis, band: number): number {
  return axis * BAND_COUNT + (band % BAND_COUNT);
}

/** Set if the car is in the band during `period`. */
export function getTimedBandFlag(axis: Axis, band: number, period: number): number {
  const groupIndex = axis * PERIOD_COUNT + (period % PERIOD_COUNT);
  return FIRST_TIMED_BAND_FLAG + groupIndex * TIMED_BAND_COUNT + (band % TIMED_BAND_COUNT);
}

/** Set if the ride's advance in the direction is at `level`. */
export function getAdvanceFlag(directionIndex: number, level: number): number {
  return FIRST_ADVANCE_FLAG + directionIndex * ADVANCE_LEVEL_COUNT + level;
}

/** 0 below `FIRST_LEVEL_TILES`, and then one more for each doubling. */
export function getAdvanceLevel(advanceTiles: number): number {
  let level = 0;
  while (level < ADVANCE_LEVEL_COUNT - 1 && advanceTiles >= FIRST_LEVEL_TILES * (1 << level))
    level++;
  return level;
}

/** The most tiles that `distanceKm` spans in any direction, at latitudes up to `lat`. */
export function getMaxTileSpan(distanceKm: number, lat: number, scale: FootprintScale): number {
  return (distanceKm / getKmPerDegreeLng(lat)) * scale.tilesPerDegree;
}

export interface IndexRange {
  first: number;
  last: number;
}

/** The indexes that cover `a` to `b`, in either order, widened by `margin`. */
export function getIndexRange(a: number, b: number, margin = 0): IndexRange {
  return { first: Math.floor(Math.min(a, b) - margin), last: Math.floor(Math.max(a, b) + margin) };
}

/** Cuts `range` where its flags have wrapped around, since the rest would add none. */
export function limitRange({ first, last }: IndexRange, flagCount: number): IndexRange {
  return { first, last: Math.min(last, first + flagCount - 1) };
}

/** The bands that cover a range of rows or columns. */
export function toBandRange({ first, last }: IndexRange, scale: FootprintScale): IndexRange {
  return limitRange(
    getIndexRange(first / scale.tilesPerBand, last / scale.tilesPerBand),
    BAND_COUNT,
  );
}
