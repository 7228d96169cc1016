import { createPath, decodePolyline, getPointAlongPath, slicePath } from '@ekraah/core/geometry';
import type { MapLine, MapMarker } from '@ekraah/core/map-view';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export interface RouteOverlayProps {
  /** A ride or a planned route. */
  route: { polyline: string; distanceKm: number };
  /** A quote or a booking. Without one, the whole route is the viewer's. */
  segment?: { pickupKm: number; dropKm: number } | null;
}

/** The lines and markers that draw a route in grey and the viewer's part of it in blue. */
export function useRouteOverlay({ route: { polyline, distanceKm }, segment }: RouteOverlayProps) {
  const { t } = useTranslation();
  const pickupKm = segment?.pickupKm ?? 0;
  const dropKm = segment?.dropKm ?? distanceKm;

  return useMemo(() => {
    const points = decodePolyline(polyline);
    const path = createPath(points);
    // A simplified polyline is shorter than the road that `distanceKm` measures.
    const scale = path.lengthKm / distanceKm;

    function createMarker(
      id: 'start' | 'end' | 'pickup' | 'drop',
      kind: MapMarker['kind'],
      km: number,
    ): MapMarker {
      return {
        id,
        kind,
        position: getPointAlongPath(path, km * scale),
        accessibilityLabel: t(`route.${id}`),
      };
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
  }, [polyline, distanceKm, pickupKm, dropKm, t]);
}
