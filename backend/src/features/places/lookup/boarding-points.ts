import { getDistanceKm, type NamedPoint } from '@ekraah/core/geometry';
import type { Context } from '../../../lib/context';
import { getPlaceIndex } from '../place-index';
import type { NearbyPlace } from './nearby-places';

/** Separates towns that share a name. */
const MAX_DISTANCE_KM = 35;
export const MIN_SPACING_KM = 0.5;
const MAX_BOARDING_POINT_COUNT = 8;

/** Where to join a ride that passes `town`: compiled points first, then those of imported roads. */
export function findBoardingPoints(context: Context, town: NamedPoint): NearbyPlace[] {
  const { table } = getPlaceIndex(context);
  const boardingPoints: NearbyPlace[] = [];
  for (const placeId of table.getBoardingPointIds(town.label)) {
    const place = table.getPlace(placeId);
    const distanceKm = getDistanceKm(town, place);
    const isDistinct = boardingPoints.every(
      (other) => getDistanceKm(other, place) > MIN_SPACING_KM,
    );
    if (distanceKm <= MAX_DISTANCE_KM && isDistinct) boardingPoints.push({ ...place, distanceKm });
  }
  return boardingPoints.slice(0, MAX_BOARDING_POINT_COUNT);
}
