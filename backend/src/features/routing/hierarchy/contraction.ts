import FlatQueue from 'flatqueue';
import { NO_INDEX, type Graph, type Hierarchy } from '../network/network-data';
import { AdjacencyLists } from './adjacency-lists';
import { Frontier } from './frontier';

/** A witness search that stops early only adds a needless shortcut. Routes stay exact. */
const MAX_WITNESS_SETTLED_COUNT = 120;
const GROWTH_WEIGHT = 4;
const PROGRESS_INTERVAL = 1000;

interface Shortcut {
  source: number;
  target: number;
  costMs: number;
  hopCount: number;
}

/**
 * Builds a contraction hierarchy: removes the states one by one, least important first, and adds
 * a shortcut wherever the removed state was on the only cheapest path between two neighbours.
 */
export function buildHierarchy(graph: Graph, onProgress?: (fraction: number) => void): Hierarchy {
  const stateCount = graph.offsets.length - 1;
  const contractor = new Contractor(graph);
  const queue = new FlatQueue<number>(stateCount);
  for (let state = 0; state < stateCount; state++) {
    queue.push(state, contractor.getPriority(state, contractor.findShortcuts(state)));
  }

  while (queue.length > 0) {
    const state = queue.pop()!;
    // Contracting a neighbour changes a state's priority, so it is checked again at its turn.
    const shortcuts = contractor.findShortcuts(state);
    const priority = contractor.getPriority(state, shortcuts);
    if (priority > (queue.peekValue() ?? Infinity)) {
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
  private readonly witnesses: Frontier;
  /** During a witness search, the cost to beat at each target, and -1 at other states. */
  private readonly targetCostsMs: Int32Array;

  constructor({ offsets, targets, costsMs }: Graph) {
    const stateCount = offsets.length - 1;
    this.outgoing = new AdjacencyLists(stateCount);
    this.incoming = new AdjacencyLists(stateCount);
    this.levels = new Int32Array(stateCount);
    this.witnesses = new Frontier(stateCount);
    this.targetCostsMs = new Int32Array(stateCount).fill(-1);
    for (let state = 0; state < stateCount; state++) {
      for (let link = offsets[state]!; link < offsets[state + 1]!; link++) {
        if (targets[link] === state) continue;
        this.outgoing.upsertLink(state, targets[link]!, costsMs[link]!);
        this.incoming.upsertLink(targets[link]!, state, costsMs[link]!);
      }
    }
  }

  /** The shortcuts that removing `state` would need. */
  findShortcuts(state: number): Shortcut[] {
    const { incoming, outgoing } = this;
    const shortcuts = [];
    for (let inLink = incoming.starts[state]!; inLink < incoming.ends[state]!; inLink++) {
      const source = incoming.targets[inLink]!;
      this.searchWitnesses(source, state, incoming.costsMs[inLink]!);
      for (let outLink = outgoing.starts[state]!; outLink < outgoing.ends[state]!; outLink++) {
        const target = outgoing.targets[outLink]!;
        const costMs = incoming.costsMs[inLink]! + outgoing.costsMs[outLink]!;
        this.targetCostsMs[target] = -1;
        if (this.witnesses.costsMs[target]! <= costMs) continue;
        const hopCount = incoming.hopCounts[inLink]! + outgoing.hopCounts[outLink]!;
        shortcuts.push({ source, target, costMs, hopCount });
      }
    }
    return shortcuts;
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

  /** Looks for paths from `source` to the targets of `bypassedState` that avoid that state. */
  private searchWitnesses(source: number, bypassedState: number, entryCostMs: number): void {
    const { witnesses, targetCostsMs } = this;
    const { starts, ends, targets, costsMs } = this.outgoing;
    witnesses.clear();
    witnesses.relax(source, 0);
    let maxCostMs = this.updateTargetCosts(bypassedState, entryCostMs);

    for (let settledCount = 0; settledCount < MAX_WITNESS_SETTLED_COUNT; settledCount++) {
      const state = witnesses.settleNext(maxCostMs);
      if (state === NO_INDEX) return;
      const stateCostMs = witnesses.costsMs[state]!;
      for (let link = starts[state]!; link < ends[state]!; link++) {
        const target = targets[link]!;
        const costMs = stateCostMs + costsMs[link]!;
        if (costMs > maxCostMs || target === bypassedState) continue;
        witnesses.relax(target, costMs);
        if (targetCostsMs[target] === maxCostMs) {
          maxCostMs = this.updateTargetCosts(bypassedState, entryCostMs);
        }
      }
    }
  }

  /** Returns the highest cost that a witness still has to beat, or -1 if none is missing. */
  private updateTargetCosts(bypassedState: number, entryCostMs: number): number {
    const { starts, ends, targets, costsMs } = this.outgoing;
    let maxCostMs = -1;
    for (let link = starts[bypassedState]!; link < ends[bypassedState]!; link++) {
      const costMs = entryCostMs + costsMs[link]!;
      this.targetCostsMs[targets[link]!] = costMs;
      if (this.witnesses.costsMs[targets[link]!]! > costMs) maxCostMs = Math.max(maxCostMs, costMs);
    }
    return maxCostMs;
  }
}
