import type { Booking, BookingEndReason } from '@ekraah/core/entities';
import type { Tone } from '@ekraah/core/tokens';
import type { IconName } from '../../design-system';
import {
  formatDayTime,
  formatDistance,
  formatRupees,
  formatSeatNos,
  formatTime,
  i18n,
} from '../../i18n';

interface BookingDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

const END_REASON_ICONS: Record<BookingEndReason, IconName> = {
  payment_failed: 'card-outline',
  payment_expired: 'timer-outline',
  request_declined: 'close',
  request_expired: 'timer-outline',
  request_withdrawn: 'arrow-undo-outline',
  rider_cancelled: 'close',
  ride_cancelled: 'close',
  support_cancelled: 'close',
};

/** The props of the `StatusHeader` that tells a rider the state of their booking and its money. */
export function describeBooking(booking: Booking): BookingDescription {
  const t = i18n.getFixedT(null, 'booking');
  const amount = formatRupees(booking.amountInr);
  const facts = {
    amount,
    seats: formatSeatNos(booking.seatNos),
    day: formatDayTime(booking.pickupAt),
  };

  switch (booking.status) {
    case 'created':
      return {
        icon: 'card-outline',
        tone: 'warning',
        title: t('statuses.created.title'),
        message: t('statuses.created.message', facts),
      };
    case 'requested':
      return {
        icon: 'hourglass-outline',
        tone: 'warning',
        title: t('statuses.requested.title'),
        message: t('statuses.requested.message', facts),
      };
    case 'confirmed':
      return {
        icon: 'checkmark',
        tone: 'success',
        title: t('statuses.confirmed.title', { count: booking.seatNos.length }),
        message: t('statuses.confirmed.message', facts),
      };
    case 'picked_up':
      return {
        icon: 'car-outline',
        tone: 'accent',
        title: t('statuses.picked_up.title'),
        message: t('statuses.picked_up.message', {
          place: booking.drop.label,
          time: formatTime(booking.dropAt),
        }),
      };
    case 'dropped':
      return {
        icon: 'flag-outline',
        tone: 'success',
        title: t('statuses.dropped.title'),
        message: [formatDistance(booking.segmentKm), facts.seats].join(' · '),
      };
    case 'no_show':
      return {
        icon: 'walk-outline',
        tone: 'danger',
        title: t('statuses.no_show.title'),
        message: `${t('statuses.no_show.message')} ${describeRefund(booking)}`,
      };
    case 'declined':
    case 'cancelled': {
      const endReason = booking.endReason ?? 'rider_cancelled';
      return {
        icon: END_REASON_ICONS[endReason],
        tone: 'danger',
        title: t(`endReasons.${endReason}.title`),
        message: `${t(`endReasons.${endReason}.message`)} ${describeRefund(booking)}`,
      };
    }
  }
}

function describeRefund({ paidInr, refundedInr }: Booking): string {
  return paidInr === 0
    ? i18n.t('booking:money.nothingCharged')
    : i18n.t('booking:money.refundSent', { amount: formatRupees(refundedInr) });
}
