import type { RoadClass } from '@ekraah/core/api/map-tiles';

/** Coordinates are stored as integers, at the precision of an encoded polyline. */
export const UNITS_PER_DEGREE = 1e5;

/** The attributes that many ways can share. */
export interface Road {
  name: string | null;
  /** Such as "NH 48". */
  routeNumber: string | null;
  roadClass: RoadClass;
  /** The speed with no traffic. */
  speedKmh: number;
  /** The real length divided by the length of the stored shape. */
  windingFactor: number;
  isOneWay: boolean;
  isRoundabout: boolean;
  /** A ramp or slip road. */
  isLink: boolean;
  /** Closed to through traffic. */
  isRestricted: boolean;
  /** False on a flyover, in a tunnel or on an expressway's carriageway. */
  canStop: boolean;
}

export interface TurnRestriction {
  /** True if the maneuver is the only one allowed, and false if it is forbidden. */
  isMandatory: boolean;
  /** Indexes of the from way, any via ways and the to way. */
  ways: number[];
  viaNode?: number;
}

/** The input from which a network is built. */
export interface RoadData {
  roads: Road[];
  /** A latitude of 0 marks a node that the source refers to but does not hold. */
  nodeLats: Int32Array;
  nodeLngs: Int32Array;
  /** The cost of passing a node. It is `Infinity` at a barrier. */
  nodeDelaySeconds: Map<number, number>;
  wayRoads: ArrayLike<number>;
  /** The nodes of way `w` are `wayNodes[wayOffsets[w]]` up to `wayNodes[wayOffsets[w + 1]]`. */
  wayOffsets: ArrayLike<number>;
  wayNodes: Int32Array;
  restrictions: TurnRestriction[];
}

/**
 * An edge is the part of a way between two junctions. An arc is an edge in one direction: arc
 * `2e` follows the vertices of edge `e`, and arc `2e + 1` runs against them.
 */
export interface Edges {
  roads: Road[];
  roadIndexes: Int32Array;
  vertexOffsets: Int32Array;
  vertexLats: Int32Array;
  vertexLngs: Int32Array;
  /** The distance of each vertex from the start of its edge. */
  vertexKm: Float32Array;
}

/** A directed graph. The links that leave state `s` are `offsets[s]` up to `offsets[s + 1]`. */
export interface Graph {
  offsets: Int32Array;
  targets: Int32Array;
  costsMs: Int32Array;
}

/**
 * The graph that is searched. Each state is an arc, and each link is a legal turn, which costs
 * the time to drive the first arc and turn into the second. After one state for each arc come the
 * history states: copies of arcs for a car that is partway through a via-way restriction.
 */
export interface TurnGraph extends Graph {
  historyStateArcs: number[];
}

export interface ShortcutGraph extends Graph {
  /** The state that each shortcut bypasses, or `NO_INDEX` for an original link. */
  middles: Int32Array;
}

/** A contraction hierarchy. Every link leads to a state that was contracted later. */
export interface Hierarchy {
  forward: ShortcutGraph;
  /** Holds each link at its target, reversed. */
  backward: ShortcutGraph;
}

/** Plain data, so that it can be serialised. */
export interface RoadNetworkData {
  edges: Edges;
  turns: TurnGraph;
  hierarchy: Hierarchy;
  /** 1 for an edge of a large strongly connected component, and 0 for an edge of an island. */
  connectedEdges: Uint8Array;
  /** A Flatbush index of the edges' bounding boxes. */
  spatialIndex: ArrayBufferLike;
  /** False for a network of little but main roads, which cannot reach most addresses. */
  hasLocalRoads: boolean;
}

export const NO_INDEX = -1;
