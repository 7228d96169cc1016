import { PrismaPg } from '@prisma/adapter-pg';
import { Pool, type PoolClient, type PoolConfig } from 'pg';
import { Prisma, PrismaClient } from '../generated/prisma/client';
import './json-columns';

export { Prisma, PrismaClient };

/** Row types by model name, such as `Row.User`. */
export type * as Row from '../generated/prisma/client';

const CONNECTION_TIMEOUT_MS = 30_000;

export function createPool(
  databaseUrl: string,
  limits: Pick<PoolConfig, 'max' | 'idleTimeoutMillis'>,
  onError: (error: Error) => void,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    ...limits,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Prisma's adapter sends timestamps without an offset, so the session must read them as UTC.
    // On large tables, JIT compilation takes longer than any of these queries takes to run.
    options: '-c TimeZone=UTC -c jit=off',
  });
  // Without a listener on both the pool and each client, a dropped connection ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/** Frees the slot of a checked-out client whose connection ends, for a holder that never does. */
export function releaseEndedClients(pool: Pool): void {
  const checkedOutClients = new WeakSet<PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (checkedOutClients.has(client)) client.release(true);
    }),
  );
}

export function createPrismaClient(pool: Pool): PrismaClient {
  return new PrismaClient({ adapter: new PrismaPg(pool) });
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof Prisma.PrismaClientKnownRequestError && error.code === 'P2002';
}
