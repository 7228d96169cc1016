import { addMilliseconds, DAY_MS } from '@ekraah/core/time';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { requireFinishedTrip } from './finished-trip';

/** Counted from the start of the trip, which the indexes on rides and bookings can bound. */
const PROMPT_WINDOW_MS = 4 * DAY_MS;

/** Only the latest trip is considered, so that prompts never follow one another. */
export async function findPromptedRideId(
  { db, clock }: DataContext,
  user: Row.User,
): Promise<string | null> {
  if (user.suspendedAt) return null;
  const since = addMilliseconds(clock.now(), -PROMPT_WINDOW_MS);
  const [trip] = await db.$queryRaw<{ rideId: string }[]>`
    SELECT ride_id AS "rideId" FROM (
      SELECT ride_id, ended_at FROM bookings
      WHERE rider_id = ${user.id}::uuid AND status = 'dropped' AND pickup_at > ${since}
      UNION ALL
      SELECT id, ended_at FROM rides
      WHERE driver_id = ${user.id}::uuid AND status = 'completed' AND depart_at > ${since}
        AND EXISTS (SELECT FROM bookings WHERE ride_id = rides.id AND status = 'dropped')
      ORDER BY ended_at DESC LIMIT 1
    ) latest_trip
    WHERE NOT EXISTS (
      SELECT FROM rating_prompts WHERE user_id = ${user.id}::uuid AND ride_id = latest_trip.ride_id
    )`;
  return trip?.rideId ?? null;
}

export async function dismissRatingPrompt(
  context: DataContext,
  userId: string,
  rideId: string,
): Promise<void> {
  await requireFinishedTrip(context, userId, rideId);
  await recordRatingPrompt(context, userId, rideId);
}

export async function recordRatingPrompt(
  { db }: DataContext,
  userId: string,
  rideId: string,
): Promise<void> {
  await db.ratingPrompt.createMany({ data: { userId, rideId }, skipDuplicates: true });
}
