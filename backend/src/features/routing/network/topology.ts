import { getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import { getReverseArc } from './arcs';
import { NumberList } from './number-list';
import { UNITS_PER_DEGREE, type Edges, type RoadData } from './network-data';

/** How edges meet. It is needed only while a network is built. */
export interface Topology {
  edges: Edges;
  /** The edges of way `w` are `wayEdgeOffsets[w]` up to `wayEdgeOffsets[w + 1]`, in order. */
  wayEdgeOffsets: Int32Array;
  arcStartNodes: Int32Array;
  nodeArcOffsets: Int32Array;
  nodeArcs: Int32Array;
}

export function getArcEndNode(topology: Topology, arc: number): number {
  return topology.arcStartNodes[getReverseArc(arc)]!;
}

/** The arcs that start where `arc` ends, whether or not a car may drive them. */
export function getAdjacentArcs(topology: Topology, arc: number): Int32Array {
  const node = getArcEndNode(topology, arc);
  return topology.nodeArcs.subarray(
    topology.nodeArcOffsets[node],
    topology.nodeArcOffsets[node + 1],
  );
}

/** Splits ways into edges at every node that is shared, delays a car or is missing. */
export function buildTopology(data: RoadData): Topology {
  const { roads, nodeLats, nodeLngs, wayRoads, wayOffsets, wayNodes } = data;
  const useCounts = new Uint8ClampedArray(nodeLats.length);
  for (const node of wayNodes) useCounts[node]!++;
  for (const node of data.nodeDelaySeconds.keys()) useCounts[node]!++;

  const roadIndexes = new NumberList(Int32Array);
  const vertexOffsets = new NumberList(Int32Array);
  const vertexLats = new NumberList(Int32Array);
  const vertexLngs = new NumberList(Int32Array);
  const vertexKm = new NumberList(Float32Array);
  const arcStartNodes = new NumberList(Int32Array);
  const wayEdgeOffsets = new Int32Array(wayRoads.length + 1);

  function addEdge(roadIndex: number, nodes: Int32Array): void {
    if (nodes.length < 2) return;
    roadIndexes.push(roadIndex);
    vertexOffsets.push(vertexKm.length);
    arcStartNodes.push(nodes[0]!);
    arcStartNodes.push(nodes.at(-1)!);
    let previous = getNodePosition(data, nodes[0]!);
    let lengthKm = 0;
    for (const node of nodes) {
      const position = getNodePosition(data, node);
      lengthKm += getDistanceKm(previous, position);
      previous = position;
      vertexLats.push(nodeLats[node]!);
      vertexLngs.push(nodeLngs[node]!);
      vertexKm.push(lengthKm);
    }
  }

  for (let way = 0; way < wayRoads.length; way++) {
    const nodes = wayNodes.subarray(wayOffsets[way], wayOffsets[way + 1]);
    let startIndex = 0;
    nodes.forEach((node, index) => {
      if (nodeLats[node] === 0) {
        addEdge(wayRoads[way]!, nodes.subarray(startIndex, index));
        startIndex = index + 1;
      } else if (useCounts[node]! > 1 || index === nodes.length - 1) {
        addEdge(wayRoads[way]!, nodes.subarray(startIndex, index + 1));
        startIndex = index;
      }
    });
    wayEdgeOffsets[way + 1] = roadIndexes.length;
  }
  vertexOffsets.push(vertexKm.length);

  return {
    edges: {
      roads,
      roadIndexes: roadIndexes.toArray(),
      vertexOffsets: vertexOffsets.toArray(),
      vertexLats: vertexLats.toArray(),
      vertexLngs: vertexLngs.toArray(),
      vertexKm: vertexKm.toArray(),
    },
    wayEdgeOffsets,
    ...groupArcsByNode(arcStartNodes.toArray(), nodeLats.length),
  };
}

function getNodePosition({ nodeLats, nodeLngs }: RoadData, node: number): LatLng {
  return { lat: nodeLats[node]! / UNITS_PER_DEGREE, lng: nodeLngs[node]! / UNITS_PER_DEGREE };
}

function groupArcsByNode(arcStartNodes: Int32Array, nodeCount: number) {
  const nodeArcOffsets = new Int32Array(nodeCount + 1);
  for (const node of arcStartNodes) nodeArcOffsets[node + 1]!++;
  for (let node = 0; node < nodeCount; node++) nodeArcOffsets[node + 1]! += nodeArcOffsets[node]!;

  const nextIndexes = nodeArcOffsets.slice();
  const nodeArcs = new Int32Array(arcStartNodes.length);
  arcStartNodes.forEach((node, arc) => {
    nodeArcs[nextIndexes[node]!++] = arc;
  });
  return { arcStartNodes, nodeArcOffsets, nodeArcs };
}
