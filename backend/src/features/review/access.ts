import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import type { DataContext } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { getReviewerScope } from '../safety';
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
export function getCaseScope(
  { config }: DataContext,
  reviewer: Row.User,
): Prisma.ReviewCaseWhereInput {
  assertReviewer(config, reviewer);
  const bookedRide = { bookings: { some: { riderId: reviewer.id } } };
  const ownRide = { OR: [{ driverId: reviewer.id }, bookedRide] };
  const coTraveller = {
    OR: [{ bookings: { some: { ride: ownRide } } }, { rides: { some: bookedRide } }],
  };
  return {
    NOT: [
      { userId: reviewer.id },
      { ride: ownRide },
      { kind: 'three_strikes', user: { strikes: { some: { ride: ownRide } } } },
      { kind: 'deletion_flag', user: coTraveller },
    ],
  };
}

/** A reviewer must not learn that someone in their own car raised an SOS. */
export async function filterHiddenIncidentIds(
  context: DataContext,
  reviewer: Row.User,
  incidentIds: string[],
): Promise<string[]> {
  const incidents = await context.db.sosEvent.findMany({
    where: { id: { in: incidentIds }, NOT: getReviewerScope(context, reviewer) },
    select: { id: true },
  });
  return incidents.map(({ id }) => id);
}
