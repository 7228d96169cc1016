import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { disputeEndpoints } from '@ekraah/core/api/disputes';
import { ratingEndpoints } from '@ekraah/core/api/ratings';
import { rideLifecycleEndpoints } from '@ekraah/core/api/ride-lifecycle';
import { rideEndpoints } from '@ekraah/core/api/rides';
import { seriesEndpoints } from '@ekraah/core/api/series';
import { trackingEndpoints } from '@ekraah/core/api/tracking';
import { tripEndpoints, type TripPeriod } from '@ekraah/core/api/trips';
import { userEndpoints } from '@ekraah/core/api/users';
import { SECOND_MS } from '@ekraah/core/time';
import { invalidateEndpoints, useApiMutation, useApiQuery, usePagedQuery } from '../../services';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** One page holds two weeks of a commute in both directions, so all of it is available offline. */
const UPCOMING_PAGE_SIZE = 40;

/** The reads that a change to a ride, a booking or a series makes stale. */
export const TRIP_ENDPOINTS = [
  tripEndpoints.listTrips,
  tripEndpoints.listRequests,
  tripEndpoints.getRoster,
  trackingEndpoints.getLiveTrip,
  seriesEndpoints.listSeries,
  seriesEndpoints.getSeries,
  ratingEndpoints.getRatingPrompt,
  disputeEndpoints.getDispute,
];

export function refreshTrips(): Promise<void> {
  return invalidateEndpoints(...TRIP_ENDPOINTS);
}

export function useTrips(when: TripPeriod) {
  const isUpcoming = when === 'upcoming';
  return usePagedQuery(
    tripEndpoints.listTrips,
    { query: { when, limit: isUpcoming ? UPCOMING_PAGE_SIZE : undefined } },
    { isPersistent: isUpcoming },
  );
}

export function useSeatRequests() {
  return usePagedQuery(
    tripEndpoints.listRequests,
    { query: {} },
    { refetchInterval: POLL_INTERVAL_MS },
  );
}

export function useSeriesList() {
  return usePagedQuery(seriesEndpoints.listSeries, { query: {} });
}

export function useRoster(rideId: string) {
  return useApiQuery(
    tripEndpoints.getRoster,
    { params: { id: rideId } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
}

export function useAcceptRequest() {
  return useApiMutation(bookingEndpoints.acceptRequest, { invalidates: TRIP_ENDPOINTS });
}

export function useDeclineRequest() {
  return useApiMutation(bookingEndpoints.declineRequest, { invalidates: TRIP_ENDPOINTS });
}

export function useSetSeatsOffered() {
  // Awaiting the refetch keeps the mutation pending until the roster shows the new count.
  return useApiMutation(rideEndpoints.setSeatsOffered, { onSuccess: refreshTrips });
}

/** A null `rideId` disables the query. */
export function useCancellationPreview(rideId: string | null) {
  return useApiQuery(
    rideLifecycleEndpoints.previewRideCancellation,
    rideId === null ? null : { params: { id: rideId } },
  );
}

export function useStartRide(onSuccess: () => void) {
  return useApiMutation(rideLifecycleEndpoints.startRide, {
    invalidates: TRIP_ENDPOINTS,
    onSuccess,
  });
}

export function useCancelRide() {
  return useApiMutation(rideLifecycleEndpoints.cancelRide, {
    invalidates: [...TRIP_ENDPOINTS, userEndpoints.getMe],
  });
}
