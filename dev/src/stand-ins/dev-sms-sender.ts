import type { OutgoingSms, SmsSender } from '@ekraah/backend/adapters/sms-sender';
import type { Pool } from 'pg';
import { FaultInjector } from './faults';

/** Records each SMS in the database instead of sending it. */
export class DevSmsSender implements SmsSender {
  private readonly faults: FaultInjector;

  constructor(private readonly pool: Pool) {
    this.faults = new FaultInjector(pool);
  }

  async send({ idempotencyKey, to, text }: OutgoingSms): Promise<void> {
    await this.faults.runCall('sms', () =>
      this.pool.query(
        `INSERT INTO dev.sms (idempotency_key, recipient, text) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [idempotencyKey, to, text],
      ),
    );
  }

  async listMessages() {
    const { rows } = await this.pool.query<{ to: string; text: string }>(
      'SELECT recipient AS to, text FROM dev.sms ORDER BY sequence',
    );
    return rows;
  }
}
