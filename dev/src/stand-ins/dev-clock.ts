import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '@ekraah/backend/adapters/clock';
import { createPool } from '@ekraah/backend/lib/database';
import type { Pool } from 'pg';
import { readSetting, writeSetting } from './settings-store';

const SETTING_KEY = 'clock';
const POLL_INTERVAL_MS = 200;
const SESSION_NAME_PREFIX = 'dev-clock:';

/**
 * A clock that can be stopped at any time, for every process on the database. Each process reports
 * the version that it has read as the `application_name` of its session, which disappears with it.
 */
export class DevClock implements Clock {
  private stoppedAt: string | null = null;
  private version = -1;
  private timer: NodeJS.Timeout | undefined;
  private readonly session: Pool;

  constructor(databaseUrl: string) {
    // A failed poll is retried by the next one.
    this.session = createPool(databaseUrl, { max: 1, idleTimeoutMillis: 0 }, () => undefined);
  }

  now(): Date {
    return this.stoppedAt === null ? new Date() : new Date(this.stoppedAt);
  }

  get isStopped(): boolean {
    return this.stoppedAt !== null;
  }

  async startPolling(): Promise<void> {
    await this.refreshTime();
    this.timer = setInterval(
      () => void this.refreshTime().catch(() => undefined),
      POLL_INTERVAL_MS,
    );
  }

  async stopPolling(): Promise<void> {
    clearInterval(this.timer);
    await this.session.end();
  }

  /** Stops the clock at `timestamp`, or resumes real time. Resolves once every process has it. */
  async setTime(timestamp: string | null): Promise<void> {
    await writeSetting(this.session, SETTING_KEY, timestamp);
    await this.refreshTime();
    while (await this.hasOutdatedProcess()) await sleep(POLL_INTERVAL_MS / 10);
  }

  private async refreshTime(): Promise<void> {
    const { value, version } = await readSetting<string | null>(this.session, SETTING_KEY, null);
    this.stoppedAt = value;
    this.version = version;
    await this.session.query(`SELECT set_config('application_name', $1, false)`, [
      `${SESSION_NAME_PREFIX}${version}`,
    ]);
  }

  private async hasOutdatedProcess(): Promise<boolean> {
    const { rows } = await this.session.query<{ name: string }>(
      `SELECT application_name AS name FROM pg_stat_activity
       WHERE datname = current_database() AND starts_with(application_name, $1)`,
      [SESSION_NAME_PREFIX],
    );
    return rows.some(({ name }) => Number(name.slice(SESSION_NAME_PREFIX.length)) < this.version);
  }
}
