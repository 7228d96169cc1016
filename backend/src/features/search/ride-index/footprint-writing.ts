import { METRES_PER_KM } from '@ekraah/core/matching';
import type { FlagTable } from './flag-table';
import {
  COLUMN,
  DIRECTION_COUNT,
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
} from './footprint-flags';
import { readDepartSeconds } from './outline';
import {
  CELLS_PER_DEGREE,
  getOutlineWordCount,
  HEADER,
  MAX_WORD,
  VERTEX,
  VERTEX_WORD_COUNT,
} from './outline-format';

const TILES_PER_CELL = TILES_PER_DEGREE / CELLS_PER_DEGREE;

type TiledOutline = ReturnType<typeof readTiledOutline>;

/** Sets the flags of ride `rideIndex`, whose outline starts at `offset` in `words`. */
export function writeFootprint(
  footprints: FlagTable,
  rideIndex: number,
  words: Uint16Array,
  offset: number,
): void {
  const outline = readTiledOutline(words, offset);
  writeBandFlags(footprints, rideIndex, outline);
  writeSegmentFlags(footprints, rideIndex, outline);
  writeAdvanceFlags(footprints, rideIndex, outline);
}

/** The offsets of an outline's vertices, and what converts their words to tiles and periods. */
function readTiledOutline(words: Uint16Array, offset: number) {
  const south = words[offset + HEADER.south]! * TILES_PER_CELL;
  const west = words[offset + HEADER.west]! * TILES_PER_CELL;
  const north = words[offset + HEADER.north]! * TILES_PER_CELL;
  const east = words[offset + HEADER.east]! * TILES_PER_CELL;
  const errorKm = words[offset + HEADER.errorMetres]! / METRES_PER_KM;
  return {
    words,
    firstOffset: offset + getOutlineWordCount(0),
    lastOffset: offset + getOutlineWordCount(words[offset + HEADER.vertexCount]! - 1),
    south,
    west,
    north,
    east,
    scaleX: (east - west) / MAX_WORD,
    scaleY: (north - south) / MAX_WORD,
    errorTiles: getMaxTileSpan(errorKm, north / TILES_PER_DEGREE),
    departPeriod: readDepartSeconds(words, offset) / PERIOD_SECONDS,
    periodsPerTick: words[offset + HEADER.secondsPerTick]! / PERIOD_SECONDS,
  };
}

function writeBandFlags(footprints: FlagTable, rideIndex: number, outline: TiledOutline): void {
  const rows = getIndexRange(outline.south, outline.north);
  for (let row = rows.first; row <= rows.last; row++) {
    footprints.setFlag(rideIndex, getBandFlag(ROW, row));
  }
  const columns = getIndexRange(outline.west, outline.east);
  for (let column = columns.first; column <= columns.last; column++) {
    footprints.setFlag(rideIndex, getBandFlag(COLUMN, column));
  }
}

function writeSegmentFlags(footprints: FlagTable, rideIndex: number, outline: TiledOutline): void {
  const { words, south, west, scaleX, scaleY, errorTiles, departPeriod, periodsPerTick } = outline;
  for (let start = outline.firstOffset; start < outline.lastOffset; start += VERTEX_WORD_COUNT) {
    const end = start + VERTEX_WORD_COUNT;
    const columns = getIndexRange(
      west + words[start + VERTEX.x]! * scaleX,
      west + words[end + VERTEX.x]! * scaleX,
      errorTiles,
    );
    const rows = getIndexRange(
      south + words[start + VERTEX.y]! * scaleY,
      south + words[end + VERTEX.y]! * scaleY,
      errorTiles,
    );
    const periods = getIndexRange(
      departPeriod + words[start + VERTEX.ticks]! * periodsPerTick,
      departPeriod + words[end + VERTEX.ticks]! * periodsPerTick,
      2 * periodsPerTick,
    );
    for (let row = rows.first; row <= rows.last; row++) {
      for (let column = columns.first; column <= columns.last; column++) {
        footprints.setFlag(rideIndex, getTileFlag(row, column));
      }
    }
    for (let period = periods.first; period <= periods.last; period++) {
      for (let row = rows.first; row <= rows.last; row++) {
        footprints.setFlag(rideIndex, getTimedBandFlag(ROW, row, period));
      }
      for (let column = columns.first; column <= columns.last; column++) {
        footprints.setFlag(rideIndex, getTimedBandFlag(COLUMN, column, period));
      }
    }
  }
}

function writeAdvanceFlags(footprints: FlagTable, rideIndex: number, outline: TiledOutline): void {
  const { words, firstOffset, lastOffset, scaleX, scaleY, errorTiles } = outline;
  // Each pass measures one direction and its opposite.
  for (let directionIndex = 0; directionIndex < DIRECTION_COUNT / 2; directionIndex++) {
    const tilesPerX = DIRECTIONS[directionIndex]!.x * scaleX;
    const tilesPerY = DIRECTIONS[directionIndex]!.y * scaleY;
    let minTiles = Infinity;
    let maxTiles = -Infinity;
    let forwardTiles = 0;
    let backwardTiles = 0;
    for (let offset = firstOffset; offset <= lastOffset; offset += VERTEX_WORD_COUNT) {
      const tiles = words[offset + VERTEX.x]! * tilesPerX + words[offset + VERTEX.y]! * tilesPerY;
      if (tiles < minTiles) minTiles = tiles;
      if (tiles > maxTiles) maxTiles = tiles;
      if (tiles - minTiles > forwardTiles) forwardTiles = tiles - minTiles;
      if (maxTiles - tiles > backwardTiles) backwardTiles = maxTiles - tiles;
    }
    const forwardLevel = getAdvanceLevel(forwardTiles + 2 * errorTiles);
    const backwardLevel = getAdvanceLevel(backwardTiles + 2 * errorTiles);
    const oppositeIndex = directionIndex + DIRECTION_COUNT / 2;
    footprints.setFlag(rideIndex, getAdvanceFlag(directionIndex, forwardLevel));
    footprints.setFlag(rideIndex, getAdvanceFlag(oppositeIndex, backwardLevel));
  }
}
