import type { Notice } from '@ekraah/core/entities';
import type { useAppNavigation } from '../../navigation';
import { markNoticesRead } from './queries';

type Navigation = ReturnType<typeof useAppNavigation>;

/** Marks `notice` as read, and opens the screen that it is about. */
export function openNotice(navigation: Navigation, notice: Notice): void {
  void markNoticesRead([notice]);
  const { rideId, details } = notice;

  switch (notice.kind) {
    case 'seat_booked':
    case 'request_received':
    case 'request_withdrawn':
    case 'request_missed':
    case 'request_payment_failed':
    case 'booking_cancelled':
    case 'dispute_opened':
      // The booking in a driver's notice belongs to the rider.
      openTrip(navigation, { rideId, bookingId: null });
      return;
    case 'commute_match':
    case 'search_match':
      if (rideId) navigation.navigate('RideDetail', { rideId, from: details.from, to: details.to });
      return;
    case 'ride_started':
      if (rideId) navigation.navigate('LiveTrip', { rideId });
      return;
    case 'sos_taken':
    case 'sos_handled':
      navigation.navigate('Sos');
      return;
    case 'refund_issued':
    case 'payout_sent':
    case 'dispute_refunded':
    case 'dispute_dismissed':
      openTab(navigation, 'Wallet');
      return;
    case 'payout_account_needed':
      navigation.navigate('EditPayoutAccount');
      return;
    case 'verification_approved':
    case 'verification_rejected':
      navigation.navigate('Verification');
      return;
    case 'account_suspended':
    case 'account_reinstated':
      openTab(navigation, 'Profile');
      return;
    default:
      openTrip(navigation, notice);
      return;
  }
}

function openTrip(
  navigation: Navigation,
  { rideId, bookingId }: Pick<Notice, 'rideId' | 'bookingId'>,
): void {
  if (bookingId) navigation.navigate('BookingDetail', { bookingId });
  else if (rideId) navigation.navigate('ManageRide', { rideId });
  else openTab(navigation, 'Trips');
}

function openTab(navigation: Navigation, screen: 'Trips' | 'Wallet' | 'Profile'): void {
  navigation.navigate('Tabs', { screen }, { pop: true });
}
