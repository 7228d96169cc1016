import type { VerificationCase, VerificationQueueItem } from '@ekraah/core/api/verification';
import type { Page, PageQuery } from '@ekraah/core/schema';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { requireFound } from '../../lib/errors';
import { getKeysetArgs, toKeysetPage } from '../../lib/pagination';
import { assertReviewer, toPublicProfile } from '../users';
import { listDocuments } from './documents';

/** Lists one case for each waiting user, oldest first, without the reviewer's own. */
export async function listVerificationQueue(
  { db, config }: DataContext,
  reviewer: Row.User,
  query: PageQuery,
): Promise<Page<VerificationQueueItem>> {
  assertReviewer(config, reviewer);
  const { afterCursor, orderBy, take } = getKeysetArgs(query, 'reviewQueuedAt', 'asc');
  const users = await db.user.findMany({
    where: {
      reviewQueuedAt: { not: null },
      id: { not: reviewer.id },
      deletionRequestedAt: null,
      ...afterCursor,
    },
    select: {
      id: true,
      name: true,
      reviewQueuedAt: true,
      documents: { where: { status: 'pending' }, select: { type: true }, orderBy: { type: 'asc' } },
    },
    orderBy,
    take,
  });

  const items = users.map((user) => ({
    userId: user.id,
    name: user.name,
    queuedAt: requireFound(user.reviewQueuedAt, `The case of user ${user.id}`).toISOString(),
    pendingTypes: user.documents.map((document) => document.type),
  }));
  return toKeysetPage(items, query, (item) => ({ at: new Date(item.queuedAt), id: item.userId }));
}

export async function loadVerificationCase(
  context: DataContext,
  reviewer: Row.User,
  userId: string,
): Promise<VerificationCase> {
  assertReviewer(context.config, reviewer);
  // Revisions are read before the details, so that a change between the reads fails the decision.
  const documents = await listDocuments(context, userId);
  const user = requireFound(
    await context.db.user.findUnique({
      where: { id: userId },
      include: {
        vehicles: {
          where: { removedAt: null },
          omit: { ownerId: true, verification: true, createdAt: true, removedAt: true },
          orderBy: { id: 'asc' },
        },
      },
    }),
    `User ${userId}`,
  );
  return {
    userId,
    name: user.name,
    gender: user.gender,
    language: user.language,
    photoUrl: toPublicProfile(user).photoUrl,
    queuedAt: user.reviewQueuedAt?.toISOString() ?? null,
    documents,
    vehicles: user.vehicles,
  };
}
