import { getKmPerDegreeLng } from '@ekraah/core/geometry';

// A footprint is a set of flags that summarises where, when and which way a ride goes. Positions
// and times wrap around, so a set flag proves nothing, but a few clear flags rule a ride out.

export const TILES_PER_DEGREE = 64;
export const PERIOD_SECONDS = 900;
const PERIOD_COUNT = 12;

// A band is a row or a column of tiles. The three counts differ, so that two distant places that
// share one kind of flag do not share the others.
const GRID_SIZE = 16;
const TIMED_BAND_COUNT = 21;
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

const FIRST_BAND_FLAG = GRID_SIZE * GRID_SIZE;
const FIRST_TIMED_BAND_FLAG = FIRST_BAND_FLAG + 2 * BAND_COUNT;
const FIRST_ADVANCE_FLAG = FIRST_TIMED_BAND_FLAG + 2 * PERIOD_COUNT * TIMED_BAND_COUNT;
export const FLAG_COUNT = FIRST_ADVANCE_FLAG + DIRECTION_COUNT * ADVANCE_LEVEL_COUNT;

/** Set if the route crosses the tile. */
export function getTileFlag(row: number, column: number): number {
  return (row % GRID_SIZE) * GRID_SIZE + (column % GRID_SIZE);
}

/** Set if the route enters the band. */
export function getBandFlag(axis: Axis, band: number): number {
  return FIRST_BAND_FLAG + axis * BAND_COUNT + (band % BAND_COUNT);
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
export function getMaxTileSpan(distanceKm: number, lat: number): number {
  return (distanceKm / getKmPerDegreeLng(lat)) * TILES_PER_DEGREE;
}

export interface IndexRange {
  first: number;
  last: number;
}

/** The bands or periods that cover `a` to `b`, in either order, widened by `margin`. */
export function getIndexRange(a: number, b: number, margin = 0): IndexRange {
  const first = Math.floor(Math.min(a, b) - margin);
  // Every kind of flag has wrapped around by BAND_COUNT, so a longer range would add none.
  return { first, last: Math.min(Math.floor(Math.max(a, b) + margin), first + BAND_COUNT - 1) };
}
