import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@ekraah/core/time';
import type {
  GatewayOrder,
  GatewayOrderStatus,
  GatewayPayout,
  PaymentGateway,
} from './payment-gateway';
import type { SmsSender } from './sms-sender';

const ORDER_INR = 45;
const REFUND_INR = 23;
const POLL_INTERVAL_MS = 500;
const AUTHORIZATION_TIMEOUT_MS = 5 * MINUTE_MS;

/** One promise that the backend relies on. `verify` rejects if the adapter breaks it. */
export interface ContractCheck {
  name: string;
  verify: () => Promise<void>;
}

export function createSmsChecks(sms: SmsSender, phone: string): ContractCheck[] {
  const createMessage = (text: string) => ({ idempotencyKey: randomUUID(), to: phone, text });
  return [
    {
      name: 'sms.send accepts Hindi and line breaks',
      verify: () => sms.send(createMessage('Ekraah: test 1 of 2\nयह एक जाँच है।')),
    },
    {
      name: 'sms.send accepts a retry of the same message',
      async verify() {
        const message = createMessage('Ekraah: test 2 of 2');
        await sms.send(message);
        await sms.send(message);
      },
    },
  ];
}

/** `requestPayment` is called for each order that someone must pay before its check can go on. */
export function createPaymentChecks(
  payments: PaymentGateway,
  account: GatewayPayout['account'],
  requestPayment: (order: GatewayOrder) => void,
): ContractCheck[] {
  async function assertOrderStatus(orderId: string, expected: Partial<GatewayOrderStatus>) {
    assertStatus(await payments.status(orderId), expected);
  }

  async function createAuthorizedOrder(): Promise<string> {
    const order = await payments.createOrder(randomUUID(), ORDER_INR);
    requestPayment(order);
    const signal = AbortSignal.timeout(AUTHORIZATION_TIMEOUT_MS);
    while ((await payments.status(order.orderId)).state === 'pending') {
      await sleep(POLL_INTERVAL_MS, undefined, { signal });
    }
    await assertOrderStatus(order.orderId, { state: 'authorized', heldInr: ORDER_INR });
    return order.orderId;
  }

  return [
    {
      name: 'payments.createOrder returns one order for one booking',
      async verify() {
        const bookingId = randomUUID();
        const first = await payments.createOrder(bookingId, ORDER_INR);
        const second = await payments.createOrder(bookingId, ORDER_INR);
        assert.equal(second.orderId, first.orderId);
      },
    },
    {
      name: 'payments.capture takes the amount once, and is final',
      async verify() {
        const orderId = await createAuthorizedOrder();
        for (const method of ['capture', 'capture', 'release'] as const) {
          assertStatus(await payments[method](orderId), {
            state: 'captured',
            capturedInr: ORDER_INR,
          });
        }
      },
    },
    {
      name: 'payments.release takes nothing, and is final',
      async verify() {
        const orderId = await createAuthorizedOrder();
        for (const method of ['release', 'release', 'capture'] as const) {
          assertStatus(await payments[method](orderId), { state: 'released' });
        }
      },
    },
    {
      name: 'payments.refund returns a part once for each idempotency key',
      async verify() {
        const orderId = await createAuthorizedOrder();
        await payments.capture(orderId);
        const idempotencyKey = randomUUID();
        await payments.refund(orderId, REFUND_INR, idempotencyKey);
        await payments.refund(orderId, REFUND_INR, idempotencyKey);
        await payments.refund(orderId, ORDER_INR - REFUND_INR, randomUUID());
        await assertOrderStatus(orderId, {
          state: 'captured',
          capturedInr: ORDER_INR,
          refundedInr: ORDER_INR,
        });
      },
    },
    {
      name: 'payments.payout accepts a retry of the same payout',
      async verify() {
        const payout = { idempotencyKey: randomUUID(), amountInr: 1, account };
        await payments.payout(payout);
        await payments.payout(payout);
      },
    },
  ];
}

/** An amount that `expected` leaves out must be zero. */
function assertStatus(
  { state, heldInr, capturedInr, refundedInr }: GatewayOrderStatus,
  expected: Partial<GatewayOrderStatus>,
): void {
  assert.deepEqual(
    { state, heldInr, capturedInr, refundedInr },
    { heldInr: 0, capturedInr: 0, refundedInr: 0, ...expected },
  );
}
