import { getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import type { MapLine, MapMarker, MapViewProps } from '@ekraah/core/map-view';
import type { CarPose } from '@ekraah/core/tracking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapView } from '../../../design-system';

/** The camera moves once its target has shifted or resized by this share of its span. */
const REFRAME_SHARE = 0.15;

export interface MapFraming extends Pick<MapViewProps, 'insets'> {
  showsWholeRoute: boolean;
}

export interface MapFocus {
  center: LatLng;
  spanKm: number;
}

interface TripMapProps extends MapFraming {
  routePoints: LatLng[];
  lines: MapLine[];
  markers: MapMarker[];
  carPose: CarPose | null;
  /** What the camera follows. Without it, the map shows the whole route. */
  focus: MapFocus | null;
}

export function TripMap({
  routePoints,
  markers,
  carPose,
  focus,
  showsWholeRoute,
  ...map
}: TripMapProps) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'map' });
  const steadyFocus = useSteadyFocus(showsWholeRoute ? null : focus);
  const carMarkers: MapMarker[] = carPose
    ? [{ id: 'car', kind: 'car', accessibilityLabel: t('car'), ...carPose }]
    : [];

  return (
    <MapView
      {...map}
      isInteractive
      accessibilityLabel={t('label')}
      camera={
        steadyFocus ? { kind: 'center', ...steadyFocus } : { kind: 'fit', points: routePoints }
      }
      markers={[...markers, ...carMarkers]}
    />
  );
}

/** Holds the camera still between larger moves, so that the car is seen to glide across the map. */
function useSteadyFocus(focus: MapFocus | null): MapFocus | null {
  const [heldFocus, setHeldFocus] = useState(focus);
  if (!focus) return null;
  if (heldFocus && isSimilarFocus(heldFocus, focus)) return heldFocus;
  setHeldFocus(focus);
  return focus;
}

function isSimilarFocus(held: MapFocus, next: MapFocus): boolean {
  const changeKm = Math.max(
    getDistanceKm(held.center, next.center),
    Math.abs(held.spanKm - next.spanKm),
  );
  return changeKm < REFRAME_SHARE * held.spanKm;
}
