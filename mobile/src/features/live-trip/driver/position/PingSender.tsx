import { useEffect } from 'react';
import { invalidateEndpoints } from '../../../../services';
import { TRIP_ENDPOINTS, useTrips } from '../../../trips';
import { startPings } from './send-pings';

/** Reports the car's position while the user drives a started ride, whichever screen is open. */
export function PingSender() {
  // Joined, so that a refetch with the same rides does not restart the watch.
  const joinedRideIds = (useTrips('upcoming').data ?? [])
    .filter(({ role, ride }) => role === 'driver' && ride.status === 'started')
    .map(({ ride }) => ride.id)
    .join();

  useEffect(() => {
    if (joinedRideIds === '') return;
    return startPings(joinedRideIds.split(','), () => void invalidateEndpoints(...TRIP_ENDPOINTS));
  }, [joinedRideIds]);

  return null;
}
