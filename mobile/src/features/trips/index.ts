import type { AppFeature } from '../../navigation';
import { TripsScreen } from './list/TripsScreen';
import { ManageRideScreen } from './manage/ManageRideScreen';
import { TripsSync } from './TripsSync';

export { CompactTripCard } from './list/CompactTripCard';
export { TripStatusPill } from './list/TripStatusPill';
export { useOpenTrip } from './list/use-open-trip';
export { OfferTerms } from './manage/OfferTerms';
export { StartRideButton } from './manage/StartRideButton';
export { TRIP_ENDPOINTS, useRoster, useSeatRequests, useTrips } from './queries';
export { RequestCard } from './requests/RequestCard';
export { RequestList } from './requests/RequestList';
export { formatSeriesSchedule, formatTripDetail, getTripLeg } from './trip-text';

export const tripsFeature: AppFeature = {
  tabs: { Trips: TripsScreen },
  screens: { ManageRide: ManageRideScreen },
  Background: TripsSync,
};
