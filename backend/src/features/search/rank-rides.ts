import {
  compareMatches,
  SCORE_EPSILON,
  type JoiningRider,
  type RankedMatch,
  type Trip,
} from '@ekraah/core/matching';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { CandidateQueue, type ScoreBound } from './candidate-queue';
import { loadCandidateRides, type CandidateRide } from './candidate-rides';
import type { Outline } from './ride-index/outline';
import { mayAcceptRider } from './ride-index/outline-bounds';
import { getRideIndex } from './ride-index/ride-index';

// Bounds overestimate and some rides are full, so a batch takes extra rides to save a round trip.
const FIRST_BATCH_FACTOR = 2;
const MIN_BATCH_SIZE = 8;
const MAX_BATCH_SIZE = 256;

/** Which rides to consider, and how to order them. */
export interface Ranking<Result extends RankedMatch> {
  trip: Trip;
  /** Only rides that come this near both ends of `trip` are considered. */
  radiusKm: number;
  count: number;
  /** Stops once this many rides are evaluated, for a ranking that need not be exhaustive. */
  maxEvaluationCount?: number;
  /** Null if the ride certainly is no result. */
  getScoreBound: (outline: Outline) => ScoreBound | null;
  evaluateRide: (ride: CandidateRide, rider: JoiningRider, now: Date) => Result | null;
}

/**
 * The best `ranking.count` results, in order. The index gives each ride an upper bound on its
 * score. Rides are read from the database in that order, until no bound can reach the results.
 */
export async function rankRides<Result extends RankedMatch>(
  context: Context,
  user: Row.User,
  ranking: Ranking<Result>,
): Promise<Result[]> {
  const { trip, radiusKm, count, maxEvaluationCount = Infinity } = ranking;
  const now = context.clock.now();
  const window = {
    startMs: Math.max(now.getTime(), trip.at.getTime() - trip.toleranceMs),
    endMs: trip.at.getTime() + trip.toleranceMs,
  };
  if (window.endMs < window.startMs) return [];

  const rideIndex = getRideIndex(context);
  const { buckets, snapshot } = await rideIndex.readWindow(window);
  const queue = new CandidateQueue({ from: trip.from, to: trip.to, radiusKm, window }, (outline) =>
    mayAcceptRider(outline, user, trip) ? ranking.getScoreBound(outline) : null,
  );
  for (const bucket of buckets) queue.addOutlines(bucket);

  let results: Result[] = [];
  let rideIds = queue.takeRideIds(clampBatchSize(count * FIRST_BATCH_FACTOR), -Infinity);
  // The first round trip also returns the rides that the index has yet to see.
  let changedSince: string | null = snapshot;
  do {
    const batch = await loadCandidateRides(context, { user, now, rideIds, changedSince });
    if (changedSince !== null) {
      const changedOutlines = rideIndex.applyChanges(changedSince, batch.changes);
      if (!changedOutlines) return rankRides(context, user, ranking);
      queue.addOutlines(changedOutlines);
      changedSince = null;
    }

    const evaluated = batch.rides.flatMap(
      (ride) => ranking.evaluateRide(ride, batch.rider, now) ?? [],
    );
    results = [...results, ...evaluated].sort(compareMatches).slice(0, count);
    const minScore = (results[count - 1]?.score ?? -Infinity) - SCORE_EPSILON;
    rideIds = queue.takeRideIds(clampBatchSize(queue.takenCount), minScore);
  } while (rideIds.length > 0 && queue.takenCount <= maxEvaluationCount);
  return results;
}

function clampBatchSize(rideCount: number): number {
  return Math.min(Math.max(Math.ceil(rideCount), MIN_BATCH_SIZE), MAX_BATCH_SIZE);
}
