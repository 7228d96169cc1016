import { NO_INDEX } from '../network/network-data';
import type { AdjacencyLists } from './adjacency-lists';
import { Frontier, UNREACHED_COST_MS } from './frontier';

/** A search that stops early only adds a needless shortcut. Routes stay exact. */
const MAX_SETTLED_COUNT = 1000;

export interface Shortcut {
  source: number;
  target: number;
  costMs: number;
  hopCount: number;
}

interface Exit {
  target: number;
  costMs: number;
  hopCount: number;
  /** The cheapest other link into `target`, with which any witness must end. */
  minLastLinkMs: number;
}

/** A witness is a path between two neighbours of a state that avoids it and costs no more. */
export class WitnessSearch {
  private readonly frontier: Frontier;

  constructor(
    private readonly outgoing: AdjacencyLists,
    private readonly incoming: AdjacencyLists,
  ) {
    this.frontier = new Frontier(outgoing.starts.length);
  }

  /** The paths through `state` that have no witness. */
  findShortcuts(state: number): Shortcut[] {
    const { starts, ends, targets, costsMs, hopCounts } = this.incoming;
    const exits = this.listExits(state);
    const maxExitMs = exits.reduce((max, { costMs }) => Math.max(max, costMs), 0);
    const shortcuts = [];
    for (let link = starts[state]!; link < ends[state]!; link++) {
      const source = targets[link]!;
      this.frontier.clear();
      this.frontier.relax(source, 0);
      for (const exit of exits) {
        const costMs = costsMs[link]! + exit.costMs;
        if (this.hasWitness(state, exit, costMs, costsMs[link]! + maxExitMs)) continue;
        const hopCount = hopCounts[link]! + exit.hopCount;
        shortcuts.push({ source, target: exit.target, costMs, hopCount });
      }
    }
    return shortcuts;
  }

  private listExits(state: number): Exit[] {
    const { outgoing, incoming } = this;
    const exits = [];
    for (let link = outgoing.starts[state]!; link < outgoing.ends[state]!; link++) {
      const target = outgoing.targets[link]!;
      let minLastLinkMs = UNREACHED_COST_MS;
      for (let other = incoming.starts[target]!; other < incoming.ends[target]!; other++) {
        if (incoming.targets[other] === state) continue;
        minLastLinkMs = Math.min(minLastLinkMs, incoming.costsMs[other]!);
      }
      exits.push({
        target,
        costMs: outgoing.costsMs[link]!,
        hopCount: outgoing.hopCounts[link]!,
        minLastLinkMs,
      });
    }
    return exits;
  }

  /**
   * Continues the current search for only as long as it could still find this witness.
   * @param searchLimitMs The highest `maxCostMs` among the exits that share the search.
   */
  private hasWitness(
    bypassedState: number,
    exit: Exit,
    maxCostMs: number,
    searchLimitMs: number,
  ): boolean {
    const { frontier } = this;
    const { starts, ends, targets, costsMs } = this.outgoing;
    for (let settledCount = 0; frontier.costsMs[exit.target]! > maxCostMs; settledCount++) {
      if (settledCount === MAX_SETTLED_COUNT) return false;
      const state = frontier.settleNext(maxCostMs - exit.minLastLinkMs);
      if (state === NO_INDEX) return false;
      const stateCostMs = frontier.costsMs[state]!;
      for (let link = starts[state]!; link < ends[state]!; link++) {
        const costMs = stateCostMs + costsMs[link]!;
        if (costMs > searchLimitMs || targets[link] === bypassedState) continue;
        frontier.relax(targets[link]!, costMs);
      }
    }
    return true;
  }
}
