import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { rideDetailEndpoints } from '@ekraah/core/api/ride-detail';
import type { LatLng } from '@ekraah/core/geometry';
import { SECOND_MS } from '@ekraah/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useApiMutation, useApiQuery } from '../../services';

const OCCUPANCY_POLL_INTERVAL_MS = 10 * SECOND_MS;

/** The response has a quote only if both ends are given. A null `rideId` disables the query. */
export function useRideDetail(
  rideId: string | null,
  { from, to }: { from?: LatLng; to?: LatLng } = {},
) {
  const isFocused = useIsFocused();
  const query =
    from && to ? { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng } : {};
  return useApiQuery(
    rideDetailEndpoints.getRideDetail,
    rideId === null ? null : { params: { id: rideId }, query },
    { keepsPreviousData: true, refetchInterval: isFocused && OCCUPANCY_POLL_INTERVAL_MS },
  );
}

/** `onError` defaults to an error toast. */
export function useLockSeats(onError?: (error: Error) => void) {
  return useApiMutation(bookingEndpoints.lockSeats, {
    invalidates: [rideDetailEndpoints.getRideDetail],
    onError,
  });
}

export function useReleaseSeatLock() {
  return useApiMutation(bookingEndpoints.releaseSeatLock, {
    invalidates: [rideDetailEndpoints.getRideDetail],
    // The lock expires by itself, so a failure needs no action from the rider.
    onError: () => undefined,
  });
}
