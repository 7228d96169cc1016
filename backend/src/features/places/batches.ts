import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const DEFAULT_BATCH_SIZE = 2000;

/** Like `forEach`, but lets requests run between batches, since a large import takes seconds. */
export async function forEachInBatches<Item>(
  items: ArrayLike<Item>,
  visitItem: (item: Item, index: number) => void,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    await yieldToEventLoop();
    const end = Math.min(items.length, start + batchSize);
    for (let index = start; index < end; index++) visitItem(items[index]!, index);
  }
}
