import { buildRouteOverlay } from '@ekraah/core/map-view';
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

  return useMemo(
    () =>
      buildRouteOverlay({ polyline, distanceKm }, { pickupKm, dropKm }, (id) => t(`route.${id}`)),
    [polyline, distanceKm, pickupKm, dropKm, t],
  );
}
