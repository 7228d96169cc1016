import { SECOND_MS } from '@ekraah/core/time';
import { PrismaPg } from '@prisma/adapter-pg';
import { Pool, type ClientConfig, type PoolConfig } from 'pg';
import { Prisma, PrismaClient } from '../generated/prisma/client';
import './json-columns';

export { Prisma, PrismaClient };

/** Row types by model name, such as `Row.User`. */
export type * as Row from '../generated/prisma/client';

const CONNECTION_TIMEOUT_MS = 30_000;
const KEEPALIVE_SECONDS = 10;

const SESSION_SETTINGS = [
  // Prisma's adapter sends timestamps without an offset, so the session must read them as UTC.
  'TimeZone=UTC',
  // On large tables, JIT compilation takes longer than any of these queries takes to run.
  'jit=off',
  // PostgreSQL would otherwise keep the locks of a host that lost power for over two hours.
  `tcp_keepalives_idle=${KEEPALIVE_SECONDS}`,
  `tcp_keepalives_interval=${KEEPALIVE_SECONDS}`,
  'tcp_keepalives_count=3',
];

export function getConnectionConfig(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_SECONDS * SECOND_MS,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  };
}

export function createPool(
  databaseUrl: string,
  limits: Pick<PoolConfig, 'max' | 'idleTimeoutMillis'>,
  onError: (error: Error) => void,
): Pool {
  const pool = new Pool({ ...getConnectionConfig(databaseUrl), ...limits });
  // Without a listener on both the pool and each client, a dropped connection ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/**
 * Prisma compiles and caches a plan for each distinct query. A timestamp given as a string, and a
 * list column's value that is not inside `{ set }`, count as part of the query and not as parameters.
 */
export function createPrismaClient(pool: Pool): PrismaClient {
  return new PrismaClient({ adapter: new PrismaPg(pool) });
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof Prisma.PrismaClientKnownRequestError && error.code === 'P2002';
}
