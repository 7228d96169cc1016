import { MAX_TILE_ZOOM } from '@ekraah/core/api/map-tiles';
import { RADIANS_PER_DEGREE, type Bounds } from '@ekraah/core/geometry';
import { ApiError } from '../../lib/errors';

export const TILE_EXTENT = 4096;
/** Features reach this far past a tile's edge, so that wide lines meet without a seam. */
export const TILE_BUFFER = 64;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function parseTileAddress(params: Record<keyof TileAddress, string>): TileAddress {
  const parseIndex = (text: string) => (/^\d+$/.test(text) ? Number(text) : NaN);
  const [z, x, y] = [parseIndex(params.z), parseIndex(params.x), parseIndex(params.y)];
  if (z <= MAX_TILE_ZOOM && x < 2 ** z && y < 2 ** z) return { z, x, y };
  throw new ApiError('not_found', `z must be from 0 to ${MAX_TILE_ZOOM}, and x and y below 2^z`);
}

/** The area of a Web Mercator tile, with its buffer. */
export function getTileBounds({ z, x, y }: TileAddress): Bounds {
  const margin = TILE_BUFFER / TILE_EXTENT;
  const getLng = (column: number) => (column / 2 ** z) * 360 - 180;
  const getLat = (row: number) =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) / RADIANS_PER_DEGREE;
  return {
    west: getLng(x - margin),
    east: getLng(x + 1 + margin),
    north: getLat(y - margin),
    south: getLat(y + 1 + margin),
  };
}
