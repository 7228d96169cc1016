import { runTransaction, type Context } from '../../lib/context';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { createNotices } from '../notices';
import { addGatewayTimeouts } from '../payments';
import { decryptAccountDetails } from './bank-accounts';

export const SEND_PAYOUT_JOB = 'send-payout';

/** The payout's id is its idempotency key, so the job and the sweep may both call the gateway. */
export async function sendPayout(context: Context, id: string): Promise<void> {
  const payout = await context.db.payout.findUnique({ where: { id } });
  if (!payout?.encryptedDetails) return;
  const { userId, amountInr } = payout;

  await addGatewayTimeouts(context.payments).payout({
    idempotencyKey: id,
    amountInr,
    account: decryptAccountDetails(context.config, payout.encryptedDetails),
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
    select: { id: true },
    orderBy: { sentAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  const results = await Promise.allSettled(payouts.map(({ id }) => sendPayout(context, id)));
  return results.filter((result) => result.status === 'fulfilled').length;
}
