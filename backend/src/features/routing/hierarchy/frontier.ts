import FlatQueue from 'flatqueue';
import { NO_INDEX } from '../network/network-data';

export const UNREACHED_COST_MS = 2 ** 30 - 1;

/** The working memory of Dijkstra's algorithm. Clearing it costs only what the last search used. */
export class Frontier {
  readonly costsMs: Int32Array;
  readonly parents: Int32Array;
  private readonly queue = new FlatQueue<number>();
  private readonly reachedStates: Int32Array;
  private reachedCount = 0;

  constructor(stateCount: number) {
    this.costsMs = new Int32Array(stateCount).fill(UNREACHED_COST_MS);
    this.parents = new Int32Array(stateCount);
    this.reachedStates = new Int32Array(stateCount);
  }

  clear(): void {
    while (this.reachedCount > 0) {
      this.costsMs[this.reachedStates[--this.reachedCount]!] = UNREACHED_COST_MS;
    }
    this.queue.clear();
  }

  relax(state: number, costMs: number, parent = NO_INDEX): void {
    const knownCostMs = this.costsMs[state]!;
    if (costMs >= knownCostMs) return;
    if (knownCostMs === UNREACHED_COST_MS) this.reachedStates[this.reachedCount++] = state;
    this.costsMs[state] = costMs;
    this.parents[state] = parent;
    this.queue.push(state, costMs);
  }

  /** Returns the cheapest unsettled state, or `NO_INDEX` if none costs `maxCostMs` or less. */
  settleNext(maxCostMs: number): number {
    while (this.queue.length > 0) {
      const costMs = this.queue.peekValue()!;
      if (costMs > maxCostMs) break;
      const state = this.queue.pop()!;
      // A state is queued again whenever its cost falls, which makes its older entries stale.
      if (costMs === this.costsMs[state]) return state;
    }
    return NO_INDEX;
  }
}
