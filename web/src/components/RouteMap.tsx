import {
  decodePolyline,
  getBearingDegrees,
  getBounds,
  getPointAlongPath,
  decodePath,
  type LatLng,
} from '@ekraah/core/geometry';
import type { CarPosition } from '@ekraah/core/api/tracking';
import { buildRouteOverlay, type MapCamera, type MapMarker } from '@ekraah/core/map-view';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

const SOS_SPAN_KM = 5;
const HEADING_SPAN_KM = 0.05;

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
  sos?: LatLng | null;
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
  const bluePoints = trackPolyline === undefined ? segmentPoints : decodePolyline(trackPolyline);
  const lines = overlay.lines.map((line) =>
    line.kind === 'active' ? { ...line, points: bluePoints } : line,
  );

  function createMarker(kind: 'car' | 'sos', { lat, lng }: LatLng): MapMarker {
    return { id: kind, kind, position: { lat, lng }, accessibilityLabel: t(`map.${kind}`) };
  }
  const markers = [
    ...overlay.markers,
    ...(car ? [{ ...createMarker('car', car), bearingDegrees: getCarBearing(route, car) }] : []),
    ...(sos ? [createMarker('sos', sos)] : []),
  ];

  return (
    <Suspense>
      <MapView
        accessibilityLabel={t('map.label')}
        apiUrl={location.origin}
        workerUrl={workerUrl}
        colorScheme="dark"
        camera={
          sos
            ? getSosCamera(sos)
            : getFitCamera([...segmentPoints, ...bluePoints, ...(car ? [car] : [])])
        }
        lines={lines.filter(({ points }) => points.length > 1)}
        markers={markers}
        isInteractive
      />
    </Suspense>
  );
}

function getCarBearing({ polyline, distanceKm }: RouteMapProps['route'], car: CarPosition): number {
  const path = decodePath(polyline);
  const alongKm = (car.progressKm / distanceKm) * path.lengthKm;
  return getBearingDegrees(
    getPointAlongPath(path, alongKm - HEADING_SPAN_KM),
    getPointAlongPath(path, alongKm + HEADING_SPAN_KM),
  );
}

// A changed camera undoes the user's panning, so neither camera changes with every position.

function getSosCamera({ lat, lng }: LatLng): MapCamera {
  const center = { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
  return { kind: 'center', center, spanKm: SOS_SPAN_KM };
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
