// A backend process for the fault tests. It never calls `process.exit`, so it exits only if its
// shutdown leaves no connection or timer behind.
import { waitForShutdownSignal } from '@ekraah/backend/lib/shutdown';
import { startMetricsServer } from '@ekraah/backend/transport/metrics-server';
import { startDevServer } from '@ekraah/dev/api/dev-server';

const databaseUrl = process.env.DATABASE_URL;
const server = await startDevServer({ databaseUrl, port: 0, databasePoolSize: 3 });
const metricsServer = await startMetricsServer(server.context, { host: '127.0.0.1', port: 0 });

const shutdownSignal = waitForShutdownSignal();
process.send({ url: server.url, metricsPort: metricsServer.port });
await shutdownSignal;
await metricsServer.stop();
await server.stop();
