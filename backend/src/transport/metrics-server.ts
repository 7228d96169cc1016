import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { collectDefaultMetrics } from 'prom-client';
import { features } from '../features';
import type { Context } from '../lib/context';
import { countDueJobs } from '../lib/jobs';
import { awaitWithTimeout } from '../lib/timeout';
import { startListening, type ListenAddress } from './http-server';

// Half of Prometheus's default scrape timeout.
const BACKLOG_TIMEOUT_MS = 5000;

const QUEUES = [
  { name: 'jobs', countPending: countDueJobs },
  ...features.flatMap((feature) => feature.sweepQueues ?? []),
];

/** Serves GET /metrics on a port of its own, which the public reverse proxy does not expose. */
export async function startMetricsServer(context: Context, address: ListenAddress) {
  const { registry, connectionWaiters } = context.metrics;
  collectDefaultMetrics({ register: registry });

  const app = express().get('/metrics', async (_request, response) => {
    connectionWaiters.set(context.pool.waitingCount);
    await measureBacklog(context);
    response.type(registry.contentType).send(await registry.metrics());
  });
  const server = createServer(app);
  return {
    port: await startListening(server, address, 'METRICS_PORT'),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** A queue that cannot be counted is left out, so that the other metrics survive an outage. */
async function measureBacklog(context: Context): Promise<void> {
  const { backlog } = context.metrics;
  const measurements = QUEUES.map(async ({ name: queue, countPending }) => {
    try {
      const count = await awaitWithTimeout(countPending(context), BACKLOG_TIMEOUT_MS, queue);
      backlog.set({ queue }, count);
    } catch (error) {
      context.logger.warn({ err: error, queue }, 'Backlog count failed');
      backlog.remove({ queue });
    }
  });
  await Promise.all(measurements);
}
