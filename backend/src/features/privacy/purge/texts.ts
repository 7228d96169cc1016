import { buildUserRidesQuery } from '../user-rides';
import type { PurgeScope } from './purge-scope';

export async function eraseNotices({ db, userIds, anyUser }: PurgeScope): Promise<void> {
  await db.notice.deleteMany({ where: { userId: anyUser } });
  await db.$executeRaw`
    UPDATE notices SET actor_id = NULL, details = details - 'reason'
    WHERE actor_id = ANY(${userIds}::uuid[])`;
}

export async function eraseSms({ db, anyUser }: PurgeScope): Promise<void> {
  await db.smsMessage.deleteMany({
    where: { OR: [{ userId: anyUser }, { mentionedUserId: anyUser }] },
  });
}

/** A reviewer's note on another person's incident can describe anyone who was in the car. */
export async function eraseIncidents({ db, userIds, anyUser }: PurgeScope): Promise<void> {
  await db.sosEvent.deleteMany({ where: { userId: anyUser } });
  await db.$executeRaw`
    UPDATE sos_events SET note = NULL WHERE ride_id IN (${buildUserRidesQuery(userIds)})`;
}

/** A dispute stays without its text, since it explains a refund or still holds an earning. */
export async function eraseCases({ db, userIds, anyUser }: PurgeScope): Promise<void> {
  await db.reviewCase.deleteMany({ where: { userId: anyUser, kind: { not: 'dispute' } } });
  await db.reviewCase.updateMany({
    where: { OR: [{ userId: anyUser }, { driverId: anyUser }] },
    data: { description: null, note: null },
  });
  await db.$executeRaw`
    UPDATE review_cases SET note = NULL WHERE ride_id IN (${buildUserRidesQuery(userIds)})`;
}

/** The stars stay, so no average changes. */
export async function anonymizeRatings({ db, anyUser }: PurgeScope): Promise<void> {
  await db.rating.updateMany({
    where: { OR: [{ fromId: anyUser }, { toId: anyUser }] },
    data: { fromId: null, rideId: null, comment: null },
  });
}
