import type { AuditEntry, AuditQuery } from '@ekraah/core/api/review';
import type { Page } from '@ekraah/core/schema';
import type { DataContext } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';
import { getKeysetArgs, mapPage, toKeysetPage } from '../../lib/pagination';
import { assertReviewer } from '../users';
import { filterHiddenIncidentIds } from './access';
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
  const entries = await findVisibleEntries(context, reviewer, query);
  const page = toKeysetPage(entries, query, ({ at, id }) => ({ at, id }));
  return mapPage(page, (entry) => ({ ...entry, at: entry.at.toISOString() }));
}

/** Reads the page again until it names no hidden incident, since a short page would reveal one. */
async function findVisibleEntries(context: DataContext, reviewer: Row.User, query: AuditQuery) {
  const excludedIncidentIds: string[] = [];
  for (;;) {
    const entries = await findEntries(context, query, excludedIncidentIds);
    const incidentIds = entries.flatMap((entry) => entry.incidentId ?? []);
    const hiddenIncidentIds = await filterHiddenIncidentIds(context, reviewer, incidentIds);
    if (hiddenIncidentIds.length === 0) return entries;
    excludedIncidentIds.push(...hiddenIncidentIds);
  }
}

function findEntries({ db }: DataContext, query: AuditQuery, excludedIncidentIds: string[]) {
  const { afterCursor, ...paging } = getKeysetArgs(query, 'at', 'desc');
  return db.auditEntry.findMany({
    where: {
      ...afterCursor,
      ...(query.scope === 'decisions' && { action: { not: 'document_viewed' } }),
      userId: query.userId,
      OR: [{ incidentId: null }, { incidentId: { notIn: excludedIncidentIds } }],
    },
    omit: { reviewerId: true, userId: true },
    include: {
      reviewer: { select: USER_REFERENCE_SELECT },
      user: { select: USER_REFERENCE_SELECT },
    },
    ...paging,
  });
}
