import { noticeEvents } from '@ekraah/core/api/notices';
import { invalidateEndpoints, useSocketEvent } from '../../services';
import { TRIP_ENDPOINTS, useTrips } from './queries';

/** Keeps the offline copy of upcoming trips current, whichever screen is open. */
export function TripsSync() {
  useTrips('upcoming');
  useSocketEvent(noticeEvents.noticeCreated, () => void invalidateEndpoints(...TRIP_ENDPOINTS));
  return null;
}
