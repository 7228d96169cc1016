import type { ReceivedRating, Reputation } from '@ekraah/core/api/ratings';
import { MAX_STARS } from '@ekraah/core/ratings';
import type { Page, PageQuery } from '@ekraah/core/schema';
import { toIndiaTime } from '@ekraah/core/time';
import type { DataContext } from '../../lib/context';
import type { Prisma } from '../../lib/database';
import { requireFound } from '../../lib/errors';
import { getKeysetArgs, mapPage, toKeysetPage } from '../../lib/pagination';
import { PUBLIC_PROFILE_SELECT, toPublicProfile } from '../users';

const RECENT_COMMENT_COUNT = 5;
const RATING_INCLUDE = { from: { select: PUBLIC_PROFILE_SELECT } };

export async function listReceivedRatings(
  { db }: DataContext,
  userId: string,
  query: PageQuery,
): Promise<Page<ReceivedRating>> {
  const { afterCursor, orderBy, take } = getKeysetArgs(query, 'at', 'desc');
  const rows = await db.rating.findMany({
    where: { toId: userId, ...afterCursor },
    include: RATING_INCLUDE,
    orderBy,
    take,
  });
  return mapPage(
    toKeysetPage(rows, query, (row) => row),
    toReceivedRating,
  );
}

export async function getReputation(
  { db }: DataContext,
  viewerId: string,
  userId: string,
): Promise<Reputation> {
  const [row, starGroups, commentedRatings, blockCount] = await Promise.all([
    db.user.findUnique({
      where: { id: userId, purgedAt: null },
      select: { ...PUBLIC_PROFILE_SELECT, createdAt: true },
    }),
    db.rating.groupBy({ by: 'stars', where: { toId: userId }, _count: true }),
    db.rating.findMany({
      where: { toId: userId, comment: { not: null } },
      include: RATING_INCLUDE,
      orderBy: [{ at: 'desc' }, { id: 'desc' }],
      take: RECENT_COMMENT_COUNT,
    }),
    db.block.count({ where: { blockerId: viewerId, blockedId: userId } }),
  ]);
  const user = requireFound(row, `User ${userId}`);
  return {
    person: toPublicProfile(user),
    joinedYear: toIndiaTime(user.createdAt).year,
    starCounts: Array.from(
      { length: MAX_STARS },
      (_value, index) => starGroups.find(({ stars }) => stars === index + 1)?._count ?? 0,
    ),
    recentComments: commentedRatings.map(toReceivedRating),
    isBlocked: blockCount > 0,
  };
}

function toReceivedRating(
  row: Prisma.RatingGetPayload<{ include: typeof RATING_INCLUDE }>,
): ReceivedRating {
  const author = row.from && toPublicProfile(row.from);
  return {
    id: row.id,
    stars: row.stars,
    comment: row.comment,
    author: author && { name: author.name, photoUrl: author.photoUrl },
    at: row.at.toISOString(),
  };
}
