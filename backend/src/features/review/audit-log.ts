import type { AuditEntry, AuditQuery } from '@ekraah/core/api/review';
import type { Page } from '@ekraah/core/schema';
import type { DataContext } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';
import { getKeysetArgs, mapPage, toKeysetPage } from '../../lib/pagination';
import { assertReviewer } from '../users';
import { USER_REFERENCE_SELECT } from './serializers';

type NewAuditEntry = Omit<Prisma.AuditEntryUncheckedCreateInput, 'id' | 'reviewerId' | 'at'>;

export async function recordAuditEntry(
  { db, clock }: DataContext,
  reviewer: Row.User,
  entry: NewAuditEntry,
): Promise<void> {
  await db.auditEntry.create({ data: { ...entry, reviewerId: reviewer.id, at: clock.now() } });
}

export async function listAuditEntries(
  context: DataContext,
  reviewer: Row.User,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  assertReviewer(context.config, reviewer);
  const hiddenIncidentIds = await listOwnRideIncidentIds(context, reviewer.id);
  const { afterCursor, ...paging } = getKeysetArgs(query, 'at', 'desc');
  const entries = await context.db.auditEntry.findMany({
    where: {
      ...afterCursor,
      ...(query.scope === 'decisions' && { action: { not: 'document_viewed' } }),
      userId: query.userId,
      OR: [{ incidentId: null }, { incidentId: { notIn: hiddenIncidentIds } }],
    },
    omit: { reviewerId: true, userId: true },
    include: {
      reviewer: { select: USER_REFERENCE_SELECT },
      user: { select: USER_REFERENCE_SELECT },
    },
    ...paging,
  });
  const page = toKeysetPage(entries, query, ({ at, id }) => ({ at, id }));
  return mapPage(page, (entry) => ({ ...entry, at: entry.at.toISOString() }));
}

/** The log must not tell a reviewer that someone in their own car raised an SOS. */
async function listOwnRideIncidentIds({ db }: DataContext, userId: string): Promise<string[]> {
  const incidents = await db.$queryRaw<{ id: string }[]>`
    SELECT id FROM sos_events WHERE ride_id IN (
      SELECT id FROM rides WHERE driver_id = ${userId}::uuid
      UNION ALL
      SELECT ride_id FROM bookings WHERE rider_id = ${userId}::uuid
    )`;
  return incidents.map(({ id }) => id);
}
