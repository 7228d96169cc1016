import { encodePolyline, type NamedPoint } from '../geometry';
import { addMilliseconds, DAY_MS } from '../time';

export const PURGE_DELAY_MS = 28 * DAY_MS;

// A purged user's places become these constants, which stay valid for every reader of a route.
export const ERASED_POINT: NamedPoint = { lat: 22, lng: 79, label: 'Removed place' };
export const ERASED_POLYLINE = encodePolyline([ERASED_POINT, { lat: 22.001, lng: 79 }]);

/** A deletion can be undone until this instant. */
export function getPurgeTime(deletionRequestedAt: Date | string): Date {
  return addMilliseconds(new Date(deletionRequestedAt), PURGE_DELAY_MS);
}

export function isRouteErased({ polyline }: { polyline: string }): boolean {
  return polyline === ERASED_POLYLINE;
}
