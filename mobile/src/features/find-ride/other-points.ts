import { getDistanceKm, type NamedPoint } from '@ekraah/core/geometry';

/** A nearer place is the same point under another label, such as its Hindi or saved name. */
const MIN_SEPARATION_KM = 0.05;

/** One of `places` for each label, without those that are `point` itself. */
export function listOtherPoints<Place extends NamedPoint>(
  places: Place[],
  point: NamedPoint,
): Place[] {
  const placesByLabel = new Map(places.map((place) => [place.label, place]));
  return [...placesByLabel.values()].filter(
    (place) => place.label !== point.label && getDistanceKm(place, point) >= MIN_SEPARATION_KM,
  );
}
