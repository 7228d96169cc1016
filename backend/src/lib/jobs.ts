import { Logger, type Job, type JobHelpers, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import { createChildContext, type Context, type DataContext } from './context';
import { startWorkerPool, type JobRunner } from './worker-pool';

export const JOB_POOL_SIZE = 3;
const JOB_CONCURRENCY = 12;
const MAX_JOB_ATTEMPTS = 10;
// Workers are notified of a new job, but find a delayed one only by polling.
const POLL_INTERVAL_MS = 500;

/**
 * Background work on one row. The payload is only the row's id, so the queue holds no personal
 * data. A job may run twice, even concurrently, so handlers are idempotent.
 */
export interface JobHandler {
  jobName: string;
  handleJob: (context: Context, id: string) => Promise<unknown>;
}

/** Enqueues one job for each id. Inside a transaction, the jobs commit with it. */
export async function enqueueJobs(
  { db }: DataContext,
  jobName: string,
  ids: string[],
  { delayMs = 0, isLowPriority = false } = {},
): Promise<void> {
  if (ids.length === 0) return;
  // The queue schedules by PostgreSQL's clock, so the delay is real time.
  await db.$executeRaw`
    SELECT graphile_worker.add_job(
      ${jobName},
      json_build_object('id', id),
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${MAX_JOB_ATTEMPTS},
      priority => ${isLowPriority ? 1 : 0},
      flags => ${[jobName]}::text[]
    )
    FROM unnest(${ids}::text[]) AS id`;
}

/** Counts the jobs that are due and that no worker has taken. */
export async function countDueJobs({ db }: DataContext): Promise<number> {
  const [{ count }] = await db.$queryRaw<[{ count: number }]>`
    SELECT count(*)::int FROM graphile_worker.jobs
    WHERE run_at <= now() AND locked_at IS NULL AND attempts < max_attempts`;
  return count;
}

/**
 * Unlocks all jobs of each worker pool that has held one for longer than `lockTimeoutMs`, and returns
 * the number of such pools. The queue's own timeout is fixed at 4 hours.
 */
export async function unlockTimedOutJobs(
  { db }: DataContext,
  lockTimeoutMs: number,
): Promise<number> {
  const pools = await db.$queryRaw<{ id: string }[]>`
    SELECT DISTINCT locked_by AS id FROM graphile_worker.jobs
    WHERE locked_at < now() - ${lockTimeoutMs} * interval '1 millisecond'`;
  if (pools.length === 0) return 0;
  await db.$executeRaw`SELECT graphile_worker.force_unlock_workers(${pools.map(({ id }) => id)}::text[])`;
  return pools.length;
}

export function startJobRunner(
  context: Context,
  pool: Pool,
  handlers: JobHandler[],
): Promise<JobRunner> {
  const { metrics } = context;
  const jobNames = handlers.map((handler) => handler.jobName);
  const activeJobs = new Set<Job>();

  // Jobs of one name leave as many workers idle as they hold, so a hanging vendor blocks no others.
  function isAtWorkerLimit(jobName: string): boolean {
    const heldCount = [...activeJobs].filter((job) => job.task_identifier === jobName).length;
    return heldCount >= JOB_CONCURRENCY - activeJobs.size;
  }

  async function runJob({ jobName, handleJob }: JobHandler, job: Job): Promise<void> {
    activeJobs.add(job);
    metrics.activeJobs.inc();
    try {
      const jobContext = createChildContext(context, { job: serializeJob(job) });
      await handleJob(jobContext, (job.payload as { id: string }).id);
      metrics.jobs.inc({ name: jobName, outcome: 'ok' });
    } catch (error) {
      metrics.jobs.inc({ name: jobName, outcome: 'failed' });
      // The queue stores and logs the message, and a vendor's may hold a phone number.
      throw new Error('The job handler failed', { cause: error });
    } finally {
      activeJobs.delete(job);
      metrics.activeJobs.dec();
    }
  }

  const taskList: TaskList = {};
  for (const handler of handlers) {
    // Workers that fetch at the same moment all pass `forbiddenFlags`, so the limit is checked again.
    taskList[handler.jobName] = (_payload, helpers) =>
      isAtWorkerLimit(handler.jobName) ? requeueJob(helpers) : runJob(handler, helpers.job);
  }
  return startWorkerPool(pool, taskList, {
    logger: createWorkerLogger(context),
    concurrency: JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    forbiddenFlags: () => jobNames.filter(isAtWorkerLimit),
  });
}

async function requeueJob({ job, addJob }: JobHelpers): Promise<void> {
  await addJob(job.task_identifier, job.payload, {
    runAt: job.run_at,
    priority: job.priority,
    maxAttempts: job.max_attempts - job.attempts + 1,
    flags: [job.task_identifier],
  });
}

function serializeJob({ id, task_identifier, attempts }: Job) {
  return { id, name: task_identifier, attempt: attempts };
}

function createWorkerLogger({ logger }: Context): Logger {
  return new Logger(() => (level: string, message: string, details) => {
    // The lines after the first repeat the error's stack.
    const [summary] = message.split('\n');
    const job = details?.job ? serializeJob(details.job as Job) : undefined;
    logger[level === 'error' ? 'error' : 'debug']({ job, err: details?.error }, summary);
  });
}
