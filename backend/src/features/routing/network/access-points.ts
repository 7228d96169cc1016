import type { LatLng } from '@ekraah/core/geometry';
import { DAY_MS, HOUR_MS } from '@ekraah/core/time';
import type { AccessPoint } from './network-path';
import type { RoadNetwork, Snap } from './road-network';

/** A point this near to a public street is served from that street. */
export const KERBSIDE_GAP_KM = 0.1;

/** So high that the farther road is used only when the nearest one leads nowhere. */
const SECOND_CHOICE_COST_MS = DAY_MS;
/** The progress along a straight line on roads that the network does not hold. */
const UNMAPPED_PROGRESS_KMH = 22;
const SEARCH_RADIUS_TRIP_SHARE = 0.05;
const MAX_EXTRA_RADIUS_KM = 5;
const MAX_ACCESS_POINT_COUNT = 48;

/** For a network of every street: the nearest road, and another in case that is an island. */
export function findStreetAccess(
  network: RoadNetwork,
  point: LatLng,
  maxGapKm: number,
): AccessPoint[] {
  if (!network.hasEdgeNear(point, maxGapKm)) return [];
  const publicSnaps = network.findNearestSnaps(
    point,
    KERBSIDE_GAP_KM,
    (edge) => !network.getEdgeRoad(edge).isRestricted,
  );
  const snaps = publicSnaps.length > 0 ? publicSnaps : network.findNearestSnaps(point, maxGapKm);
  const nearest = snaps.map((snap) => toAccessPoint(snap, 0));
  if (snaps.some(({ edge }) => network.isEdgeConnected(edge))) return nearest;

  const connected = findConnectedSnaps(network, point, maxGapKm);
  return [...nearest, ...connected.map((snap) => toAccessPoint(snap, SECOND_CHOICE_COST_MS))];
}

/** For a network of main roads: every road around, each at the cost of driving over to it. */
export function findMainRoadAccess(
  network: RoadNetwork,
  point: LatLng,
  maxGapKm: number,
  tripKm: number,
): AccessPoint[] {
  const [nearest] = findConnectedSnaps(network, point, maxGapKm);
  const extraKm = Math.min(tripKm * SEARCH_RADIUS_TRIP_SHARE, MAX_EXTRA_RADIUS_KM);
  return network
    .findSnaps(point, Math.min(2 * (nearest?.gapKm ?? Infinity) + extraKm, maxGapKm))
    .filter((snap, index) => index < MAX_ACCESS_POINT_COUNT || snap.edge === nearest?.edge)
    .map((snap) => toAccessPoint(snap, Math.round((snap.gapKm * HOUR_MS) / UNMAPPED_PROGRESS_KMH)));
}

function findConnectedSnaps(network: RoadNetwork, point: LatLng, maxGapKm: number): Snap[] {
  return network.findNearestSnaps(point, maxGapKm, (edge) => network.isEdgeConnected(edge));
}

function toAccessPoint({ edge, alongKm, gapKm }: Snap, accessCostMs: number): AccessPoint {
  return { edge, alongKm, gapKm, accessCostMs };
}
