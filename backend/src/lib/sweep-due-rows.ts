import { defineServerState, type Context } from './context';
import { runSweepBatch, type BatchOperation } from './sweep-batch';

/** Keeps `excludedIds` far below PostgreSQL's limit on the parameters of a statement. */
const MAX_EXCLUDED_ID_COUNT = 5000;

const getFailedIdsByTask = defineServerState(() => new Map<string, string[]>());

/** Returns one batch of due ids, none of which is in `excludedIds`. */
type DueIdQuery = (context: Context, excludedIds: string[]) => Promise<string[]>;

/**
 * Applies one batch of due rows, and returns how many finished. A row that failed is tried again
 * only when no other is due, since failing rows could otherwise fill every batch.
 */
export async function sweepDueRows(
  context: Context,
  taskName: string,
  findDueIds: DueIdQuery,
  operation: BatchOperation,
): Promise<number> {
  const failedIdsByTask = getFailedIdsByTask(context);
  let excludedIds = failedIdsByTask.get(taskName) ?? [];
  let dueIds = await findDueIds(context, excludedIds);
  if (dueIds.length === 0 && excludedIds.length > 0) {
    excludedIds = [];
    dueIds = await findDueIds(context, excludedIds);
  }

  const { finishedCount, failedIds } = await runSweepBatch(context, taskName, dueIds, operation);
  failedIdsByTask.set(taskName, [...excludedIds, ...failedIds].slice(-MAX_EXCLUDED_ID_COUNT));
  return finishedCount;
}
