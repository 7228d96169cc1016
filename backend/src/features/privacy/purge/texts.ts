import { buildUserRideFilter } from '../user-rides';
import type { PurgeScope } from './purge-scope';

export async function eraseNotices({ db, userId }: PurgeScope): Promise<void> {
  await db.notice.deleteMany({ where: { userId } });
  await db.$executeRaw`
    UPDATE notices SET actor_id = NULL, details = details - 'reason'
    WHERE actor_id = ${userId}::uuid`;
}

export async function eraseSms({ db, userId }: PurgeScope): Promise<void> {
  await db.smsMessage.deleteMany({ where: { OR: [{ userId }, { mentionedUserId: userId }] } });
}

/** A reviewer's note on another person's incident can describe anyone who was in the car. */
export async function eraseIncidents({ db, userId }: PurgeScope): Promise<void> {
  await db.sosEvent.deleteMany({ where: { userId } });
  await db.sosEvent.updateMany({
    where: { ride: buildUserRideFilter(userId) },
    data: { note: null },
  });
}

/** A dispute stays without its text, since it explains a refund or still holds an earning. */
export async function eraseCases({ db, userId }: PurgeScope): Promise<void> {
  await db.reviewCase.deleteMany({ where: { userId, kind: { not: 'dispute' } } });
  await db.reviewCase.updateMany({
    where: { OR: [{ userId }, { booking: { driverId: userId } }] },
    data: { description: null, note: null },
  });
  await db.reviewCase.updateMany({
    where: { ride: buildUserRideFilter(userId) },
    data: { note: null },
  });
}

/** The stars stay, so no average changes. */
export async function anonymizeRatings({ db, userId }: PurgeScope): Promise<void> {
  await db.rating.updateMany({
    where: { OR: [{ fromId: userId }, { toId: userId }] },
    data: { fromId: null, rideId: null, comment: null },
  });
}
