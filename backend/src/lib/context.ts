import type { Pool } from 'pg';
import type { Bindings, Logger } from 'pino';
import type { Clock } from '../adapters/clock';
import type { IdentityVerifier } from '../adapters/identity-verifier';
import type { PaymentGateway } from '../adapters/payment-gateway';
import type { SmsSender } from '../adapters/sms-sender';
import type { AdvisoryLocks } from './advisory-locks';
import type { Config } from './config';
import type { Prisma, PrismaClient } from './database';
import type { Metrics } from './metrics';
import type { Realtime } from './realtime';

/** What an entry point passes to the server. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  identity: IdentityVerifier;
  sms: SmsSender;
  payments: PaymentGateway;
}

/** Database access, inside or outside a transaction. It cannot reach an external service. */
export interface DataContext {
  config: Config;
  clock: Clock;
  db: Prisma.TransactionClient;
}

/** The parameter of a function whose writes must commit together with its caller's. */
export interface Transaction extends DataContext {
  isTransaction: true;
}

/** The first parameter of every service function. A server's contexts differ only in `logger`. */
export interface Context extends ServerDependencies {
  db: PrismaClient;
  /** The pool behind `db`, for prepared statements and bulk reads. */
  pool: Pool;
  locks: AdvisoryLocks;
  realtime: Realtime;
  logger: Logger;
  metrics: Metrics;
  /** Read through `defineServerState`. */
  serverStates: Map<symbol, object>;
}

/** The context of one request, socket event, job or sweep. Each line that it logs has `bindings`. */
export function createChildContext(context: Context, bindings: Bindings): Context {
  return { ...context, logger: context.logger.child(bindings) };
}

// Requests that race for one ride queue behind its row lock, so Prisma's 2 s and 5 s are too short.
const TRANSACTION_TIMEOUTS = { maxWait: 30_000, timeout: 30_000 };

export function runTransaction<Result>(
  { db, config, clock }: Context,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.$transaction(
    (client) => operation({ db: client, config, clock, isTransaction: true }),
    TRANSACTION_TIMEOUTS,
  );
}

/** Declares in-memory state, such as a cache, that is created once for each running server. */
export function defineServerState<State extends object>(
  createState: (context: Omit<Context, 'logger'>) => State,
) {
  const key = Symbol();
  return (context: Context): State => {
    let state = context.serverStates.get(key) as State | undefined;
    if (!state) {
      state = createState(context);
      context.serverStates.set(key, state);
    }
    return state;
  };
}
