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
  limitRange,
  PERIOD_COUNT,
  ROW,
  toBandRange,
  type Axis,
  type FootprintScale,
  type IndexRange,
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

type TiledOutline = ReturnType<typeof readTiledOutline>;

/** Sets the flags of ride `rideIndex`, whose outline starts at `offset` in `words`. */
export function writeFootprint(
  footprints: FlagTable,
  rideIndex: number,
  words: Uint16Array,
  offset: number,
  scale: FootprintScale,
): void {
  const outline = readTiledOutline(words, offset, scale);
  writeBandFlags(footprints, rideIndex, outline);
  writeSegmentFlags(footprints, rideIndex, outline);
  writeAdvanceFlags(footprints, rideIndex, outline);
}

/** The offsets of an outline's vertices, and what converts their words to tiles and periods. */
function readTiledOutline(words: Uint16Array, offset: number, scale: FootprintScale) {
  const tilesPerCell = scale.tilesPerDegree / CELLS_PER_DEGREE;
  const south = words[offset + HEADER.south]! * tilesPerCell;
  const west = words[offset + HEADER.west]! * tilesPerCell;
  const north = words[offset + HEADER.north]! * tilesPerCell;
  const east = words[offset + HEADER.east]! * tilesPerCell;
  const errorKm = words[offset + HEADER.errorMetres]! / METRES_PER_KM;
  return {
    words,
    scale,
    firstOffset: offset + getOutlineWordCount(0),
    lastOffset: offset + getOutlineWordCount(words[offset + HEADER.vertexCount]! - 1),
    south,
    west,
    north,
    east,
    scaleX: (east - west) / MAX_WORD,
    scaleY: (north - south) / MAX_WORD,
    errorTiles: getMaxTileSpan(errorKm, north / scale.tilesPerDegree, scale),
    departPeriod: readDepartSeconds(words, offset) / scale.periodSeconds,
    periodsPerTick: words[offset + HEADER.secondsPerTick]! / scale.periodSeconds,
  };
}

function writeBandFlags(footprints: FlagTable, rideIndex: number, outline: TiledOutline): void {
  const rows = toBandRange(getIndexRange(outline.south, outline.north), outline.scale);
  for (let row = rows.first; row <= rows.last; row++) {
    footprints.setFlag(rideIndex, getBandFlag(ROW, row));
  }
  const columns = toBandRange(getIndexRange(outline.west, outline.east), outline.scale);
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
    writeTileFlags(footprints, rideIndex, rows, columns, outline.scale);
    writeTimedBandFlags(footprints, rideIndex, ROW, toBandRange(rows, outline.scale), periods);
    writeTimedBandFlags(
      footprints,
      rideIndex,
      COLUMN,
      toBandRange(columns, outline.scale),
      periods,
    );
  }
}

function writeTileFlags(
  footprints: FlagTable,
  rideIndex: number,
  rows: IndexRange,
  columns: IndexRange,
  scale: FootprintScale,
): void {
  const lastRow = limitRange(rows, scale.gridSize).last;
  const lastColumn = limitRange(columns, scale.gridSize).last;
  for (let row = rows.first; row <= lastRow; row++) {
    for (let column = columns.first; column <= lastColumn; column++) {
      footprints.setFlag(rideIndex, getTileFlag(row, column, scale));
    }
  }
}

function writeTimedBandFlags(
  footprints: FlagTable,
  rideIndex: number,
  axis: Axis,
  bands: IndexRange,
  periods: IndexRange,
): void {
  const lastPeriod = limitRange(periods, PERIOD_COUNT).last;
  for (let period = periods.first; period <= lastPeriod; period++) {
    for (let band = bands.first; band <= bands.last; band++) {
      footprints.setFlag(rideIndex, getTimedBandFlag(axis, band, period));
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
