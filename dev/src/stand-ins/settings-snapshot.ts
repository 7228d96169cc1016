import type { Pool } from 'pg';
import type { DevClock } from './dev-clock';
import type { DevPaymentGateway } from './dev-payment-gateway';
import { readSetting, writeSetting } from './settings-store';

const SETTING_KEY = 'snapshot';

interface SavedSettings {
  stoppedAt: string | null;
  paymentBehaviour: Awaited<ReturnType<DevPaymentGateway['getBehaviour']>>;
}

/** A copy of the clock and the payment behaviour that outlives the process that saved it. */
export class SettingsSnapshot {
  constructor(
    private readonly pool: Pool,
    private readonly clock: DevClock,
    private readonly payments: DevPaymentGateway,
  ) {}

  async saveSettings(): Promise<void> {
    await writeSetting(this.pool, SETTING_KEY, {
      stoppedAt: this.clock.isStopped ? this.clock.now().toISOString() : null,
      paymentBehaviour: await this.payments.getBehaviour(),
    } satisfies SavedSettings);
  }

  /** Applies and discards the saved settings, if there are any. */
  async restoreSettings(): Promise<void> {
    const { value } = await readSetting<SavedSettings | null>(this.pool, SETTING_KEY, null);
    if (!value) return;
    await this.payments.setBehaviour(value.paymentBehaviour);
    await this.clock.setTime(value.stoppedAt);
    await writeSetting(this.pool, SETTING_KEY, null);
  }
}
