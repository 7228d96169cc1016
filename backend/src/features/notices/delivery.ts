import { noticeEvents } from '@ekraah/core/api/notices';
import type { Notice } from '@ekraah/core/entities';
import type { Language } from '@ekraah/core/i18n';
import { describeNotice } from '@ekraah/core/notices';
import { isPendingRequest } from '@ekraah/core/rides';
import { toIndiaTime } from '@ekraah/core/time';
import type { Context, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { enqueueJobs } from '../../lib/jobs';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { sweepDueRows } from '../../lib/sweep-due-rows';
import { queueSmsBatch } from '../sms';
import { loadNoticeSerializer } from './serializers';

export const DELIVER_NOTICE_JOB = 'deliver-notice';

const ID_SEPARATOR = ',';

/** One job delivers all of `noticeIds`, since a single ride can match hundreds of commutes. */
export function enqueueDelivery(transaction: Transaction, noticeIds: string[]): Promise<void> {
  return enqueueJobs(transaction, DELIVER_NOTICE_JOB, [noticeIds.join(ID_SEPARATOR)]);
}

export async function deliverNotices(context: Context, joinedIds: string): Promise<void> {
  const rows = await context.db.notice.findMany({
    where: { id: { in: joinedIds.split(ID_SEPARATOR) } },
  });
  const toNotice = await loadNoticeSerializer(context, rows);
  for (const row of rows) {
    context.realtime.emitInBatch([row.userId], noticeEvents.noticeCreated, toNotice(row));
  }
}

export function sendUnreadNoticesBySms(context: Context): Promise<number> {
  return sweepDueRows(context, sendUnreadNoticesBySms.name, findDueNoticeIds, queueNoticeSms);
}

async function findDueNoticeIds({ db, clock }: Context, excludedIds: string[]) {
  const notices = await db.notice.findMany({
    where: { smsDueAt: { lte: clock.now() }, id: { notIn: excludedIds } },
    select: { id: true },
    orderBy: { smsDueAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  return notices.map(({ id }) => id);
}

async function queueNoticeSms(transaction: Transaction, noticeIds: string[]): Promise<void> {
  const rows = await transaction.db.notice.updateManyAndReturn({
    where: { id: { in: noticeIds }, smsDueAt: { not: null } },
    data: { smsDueAt: null },
    include: { user: { select: { phone: true, language: true } } },
  });
  const toNotice = await loadNoticeSerializer(transaction, rows);
  const currentRows = await excludeStaleNotices(transaction, rows);
  const messages = currentRows.flatMap((row) => {
    const { phone, language } = row.user;
    if (!phone) return [];
    const text = formatSms(toNotice(row), language);
    return [{ userId: row.userId, mentionedUserId: row.actorId, to: phone, text }];
  });
  await queueSmsBatch(transaction, messages);
}

/** Excludes a request that is no longer pending, and an acceptance that is no longer confirmed. */
async function excludeStaleNotices<NoticeRow extends Row.Notice>(
  { db, clock }: Transaction,
  rows: NoticeRow[],
): Promise<NoticeRow[]> {
  const bookings = await db.booking.findMany({
    where: { id: { in: rows.flatMap((row) => row.bookingId ?? []) } },
  });
  return rows.filter(({ kind, bookingId }) => {
    const booking = bookings.find(({ id }) => id === bookingId);
    if (kind === 'request_received') {
      return booking !== undefined && isPendingRequest(booking, clock.now());
    }
    return kind !== 'request_accepted' || booking?.status === 'confirmed';
  });
}

function formatSms(notice: Notice, language: Language): string {
  const { title, body } = describeNotice(notice, language);
  const lines = [`Ekraah: ${title}`, body];
  if (notice.trip) {
    const time = toIndiaTime(notice.trip.at).toFormat('d MMM, h:mm a', {
      locale: `${language}-IN`,
    });
    lines.push(`${notice.trip.fromLabel} - ${notice.trip.toLabel}, ${time}`);
  }
  return lines.join('\n');
}
