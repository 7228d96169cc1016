import type { RideCancellationPreview } from '@ekraah/core/api/ride-lifecycle';
import type { Ride } from '@ekraah/core/entities';
import { getRideCancellationCost, getRideCancellationRefundInr } from '@ekraah/core/lifecycle';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { lockRideSeats, toRiderNotice } from '../bookings';
import { createNotices } from '../notices';
import { settleBooking } from '../payments';
import { assertRideDriver, getRide, toRide } from '../rides';
import { lockUser } from '../users';
import { assertExpectedRefund, type CancellationRequest } from './expected-refund';
import { assertRideTransition, closeRide } from './ride-transitions';
import { addStrike, countRecentStrikes } from './strikes';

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
    return toRide(await cancelLockedRide(transaction, ride, { expectedRefundInr }));
  });
}

/** Cancels a ride with its refunds, notices and strike. The caller locks the driver, then the ride. */
export async function cancelLockedRide(
  transaction: Transaction,
  ride: Row.Ride,
  options: CancellationRequest & { isStrikeWaived?: boolean } = {},
): Promise<Row.Ride> {
  assertRideTransition(ride, 'cancel');
  const bookings = await transaction.db.booking.findMany({ where: { rideId: ride.id } });
  const { refundInr, givesStrike } = getRideCancellationCost(bookings);
  assertExpectedRefund(options, refundInr);

  for (const booking of bookings) await refundRider(transaction, ride, booking);
  if (givesStrike && !options.isStrikeWaived) await addStrike(transaction, ride);
  return closeRide(transaction, ride, bookings, 'cancel');
}

async function refundRider(transaction: Transaction, ride: Row.Ride, booking: Row.Booking) {
  const amountInr = getRideCancellationRefundInr(booking);
  if (amountInr === 0) return;
  await settleBooking(transaction, { ride, booking }, 'ride_cancelled');
  // A rider whose booking is still live learns of the refund from the cancellation notice.
  if (booking.endedAt) {
    await createNotices(transaction, [toRiderNotice(booking, 'refund_issued', { amountInr })]);
  }
}
