import type { Trip } from '@ekraah/core/api/trips';
import { IconBadge, PersonRow, Row, Stack, Text } from '../../design-system';
import { formatSeatNos, formatVehicle } from '../../i18n';
import { ChatIconButton } from '../chat';
import { formatTripDetail } from '../trips';
import { isTripMember } from './home-content';

/** A rider's driver or a driver's booked seats, with the way into their chat. */
export function TripPeopleRow({ trip }: { trip: Trip }) {
  const { ride, driver, vehicle, booking, totals } = trip;
  const chatButton = <ChatIconButton rideId={ride.id} />;

  if (booking) {
    return (
      <PersonRow
        isRatingHidden
        person={driver}
        detail={`${formatVehicle(vehicle)} · ${formatSeatNos(booking.seatNos)}`}
        trailing={isTripMember(trip) && chatButton}
      />
    );
  }
  return (
    <Row gap="md">
      <IconBadge icon="people" tone="neutral" />
      <Stack flex gap="none">
        <Text variant="strong">{formatTripDetail(trip)}</Text>
        <Text variant="caption" color="muted">
          {formatVehicle(vehicle)}
        </Text>
      </Stack>
      {totals && totals.seatsBooked > 0 && chatButton}
    </Row>
  );
}
