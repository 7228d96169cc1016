import { getBearingDegrees, type LatLng } from '@ekraah/core/geometry';
import { HOUR_MS } from '@ekraah/core/time';
import { UNITS_PER_DEGREE, type Edges, type Road } from './network-data';

/** A bearing is measured over this distance, since single segments can be too short to trust. */
export const BEARING_SAMPLE_KM = 0.02;

export function getArcCount(edges: Edges): number {
  return edges.roadIndexes.length * 2;
}

export function getArcEdge(arc: number): number {
  return arc >> 1;
}

export function getReverseArc(arc: number): number {
  return arc ^ 1;
}

function isForwardArc(arc: number): boolean {
  return arc % 2 === 0;
}

export function getEdgeRoad(edges: Edges, edge: number): Road {
  return edges.roads[edges.roadIndexes[edge]!]!;
}

export function getArcRoad(edges: Edges, arc: number): Road {
  return getEdgeRoad(edges, getArcEdge(arc));
}

export function isArcDrivable(edges: Edges, arc: number): boolean {
  return isForwardArc(arc) || !getArcRoad(edges, arc).isOneWay;
}

export function getArcLengthKm(edges: Edges, arc: number): number {
  return edges.vertexKm[edges.vertexOffsets[getArcEdge(arc) + 1]! - 1]!;
}

export function getDrivingCostMs(road: Road, lengthKm: number): number {
  return Math.round((lengthKm * road.windingFactor * HOUR_MS) / road.speedKmh);
}

export function getVertex(edges: Edges, vertex: number): LatLng {
  return {
    lat: edges.vertexLats[vertex]! / UNITS_PER_DEGREE,
    lng: edges.vertexLngs[vertex]! / UNITS_PER_DEGREE,
  };
}

/** Converts a distance along `arc` to a distance along its edge, or the reverse. */
export function orientDistanceKm(edges: Edges, arc: number, alongKm: number): number {
  return isForwardArc(arc) ? alongKm : getArcLengthKm(edges, arc) - alongKm;
}

function getPointAlongArc(edges: Edges, arc: number, alongKm: number): LatLng {
  const { vertexOffsets, vertexKm, vertexLats, vertexLngs } = edges;
  const edgeKm = orientDistanceKm(edges, arc, alongKm);
  const lastSegment = vertexOffsets[getArcEdge(arc) + 1]! - 2;
  let vertex = vertexOffsets[getArcEdge(arc)]!;
  while (vertex < lastSegment && vertexKm[vertex + 1]! < edgeKm) vertex++;

  const segmentKm = vertexKm[vertex + 1]! - vertexKm[vertex]!;
  const fraction = segmentKm === 0 ? 0 : (edgeKm - vertexKm[vertex]!) / segmentKm;
  return {
    lat: interpolateDegrees(vertexLats[vertex]!, vertexLats[vertex + 1]!, fraction),
    lng: interpolateDegrees(vertexLngs[vertex]!, vertexLngs[vertex + 1]!, fraction),
  };
}

function interpolateDegrees(startUnits: number, endUnits: number, fraction: number): number {
  return Math.round(startUnits + fraction * (endUnits - startUnits)) / UNITS_PER_DEGREE;
}

/** The shape of `arc` from `startKm` to `endKm`, both ends included. */
export function sliceArc(edges: Edges, arc: number, startKm: number, endKm: number): LatLng[] {
  const first = edges.vertexOffsets[getArcEdge(arc)]!;
  const last = edges.vertexOffsets[getArcEdge(arc) + 1]! - 1;
  const points = [getPointAlongArc(edges, arc, startKm)];
  for (let index = 1; index < last - first; index++) {
    const vertex = isForwardArc(arc) ? first + index : last - index;
    const alongKm = orientDistanceKm(edges, arc, edges.vertexKm[vertex]!);
    if (alongKm > startKm && alongKm < endKm) points.push(getVertex(edges, vertex));
  }
  points.push(getPointAlongArc(edges, arc, endKm));
  return points;
}

/** The bearing with which `arc` leaves its first junction. */
export function getArcBearing(edges: Edges, arc: number): number {
  const sampleKm = Math.min(BEARING_SAMPLE_KM, getArcLengthKm(edges, arc));
  return getBearingDegrees(getPointAlongArc(edges, arc, 0), getPointAlongArc(edges, arc, sampleKm));
}

/** In degrees from -180 to 180, where a positive angle is a right turn. */
export function getTurnAngle(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 900) % 360) - 180;
}
