import { getDistanceKm, type LatLng, type Path } from '@ekraah/core/geometry';
import type { Context } from '../../lib/context';
import { findStopsAlongRoute, loadBundledMap, type RouteStop } from '../places';
import { getCorridorNetwork } from './corridor-network';
import type { RoadNetwork } from './network/road-network';
import { getImportedNetworks } from './regions/loaded-regions';

/** A point this near to a road's centre line is on its carriageway. */
const CARRIAGEWAY_KM = 0.025;
/** An ordinary road that is no more than this farther away runs under or beside the other. */
const SAME_POSITION_KM = 0.01;
const EXPRESSWAY_EXIT_RADIUS_KM = 0.1;

/** False for a point that is served only by a flyover, a tunnel or an expressway's carriageway. */
export function canCarStopAt(network: RoadNetwork, point: LatLng): boolean {
  const snaps = network.findSnaps(point, CARRIAGEWAY_KM + SAME_POSITION_KM);
  const nearestGapKm = snaps[0]?.gapKm ?? Infinity;
  return (
    nearestGapKm > CARRIAGEWAY_KM ||
    snaps.some(
      ({ edge, gapKm }) =>
        gapKm <= nearestGapKm + SAME_POSITION_KM && network.getEdgeRoad(edge).canStop,
    )
  );
}

/** The named points on `path` where its roads let a car stop. */
export function findRouteStops(context: Context, path: Path): RouteStop[] {
  const networks = getImportedNetworks(context);
  return findStopsAlongRoute(
    context,
    path,
    (point) =>
      canCarStopOnCorridors(point) && networks.every((network) => canCarStopAt(network, point)),
  );
}

/** The named points of a bundled expressway are its exits, toll plazas and service areas. */
function canCarStopOnCorridors(point: LatLng): boolean {
  if (canCarStopAt(getCorridorNetwork(), point)) return true;
  return loadBundledMap()
    .corridors.filter(({ roadClass }) => roadClass === 'expressway')
    .flatMap(({ points }) => points.filter(({ name }) => name !== undefined))
    .some((exit) => getDistanceKm(exit, point) <= EXPRESSWAY_EXIT_RADIUS_KM);
}
