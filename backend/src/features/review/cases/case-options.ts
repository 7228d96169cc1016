import type { CaseOption } from '@ekraah/core/api/review-cases';
import { getSettlement } from '@ekraah/core/bookings';
import type { BookingStatus } from '@ekraah/core/entities';
import { getRideCancellationCost } from '@ekraah/core/lifecycle';
import type { DataContext } from '../../../lib/context';
import type { Row } from '../../../lib/database';
import { previewSupportCancellation } from '../../ride-lifecycle';
import { requireBookingId, requireRideId } from './case-references';

const DISMISSAL: CaseOption = { outcome: 'dismissed', refundInr: 0, earningInr: 0 };

/** The outcomes that a reviewer can choose now, each with the money that it moves. */
export async function listCaseOptions(
  context: DataContext,
  reviewCase: Row.ReviewCase,
): Promise<CaseOption[]> {
  if (reviewCase.closedAt) return [];
  switch (reviewCase.kind) {
    case 'dispute':
      return listDisputeOptions(context, requireBookingId(reviewCase));
    case 'three_strikes':
      return listStrikeOptions(context, reviewCase.userId);
    case 'overdue_ride':
      return listOverdueRideOptions(context, requireRideId(reviewCase));
    case 'deletion_flag':
      return [DISMISSAL];
  }
}

async function listDisputeOptions({ db }: DataContext, bookingId: string): Promise<CaseOption[]> {
  const booking = await db.booking.findUniqueOrThrow({ where: { id: bookingId } });
  const disputedInr = getSettlement(booking, 'dispute').refundInr;
  return [
    { ...DISMISSAL, earningInr: disputedInr },
    { outcome: 'booking_refunded', refundInr: disputedInr, earningInr: 0 },
  ];
}

async function listStrikeOptions(context: DataContext, driverId: string): Promise<CaseOption[]> {
  const driver = await context.db.user.findUniqueOrThrow({ where: { id: driverId } });
  if (driver.suspendedAt || driver.purgedAt) return [DISMISSAL];
  const { refundInr } = await previewSupportCancellation(context, driverId);
  return [DISMISSAL, { outcome: 'driver_suspended', refundInr, earningInr: 0 }];
}

/** A ride is reported only once, so its case cannot be dismissed while it is still running. */
async function listOverdueRideOptions({ db }: DataContext, rideId: string): Promise<CaseOption[]> {
  const { status, bookings } = await db.ride.findUniqueOrThrow({
    where: { id: rideId },
    select: { status: true, bookings: true },
  });
  if (status !== 'started') return [DISMISSAL];
  const { refundInr } = getRideCancellationCost(bookings);
  return [
    { outcome: 'ride_cancelled', refundInr, earningInr: 0 },
    {
      outcome: 'ride_completed',
      refundInr: sumRetainedInr(bookings, 'confirmed'),
      earningInr: sumRetainedInr(bookings, 'picked_up'),
    },
  ];
}

/** The rupees that are paid and not refunded, over the bookings with `status`. */
function sumRetainedInr(bookings: Row.Booking[], status: BookingStatus): number {
  return bookings
    .filter((booking) => booking.status === status)
    .reduce((sum, { paidInr, refundedInr }) => sum + paidInr - refundedInr, 0);
}
