import { addMilliseconds, DAY_MS, SECOND_MS } from '@ekraah/core/time';
import { getOnlyItem } from '../../lib/collections';
import type { Context, Transaction } from '../../lib/context';
import { enqueueJobs } from '../../lib/jobs';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { awaitWithTimeout } from '../../lib/timeout';

export const SEND_SMS_JOB = 'send-sms';

const SEND_TIMEOUT_MS = 10 * SECOND_MS;
const NOT_PENDING = { text: null, expiresAt: null };

interface SmsRequest {
  /** The user whose personal data the message holds, who need not be its recipient. */
  userId: string;
  /** Another user whom the text names or quotes. */
  mentionedUserId?: string | null;
  to: string;
  text: string;
  /** How long the message is retried. Defaults to one day. */
  lifetimeMs?: number;
}

/** Returns the ids of the outbox rows, whose `sentAt` is set once the vendor accepts the message. */
export async function queueSmsBatch(
  transaction: Transaction,
  requests: SmsRequest[],
): Promise<string[]> {
  if (requests.length === 0) return [];
  const createdAt = transaction.clock.now();
  const messages = await transaction.db.smsMessage.createManyAndReturn({
    data: requests.map(({ lifetimeMs = DAY_MS, ...message }) => ({
      ...message,
      createdAt,
      expiresAt: addMilliseconds(createdAt, lifetimeMs),
    })),
    select: { id: true },
  });
  const ids = messages.map(({ id }) => id);
  await enqueueJobs(transaction, SEND_SMS_JOB, ids);
  return ids;
}

export async function queueSms(transaction: Transaction, request: SmsRequest): Promise<string> {
  return getOnlyItem(await queueSmsBatch(transaction, [request]));
}

export function sendQueuedSms({ db, clock, locks, sms }: Context, id: string): Promise<void> {
  // The lock keeps the job and the sweep from both sending, since few vendors deduplicate.
  return locks.runExclusive(`sms:${id}`, async () => {
    const message = await db.smsMessage.findUnique({ where: { id } });
    if (!message?.text) return;
    const sending = sms.send({ idempotencyKey: id, to: message.to, text: message.text });
    await awaitWithTimeout(sending, SEND_TIMEOUT_MS, 'SmsSender.send');
    await db.smsMessage.updateMany({
      where: { id },
      data: { ...NOT_PENDING, sentAt: clock.now() },
    });
  });
}

function getPendingFilter({ clock }: Context) {
  return { expiresAt: { gt: clock.now() } };
}

export function countPendingSms(context: Context): Promise<number> {
  return context.db.smsMessage.count({ where: getPendingFilter(context) });
}

/** Sends messages whose job failed or was lost with its process. */
export async function sendPendingSms(context: Context): Promise<number> {
  const messages = await context.db.smsMessage.findMany({
    where: getPendingFilter(context),
    select: { id: true },
    // Newest first, so that messages which the vendor keeps refusing cannot hold back a new SOS.
    orderBy: { createdAt: 'desc' },
    take: SWEEP_BATCH_SIZE,
  });
  const results = await Promise.allSettled(messages.map(({ id }) => sendQueuedSms(context, id)));
  return results.filter((result) => result.status === 'fulfilled').length;
}

export async function clearExpiredSms({ db, clock }: Context): Promise<number> {
  const { count } = await db.smsMessage.updateMany({
    where: { expiresAt: { lte: clock.now() } },
    data: NOT_PENDING,
  });
  return count;
}
