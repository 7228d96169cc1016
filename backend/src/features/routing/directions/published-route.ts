import type { DescribedStep } from '@ekraah/core/directions';
import {
  createPath,
  decodePolyline,
  encodePolyline,
  type LatLng,
  type Point,
} from '@ekraah/core/geometry';
import type { Context } from '../../../lib/context';
import { getCorridorNetwork } from '../corridor-network';
import type { Road } from '../network/network-data';
import type { RoadNetwork } from '../network/road-network';
import { findLegs } from '../plan-route';
import { getImportedNetworks } from '../regions/loaded-regions';
import { traceLegs, type RouteShape } from '../route-shape';
import { buildSteps } from './steps';

const ROAD_MATCH_KM = 0.015;

interface PublishedRoute {
  origin: Point;
  destination: Point;
  via: Point[];
  polyline: string;
  distanceKm: number;
}

/** Directions along a stored polyline, even if the map has changed since it was planned. */
export function getRouteSteps(context: Context, route: PublishedRoute): DescribedStep[] {
  const { origin, via, destination, polyline, distanceKm } = route;
  const shape = traceLegs(findLegs(context, [origin, ...via, destination]));
  return encodePolyline(shape.points) === polyline
    ? buildSteps(context, shape, [...via, destination], distanceKm)
    : buildSteps(context, matchPolyline(context, polyline), [destination], distanceKm);
}

function matchPolyline(context: Context, polyline: string): RouteShape {
  const networks = [...getImportedNetworks(context), getCorridorNetwork()];
  const points = decodePolyline(polyline);
  const sections = points.slice(1).map((end, startIndex) => ({
    startIndex,
    endIndex: startIndex + 1,
    road: findSegmentRoad(networks, points[startIndex]!, end),
  }));
  return { points, path: createPath(points), legSections: [sections] };
}

function findSegmentRoad(networks: RoadNetwork[], start: LatLng, end: LatLng): Road | null {
  const middle = { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 };
  for (const network of networks) {
    const [atMiddle, atStart, atEnd] = [middle, start, end].map(
      (point) => network.findSnaps(point, ROAD_MATCH_KM)[0],
    );
    if (atMiddle && atStart && atEnd) return network.getEdgeRoad(atMiddle.edge);
  }
  return null;
}
