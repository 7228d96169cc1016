import { NO_INDEX, type Graph, type Hierarchy, type ShortcutGraph } from '../network/network-data';
import { Frontier, UNREACHED_COST_MS } from './frontier';

/** A state at which a path may start or end, with the cost of doing so. */
export interface Terminal {
  state: number;
  costMs: number;
}

interface StatePath {
  states: number[];
  costMs: number;
}

/** Finds cheapest paths by searching upwards through a hierarchy from both ends. */
export class HierarchySearch {
  private readonly fromSources: Frontier;
  private readonly fromTargets: Frontier;
  private bestCostMs = UNREACHED_COST_MS;
  private meetingState = NO_INDEX;

  constructor(private readonly hierarchy: Hierarchy) {
    const stateCount = hierarchy.forward.offsets.length - 1;
    this.fromSources = new Frontier(stateCount);
    this.fromTargets = new Frontier(stateCount);
  }

  findPath(sources: Terminal[], targets: Terminal[]): StatePath | null {
    const { fromSources, fromTargets } = this;
    const { forward, backward } = this.hierarchy;
    fromSources.clear();
    fromTargets.clear();
    for (const { state, costMs } of sources) fromSources.relax(state, costMs);
    for (const { state, costMs } of targets) fromTargets.relax(state, costMs);
    this.bestCostMs = UNREACHED_COST_MS;
    this.meetingState = NO_INDEX;

    let isSearching = true;
    while (isSearching) {
      const hasForwardWork = this.advanceSearch(fromSources, fromTargets, forward, backward);
      const hasBackwardWork = this.advanceSearch(fromTargets, fromSources, backward, forward);
      isSearching = hasForwardWork || hasBackwardWork;
    }
    if (this.meetingState === NO_INDEX) return null;
    return { states: this.unpackPath(), costMs: this.bestCostMs };
  }

  /** Settles one state of `frontier`. Returns false when it can no longer improve the best path. */
  private advanceSearch(frontier: Frontier, opposite: Frontier, upward: Graph, downward: Graph) {
    const state = frontier.settleNext(this.bestCostMs);
    if (state === NO_INDEX) return false;
    const costMs = frontier.costsMs[state]!;
    if (costMs + opposite.costsMs[state]! < this.bestCostMs) {
      this.bestCostMs = costMs + opposite.costsMs[state]!;
      this.meetingState = state;
    }

    // Stall on demand: a state that is cheaper to reach from above is on no cheapest path.
    for (let link = downward.offsets[state]!; link < downward.offsets[state + 1]!; link++) {
      if (frontier.costsMs[downward.targets[link]!]! + downward.costsMs[link]! < costMs)
        return true;
    }
    for (let link = upward.offsets[state]!; link < upward.offsets[state + 1]!; link++) {
      frontier.relax(upward.targets[link]!, costMs + upward.costsMs[link]!, state);
    }
    return true;
  }

  /** Replaces every shortcut of the best path with the states that it bypasses. */
  private unpackPath(): number[] {
    const { forward, backward } = this.hierarchy;
    const pendingStates = [
      ...getAncestors(this.fromTargets, this.meetingState).reverse(),
      this.meetingState,
      ...getAncestors(this.fromSources, this.meetingState),
    ];
    const states = [pendingStates.pop()!];
    while (pendingStates.length > 0) {
      const source = states[states.length - 1]!;
      const target = pendingStates[pendingStates.length - 1]!;
      const middle = findMiddle(forward, source, target) ?? findMiddle(backward, target, source)!;
      if (middle === NO_INDEX) states.push(pendingStates.pop()!);
      else pendingStates.push(middle);
    }
    return states;
  }
}

function getAncestors({ parents }: Frontier, state: number): number[] {
  const ancestors = [];
  for (let parent = parents[state]!; parent !== NO_INDEX; parent = parents[parent]!) {
    ancestors.push(parent);
  }
  return ancestors;
}

function findMiddle(graph: ShortcutGraph, state: number, target: number): number | undefined {
  for (let link = graph.offsets[state]!; link < graph.offsets[state + 1]!; link++) {
    if (graph.targets[link] === target) return graph.middles[link];
  }
  return undefined;
}
