import FlatQueue from 'flatqueue';
import type { FlagQuery } from './ride-index/flag-table';
import type { FootprintScale } from './ride-index/footprint-flags';
import { createFootprintQuery, type RideFilter } from './ride-index/footprint-query';
import type { Outline } from './ride-index/outline';
import type { OutlineList } from './ride-index/outline-list';

export interface ScoreBound {
  /** At least the ride's exact score. */
  maxScore: number;
  /** A closer bound that costs more, so it is computed only for rides about to be taken. */
  getTighterMaxScore?: () => number;
}

interface Candidate {
  outline: Outline;
  bound: ScoreBound;
}

/** The rides that may match a trip, highest score bound first. */
export class CandidateQueue {
  private readonly heap = new FlatQueue<Candidate>();
  private readonly takenRideIds = new Set<string>();
  private readonly queriesByScale = new Map<FootprintScale, FlagQuery>();

  constructor(
    private readonly filter: RideFilter,
    private readonly getScoreBound: (outline: Outline) => ScoreBound | null,
  ) {}

  get takenCount(): number {
    return this.takenRideIds.size;
  }

  addOutlines(outlines: OutlineList): void {
    for (const outline of outlines.findOutlines(this.getFootprintQuery(outlines.scale))) {
      const bound = this.getScoreBound(outline);
      if (bound) this.pushCandidate({ outline, bound });
    }
  }

  /** Removes up to `maxCount` rides whose bounds reach `minScore`. No ride is returned twice. */
  takeRideIds(maxCount: number, minScore: number): string[] {
    const takesEveryRide = minScore === -Infinity && this.heap.length <= maxCount;
    const rideIds: string[] = [];
    while (rideIds.length < maxCount) {
      const candidate = this.heap.peek();
      if (!candidate || candidate.bound.maxScore < minScore) break;
      this.heap.pop();

      const { outline, bound } = candidate;
      if (bound.getTighterMaxScore && !takesEveryRide) {
        const maxScore = Math.min(bound.maxScore, bound.getTighterMaxScore());
        this.pushCandidate({ outline, bound: { maxScore } });
        continue;
      }
      // An edited ride has an outline for each of its versions.
      const rideId = outline.readRideId();
      if (!this.takenRideIds.has(rideId)) rideIds.push(rideId);
      this.takenRideIds.add(rideId);
    }
    return rideIds;
  }

  private getFootprintQuery(scale: FootprintScale): FlagQuery {
    const query = this.queriesByScale.get(scale) ?? createFootprintQuery(this.filter, scale);
    this.queriesByScale.set(scale, query);
    return query;
  }

  private pushCandidate(candidate: Candidate): void {
    this.heap.push(candidate, -candidate.bound.maxScore);
  }
}
