import type { Booking } from '@ekraah/core/entities';
import { getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import { getCarPose, type ScaledRoute, type Stop } from '@ekraah/core/tracking';
import { useRouteOverlay } from '../../../design-system';
import { TripMap, type MapFocus, type MapFraming } from '../layout/TripMap';
import type { TrackedTrip } from '../use-live-trip';
import { useGlidingKm } from './use-gliding-km';

const MIN_SPAN_KM = 2.5;
const SPAN_MARGIN_FACTOR = 1.7;

interface RiderMapProps extends MapFraming {
  trip: TrackedTrip;
  booking: Booking;
  route: ScaledRoute;
  stop: Stop | undefined;
}

export function RiderMap({ trip: { ride, car }, booking, route, stop, ...framing }: RiderMapProps) {
  const { points, lines, markers } = useRouteOverlay({ route: ride, segment: booking });
  const drawnKm = useGlidingKm(car?.progressKm ?? 0);

  return (
    <TripMap
      {...framing}
      routePoints={points}
      lines={lines}
      markers={markers}
      carPose={car && stop ? getCarPose(route, car, drawnKm) : null}
      focus={car && stop ? frameBothPoints(car, stop.point) : null}
    />
  );
}

function frameBothPoints(first: LatLng, second: LatLng): MapFocus {
  return {
    center: { lat: (first.lat + second.lat) / 2, lng: (first.lng + second.lng) / 2 },
    spanKm: Math.max(MIN_SPAN_KM, SPAN_MARGIN_FACTOR * getDistanceKm(first, second)),
  };
}
