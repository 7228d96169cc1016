import { getFirstName } from '@ekraah/core/entities';
import type { DataContext } from '../../../lib/context';
import { selectColumns } from './select-columns';

const NAME = { select: { name: true } } as const;
const RATING_SELECT = selectColumns('rideId', 'stars', 'comment', 'at');

export async function exportRatings({ db }: DataContext, userId: string) {
  const given = await db.rating.findMany({
    where: { fromId: userId },
    select: { ...RATING_SELECT, to: NAME },
    orderBy: { at: 'asc' },
  });
  const received = await db.rating.findMany({
    where: { toId: userId },
    select: { ...RATING_SELECT, from: NAME },
    orderBy: { at: 'asc' },
  });
  return {
    given: given.map(({ to, ...rating }) => ({ ...rating, to: getFirstName(to.name) })),
    received: received.map(({ from, ...rating }) => ({
      ...rating,
      from: from && getFirstName(from.name),
    })),
  };
}

export async function exportCommunication({ db }: DataContext, userId: string) {
  return {
    messages: await db.message.findMany({
      where: { senderId: userId },
      select: selectColumns('rideId', 'text', 'sentAt'),
      orderBy: { sentAt: 'asc' },
    }),
    notices: await db.notice.findMany({
      where: { userId },
      select: selectColumns('kind', 'rideId', 'details', 'at', 'readAt'),
      orderBy: { at: 'asc' },
    }),
    // The recipient is left out, since it can be support's on-call number.
    sms: await db.smsMessage.findMany({
      where: { userId },
      select: selectColumns('createdAt', 'sentAt'),
      orderBy: { createdAt: 'asc' },
    }),
  };
}

/** Reviewers' notes are left out, since they can describe other people. */
export async function exportSafety({ db }: DataContext, userId: string) {
  const where = { userId };
  const blocks = await db.block.findMany({
    where: { blockerId: userId },
    select: { createdAt: true, blocked: NAME },
  });
  return {
    blocks: blocks.map(({ blocked, createdAt }) => ({
      name: getFirstName(blocked.name),
      createdAt,
    })),
    sosEvents: await db.sosEvent.findMany({
      where,
      select: selectColumns('rideId', 'lat', 'lng', 'at', 'status', 'safeAt', 'closedAt'),
    }),
    sharedTrips: await db.tripLink.findMany({
      where,
      select: selectColumns('rideId', 'createdAt', 'revokedAt'),
    }),
    cases: await db.reviewCase.findMany({
      // A deletion flag would reveal that someone else in the car raised an SOS.
      where: { userId, kind: { not: 'deletion_flag' } },
      select: {
        ...selectColumns('kind', 'rideId', 'bookingId', 'disputeReason', 'description'),
        ...selectColumns('openedAt', 'closedAt', 'outcome'),
      },
    }),
    documentReviews: await db.auditEntry.findMany({
      where: { userId, documentType: { not: null } },
      select: selectColumns('action', 'documentType', 'at'),
      orderBy: { at: 'asc' },
    }),
  };
}
