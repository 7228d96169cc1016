import { safetyEvents, type SosChange } from '@ekraah/core/api/safety';
import { MINUTE_MS } from '@ekraah/core/time';
import type { Context, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { sweepDueRows } from '../../lib/sweep-due-rows';
import { queueSmsBatch } from '../sms';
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

export function countDueEscalations({ db, clock }: Context): Promise<number> {
  return db.sosEvent.count({ where: { escalateAt: { lte: clock.now() } } });
}

export function escalateUntakenIncidents(context: Context): Promise<number> {
  return sweepDueRows(
    context,
    escalateUntakenIncidents.name,
    findUntakenIncidentIds,
    escalateIncidents,
  );
}

async function findUntakenIncidentIds({ db, clock }: Context, excludedIds: string[]) {
  const incidents = await db.sosEvent.findMany({
    where: { escalateAt: { lte: clock.now() }, id: { notIn: excludedIds } },
    select: { id: true },
    orderBy: { escalateAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  return incidents.map(({ id }) => id);
}

async function escalateIncidents(transaction: Transaction, incidentIds: string[]): Promise<void> {
  const { db, config } = transaction;
  const incidents = await db.sosEvent.updateManyAndReturn({
    where: { id: { in: incidentIds }, escalateAt: { not: null } },
    data: { escalateAt: null },
    select: { userId: true },
  });
  const text = translateSms('en', 'escalation', {
    minutes: ESCALATION_DELAY_MS / MINUTE_MS,
    url: `${config.publicUrl}/admin`,
  });
  await queueSmsBatch(
    transaction,
    incidents.map(({ userId }) => ({ userId, to: config.onCallPhone, text })),
  );
}
