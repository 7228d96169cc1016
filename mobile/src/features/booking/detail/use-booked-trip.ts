import { useRideDetail } from '../../ride-detail';
import { useTrips } from '../../trips';
import { useBooking } from '../queries';

/** A booking with its ride, driver and vehicle. An upcoming one is also available offline. */
export function useBookedTrip(bookingId: string) {
  const bookingQuery = useBooking(bookingId);
  const tripsQuery = useTrips('upcoming');
  const persistedTrip = tripsQuery.data?.find((trip) => trip.booking?.id === bookingId);
  const booking =
    persistedTrip && tripsQuery.dataUpdatedAt > bookingQuery.dataUpdatedAt
      ? persistedTrip.booking
      : bookingQuery.data;
  const detailQuery = useRideDetail(booking?.rideId ?? null);
  const rideDetail = detailQuery.isPlaceholderData ? undefined : detailQuery.data;

  return { bookingQuery, booking, trip: persistedTrip ?? rideDetail };
}
