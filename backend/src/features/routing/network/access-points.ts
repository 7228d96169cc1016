import type { LatLng } from '@ekraah/core/geometry';
import { DAY_MS, HOUR_MS } from '@ekraah/core/time';
import type { AccessPoint } from './network-path';
import type { RoadNetwork, Snap } from './road-network';

/** A point this near to a public street is served from that street. */
export const KERBSIDE_GAP_KM = 0.1;

/** Edges this close to the nearest one are equally near, as all those of a junction are. */
const TIE_KM = 0.002;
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
  const isConnected = (edge: number) => network.data.connectedEdges[edge] === 1;
  const isPublic = (edge: number) => !network.getEdgeRoad(edge).isRestricted;
  const publicSnaps = findTiedSnaps(network, point, Math.min(maxGapKm, KERBSIDE_GAP_KM), isPublic);
  const snaps = publicSnaps.length > 0 ? publicSnaps : findTiedSnaps(network, point, maxGapKm);
  const nearest = snaps.map((snap) => toAccessPoint(snap, 0));
  if (nearest.length === 0 || nearest.some(({ edge }) => isConnected(edge))) return nearest;

  const connected = findTiedSnaps(network, point, maxGapKm, isConnected);
  return [...nearest, ...connected.map((snap) => toAccessPoint(snap, SECOND_CHOICE_COST_MS))];
}

/** For a network of main roads: every road around, each at the cost of driving over to it. */
export function findMainRoadAccess(
  network: RoadNetwork,
  point: LatLng,
  maxGapKm: number,
  tripKm: number,
): AccessPoint[] {
  const nearest = findStreetAccess(network, point, maxGapKm).at(-1);
  if (!nearest) return [];
  const extraKm = Math.min(tripKm * SEARCH_RADIUS_TRIP_SHARE, MAX_EXTRA_RADIUS_KM);
  return network
    .findSnaps(point, Math.min(2 * nearest.gapKm + extraKm, maxGapKm))
    .filter((snap, index) => index < MAX_ACCESS_POINT_COUNT || snap.edge === nearest.edge)
    .map((snap) => toAccessPoint(snap, Math.round((snap.gapKm * HOUR_MS) / UNMAPPED_PROGRESS_KMH)));
}

function findTiedSnaps(
  network: RoadNetwork,
  point: LatLng,
  maxGapKm: number,
  isEligible?: (edge: number) => boolean,
): Snap[] {
  const nearest = network.findNearestSnap(point, maxGapKm, isEligible);
  return nearest ? network.findSnaps(point, nearest.gapKm + TIE_KM, isEligible) : [];
}

function toAccessPoint({ edge, alongKm, gapKm }: Snap, accessCostMs: number): AccessPoint {
  return { edge, alongKm, gapKm, accessCostMs };
}
