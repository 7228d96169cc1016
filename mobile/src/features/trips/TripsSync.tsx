import { noticeEvents } from '@ekraah/core/api/notices';
import { useSocketEvent } from '../../services';
import { refreshTrips, useTrips } from './queries';

/** Keeps the offline copy of upcoming trips current, whichever screen is open. */
export function TripsSync() {
  useTrips('upcoming');
  useSocketEvent(noticeEvents.noticeCreated, () => void refreshTrips());
  return null;
}
