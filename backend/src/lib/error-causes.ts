import { DatabaseError } from 'pg';
import { Prisma } from './database';

const MAX_CAUSE_DEPTH = 5;

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  // Prisma's adapter renames some of the above.
  'ConnectionClosed',
  'DatabaseNotReachable',
  'SocketTimeout',
];

// Prisma's connection errors, and its timeouts for a connection and for a transaction.
const PRISMA_OUTAGE_CODE = /^P(1\d{3}|2024|2028)$/;

// Connection exceptions, insufficient resources, operator intervention, and a demoted primary.
const OUTAGE_SQL_STATE = /^(08|53|57|25006)/;

// pg gives these errors no code.
const PG_OUTAGE_MESSAGE =
  /^(Connection terminated|Client .* is not queryable|timeout exceeded when trying to connect|Cannot use a pool after)/;

/** What PostgreSQL reported, whether the query went through pg or through Prisma. */
interface PostgresError {
  sqlState: string;
  message: string;
}

/** Returns `error`, followed by each error that it wraps. */
export function listErrorChain(error: unknown): Error[] {
  const chain: Error[] = [];
  let current = error;
  while (current instanceof Error && chain.length < MAX_CAUSE_DEPTH) {
    chain.push(current);
    current =
      current instanceof Prisma.PrismaClientKnownRequestError
        ? current.meta?.driverAdapterError
        : current.cause;
  }
  return chain;
}

/** The fields that Prisma's adapter extracts from an error of pg. Empty for any other error. */
function getAdapterDetails(error: Error): Partial<Record<string, string>> {
  return error.name === 'DriverAdapterError' ? (error.cause as Record<string, string>) : {};
}

export function getErrorCode(error: Error): string | undefined {
  return 'code' in error && typeof error.code === 'string'
    ? error.code
    : getAdapterDetails(error).kind;
}

export function getPostgresError(error: Error): PostgresError | undefined {
  if (error instanceof DatabaseError) return { sqlState: error.code ?? '', message: error.message };
  const { originalCode, originalMessage = '' } = getAdapterDetails(error);
  return originalCode ? { sqlState: originalCode, message: originalMessage } : undefined;
}

/** Whether the database or another service was unreachable or overloaded, so a retry can succeed. */
export function isOutageError(error: unknown): boolean {
  return listErrorChain(error).some((cause) => {
    const code = getErrorCode(cause) ?? '';
    return (
      NETWORK_ERROR_CODES.includes(code) ||
      PRISMA_OUTAGE_CODE.test(code) ||
      OUTAGE_SQL_STATE.test(getPostgresError(cause)?.sqlState ?? '') ||
      PG_OUTAGE_MESSAGE.test(cause.message)
    );
  });
}
