import FlatQueue from 'flatqueue';
import type { Graph, Hierarchy } from '../network/network-data';
import { AdjacencyLists } from './adjacency-lists';
import { WitnessSearch, type Shortcut } from './witness-search';

const GROWTH_WEIGHT = 8;
/** A state that is this near to being the least important is not worth queueing again. */
const PRIORITY_TOLERANCE = 2;
const PROGRESS_INTERVAL = 1000;

/**
 * Builds a contraction hierarchy: removes the states one by one, least important first, and adds
 * a shortcut wherever the removed state was on the only cheapest path between two neighbours.
 */
export function buildHierarchy(graph: Graph, onProgress?: (fraction: number) => void): Hierarchy {
  const stateCount = graph.offsets.length - 1;
  const contractor = new Contractor(graph);
  const queue = new FlatQueue<number>(stateCount);
  for (let state = 0; state < stateCount; state++) {
    queue.push(state, contractor.getPriority(state, contractor.witnesses.findShortcuts(state)));
  }

  while (queue.length > 0) {
    const state = queue.pop()!;
    // Contracting a neighbour changes a state's priority, so it is checked again at its turn.
    const shortcuts = contractor.witnesses.findShortcuts(state);
    const priority = contractor.getPriority(state, shortcuts);
    if (priority - PRIORITY_TOLERANCE > (queue.peekValue() ?? Infinity)) {
      queue.push(state, priority);
      continue;
    }
    contractor.contractState(state, shortcuts);
    if (queue.length % PROGRESS_INTERVAL === 0) onProgress?.(1 - queue.length / stateCount);
  }
  return { forward: contractor.outgoing.toGraph(), backward: contractor.incoming.toGraph() };
}

class Contractor {
  readonly outgoing: AdjacencyLists;
  readonly incoming: AdjacencyLists;
  private readonly levels: Int32Array;
  readonly witnesses: WitnessSearch;

  constructor({ offsets, targets, costsMs }: Graph) {
    const stateCount = offsets.length - 1;
    this.outgoing = new AdjacencyLists(stateCount);
    this.incoming = new AdjacencyLists(stateCount);
    this.levels = new Int32Array(stateCount);
    this.witnesses = new WitnessSearch(this.outgoing, this.incoming);
    for (let state = 0; state < stateCount; state++) {
      for (let link = offsets[state]!; link < offsets[state + 1]!; link++) {
        if (targets[link] === state) continue;
        this.outgoing.upsertLink(state, targets[link]!, costsMs[link]!);
        this.incoming.upsertLink(targets[link]!, state, costsMs[link]!);
      }
    }
  }

  /** Low for a state whose removal keeps the graph sparse and the hierarchy shallow. */
  getPriority(state: number, shortcuts: Shortcut[]): number {
    let removedLinkCount = 1;
    let removedHopCount = 1;
    for (const lists of [this.incoming, this.outgoing]) {
      for (let link = lists.starts[state]!; link < lists.ends[state]!; link++) {
        removedLinkCount++;
        removedHopCount += lists.hopCounts[link]!;
      }
    }
    const addedHopCount = shortcuts.reduce((sum, { hopCount }) => sum + hopCount, 0);
    const growth = shortcuts.length / removedLinkCount + addedHopCount / removedHopCount;
    return this.levels[state]! + GROWTH_WEIGHT * growth;
  }

  /** The state keeps its own links, which all lead upwards and so become the hierarchy. */
  contractState(state: number, shortcuts: Shortcut[]): void {
    const { incoming, outgoing } = this;
    for (const source of incoming.getTargets(state)) this.detachNeighbor(outgoing, source, state);
    for (const target of outgoing.getTargets(state)) this.detachNeighbor(incoming, target, state);
    for (const { source, target, costMs, hopCount } of shortcuts) {
      outgoing.upsertLink(source, target, costMs, hopCount, state);
      incoming.upsertLink(target, source, costMs, hopCount, state);
    }
  }

  private detachNeighbor(lists: AdjacencyLists, neighbor: number, state: number): void {
    lists.removeLink(neighbor, state);
    this.levels[neighbor] = Math.max(this.levels[neighbor]!, this.levels[state]! + 1);
  }
}
