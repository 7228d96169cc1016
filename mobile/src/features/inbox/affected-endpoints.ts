import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { chatEndpoints } from '@ekraah/core/api/chat';
import { commuteEndpoints } from '@ekraah/core/api/commutes';
import type { Endpoint } from '@ekraah/core/api/endpoint';
import { rideDetailEndpoints } from '@ekraah/core/api/ride-detail';
import { safetyEndpoints } from '@ekraah/core/api/safety';
import { searchEndpoints } from '@ekraah/core/api/search';
import { userEndpoints } from '@ekraah/core/api/users';
import type { NoticeKind } from '@ekraah/core/entities';
import { TRIP_ENDPOINTS } from '../trips';
import { VERIFICATION_ENDPOINTS } from '../verification';
import { WALLET_ENDPOINTS } from '../wallet';

/** The reads that the event behind a notice makes stale. */
export function listAffectedEndpoints(kind: NoticeKind): Endpoint[] {
  switch (kind) {
    case 'commute_match':
    case 'search_match':
      return [commuteEndpoints.getNextCommute, searchEndpoints.searchRides];
    case 'payout_sent':
    case 'payout_account_needed':
      return WALLET_ENDPOINTS;
    case 'verification_approved':
    case 'verification_rejected':
      return VERIFICATION_ENDPOINTS;
    case 'sos_taken':
    case 'sos_handled':
      return [safetyEndpoints.getLatestSos];
    default:
      return [
        ...TRIP_ENDPOINTS,
        ...WALLET_ENDPOINTS,
        bookingEndpoints.getBooking,
        chatEndpoints.getChat,
        chatEndpoints.listMessages,
        rideDetailEndpoints.getRideDetail,
        commuteEndpoints.getNextCommute,
        userEndpoints.getMe,
      ];
  }
}
