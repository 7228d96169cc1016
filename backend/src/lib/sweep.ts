import type { Context } from './context';

/** The most rows that a sweep task should process in one call. */
export const SWEEP_BATCH_SIZE = 200;

const SWEEP_INTERVAL_MS = 5000;
const SWEEP_LOCK_KEY = 'sweep';

/**
 * Applies one kind of deadline that is due by the injected clock, or redoes unfinished work.
 * Returns the number of rows that it finished with. A row that is still due must not be counted.
 */
export type SweepTask = (context: Context) => Promise<number>;

export interface Sweeper {
  /** Waits for any sweep in progress on any process, then runs everything that is due. */
  runSweep(): Promise<void>;
  stop(): Promise<void>;
}

export function startSweeper(context: Context, tasks: SweepTask[]): Sweeper {
  let isStopping = false;
  let scheduledSweep: Promise<void> | undefined;

  async function runTask(task: SweepTask): Promise<number> {
    try {
      return await task(context);
    } catch (error) {
      context.logger.error({ err: error, task: task.name }, 'Sweep task failed');
      return 0;
    }
  }

  // One task can create work for another, as a timeout does for refunds, so passes repeat.
  async function runUntilIdle(): Promise<void> {
    let processedCount;
    do {
      processedCount = 0;
      for (const task of tasks) processedCount += await runTask(task);
    } while (processedCount > 0 && !isStopping);
  }

  async function runScheduledSweep(): Promise<void> {
    try {
      await context.locks.runIfUnlocked(SWEEP_LOCK_KEY, runUntilIdle);
    } catch (error) {
      context.logger.error({ err: error }, 'Sweep lock failed');
    } finally {
      scheduledSweep = undefined;
    }
  }

  const timer = setInterval(() => {
    scheduledSweep ??= runScheduledSweep();
  }, SWEEP_INTERVAL_MS);

  return {
    runSweep: () => context.locks.runExclusive(SWEEP_LOCK_KEY, runUntilIdle),
    async stop() {
      isStopping = true;
      clearInterval(timer);
      await scheduledSweep;
    },
  };
}
