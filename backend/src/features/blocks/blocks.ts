import type { PageQuery } from '@ekraah/core/schema';
import type { DataContext } from '../../lib/context';
import { ApiError, requireFound } from '../../lib/errors';
import { getKeysetArgs, mapPage, toKeysetPage } from '../../lib/pagination';
import { PUBLIC_PROFILE_SELECT, toPublicProfile } from '../users';

export async function listBlocks({ db }: DataContext, blockerId: string, query: PageQuery) {
  const { afterCursor, ...paging } = getKeysetArgs(query, 'createdAt', 'desc', 'blockedId');
  const rows = await db.block.findMany({
    where: { blockerId, ...afterCursor },
    include: { blocked: { select: PUBLIC_PROFILE_SELECT } },
    ...paging,
  });
  const page = toKeysetPage(rows, query, (row) => ({ at: row.createdAt, id: row.blockedId }));
  return mapPage(page, ({ blocked, createdAt }) => ({
    person: toPublicProfile(blocked),
    createdAt: createdAt.toISOString(),
  }));
}

export async function blockUser(
  { db, clock }: DataContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) throw new ApiError('cannot_block_self', 'userId is the caller');
  requireFound(
    await db.user.findUnique({ where: { id: blockedId, purgedAt: null }, select: { id: true } }),
    `User ${blockedId}`,
  );
  await db.block.createMany({
    data: { blockerId, blockedId, createdAt: clock.now() },
    skipDuplicates: true,
  });
}

export async function unblockUser(
  { db }: DataContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db.block.deleteMany({ where: { blockerId, blockedId } });
}
