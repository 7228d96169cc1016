import { interpolateAlongPath } from '../geometry';
import type { TimedRoute } from '../matching';
import { SECOND_MS } from '../time';

/** The planned driving time between two positions on the scale of `distanceKm`. Never negative. */
export function getDrivingTimeMs(
  { path, vertexSeconds, distanceKm }: Omit<TimedRoute, 'departAt'>,
  fromKm: number,
  toKm: number,
): number {
  const getSeconds = (km: number) =>
    interpolateAlongPath(path, vertexSeconds, (km / distanceKm) * path.lengthKm);
  return Math.max(0, Math.round(getSeconds(toKm) - getSeconds(fromKm))) * SECOND_MS;
}
