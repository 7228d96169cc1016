import { SECOND_MS } from '@ekraah/core/time';
import { useQuery } from '@tanstack/react-query';
import { getDevice } from '../../../services';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Polled, because the system reports no change of permission. Undefined until the first read. */
export function useLocationPermission() {
  return useQuery({
    queryKey: ['location-permission'],
    queryFn: () => getDevice().location.getPermission(),
    networkMode: 'always',
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}
