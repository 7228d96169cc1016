import type { Trip } from '@ekraah/core/api/trips';
import type { Booking } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  Divider,
  NumberPlate,
  PersonRow,
  Row,
  Text,
  Timeline,
  TrailingRow,
} from '../../../design-system';
import { formatRupees, formatSeatNos, formatTime, formatVehicle } from '../../../i18n';
import { UnreadChip } from '../../chat';
import { formatTripDetail, getTripLeg } from '../trip-text';
import { TripStatusPill } from './TripStatusPill';
import { useOpenTrip } from './use-open-trip';

/** An imminent trip, with all that the user needs at the kerb, even offline. */
export function TripCard({ trip }: { trip: Trip }) {
  const openTrip = useOpenTrip(trip);
  const { from, to, startAt, endAt } = getTripLeg(trip);

  return (
    <Card onPress={openTrip}>
      <TrailingRow trailing={<TripStatusPill trip={trip} />}>
        <Text variant="figure">{formatTime(startAt)}</Text>
      </TrailingRow>
      <Timeline
        stops={[
          { kind: 'pickup', title: from.label, at: startAt },
          { kind: 'drop', title: to.label, at: endAt },
        ]}
      />
      {trip.booking ? (
        <RiderDetails trip={trip} booking={trip.booking} />
      ) : (
        <DriverDetails trip={trip} />
      )}
    </Card>
  );
}

function RiderDetails({ trip: { driver, vehicle }, booking }: { trip: Trip; booking: Booking }) {
  const { t } = useTranslation('trips');
  return (
    <>
      <Row wrap>
        <Chip label={formatSeatNos(booking.seatNos)} />
        <Chip label={formatRupees(booking.amountInr)} />
        {booking.status === 'confirmed' && booking.boardingCode !== undefined && (
          <Chip
            icon="key"
            iconColor="accent"
            label={t('card.boardingCode', { code: booking.boardingCode })}
          />
        )}
        <UnreadChip rideId={booking.rideId} />
      </Row>
      <Divider />
      <PersonRow
        isRatingHidden
        person={driver}
        detail={formatVehicle(vehicle)}
        trailing={<NumberPlate plate={vehicle.plate} />}
      />
    </>
  );
}

function DriverDetails({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips');
  const detail = formatTripDetail(trip);
  return (
    <Row wrap>
      {detail !== undefined && <Chip label={detail} />}
      <Chip label={t('card.pricePerSeat', { amount: formatRupees(trip.ride.pricePerSeatInr) })} />
      {trip.ride.seriesId !== null && <Chip icon="repeat" label={t('card.repeats')} />}
      <UnreadChip rideId={trip.ride.id} />
    </Row>
  );
}
