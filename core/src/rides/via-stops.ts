import { decodePath, interpolateAlongPath, projectOntoPath, type NamedPoint } from '../geometry';
import { addMilliseconds, SECOND_MS } from '../time';

interface TimedRoute {
  via: NamedPoint[];
  polyline: string;
  vertexSeconds: number[];
  distanceKm: number;
  departAt: Date;
}

/** Each via point with its distance from the origin and the time at which the car passes it. */
export function listViaStops({ via, polyline, vertexSeconds, distanceKm, departAt }: TimedRoute) {
  const path = decodePath(polyline);
  let alongKm = 0;
  return via.map((point) => {
    // Searching onwards from the previous stop keeps the order on a route that doubles back.
    alongKm = Math.max(alongKm, projectOntoPath(path, point, alongKm).alongKm);
    const elapsedSeconds = interpolateAlongPath(path, vertexSeconds, alongKm);
    return {
      ...point,
      km: (alongKm / path.lengthKm) * distanceKm,
      at: addMilliseconds(departAt, Math.round(elapsedSeconds) * SECOND_MS).toISOString(),
    };
  });
}
