import type { RouteSource } from '@ekraah/core/entities';
import { createPath, getDistanceKm, getPointAlongPath, type LatLng } from '@ekraah/core/geometry';
import { getCorridorNetwork } from './corridor-network';
import { findMainRoadAccess, findStreetAccess } from './network/access-points';
import { getArcRoad } from './network/arcs';
import {
  findNetworkPath,
  getDrivenRange,
  getDrivenShape,
  type NetworkPath,
} from './network/network-path';
import type { RoadNetwork } from './network/road-network';

/** Road distance divided by straight distance, where no road is known. */
export const UNMAPPED_WINDING_FACTOR = 1.3;

/** A point this near to an imported street is inside the import. */
const COVERED_GAP_KM = 0.5;
/** A trip that ends farther than this from every imported street is not routed on them. */
const MAX_STREET_GAP_KM = 3;
/** The most that the gaps at both ends may add up to, as a share of the straight distance. */
const MAX_IMPORTED_GAP_SHARE = 0.3;
const MAX_CORRIDOR_GAP_SHARE = 0.7;
/** Gaps that add up to less than this mean that both ends are on the road. */
const ON_ROAD_GAP_KM = 0.1;
/** Between two points of a highway, a car may have to drive on to the next interchange. */
const INTERCHANGE_ALLOWANCE_KM = 3;
const CITY_TRIP_KM = 30;
const MAX_CITY_EXCESS_RATIO = 1.05;
const MAX_INTERCITY_EXCESS_RATIO = 1.06;

const MAX_STREET_DETOUR_RATIO = 3;
const STREET_DETOUR_ALLOWANCE_KM = 6;
const MAX_SHORT_DETOUR_RATIO = 1.7;
/** At this straight distance, the permitted detour ratio has risen by 1. */
const LONG_DETOUR_KM = 200;
const OUTLINE_SEGMENT_COUNT = 16;

interface Trip {
  from: LatLng;
  to: LatLng;
  straightKm: number;
}

/** The way between two consecutive waypoints. */
export interface Leg extends Trip {
  source: RouteSource;
  /** Null for a direct leg. */
  path: NetworkPath | null;
  distanceKm: number;
}

interface NetworkLeg extends Leg {
  path: NetworkPath;
  /** The straight distances between both waypoints and the known roads, added up. */
  gapKm: number;
}

/** Answers from the best data that covers the trip: streets, highways, corridors or a line. */
export function findLeg(importedNetworks: RoadNetwork[], from: LatLng, to: LatLng): Leg {
  const trip = { from, to, straightKm: getDistanceKm(from, to) };
  const streetNetworks = importedNetworks.filter(({ data }) => data.hasLocalRoads);
  const streetLeg = findImportedLeg(streetNetworks, trip);
  if (streetLeg && isCompleteStreetLeg(streetLeg)) return streetLeg;

  const estimate = findEstimatedLeg(trip);
  if (streetLeg && isNoWorseThan(streetLeg, estimate)) return streetLeg;

  const highwayNetworks = importedNetworks.filter(({ data }) => !data.hasLocalRoads);
  const highwayLeg = findImportedLeg(highwayNetworks, trip);
  return highwayLeg && isNoWorseThan(highwayLeg, estimate) ? highwayLeg : estimate;
}

/** Of overlapping regions, takes the one that reaches nearest to both ends. */
function findImportedLeg(networks: RoadNetwork[], trip: Trip): NetworkLeg | undefined {
  const getGapRank = (leg: NetworkLeg) => Math.floor(leg.gapKm / ON_ROAD_GAP_KM);
  return networks
    .flatMap((network) => findNetworkLeg(network, 'streets', trip) ?? [])
    .sort((a, b) => getGapRank(a) - getGapRank(b) || a.path.costMs - b.path.costMs)[0];
}

function findEstimatedLeg(trip: Trip): Leg {
  const leg = findNetworkLeg(getCorridorNetwork(), 'corridors', trip);
  const isNearCorridors = leg && leg.gapKm <= MAX_CORRIDOR_GAP_SHARE * trip.straightKm;
  if (isNearCorridors && !isNeedlessDetour(leg)) return leg;
  const distanceKm = trip.straightKm * UNMAPPED_WINDING_FACTOR;
  return { ...trip, source: 'direct', path: null, distanceKm };
}

/** One-ways and rivers force real detours. A longer one goes around a hole in the extract. */
function isCompleteStreetLeg({ path, gapKm, straightKm, distanceKm }: NetworkLeg): boolean {
  return (
    Math.max(path.start.gapKm, path.end.gapKm) <= COVERED_GAP_KM &&
    gapKm <= straightKm + ON_ROAD_GAP_KM &&
    distanceKm <= MAX_STREET_DETOUR_RATIO * straightKm + STREET_DETOUR_ALLOWANCE_KM
  );
}

/** An import that covers a trip only in part is used where it about matches the estimate. */
function isNoWorseThan(leg: NetworkLeg, estimate: Leg): boolean {
  const { gapKm, straightKm, distanceKm } = leg;
  if (gapKm > MAX_IMPORTED_GAP_SHARE * straightKm) return false;
  if (straightKm < CITY_TRIP_KM) {
    const allowanceKm = gapKm <= ON_ROAD_GAP_KM ? INTERCHANGE_ALLOWANCE_KM : 0;
    return distanceKm <= MAX_CITY_EXCESS_RATIO * estimate.distanceKm + allowanceKm;
  }
  if (estimate.source === 'direct') return !isNeedlessDetour(leg);
  return distanceKm <= MAX_INTERCITY_EXCESS_RATIO * estimate.distanceKm;
}

/**
 * On a short trip, a long way round means that a more direct road is missing from the data. On a
 * long one it is real: the way goes around a gulf, a mountain range or a border.
 */
function isNeedlessDetour({ path, straightKm, distanceKm, gapKm }: NetworkLeg): boolean {
  const maxKm = (MAX_SHORT_DETOUR_RATIO + (straightKm / LONG_DETOUR_KM) ** 3) * straightKm;
  return distanceKm > maxKm && getOutlineKm(path) + gapKm * UNMAPPED_WINDING_FACTOR > maxKm;
}

/** The length of `path` as a few straight segments, which leave out the bends of a hill road. */
function getOutlineKm(path: NetworkPath): number {
  const shape = createPath(path.arcs.flatMap((_arc, index) => getDrivenShape(path, index)));
  const vertices = Array.from({ length: OUTLINE_SEGMENT_COUNT + 1 }, (_value, index) =>
    getPointAlongPath(shape, (index / OUTLINE_SEGMENT_COUNT) * shape.lengthKm),
  );
  return createPath(vertices).lengthKm;
}

function findNetworkLeg(network: RoadNetwork, source: RouteSource, trip: Trip): NetworkLeg | null {
  const { from, to, straightKm } = trip;
  const maxGapShare = source === 'streets' ? MAX_IMPORTED_GAP_SHARE : MAX_CORRIDOR_GAP_SHARE;
  const findAccess = (point: LatLng) =>
    source === 'streets' && network.data.hasLocalRoads
      ? findStreetAccess(network, point, MAX_STREET_GAP_KM)
      : findMainRoadAccess(network, point, maxGapShare * straightKm, straightKm);
  const path = findNetworkPath(network, findAccess(from), findAccess(to));
  if (!path) return null;

  const gapKm = path.start.gapKm + path.end.gapKm;
  let distanceKm = gapKm * UNMAPPED_WINDING_FACTOR;
  path.arcs.forEach((arc, index) => {
    const { startKm, endKm } = getDrivenRange(path, index);
    distanceKm += (endKm - startKm) * getArcRoad(network.data.edges, arc).windingFactor;
  });
  return { from, to, straightKm, source, path, distanceKm, gapKm };
}
