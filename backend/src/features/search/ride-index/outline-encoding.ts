import {
  decodePath,
  getVectorLength,
  KM_PER_DEGREE,
  simplifyTimedPath,
  type Path,
} from '@ekraah/core/geometry';
import { METRES_PER_KM, MIN_SEGMENT_KM } from '@ekraah/core/matching';
import { SECOND_MS } from '@ekraah/core/time';
import type { Row } from '../../../lib/database';
import {
  CELLS_PER_DEGREE,
  encodeGender,
  getOutlineWordCount,
  HEADER,
  MAX_WORD,
  TENTHS_PER_STAR,
  VERTEX,
  WORD_RANGE,
} from './outline-format';
import { encodePreferences } from './preference-codes';

// A longer route is simplified more coarsely, so that its outline stays small.
const MIN_TOLERANCE_KM = 0.06;
const TOLERANCE_PER_ROUTE_KM = 0.001;

// Covers the rounding of kilometres, and the change of planar scale within reach of a route.
export const ROUNDING_MARGIN_KM = 0.005;

export type OutlineSource = Pick<
  Row.Ride,
  'id' | 'polyline' | 'vertexSeconds' | 'distanceKm' | 'preferences' | 'seatsOffered'
> & { departAt: Date | string; driver: Pick<Row.User, 'gender' | 'ratingAvg' | 'ratingCount'> };

export function getOutlineToleranceKm({ lengthKm }: Path): number {
  return Math.max(MIN_TOLERANCE_KM, TOLERANCE_PER_ROUTE_KM * lengthKm);
}

export function encodeOutline(ride: OutlineSource, path = decodePath(ride.polyline)): Buffer {
  const [south, north] = getCellRange(path.lats);
  const [west, east] = getCellRange(path.lngs);
  const toleranceKm = getOutlineToleranceKm(path);
  const diagonalKm =
    (getVectorLength(east - west, north - south) / CELLS_PER_DEGREE) * KM_PER_DEGREE;
  const errorKm = toleranceKm + diagonalKm / MAX_WORD + ROUNDING_MARGIN_KM;
  const minSegmentKm = (MIN_SEGMENT_KM * path.lengthKm) / ride.distanceKm + ROUNDING_MARGIN_KM;
  const departSeconds = Math.round(new Date(ride.departAt).getTime() / SECOND_MS);
  const durationSeconds = ride.vertexSeconds.at(-1)!;
  const secondsPerTick = Math.max(1, Math.ceil(durationSeconds / MAX_WORD));
  const keptIndexes = simplifyTimedPath(path, ride.vertexSeconds, toleranceKm);

  const words = new Uint16Array(getOutlineWordCount(keptIndexes.length));
  words[HEADER.vertexCount] = keptIndexes.length;
  words[HEADER.preferenceCode] = encodePreferences(ride.preferences);
  words[HEADER.errorMetres] = toMetresWord(errorKm);
  words[HEADER.minSegmentMetres] = toMetresWord(minSegmentKm);
  words[HEADER.departSecondsHigh] = Math.floor(departSeconds / WORD_RANGE);
  words[HEADER.departSecondsLow] = departSeconds % WORD_RANGE;
  words[HEADER.secondsPerTick] = secondsPerTick;
  words[HEADER.durationTicks] = Math.ceil(durationSeconds / secondsPerTick);
  words.set([south, west, north, east], HEADER.south);
  words[HEADER.seatsOffered] = ride.seatsOffered;
  words[HEADER.isSameGender] = Number(ride.preferences.sameGenderOnly);
  words[HEADER.driverGender] = encodeGender(ride.driver.gender);
  words[HEADER.driverRatingTenths] =
    ride.driver.ratingCount === 0 ? 0 : Math.ceil(ride.driver.ratingAvg * TENTHS_PER_STAR);
  keptIndexes.forEach((pathIndex, vertexIndex) => {
    const offset = getOutlineWordCount(vertexIndex);
    words[offset + VERTEX.x] = quantizeDegrees(path.lngs[pathIndex]!, west, east);
    words[offset + VERTEX.y] = quantizeDegrees(path.lats[pathIndex]!, south, north);
    words[offset + VERTEX.ticks] = Math.round(ride.vertexSeconds[pathIndex]! / secondsPerTick);
  });

  const bytes = Buffer.from(words.buffer);
  bytes.write(ride.id.replaceAll('-', ''), 'hex');
  return bytes;
}

function getCellRange(degrees: number[]): [number, number] {
  let [min, max] = [Infinity, -Infinity];
  for (const value of degrees) {
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  return [Math.floor(min * CELLS_PER_DEGREE), Math.floor(max * CELLS_PER_DEGREE) + 1];
}

function quantizeDegrees(degrees: number, minCell: number, maxCell: number): number {
  return Math.round(((degrees * CELLS_PER_DEGREE - minCell) / (maxCell - minCell)) * MAX_WORD);
}

function toMetresWord(km: number): number {
  return Math.min(MAX_WORD, Math.ceil(km * METRES_PER_KM));
}
