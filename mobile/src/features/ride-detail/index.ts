import type { AppFeature } from '../../navigation';
import { RideDetailScreen } from './RideDetailScreen';

export { FareCard } from './FareCard';
export { useLockSeats, useReleaseSeatLock, useRideDetail } from './queries';
export { getQuoteStops } from './route/quote-stops';
export { useFindAnotherRide } from './use-find-another-ride';

export const rideDetailFeature: AppFeature = { screens: { RideDetail: RideDetailScreen } };
