import { createPath, getPointAlongPath } from '@ekraah/core/geometry';
import type { Place } from '../place';
import type { Corridor } from './bundled-map';

/** The middle of a longer road says too little about where the user means. */
const MAX_STREET_KM = 30;

/** A place at the middle of each city road, so that its name can be searched. */
export function createStreetPlaces(corridors: Corridor[]): Place[] {
  return corridors
    .filter(({ roadClass }) => roadClass === 'arterial' || roadClass === 'street')
    .map(({ name, points }) => ({ name, path: createPath(points) }))
    .filter(({ path }) => path.lengthKm <= MAX_STREET_KM)
    .map(({ name, path }) => ({
      ...getPointAlongPath(path, path.lengthKm / 2),
      kind: 'street',
      label: name,
      aliases: [],
      // The point is arbitrary, so it is never suggested for a pickup.
      canStop: false,
    }));
}
