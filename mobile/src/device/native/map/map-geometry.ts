import { getBounds, getKmPerDegreeLng, KM_PER_DEGREE, type LatLng } from '@ekraah/core/geometry';
import type { MapCamera } from '@ekraah/core/map-view';
import type { LatLng as Coordinate, Region } from 'react-native-maps';

/** Leaves room for the markers at the ends of a route. */
const FIT_MARGIN_RATIO = 1.35;
const MIN_FIT_SPAN_DEGREES = 0.008;

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function toRegion(camera: MapCamera): Region {
  if (camera.kind === 'center') {
    return {
      ...toCoordinate(camera.center),
      latitudeDelta: camera.spanKm / KM_PER_DEGREE,
      longitudeDelta: camera.spanKm / getKmPerDegreeLng(camera.center.lat),
    };
  }
  const { south, west, north, east } = getBounds(camera.points);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * FIT_MARGIN_RATIO, MIN_FIT_SPAN_DEGREES),
    longitudeDelta: Math.max((east - west) * FIT_MARGIN_RATIO, MIN_FIT_SPAN_DEGREES),
  };
}
