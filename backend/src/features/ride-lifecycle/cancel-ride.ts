import type { RideCancellationPreview } from '@ekraah/core/api/ride-lifecycle';
import type { Ride } from '@ekraah/core/entities';
import { getRideCancellationCost, getRideCancellationRefundInr } from '@ekraah/core/lifecycle';
import { getOnlyItem } from '../../lib/collections';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { lockRideSeats, toRiderNotice } from '../bookings';
import { createNotices } from '../notices';
import { settleBookings } from '../payments';
import { assertRideDriver, getRide, toRide } from '../rides';
import { lockUser } from '../users';
import { assertExpectedRefund, type CancellationRequest } from './expected-refund';
import {
  assertRideTransition,
  closeRides,
  listEndingBookings,
  loadRideEndings,
  type RideEnding,
} from './ride-transitions';
import { addStrikes, countRecentStrikes } from './strikes';

interface RideCancellationOptions extends CancellationRequest {
  isStrikeWaived?: boolean;
  /** The time of a ride's end, refunds, notices and strike. Defaults to now. */
  getEndTime?: (ride: Row.Ride) => Date;
}

export async function previewRideCancellation(
  context: Context,
  driverId: string,
  rideId: string,
): Promise<RideCancellationPreview> {
  const ride = await getRide(context, rideId);
  assertRideDriver(ride, driverId);
  assertRideTransition(ride, 'cancel');
  return {
    ...getRideCancellationCost(await context.db.booking.findMany({ where: { rideId } })),
    recentStrikeCount: await countRecentStrikes(context, driverId),
  };
}

export function cancelRide(
  context: Context,
  driverId: string,
  rideId: string,
  { expectedRefundInr }: CancellationRequest,
): Promise<Ride> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, driverId);
    const ride = await lockRideSeats(transaction, rideId);
    assertRideDriver(ride, driverId);
    if (ride.status === 'cancelled') return toRide(ride);
    return toRide(getOnlyItem(await cancelLockedRides(transaction, [ride], { expectedRefundInr })));
  });
}

/** Cancels rides with their refunds, notices and strikes. The caller locks drivers, then rides. */
export async function cancelLockedRides(
  transaction: Transaction,
  rides: Row.Ride[],
  options: RideCancellationOptions = {},
): Promise<Row.Ride[]> {
  for (const ride of rides) assertRideTransition(ride, 'cancel');
  const endings = await loadRideEndings(transaction, rides, options.getEndTime);
  const { refundInr } = getRideCancellationCost(endings.flatMap(({ bookings }) => bookings));
  assertExpectedRefund(options, refundInr);

  await refundRiders(transaction, endings);
  if (!options.isStrikeWaived) {
    const strikes = endings
      .filter(({ bookings }) => getRideCancellationCost(bookings).givesStrike)
      .map(({ ride, at }) => ({ rideId: ride.id, driverId: ride.driverId, at }));
    await addStrikes(transaction, strikes);
  }
  return closeRides(transaction, endings, 'cancel');
}

async function refundRiders(transaction: Transaction, endings: RideEnding[]): Promise<void> {
  const settlements = await settleBookings(
    transaction,
    listEndingBookings(endings)
      .filter(({ booking }) => getRideCancellationRefundInr(booking) > 0)
      .map((refund) => ({ ...refund, reason: 'ride_cancelled' })),
  );
  // A rider whose booking is still live learns of the refund from the cancellation notice.
  await createNotices(
    transaction,
    settlements
      .filter(({ booking }) => booking.endedAt)
      .map(({ booking, refundInr, at }) => ({
        ...toRiderNotice(booking, 'refund_issued', { amountInr: refundInr }),
        at,
      })),
  );
}
