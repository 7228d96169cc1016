import { getKmPerDegreeLng, offsetPoint, type LatLng } from '@ekraah/core/geometry';
import { METRES_PER_KM } from '@ekraah/core/matching';
import { CELLS_PER_DEGREE, getOutlineWordCount, HEADER, MAX_WORD, VERTEX } from './outline-format';

// A mask has a bit for each tile of a 16 by 16 grid, set where the route may pass. The grid repeats
// every 27 km, so a set bit proves nothing, but a few clear bits rule a ride out.

export const MASK_ROW_COUNT = 16;
const LAST_TILE = MASK_ROW_COUNT - 1;
const TILES_PER_DEGREE = 64;
const TILES_PER_CELL = TILES_PER_DEGREE / CELLS_PER_DEGREE;

/** The tiles around a point. */
export interface TileBlock {
  firstRow: number;
  lastRow: number;
  columnBits: number;
}

export function getTileBlock(point: LatLng, radiusKm: number): TileBlock {
  const southWest = offsetPoint(point, -radiusKm, -radiusKm);
  const northEast = offsetPoint(point, radiusKm, radiusKm);
  return {
    firstRow: Math.floor(southWest.lat * TILES_PER_DEGREE),
    lastRow: Math.floor(northEast.lat * TILES_PER_DEGREE),
    columnBits: getColumnBits(southWest.lng * TILES_PER_DEGREE, northEast.lng * TILES_PER_DEGREE),
  };
}

export function intersectsBlock(masks: Uint16Array, maskOffset: number, block: TileBlock): boolean {
  let bits = 0;
  for (let row = block.firstRow; row <= block.lastRow; row++) {
    bits |= masks[maskOffset + (row & LAST_TILE)]!;
  }
  return (bits & block.columnBits) !== 0;
}

/** Sets the tiles of each segment's bounding box, widened by the error of the outline. */
export function writeMask(
  masks: Uint16Array,
  maskOffset: number,
  words: Uint16Array,
  offset: number,
): void {
  const south = words[offset + HEADER.south]! * TILES_PER_CELL;
  const west = words[offset + HEADER.west]! * TILES_PER_CELL;
  const north = words[offset + HEADER.north]! * TILES_PER_CELL;
  const scaleX = (words[offset + HEADER.east]! * TILES_PER_CELL - west) / MAX_WORD;
  const scaleY = (north - south) / MAX_WORD;
  const errorKm = words[offset + HEADER.errorMetres]! / METRES_PER_KM;
  const margin = (errorKm / getKmPerDegreeLng(north / TILES_PER_DEGREE)) * TILES_PER_DEGREE;

  for (let index = 1; index < words[offset + HEADER.vertexCount]!; index++) {
    const start = offset + getOutlineWordCount(index - 1);
    const end = offset + getOutlineWordCount(index);
    const startX = words[start + VERTEX.x]!;
    const startY = words[start + VERTEX.y]!;
    const endX = words[end + VERTEX.x]!;
    const endY = words[end + VERTEX.y]!;
    const columnBits = getColumnBits(
      west + Math.min(startX, endX) * scaleX - margin,
      west + Math.max(startX, endX) * scaleX + margin,
    );
    const firstRow = Math.floor(south + Math.min(startY, endY) * scaleY - margin);
    const lastRow = Math.floor(south + Math.max(startY, endY) * scaleY + margin);
    for (let row = firstRow; row <= lastRow; row++) {
      masks[maskOffset + (row & LAST_TILE)]! |= columnBits;
    }
  }
}

function getColumnBits(minColumn: number, maxColumn: number): number {
  let bits = 0;
  for (let column = Math.floor(minColumn); column <= maxColumn; column++) {
    bits |= 1 << (column & LAST_TILE);
  }
  return bits;
}
