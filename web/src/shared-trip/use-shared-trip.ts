import { tripSharingEndpoints, type SharedTrip } from '@ekraah/core/api/trip-sharing';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '../api/client';
import { getErrorCode } from '../api/errors';

/** `data` is null once the link has expired, which also ends the polling. */
export function useSharedTrip(token: string) {
  return useQuery({
    queryKey: [tripSharingEndpoints.getSharedTrip.path, token],
    queryFn: () => fetchSharedTrip(token),
    enabled: ({ state }) => state.data !== null,
  });
}

async function fetchSharedTrip(token: string): Promise<SharedTrip | null> {
  try {
    return await callApi(tripSharingEndpoints.getSharedTrip, { params: { token } });
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}
