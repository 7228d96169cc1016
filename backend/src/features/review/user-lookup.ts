import type { UserMatch, UserQuery, UserRecord } from '@ekraah/core/api/review-users';
import { normalizePhone } from '@ekraah/core/phone';
import { normalizePlate } from '@ekraah/core/plates';
import type { Page } from '@ekraah/core/schema';
import type { DataContext } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';
import { requireFound } from '../../lib/errors';
import { mapPage, toOffsetPage } from '../../lib/pagination';
import { previewSupportCancellation } from '../ride-lifecycle';
import { assertCanReviewUser, assertReviewer, loadOwnUser } from '../users';
import { listUserCases } from './cases/case-queue';
import { USER_CONTACT_SELECT } from './serializers';

const MAX_MATCH_COUNT = 100;
const TRIGRAM_LENGTH = 3;

export async function searchUsers(
  { db, config }: DataContext,
  reviewer: Row.User,
  query: UserQuery,
): Promise<Page<UserMatch>> {
  assertReviewer(config, reviewer);
  const users = await db.user.findMany({
    where: { ...(query.q && buildSearchFilter(query.q)), id: { not: reviewer.id }, purgedAt: null },
    select: { ...USER_CONTACT_SELECT, email: true, suspendedAt: true },
    // Ids are time-ordered.
    orderBy: { id: 'desc' },
    take: MAX_MATCH_COUNT,
  });
  return mapPage(toOffsetPage(users, query), (user) => ({
    ...user,
    suspendedAt: user.suspendedAt?.toISOString() ?? null,
  }));
}

export async function getUserRecord(
  context: DataContext,
  reviewer: Row.User,
  userId: string,
): Promise<UserRecord> {
  assertCanReviewUser(context, reviewer, userId);
  const { db } = context;
  const user = requireFound(
    await db.user.findUnique({ where: { id: userId, purgedAt: null } }),
    `User ${userId}`,
  );
  const { emergencyName, emergencyPhone, preferences, ...account } = await loadOwnUser(
    context,
    user,
  );
  return {
    ...account,
    suspensionNote: user.suspensionNote,
    suspensionCost: await previewSupportCancellation(context, userId),
    vehicles: await db.vehicle.findMany({
      where: { ownerId: userId, removedAt: null },
      omit: { ownerId: true, createdAt: true, removedAt: true },
      orderBy: { id: 'asc' },
    }),
    cases: await listUserCases(context, reviewer, userId),
  };
}

function buildSearchFilter(text: string): Prisma.UserWhereInput {
  const phone = normalizePhone(text);
  if (phone) return { phone };
  const plate = normalizePlate(text);
  if (plate) return { vehicles: { some: { plate } } };
  if (text.includes('@')) return { email: text.toLowerCase() };
  return { AND: text.split(/\s+/).map(buildNameFilter) };
}

/** The trigram index can find one or two letters only at the start of a word. */
function buildNameFilter(word: string): Prisma.UserWhereInput {
  const pattern = escapeLikePattern(word);
  const filters =
    word.length < TRIGRAM_LENGTH
      ? [{ startsWith: pattern }, { contains: ` ${pattern}` }]
      : [{ contains: pattern }];
  return { OR: filters.map((filter) => ({ name: { ...filter, mode: 'insensitive' } })) };
}

/** Prisma passes `contains` to LIKE unescaped. */
function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
