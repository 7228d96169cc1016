import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { rideLifecycleEndpoints } from '@ekraah/core/api/ride-lifecycle';
import { routingEndpoints } from '@ekraah/core/api/routing';
import { trackingEndpoints, trackingEvents } from '@ekraah/core/api/tracking';
import { userEndpoints } from '@ekraah/core/api/users';
import { SECOND_MS } from '@ekraah/core/time';
import {
  invalidateEndpoints,
  useApiMutation,
  useApiQuery,
  useSocketConnect,
  useSocketEvent,
} from '../../services';
import { TRIP_ENDPOINTS } from '../trips';
import { WALLET_ENDPOINTS } from '../wallet';

const POLL_INTERVAL_MS = 20 * SECOND_MS;

/** The reads that the end of a booking or of a ride makes stale. */
const SETTLEMENT_ENDPOINTS = [
  ...TRIP_ENDPOINTS,
  ...WALLET_ENDPOINTS,
  userEndpoints.getMe,
  userEndpoints.listEcoMonths,
];

/** Socket events keep the trip current, and polling covers a network that blocks them. */
export function useLiveTripQuery(rideId: string) {
  const request = { params: { id: rideId } };
  const refreshTrips = () => void invalidateEndpoints(...TRIP_ENDPOINTS);

  useSocketConnect(refreshTrips);
  useSocketEvent(trackingEvents.boardingChanged, refreshTrips);
  return useApiQuery(trackingEndpoints.getLiveTrip, request, { refetchInterval: POLL_INTERVAL_MS });
}

/** A null `rideId` disables the query. */
export function useDirections(rideId: string | null) {
  return useApiQuery(
    trackingEndpoints.getDirections,
    rideId === null ? null : { params: { id: rideId } },
    { staleTime: Infinity, refetchInterval: ({ state }) => !state.data && POLL_INTERVAL_MS },
  );
}

export function usePlanRoute() {
  // The guidance tries again by itself, and a toast would cover its banner.
  return useApiMutation(routingEndpoints.planRoute, { onError: () => undefined });
}

export function usePickUpRider(onError: () => void) {
  return useApiMutation(bookingEndpoints.pickUpRider, { invalidates: TRIP_ENDPOINTS, onError });
}

export function useDropRider() {
  return useApiMutation(bookingEndpoints.dropRider, { invalidates: SETTLEMENT_ENDPOINTS });
}

export function useMarkNoShow() {
  return useApiMutation(bookingEndpoints.markNoShow, { invalidates: SETTLEMENT_ENDPOINTS });
}

export function useEndRide() {
  return useApiMutation(rideLifecycleEndpoints.endRide, { invalidates: SETTLEMENT_ENDPOINTS });
}
