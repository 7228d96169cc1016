import { createServer, type Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Router } from 'express';
import { Server } from 'socket.io';
import { features } from './features';
import { AdvisoryLocks } from './lib/advisory-locks';
import type { Context, ServerDependencies } from './lib/context';
import { createPool, createPrismaClient } from './lib/database';
import { JOB_POOL_SIZE, startJobRunner } from './lib/jobs';
import { createLogger } from './lib/logger';
import { createMetrics } from './lib/metrics';
import { assertDatabaseReady } from './lib/migrations';
import { Realtime } from './lib/realtime';
import { createSocketPool } from './lib/socket-pool';
import { startSweeper } from './lib/sweep';
import { MAX_JSON_BYTES } from './middleware/body-parsers';
import { createApiRouter } from './transport/api-router';
import { createHttpApp } from './transport/http-app';
import { disableKeepAlive, startListening } from './transport/http-server';
import { attachSocketHandlers, type SocketServer } from './transport/socket-handlers';

export interface Backend {
  context: Context;
  /** Runs everything that is due by the injected clock, and resolves when it is done. */
  runSweep: () => Promise<void>;
  /** Starts accepting requests, and returns the port. `extraRouters` follow the API's own. */
  listen: (extraRouters?: Router[]) => Promise<number>;
  /** Drains requests and jobs, then closes every connection. */
  stop: () => Promise<void>;
}

export async function createBackend(dependencies: ServerDependencies): Promise<Backend> {
  const { config } = dependencies;
  const logger = createLogger(config.logLevel);
  const logConnectionError = (error: Error) =>
    logger.error({ err: error }, 'Database connection failed');

  const pools = {
    queries: createPool(config.databaseUrl, { max: config.databasePoolSize }, logConnectionError),
    jobs: createPool(config.databaseUrl, { max: JOB_POOL_SIZE }, logConnectionError),
    sockets: createSocketPool(config.databaseUrl, logConnectionError),
    locks: createPool(config.databaseUrl, { max: 1, idleTimeoutMillis: 0 }, logConnectionError),
  };
  const io: SocketServer = new Server({
    adapter: createAdapter(pools.sockets, { errorHandler: logConnectionError }),
    transports: ['websocket'],
    maxHttpBufferSize: MAX_JSON_BYTES,
    serveClient: false,
  });
  const context: Context = {
    ...dependencies,
    logger,
    metrics: createMetrics(),
    pool: pools.queries,
    db: createPrismaClient(pools.queries),
    locks: new AdvisoryLocks(pools.locks),
    realtime: new Realtime(io),
    serverStates: new Map(),
  };

  await assertDatabaseReady(pools.queries);
  for (const feature of features) await feature.onStart?.(context);
  attachSocketHandlers(
    context,
    io,
    features.flatMap((feature) => feature.socketHandlers ?? []),
  );
  const jobRunner = await startJobRunner(
    context,
    pools.jobs,
    features.flatMap((feature) => feature.jobHandlers ?? []),
  );
  const sweeper = startSweeper(
    context,
    features.flatMap((feature) => feature.sweepTasks ?? []),
    features.flatMap((feature) => feature.sweepQueues ?? []),
  );
  const apiRouter = createApiRouter(
    context,
    features.flatMap((feature) => feature.routes ?? []),
  );
  let httpServer: HttpServer | undefined;

  return {
    context,
    runSweep: () => sweeper.runSweep(),
    listen(extraRouters = []) {
      httpServer = createServer(createHttpApp(context, [apiRouter, ...extraRouters]));
      io.attach(httpServer);
      return startListening(httpServer, config, 'PORT');
    },
    async stop() {
      if (httpServer) disableKeepAlive(httpServer);
      await Promise.all([io.close(), sweeper.stop(), jobRunner.stop()]);
      for (const feature of features) await feature.onStop?.(context);
      await context.db.$disconnect();
      await Promise.all(Object.values(pools).map((pool) => pool.end()));
    },
  };
}
