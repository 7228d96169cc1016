import type { Trip } from '@ekraah/core/api/trips';
import { useAppNavigation } from '../../../navigation';

export function useOpenTrip({ ride, booking }: Trip): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (booking) navigation.navigate('BookingDetail', { bookingId: booking.id });
    else navigation.navigate('ManageRide', { rideId: ride.id });
  };
}
