import type { UnreadCount } from '@ekraah/core/api/chat';
import { MEMBER_BOOKING_STATUSES, RIDE_STATUSES } from '@ekraah/core/entities';
import { addMilliseconds, DAY_MS } from '@ekraah/core/time';
import type { Context } from '../../lib/context';
import { requireChatMember } from './access';

// These two bounds make the count independent of the user's history and of a chat's length.
const UNREAD_LOOKBACK_MS = 7 * DAY_MS;
const MAX_UNREAD_COUNT = 100;

/** The marker never moves back, nor past the thread's last message. */
export async function markChatRead(
  context: Context,
  userId: string,
  rideId: string,
  sequence: number,
): Promise<void> {
  await requireChatMember(context, userId, rideId);
  await context.db.$executeRaw`
    INSERT INTO chat_read_markers (ride_id, user_id, sequence)
    SELECT ride_id, ${userId}::uuid, LEAST(${sequence}::int, last_sequence)
    FROM chat_threads WHERE ride_id = ${rideId}::uuid
    ON CONFLICT (ride_id, user_id)
    DO UPDATE SET sequence = GREATEST(chat_read_markers.sequence, EXCLUDED.sequence)`;
}

/** Omits rides that have no unread message. */
export function listUnreadCounts({ db, clock }: Context, userId: string): Promise<UnreadCount[]> {
  const since = addMilliseconds(clock.now(), -UNREAD_LOOKBACK_MS);
  // Listing every ride status lets the index on (driver_id, status, depart_at) bound the time.
  return db.$queryRaw`
    WITH own_rides AS (
      SELECT id FROM rides
      WHERE driver_id = ${userId}::uuid
        AND status = ANY (${[...RIDE_STATUSES]}::ride_status[]) AND depart_at > ${since}
      UNION
      SELECT ride_id FROM bookings
      WHERE rider_id = ${userId}::uuid
        AND status = ANY (${MEMBER_BOOKING_STATUSES}::booking_status[]) AND pickup_at > ${since}
    )
    SELECT own_rides.id AS "rideId", count(*)::int AS "unreadCount"
    FROM own_rides
    LEFT JOIN chat_read_markers marker
      ON marker.ride_id = own_rides.id AND marker.user_id = ${userId}::uuid
    CROSS JOIN LATERAL (
      SELECT FROM messages
      WHERE messages.ride_id = own_rides.id
        AND messages.sequence > COALESCE(marker.sequence, 0)
        AND messages.sender_id <> ${userId}::uuid
      ORDER BY messages.sequence
      LIMIT ${MAX_UNREAD_COUNT}
    ) unread
    GROUP BY own_rides.id`;
}
