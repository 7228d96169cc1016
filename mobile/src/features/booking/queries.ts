import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { disputeEndpoints } from '@ekraah/core/api/disputes';
import { rideDetailEndpoints } from '@ekraah/core/api/ride-detail';
import { walletEndpoints } from '@ekraah/core/api/wallet';
import type { Booking } from '@ekraah/core/entities';
import { SECOND_MS } from '@ekraah/core/time';
import { useEffect } from 'react';
import {
  getErrorCode,
  invalidateEndpoints,
  showErrorToast,
  useApiMutation,
  useApiQuery,
} from '../../services';
import { TRIP_ENDPOINTS } from '../trips';

const PAYMENT_POLL_INTERVAL_MS = SECOND_MS;
const STATUS_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** The other reads that a change of a booking's status makes stale. */
const DEPENDENT_ENDPOINTS = [
  ...TRIP_ENDPOINTS,
  rideDetailEndpoints.getRideDetail,
  walletEndpoints.listEntries,
  walletEndpoints.getSummary,
];

export function refreshBookings(): Promise<void> {
  return invalidateEndpoints(bookingEndpoints.getBooking);
}

/** A null `bookingId` disables the query. */
export function useBooking(bookingId: string | null) {
  const query = useApiQuery(
    bookingEndpoints.getBooking,
    bookingId === null ? null : { params: { id: bookingId } },
    {
      refetchInterval: ({ state }) =>
        state.data?.status === 'created' ? PAYMENT_POLL_INTERVAL_MS : STATUS_POLL_INTERVAL_MS,
    },
  );

  // The gateway, the driver and deadlines all change the status without a write from this device.
  const status = query.data?.status;
  useEffect(() => {
    if (status) void invalidateEndpoints(...DEPENDENT_ENDPOINTS);
  }, [status]);

  return query;
}

export function useCreateBooking() {
  return useApiMutation(bookingEndpoints.createBooking, {
    invalidates: DEPENDENT_ENDPOINTS,
    onError: (error) => {
      // The payment screen itself says why the lock ended.
      if (getErrorCode(error) !== 'seat_lock_expired') showErrorToast(error);
    },
  });
}

export function useCancelBooking() {
  return useApiMutation(bookingEndpoints.cancelBooking, {
    invalidates: [bookingEndpoints.getBooking, ...DEPENDENT_ENDPOINTS],
  });
}

/** Polls, because time alone opens and closes the period in which a booking can be disputed. */
export function useDispute({ id, paidInr }: Booking) {
  return useApiQuery(disputeEndpoints.getDispute, paidInr > 0 ? { params: { id } } : null, {
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
}

export function useOpenDispute() {
  return useApiMutation(disputeEndpoints.openDispute, {
    invalidates: [disputeEndpoints.getDispute],
  });
}
