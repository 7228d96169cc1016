import { MEMBER_BOOKING_STATUSES } from '@ekraah/core/entities';
import { hasBoarded } from '@ekraah/core/ratings';
import { SPACE } from '@ekraah/core/tokens';
import { useEffect } from 'react';
import { ListGroup, QueryFallback, Screen, Stack, StatusHeader } from '../../../design-system';
import { formatDayTime } from '../../../i18n';
import { useRefetchOnFocus, useScreenExit, type ScreenProps } from '../../../navigation';
import { useCurrentUser } from '../../../services';
import { ChatRow } from '../../chat';
import { RateTripCard } from '../../ratings';
import { ShareTripRow, SosCard } from '../../safety';
import { CancelBookingButton } from '../cancel/CancelBookingButton';
import { CancellationTerms } from '../CancellationTerms';
import { describeBooking } from '../describe-booking';
import { DisputeStatus } from '../dispute/DisputeStatus';
import { ReportProblemCard } from '../dispute/ReportProblemCard';
import { TripSummaryCard } from '../TripSummaryCard';
import { BookingActionBar } from './BookingActionBar';
import { BookingLinks } from './BookingLinks';
import { MoneySection } from './MoneySection';
import { StatusCard } from './StatusCard';
import { useBookedTrip } from './use-booked-trip';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  const user = useCurrentUser();
  const { replaceScreen } = useScreenExit();
  const { bookingQuery, booking, trip } = useBookedTrip(route.params.bookingId);
  useRefetchOnFocus(bookingQuery.refetch);

  // A link can bring the ride's driver here, but this screen is worded for the rider.
  const drivenRideId = booking && booking.riderId !== user.id ? booking.rideId : null;
  useEffect(() => {
    if (drivenRideId !== null) replaceScreen('ManageRide', { rideId: drivenRideId });
  }, [drivenRideId, replaceScreen]);

  if (!booking || drivenRideId !== null) {
    return (
      <Screen>
        <QueryFallback query={bookingQuery} />
      </Screen>
    );
  }

  const isMember = MEMBER_BOOKING_STATUSES.includes(booking.status);
  return (
    <Screen
      footer={<BookingActionBar booking={booking} ride={trip?.ride} />}
      onRefresh={bookingQuery.refetch}
    >
      <Stack style={{ marginBottom: SPACE.xs }}>
        <StatusHeader {...describeBooking(booking)} />
      </Stack>
      <StatusCard booking={booking} driver={trip?.driver} />
      <DisputeStatus booking={booking} />
      {hasBoarded(booking) && booking.endedAt !== null && <RateTripCard rideId={booking.rideId} />}
      <TripSummaryCard
        title={booking.endedAt === null ? undefined : formatDayTime(booking.pickupAt)}
        stops={[
          { kind: 'pickup', title: booking.pickup.label, at: booking.pickupAt },
          { kind: 'drop', title: booking.drop.label, at: booking.dropAt },
        ]}
        car={trip}
        showsPlate={isMember}
      />
      {trip && <SosCard ride={trip.ride} vehicle={trip.vehicle} booking={booking} />}
      {isMember && (
        <ListGroup>
          <ChatRow rideId={booking.rideId} />
          {booking.endedAt === null && <ShareTripRow rideId={booking.rideId} />}
        </ListGroup>
      )}
      {booking.status === 'confirmed' && trip && (
        <CancellationTerms amountInr={booking.paidInr} departAt={trip.ride.departAt} />
      )}
      <MoneySection booking={booking} />
      <BookingLinks booking={booking} />
      <ReportProblemCard booking={booking} />
      <CancelBookingButton booking={booking} />
    </Screen>
  );
}
