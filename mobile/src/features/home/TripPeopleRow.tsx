import type { Trip } from '@ekraah/core/api/trips';
import { useTranslation } from 'react-i18next';
import { IconBadge, IconButton, PersonRow, Row, Stack, Text } from '../../design-system';
import { formatSeatNos, formatVehicle } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { formatTripDetail } from '../trips';
import { isTripMember } from './home-content';

/** A rider's driver or a driver's booked seats, with the way into their chat. */
export function TripPeopleRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { ride, driver, vehicle, booking, totals } = trip;
  const chatButton = (
    <IconButton
      variant="accent"
      size={40}
      icon="chatbubbles"
      label={t('featured.chat')}
      onPress={() => navigation.navigate('Chat', { rideId: ride.id })}
    />
  );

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
