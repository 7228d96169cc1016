import type { Ride } from '@ekraah/core/entities';
import { getDistanceKm, slicePath, type LatLng } from '@ekraah/core/geometry';
import type { MapLine, MapMarker } from '@ekraah/core/map-view';
import { getCarPose, toPathKm } from '@ekraah/core/tracking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { TripMap, type MapFraming } from '../layout/TripMap';
import type { Guidance } from './guidance/use-guidance';
import type { RiderStop } from './stops/StopCard';

const STREET_SPAN_KM = 1.5;
const APPROXIMATE_SPAN_KM = 3;
const SHARED_CAPTION_RADIUS_KM = 0.05;

/** The lines are rebuilt at this spacing, rather than at every fix. */
const LINE_STEP_KM = 0.1;

interface DriverMapProps extends MapFraming {
  ride: Ride;
  guidance: Guidance;
  stops: RiderStop[];
}

export function DriverMap({ ride, guidance, stops, ...framing }: DriverMapProps) {
  const { t } = useTranslation(['liveTrip', 'common']);
  const { route, isApproximate } = guidance;
  const { path } = route;
  const car = ride.status === 'started' ? guidance.car : null;
  const coveredKm = Math.floor(toPathKm(route, car?.progressKm ?? 0) / LINE_STEP_KM) * LINE_STEP_KM;

  const routePoints = useMemo(() => slicePath(path, 0, path.lengthKm), [path]);
  const lines = useMemo(
    (): MapLine[] => [
      { id: 'route', kind: 'inactive', points: routePoints },
      { id: 'remaining', kind: 'active', points: slicePath(path, coveredKm, path.lengthKm) },
    ],
    [path, routePoints, coveredKm],
  );
  const markers: MapMarker[] = [
    {
      id: 'end',
      kind: stops.length > 0 ? 'stop' : 'drop',
      position: ride.destination,
      accessibilityLabel: t('common:route.end'),
    },
    ...stops.map(({ booking, rider, kind, point }) => ({
      id: `${booking.id}-${kind}`,
      kind,
      position: point,
      caption: formatRiderNames(stops, point),
      accessibilityLabel: t(`stop.label.${kind}`, { name: rider.name, place: point.label }),
    })),
  ];

  return (
    <TripMap
      {...framing}
      routePoints={routePoints}
      lines={lines}
      markers={markers}
      carPose={car && getCarPose(route, car, car.progressKm)}
      focus={car && { center: car, spanKm: isApproximate ? APPROXIMATE_SPAN_KM : STREET_SPAN_KM }}
    />
  );
}

/** Markers at one point cover each other, so each of them names every rider who stops at `point`. */
function formatRiderNames(stops: RiderStop[], point: LatLng): string {
  return stops
    .filter((stop) => getDistanceKm(stop.point, point) <= SHARED_CAPTION_RADIUS_KM)
    .map((stop) => stop.rider.name)
    .join(', ');
}
