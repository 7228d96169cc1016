import type { CarPosition } from '@ekraah/core/api/tracking';
import type { RoutePosition } from '@ekraah/core/tracking';

export function toCarPosition(car: RoutePosition & { at: Date }): CarPosition {
  return { lat: car.lat, lng: car.lng, progressKm: car.progressKm, at: car.at.toISOString() };
}
