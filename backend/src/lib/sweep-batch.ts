import { runTransaction, type Context, type Transaction } from './context';

/** How long a batch waits for one lock while it holds those of its other rows. */
const LOCK_TIMEOUT = '100ms';

/** It can be given an id twice, so it must check under its locks that each row is still due. */
export type BatchOperation = (transaction: Transaction, ids: string[]) => Promise<unknown>;

/**
 * Applies `operation` to all of `dueIds` in one transaction. A row that fails, or whose lock another
 * transaction holds, is tried again alone after the others have committed. If it fails then too, it
 * is reported as a failure of the task `taskName`.
 */
export async function runSweepBatch(
  context: Context,
  taskName: string,
  dueIds: string[],
  operation: BatchOperation,
): Promise<{ finishedCount: number; failedIds: string[] }> {
  const ids = [...new Set(dueIds)];
  const failedIds = [];
  for (const id of await applyOrBisect(context, ids, operation)) {
    try {
      await runTransaction(context, (transaction) => operation(transaction, [id]));
    } catch (error) {
      context.logger.error({ err: error, task: taskName, id }, 'Sweep task failed for a row');
      context.metrics.sweepFailures.inc({ task: taskName });
      failedIds.push(id);
    }
  }
  return { finishedCount: ids.length - failedIds.length, failedIds };
}

/** Halves a batch until each part commits or is a single row. Returns the ids that did not commit. */
async function applyOrBisect(
  context: Context,
  ids: string[],
  operation: BatchOperation,
): Promise<string[]> {
  if (ids.length === 0) return [];
  try {
    await runTransaction(context, async (transaction) => {
      await transaction.db.$executeRaw`SELECT set_config('lock_timeout', ${LOCK_TIMEOUT}, true)`;
      await operation(transaction, ids);
    });
    return [];
  } catch (error) {
    context.logger.warn({ err: error, rowCount: ids.length }, 'Sweep batch was rolled back');
  }

  // This throws if the database is down, in which case every part would fail in turn.
  await context.db.$executeRaw`SELECT 1`;
  if (ids.length === 1) return ids;
  const middleIndex = Math.ceil(ids.length / 2);
  return [
    ...(await applyOrBisect(context, ids.slice(0, middleIndex), operation)),
    ...(await applyOrBisect(context, ids.slice(middleIndex), operation)),
  ];
}
