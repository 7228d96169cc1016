import type { NamedPoint } from '@ekraah/core/geometry';

export interface PickedPlace {
  point: NamedPoint;
  /** A `saved` or `currentLocation` point may be the user's home, so it must not be published. */
  source: 'search' | 'pin' | 'saved' | 'currentLocation';
}

/** Drops every other field of a place, so that the point can go into a request or a route param. */
export function toNamedPoint({ lat, lng, label }: NamedPoint): NamedPoint {
  return { lat, lng, label };
}
