import { createPath, decodePolyline, getPointAlongPath, slicePath } from '../geometry';
import type { MapLine, MapMarker } from './props';

type RouteMarkerId = 'start' | 'end' | 'pickup' | 'drop';

/** The lines and markers that draw a route in grey and one segment of it in blue. */
export function buildRouteOverlay(
  { polyline, distanceKm }: { polyline: string; distanceKm: number },
  { pickupKm, dropKm }: { pickupKm: number; dropKm: number },
  getMarkerLabel: (id: RouteMarkerId) => string,
) {
  const points = decodePolyline(polyline);
  const path = createPath(points);
  // A simplified polyline is shorter than the road that `distanceKm` measures.
  const scale = path.lengthKm / distanceKm;

  function createMarker(id: RouteMarkerId, kind: MapMarker['kind'], km: number): MapMarker {
    const position = getPointAlongPath(path, km * scale);
    return { id, kind, position, accessibilityLabel: getMarkerLabel(id) };
  }

  const lines: MapLine[] = [
    { id: 'route', kind: 'inactive', points },
    { id: 'segment', kind: 'active', points: slicePath(path, pickupKm * scale, dropKm * scale) },
  ];
  const markers = [
    ...(pickupKm > 0 ? [createMarker('start', 'stop', 0)] : []),
    ...(dropKm < distanceKm ? [createMarker('end', 'stop', distanceKm)] : []),
    createMarker('pickup', 'pickup', pickupKm),
    createMarker('drop', 'drop', dropKm),
  ];
  return { points, lines, markers };
}
