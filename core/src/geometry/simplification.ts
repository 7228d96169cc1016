import { getKmPerDegreeLng, getVectorLength, KM_PER_DEGREE } from './coordinates';
import type { Path } from './path';

/**
 * Douglas-Peucker, with each vertex measured against where the simplified path is at the same
 * time. The result is therefore within `toleranceKm` of the car at every moment, which bounds
 * times as well as distances. Returns the indexes of the vertices to keep.
 */
export function simplifyTimedPath(
  { lats, lngs }: Path,
  seconds: number[],
  toleranceKm: number,
): number[] {
  // A degree of longitude is longest at the southern end, so no error is underestimated.
  const kmPerDegreeLng = getKmPerDegreeLng(lats.reduce((south, lat) => Math.min(south, lat)));
  const keptIndexes = [0];
  const pendingEndIndexes = [lats.length - 1];
  while (pendingEndIndexes.length > 0) {
    const start = keptIndexes.at(-1)!;
    const end = pendingEndIndexes.at(-1)!;
    const spanSeconds = Math.max(1, seconds[end]! - seconds[start]!);
    let worstIndex: number | null = null;
    let worstErrorKm = toleranceKm;
    for (let index = start + 1; index < end; index++) {
      const fraction = (seconds[index]! - seconds[start]!) / spanSeconds;
      const errorKm = getVectorLength(
        (lngs[start]! + fraction * (lngs[end]! - lngs[start]!) - lngs[index]!) * kmPerDegreeLng,
        (lats[start]! + fraction * (lats[end]! - lats[start]!) - lats[index]!) * KM_PER_DEGREE,
      );
      if (errorKm > worstErrorKm) {
        worstIndex = index;
        worstErrorKm = errorKm;
      }
    }
    if (worstIndex === null) keptIndexes.push(pendingEndIndexes.pop()!);
    else pendingEndIndexes.push(worstIndex);
  }
  return keptIndexes;
}
