import { useTrips } from './queries';

/** Keeps the offline copy of upcoming trips current, whichever screen is open. */
export function TripsSync() {
  useTrips('upcoming');
  return null;
}
