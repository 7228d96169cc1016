import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { startTestBackend } from '@ekraah/test/backend';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { enqueueJobs, startJobRunner, unlockTimedOutJobs } from './jobs';

const { context } = await startTestBackend({ logLevel: 'silent' });

async function startRunner(handlers) {
  const runner = await startJobRunner(context, context.pool, handlers);
  onTestFinished(() => runner.stop());
}

it('runs other jobs while more jobs of one name hang than there are workers', async () => {
  const vendor = new AbortController();
  const vendorResponse = once(vendor.signal, 'abort');
  const handleOtherJob = vi.fn();
  await enqueueJobs(
    context,
    'hanging',
    Array.from({ length: 40 }, () => randomUUID()),
  );
  await startRunner([
    { jobName: 'hanging', handleJob: () => vendorResponse },
    { jobName: 'other', handleJob: handleOtherJob },
  ]);
  onTestFinished(() => vendor.abort());

  await enqueueJobs(context, 'other', [randomUUID()]);

  await expect.poll(() => handleOtherJob.mock.calls).toHaveLength(1);
});

it('runs each job of a burst exactly once', async () => {
  const ids = Array.from({ length: 40 }, () => randomUUID()).sort();
  const handledIds = [];
  async function handleJob({ pool }, id) {
    await pool.query('SELECT 1');
    handledIds.push(id);
  }
  await enqueueJobs(context, 'burst', ids);

  await startRunner([{ jobName: 'burst', handleJob }]);

  await expect.poll(() => handledIds.toSorted()).toEqual(ids);
});

it("keeps a handler's error message out of the queue", async () => {
  const handleJob = () => Promise.reject(new Error('+919876543210 is unreachable'));
  await startRunner([{ jobName: 'failing', handleJob }]);

  await enqueueJobs(context, 'failing', [randomUUID()]);

  await expect
    .poll(
      () => context.db.$queryRaw`
        SELECT last_error FROM graphile_worker.jobs WHERE task_identifier = 'failing'`,
    )
    .toEqual([{ last_error: 'The job handler failed' }]);
});

describe('a job whose worker never records an outcome', () => {
  async function startUnfinishedJob() {
    const jobName = randomUUID();
    const worker = new AbortController();
    const handleJob = vi.fn().mockReturnValueOnce(once(worker.signal, 'abort'));
    await startRunner([{ jobName, handleJob }]);
    onTestFinished(() => worker.abort());
    await enqueueJobs(context, jobName, [randomUUID()]);
    await expect.poll(() => handleJob.mock.calls).toHaveLength(1);
    return handleJob;
  }

  it('stays locked until the lock timeout', async () => {
    await startUnfinishedJob();

    expect(await unlockTimedOutJobs(context, 60_000)).toBe(0);
  });

  it('runs again after the lock timeout', async () => {
    const handleJob = await startUnfinishedJob();

    await unlockTimedOutJobs(context, 0);

    await expect.poll(() => handleJob.mock.calls).toHaveLength(2);
  });
});
