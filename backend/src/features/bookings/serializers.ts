import {
  canRiderCancel,
  getCancellationRefundInr,
  getNoShowAllowedAt,
} from '@ekraah/core/bookings';
import type { Booking } from '@ekraah/core/entities';
import type { Prisma, Row } from '../../lib/database';

export const BOOKING_INCLUDE = {
  payment: { select: { id: true, status: true, checkoutUrl: true } },
} satisfies Prisma.BookingInclude;

type BookingWithPayment = Prisma.BookingGetPayload<{ include: typeof BOOKING_INCLUDE }>;

interface BookingView {
  ride: Pick<Row.Ride, 'departAt'>;
  viewerId: string;
  now: Date;
}

export function toBooking(booking: BookingWithPayment, view: BookingView): Booking {
  const { status, pickupAt, carArrivedAt, payment } = booking;
  return {
    id: booking.id,
    rideId: booking.rideId,
    riderId: booking.riderId,
    seatNos: booking.seatNos,
    pickup: booking.pickup,
    drop: booking.drop,
    pickupAt: pickupAt.toISOString(),
    dropAt: booking.dropAt.toISOString(),
    pickupKm: booking.pickupKm,
    dropKm: booking.dropKm,
    segmentKm: booking.segmentKm,
    farePerSeatInr: booking.farePerSeatInr,
    amountInr: booking.amountInr,
    status,
    paymentId: payment?.id ?? null,
    paymentStatus: payment?.status ?? 'created',
    paidInr: booking.paidInr,
    refundedInr: booking.refundedInr,
    earnedInr: booking.earnedInr,
    expiresAt: booking.expiresAt?.toISOString() ?? null,
    endReason: booking.endReason,
    declineReason: booking.declineReason,
    acceptedAt: booking.acceptedAt?.toISOString() ?? null,
    noShowAllowedAt:
      status === 'confirmed' && carArrivedAt
        ? getNoShowAllowedAt(pickupAt, carArrivedAt).toISOString()
        : null,
    pickedUpAt: booking.pickedUpAt?.toISOString() ?? null,
    pickedUpWithoutCode: booking.pickedUpWithoutCode,
    co2SavedKg: booking.co2SavedKg,
    createdAt: booking.createdAt.toISOString(),
    endedAt: booking.endedAt?.toISOString() ?? null,
    ...(view.viewerId === booking.riderId && getRiderOnlyFields(booking, view)),
  };
}

function getRiderOnlyFields(booking: BookingWithPayment, { ride, now }: BookingView) {
  const { status, payment, boardingCode } = booking;
  return {
    boardingCode: boardingCode ?? undefined,
    checkoutUrl: status === 'created' ? (payment?.checkoutUrl ?? undefined) : undefined,
    cancellationRefundInr: canRiderCancel(status)
      ? getCancellationRefundInr(booking, ride.departAt, now)
      : undefined,
  };
}
