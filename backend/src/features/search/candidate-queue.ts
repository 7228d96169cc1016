import FlatQueue from 'flatqueue';
import type { FlagQuery } from './ride-index/flag-table';
import type { Outline } from './ride-index/outline';
import type { OutlineList } from './ride-index/outline-list';

export interface ScoreBounds {
  /** At least the ride's exact score, or null if the ride certainly does not match. */
  getScoreBound: (outline: Outline) => number | null;
  /** A closer bound that costs more, so it is computed only for rides about to be taken. */
  tightenScoreBound?: (outline: Outline, scoreBound: number) => number;
}

interface Candidate {
  outline: Outline;
  scoreBound: number;
  isBoundTight: boolean;
}

/** The rides that may match a trip, highest score bound first. */
export class CandidateQueue {
  private readonly heap = new FlatQueue<Candidate>();
  private readonly takenRideIds = new Set<string>();

  constructor(
    private readonly footprintQuery: FlagQuery,
    private readonly bounds: ScoreBounds,
  ) {}

  get takenCount(): number {
    return this.takenRideIds.size;
  }

  addOutlines(outlines: OutlineList): void {
    for (const outline of outlines.findOutlines(this.footprintQuery)) {
      const scoreBound = this.bounds.getScoreBound(outline);
      if (scoreBound !== null) this.pushCandidate({ outline, scoreBound, isBoundTight: false });
    }
  }

  /** Removes up to `maxCount` rides whose bounds reach `minScore`. No ride is returned twice. */
  takeRideIds(maxCount: number, minScore: number): string[] {
    const takesEveryRide = minScore === -Infinity && this.heap.length <= maxCount;
    const tightenScoreBound = takesEveryRide ? undefined : this.bounds.tightenScoreBound;
    const rideIds: string[] = [];
    while (rideIds.length < maxCount) {
      const candidate = this.heap.peek();
      if (!candidate || candidate.scoreBound < minScore) break;
      this.heap.pop();

      const { outline } = candidate;
      if (tightenScoreBound && !candidate.isBoundTight) {
        const scoreBound = tightenScoreBound(outline, candidate.scoreBound);
        this.pushCandidate({ outline, scoreBound, isBoundTight: true });
        continue;
      }
      // An edited ride has an outline for each of its versions.
      const rideId = outline.readRideId();
      if (!this.takenRideIds.has(rideId)) rideIds.push(rideId);
      this.takenRideIds.add(rideId);
    }
    return rideIds;
  }

  private pushCandidate(candidate: Candidate): void {
    this.heap.push(candidate, -candidate.scoreBound);
  }
}
