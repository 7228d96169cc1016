import { EventEmitter } from 'node:events';
import {
  runTaskList,
  type TaskList,
  type WorkerEvents,
  type WorkerPoolOptions,
} from 'graphile-worker';
import type { Pool, PoolClient } from 'pg';

export interface JobRunner {
  /** Takes no further job, and resolves once the outcomes of the active ones are recorded. */
  stop(): Promise<void>;
}

/**
 * Runs graphile-worker so that it survives a lost connection. By default, a failure to record a
 * job's outcome is an unhandled rejection, which ends the process. With the batch delays set, it
 * emits `pool:fatalError` and stops only that pool of workers, which is then replaced.
 */
export async function startWorkerPool(
  pool: Pool,
  taskList: TaskList,
  options: WorkerPoolOptions,
): Promise<JobRunner> {
  const events = new EventEmitter() as WorkerEvents;
  const workerOptions: WorkerPoolOptions = {
    ...options,
    events,
    noHandleSignals: true,
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  const startWorkers = () => runTaskList(workerOptions, taskList, allowRepeatedRelease(pool));
  let workerPool = startWorkers();
  let isStopping = false;

  events.on('pool:fatalError', (event) => {
    if (event.workerPool === workerPool && !isStopping) workerPool = startWorkers();
  });

  // The first fetch also registers the tasks, and graphile-worker never repeats that if it fails.
  await new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) =>
      reject(new Error('The job queue cannot be read', { cause: error })),
    );
  });

  return {
    async stop() {
      isStopping = true;
      // After a fatal error, `gracefulShutdown` may never settle.
      const fatalError = new Promise((resolve) => events.once('pool:fatalError', resolve));
      await Promise.race([Promise.resolve(workerPool.gracefulShutdown()), fatalError]);
    },
  };
}

type ConnectCallback = (
  error: Error | undefined,
  client: PoolClient | undefined,
  release: () => void,
) => void;

/**
 * graphile-worker releases its listener twice if it stops during a LISTEN that then fails, and pg
 * throws on the second release. It calls only `connect`, with a callback for that listener.
 */
function allowRepeatedRelease(pool: Pool): Pool {
  function connectClient(callback?: ConnectCallback) {
    if (!callback) return pool.connect();
    pool.connect((error, client) => {
      let isReleased = false;
      callback(error, client, () => {
        if (!isReleased) client?.release();
        isReleased = true;
      });
    });
    return undefined;
  }
  return { connect: connectClient } as unknown as Pool;
}
