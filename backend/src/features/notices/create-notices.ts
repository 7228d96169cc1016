import type { NoticeDetails, NoticeKind } from '@ekraah/core/entities';
import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import type { Transaction } from '../../lib/context';
import { enqueueDelivery } from './delivery';

// An unread notice of these kinds is repeated by SMS, the only channel that reaches a closed app.
const URGENT_KINDS: NoticeKind[] = [
  'request_received',
  'request_withdrawn',
  'request_accepted',
  'request_declined',
  'request_expired',
  'request_payment_failed',
  'booking_cancelled',
  'ride_cancelled',
  'ride_auto_cancelled',
];
const SMS_DELAY_MS = 5 * MINUTE_MS;

export interface NewNotice {
  userId: string;
  kind: NoticeKind;
  /** The user whose action caused the notice. */
  actorId?: string;
  rideId?: string;
  bookingId?: string;
  details?: NoticeDetails;
  /** Defaults to now. A notice of a deadline carries that deadline, however late it is applied. */
  at?: Date;
}

export async function createNotices(transaction: Transaction, notices: NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const now = transaction.clock.now();
  const rows = await transaction.db.notice.createManyAndReturn({
    data: notices.map(({ at = now, ...notice }) => ({
      ...notice,
      details: notice.details ?? {},
      at,
      smsDueAt: URGENT_KINDS.includes(notice.kind) ? addMilliseconds(at, SMS_DELAY_MS) : null,
    })),
    select: { id: true },
  });
  // A notice to a purged user is not inserted.
  if (rows.length === 0) return;
  await enqueueDelivery(
    transaction,
    rows.map((row) => row.id),
  );
}
