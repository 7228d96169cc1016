import { createPath, type LatLng, type Path } from '@ekraah/core/geometry';
import { UNMAPPED_WINDING_FACTOR, type Leg } from './legs';
import { KERBSIDE_GAP_KM } from './network/access-points';
import { getArcRoad } from './network/arcs';
import { UNITS_PER_DEGREE, type Road } from './network/network-data';
import { getDrivenShape } from './network/network-path';
import type { RoadNetwork } from './network/road-network';

/** A run of a route's vertices along one arc, or across ground where no road is known. */
export interface Section {
  startIndex: number;
  endIndex: number;
  road: Road | null;
  /** Absent where only the shape is known. */
  location?: { network: RoadNetwork; arc: number };
}

export interface RouteShape {
  /** At the precision of an encoded polyline, so that encoding loses nothing. */
  points: LatLng[];
  path: Path;
  /** The sections of each leg. A leg that goes nowhere has none. */
  legSections: Section[][];
}

export function traceLegs(legs: Leg[]): RouteShape {
  const points: LatLng[] = [];
  const legSections = legs.map((leg) => traceLeg(leg, points));
  if (points.length === 1) points.push(points[0]!);
  return { points, path: createPath(points), legSections };
}

export function getWindingFactor({ road }: Section): number {
  return road?.windingFactor ?? UNMAPPED_WINDING_FACTOR;
}

export function getSectionShapeKm(path: Path, { startIndex, endIndex }: Section): number {
  return path.vertexKm[endIndex]! - path.vertexKm[startIndex]!;
}

export function getRouteDistanceKm({ path, legSections }: RouteShape): number {
  return legSections
    .flat()
    .reduce((km, section) => km + getSectionShapeKm(path, section) * getWindingFactor(section), 0);
}

/** The index of the vertex at which each leg ends. */
export function getLegEndIndexes({ legSections }: RouteShape): number[] {
  let endIndex = 0;
  return legSections.map((sections) => (endIndex = sections.at(-1)?.endIndex ?? endIndex));
}

/** Appends the vertices of `leg` to `points`. */
function traceLeg({ from, to, source, path }: Leg, points: LatLng[]): Section[] {
  const sections: Section[] = [];

  function addSection(shape: LatLng[], road: Road | null, location?: Section['location']): void {
    const startIndex = Math.max(0, points.length - 1);
    for (const point of shape) {
      const previous = points[points.length - 1];
      if (point.lat !== previous?.lat || point.lng !== previous.lng) points.push(point);
    }
    const endIndex = points.length - 1;
    if (endIndex > startIndex) sections.push({ startIndex, endIndex, road, location });
  }

  if (!path) {
    addSection([roundPoint(from), roundPoint(to)], null);
    return sections;
  }

  const { network, arcs, start, end } = path;
  const isOffRoad = (gapKm: number) => source !== 'streets' || gapKm > KERBSIDE_GAP_KM;
  arcs.forEach((arc, index) => {
    const shape = getDrivenShape(path, index);
    if (index === 0 && isOffRoad(start.gapKm)) addSection([roundPoint(from), shape[0]!], null);
    addSection(shape, getArcRoad(network.data.edges, arc), { network, arc });
  });
  if (isOffRoad(end.gapKm)) addSection([roundPoint(to)], null);
  return sections;
}

function roundPoint({ lat, lng }: LatLng): LatLng {
  return {
    lat: Math.round(lat * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    lng: Math.round(lng * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  };
}
