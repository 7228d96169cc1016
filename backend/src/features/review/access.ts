import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import type { DataContext } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { assertReviewer } from '../users';

export function assertCanReviewUser(
  { config }: DataContext,
  reviewer: Row.User,
  userId: string,
): void {
  assertReviewer(config, reviewer);
  if (userId === reviewer.id) {
    throw new ApiError('self_review', 'A reviewer cannot review their own account');
  }
}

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

/** Matches the rides that a user drives or has booked. */
export function getRidesOfUser(userId: string): Prisma.RideWhereInput {
  return { OR: [{ driverId: userId }, { bookings: { some: { riderId: userId } } }] };
}

/** Matches the cases that `reviewer` is not part of. Any other case is hidden from them. */
export function getCaseScope(
  { config }: DataContext,
  reviewer: Row.User,
): Prisma.ReviewCaseWhereInput {
  assertReviewer(config, reviewer);
  const ride = getRidesOfUser(reviewer.id);
  return {
    NOT: [
      { userId: reviewer.id },
      { ride },
      { kind: 'three_strikes', user: { strikes: { some: { ride } } } },
      { kind: 'deletion_flag', user: { sosEvents: { some: { ride } } } },
    ],
  };
}
