import { once } from 'node:events';
import { createTestDatabase } from '@ekraah/test/backend';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { AdvisoryLocks } from './advisory-locks';
import { createPool } from './database';
import { createLogger } from './logger';
import { createMetrics } from './metrics';
import { startSweeper } from './sweep';

const pool = createPool(await createTestDatabase(), { max: 1, idleTimeoutMillis: 0 }, vi.fn());
afterAll(() => pool.end());

function startTestSweeper(deadlineTasks, queues) {
  const context = {
    locks: new AdvisoryLocks(pool),
    logger: createLogger('silent'),
    metrics: createMetrics(),
  };
  const sweeper = startSweeper(context, deadlineTasks, queues);
  onTestFinished(() => sweeper.stop());
  return sweeper;
}

it('keeps sweeping deadlines and other queues while one queue hangs', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const gateway = new AbortController();
  const gatewayResponse = once(gateway.signal, 'abort').then(() => 0);
  const applyDeadlines = vi.fn().mockResolvedValue(0);
  const sendSms = vi.fn().mockResolvedValue(0);
  startTestSweeper(
    [applyDeadlines],
    [
      { name: 'payments', processPending: () => gatewayResponse },
      { name: 'sms', processPending: sendSms },
    ],
  );
  onTestFinished(() => gateway.abort());

  await expect
    .poll(() => {
      vi.advanceTimersToNextTimer();
      return Math.min(applyDeadlines.mock.calls.length, sendSms.mock.calls.length);
    })
    .toBeGreaterThan(2);
});

it('runs the tasks that follow one that throws', async () => {
  const nextTask = vi.fn().mockResolvedValue(0);
  const sweeper = startTestSweeper([vi.fn().mockRejectedValue(new Error('Failed')), nextTask], []);

  await sweeper.runSweep();

  expect(nextTask).toHaveBeenCalled();
});

it('applies a deadline that a queue made due before runSweep resolves', async () => {
  const dueRows = [];
  const pendingRows = ['row'];
  const applyDeadlines = async () => dueRows.splice(0).length;
  const processPending = async () => (pendingRows.length > 0 ? dueRows.push(pendingRows.pop()) : 0);
  const sweeper = startTestSweeper([applyDeadlines], [{ name: 'payouts', processPending }]);

  await sweeper.runSweep();

  expect([...pendingRows, ...dueRows]).toEqual([]);
});
