import { GENDERS, type Gender } from '@ekraah/core/entities';

// An outline is a ride's route, simplified and packed into 16-bit words: a header, then vertices.
// The format is stored in ride_outlines, so a change to it needs a migration that clears them.

/** The index of each header field. The ride's id fills the words before the first. */
export const HEADER = {
  vertexCount: 8,
  preferenceCode: 9,
  /** The furthest that the outline strays from the route, at any moment of the drive. */
  errorMetres: 10,
  /** The length of polyline that the shortest permitted segment covers. */
  minSegmentMetres: 11,
  /** The departure, in seconds since the epoch. */
  departSecondsHigh: 12,
  departSecondsLow: 13,
  /** Vertex times count in ticks of this length, so that the longest ride fits a word. */
  secondsPerTick: 14,
  durationTicks: 15,
  /** The bounding box, in cells. */
  south: 16,
  west: 17,
  north: 18,
  east: 19,
  seatsOffered: 20,
  /** 1 if the ride's own preferences make it same-gender. */
  isSameGender: 21,
  /** See `encodeGender`. */
  driverGender: 22,
  /** The driver's average in tenths of a star, rounded up. 0 if the driver has no ratings. */
  driverRatingTenths: 23,
} as const;
const HEADER_WORD_COUNT = 24;

/** The index of each vertex field. `x` and `y` span the bounding box from 0 to `MAX_WORD`. */
export const VERTEX = { x: 0, y: 1, ticks: 2 } as const;
export const VERTEX_WORD_COUNT = 3;

export const RIDE_ID_BYTE_COUNT = 16;
export const WORD_RANGE = 2 ** 16;
export const MAX_WORD = WORD_RANGE - 1;
export const CELLS_PER_DEGREE = 512;
export const TENTHS_PER_STAR = 10;

export function encodeGender(gender: Gender | null): number {
  return gender === null ? GENDERS.length : GENDERS.indexOf(gender);
}

export function getOutlineWordCount(vertexCount: number): number {
  return HEADER_WORD_COUNT + vertexCount * VERTEX_WORD_COUNT;
}
