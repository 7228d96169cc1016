import { randomUUID } from 'node:crypto';
import { startTestBackend } from '@ekraah/test/backend';
import { afterEach, expect, it, vi } from 'vitest';
import { createPaymentChecks, createSmsChecks } from './contract-checks';

const ACCOUNT = { holderName: 'Arjun', accountNumber: '123456789012', ifsc: 'HDFC0000001' };

const { payments, sms } = (await startTestBackend()).standIns;

afterEach(() => vi.restoreAllMocks());

async function listFailedChecks() {
  const checks = [
    ...createSmsChecks(sms, '+919876543210'),
    ...createPaymentChecks(payments, ACCOUNT, () => undefined),
  ];
  const results = await Promise.allSettled(checks.map((check) => check.verify()));
  return checks
    .filter((_check, index) => results[index].status === 'rejected')
    .map((check) => check.name);
}

it('passes for the development stand-ins', async () => {
  expect(await listFailedChecks()).toEqual([]);
});

it('fails for a gateway that ignores the idempotency key of a refund', async () => {
  const refund = payments.refund.bind(payments);
  vi.spyOn(payments, 'refund').mockImplementation((orderId, amountInr) =>
    refund(orderId, amountInr, randomUUID()),
  );

  expect(await listFailedChecks()).toEqual([expect.stringContaining('payments.refund')]);
});

it('fails for a gateway that opens a second order for one booking', async () => {
  const createOrder = payments.createOrder.bind(payments);
  vi.spyOn(payments, 'createOrder').mockImplementation((_bookingId, amountInr) =>
    createOrder(randomUUID(), amountInr),
  );

  expect(await listFailedChecks()).toEqual([expect.stringContaining('payments.createOrder')]);
});
