import type { RideOffer } from '@ekraah/core/entities';
import { createPath, type NamedPoint } from '@ekraah/core/geometry';

/** Returns `via` with `point` at the index that makes the route shortest. */
export function insertViaPoint(
  { origin, destination, via }: Pick<RideOffer, 'origin' | 'destination' | 'via'>,
  point: NamedPoint,
): NamedPoint[] {
  const getLengthKm = (points: NamedPoint[]) =>
    createPath([origin, ...points, destination]).lengthKm;
  const candidates = Array.from({ length: via.length + 1 }, (_, index) => [
    ...via.slice(0, index),
    point,
    ...via.slice(index),
  ]);
  return candidates.reduce((shortest, candidate) =>
    getLengthKm(candidate) < getLengthKm(shortest) ? candidate : shortest,
  );
}
