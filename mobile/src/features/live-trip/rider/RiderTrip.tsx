import type { Booking } from '@ekraah/core/entities';
import { listBookingStops } from '@ekraah/core/tracking';
import { useTranslation } from 'react-i18next';
import { Columns, Divider, NumberPlate } from '../../../design-system';
import { formatDistance, formatVehicle } from '../../../i18n';
import { ChatButton } from '../../chat';
import { PersonLink } from '../../ratings';
import { ShareTripButton } from '../../safety';
import { TripLayout } from '../layout/TripLayout';
import { TripOutcome } from '../layout/TripOutcome';
import { TripPanel } from '../layout/TripPanel';
import { useTimedRoute, type TrackedTrip } from '../use-live-trip';
import { ArrivalHeader } from './ArrivalHeader';
import { RiderMap } from './RiderMap';
import { RiderNotes } from './RiderNotes';

interface RiderTripProps {
  trip: TrackedTrip;
  booking: Booking;
  /** The booking was cancelled or marked as a no-show since `trip` was loaded. */
  isFormerMember: boolean;
}

export function RiderTrip({ trip, booking, isFormerMember }: RiderTripProps) {
  const route = useTimedRoute(trip);
  const { ride, driver, vehicle } = trip;
  const [stop] = isFormerMember ? [] : listBookingStops(booking);

  return (
    <TripLayout
      trip={trip}
      renderMap={(framing) => (
        <RiderMap {...framing} trip={trip} booking={booking} route={route} stop={stop} />
      )}
    >
      {stop ? (
        <TripPanel
          header={<ArrivalHeader trip={trip} booking={booking} route={route} stop={stop} />}
        >
          <RiderNotes trip={trip} booking={booking} />
          <Divider />
          <PersonLink
            isRatingHidden
            size="large"
            person={driver}
            detail={formatVehicle(vehicle)}
            trailing={<NumberPlate plate={vehicle.plate} />}
          />
          <Columns>
            <ChatButton rideId={ride.id} />
            <ShareTripButton rideId={ride.id} />
          </Columns>
        </TripPanel>
      ) : (
        <TripPanel>
          <RiderOutcome booking={booking} />
        </TripPanel>
      )}
    </TripLayout>
  );
}

function RiderOutcome({
  booking: { id, rideId, status, segmentKm, co2SavedKg },
}: {
  booking: Booking;
}) {
  const { t } = useTranslation('liveTrip');
  if (status !== 'dropped') return <TripOutcome outcome="notAboard" bookingId={id} />;

  const figure = { value: formatDistance(segmentKm), caption: t('outcomes.travelled') };
  return (
    <TripOutcome
      outcome="dropped"
      bookingId={id}
      travelledRideId={rideId}
      totals={{ figure, co2SavedKg }}
    />
  );
}
