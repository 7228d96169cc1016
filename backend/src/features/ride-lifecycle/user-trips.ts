import { canRiderCancel, getCancellationRefundInr, getSettlement } from '@ekraah/core/bookings';
import { ACTIVE_RIDE_STATUSES, LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import { getRideCancellationCost, isWaitingOrAboard } from '@ekraah/core/lifecycle';
import { sumValues } from '../../lib/collections';
import type { DataContext, Transaction } from '../../lib/context';
import { lockSeatsOfRides } from '../bookings';
import { listLockedRideIds, releaseActiveLocks } from '../seat-locks';
import { cancelLockedBookings, toRiderCancellation, toSupportCancellation } from './cancel-booking';
import { cancelLockedRides } from './cancel-ride';

interface UserTripCancellationPreview {
  /** The user drives a started ride, or is waiting for or aboard one. */
  hasTripUnderWay: boolean;
  /** Rides that the user drives. */
  rideCount: number;
  /** Confirmed riders of those rides, who are refunded in full. */
  affectedRiderCount: number;
  strikeCount: number;
  reversedEarningInr: number;
  /** The user's own bookings and requests. */
  bookingCount: number;
  refundInr: number;
  /** The part of the user's payments that late cancellation gives to drivers. */
  forfeitedInr: number;
}

/** What `cancelUserTrips` would do now if the user asked for it. */
export async function previewUserTripCancellation(
  context: DataContext,
  userId: string,
): Promise<UserTripCancellationPreview> {
  const now = context.clock.now();
  const { rides, bookings } = await loadActiveTrips(context, userId);
  const rideCosts = rides
    .filter(({ status }) => status === 'scheduled')
    .map((ride) => getRideCancellationCost(ride.bookings));
  const cancellableBookings = bookings.filter(({ status }) => canRiderCancel(status));
  const refundInr = sumValues(
    cancellableBookings.map((booking) =>
      getCancellationRefundInr(booking, booking.ride.departAt, now),
    ),
  );
  return {
    hasTripUnderWay:
      rides.some(({ status }) => status === 'started') ||
      bookings.some((booking) => isWaitingOrAboard(booking) && booking.ride.status === 'started'),
    rideCount: rideCosts.length,
    affectedRiderCount: sumValues(rideCosts.map((cost) => cost.riderCount)),
    strikeCount: rideCosts.filter((cost) => cost.givesStrike).length,
    reversedEarningInr: sumValues(rideCosts.map((cost) => cost.reversedEarningInr)),
    bookingCount: cancellableBookings.length,
    refundInr,
    forfeitedInr: sumValues(cancellableBookings.map((booking) => booking.paidInr)) - refundInr,
  };
}

/** What `cancelUserTrips` would do now on support's decision. `refundInr` covers both roles. */
export async function previewSupportCancellation(context: DataContext, userId: string) {
  const { rides, bookings } = await loadActiveTrips(context, userId);
  const rideRefunds = rides
    .filter(({ status }) => status === 'scheduled')
    .map((ride) => getRideCancellationCost(ride.bookings).refundInr);
  const bookingRefunds = bookings
    .filter(({ status }) => canRiderCancel(status))
    .map((booking) => getSettlement(booking, 'support_cancelled').refundInr);
  return {
    rideCount: rideRefunds.length,
    bookingCount: bookingRefunds.length,
    refundInr: sumValues([...rideRefunds, ...bookingRefunds]),
  };
}

/**
 * Cancels a user's scheduled rides, their bookings before pickup, and their seat lock. The user's
 * own request follows the usual rules, while support refunds in full and gives no strike.
 * The caller must hold `lockUser`.
 */
export async function cancelUserTrips(
  transaction: Transaction,
  userId: string,
  { cancelledBy }: { cancelledBy: 'user' | 'support' },
): Promise<void> {
  const isBySupport = cancelledBy === 'support';
  const { rides, bookings } = await loadActiveTrips(transaction, userId);
  const lockedRides = await lockSeatsOfRides(transaction, [
    ...rides.map((ride) => ride.id),
    ...bookings.map((booking) => booking.rideId),
    ...(await listLockedRideIds(transaction, userId)),
  ]);

  await releaseActiveLocks(transaction, { riderId: userId });
  await cancelLockedRides(
    transaction,
    lockedRides.filter(({ driverId, status }) => driverId === userId && status === 'scheduled'),
    { isStrikeWaived: isBySupport },
  );

  // The bookings may have changed before their rides were locked.
  const lockedBookings = await transaction.db.booking.findMany({
    where: { id: { in: bookings.map(({ id }) => id) } },
    include: { ride: true },
  });
  const now = transaction.clock.now();
  await cancelLockedBookings(
    transaction,
    lockedBookings
      .filter(({ status }) => canRiderCancel(status))
      .map(({ ride, ...booking }) =>
        isBySupport
          ? toSupportCancellation({ ride, booking })
          : toRiderCancellation({ ride, booking }, now),
      ),
  );
}

async function loadActiveTrips({ db }: DataContext, userId: string) {
  return {
    rides: await db.ride.findMany({
      where: { driverId: userId, status: { in: ACTIVE_RIDE_STATUSES } },
      select: { id: true, status: true, bookings: true },
    }),
    bookings: await db.booking.findMany({
      where: { riderId: userId, status: { in: LIVE_BOOKING_STATUSES } },
      include: { ride: { select: { status: true, departAt: true } } },
    }),
  };
}
