import type { PlaceKind } from '@ekraah/core/api/places';
import type { Bounds, LatLng, NamedPoint } from '@ekraah/core/geometry';
import type { Context } from '../../../lib/context';
import type { Place } from '../place';
import { getPlaceIndex } from '../place-index';
import type { Neighbor, PlaceTable } from './place-table';

/** Added to a place's distance, so that an exact meeting point beats a wide area equally far. */
const KIND_PENALTY_KM: Record<PlaceKind, number> = {
  junction: 0,
  station: 0,
  airport: 0,
  stop: 0.05,
  office: 0.1,
  landmark: 0.1,
  town: 0.3,
  locality: 0.15,
  street: 0.25,
};

/** How far from its coordinates a point still counts as being at a place. */
const KIND_EXTENT_KM: Record<PlaceKind, number> = {
  junction: 0.5,
  station: 0.5,
  airport: 1.5,
  stop: 0.3,
  office: 0.5,
  landmark: 0.4,
  town: 2,
  locality: 1,
  street: 0.2,
};

/** GeoNames gives no population for most villages, which count as 0. */
const MIN_TOWN_POPULATION = 5000;
const VILLAGE_PENALTY_KM = 2;

const INITIAL_RADIUS_KM = 0.4;
const RADIUS_GROWTH_FACTOR = 3;
const PICKUP_RADIUS_KM = 2;

export interface NearbyPlace extends Place {
  distanceKm: number;
}

export function getMeetingCostKm(table: PlaceTable, { placeId, distanceKm }: Neighbor): number {
  return table.canStopAt(placeId) ? distanceKm + KIND_PENALTY_KM[table.getKind(placeId)] : Infinity;
}

/** People from elsewhere know a town or its bypass, but not the village beside it. */
export function getVillagePenaltyKm(table: PlaceTable, placeId: number): number {
  const isVillage =
    table.getKind(placeId) === 'town' && table.populations[placeId]! < MIN_TOWN_POPULATION;
  return isVillage ? VILLAGE_PENALTY_KM : 0;
}

export function getNamingCostKm(table: PlaceTable, neighbor: Neighbor): number {
  return getMeetingCostKm(table, neighbor) + getVillagePenaltyKm(table, neighbor.placeId);
}

/** `getCostKm` must be at least a neighbor's distance, and finite for some place in `table`. */
export function findLowestCostNeighbor(
  table: PlaceTable,
  point: LatLng,
  getCostKm: (table: PlaceTable, neighbor: Neighbor) => number,
): Neighbor {
  for (let radiusKm = INITIAL_RADIUS_KM; radiusKm < Infinity; radiusKm *= RADIUS_GROWTH_FACTOR) {
    let best: Neighbor | undefined;
    let bestCostKm = radiusKm;
    for (const neighbor of table.findWithin(point, radiusKm)) {
      const costKm = getCostKm(table, neighbor);
      if (costKm < bestCostKm) {
        best = neighbor;
        bestCostKm = costKm;
      }
    }
    if (best) return best;
  }
  throw new RangeError(`No place has a finite cost from point ${point.lat}, ${point.lng}`);
}

export function toNearbyPlace(table: PlaceTable, { placeId, distanceKm }: Neighbor): NearbyPlace {
  return { ...table.getPlace(placeId), distanceKm };
}

export function isWithinExtent(kind: PlaceKind, distanceKm: number): boolean {
  return distanceKm <= KIND_EXTENT_KM[kind];
}

/** The nearest place where a car can stop, however far it is. */
export function findNearestPlace(context: Context, point: LatLng): NearbyPlace {
  const { table } = getPlaceIndex(context);
  return toNearbyPlace(table, findLowestCostNeighbor(table, point, getMeetingCostKm));
}

/** Labels `point` with a nearby place where a car can stop: "Wakad Bridge" or "Near Wakad". */
export function namePoint(context: Context, point: LatLng): NamedPoint {
  const { table } = getPlaceIndex(context);
  const { placeId, distanceKm } = findLowestCostNeighbor(table, point, getNamingCostKm);
  const label = table.getLabel(placeId);
  const isAtPlace = isWithinExtent(table.getKind(placeId), distanceKm);
  return { lat: point.lat, lng: point.lng, label: isAtPlace ? label : `Near ${label}` };
}

/** Places where a car can stop, nearest first, with a slight preference for exact points. */
export function findPlacesNear(
  context: Context,
  point: LatLng,
  { radiusKm = PICKUP_RADIUS_KM, limit = 20 } = {},
): NearbyPlace[] {
  const { table } = getPlaceIndex(context);
  const neighbors = table
    .findWithin(point, radiusKm)
    .filter(({ placeId }) => table.canStopAt(placeId))
    .sort((first, second) => getMeetingCostKm(table, first) - getMeetingCostKm(table, second));

  const placesByLabel = new Map<string, NearbyPlace>();
  for (const neighbor of neighbors) {
    if (placesByLabel.size === limit) break;
    const label = table.getLabel(neighbor.placeId);
    if (!placesByLabel.has(label)) placesByLabel.set(label, toNearbyPlace(table, neighbor));
  }
  return [...placesByLabel.values()];
}

/** Every place of the given kinds, whether or not a car can stop there. */
export function findPlacesInBounds(
  context: Context,
  bounds: Bounds,
  kinds: readonly PlaceKind[],
): Place[] {
  const { table } = getPlaceIndex(context);
  return table
    .findInBounds(bounds)
    .filter((placeId) => kinds.includes(table.getKind(placeId)))
    .map((placeId) => table.getPlace(placeId));
}
