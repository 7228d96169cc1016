import { runTransaction, type Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { createNotices } from '../notices';
import { addGatewayTimeouts } from '../payments';
import { decryptAccountDetails } from './bank-accounts';

export const SEND_PAYOUT_JOB = 'send-payout';

export async function sendQueuedPayout(context: Context, id: string): Promise<void> {
  const payout = await context.db.payout.findUnique({ where: { id } });
  if (payout) await sendPayout(context, payout);
}

/** The payout's id is its idempotency key, so the job and the sweep may both call the gateway. */
async function sendPayout(context: Context, payout: Row.Payout): Promise<void> {
  const { id, userId, amountInr, encryptedDetails } = payout;
  if (!encryptedDetails) return;

  await addGatewayTimeouts(context.payments).payout({
    idempotencyKey: id,
    amountInr,
    account: decryptAccountDetails(context.config, encryptedDetails),
  });

  await runTransaction(context, async (transaction) => {
    const { count } = await transaction.db.payout.updateMany({
      where: { id, sentAt: null },
      data: { sentAt: transaction.clock.now(), encryptedDetails: null },
    });
    if (count === 0) return;
    await createNotices(transaction, [{ userId, kind: 'payout_sent', details: { amountInr } }]);
  });
}

export function countPendingPayouts({ db }: Context): Promise<number> {
  return db.payout.count({ where: { sentAt: null } });
}

/** Sends payouts whose job failed or was lost with its process. */
export async function sendPendingPayouts(context: Context): Promise<number> {
  const payouts = await context.db.payout.findMany({
    where: { sentAt: null },
    orderBy: { sentAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  const results = await Promise.allSettled(payouts.map((payout) => sendPayout(context, payout)));
  return results.filter((result) => result.status === 'fulfilled').length;
}
