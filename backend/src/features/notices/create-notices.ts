import type { NoticeDetails, NoticeKind } from '@ekraah/core/entities';
import type { Transaction } from '../../lib/context';

export interface NewNotice {
  userId: string;
  kind: NoticeKind;
  /** The user whose action caused the notice. */
  actorId?: string;
  rideId?: string;
  bookingId?: string;
  details?: NoticeDetails;
}

export async function createNotices(
  { db, clock }: Transaction,
  notices: NewNotice[],
): Promise<void> {
  const at = clock.now();
  await db.notice.createMany({ data: notices.map((notice) => ({ details: {}, ...notice, at })) });
}
