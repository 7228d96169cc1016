import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context, DataContext } from './context';

export const JOB_POOL_SIZE = 3;
const JOB_CONCURRENCY = 8;
const MAX_JOB_ATTEMPTS = 10;
// Workers are notified of a new job, but find a delayed one only by polling.
const POLL_INTERVAL_MS = 500;

/**
 * Background work on one row. The payload is only the row's id, so the queue holds no personal
 * data. A job may run twice or be lost with its process, so handlers are idempotent, and work that
 * must happen also has a sweep task.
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
      priority => ${isLowPriority ? 1 : 0}
    )
    FROM unnest(${ids}::text[]) AS id`;
}

export function startJobRunner(
  context: Context,
  pool: Pool,
  handlers: JobHandler[],
): Promise<Runner> {
  const taskList: TaskList = {};
  for (const { jobName, handleJob } of handlers) {
    taskList[jobName] = async (payload) => {
      await handleJob(context, (payload as { id: string }).id);
    };
  }
  const logger = new Logger(() => (level: string, message: string) => {
    context.logger[level === 'error' ? 'error' : 'debug'](message);
  });
  return run({
    pgPool: pool,
    taskList,
    logger,
    concurrency: JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    parsedCronItems: [],
  });
}
