import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createTestDatabase } from '@ekraah/test/backend';
import { Logger } from 'graphile-worker';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { createPool } from './database';
import { startWorkerPool } from './worker-pool';

const pool = createPool(await createTestDatabase(), { max: 2 }, vi.fn());
afterAll(() => pool.end());

it('leaves no rejection unhandled when a LISTEN fails after the workers have stopped', async () => {
  const onUnhandledRejection = vi.fn();
  process.on('unhandledRejection', onUnhandledRejection);
  onTestFinished(() => void process.off('unhandledRejection', onUnhandledRejection));
  let rejectListen;
  // The listener's first query is LISTEN, and the rest are UNLISTEN.
  const listener = await pool.connect();
  vi.spyOn(listener, 'query')
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectListen = reject)))
    .mockResolvedValue({});
  vi.spyOn(pool, 'connect').mockImplementationOnce((callback) =>
    callback(undefined, listener, listener.release),
  );
  const runner = await startWorkerPool(
    pool,
    { task: vi.fn() },
    { logger: new Logger(() => vi.fn()) },
  );

  await runner.stop();
  rejectListen(new Error('Connection terminated'));
  await waitForNextTurn();

  expect(onUnhandledRejection).not.toHaveBeenCalled();
});
