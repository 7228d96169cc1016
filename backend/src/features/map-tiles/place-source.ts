import type { PlaceKind } from '@ekraah/core/api/places';
import { isInBounds, type Bounds } from '@ekraah/core/geometry';
import type { Context } from '../../lib/context';
import { loadBundledMap, type Place } from '../places';

export type { Place };

export function findPlacesInBounds(_context: Context, bounds: Bounds, kinds: PlaceKind[]): Place[] {
  return loadBundledMap().places.filter(
    (place) => kinds.includes(place.kind) && isInBounds(place, bounds),
  );
}

export function getPlacesVersion(_context: Context): string {
  return String(loadBundledMap().places.length);
}
