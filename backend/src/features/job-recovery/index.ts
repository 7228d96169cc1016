import { SECOND_MS } from '@ekraah/core/time';
import type { Context } from '../../lib/context';
import type { Feature } from '../../lib/feature';
import { unlockTimedOutJobs } from '../../lib/jobs';

// Longer than the timeouts of a vendor call and a transaction together. A slower job runs twice.
const JOB_LOCK_TIMEOUT_MS = 45 * SECOND_MS;

/** A job stays locked if its process died, or lost the connection while fetching or finishing it. */
async function unlockAbandonedJobs(context: Context): Promise<number> {
  const workerPoolCount = await unlockTimedOutJobs(context, JOB_LOCK_TIMEOUT_MS);
  if (workerPoolCount > 0) context.logger.warn({ workerPoolCount }, 'Abandoned jobs were unlocked');
  return workerPoolCount;
}

export const jobRecoveryFeature: Feature = { sweepTasks: [unlockAbandonedJobs] };
