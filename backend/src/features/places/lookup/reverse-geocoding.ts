import type { PlaceSummary } from '@ekraah/core/api/places';
import type { LatLng } from '@ekraah/core/geometry';
import type { Context } from '../../../lib/context';
import { getPlaceIndex } from '../place-index';
import { toPlaceSummary } from '../serializers';
import {
  findLowestCostNeighbor,
  findNearestPlace,
  getMeetingCostKm,
  isWithinExtent,
  toNearbyPlace,
  type NearbyPlace,
} from './nearby-places';
import type { Neighbor, PlaceTable } from './place-table';

const PUBLIC_POINT_RADIUS_KM = 1.5;
/** A grid of about 1 km. */
const COARSE_DECIMAL_COUNT = 2;

export function reverseGeocode(context: Context, { lat, lng }: LatLng): PlaceSummary {
  const place = findNearestPlace(context, { lat, lng });
  return { ...describeVicinity(context, place), lat, lng };
}

/** A named place near `point`. Where there is none, a grid point too coarse to identify a home. */
export function findPublicPoint(context: Context, point: LatLng): PlaceSummary {
  const { table } = getPlaceIndex(context);
  const place = toNearbyPlace(table, findLowestCostNeighbor(table, point, getPublicCostKm));
  if (place.distanceKm <= PUBLIC_POINT_RADIUS_KM) return toPlaceSummary(context, place);
  return {
    ...describeVicinity(context, place),
    lat: Number(point.lat.toFixed(COARSE_DECIMAL_COUNT)),
    lng: Number(point.lng.toFixed(COARSE_DECIMAL_COUNT)),
  };
}

function getPublicCostKm(table: PlaceTable, neighbor: Neighbor): number {
  // A street's name could be the user's own address.
  return table.getKind(neighbor.placeId) === 'street'
    ? Infinity
    : getMeetingCostKm(table, neighbor);
}

function describeVicinity(context: Context, place: NearbyPlace): PlaceSummary {
  const summary = toPlaceSummary(context, place);
  if (isWithinExtent(place.kind, place.distanceKm)) return summary;
  return {
    ...summary,
    label: `Near ${place.label}`,
    hindiLabel: `${place.hindiLabel ?? place.label} के पास`,
  };
}
