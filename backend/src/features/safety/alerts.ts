import { safetyEvents, type SosChange } from '@ekraah/core/api/safety';
import { MINUTE_MS } from '@ekraah/core/time';
import { runTransaction, type Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { queueSms } from '../sms';
import { translateSms } from './sms-texts';

export const ESCALATION_DELAY_MS = 2 * MINUTE_MS;

/** Tells every reviewer who is not on the incident's ride. Call it after the change commits. */
export async function announceSosChange(
  { db, config, realtime }: Context,
  { id, rideId }: Pick<Row.SosEvent, 'id' | 'rideId'>,
  change: SosChange,
): Promise<void> {
  const reviewers = await db.user.findMany({
    where: {
      email: { in: config.reviewerEmails },
      suspendedAt: null,
      rides: { none: { id: rideId } },
      bookings: { none: { rideId } },
    },
    select: { id: true },
  });
  const reviewerIds = reviewers.map((reviewer) => reviewer.id);
  realtime.emitToUsers(reviewerIds, safetyEvents.sosChanged, { id, change });
}

export async function escalateUntakenIncidents(context: Context): Promise<number> {
  const { db, clock, config } = context;
  const incidents = await db.sosEvent.findMany({
    where: { escalateAt: { lte: clock.now() } },
    select: { id: true, userId: true },
    take: SWEEP_BATCH_SIZE,
  });
  for (const { id, userId } of incidents) {
    await runTransaction(context, async (transaction) => {
      const { count } = await transaction.db.sosEvent.updateMany({
        where: { id, escalateAt: { not: null } },
        data: { escalateAt: null },
      });
      if (count === 0) return;
      const text = translateSms('en', 'escalation', {
        minutes: ESCALATION_DELAY_MS / MINUTE_MS,
        url: `${config.publicUrl}/admin`,
      });
      await queueSms(transaction, { userId, to: config.onCallPhone, text });
    });
  }
  return incidents.length;
}
