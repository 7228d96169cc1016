import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import type { DataContext } from '../../lib/context';
import { Prisma, type Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { assertReviewer } from '../users';

/** Refuses a reviewer who has a live or disputed booking with the user, in either role. */
export async function assertNoSharedBooking(
  { db }: DataContext,
  reviewer: Row.User,
  userId: string,
): Promise<void> {
  const partyIds = { in: [reviewer.id, userId] };
  const sharedBookingCount = await db.booking.count({
    where: {
      riderId: partyIds,
      driverId: partyIds,
      OR: [{ status: { in: LIVE_BOOKING_STATUSES } }, { dispute: { closedAt: null } }],
    },
  });
  if (sharedBookingCount > 0) {
    throw new ApiError('self_review', `The reviewer has an unsettled booking with user ${userId}`);
  }
}

/**
 * Matches the cases that `reviewer` is not part of. Any other case is hidden from them. That
 * includes a co-traveller's deletion flag, which could reveal an SOS in the reviewer's own car.
 */
export async function loadCaseScope(
  { db, config }: DataContext,
  reviewer: Row.User,
): Promise<Prisma.ReviewCaseWhereInput> {
  assertReviewer(config, reviewer);
  // Starting from the reviewer's own rides keeps the cost independent of the number of cases.
  const ownCases = await db.$queryRaw<{ id: string }[]>`
    WITH own_rides AS (${buildOwnRidesQuery(reviewer)})
    SELECT id FROM review_cases WHERE user_id = ${reviewer.id}::uuid
    UNION
    SELECT id FROM own_rides JOIN review_cases USING (ride_id)
    UNION
    SELECT id FROM review_cases WHERE kind = 'three_strikes'
      AND user_id IN (SELECT driver_id FROM own_rides JOIN strikes USING (ride_id))
    UNION
    SELECT id FROM review_cases WHERE kind = 'deletion_flag'
      AND user_id IN (
        SELECT unnest(ARRAY[rider_id, driver_id]) FROM own_rides JOIN bookings USING (ride_id)
      )`;
  return { NOT: { id: { in: ownCases.map(({ id }) => id) } } };
}

/** A reviewer must not learn that someone in their own car raised an SOS. */
export async function listHiddenIncidentIds(
  { db }: DataContext,
  reviewer: Row.User,
): Promise<string[]> {
  const incidents = await db.$queryRaw<{ id: string }[]>`
    SELECT id FROM sos_events WHERE ride_id IN (${buildOwnRidesQuery(reviewer)})`;
  return incidents.map(({ id }) => id);
}

function buildOwnRidesQuery({ id }: Row.User): Prisma.Sql {
  return Prisma.sql`
    SELECT ride_id FROM bookings WHERE rider_id = ${id}::uuid
    UNION
    SELECT id FROM rides WHERE driver_id = ${id}::uuid`;
}
