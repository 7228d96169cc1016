import type { Trip } from '@ekraah/core/api/trips';
import type { SeriesSchedule } from '@ekraah/core/entities';
import { parseIndiaDateTime } from '@ekraah/core/time';
import { formatRupees, formatTime, formatWeekdays, i18n } from '../../i18n';

/** The part of the ride that the user travels: their booking's, or all of it for the driver. */
export function getTripLeg({ ride, booking }: Trip) {
  return booking
    ? { from: booking.pickup, to: booking.drop, startAt: booking.pickupAt, endAt: booking.dropAt }
    : { from: ride.origin, to: ride.destination, startAt: ride.departAt, endAt: ride.arriveAt };
}

/** The fact that matters most after a trip's route: its seats before it ends, then its money. */
export function formatTripDetail({ ride, booking, totals }: Trip): string | undefined {
  if (totals && totals.earnedInr > 0 && ride.endedAt) {
    return i18n.t('trips:card.earned', { amount: formatRupees(totals.earnedInr) });
  }
  if (totals && !ride.endedAt) {
    return i18n.t('trips:card.seatsBooked', {
      booked: totals.seatsBooked,
      offered: ride.seatsOffered,
    });
  }
  if (booking && booking.refundedInr > 0) {
    return i18n.t('trips:card.refunded', { amount: formatRupees(booking.refundedInr) });
  }
  if (booking?.endedAt && booking.paidInr > 0) {
    return i18n.t('trips:card.paid', { amount: formatRupees(booking.paidInr) });
  }
  return undefined;
}

/** Mon to Fri, 8:00 am */
export function formatSeriesSchedule({ weekdays, startDate, departTime }: SeriesSchedule): string {
  return `${formatWeekdays(weekdays)}, ${formatTime(parseIndiaDateTime(startDate, departTime))}`;
}
