import { NO_INDEX, type ShortcutGraph } from '../network/network-data';

const MIN_CAPACITY = 2;
const POOL_GROWTH_FACTOR = 1.5;

/**
 * A graph whose links can be added and removed. The links of state `s` are `starts[s]` up to
 * `ends[s]` of one shared pool, and a list that outgrows its range moves to the end of the pool.
 */
export class AdjacencyLists {
  readonly starts: Int32Array;
  readonly ends: Int32Array;
  targets: Int32Array;
  costsMs: Int32Array;
  /** The number of original links that each link stands for. */
  hopCounts: Int32Array;
  private middles: Int32Array;
  private readonly limits: Int32Array;
  private poolLength = 0;

  constructor(stateCount: number) {
    this.starts = new Int32Array(stateCount);
    this.ends = new Int32Array(stateCount);
    this.limits = new Int32Array(stateCount);
    this.targets = new Int32Array(stateCount * MIN_CAPACITY);
    this.costsMs = new Int32Array(this.targets.length);
    this.hopCounts = new Int32Array(this.targets.length);
    this.middles = new Int32Array(this.targets.length);
  }

  /** Adds a link, or replaces a dearer one between the same states. */
  upsertLink(state: number, target: number, costMs: number, hopCount = 1, middle = NO_INDEX): void {
    let link = this.findLink(state, target);
    if (link === NO_INDEX) {
      if (this.ends[state] === this.limits[state]) this.growList(state);
      link = this.ends[state]!++;
    } else if (this.costsMs[link]! <= costMs) {
      return;
    }
    this.targets[link] = target;
    this.costsMs[link] = costMs;
    this.hopCounts[link] = hopCount;
    this.middles[link] = middle;
  }

  removeLink(state: number, target: number): void {
    const link = this.findLink(state, target);
    this.copyLink(--this.ends[state]!, link);
  }

  getTargets(state: number): Int32Array {
    return this.targets.subarray(this.starts[state], this.ends[state]);
  }

  toGraph(): ShortcutGraph {
    const offsets = new Int32Array(this.starts.length + 1);
    this.starts.forEach((start, state) => {
      offsets[state + 1] = offsets[state]! + this.ends[state]! - start;
    });
    const compactValues = (values: Int32Array) => {
      const compacted = new Int32Array(offsets.at(-1)!);
      let length = 0;
      this.starts.forEach((start, state) => {
        for (let link = start; link < this.ends[state]!; link++)
          compacted[length++] = values[link]!;
      });
      return compacted;
    };
    return {
      offsets,
      targets: compactValues(this.targets),
      costsMs: compactValues(this.costsMs),
      middles: compactValues(this.middles),
    };
  }

  private findLink(state: number, target: number): number {
    for (let link = this.starts[state]!; link < this.ends[state]!; link++) {
      if (this.targets[link] === target) return link;
    }
    return NO_INDEX;
  }

  private copyLink(from: number, to: number): void {
    this.targets[to] = this.targets[from]!;
    this.costsMs[to] = this.costsMs[from]!;
    this.hopCounts[to] = this.hopCounts[from]!;
    this.middles[to] = this.middles[from]!;
  }

  private growList(state: number): void {
    const oldStart = this.starts[state]!;
    const linkCount = this.ends[state]! - oldStart;
    const start = this.poolLength;
    this.poolLength += Math.max(MIN_CAPACITY, linkCount * 2);
    if (this.poolLength > this.targets.length) this.growPool();

    for (let index = 0; index < linkCount; index++) this.copyLink(oldStart + index, start + index);
    this.starts[state] = start;
    this.ends[state] = start + linkCount;
    this.limits[state] = this.poolLength;
  }

  private growPool(): void {
    const capacity = Math.ceil(this.poolLength * POOL_GROWTH_FACTOR);
    for (const name of ['targets', 'costsMs', 'hopCounts', 'middles'] as const) {
      const values = new Int32Array(capacity);
      values.set(this[name]);
      this[name] = values;
    }
  }
}
