import {
  decodePolyline,
  getBounds,
  decodePath,
  offsetPoint,
  type LatLng,
} from '@ekraah/core/geometry';
import type { CarPosition } from '@ekraah/core/api/tracking';
import type { SosPosition } from '@ekraah/core/api/trip-sharing';
import { buildRouteOverlay, type MapCamera, type MapMarker } from '@ekraah/core/map-view';
import { getCarPose } from '@ekraah/core/tracking';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { isCarPositionNewer } from './PositionPills';

const SOS_RADIUS_KM = 2;

/** Room for the pills of a `.map-overlay`. */
const OVERLAY_INSETS = { top: 32, bottom: 0 };

// The rest of the page must stay usable if a weak connection fails to load the map's code.
const MapView = lazy(() =>
  import('../map').then(
    (module) => ({ default: module.MapView }),
    () => ({ default: () => <></> }),
  ),
);

interface RouteMapProps {
  route: { polyline: string; distanceKm: number };
  /** The part drawn in blue. Defaults to the whole route. */
  segment?: { pickupKm: number; dropKm: number };
  /** Where the car really went, drawn in blue instead of the segment. */
  trackPolyline?: string;
  car: CarPosition | null;
  /** The map centres on it, and also keeps a car with a newer position in view. */
  sos?: SosPosition | null;
}

/** Fills its positioned parent. */
export function RouteMap({
  route,
  segment = { pickupKm: 0, dropKm: route.distanceKm },
  trackPolyline,
  car,
  sos,
}: RouteMapProps) {
  const { t } = useTranslation();
  const overlay = buildRouteOverlay(route, segment, (id) => t(`map.${id}`));
  const segmentPoints = overlay.lines.flatMap(({ kind, points }) =>
    kind === 'active' ? points : [],
  );
  const activePoints = trackPolyline === undefined ? segmentPoints : decodePolyline(trackPolyline);
  const lines = overlay.lines.map((line) =>
    line.kind === 'active' ? { ...line, points: activePoints } : line,
  );

  function createMarker(kind: 'car' | 'sos', { lat, lng }: LatLng): MapMarker {
    return { id: kind, kind, position: { lat, lng }, accessibilityLabel: t(`map.${kind}`) };
  }
  const markers = [
    ...overlay.markers,
    ...(car ? [{ ...createMarker('car', car), bearingDegrees: getCarBearing(route, car) }] : []),
    ...(sos ? [createMarker('sos', sos)] : []),
  ];

  const carPoints = car ? [car] : [];
  const visiblePoints = sos
    ? [sos, ...carPoints.filter((point) => isCarPositionNewer(point, sos))].flatMap(
        listSurroundingCorners,
      )
    : [...segmentPoints, ...activePoints, ...carPoints];

  return (
    <Suspense>
      <MapView
        accessibilityLabel={t('map.label')}
        apiUrl={location.origin}
        workerUrl={workerUrl}
        colorScheme="dark"
        camera={getFitCamera(visiblePoints)}
        insets={OVERLAY_INSETS}
        lines={lines.filter(({ points }) => points.length > 1)}
        markers={markers}
        isInteractive
      />
    </Suspense>
  );
}

function getCarBearing({ polyline, distanceKm }: RouteMapProps['route'], car: CarPosition): number {
  return getCarPose({ path: decodePath(polyline), distanceKm }, car, car.progressKm).bearingDegrees;
}

// A changed camera undoes the user's panning, so it is built from rounded points and their bounds.

function listSurroundingCorners({ lat, lng }: LatLng): LatLng[] {
  const center = { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
  return [-SOS_RADIUS_KM, SOS_RADIUS_KM].map((offsetKm) => offsetPoint(center, offsetKm, offsetKm));
}

function getFitCamera(points: LatLng[]): MapCamera {
  const { south, west, north, east } = getBounds(points);
  return {
    kind: 'fit',
    points: [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ],
  };
}
