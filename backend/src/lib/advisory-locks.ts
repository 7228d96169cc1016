import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';

const RETRY_INTERVAL_MS = 25;

/**
 * Mutual exclusion across processes for work that calls an external service, and so cannot run
 * inside a transaction. PostgreSQL releases the locks of a process that dies.
 */
export class AdvisoryLocks {
  // All locks share one session, in which they are re-entrant, so local holders are tracked here.
  private readonly heldKeys = new Set<string>();

  /** @param session A pool of one connection with no idle timeout, so that it reconnects by itself. */
  constructor(private readonly session: Pool) {}

  /** Runs `operation` with the lock, waiting for any other holder. */
  async runExclusive<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    for (;;) {
      const outcome = await this.runIfUnlocked(key, async () => ({ result: await operation() }));
      if (outcome) return outcome.result;
      await sleep(RETRY_INTERVAL_MS);
    }
  }

  /** Runs `operation` with the lock, or returns undefined if it has another holder. */
  async runIfUnlocked<Result>(
    key: string,
    operation: () => Promise<Result>,
  ): Promise<Result | undefined> {
    if (this.heldKeys.has(key)) return undefined;
    this.heldKeys.add(key);
    try {
      const { rows } = await this.session.query<{ acquired: boolean }>(
        'SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS acquired',
        [key],
      );
      if (!rows[0]?.acquired) return undefined;
      try {
        return await operation();
      } finally {
        await this.session.query('SELECT pg_advisory_unlock(hashtextextended($1, 0))', [key]);
      }
    } finally {
      this.heldKeys.delete(key);
    }
  }
}
