import { MAX_UNREAD_COUNT } from '@ekraah/core/api/notices';
import type { PageQuery } from '@ekraah/core/schema';
import type { Context } from '../../lib/context';
import { getKeysetArgs, mapPage, toKeysetPage } from '../../lib/pagination';
import { loadNoticeSerializer } from './serializers';

export async function listNotices(context: Context, userId: string, query: PageQuery) {
  const { afterCursor, orderBy, take } = getKeysetArgs(query, 'at', 'desc');
  const [rows, unreadCount] = await Promise.all([
    context.db.notice.findMany({ where: { userId, ...afterCursor }, orderBy, take }),
    context.db.notice.count({
      where: { userId, readAt: null },
      orderBy: { readAt: 'asc' },
      take: MAX_UNREAD_COUNT,
    }),
  ]);
  const page = toKeysetPage(rows, query, (row) => row);
  return { ...mapPage(page, await loadNoticeSerializer(context, page.items)), unreadCount };
}

export async function markNoticesRead(
  { db, clock }: Context,
  userId: string,
  ids: string[] | undefined,
): Promise<void> {
  await db.notice.updateMany({
    where: { userId, readAt: null, ...(ids && { id: { in: ids } }) },
    data: { readAt: clock.now(), smsDueAt: null },
  });
}
