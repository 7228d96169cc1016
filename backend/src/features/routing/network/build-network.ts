import Flatbush from 'flatbush';
import { buildHierarchy } from '../hierarchy/contraction';
import { getComponentSizes } from './components';
import type { Edges, Graph, Road, RoadData, RoadNetworkData } from './network-data';
import { buildTopology } from './topology';
import { buildTurnGraph } from './turn-graph';

/** A smaller component is an island, unless it is the largest of its network. */
const MIN_COMPONENT_STATE_COUNT = 2000;
const MAX_MAIN_ROAD_SHARE = 0.9;
/** A smaller extract can consist of arterial roads by chance, without having been filtered. */
const MIN_FILTERED_EDGE_COUNT = 1000;

/** Preprocesses roads for routing. Returns null if `data` holds no road with two known nodes. */
export function buildNetworkData(
  data: RoadData,
  onProgress?: (fraction: number) => void,
): RoadNetworkData | null {
  const topology = buildTopology(data);
  const { edges } = topology;
  if (edges.roadIndexes.length === 0) return null;

  const turns = buildTurnGraph(topology, data);
  return {
    edges,
    turns,
    connectedEdges: findConnectedEdges(edges, turns),
    spatialIndex: buildSpatialIndex(edges).data,
    hasLocalRoads: hasLocalRoads(edges),
    hierarchy: buildHierarchy(turns, onProgress),
  };
}

export function isHighway({ roadClass }: Road): boolean {
  return roadClass === 'expressway' || roadClass === 'highway';
}

function hasLocalRoads({ roads, roadIndexes }: Edges): boolean {
  const isLarge = roadIndexes.length >= MIN_FILTERED_EDGE_COUNT;
  const isMainRoad = (road: Road) => isHighway(road) || (isLarge && road.roadClass === 'arterial');
  const mainRoadCount = roadIndexes.filter((index) => isMainRoad(roads[index]!)).length;
  return mainRoadCount < MAX_MAIN_ROAD_SHARE * roadIndexes.length;
}

function findConnectedEdges(edges: Edges, turns: Graph): Uint8Array {
  const sizes = getComponentSizes(turns);
  const largestSize = sizes.reduce((largest, size) => Math.max(largest, size));
  const minSize = Math.min(largestSize, MIN_COMPONENT_STATE_COUNT);
  return new Uint8Array(edges.roadIndexes.length).map((_zero, edge) =>
    Number(sizes[edge * 2]! >= minSize || sizes[edge * 2 + 1]! >= minSize),
  );
}

function buildSpatialIndex({ roadIndexes, vertexOffsets, vertexLats, vertexLngs }: Edges) {
  const index = new Flatbush(roadIndexes.length, undefined, Int32Array);
  for (let edge = 0; edge < roadIndexes.length; edge++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let vertex = vertexOffsets[edge]!; vertex < vertexOffsets[edge + 1]!; vertex++) {
      west = Math.min(west, vertexLngs[vertex]!);
      east = Math.max(east, vertexLngs[vertex]!);
      south = Math.min(south, vertexLats[vertex]!);
      north = Math.max(north, vertexLats[vertex]!);
    }
    index.add(west, south, east, north);
  }
  index.finish();
  return index;
}
