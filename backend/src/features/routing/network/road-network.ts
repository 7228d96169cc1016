import {
  getBoundsAround,
  getKmPerDegreeLng,
  KM_PER_DEGREE,
  type Bounds,
  type LatLng,
  type PathProjection,
} from '@ekraah/core/geometry';
import Flatbush from 'flatbush';
import { HierarchySearch } from '../hierarchy/hierarchy-search';
import { getArcCount, getArcLengthKm, getEdgeRoad, getVertex } from './arcs';
import { UNITS_PER_DEGREE, type Road, type RoadNetworkData } from './network-data';

const INITIAL_SNAP_RADIUS_KM = 0.05;
const SNAP_RADIUS_GROWTH_FACTOR = 4;
const TIE_KM = 0.002;

type EdgeFilter = (edge: number) => boolean;

/** The point of an edge that is nearest to some other point. */
export interface Snap extends PathProjection {
  edge: number;
}

/** A preprocessed network with its spatial index and search memory. */
export class RoadNetwork {
  readonly search: HierarchySearch;
  private readonly spatialIndex: Flatbush;
  private readonly statesByArc = new Map<number, number[]>();

  constructor(readonly data: RoadNetworkData) {
    this.search = new HierarchySearch(data.hierarchy);
    this.spatialIndex = Flatbush.from(data.spatialIndex);
    data.turns.historyStateArcs.forEach((arc, index) => {
      this.statesByArc.set(arc, [...this.getArcStates(arc), getArcCount(data.edges) + index]);
    });
  }

  get edgeCount(): number {
    return this.data.edges.roadIndexes.length;
  }

  getEdgeLengthKm(edge: number): number {
    return getArcLengthKm(this.data.edges, edge * 2);
  }

  getLengthKm(): number {
    let lengthKm = 0;
    for (let edge = 0; edge < this.edgeCount; edge++) lengthKm += this.getEdgeLengthKm(edge);
    return lengthKm;
  }

  getArcStates(arc: number): number[] {
    return this.statesByArc.get(arc) ?? [arc];
  }

  getStateArc(state: number): number {
    const arcCount = getArcCount(this.data.edges);
    return state < arcCount ? state : this.data.turns.historyStateArcs[state - arcCount]!;
  }

  /** The arcs into which a car may turn at the end of `arc`. */
  getExitArcs(arc: number): number[] {
    const { offsets, targets } = this.data.turns;
    const arcs = [];
    for (let link = offsets[arc]!; link < offsets[arc + 1]!; link++) {
      arcs.push(this.getStateArc(targets[link]!));
    }
    return arcs;
  }

  getEdgeRoad(edge: number): Road {
    return getEdgeRoad(this.data.edges, edge);
  }

  isEdgeConnected(edge: number): boolean {
    return this.data.connectedEdges[edge] === 1;
  }

  getEdgePoints(edge: number): LatLng[] {
    const { edges } = this.data;
    const points = [];
    for (
      let vertex = edges.vertexOffsets[edge]!;
      vertex < edges.vertexOffsets[edge + 1]!;
      vertex++
    ) {
      points.push(getVertex(edges, vertex));
    }
    return points;
  }

  /** The edges whose bounding boxes intersect `bounds`. */
  findEdges(bounds: Bounds, isEligible?: EdgeFilter): number[] {
    return this.spatialIndex.search(...toIndexBox(bounds), isEligible);
  }

  /** Approximate, since it tests only bounding boxes. */
  hasEdgeNear(point: LatLng, radiusKm: number): boolean {
    return this.spatialIndex.collides(...toIndexBox(getBoundsAround(point, radiusKm)));
  }

  /** One snap for each edge within `radiusKm`, nearest first. */
  findSnaps(point: LatLng, radiusKm: number, isEligible?: EdgeFilter): Snap[] {
    const snaps = [];
    for (const edge of this.findEdges(getBoundsAround(point, radiusKm), isEligible)) {
      const snap = this.snapToEdge(point, edge);
      if (snap.gapKm <= radiusKm) snaps.push(snap);
    }
    return snaps.sort(compareGaps);
  }

  /** The snap to the nearest edge, and to any others that are as near, as at a junction. */
  findNearestSnaps(point: LatLng, maxGapKm: number, isEligible?: EdgeFilter): Snap[] {
    let snaps: Snap[] = [];
    let radiusKm = 0;
    while (snaps.length === 0 && radiusKm < maxGapKm) {
      radiusKm = Math.max(INITIAL_SNAP_RADIUS_KM, radiusKm * SNAP_RADIUS_GROWTH_FACTOR);
      snaps = this.findSnaps(point, Math.min(radiusKm, maxGapKm), isEligible);
    }
    return snaps.filter(({ gapKm }) => gapKm <= snaps[0]!.gapKm + TIE_KM);
  }

  private snapToEdge({ lat, lng }: LatLng, edge: number): Snap {
    const { vertexOffsets, vertexLats, vertexLngs, vertexKm } = this.data.edges;
    const kmPerLngUnit = getKmPerDegreeLng(lat) / UNITS_PER_DEGREE;
    const kmPerLatUnit = KM_PER_DEGREE / UNITS_PER_DEGREE;
    let nearestSquaredKm = Infinity;
    let alongKm = 0;
    for (let end = vertexOffsets[edge]! + 1; end < vertexOffsets[edge + 1]!; end++) {
      const start = end - 1;
      // Planar coordinates in kilometres, relative to the start of the segment.
      const pointX = (lng * UNITS_PER_DEGREE - vertexLngs[start]!) * kmPerLngUnit;
      const pointY = (lat * UNITS_PER_DEGREE - vertexLats[start]!) * kmPerLatUnit;
      const endX = (vertexLngs[end]! - vertexLngs[start]!) * kmPerLngUnit;
      const endY = (vertexLats[end]! - vertexLats[start]!) * kmPerLatUnit;
      const projection = (pointX * endX + pointY * endY) / (endX * endX + endY * endY || 1);
      const fraction = Math.min(1, Math.max(0, projection));
      const gapX = pointX - fraction * endX;
      const gapY = pointY - fraction * endY;
      const squaredKm = gapX * gapX + gapY * gapY;
      if (squaredKm >= nearestSquaredKm) continue;
      nearestSquaredKm = squaredKm;
      alongKm = vertexKm[start]! + fraction * (vertexKm[end]! - vertexKm[start]!);
    }
    return { edge, alongKm, gapKm: Math.sqrt(nearestSquaredKm) };
  }
}

function compareGaps(first: Snap, second: Snap): number {
  return first.gapKm - second.gapKm;
}

function toIndexBox({ west, south, east, north }: Bounds): [number, number, number, number] {
  const toUnits = (degrees: number) => degrees * UNITS_PER_DEGREE;
  return [toUnits(west), toUnits(south), toUnits(east), toUnits(north)];
}
