import type {
  GatewayOrder,
  GatewayOrderStatus,
  GatewayPayout,
  PaymentGateway,
} from '@ekraah/backend/adapters/payment-gateway';
import type { Pool } from 'pg';
import type { GatewayBookEntry, PaymentBehaviour } from '../api/endpoints';
import { FaultInjector } from './faults';
import { readSetting, writeSetting } from './settings-store';

const SETTING_KEY = 'payments';
const DEFAULT_DELAY_MS = 300;

/** A gateway whose riders pay, fail or never answer, after a delay in real time. */
export class DevPaymentGateway implements PaymentGateway {
  private readonly faults: FaultInjector;

  constructor(private readonly pool: Pool) {
    this.faults = new FaultInjector(pool);
  }

  async getBehaviour(): Promise<PaymentBehaviour> {
    const { value } = await readSetting<PaymentBehaviour>(this.pool, SETTING_KEY, {
      outcome: 'pay',
    });
    return value;
  }

  setBehaviour(behaviour: PaymentBehaviour): Promise<void> {
    return writeSetting(this.pool, SETTING_KEY, behaviour);
  }

  async listOrders(): Promise<GatewayBookEntry[]> {
    const { rows } = await this.pool.query<GatewayBookEntry>(
      `SELECT "orderId", "bookingId", "heldInr", "capturedInr", "refundedInr"
       FROM dev.order_statuses ORDER BY sequence`,
    );
    return rows;
  }

  /** The status of an order, whatever fault is injected. */
  async readOrder(orderId: string): Promise<GatewayOrderStatus> {
    const { rows } = await this.pool.query<GatewayOrderStatus>(
      `SELECT state, "heldInr", "capturedInr", "refundedInr"
       FROM dev.order_statuses WHERE "orderId" = $1`,
      [orderId],
    );
    if (!rows[0]) throw new Error(`Order ${orderId} does not exist`);
    return rows[0];
  }

  /** Authorises every order that hangs, as if its rider had just paid. */
  async payHungOrders(): Promise<void> {
    await this.pool.query(`UPDATE dev.orders SET outcome = 'pay' WHERE outcome = 'hang'`);
  }

  async listPayouts() {
    const { rows } = await this.pool.query<Omit<GatewayPayout, 'account'>>(
      'SELECT idempotency_key AS "idempotencyKey", amount_inr AS "amountInr" FROM dev.payouts',
    );
    return rows;
  }

  createOrder(bookingId: string, amountInr: number): Promise<GatewayOrder> {
    return this.faults.runCall('gateway', async () => {
      const { outcome, delayMs = DEFAULT_DELAY_MS } = await this.getBehaviour();
      const orderId = `order_${bookingId}`;
      await this.pool.query(
        `INSERT INTO dev.orders (order_id, booking_id, amount_inr, outcome, resolves_at)
         VALUES ($1, $2, $3, $4, now() + $5 * interval '1 millisecond')
         ON CONFLICT DO NOTHING`,
        [orderId, bookingId, amountInr, outcome, delayMs],
      );
      return { orderId };
    });
  }

  status(orderId: string): Promise<GatewayOrderStatus> {
    return this.faults.runCall('gateway', () => this.readOrder(orderId));
  }

  capture(orderId: string): Promise<GatewayOrderStatus> {
    return this.faults.runCall('gateway', ({ refuseCapture }) =>
      this.finalizeAuthorization(orderId, refuseCapture ? 'failed' : 'captured'),
    );
  }

  release(orderId: string): Promise<GatewayOrderStatus> {
    return this.faults.runCall('gateway', () => this.finalizeAuthorization(orderId, 'released'));
  }

  async refund(orderId: string, amountInr: number, idempotencyKey: string): Promise<void> {
    await this.faults.runCall('gateway', () =>
      this.pool.query(
        `INSERT INTO dev.refunds (idempotency_key, order_id, amount_inr) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [idempotencyKey, orderId, amountInr],
      ),
    );
  }

  async payout({ idempotencyKey, amountInr }: GatewayPayout): Promise<void> {
    await this.faults.runCall('gateway', () =>
      this.pool.query(
        `INSERT INTO dev.payouts (idempotency_key, amount_inr) VALUES ($1, $2)
         ON CONFLICT DO NOTHING`,
        [idempotencyKey, amountInr],
      ),
    );
  }

  private async finalizeAuthorization(
    orderId: string,
    finalState: 'captured' | 'released' | 'failed',
  ) {
    const { state } = await this.readOrder(orderId);
    if (state === 'authorized') {
      await this.pool.query(
        'UPDATE dev.orders SET final_state = $2 WHERE order_id = $1 AND final_state IS NULL',
        [orderId, finalState],
      );
    }
    return this.readOrder(orderId);
  }
}
