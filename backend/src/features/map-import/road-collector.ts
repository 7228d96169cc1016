import { NumberList, type Road, type RoadData, type TurnRestriction } from '../routing';
import type { NodeTable } from './node-table';
import type { OsmRelation, OsmWay, Tags } from './pbf/elements';
import { parseNodeDelaySeconds } from './tags/access';
import { parseRestrictions, type OsmRestriction } from './tags/restrictions';
import { parseDrivableWay } from './tags/roads';

/** Gathers what routing needs from a stream of elements. */
export class RoadCollector {
  readonly nodeIds = new NumberList(Float64Array);
  private readonly wayIds = new NumberList(Float64Array);
  private readonly wayOffsets = new NumberList(Int32Array);
  private readonly wayRoads = new NumberList(Int32Array);
  private readonly roads: Road[] = [];
  private readonly roadIndexesByJson = new Map<string, number>();
  private readonly delaySecondsByNodeId = new Map<number, number>();
  private readonly restrictions: OsmRestriction[] = [];

  constructor() {
    this.wayOffsets.push(0);
  }

  addNode(id: number, tags: Tags): void {
    const delaySeconds = parseNodeDelaySeconds(tags);
    if (delaySeconds > 0) this.delaySecondsByNodeId.set(id, delaySeconds);
  }

  /** Returns the road that `way` is part of, or null if a car cannot use it. */
  addWay({ id, refs, tags = {} }: OsmWay): Road | null {
    const drivableWay = parseDrivableWay(tags);
    if (!drivableWay) return null;
    const nodeIds = drivableWay.isReversed ? refs.toReversed() : refs;
    nodeIds.forEach((nodeId, index) => {
      if (nodeId !== nodeIds[index - 1]) this.nodeIds.push(nodeId);
    });
    this.wayIds.push(id);
    this.wayOffsets.push(this.nodeIds.length);
    this.wayRoads.push(this.internRoad(drivableWay.road));
    return drivableWay.road;
  }

  addRelation(relation: OsmRelation): void {
    this.restrictions.push(...parseRestrictions(relation));
  }

  buildRoadData(nodes: NodeTable): RoadData {
    const wayNodes = new Int32Array(this.nodeIds.length);
    this.nodeIds.getView().forEach((id, index) => (wayNodes[index] = nodes.findIndex(id)!));
    const nodeDelaySeconds = new Map<number, number>();
    for (const [id, delaySeconds] of this.delaySecondsByNodeId) {
      const node = nodes.findIndex(id);
      if (node !== undefined) nodeDelaySeconds.set(node, delaySeconds);
    }
    return {
      roads: this.roads,
      nodeLats: nodes.lats,
      nodeLngs: nodes.lngs,
      nodeDelaySeconds,
      wayRoads: this.wayRoads.toArray(),
      wayOffsets: this.wayOffsets.toArray(),
      wayNodes,
      restrictions: this.resolveRestrictions(nodes),
    };
  }

  private internRoad(road: Road): number {
    const json = JSON.stringify(road);
    if (!this.roadIndexesByJson.has(json)) {
      this.roadIndexesByJson.set(json, this.roads.push(road) - 1);
    }
    return this.roadIndexesByJson.get(json)!;
  }

  /** Drops a restriction that names a way or node outside the drivable network. */
  private resolveRestrictions(nodes: NodeTable): TurnRestriction[] {
    const restrictedIds = new Set(this.restrictions.flatMap(({ wayIds }) => wayIds));
    const waysById = new Map<number, number>();
    this.wayIds.getView().forEach((id, way) => {
      if (restrictedIds.has(id)) waysById.set(id, way);
    });
    return this.restrictions.flatMap(({ isMandatory, wayIds, viaNodeId }) => {
      const ways = wayIds.flatMap((id) => waysById.get(id) ?? []);
      const viaNode = viaNodeId === undefined ? undefined : nodes.findIndex(viaNodeId);
      const hasVia = viaNode !== undefined || ways.length > 2;
      return hasVia && ways.length === wayIds.length ? { isMandatory, ways, viaNode } : [];
    });
  }
}
