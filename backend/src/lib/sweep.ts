import { randomUUID } from 'node:crypto';
import { createChildContext, type Context } from './context';

/** The most rows that a sweep task should process in one call. */
export const SWEEP_BATCH_SIZE = 200;

const SWEEP_INTERVAL_MS = 5000;

/**
 * Applies one kind of deadline that is due by the injected clock, or redoes unfinished work.
 * Returns the number of rows that it finished with. A row that is still due must not be counted.
 */
export type SweepTask = (context: Context) => Promise<number>;

/** Rows with a sweep of their own, because their work is slow or must not wait for other work. */
export interface SweepQueue {
  name: string;
  processPending: SweepTask;
  countPending: (context: Context) => Promise<number>;
}

/** Tasks that run in order, on one process at a time. */
interface Sweep {
  name: string;
  tasks: SweepTask[];
  scheduledRun?: Promise<void>;
}

export interface Sweeper {
  /** Waits for any sweep in progress on any process, then runs everything that is due. */
  runSweep(): Promise<void>;
  stop(): Promise<void>;
}

export function getSweepLockKey(sweepName: string): string {
  return `sweep:${sweepName}`;
}

export function startSweeper(
  context: Context,
  deadlineTasks: SweepTask[],
  queues: SweepQueue[],
): Sweeper {
  const { locks, logger, metrics } = context;
  const sweeps: Sweep[] = [
    { name: 'deadlines', tasks: deadlineTasks },
    ...queues.map(({ name, processPending }) => ({ name, tasks: [processPending] })),
  ];
  let isStopping = false;

  async function runTask(sweepContext: Context, task: SweepTask): Promise<number> {
    try {
      return await task(sweepContext);
    } catch (error) {
      sweepContext.logger.error({ err: error, task: task.name }, 'Sweep task failed');
      metrics.sweepFailures.inc({ task: task.name });
      return 0;
    }
  }

  /** One task can create work for another, so passes repeat. Returns whether there was any work. */
  async function runUntilIdle({ name, tasks }: Sweep): Promise<boolean> {
    const sweepContext = createChildContext(context, { sweep: { id: randomUUID(), name } });
    const stopTimer = metrics.sweepDuration.startTimer({ sweep: name });
    let hasWorked = false;
    let processedCount;
    do {
      processedCount = 0;
      for (const task of tasks) processedCount += await runTask(sweepContext, task);
      hasWorked ||= processedCount > 0;
    } while (processedCount > 0 && !isStopping);
    stopTimer();
    metrics.sweepCompletionTime.setToCurrentTime({ sweep: name });
    return hasWorked;
  }

  async function runScheduledSweep(sweep: Sweep): Promise<void> {
    try {
      await locks.runIfUnlocked(getSweepLockKey(sweep.name), () => runUntilIdle(sweep));
    } catch (error) {
      logger.error({ err: error, sweep: { name: sweep.name } }, 'Sweep lock failed');
    } finally {
      sweep.scheduledRun = undefined;
    }
  }

  const timer = setInterval(() => {
    for (const sweep of sweeps) sweep.scheduledRun ??= runScheduledSweep(sweep);
  }, SWEEP_INTERVAL_MS);

  return {
    // One sweep can create work for another, as a timeout does for refunds, so rounds repeat.
    async runSweep() {
      let hasWorked;
      do {
        hasWorked = false;
        for (const sweep of sweeps) {
          const lockKey = getSweepLockKey(sweep.name);
          if (await locks.runExclusive(lockKey, () => runUntilIdle(sweep))) hasWorked = true;
        }
      } while (hasWorked && !isStopping);
    },
    async stop() {
      isStopping = true;
      clearInterval(timer);
      for (const sweep of sweeps) await sweep.scheduledRun;
    },
  };
}
