import { getDistanceKm, type LatLng } from '../geometry';
import {
  getPathBearing,
  getRoutePoint,
  toPathKm,
  type RoutePosition,
  type ScaledRoute,
} from './route-scale';

const SNAP_RADIUS_KM = 0.08;

export interface CarPose {
  position: LatLng;
  bearingDegrees: number;
}

/** Where to draw `car`: on the route at `drawnKm`, unless it is on another road. */
export function getCarPose(route: ScaledRoute, car: RoutePosition, drawnKm: number): CarPose {
  const isOnRoute = getDistanceKm(car, getRoutePoint(route, car.progressKm)) <= SNAP_RADIUS_KM;
  return {
    position: isOnRoute ? getRoutePoint(route, drawnKm) : { lat: car.lat, lng: car.lng },
    bearingDegrees: getPathBearing(route.path, toPathKm(route, drawnKm)),
  };
}
