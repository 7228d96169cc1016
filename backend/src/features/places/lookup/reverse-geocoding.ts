import type { PlaceSummary } from '@ekraah/core/api/places';
import type { LatLng } from '@ekraah/core/geometry';
import type { Context } from '../../../lib/context';
import { toPlaceSummary } from '../serializers';
import { findNearestPlace, findPlacesNear, isWithinExtent } from './nearby-places';

const PUBLIC_POINT_RADIUS_KM = 1.5;
/** A grid of about 1 km. */
const COARSE_DECIMAL_COUNT = 2;

export function reverseGeocode(context: Context, { lat, lng }: LatLng): PlaceSummary {
  const place = findNearestPlace(context, { lat, lng });
  const summary = { ...toPlaceSummary(context, place), lat, lng };
  if (isWithinExtent(place.kind, place.distanceKm)) return summary;
  return {
    ...summary,
    label: `Near ${place.label}`,
    hindiLabel: `${place.hindiLabel ?? place.label} के पास`,
  };
}

/** A named place near `point`. Where there is none, a grid point too coarse to identify a home. */
export function findPublicPoint(context: Context, point: LatLng): PlaceSummary {
  // A street's name could be the user's own address.
  const place = findPlacesNear(context, point, { radiusKm: PUBLIC_POINT_RADIUS_KM }).find(
    ({ kind }) => kind !== 'street',
  );
  if (place) return toPlaceSummary(context, place);
  return reverseGeocode(context, {
    lat: Number(point.lat.toFixed(COARSE_DECIMAL_COUNT)),
    lng: Number(point.lng.toFixed(COARSE_DECIMAL_COUNT)),
  });
}
