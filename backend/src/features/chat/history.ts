import { sequenceSchema, type Chat, type Message } from '@ekraah/core/api/chat';
import { getChatReadOnlyTime } from '@ekraah/core/chat';
import type { Page, PageQuery } from '@ekraah/core/schema';
import type { Context } from '../../lib/context';
import { createInvalidCursorError, getPageSize } from '../../lib/pagination';
import { PUBLIC_PROFILE_SELECT, toPublicProfile } from '../users';
import { requireChatMember } from './access';
import { toMessage } from './serializers';

export async function getChat(context: Context, userId: string, rideId: string): Promise<Chat> {
  const { ride, memberIds } = await requireChatMember(context, userId, rideId);
  const members = await context.db.user.findMany({
    where: { id: { in: memberIds } },
    select: PUBLIC_PROFILE_SELECT,
  });
  return {
    rideId,
    driverId: ride.driverId,
    origin: ride.origin,
    destination: ride.destination,
    departAt: ride.departAt.toISOString(),
    members: members
      .toSorted((a, b) => memberIds.indexOf(a.id) - memberIds.indexOf(b.id))
      .map(toPublicProfile),
    readOnlyAt: getChatReadOnlyTime(ride.endedAt)?.toISOString() ?? null,
  };
}

export async function listMessages(
  context: Context,
  userId: string,
  rideId: string,
  query: PageQuery & { afterSequence?: number },
): Promise<Page<Message>> {
  const beforeSequence = parseCursor(query.cursor);
  await requireChatMember(context, userId, rideId);
  const pageSize = getPageSize(query);
  const rows = await context.db.message.findMany({
    where: { rideId, sequence: { gt: query.afterSequence, lt: beforeSequence } },
    include: { sender: { select: { name: true } } },
    orderBy: { sequence: 'desc' },
    take: pageSize + 1,
  });
  const items = rows.slice(0, pageSize).map((row) => toMessage(row, row.sender));
  return { items, nextCursor: rows.length > pageSize ? String(items.at(-1)?.sequence) : null };
}

function parseCursor(cursor: string | undefined): number | undefined {
  if (!cursor) return undefined;
  if (!sequenceSchema.isValidSync(cursor)) throw createInvalidCursorError();
  return Number(cursor);
}
